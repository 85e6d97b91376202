import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { persistStore } from 'redux-persist';
import { createStore } from '../../store';
import { connectionChanged } from '../../store/connection/slice';
import { fakeSocket } from '../../test/fakeSocket';
import { aCoop } from '../../test/fixtures';
import { aLocation, anAcceptedRide, aRoute, carMarker, metresToGo } from '../../test/liveRide';
import { advance, press, renderScreen } from '../../test/render';
import { renderRide, serverSends } from '../../test/renderRide';
import { NO_CONNECTION, refusal, server } from '../../test/server';
import { CurrentRide } from '../shared/CurrentRide';
import * as driverCard from './ride/DriverCard';
import * as statusBanner from './ride/StatusBanner';

const UPDATING = 'Driver location updating…';
const cancelled = (amountDue) =>
  anAcceptedRide({
    version: 3,
    status: 'cancelled',
    cancelledBy: 'rider',
    amountDue,
    paymentStatus: amountDue ? 'captured' : 'voided',
    lines: amountDue ? [{ kind: 'cancel_fee', amount: amountDue }] : [],
  });
const acceptedFees = () =>
  server.calls('POST /rides/:id/cancel').map(({ body }) => body.acceptedFee);

beforeEach(() => {
  server.on('GET /rides/:id/live', { route: aRoute(), location: aLocation(2000) });
});

test('shows who is coming, in what, when, and whom to ask for help', async () => {
  await renderRide(anAcceptedRide({ coop: aCoop({ contact: '+46 31 123 456' }) }));

  for (const text of ['Amir Lund', '4.9', /Volvo V60 · co/, 'MLB482', '4 min', /\+46 31 123 456/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('Plate M L B 4 8 2')).toBeOnTheScreen();
});

test('follows the ride from arriving to on trip, where it can no longer be cancelled', async () => {
  await renderRide(anAcceptedRide());
  await serverSends('ride', anAcceptedRide({ version: 3, status: 'arrived' }));
  expect(screen.getByText('Your driver has arrived')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel ride' })).toBeOnTheScreen();

  await serverSends('ride', anAcceptedRide({ version: 4, status: 'in_progress' }));
  expect(screen.getByText('On trip')).toBeOnTheScreen();
  expect(screen.getByText(/between €8.00 and €12.00/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel ride' })).toBeNull();
});

test('a ping moves the marker and the ETA, renders nothing else and stores nothing', async () => {
  const card = jest.spyOn(driverCard, 'DriverCard');
  const banner = jest.spyOn(statusBanner, 'StatusBanner');
  const { store } = await renderRide(anAcceptedRide());
  persistStore(store);
  await advance(1000);
  expect(card).toHaveBeenCalled();
  expect(AsyncStorage.setItem).toHaveBeenCalled();
  jest.clearAllMocks();

  for (let ping = 1; ping <= 10; ping++) {
    await advance(4000);
    await serverSends('driver:location', aLocation(2000 - 40 * ping));
  }

  expect(Math.abs(metresToGo(carMarker().coordinate) - 1600)).toBeLessThan(15);
  expect(screen.getByText('3 min')).toBeOnTheScreen();
  expect(card).not.toHaveBeenCalled();
  expect(banner).not.toHaveBeenCalled();
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('reopens offline on the last state of the ride', async () => {
  const { store } = await renderRide(anAcceptedRide());
  persistStore(store);
  await advance(1000);
  screen.unmount();

  server.on('GET /rides/active', NO_CONNECTION);
  const reopened = createStore();
  reopened.dispatch(connectionChanged(false));
  persistStore(reopened);
  await renderScreen(CurrentRide, { store: reopened });

  expect(screen.getByText('MLB482')).toBeOnTheScreen();
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByTestId('polyline')).toBeOnTheScreen();
});

describe('when pings stop', () => {
  test('greys the car after 30 seconds, and is live again at the next ping', async () => {
    await renderRide(anAcceptedRide());
    await advance(29_000);
    expect(screen.queryByText(UPDATING)).toBeNull();

    await advance(2000);
    expect(screen.getByText(UPDATING)).toBeOnTheScreen();
    expect(screen.getByLabelText('Car, last known position')).toBeOnTheScreen();
    expect(screen.queryByText('4 min')).toBeNull();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(UPDATING);

    await serverSends('driver:location', aLocation(1700));
    expect(screen.queryByText(UPDATING)).toBeNull();
    expect(screen.getByLabelText('Car')).toBeOnTheScreen();
  });

  test('does not take a replayed old fix for a fresh one', async () => {
    await renderRide(anAcceptedRide());
    await advance(60_000);
    await serverSends('driver:location', aLocation(1900, { ts: Date.now() - 40_000 }));

    expect(screen.getByText(UPDATING)).toBeOnTheScreen();
  });

  test('goes by the server’s clock when the phone’s is ten minutes fast', async () => {
    const serverTime = Date.now() - 600_000;
    const location = aLocation(2000, { ts: serverTime, serverTime });
    server.on('GET /rides/:id/live', { route: aRoute(), location });
    await renderRide(anAcceptedRide());
    await serverSends('driver:location', location);

    expect(screen.queryByText(UPDATING)).toBeNull();
  });

  test.each([
    ['has no network', (store) => act(() => store.dispatch(connectionChanged(false)))],
    ['has lost the socket', () => fakeSocket.drop()],
  ])('does not blame the driver when the rider %s', async (_name, cutOff) => {
    const { store } = await renderRide(anAcceptedRide());
    await cutOff(store);
    await advance(40_000);

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
    expect(screen.queryByText(UPDATING)).toBeNull();
  });
});

describe('cancelling', () => {
  test('counts down the free time, then names the fee before and after charging it', async () => {
    server.on('POST /rides/:id/cancel', cancelled(300));
    await renderRide(anAcceptedRide());
    await advance(48_000);
    expect(screen.getByText('Free to cancel for 1:12')).toBeOnTheScreen();
    await advance(73_000);
    expect(screen.getByText('Cancelling now costs €3.00')).toBeOnTheScreen();

    await press('Cancel ride');
    await press('Cancel and pay €3.00');
    expect(acceptedFees()).toEqual([300]);
    expect(screen.getByText('Cancellation fee')).toBeOnTheScreen();
  });

  test('asks again when the free time ran out while the question was open', async () => {
    server.on('POST /rides/:id/cancel', refusal(409, 'fee_changed', 'Fee.', { fee: 300 }));
    await renderRide(anAcceptedRide());
    await press('Cancel ride');
    await press('Cancel for free');
    expect(screen.getByText('Cancel for €3.00?')).toBeOnTheScreen();

    await press('Keep my ride');
    expect(acceptedFees()).toEqual([0]);
    expect(screen.getByText('Your driver is arriving')).toBeOnTheScreen();
  });

  test('stays free after a re-dispatch', async () => {
    server.on('POST /rides/:id/cancel', cancelled(0));
    await renderRide(anAcceptedRide({ redispatched: true, cancelFee: 0 }));
    await advance(180_000);
    expect(screen.getByText('Free to cancel until the trip starts')).toBeOnTheScreen();

    await press('Cancel ride');
    await press('Cancel for free');
    expect(screen.getByText('Ride cancelled. You were not charged.')).toBeOnTheScreen();
  });
});
