// What happens in the tiny town before the upgrade. writeFixture.js runs it on the released server.
import { join } from 'node:path';
import { released } from './releasedCode.js';

const { TOWN, MINUTE, decide } = released;
const RATES = { baseFare: 250, perKm: 120, perMin: 15, minFare: 500, cancelFee: 300 };
const WEST_TRIP = { fromMetres: 1000, toMetres: 6000, minutes: 10 };
const EAST_TRIP = { fromMetres: 16_000, toMetres: 19_000, minutes: 7 };

const onStation = (metres) => ({ ...TOWN.at(metres, 1000), label: `Station Street ${metres}` });
const idOf = ({ path }) => path.split('/').at(-1);

async function foundCoops(world) {
  const mapFile = join(world.settings.dataDir, 'town.osm.pbf');
  await released.writeTinyTown(mapFile);
  const found = async (details) =>
    (await released.foundCoop(world.ctx, { mapFile, ...details })).coop;
  world.coop = await found({
    name: 'Tiny Town Co-op',
    country: 'LI',
    currency: 'CHF',
    timezone: 'Europe/Vaduz',
    contact: 'office@example.org',
    admin: 'karin@example.org',
    rates: RATES,
    area: TOWN.area(0, 0, 15_000, 4000),
  });
  world.tick(MINUTE);
  return found({
    name: 'East End Co-op',
    country: 'AT',
    currency: 'EUR',
    timezone: 'Europe/Vienna',
    admin: '+33639981230',
    rates: { baseFare: 400, perKm: 200, perMin: 30, minFare: 700, cancelFee: 500 },
    area: TOWN.area(15_000, 0, 20_000, 4000),
  });
}

async function gatherPeople(world) {
  const east = await foundCoops(world);
  const karin = await world.person({ name: 'Karin', contact: 'karin@example.org' });
  const eva = await world.person({ name: 'Eva', contact: '+33639981230' });

  async function member(details, admin, ...decisions) {
    const driver = await world.driver({ status: 'pending', ...details });
    for (const decision of decisions) await decide(admin, driver, ...decision);
    return driver;
  }

  return {
    karin,
    eva,
    amir: await member({ name: 'Amir', contact: '+33639981231' }, karin, ['approved']),
    bo: await member({ name: 'Bo' }, karin, ['approved']),
    cleo: await member({ name: 'Cleo' }, karin),
    dag: await member({ name: 'Dag' }, karin, ['rejected', 'No taxi licence']),
    sam: await member({ name: 'Sam' }, karin, ['approved']),
    eli: await member({ name: 'Eli', coop: east }, eva, ['approved']),
    maja: await world.rider({ name: 'Maja', contact: '+33639981232' }),
    zoe: await world.rider({ name: 'Zoë O’Neill', contact: 'zoe@example.org' }),
    uma: await world.rider({ name: 'Uma', card: 'fake_capture_fails' }),
    finn: await world.rider({ name: 'Finn', card: 'fake_capture_fails' }),
    lena: await world.rider({ name: 'Lena', card: 'fake_capture_fails' }),
    pia: await world.rider({ name: 'Pia' }),
  };
}

function tripsIn(world) {
  async function accepted(rider, driver, { fromMetres, toMetres } = WEST_TRIP) {
    await driver.put('/driver/online', { online: true });
    await driver.pingFrom(onStation(fromMetres));
    const path = `/rides/${(await rider.request(onStation(fromMetres), onStation(toMetres))).id}`;
    await world.ctx.background.idle();
    await driver.answer(true);
    return { rider, driver, path };
  }

  async function started(rider, driver, way) {
    const trip = await accepted(rider, driver, way);
    await driver.post(`${trip.path}/arrive`);
    await driver.post(`${trip.path}/start`);
    return trip;
  }

  async function completed(rider, driver, way = WEST_TRIP) {
    const trip = await started(rider, driver, way);
    await driver.drive(way);
    await driver.post(`${trip.path}/complete`);
    await world.ctx.background.idle();
    await driver.put('/driver/online', { online: false });
    return trip;
  }

  async function cancelled(rider, driver, afterMinutes) {
    const trip = await accepted(rider, driver);
    await world.advance(afterMinutes * MINUTE);
    await rider.post(`${trip.path}/cancel`);
    await driver.put('/driver/online', { online: false });
    return trip;
  }

  return { started, completed, cancelled };
}

