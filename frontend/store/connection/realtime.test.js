import { Notifier } from '../../services/alerts/Notifier';
import { emitWithAck } from '../../services/server/socket';
import { fakeSocket } from '../../test/fakeSocket';
import { aRide, aUser } from '../../test/fixtures';
import { aCompletedRide, aLocation, anAcceptedRide, aRoute, DRIVER } from '../../test/liveRide';
import { advance, makeStore } from '../../test/render';
import { NO_CONNECTION, refusal, server } from '../../test/server';
import { selectUser, signedOut } from '../account/slice';
import { rideDismissed, rideReceived, selectRide } from '../ride/slice';
import { selectDriverLocation, selectEta, selectRoute } from '../ride/tracking';
import { appForegrounded, connectionChanged } from './slice';

async function connectedWith(ride, user = aUser()) {
  server.on('GET /rides/active', ride);
  server.on('GET /rides/:id/live', { route: aRoute(), location: aLocation(2000) });
  const store = makeStore({ user });
  store.dispatch({ type: 'started' });
  await fakeSocket.accept();
  await advance();
  return { ...store, read: (selector) => selector(store.getState()) };
}

async function reconnect() {
  await fakeSocket.drop();
  await fakeSocket.accept();
  await advance();
}

describe('the socket', () => {
  test('signs in with the stored token and closes at sign-out', async () => {
    const store = await connectedWith(null);
    expect(await new Promise(fakeSocket.options.auth)).toEqual({ token: 'test-token' });

    store.dispatch(signedOut({ explicit: true }));
    expect(fakeSocket).toMatchObject({ connected: false, active: false });
  });

  test('tries again after the server closes it, which Socket.IO would not', async () => {
    await connectedWith(null);
    await fakeSocket.drop({ byServer: true });
    await advance(4000);
    await fakeSocket.refuse({ code: 'server' });
    await advance(4000);

    expect(fakeSocket.attempts).toBe(2);
  });

  test.each([
    ['refuses the token', () => fakeSocket.refuse({ code: 'signed_out' })],
    ['ends the sign-in', () => fakeSocket.serverEmits('signed-out')],
  ])('signs out for good when the server %s', async (_name, end) => {
    const store = await connectedWith(anAcceptedRide());
    await end();
    await advance(10_000);

    expect(store.read(selectUser)).toBeNull();
    expect(store.read(selectRide)).toBeNull();
    expect(fakeSocket.attempts).toBe(0);
  });

  test('does not wait out its backoff when the network returns', async () => {
    const store = await connectedWith(null);
    store.dispatch(connectionChanged(false));
    await fakeSocket.drop();
    store.dispatch(connectionChanged(true));

    expect(fakeSocket.attempts).toBe(1);
  });

  test('emits nothing while disconnected, so that nothing is replayed later', async () => {
    await connectedWith(null);
    await fakeSocket.drop();

    expect(await emitWithAck('ping', {})).toMatchObject({ ok: false, code: 'offline' });
    expect(fakeSocket.sent).toEqual([]);
  });
});

