import { expect, test } from 'vitest';
import { approveAsOperator } from '../src/services/members/membership.js';
import { VEHICLE, addNeighbour, apply, decide, ids } from './support/coops.js';
import { TOWN } from './support/tinyTown.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const tryOnline = (driver) => driver.call('put', '/driver/online', { online: true });
const tryApplying = (person, change) =>
  person.refused('post', '/driver/application', { coopId: world.coop.id, ...VEHICLE, ...change });

test('an applicant waits, hears of the approval, and only then goes online', async () => {
  const admin = await world.admin({ name: 'Karin' });
  const amir = await world.person({ name: 'Amir' });
  expect(await apply(amir, world.coop, { status: 'approved' })).toMatchObject({
    ...VEHICLE,
    status: 'pending',
  });
  expect(await amir.get('/me')).toMatchObject({ role: 'driver', coop: { id: world.coop.id } });
  expect((await tryOnline(amir)).body.code).toBe('not_approved');

  await decide(admin, amir, 'approved');
  await amir.heard('account', (user) => user.driver.status === 'approved');
  expect((await tryOnline(amir)).body.online).toBe(true);
  const [member] = await admin.get('/admin/drivers');
  expect(member).toMatchObject({ name: 'Amir', online: true, ratingCount: 0, ...VEHICLE });
  expect(member.decisions).toEqual([
    {
      status: 'approved',
      reason: null,
      licenceChecked: true,
      byName: 'Karin',
      createdAt: world.clock.date().toISOString(),
    },
  ]);
  expect(member).toMatchObject({ email: amir.contact, memberNumber: 1 });
  expect(JSON.stringify(member)).not.toMatch(/lastLat/);
});

test('approving twice at once is one decision, and none is made without the licence check', async () => {
  const admin = await world.admin();
  const amir = await world.driver({ status: 'pending' });
  const path = `/admin/drivers/${amir.id}`;
  expect(
    (await admin.refused('put', path, { status: 'approved', licenceChecked: false })).message,
  ).toMatch(/licence/);
  expect((await admin.refused('put', path, { status: 'pending' })).status).toBe(400);
  await Promise.all([decide(admin, amir, 'approved'), decide(admin, amir, 'approved')]);
  expect(await world.db.memberDecision.count()).toBe(1);
});

test.each([
  ['fl 12-345', 'FL12345'],
  ['а 123 вс 77', 'А123ВС77'],
  ['品川 500', '品川500'],
])('the plate %s is kept as %s', async (plate, kept) => {
  expect((await apply(await world.person(), world.coop, { plate })).plate).toBe(kept);
});

test('a bad plate, seat count or co-op is named', async () => {
  const amir = await world.person();
  for (const change of [
    { plate: 'A' },
    { plate: 'ABCDEF12345' },
    { plate: 'AB.12' },
    { seats: 0 },
  ]) {
    expect(await tryApplying(amir, change)).toMatchObject({
      status: 400,
      field: Object.keys(change)[0],
    });
  }
  expect((await tryApplying(amir, { coopId: amir.id })).message).toBe('That co-op was not found.');
});

test('a rejected applicant sees why, can ride, and can apply again', async () => {
  const admin = await world.admin();
  const amir = await world.rider();
  await apply(amir, world.coop);
  await decide(admin, amir, 'rejected', 'No taxi licence yet');
  expect((await amir.get('/me')).driver).toMatchObject({
    status: 'rejected',
    statusReason: 'No taxi licence yet',
  });
  expect((await amir.request()).status).toBe('requested');
  expect(await apply(amir, world.coop)).toMatchObject({ status: 'pending', statusReason: null });
  expect((await admin.get('/admin/drivers?status=pending'))[0].decisions).toHaveLength(1);
});

