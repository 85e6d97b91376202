import { MINUTE, SECOND } from '../../../common/rules.js';
import { writeToken } from '../../services/server/tokenStorage';
import { startApp } from '../../test/coldStart';
import { aDriver, drive, serveShift } from '../../test/driving';
import { aUser } from '../../test/fixtures';
import { anAcceptedRide } from '../../test/liveRide';
import { phone } from '../../test/phone';
import { advance } from '../../test/render';
import { NO_ANSWER, NO_CONNECTION, refusal, server } from '../../test/server';
import { signedIn, signedOut } from '../account/slice';
import { rideReceived, selectRide } from '../ride/slice';
import { startedDrivingHere } from './device';
import { selectMyTaps, selectTappedRide } from './taps';

let store;

/** Required anew each time, so that it belongs to the app that is running now. */
async function press(name) {
  store.dispatch(require('./taps').tap(name));
  await advance(50);
  return Date.now() - 50;
}

async function signIn(user) {
  await writeToken('test-token');
  store.dispatch(signedIn(user));
  await advance(50);
}

async function begin(status) {
  const shift = serveShift({ ride: anAcceptedRide({ status }) });
  store = await startApp();
  await signIn(aDriver());
  store.dispatch(rideReceived(shift.ride));
  store.dispatch(startedDrivingHere());
  await shift.regainSignal();
  return shift;
}

const shownStatus = () => selectTappedRide(store.getState()).status;
const waiting = () => selectMyTaps(store.getState()).map(({ name }) => name);
const namesOf = (shift) => shift.taps.map(({ name }) => name);

test('a whole trip without signal, the app killed halfway, reaches the server intact', async () => {
  const shift = await begin('accepted');
  await shift.loseSignal();
  await drive(10, { from: 7000, speed: 0 });
  const arrivedAt = await press('arrive');
  const startedAt = await press('start');
  await drive(300, { from: 7000 });

  store = await startApp();
  expect(shownStatus()).toBe('in_progress');
  await drive(300, { from: 4000 });
  const completedAt = await press('complete');
  expect(shownStatus()).toBe('completed');

  await drive(60, { from: 1000 });
  await advance(29 * MINUTE);
  await shift.regainSignal();
  await advance(50);

  expect(shift.taps.map(({ tappedAt }) => tappedAt)).toEqual([arrivedAt, startedAt, completedAt]);
  const complete = shift.taps.at(-1);
  expect(complete.sentAt - complete.tappedAt).toBeGreaterThanOrEqual(30 * MINUTE);
  expect(selectRide(store.getState()).status).toBe('completed');
  expect(waiting()).toEqual([]);

  const metered = shift.pings.slice(0, complete.pingsByThen).map(({ ts }) => ts);
  const moments = [startedAt, ...metered.filter((ts) => ts > startedAt), completedAt];
  const gaps = moments.slice(1).map((ts, index) => ts - moments[index]);
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...gaps)).toBeLessThan(5 * SECOND);
});

test('a double tap is one tap', async () => {
  await begin('arrived');
  server.on('POST /rides/:id/start', NO_ANSWER);
  await press('start');
  await press('start');
  expect(waiting()).toEqual(['start']);
});

test.each([
  ['no connection', NO_CONNECTION],
  ['no answer', NO_ANSWER],
  ['a server fault', refusal(500, 'server', 'Broken.')],
  ['a rate limit', refusal(429, 'too_many', 'Slow down.')],
  ['a proxy’s own 404', refusal(404)],
])('a Complete outlasts ten minutes of %s', async (_what, fault) => {
  const { ride } = await begin('in_progress');
  server.on('POST /rides/:id/complete', fault);
  await press('complete');
  await advance(10 * MINUTE);
  expect(waiting()).toEqual(['complete']);
  expect(server.calls('POST /rides/:id/complete').length).toBeLessThan(90);

  const shift = serveShift({ ride });
  await advance(30 * SECOND);
  expect(namesOf(shift)).toEqual(['complete']);
});

test('Complete waits for pings that could not be stored', async () => {
  const shift = await begin('in_progress');
  await shift.loseSignal();
  await drive(9);
  server.on('POST /driver/pings', refusal(500, 'server', 'Broken.'));
  await press('complete');
  await shift.regainSignal();
  await advance(MINUTE);
  expect(shift.taps).toEqual([]);
});

test('pings that the server refuses for good do not hold up Complete', async () => {
  const shift = await begin('in_progress');
  await shift.loseSignal();
  await drive(9);
  server.on('POST /driver/pings', refusal(400, 'invalid', 'Bad ping.'));
  await press('complete');
  await shift.regainSignal();
  await advance(50);
  expect(namesOf(shift)).toEqual(['complete']);
});

test('a refusal clears the ride’s taps, with a notice', async () => {
  const shift = await begin('accepted');
  await shift.loseSignal();
  await press('arrive');
  await press('start');
  phone.lock();
  shift.ride = anAcceptedRide({ version: 3, status: 'cancelled', cancelledBy: 'rider' });
  await shift.regainSignal();
  await advance(50);

  expect(waiting()).toEqual([]);
  expect(server.calls('POST /rides/:id/start')).toEqual([]);
  expect(phone.notifications).toContainEqual(
    expect.objectContaining({ body: 'This ride has ended.' }),
  );
});

test.each([
  ['an expired sign-in', { explicit: false }],
  ['a sign-out', { explicit: true }],
])('taps and pings wait through %s, for their own driver only', async (_what, how) => {
  const shift = await begin('in_progress');
  await shift.loseSignal();
  await drive(9);
  await press('complete');
  store.dispatch(signedOut(how));
  shift.fault = null;

  await signIn(aUser());
  await advance(MINUTE);
  expect([shift.taps, shift.pings]).toEqual([[], []]);

  store.dispatch(signedOut({ explicit: true }));
  await signIn(aDriver());
  expect(shift.taps).toMatchObject([{ name: 'complete', pingsByThen: 3 }]);
});