describe('re-syncing', () => {
  test('finds a ride that this phone knew nothing of, with its route and car', async () => {
    const store = await connectedWith(anAcceptedRide());

    expect(store.read(selectRide).status).toBe('accepted');
    expect(store.read(selectRoute).id).toBe('route-1');
    expect(store.read(selectEta)).toBe(4);
  });

  test('forgets the car of a driver who cancelled meanwhile', async () => {
    const store = await connectedWith(anAcceptedRide());
    server.on('GET /rides/active', aRide({ version: 3, redispatched: true }));
    await reconnect();
    await fakeSocket.serverEmits('driver:location', aLocation(1900));

    expect(store.read(selectRide).status).toBe('requested');
    expect(store.read(selectDriverLocation)).toBeNull();
    expect(store.read(selectRoute)).toBeNull();
  });

  test('fetches the outcome of a ride that ended meanwhile, on return to the front', async () => {
    const store = await connectedWith(anAcceptedRide());
    server.on('GET /rides/active', null);
    server.on('GET /rides/ride-1', aCompletedRide());
    store.dispatch(appForegrounded());
    await advance();

    expect(store.read(selectRide).status).toBe('completed');
  });

  test('notices a lost event within half a minute, and stops asking once the ride is over', async () => {
    const store = await connectedWith(anAcceptedRide());
    server.on('GET /rides/active', null);
    server.on('GET /rides/ride-1', aCompletedRide());
    await advance(30_000);
    expect(store.read(selectRide).status).toBe('completed');

    const asked = server.calls('GET /rides/active').length;
    await advance(120_000);
    expect(server.calls('GET /rides/active')).toHaveLength(asked);
  });

  test('learns how a payment went, even if that event is lost', async () => {
    const store = await connectedWith(anAcceptedRide());
    const ride = aCompletedRide();
    store.dispatch(rideReceived({ ...ride, paymentStatus: 'authorized' }));
    server.on('GET /rides/active', null);
    server.on('GET /rides/ride-1', { ...ride, version: ride.version + 1 });
    await advance(5000);
    expect(store.read(selectRide).paymentStatus).toBe('captured');
  });

  test('lets go of a ride that the server no longer shows us', async () => {
    const store = await connectedWith(anAcceptedRide());
    server.on('GET /rides/active', null);
    server.on('GET /rides/ride-1', refusal(404, 'not_found', 'No such ride.'));
    await reconnect();

    expect(store.read(selectRide)).toBeNull();
  });

  test('keeps the last state when it fails, and tries again', async () => {
    const store = await connectedWith(anAcceptedRide());
    server.on('GET /rides/active', NO_CONNECTION);
    await reconnect();
    expect(store.read(selectRide).status).toBe('accepted');

    server.on('GET /rides/active', anAcceptedRide({ version: 3, status: 'arrived' }));
    await advance(5000);
    expect(store.read(selectRide).status).toBe('arrived');
  });

  test('asks once for a route that a ping names and that never came', async () => {
    const store = await connectedWith(anAcceptedRide());
    const asked = server.calls('GET /rides/:id/live').length;
    server.on('GET /rides/:id/live', { route: aRoute({ id: 'route-2' }), location: null });
    await fakeSocket.serverEmits('driver:location', aLocation(1900, { routeId: 'route-2' }));
    await fakeSocket.serverEmits('driver:location', aLocation(1850, { routeId: 'route-2' }));
    await advance();

    expect(store.read(selectRoute).id).toBe('route-2');
    expect(server.calls('GET /rides/:id/live')).toHaveLength(asked + 1);
  });
});

describe('the ride', () => {
  test('ignores older versions, also after its receipt was closed', async () => {
    const store = await connectedWith(anAcceptedRide());
    store.dispatch(rideReceived(aRide()));
    expect(store.read(selectRide).status).toBe('accepted');

    store.dispatch(rideReceived(aCompletedRide()));
    store.dispatch(rideDismissed());
    store.dispatch(rideReceived(anAcceptedRide()));
    store.dispatch(rideReceived(aCompletedRide({ version: 6 })));
    expect(store.read(selectRide)).toBeNull();
  });

  test('leaves a driver who cancelled it', async () => {
    const store = await connectedWith(anAcceptedRide(), aUser({ id: DRIVER.id }));
    await fakeSocket.serverEmits('ride', aRide({ version: 3, rider: null }));

    expect(store.read(selectRide)).toBeNull();
  });

  test('tells the rider once of each step', async () => {
    const notify = jest.spyOn(Notifier, 'notify').mockResolvedValue();
    await connectedWith(aRide());
    const arrived = anAcceptedRide({ version: 3, status: 'arrived' });
    for (const ride of [anAcceptedRide(), anAcceptedRide(), arrived, { ...arrived, version: 4 }]) {
      await fakeSocket.serverEmits('ride', ride);
    }

    expect(notify.mock.calls.map(([{ title, body }]) => [title, body])).toEqual([
      ['Amir is on the way', 'Volvo V60 · MLB482'],
      ['Amir is here', 'Look for Volvo V60 · MLB482'],
    ]);
  });
});

describe('pings', () => {
  test('never take the car back in time', async () => {
    const store = await connectedWith(anAcceptedRide());
    const newest = aLocation(1800, { ts: Date.now() + 8000 });
    await fakeSocket.serverEmits('driver:location', newest);
    await fakeSocket.serverEmits('driver:location', aLocation(1900, { ts: Date.now() + 4000 }));

    expect(store.read(selectDriverLocation)).toEqual(newest);
  });

  test('move the ETA without flicker, but admit a real delay', async () => {
    const store = await connectedWith(anAcceptedRide());
    const shown = [];
    for (const etaMin of [3.55, 3.45, 3.3, 3.6, 3.4, 3.7, null, 2.2, 5.1, 0.1]) {
      await fakeSocket.serverEmits('driver:location', aLocation(1000, { etaMin }));
      shown.push(store.read(selectEta));
    }

    expect(shown).toEqual([4, 4, 3, 3, 3, 3, 3, 2, 5, 1]);
  });

  test('do not pass off the time to the pickup as the time to the drop-off', async () => {
    const store = await connectedWith(anAcceptedRide());
    await fakeSocket.serverEmits('ride', anAcceptedRide({ version: 4, status: 'in_progress' }));
    expect(store.read(selectEta)).toBeNull();

    await fakeSocket.serverEmits('route', aRoute({ id: 'route-2', leg: 'drop', minutes: 11.2 }));
    expect(store.read(selectEta)).toBe(11);
  });
});
