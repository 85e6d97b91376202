import { act } from '@testing-library/react-native';
import { DRIVER_TAPS, isTracked } from '../../common/rides.js';
import { HOUR, OFFER_MS, SECOND } from '../../common/rules.js';
import { shareLocation } from '../services/shift/sharing';
import { userUpdated } from '../store/account/slice';
import { fakeSocket } from './fakeSocket';
import { aCoop, aUser, PLACES } from './fixtures';
import { DRIVER, onRoad } from './liveRide';
import { phone } from './phone';
import { makeStore } from './render';
import { NO_CONNECTION, refusal, server } from './server';

export const aDriver = (profile) =>
  aUser({
    id: DRIVER.id,
    role: 'driver',
    name: DRIVER.name,
    coop: aCoop(),
    driver: {
      userId: DRIVER.id,
      coopId: aCoop().id,
      status: 'approved',
      vehicleMake: DRIVER.vehicleMake,
      vehicleModel: DRIVER.vehicleModel,
      plate: DRIVER.plate,
      seats: 4,
      online: true,
      offlineReason: null,
      handovers: 1,
      ...profile,
    },
  });

export const anOffer = ({ serverTime = Date.now(), ...over } = {}) => ({
  id: `offer-${serverTime}`,
  rideId: 'ride-1',
  serverTime,
  expiresAt: new Date(serverTime + OFFER_MS).toISOString(),
  pickupKm: 0.9,
  pickupMin: 3.2,
  km: 5,
  minutes: 10,
  fare: 1000,
  currency: 'EUR',
  pickup: PLACES.square,
  drop: PLACES.park,
  ...over,
});

/** One fix a second, as a GPS gives them, on the road to the pickup. A speed of 0 is parked. */
export async function drive(seconds, { from = 2000, speed = 10 } = {}) {
  for (let second = 0; second < seconds; second++) {
    await act(async () => {
      phone.moveTo(onRoad(from - second * speed));
      await jest.advanceTimersByTimeAsync(SECOND);
    });
  }
}

/** The gaps between pings, in seconds. */
export const gapsOf = (pings) =>
  pings.slice(1).map(({ ts }, index) => (ts - pings[index].ts) / SECOND);

/**
 * The server's side of a shift. `pings` are those it stored, by either road, and `taps` the moves
 * it made, each with the number of pings that it had by then. Set `fault` to break every call.
 */
export function serveShift({ ride = null, online = true } = {}) {
  const shift = { ride, online, handovers: 1, offer: null, pings: [], taps: [], fault: null };
  const activeRide = () => (isTracked(shift.ride) ? shift.ride : null);
  const on = (pattern, answer) => server.on(pattern, (call) => shift.fault ?? answer(call));

  function store(ping) {
    if (shift.pings.every(({ ts }) => ts !== ping.ts)) shift.pings.push(ping);
  }

  function move(name, body) {
    const { from, to } = DRIVER_TAPS[name];
    if (shift.ride.status === to) return shift.ride;
    if (shift.ride.status !== from) return refusal(409, 'ride_ended', 'This ride has ended.');
    shift.taps.push({ name, ...body, pingsByThen: shift.pings.length });
    shift.ride = { ...shift.ride, status: to, version: shift.ride.version + 1 };
    return shift.ride;
  }

  fakeSocket.answer('ping', (ping) => (shift.fault ? { ok: false } : store(ping)));
  on('POST /driver/pings', ({ body }) => {
    body.pings.forEach(store);
    return {
      offer: shift.offer,
      ride: activeRide(),
      online: shift.online,
      handovers: shift.handovers,
    };
  });
  on('PUT /driver/online', ({ body }) => {
    shift.online = body.online;
    return aDriver(body).driver;
  });
  const account = () => aDriver({ online: shift.online, handovers: shift.handovers });
  on('PUT /driver/device', () => account().driver);
  on('GET /me', account);
  on('GET /driver/offer', () => shift.offer);
  on('GET /rides/:id', ({ params }) => (params.id === 'active' ? activeRide() : shift.ride));
  Object.keys(DRIVER_TAPS).forEach((name) =>
    on(`POST /rides/:id/${name}`, ({ body }) => move(name, body)),
  );

  shift.loseSignal = () => {
    shift.fault = NO_CONNECTION;
    return fakeSocket.drop();
  };
  shift.regainSignal = () => {
    shift.fault = null;
    return fakeSocket.accept();
  };
  return shift;
}

/** The store of a driver's app that has just started, on a ride if one is given. */
export function driverStore({ user = aDriver(), ride = null, route = null, driving = true } = {}) {
  const device = { driving, handover: null };
  const store = makeStore({ user, state: { ride: { current: ride, route }, device } });
  store.dispatch(userUpdated(user));
  return store;
}

// The location modules outlive a test, so each test is given a later hour than the last.
let testsRun = 0;
beforeEach(() => jest.setSystemTime(Date.now() + ++testsRun * HOUR));

afterEach(async () => {
  shareLocation(null);
  await act(() => jest.advanceTimersByTimeAsync(0));
});