/** Returns those who are still signed in, and what the test needs to know of the rest. */
export async function liveThreeWeeks(world) {
  const people = await gatherPeople(world);
  const { karin, amir, bo, sam, eli, maja, zoe, uma, finn, lena, pia } = people;
  const { started, completed, cancelled } = tripsIn(world);
  const [erased, leaving] = [await world.rider(), await world.rider({ name: 'Noor' })];
  const refund = ({ path }, reason) => karin.post(`/admin${path}/refund`, { reason });
  const rate = (person, { path }, rating) => person.post(`${path}/rating`, rating);
  const on = (time) => world.advance(Date.parse(`2026-06-${time}:00+02:00`) - world.clock.now());
  const trips = {};

  await on('02T09:00');
  const { photoUrl } = await released.uploadPhoto(amir);
  trips.paid = await completed(maja, amir);
  await rate(maja, trips.paid, { stars: 5, comment: 'Smooth' });
  await rate(amir, trips.paid, { stars: 4 });
  trips.refunded = await completed(zoe, bo);
  await rate(zoe, trips.refunded, { stars: 2, comment: 'He didn’t say a word; 100% "silent"' });
  await refund(trips.refunded, 'Goodwill');
  trips.refundedNextWeek = await completed(maja, bo);
  trips.paidNextWeek = await completed(lena, amir);
  trips.forgivenNextWeek = await completed(finn, amir);
  trips.withFee = await cancelled(zoe, amir, 3);
  trips.east = await completed(maja, eli, EAST_TRIP);
  trips.ofSuspendedMember = await completed(zoe, sam);
  trips.ofErasedRider = await completed(erased, bo);
  await on('07T23:45');
  trips.lastOfTheWeek = await completed(maja, amir);
  trips.overMidnight = await completed(zoe, bo);

  await on('09T10:00');
  await karin.put('/admin/fares', { ...RATES, perKm: 130 });
  await decide(karin, sam, 'suspended', 'Insurance lapsed');
  await refund(trips.refundedNextWeek, 'Charged twice');
  await refund(trips.forgivenNextWeek, 'Hardship');
  const { id: paymentMethodId } = await lena.post('/payment-methods', { providerToken: 'fake_ok' });
  await lena.post(`${trips.paidNextWeek.path}/pay`, { paymentMethodId });
  await erased.post('/me/deletion');
  await karin.post(`/admin/deletions/${(await karin.get('/admin/deletions'))[0].id}/done`);
  trips.unpaid = await completed(uma, amir);
  trips.forgiven = await completed(finn, bo);
  await refund(trips.forgiven, 'Hardship');
  trips.overTheHold = await completed(maja, amir, { ...WEST_TRIP, minutes: 30 });
  trips.withFeeForReview = await cancelled(zoe, bo, 8);
  trips.cancelledFree = await cancelled(maja, amir, 1);
  trips.noDriver = { path: `/rides/${(await zoe.request()).id}` };
  await on('12T18:00');
  trips.eastAgain = await completed(zoe, eli, EAST_TRIP);
  trips.ofLeavingRider = await completed(leaving, amir);

  await on('17T08:00');
  await leaving.post('/me/deletion');
  trips.unrated = await completed(maja, amir);
  // The processor takes the money, but its answer is lost.
  world.fault = (method) => (method === 'capture' ? 'lost_reply' : undefined);
  trips.paymentPending = await completed(pia, bo);
  trips.underWay = await started(zoe, amir);
  await amir.drive({ fromMetres: 1000, toMetres: 3500, minutes: 5 });

  const signedOut = await world.signIn(maja.contact);
  await signedOut.post('/auth/sign-out');
  await world.client().post('/auth/code', { contact: bo.contact });
  const photo = await amir.call('get', photoUrl, undefined, { responseType: 'arraybuffer' });
  return {
    people,
    rides: Object.fromEntries(Object.entries(trips).map(([name, trip]) => [name, idOf(trip)])),
    leaving: { id: leaving.id, contact: leaving.contact, token: leaving.token },
    signedOutToken: signedOut.token,
    unusedCode: { contact: bo.contact, code: world.lastCode() },
    photo: { url: photoUrl, base64: photo.body.toString('base64') },
    quote: await maja.quote(),
  };
}
