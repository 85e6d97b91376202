import { act, screen, userEvent } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { startLocationUpdatesAsync } from 'expo-location';
import { Linking } from 'react-native';
import { SECOND } from '../../../common/rules.js';
import { refreshAccess, setPositionSource } from '../../services/location';
import { aDriver, drive, serveShift } from '../../test/driving';
import { fakeSocket } from '../../test/fakeSocket';
import { onRoad } from '../../test/liveRide';
import { phone } from '../../test/phone';
import { advance, press, renderScreen } from '../../test/render';
import { NO_CONNECTION, refusal, server } from '../../test/server';
import { DriverHome } from './DriverHome';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));

async function open(online, state) {
  const shift = serveShift({ online });
  server.on('GET /driver/earnings', {
    currency: 'EUR',
    today: { total: 8423, trips: 6 },
    trips: [],
  });
  await renderScreen(DriverHome, { user: aDriver({ online }), state });
  return shift;
}

async function flip() {
  await userEvent.press(screen.getByRole('switch', { name: 'Online' }));
  await advance(50);
}
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

test('it shows the co-op, today’s earnings and the vehicle, and leaves the GPS off', async () => {
  await open(false);
  ['Harbour Ride Co-op', '€84.23', '6', 'Volvo V60 · MLB482 · 4 seats'].forEach(expectText);
  expect(phone.watches.size).toBe(0);
});

test('left open, today’s earnings turn over at the co-op’s midnight', async () => {
  jest.setSystemTime(new Date('2026-11-03T23:59:50+01:00'));
  await open(false);
  expectText('€84.23');
  server.on('GET /driver/earnings', { currency: 'EUR', today: { total: 0, trips: 0 }, trips: [] });
  await advance(15 * SECOND);
  await advance(50);
  expectText('€0.00');
});

test('going online explains why it asks for location, pings at once and keeps the screen on', async () => {
  Object.assign(phone, { permission: 'undetermined', position: onRoad(0) });
  const shift = await open(false);
  await flip();
  expectText('Share your location to drive');
  expect(phone.permission).toBe('undetermined');

  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await advance(50);
  expectText('You are online');
  expect(shift.pings).toHaveLength(1);
  expect(phone.task).not.toBeNull();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
});

test('going offline stops the pings, the task and the GPS, and lets the screen sleep', async () => {
  const shift = await open(true);
  await flip();
  await drive(20);
  expectText('You are offline');
  expect([shift.pings, phone.task, phone.watches.size]).toEqual([[], null, 0]);
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

describe('going offline without signal', () => {
  async function switchOffInATunnel() {
    const shift = await open(true);
    await fakeSocket.accept();
    await shift.loseSignal();
    await flip();
    return shift;
  }

  test('stops the sharing at once, and the server hears when the signal is back', async () => {
    const shift = await switchOffInATunnel();
    expectText('You are offline');
    expect([phone.task, phone.watches.size, shift.online]).toEqual([null, 0, true]);

    await shift.regainSignal();
    await drive(20);
    expectText('You are offline');
    expect([shift.online, shift.pings]).toEqual([false, []]);
  });

  test('is tried again after a server fault', async () => {
    const shift = await switchOffInATunnel();
    shift.fault = refusal(500, 'server', 'Broken.');
    await advance(25 * SECOND);
    shift.fault = null;
    await advance(10 * SECOND);
    expect(shift.online).toBe(false);
  });

  test('does not end a shift that was begun on another device meanwhile', async () => {
    const shift = await switchOffInATunnel();
    shift.handovers++;
    await shift.regainSignal();
    await advance(50);
    expect(shift.online).toBe(true);
    expectText('This device is not sharing your location');
  });

  test('is forgotten if the driver switches on again first', async () => {
    const shift = await switchOffInATunnel();
    shift.fault = null;
    await flip();
    await drive(30);
    expectText('You are online');
    expect(shift.online).toBe(true);
  });
});

test.each([
  ['refused', { permission: 'denied' }, 'Location is blocked'],
  ['approximate', { approximate: true }, 'Location is only approximate'],
  ['switched off', { locationOn: false }, 'Location is switched off'],
])('going online is refused when location is %s', async (_what, settings, notice) => {
  Object.assign(phone, settings);
  await open(false);
  await flip();
  ['You cannot go online', 'You are offline', notice].forEach(expectText);
  expect(server.calls('PUT /driver/online')).toEqual([]);
});

test('going online is not queued when there is no connection', async () => {
  const shift = await open(false);
  shift.fault = NO_CONNECTION;
  await flip();
  expectText('No connection');
  await shift.regainSignal();
  await advance(30 * SECOND);
  expectText('You are offline');
  expect(shift.online).toBe(false);
});

test('a silent GPS is shown until it speaks again', async () => {
  await open(true);
  await drive(2);
  await advance(30 * SECOND);
  expectText('No GPS signal');
  await drive(1);
  expectText('Waiting for a ride');
});

test('a permission taken away is shown, and pings resume when it is back', async () => {
  const shift = await open(true);
  phone.permission = 'denied';
  await act(refreshAccess);
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();

  phone.permission = 'granted';
  await act(refreshAccess);
  await drive(1);
  expect([shift.pings.length, phone.watches.size]).toEqual([1, 1]);
});

test('a watch that the system ends is started again', async () => {
  await open(true);
  const [broken] = phone.watches;
  broken.onError('Location unavailable');
  await advance(5 * SECOND);
  expect(phone.watches.size).toBe(1);
  expect(phone.watches.has(broken)).toBe(false);
});

describe('with a simulated GPS', () => {
  beforeEach(() => setPositionSource({ watch: () => () => {} }));
  afterEach(() => act(() => setPositionSource(null)));

  test('it does not say that the screen can be locked', async () => {
    await open(true);
    expectText('Keep the app open and on screen to get offers.');
  });
});

test('without background location it says to keep the app open, and still pings', async () => {
  startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Not available in Expo Go'));
  const shift = await open(true);
  await drive(1);
  expectText(/Keep the app open/);
  expect(shift.pings).toHaveLength(1);
});

test('a driver set offline for missed offers is told why', async () => {
  await open(true);
  await fakeSocket.serverEmits(
    'account',
    aDriver({ online: false, offlineReason: 'missed_offers' }),
  );
  await advance();
  expectText(/Three offers in a row went unanswered/);
  expect(phone.task).toBeNull();
});

test('a device that did not go online says that it is not sharing, and takes over in one tap', async () => {
  Object.assign(phone, { permission: 'undetermined', position: onRoad(0) });
  const shift = await open(true, { device: { driving: false } });
  expectText('This device is not sharing your location');
  await press('Drive with this device');
  expectText('Waiting for a ride');
  expect(shift.pings).toHaveLength(1);
});

test('it promises that an offer will ring only while notifications are allowed', async () => {
  phone.notificationsAllowed = false;
  await open(false);
  await flip();
  ['You are online', 'Offers will not ring'].forEach(expectText);
  expect(screen.queryByText(/You can lock the screen/)).toBeNull();
  await press('Allow notifications');
  expect(Linking.openSettings).toHaveBeenCalled();

  phone.notificationsAllowed = true;
  await act(async () => phone.returnToApp());
  expectText('You can lock the screen. An offer will ring.');
});
