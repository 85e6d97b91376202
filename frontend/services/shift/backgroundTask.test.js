import { HOUR, SECOND } from '../../../common/rules.js';
import { signedIn, signedOut, userUpdated } from '../../store/account/slice';
import { startedDrivingHere } from '../../store/driver/device';
import { rideReceived } from '../../store/ride/slice';
import { startApp, startHeadless } from '../../test/coldStart';
import { aDriver, anOffer, drive, gapsOf, serveShift } from '../../test/driving';
import { fakeSocket } from '../../test/fakeSocket';
import { anAcceptedRide, onRoad } from '../../test/liveRide';
import { locationAt, phone } from '../../test/phone';
import { advance } from '../../test/render';
import { NO_CONNECTION, refusal, server } from '../../test/server';
import { clearToken, writeToken } from '../server/tokenStorage';

async function goOnline(ride) {
  const shift = serveShift({ ride });
  await writeToken('test-token');
  const store = await startApp();
  store.dispatch(signedIn(aDriver()));
  store.dispatch(startedDrivingHere());
  if (ride) store.dispatch(rideReceived(ride));
  await advance(50);
  return { shift, store };
}

/** The driver goes online, and then the system kills the app and keeps only its task. */
async function pocketed(ride) {
  const { shift } = await goOnline(ride);
  startHeadless();
  return shift;
}

const titles = () => phone.notifications.map(({ title }) => title);

test('the task is registered so that neither system pauses or silences a parked car', async () => {
  await goOnline();
  expect(phone.task).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: 'You are online' },
  });
  expect(phone.task.timeInterval).toBeLessThanOrEqual(4 * SECOND);
});

test('a task that the system has dropped is started again while the app is open', async () => {
  await goOnline();
  phone.task = null;
  await advance(10 * SECOND);
  expect(phone.task).toMatchObject({ showsBackgroundLocationIndicator: true });
});

describe('the warning that the system shows if the task falls silent', () => {
  const WARNING = {
    title: 'Your position has stopped updating',
    seconds: 60,
    interruptionLevel: 'timeSensitive',
  };

  test('is put off again and again while fixes come', async () => {
    await pocketed();
    for (let round = 0; round < 3; round++) {
      phone.scheduled = [];
      await drive(16, { speed: 0 });
      expect(phone.scheduled).toMatchObject([WARNING]);
    }
  });

  test('is taken off the screen when fixes come back', async () => {
    await pocketed();
    await drive(2);
    await advance(60 * SECOND);
    phone.notifications = phone.scheduled.splice(0);
    await drive(2);
    expect(titles()).toEqual([]);
    expect(phone.scheduled).toMatchObject([WARNING]);
  });

  test('is ready before the first fix, and goes with the shift', async () => {
    const { store } = await goOnline();
    expect(phone.scheduled).toMatchObject([WARNING]);
    store.dispatch(userUpdated(aDriver({ online: false })));
    await advance(50);
    expect(phone.scheduled).toEqual([]);
  });
});

test('with no store or socket it posts a ping every 15 s, with the token and the time', async () => {
  const shift = await pocketed();
  await drive(46, { speed: 0 });

  expect(gapsOf(shift.pings)).toEqual([15, 15, 15]);
  expect(fakeSocket.sent).toEqual([]);
  const { body, headers } = server.calls('POST /driver/pings').at(-1);
  expect(headers.Authorization).toBe('Bearer test-token');
  expect(body.sentAt).toBe(body.pings[0].ts);
});

test('ten old fixes delivered at once all go to the meter, in order', async () => {
  const shift = await pocketed(anAcceptedRide());
  const times = Array.from({ length: 10 }, (_, index) => Date.now() - index * 4 * SECOND);
  await phone.runTask({ data: { locations: times.map((ts) => locationAt({ ...onRoad(0), ts })) } });

  expect(shift.pings.map(({ ts }) => ts)).toEqual(times.reverse());
  expect(server.calls('POST /driver/pings')).toHaveLength(1);
});

test('pings that found no signal outlive the process', async () => {
  const shift = await pocketed(anAcceptedRide());
  shift.fault = NO_CONNECTION;
  await drive(20);
  startHeadless();
  shift.fault = null;
  await drive(5, { from: 1800 });

  expect(gapsOf(shift.pings)).toEqual([4, 4, 4, 4, 4, 4]);
});

test('it stops, and says so, when another device has taken over', async () => {
  const shift = await pocketed(anAcceptedRide());
  shift.handovers++;
  await drive(20);

  expect(shift.pings).toHaveLength(1);
  expect(phone.task).toBeNull();
  expect(titles()).toEqual(['Another device has taken over']);
});

