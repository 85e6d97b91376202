import AsyncStorage from '@react-native-async-storage/async-storage';
import { DRIVER_TAPS } from '../../../common/rides.js';
import { HOUR, MINUTE, SECOND } from '../../../common/rules.js';
import { signedIn } from '../../store/account/slice';
import { startedDrivingHere } from '../../store/driver/device';
import { rideReceived } from '../../store/ride/slice';
import { startApp, startHeadless } from '../../test/coldStart';
import { aDriver, drive, gapsOf, serveShift } from '../../test/driving';
import { anAcceptedRide, DRIVER, onRoad } from '../../test/liveRide';
import { phone } from '../../test/phone';
import { advance } from '../../test/render';
import { server } from '../../test/server';
import { writeToken } from '../server/tokenStorage';

let store;

async function press(name) {
  store.dispatch(require('../../store/driver/taps').tap(name));
  await advance(0);
}

async function beginWithoutSignal(status) {
  const shift = serveShift({ ride: anAcceptedRide({ status }) });
  await writeToken('test-token');
  store = await startApp();
  store.dispatch(signedIn(aDriver()));
  store.dispatch(rideReceived(shift.ride));
  store.dispatch(startedDrivingHere());
  await shift.regainSignal();
  await advance(50);
  await shift.loseSignal();
  return shift;
}

const keptOnPhone = () => AsyncStorage.getItem(`pings:${DRIVER.id}`);

describe.each([
  ['cancelled', 'accepted', { status: 'cancelled', cancelledBy: 'rider' }],
  ['ended', 'in_progress', { status: 'completed', endReason: 'rider' }],
])('a trip driven without signal while the rider %s it', (_how, status, ending) => {
  const expected = status === 'accepted' ? ['arrive', 'start', 'complete'] : ['complete'];

  /** The server takes the taps of such a ride, and answers with it as it is. */
  async function driveWhileItEnds() {
    const shift = await beginWithoutSignal(status);
    await press('arrive');
    await press('start');
    await drive(40);
    shift.ride = anAcceptedRide({ version: 9, ...ending });
    for (const name of Object.keys(DRIVER_TAPS)) {
      server.on(`POST /rides/:id/${name}`, ({ body }) => {
        if (shift.fault) return shift.fault;
        shift.taps.push({ name, ...body, pingsByThen: shift.pings.length });
        return shift.ride;
      });
    }
    return shift;
  }

  function expectWholeTrip({ taps, pings }) {
    expect(taps.map(({ name }) => name)).toEqual(expected);
    const { pingsByThen, tappedAt } = taps.at(-1);
    const metered = pings
      .slice(0, pingsByThen)
      .filter(({ ts }) => ts <= tappedAt)
      .sort((a, b) => a.ts - b.ts);
    expect(metered.at(-1).ts - metered[0].ts).toBeGreaterThanOrEqual(39 * SECOND);
    expect(Math.max(...gapsOf(metered))).toBe(4);
  }

  test('reaches the server whole, even when the news of its end comes first', async () => {
    const shift = await driveWhileItEnds();
    await press('complete');
    phone.lock();
    store.dispatch(rideReceived(shift.ride));
    await drive(60);
    await shift.regainSignal();
    await advance(50);

    expectWholeTrip(shift);
    expect(await keptOnPhone()).toBeNull();
    expect(phone.notifications).toMatchObject([{ body: expect.stringMatching(/can charge it/) }]);
  });

  test('is completed by the phone if the driver had not yet', async () => {
    const shift = await driveWhileItEnds();
    const heardAt = Date.now();
    await shift.regainSignal();
    await advance(50);

    expectWholeTrip(shift);
    expect(shift.taps.at(-1).tappedAt).toBe(heardAt);
  });

  test('is completed by the background task alone', async () => {
    const shift = await driveWhileItEnds();
    startHeadless();
    shift.fault = null;
    await drive(12, { from: 1600 });
    expectWholeTrip(shift);
  });
});

describe.each([
  ['an hour forward', HOUR],
  ['an hour back', -HOUR],
  ['a minute back', -MINUTE],
  ['five minutes forward', 5 * MINUTE],
  ['not at all', 0],
])('a phone’s clock that is set %s', (_how, change) => {
  test.each(['halfway', 'as the signal returns'])('%s moves no fix or tap', async (when) => {
    let lead = 0;
    server.now = () => Date.now() + lead;
    function setClock() {
      jest.setSystemTime(Date.now() + change);
      lead = -change;
    }

    const shift = await beginWithoutSignal('arrived');
    const startedAt = server.now();
    await press('start');
    await drive(100, { from: 3000 });
    if (when === 'halfway') setClock();
    await drive(100);
    await press('complete');
    await advance(20 * MINUTE);
    if (when !== 'halfway') setClock();
    await shift.regainSignal();
    await advance(50);

    const secondsIn = (phoneTime) => (phoneTime + lead - startedAt) / SECOND;
    expect(shift.taps.map(({ tappedAt }) => secondsIn(tappedAt))).toEqual([0, 200]);
    expect(shift.pings.length).toBeGreaterThanOrEqual(50);
    for (const { ts, lat } of shift.pings) {
      expect(lat).toBeCloseTo(onRoad(3000 - 10 * secondsIn(ts)).lat, 6);
    }
  });
});

test('a backlog and a tap that release 0.1.0 kept are still sent as they are', async () => {
  const shift = serveShift({ ride: anAcceptedRide({ status: 'in_progress' }) });
  const tappedAt = Date.now() - HOUR;
  const pings = [8, 4].map((ago) => ({ ...onRoad(ago), heading: 0, ts: tappedAt - ago * SECOND }));
  const taps = [{ userId: DRIVER.id, rideId: 'ride-1', name: 'complete', tappedAt }];
  const saved = { userId: DRIVER.id, rideId: 'ride-1', finished: true, taps, handover: 1 };
  await AsyncStorage.setItem(`pings:${DRIVER.id}`, JSON.stringify(pings));
  await AsyncStorage.setItem('shift', JSON.stringify(saved));
  await writeToken('test-token');
  server.now = Date.now;

  startHeadless();
  phone.task = {};
  await drive(1);
  expect(shift.pings).toEqual(pings);
  expect(shift.taps).toMatchObject([{ name: 'complete', tappedAt, pingsByThen: 2 }]);
});