test('a member drives on with their vehicle while a change waits, and if it is rejected', async () => {
  const [admin, amir] = [await world.admin(), await world.driver()];
  const { plate } = (await amir.get('/me')).driver;
  const asBefore = { status: 'approved', online: true, plate };
  expect(await apply(amir, world.coop)).toMatchObject({ ...asBefore, pendingVehicle: VEHICLE });
  expect(ids(await admin.get('/admin/drivers?status=pending'), 'userId')).toEqual([amir.id]);
  const { ride } = await world.rideAt('completed', { driver: amir });
  expect(ride.driver.plate).toBe(plate);

  await decide(admin, amir, 'rejected', 'Too old');
  expect((await amir.get('/me')).driver).toMatchObject({
    ...asBefore,
    pendingVehicle: null,
    vehicleRejection: 'Too old',
  });
  const again = await admin.refused('put', `/admin/drivers/${amir.id}`, { status: 'rejected' });
  expect(again.member.status).toBe('approved');
});

test('a changed vehicle counts once it is approved, and the same one needs no approval', async () => {
  const [admin, amir] = [await world.admin(), await world.driver()];
  await apply(amir, world.coop);
  expect(await decide(admin, amir, 'approved')).toMatchObject({ ...VEHICLE, online: true });
  expect(await apply(amir, world.coop, { plate: 'fl 777' })).toMatchObject({
    status: 'approved',
    pendingVehicle: null,
  });
});

test.each([
  ['says what they saw', true],
  ['does not', false],
])('an admin who %s is shown another’s rejection before overriding it', async (_, saysVersion) => {
  const [karin, nils] = [await world.admin({ name: 'Karin' }), await world.admin()];
  const amir = await world.driver({ status: 'pending', name: 'Amir' });
  const path = `/admin/drivers/${amir.id}`;
  const version = saysVersion ? (await nils.get(path)).version : undefined;
  const rejection = { status: 'rejected', reason: 'No licence', version };
  await Promise.all([karin.put(path, rejection), karin.put(path, rejection)]);
  const { message, member } = await nils.refused('put', path, { status: 'approved', version });
  expect(message).toBe('Karin has already rejected Amir: “No licence”.');
  const informed = await nils.put(path, { status: 'approved', version: member.version });
  expect(ids(informed.decisions, 'status')).toEqual(['approved', 'rejected']);
});

test('a plate that another member has is shown, but only within the co-op, and may be shared', async () => {
  const admin = await world.admin();
  const [amir, bo] = [await world.person({ name: 'Amir' }), await world.person()];
  await apply(await world.person(), await addNeighbour(world));
  await apply(amir, world.coop);
  expect((await decide(admin, amir, 'approved')).samePlate).toEqual([]);
  await apply(bo, world.coop, { plate: 'fl-777' });
  const [{ samePlate }] = await admin.get('/admin/drivers?status=pending');
  expect(samePlate).toEqual([{ userId: amir.id, memberNumber: 1, name: 'Amir' }]);
  expect((await decide(admin, bo, 'approved')).status).toBe('approved');
});

test('members are found by name, number, plate or contact, however they are typed', async () => {
  const admin = await world.admin();
  const zoe = await world.person({ name: 'Zoë Åberg', contact: '+46701740605' });
  const bo = await world.person({ name: 'Bo Lind', contact: 'bo@example.org' });
  for (const [person, plate] of [
    [zoe, 'MLB482'],
    [bo, 'FL 777'],
  ]) {
    await apply(person, world.coop, { plate });
    await decide(admin, person, 'approved');
  }
  const found = async (q) =>
    ids(await admin.get(`/admin/drivers?q=${encodeURIComponent(q)}`), 'userId');
  for (const q of ['aberg zoe', '1', 'mlb 482', '482', '070-174 06 05']) {
    expect(await found(q), q).toEqual([zoe.id]);
  }
  for (const q of ['BO@example', '2', 'fl-777']) expect(await found(q), q).toEqual([bo.id]);
  expect(await found('%')).toEqual([]);
});