describe('a Complete that found no signal', () => {
  async function completeInATunnel() {
    const { shift, store } = await goOnline(anAcceptedRide({ status: 'in_progress' }));
    shift.fault = NO_CONNECTION;
    await drive(9);
    const tappedAt = Date.now();
    store.dispatch(require('../../store/driver/taps').tap('complete'));
    await advance(50);
    return { shift, tappedAt };
  }

  test('is delivered by the task alone, after the trip’s pings', async () => {
    const { shift, tappedAt } = await completeInATunnel();
    startHeadless();
    await drive(5);
    shift.fault = null;
    await drive(20);

    expect(shift.taps).toMatchObject([{ name: 'complete', tappedAt, pingsByThen: 3 }]);
    expect(server.calls('POST /rides/:id/complete')).toHaveLength(1);
    expect(titles()).toEqual([]);

    const store = await startApp();
    expect(store.getState().taps.queue).toEqual([]);
    expect(store.getState().ride.current.status).toBe('completed');
  });

  test('is tried again when only the Complete itself was lost', async () => {
    const { shift } = await completeInATunnel();
    startHeadless();
    shift.fault = null;
    server.on('POST /rides/:id/complete', NO_CONNECTION);
    await drive(5);
    const later = serveShift({ ride: shift.ride });
    await drive(5);
    expect(later.taps).toMatchObject([{ name: 'complete' }]);
  });

  test('is delivered from a pocket, where Android runs no timers', async () => {
    const { shift } = await completeInATunnel();
    phone.lock();
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    shift.fault = null;
    await drive(5);
    expect(shift.taps).toMatchObject([{ name: 'complete' }]);
  });
});

test('an offer in a reply rings once', async () => {
  const shift = await pocketed();
  shift.offer = anOffer();
  await drive(16);

  expect(shift.pings).toHaveLength(2);
  expect(phone.notifications).toEqual([
    expect.objectContaining({
      title: 'Ride offer: €10.00',
      body: 'Pickup at Market Square, 900 m away, about 3 min by road.',
      sound: true,
    }),
  ]);
});

test('a ride that has ended is announced, and the pace drops', async () => {
  const shift = await pocketed(anAcceptedRide());
  shift.ride = null;
  await drive(16);

  expect(titles()).toEqual(['The ride has been ended']);
  expect(gapsOf(shift.pings)).toEqual([15]);
});

test('it says so and stops when the server has set the driver offline', async () => {
  const shift = await pocketed();
  shift.online = false;
  await drive(20);

  expect(titles()).toEqual(['You are now offline']);
  expect(shift.pings).toHaveLength(1);
  expect(phone.task).toBeNull();
});

test('it stops when the sign-in has ended', async () => {
  const shift = await pocketed();
  shift.fault = refusal(401, 'signed_out', 'Sign in again.');
  await drive(20);

  expect(server.calls('POST /driver/pings')).toHaveLength(1);
  expect(phone.task).toBeNull();
});

test.each([
  ['went offline', userUpdated(aDriver({ online: false }))],
  ['signed out', signedOut({ explicit: true })],
])('nothing is sent when it fires after the driver %s', async (_what, action) => {
  const { store } = await goOnline();
  store.dispatch(action);
  await advance();
  expect(phone.task).toBeNull();

  startHeadless();
  await phone.runTask({ data: { locations: [locationAt(onRoad(0))] } });
  expect(server.calls('POST /driver/pings')).toEqual([]);
});

test('a shift that outlived its sign-out sends nothing', async () => {
  await pocketed(anAcceptedRide());
  await clearToken();
  await drive(5);
  expect(server.calls('POST /driver/pings')).toEqual([]);
  expect(phone.task).toBeNull();
});

test('a proxy’s own 401 does not end the shift', async () => {
  const shift = await pocketed(anAcceptedRide());
  shift.fault = refusal(401);
  await drive(4);
  shift.fault = null;
  await drive(4);
  expect(shift.pings).toHaveLength(2);
});

test('a late refusal of an earlier sign-in does not end the present shift', async () => {
  const { store } = await goOnline();
  let answer;
  server.on('POST /driver/pings', () => new Promise((resolve) => (answer = resolve)));
  phone.lock();
  await drive(1);
  phone.unlock();
  store.dispatch(signedOut());
  await writeToken('next-token');
  const shift = serveShift();
  store.dispatch(signedIn(aDriver()));
  store.dispatch(startedDrivingHere());
  await advance(50);
  phone.lock();
  answer(refusal(401, 'signed_out', 'Sign in again.'));
  await drive(40);
  expect(shift.pings.at(-1).ts).toBeGreaterThan(Date.now() - 15 * SECOND);
  expect(phone.task).not.toBeNull();
});

test.each([
  ['fast', -HOUR],
  ['slow', HOUR],
])(
  'fixes in satellite time reach the server as fresh from a phone an hour %s',
  async (_how, lead) => {
    const shift = await pocketed();
    for (let second = 0; second < 20; second += 2) {
      await phone.moveTo({ ...onRoad(0), ts: Date.now() + lead });
      await advance(2 * SECOND);
    }
    const ages = server
      .calls('POST /driver/pings')
      .map(({ body }) => body.sentAt - body.pings[0].ts);
    expect(ages.slice(-2)).toEqual([0, 0]);
    expect(gapsOf(shift.pings).at(-1)).toBe(16);
  },
);

test('an old fix that the system keeps repeating never counts as fresh', async () => {
  const shift = await pocketed();
  const ts = Date.now() - HOUR;
  for (let second = 0; second < 20; second++) {
    await phone.moveTo({ ...onRoad(0), ts });
    await advance(SECOND);
  }
  expect(shift.pings).toMatchObject([{ ts }]);
});

test('an error from the system sends nothing and does not end the shift', async () => {
  const shift = await pocketed();
  await phone.runTask({ data: null, error: { code: 0, message: 'Location unknown' } });
  expect(shift.pings).toEqual([]);
  await drive(1);
  expect(shift.pings).toHaveLength(1);
});
