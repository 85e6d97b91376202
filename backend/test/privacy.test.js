import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { DAY, MAX_PHOTO_BYTES, MINUTE } from '../../common/rules.js';
import { sweep } from '../src/services/flows/sweep.js';
import { addNeighbour, apply, decide, photoForm, picture, uploadPhoto } from './support/coops.js';
import { DROP, PICKUP } from './support/people.js';
import { RATES, useWorld } from './support/world.js';

const world = useWorld();
const download = (url) =>
  world.client().call('get', url, undefined, { responseType: 'arraybuffer' });

describe('a photo', () => {
  test('is stored small and upright, without its metadata', async () => {
    const white = await sharp({
      create: { width: 600, height: 1200, channels: 3, background: 'white' },
    })
      .png()
      .toBuffer();
    const sideways = picture(1200, 1200)
      .composite([{ input: white, left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Make: 'Telltale' }, IFD3: { GPSLatitude: '47/1 8/1 0/1' } })
      .jpeg();
    const { photoUrl } = await uploadPhoto(await world.person(), sideways);
    const { body, headers } = await download(photoUrl);
    expect(headers['content-type']).toBe('image/jpeg');
    const stored = await sharp(body).metadata();
    expect([stored.width, stored.height, stored.exif, stored.xmp]).toEqual([
      512,
      512,
      undefined,
      undefined,
    ]);
    expect(body.includes('Telltale')).toBe(false);
    const [redAtTopRight] = await sharp(body)
      .extract({ left: 500, top: 5, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(redAtTopRight).toBeGreaterThan(240);
  });

  test('is shown to the other person, and its address ends when it is replaced', async () => {
    const { rider, driver, path } = await world.rideAt('accepted');
    const old = await uploadPhoto(driver, picture().png());
    const { photoUrl } = await uploadPhoto(driver, picture().webp());
    expect((await rider.get(path)).driver.photoUrl).toBe(photoUrl);
    expect((await download(old.photoUrl)).status).toBe(404);
  });

  test('that is too large, cut short or no photograph is refused with the cause', async () => {
    const maja = await world.person();
    const jpeg = await picture(800, 600).jpeg().toBuffer();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    const cases = [
      [photoForm(Buffer.alloc(MAX_PHOTO_BYTES + 1)), /at most 10 MB/],
      [
        photoForm(await picture(8100, 8000).jpeg({ optimiseCoding: false }).toBuffer()),
        /64 megapixels/,
      ],
      [photoForm(jpeg.subarray(0, jpeg.length / 2)), /could not be read/],
      [photoForm(svg), /could not be read/],
      [photoForm(''), /could not be read/],
      [photoForm(jpeg, 'image'), /field “photo”/],
      [{ photo: 'me.jpg' }, /field “photo”/],
    ];
    for (const [body, message] of cases) {
      expect((await maja.refused('put', '/me/photo', body)).message).toMatch(message);
    }
    expect((await maja.get('/me')).photoUrl).toBeNull();
  });
});

/** Every row of every table, the log, and every file outside the database's and the map's own. */
async function everythingKept() {
  const tables = await world.db
    .$queryRaw`SELECT tablename::text AS name FROM pg_tables WHERE schemaname = 'public'`;
  const rows = await Promise.all(
    tables.map(({ name }) => world.db.$queryRawUnsafe(`SELECT t::text AS row FROM "${name}" t`)),
  );
  const entries = await readdir(world.settings.dataDir, { recursive: true, withFileTypes: true });
  const files = entries
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .filter((file) => !/\/(database|maps)\//.test(file) && file !== world.mapFile);
  const contents = await Promise.all(files.map((file) => readFile(file, 'latin1')));
  return [...rows.flat().map(({ row }) => row), ...world.logs, ...contents].join('\n');
}

async function stillKept(traces) {
  const kept = await everythingKept();
  return traces.filter((trace) => kept.includes(trace));
}

/** Someone who has been a rider, a member and an admin, and the marks that each left. */
async function wellKnownPerson() {
  const admin = await world.admin();
  const zelda = await world.rider({ name: 'Zelda Quist', contact: '+33639981234' });
  await world.db.user.update({
    where: { id: zelda.id },
    data: { role: 'admin', coopId: world.coop.id, email: 'zq@example.org' },
  });
  await zelda.put('/admin/fares', { ...RATES, minFare: 600 });
  const { photoUrl } = await uploadPhoto(zelda);
  await apply(zelda, world.coop, { plate: 'ZQ4711', vehicleMake: 'Trabant' });
  await decide(admin, zelda, 'approved', 'Zelda showed her licence');

  const { driver, path, ride } = await world.rideAt('completed', { rider: zelda });
  await zelda.post(`${path}/rating`, { stars: 1, comment: 'I left my cello' });
  await driver.post(`${path}/rating`, { stars: 2, comment: 'Zelda was late' });
  await admin.post(`/admin${path}/refund`, { reason: 'Zelda asked' });
  await zelda.quote(PICKUP, { ...DROP, label: 'My doctor' });
  await driver.put('/driver/online', { online: false });
  // The driver’s own last position is at her door until the next sweep.
  await sweep(world.ctx);

  const [{ providerToken }] = await world.db.paymentMethod.findMany();
  const traces = [
    'Zelda',
    '33639981234',
    'zq@example.org',
    'ZQ4711',
    'Trabant',
    'cello',
    'My doctor',
    'Visa',
  ].concat(PICKUP.label, DROP.label, `${PICKUP.lng}`, `${DROP.lng}`, photoUrl.split('/')[2]);
  expect(await stillKept([...traces, providerToken])).toEqual([...traces, providerToken]);
  return { admin, zelda, driver, path, ride, traces, providerToken };
}

describe('deleting my data', () => {
  test('acceptance check 11: the user is signed out, the request is open, and an admin marks it done', async () => {
    const admin = await world.admin();
    const maja = await world.rider({ name: 'Maja' });
    const otherPhone = await world.signIn(maja.contact);
    const request = await maja.post('/me/deletion');
    await expect.poll(() => maja.received('signed-out'), { timeout: 30_000 }).toHaveLength(1);
    for (const phone of [maja, otherPhone])
      expect((await phone.refused('get', '/me')).code).toBe('signed_out');
    await expect(world.signIn(maja.contact)).rejects.toThrow('deletion_open');

    await world.advance(3 * DAY);
    expect(await admin.get('/admin/deletions')).toEqual([
      { ...request, status: 'open', name: 'Maja', daysLeft: 27, debt: null, isYours: true },
    ]);
    const answers = await Promise.all(
      [1, 2].map(() => admin.post(`/admin/deletions/${request.id}/done`)),
    );
    expect(answers).toMatchObject([{ status: 'done' }, { status: 'done' }]);
    expect(await admin.get('/admin/deletions')).toEqual([]);
    const again = await world.signIn(maja.contact);
    expect(again.id).not.toBe(maja.id);
    expect(await again.get('/payment-methods')).toEqual([]);
  });

  test('leaves no trace in any table or stored file, while amounts and dates stay', async () => {
    const { admin, zelda, driver, path, ride, traces, providerToken } = await wellKnownPerson();
    await admin.post(`/admin/deletions/${(await zelda.post('/me/deletion')).id}/done`);
    expect(await stillKept([...traces, providerToken])).toEqual([]);
    const { finalFare, completedAt, lines } = ride;
    for (const viewer of [admin, driver]) {
      expect(await viewer.get(path)).toMatchObject({
        finalFare,
        completedAt,
        lines,
        polyline: null,
        pickupLat: null,
        meetingPoint: null,
        dropPoint: null,
        rider: { name: 'Deleted user' },
      });
    }
    expect(await driver.get('/me')).toMatchObject({ ratingAvg: 1, ratingCount: 1 });
  });

  test('happens on day 30 with no admin, across a restart', async () => {
    const { zelda, traces, providerToken } = await wellKnownPerson();
    await zelda.post('/me/deletion');
    await world.advance(30 * DAY - 1);
    expect(await stillKept(['Zelda'])).toEqual(['Zelda']);
    await world.restart();
    await world.advance(1);
    expect(await stillKept([...traces, providerToken])).toEqual([]);
    expect(await world.db.deletionRequest.findMany()).toMatchObject([{ status: 'done' }]);
  });

  test('with the processor down, only the card waits, and it goes once the processor is back', async () => {
    const { admin, zelda, traces, providerToken } = await wellKnownPerson();
    const { id } = await zelda.post('/me/deletion');
    world.fault = () => 'timeout';
    expect((await admin.refused('post', `/admin/deletions/${id}/done`)).code).toBe(
      'processor_down',
    );
    await world.advance(MINUTE);
    expect(await stillKept([...traces, providerToken])).toEqual(['Visa', providerToken]);
    expect(await admin.get('/admin/deletions')).toHaveLength(1);
    world.fault = undefined;
    await world.advance(5 * MINUTE);
    expect(await stillKept(['Visa', providerToken])).toEqual([]);
    expect(await admin.get('/admin/deletions')).toEqual([]);
  });

  test('a deleted driver’s riders keep their receipts, and the co-op its sums', async () => {
    const admin = await world.admin();
    const { rider, driver, path, ride } = await world.rideAt('completed', {
      driver: await world.driver({ name: 'Amir' }),
    });
    await admin.post(`/admin/deletions/${(await driver.post('/me/deletion')).id}/done`);
    await rider.post(`${path}/rating`, { stars: 5, comment: 'Thanks, Amir' });
    expect(await stillKept(['Amir', 'Volvo', driver.contact])).toEqual([]);
    expect(await rider.get(path)).toMatchObject({
      polyline: ride.polyline,
      driver: { name: 'Deleted user' },
    });
    expect((await admin.get('/admin/member-totals')).members).toMatchObject([
      { collected: ride.finalFare },
    ]);
  });

  test('is refused during a ride, and changes nothing', async () => {
    const { rider, driver } = await world.rideAt('accepted');
    for (const person of [rider, driver])
      expect((await person.refused('post', '/me/deletion')).code).toBe('ride_active');
    expect((await driver.get('/me')).driver.online).toBe(true);
  });

  test('passes a driver’s open offer on', async () => {
    const next = await world.driver({ at: DROP });
    const { driver, ride } = await world.rideAt('requested');
    await driver.post('/me/deletion');
    expect((await next.get('/driver/offer')).rideId).toBe(ride.id);
  });

  test('a debt is shown to both, and delays nothing', async () => {
    const admin = await world.admin();
    const { rider, ride } = await world.rideAt('completed', { card: 'fake_capture_fails' });
    const debt = { amount: ride.finalFare, currency: 'CHF' };
    const request = await rider.post('/me/deletion');
    expect([request, ...(await admin.get('/admin/deletions'))]).toMatchObject([{ debt }, { debt }]);
    expect((await admin.post(`/admin/deletions/${request.id}/done`)).status).toBe('done');
  });

  test('goes to the co-op of a membership before that of the last ride, and else to any admin', async () => {
    const east = await addNeighbour(world);
    const [westAdmin, eastAdmin] = [await world.admin(), await world.admin({ coop: east })];
    const { rider: member } = await world.rideAt('completed', { name: 'Member' });
    await apply(member, east);
    await member.post('/me/deletion');
    await (await world.person({ name: 'Newcomer' })).post('/me/deletion');
    expect(await eastAdmin.get('/admin/deletions')).toMatchObject([
      { name: null },
      { name: 'Member' },
    ]);
    expect(await westAdmin.get('/admin/deletions')).toMatchObject([{ name: null }]);
  });
});
