import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { SECOND } from '../../../common/rules.js';
import { connectionChanged } from '../../store/connection/slice';
import { selectRide } from '../../store/ride/slice';
import { drive, driverStore, serveShift } from '../../test/driving';
import { fakeSocket } from '../../test/fakeSocket';
import { PLACES } from '../../test/fixtures';
import { anAcceptedRide, aRoute, carMarker } from '../../test/liveRide';
import { phone } from '../../test/phone';
import { advance, renderScreen } from '../../test/render';
import { NO_CONNECTION, server } from '../../test/server';
import { Notices } from '../shared/Notices';
import { DriverTrip } from './DriverTrip';

const TURNS = [
  { along: 0, kind: 'straight', instruction: 'Drive north.' },
  { along: 1000, kind: 'left', instruction: 'Turn left onto Mill Lane.' },
  { along: 2000, kind: 'arrive', instruction: 'You have arrived at your destination.' },
];

function Subject() {
  return (
    <>
      <DriverTrip />
      <Notices />
    </>
  );
}

async function open(status, device) {
  const shift = serveShift({ ride: anAcceptedRide({ status }) });
  const store = driverStore({ ride: shift.ride, route: aRoute({ turns: TURNS }), ...device });
  await renderScreen(Subject, { store });
  await fakeSocket.accept();
  await advance(SECOND);
  return { shift, store };
}

async function press(name, thenWait = SECOND) {
  await userEvent.press(screen.getByRole('button', { name }));
  await advance(thenWait);
}
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const tapsOf = (shift) => shift.taps.map(({ name }) => name);

test('it shows the rider, the car and the next turn, which follows the car', async () => {
  await open('accepted');
  await drive(1, { from: 1300 });
  ['Maja Berg', 'New', 'Turn left onto Mill Lane', '300 m', '3 min · 1.3 km to pickup'].forEach(
    expectText,
  );
  expect(carMarker()).toBeDefined();

  await drive(1, { from: 950 });
  expect(screen.queryByText(/Mill Lane/)).toBeNull();
  expectText('950 m');
});

test('off the route, it gives no turn that no longer applies', async () => {
  await open('accepted');
  await drive(1, { from: 3000 });
  ['Drive to Market Square', '3 km away in a straight line'].forEach(expectText);
});

test('one button leads through the trip, and Cancel goes at Start', async () => {
  phone.position = PLACES.square;
  const { shift } = await open('accepted');
  await press('Arrived');
  expectText('Waiting for Maja');
  expect(screen.getByRole('button', { name: 'Cancel ride' })).toBeOnTheScreen();
  await press('Start trip');
  expect(screen.queryByRole('button', { name: 'Cancel ride' })).toBeNull();
  expect(screen.queryByText(/Waiting to send/)).toBeNull();

  await drive(1, { from: 0 });
  await press('Complete');
  expectText(/You are 2.4 km from City Park/);
  await press('Keep driving');
  expect(tapsOf(shift)).toEqual(['arrive', 'start']);

  await press('Complete');
  await press('Complete here');
  expect(tapsOf(shift)).toEqual(['arrive', 'start', 'complete']);
});

test('at the destination, Complete asks nothing', async () => {
  phone.position = PLACES.park;
  const { shift } = await open('in_progress');
  await press('Complete');
  expect(tapsOf(shift)).toEqual(['complete']);
});

test('a double tap on Arrived does not start the trip', async () => {
  phone.position = PLACES.square;
  const { shift } = await open('accepted');
  await press('Arrived', 100);
  await press('Start trip');
  expect(tapsOf(shift)).toEqual(['arrive']);
});

test('without signal, taps show at once, are marked as waiting, and go in order', async () => {
  phone.position = PLACES.square;
  const { shift } = await open('accepted');
  await shift.loseSignal();
  await press('Arrived');
  await press('Start trip');
  await act(() => phone.moveTo(PLACES.park));
  await press('Complete');
  ['Trip completed', 'Waiting to send: Arrived, Start trip, Complete'].forEach(expectText);

  await shift.regainSignal();
  await advance(50);
  expect(tapsOf(shift)).toEqual(['arrive', 'start', 'complete']);
});

