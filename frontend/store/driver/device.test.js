import { writeToken } from '../../services/server/tokenStorage';
import { startApp } from '../../test/coldStart';
import { aDriver, anOffer, drive, driverStore, gapsOf, serveShift } from '../../test/driving';
import { fakeSocket } from '../../test/fakeSocket';
import { anAcceptedRide } from '../../test/liveRide';
import { phone } from '../../test/phone';
import { advance } from '../../test/render';
import { server } from '../../test/server';
import { signOut } from '../account/endpoints';
import { signedIn } from '../account/slice';
import { startedDrivingHere } from './device';
import { acceptOffer } from './offer';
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

describe('when another device takes over', () => {
  const anotherTakesOver = (shift) =>
    fakeSocket.serverEmits('account', aDriver({ handovers: ++shift.handovers }));

  test('this one stops, until a tap takes the ride back', async () => {
    const { shift, store } = await open({ ride: anAcceptedRide() });
    await anotherTakesOver(shift);
    expect(await isSharing(shift)).toBe(false);
    expect([phone.task, phone.watches.size]).toEqual([null, 0]);

    await store.dispatch(tap('arrive'));
    expect(server.calls('PUT /driver/device')).toHaveLength(2);
    expect(await isSharing(shift)).toBe(true);
  });

  test('late news of an earlier handover does not stop it', async () => {
    const { shift, store } = await open({ driving: false });
    shift.handovers = 3;
    store.dispatch(startedDrivingHere());
    await advance(50);
    await fakeSocket.serverEmits('account', aDriver({ handovers: 2 }));
    expect(await isSharing(shift)).toBe(true);
  });

  test('it first delivers what it gathered without signal', async () => {
    const { shift } = await open({ ride: anAcceptedRide({ status: 'in_progress' }) });
    await shift.loseSignal();
    await drive(21);
    shift.handovers++;
    await shift.regainSignal();
    await advance(50);
    expect(gapsOf(shift.pings.sort((a, b) => a.ts - b.ts))).toEqual([4, 4, 4, 4, 4]);
    expect(await isSharing(shift)).toBe(false);
  });

  test('without a socket, it learns so from the reply to a ping', async () => {
    const { shift } = await open({});
    await fakeSocket.drop();
    shift.handovers++;
    await drive(16);
    expect(await isSharing(shift)).toBe(false);
  });
});

test('a takeover that found no signal reaches the server when the signal is back', async () => {
  const { shift, store } = await open({ ride: anAcceptedRide(), driving: false });
  await shift.loseSignal();
  await store.dispatch(tap('arrive'));
  await drive(5);
  shift.handovers = 2;
  await shift.regainSignal();
  expect(await isSharing(shift)).toBe(true);
  expect(store.getState().device).toEqual({ driving: true, handover: 2 });
});

// Last, because the app that it starts goes on running.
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
