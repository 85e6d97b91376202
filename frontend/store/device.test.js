import { writeToken } from '../services/tokenStorage';
import { startApp } from '../test/coldStart';
import { aDriver, anOffer, drive, driverStore, serveShift } from '../test/driving';
import { fakeSocket } from '../test/fakeSocket';
import { anAcceptedRide } from '../test/liveRide';
import { phone } from '../test/phone';
import { advance } from '../test/render';
import { signOut } from './account';
import { startedDrivingHere } from './device';
import { acceptOffer } from './offer';
import { signedIn } from './session';
import { tap } from './taps';

async function open(device) {
  const shift = serveShift({ ride: device.ride });
  const store = driverStore(device);
  await fakeSocket.accept();
  await advance(50);
  return { shift, store };
}

async function isSharing(shift) {
  const before = shift.pings.length;
  await drive(20);
  return shift.pings.length > before;
}

test('a device that only hears of a shift and its ride leaves the GPS off', async () => {
  const { shift } = await open({ user: aDriver({ online: false }), driving: false });
  await fakeSocket.serverEmits('account', aDriver());
  expect(await isSharing(shift)).toBe(false);

  await fakeSocket.serverEmits('ride', (shift.ride = anAcceptedRide()));
  expect(await isSharing(shift)).toBe(false);
  expect([phone.task, phone.watches.size]).toEqual([null, 0]);
});

test('the device of the last shift does not share in the next', async () => {
  const { shift } = await open({ driving: true });
  await fakeSocket.serverEmits('account', aDriver({ online: false }));
  await fakeSocket.serverEmits('account', aDriver());
  expect(await isSharing(shift)).toBe(false);
});

test.each([
  ['Accept', null, () => acceptOffer(anOffer().id)],
  ['a trip’s tap', anAcceptedRide(), () => tap('arrive')],
])('%s makes this the device that shares', async (_what, ride, action) => {
  const { shift, store } = await open({ ride, driving: false });
  await store.dispatch(action());
  expect(await isSharing(shift)).toBe(true);
});

test('after a sign-out that the server never heard, signing in shares nothing', async () => {
  const { shift, store } = await open({ driving: true });
  await shift.loseSignal();
  await store.dispatch(signOut());
  await writeToken('test-token');
  store.dispatch(signedIn(aDriver()));
  await shift.regainSignal();
  expect(await isSharing(shift)).toBe(false);
});

test('a restart resumes sharing', async () => {
  const shift = serveShift();
  await writeToken('test-token');
  const store = await startApp();
  store.dispatch(signedIn(aDriver()));
  store.dispatch(startedDrivingHere());
  await advance(50);

  await startApp();
  expect(await isSharing(shift)).toBe(true);
});