test.each([
  ['the device in the car', { driving: true }, 'granted', 1],
  ['another device', { driving: false }, 'granted', 0],
  ['a device without location', { driving: true }, 'denied', 0],
])(
  'offline, %s says that it saves the trip only if it does',
  async (_which, device, permission, notices) => {
    phone.permission = permission;
    const { store } = await open('in_progress', device);
    act(() => void store.dispatch(connectionChanged(false)));
    expect(screen.queryAllByText('Drive on: the trip is being saved')).toHaveLength(notices);
  },
);

test('the driver can give the ride up, after a question', async () => {
  const { store } = await open('arrived');
  const left = { version: 3, status: 'requested', driverId: null, driver: null, rider: null };
  server.on('POST /rides/:id/cancel', anAcceptedRide(left));
  await press('Cancel ride');
  expectText('Maja is not charged, and we look for another driver.');
  await press('Give up the ride');
  expect(selectRide(store.getState())).toBeNull();
});

test('the driver is told when the rider cancels', async () => {
  await open('accepted');
  const cancelled = { version: 3, status: 'cancelled', cancelledBy: 'rider', amountDue: 0 };
  await fakeSocket.serverEmits('ride', anAcceptedRide(cancelled));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'The rider cancelled. You are free for the next offer.',
  );
});

describe('a changed destination', () => {
  const ACKNOWLEDGE = 'POST /rides/:id/destination/acknowledge';
  const underWay = (over) => anAcceptedRide({ status: 'in_progress', ...over });
  const pendingDestination = { ...PLACES.station, quoteId: 'quote-2', fare: 1450 };
  const riderChangesIt = () =>
    fakeSocket.serverEmits('ride', underWay({ version: 3, pendingDestination }));

  test('is shown, and acknowledged until the server has heard', async () => {
    await open('in_progress');
    server.on(ACKNOWLEDGE, NO_CONNECTION);
    await riderChangesIt();
    await advance(50);
    ['New destination', 'Central Station', '€14.50'].forEach(expectText);

    const changed = { destinationChanged: true, dropLabel: 'Central Station', quotedFare: 1450 };
    server.on(ACKNOWLEDGE, underWay({ version: 4, ...changed }));
    await advance(3 * SECOND);
    await advance(10 * SECOND);
    expect(server.calls(ACKNOWLEDGE).map(({ body }) => body.quoteId)).toEqual([
      'quote-2',
      'quote-2',
    ]);
    ['New destination', 'Central Station', '€14.50'].forEach(expectText);
  });

  test('is acknowledged only after the server has the pings from out of signal', async () => {
    const { shift } = await open('in_progress');
    await shift.loseSignal();
    await drive(10);
    let newestPing;
    server.on(ACKNOWLEDGE, () => {
      newestPing = Math.max(...shift.pings.map(({ ts }) => ts));
      return underWay({ version: 4, destinationChanged: true });
    });
    await riderChangesIt();
    await drive(2, { from: 1900 });
    expect(server.calls(ACKNOWLEDGE)).toEqual([]);

    shift.fault = null;
    await drive(1, { from: 1880 });
    expect(Date.now() - newestPing).toBe(SECOND);
  });

  test('rings in a pocket, and so does its withdrawal', async () => {
    await open('in_progress');
    phone.lock();
    await riderChangesIt();
    await fakeSocket.serverEmits('ride', underWay({ version: 4 }));
    expect(phone.notifications.map(({ body }) => body)).toEqual([
      'Drive to Central Station.',
      `Drive to ${underWay().dropLabel}.`,
    ]);
  });

  test('is not acknowledged by a device that is not driving, until it takes over', async () => {
    const { shift } = await open('in_progress', { driving: false });
    await riderChangesIt();
    await drive(10);
    expectText('This device is not sharing your location');
    expect([server.calls(ACKNOWLEDGE), shift.pings]).toEqual([[], []]);

    await press('Drive with this device');
    expect(server.calls(ACKNOWLEDGE)).toHaveLength(1);
    expect(shift.pings).toHaveLength(1);
  });

  test('rings in a pocket, and is not acknowledged before the driver can see it', async () => {
    await open('in_progress');
    phone.lock();
    await riderChangesIt();
    await advance(10 * SECOND);
    expect(phone.notifications).toMatchObject([{ body: 'Drive to Central Station.' }]);
    expect(server.calls(ACKNOWLEDGE)).toEqual([]);

    AppState.currentState = 'active';
    await advance(3 * SECOND);
    expect(server.calls(ACKNOWLEDGE)).toHaveLength(1);
  });
});
