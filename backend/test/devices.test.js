import { beforeEach, expect, test } from 'vitest';
import { useWorld } from './support/world.js';

const world = useWorld();
let phone, tablet;

beforeEach(async () => {
  phone = await world.driver();
  tablet = await world.signIn(phone.contact);
});

const takeOver = async (device) => (await device.put('/driver/device')).handovers;
const isOnline = async () => (await world.db.driverProfile.count({ where: { online: true } })) > 0;

test('a device hears that another took over, by socket and in the reply to its pings', async () => {
  expect([await takeOver(phone), await takeOver(phone)]).toEqual([1, 1]);
  expect(await takeOver(tablet)).toBe(2);
  await phone.heard('account', ({ driver }) => driver.handovers === 2);
  expect((await phone.post('/driver/pings', { pings: [] })).handovers).toBe(2);
  expect(await takeOver(phone)).toBe(3);
});

test('only signing out of the device in the car takes the driver offline', async () => {
  await takeOver(phone);
  await tablet.post('/auth/sign-out');
  expect(await isOnline()).toBe(true);
  await phone.post('/auth/sign-out');
  expect(await isOnline()).toBe(false);
});

test('the device of an earlier shift does not keep a driver online', async () => {
  await takeOver(phone);
  await tablet.put('/driver/online', { online: false });
  await tablet.put('/driver/online', { online: true });
  await tablet.post('/auth/sign-out');
  expect(await isOnline()).toBe(false);
});

test('nor does one that signed out during a ride', async () => {
  await takeOver(phone);
  const { rider, path } = await world.rideAt('accepted', { driver: phone });
  await phone.post('/auth/sign-out');
  await rider.post(`${path}/cancel`);
  expect(await isOnline()).toBe(true);
  await tablet.post('/auth/sign-out');
  expect(await isOnline()).toBe(false);
});