test('the vehicle cannot change during a ride', async () => {
  const { driver } = await world.rideAt('accepted');
  expect((await tryApplying(driver)).code).toBe('ride_active');
});

test('suspension takes a driver offline and passes their offer on, until they are reinstated', async () => {
  const admin = await world.admin();
  const next = await world.driver({ at: TOWN.at(3000, 1000) });
  const { driver, ride } = await world.rideAt('requested');
  expect(await decide(admin, driver, 'suspended', 'Insurance')).toMatchObject({
    online: false,
    offlineReason: 'suspended',
  });
  await driver.heard('offer:closed');
  expect((await next.get('/driver/offer')).rideId).toBe(ride.id);
  expect((await tryOnline(driver)).status).toBe(403);
  expect((await tryApplying(driver)).code).toBe('suspended');

  const member = await decide(admin, driver, 'approved');
  expect(ids(member.decisions, 'status')).toEqual(['approved', 'suspended']);
  expect((await tryOnline(driver)).body).toMatchObject({ online: true, statusReason: null });
});

test('a suspended driver finishes the ride under way, still metered', async () => {
  const { driver, path } = await world.rideAt('in_progress');
  await decide(await world.admin(), driver, 'suspended');
  await driver.drive();
  expect(await driver.post(`${path}/complete`)).toMatchObject({
    distanceSource: 'metered',
    paymentStatus: 'captured',
  });
  expect((await driver.get('/me')).driver.online).toBe(false);
});

test('an admin can be a member of their own co-op, but only someone else approves them', async () => {
  const [karin, other] = [await world.admin(), await world.admin()];
  expect((await tryApplying(karin, { coopId: (await addNeighbour(world)).id })).code).toBe(
    'other_coop',
  );
  await apply(karin, world.coop);
  for (const id of [karin.id, karin.id.toUpperCase()]) {
    const refusal = await karin.refused('put', `/admin/drivers/${id}`, { status: 'approved' });
    expect(refusal).toMatchObject({ status: 403, code: 'own_membership' });
  }
  await decide(other, karin, 'approved');
  expect((await tryOnline(karin)).status).toBe(200);
  expect(await karin.get('/me')).toMatchObject({ role: 'admin', coopId: world.coop.id });
});

test('the operator’s approval is recorded, and reaches the open app through the server', async () => {
  const amir = await world.driver({ status: 'pending' });
  await approveAsOperator(world.ctx, amir.contact.toUpperCase());
  await world.advance(0);
  await amir.heard('account', (user) => user.driver.status === 'approved');
  const [member] = await (await world.admin()).get('/admin/drivers');
  expect(member.decisions).toMatchObject([{ byName: null, licenceChecked: true }]);
});

test('members are listed by status, a page at a time', async () => {
  const admin = await world.admin();
  const [first, second] = [
    await world.driver({ status: 'pending' }),
    await world.driver({ status: 'pending' }),
  ];
  await world.driver();
  const page = async (query) =>
    ids(await admin.get(`/admin/drivers?status=pending&${query}`), 'userId');
  expect(await page('limit=1')).toEqual([second.id]);
  expect(await page(`before=${second.id}`)).toEqual([first.id]);
});

test('an approval of a vehicle that has since been changed is refused', async () => {
  const [applicant, admin] = [await world.person(), await world.admin()];
  const { plate } = await apply(applicant, world.coop);
  await apply(applicant, world.coop, { plate: 'FL888' });
  const path = `/admin/drivers/${applicant.id}`;
  expect((await admin.refused('put', path, { status: 'approved', plate })).code).toBe(
    'vehicle_changed',
  );
  expect((await admin.put(path, { status: 'approved', plate: 'fl 888' })).status).toBe('approved');
});

test('a plate may be in a script with vowel signs', async () => {
  expect((await apply(await world.person(), world.coop, { plate: 'ঢাকা ১২৩৪' })).plate).toBe(
    'ঢাকা১২৩৪',
  );
});
