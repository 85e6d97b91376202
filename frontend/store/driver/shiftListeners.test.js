import AsyncStorage from '@react-native-async-storage/async-storage';
import { HOUR, SECOND } from '../../../common/rules.js';
import { setPositionSource } from '../../services/location';
import { noteServerTime, serverNow } from '../../services/server/clock';
import { backlog, MAX_BACKLOG } from '../../services/shift/backlog';
import { aDriver, anOffer, drive, driverStore, gapsOf, serveShift } from '../../test/driving';
import { fakeSocket } from '../../test/fakeSocket';
import { anAcceptedRide, DRIVER, onRoad } from '../../test/liveRide';
import { locationAt, phone } from '../../test/phone';
import { advance } from '../../test/render';
import { refusal, server } from '../../test/server';
import { signedOut } from '../account/slice';
import { selectRide } from '../ride/slice';
import { selectOffer } from './offer';
import { tap } from './taps';

async function begin(ride, user = aDriver()) {
  const shift = serveShift({ ride, online: user.driver.online });
  const store = driverStore({ user, ride });
  await fakeSocket.accept();
  await advance(50);
  return { shift, store };
}

const posted = () => server.calls('POST /driver/pings');

test('a parked, idle driver pings at once and then every 15 s, over the socket', async () => {
  const { shift } = await begin();
  const start = Date.now();
  await drive(31, { speed: 0 });

  expect(shift.pings.map(({ ts }) => (ts - start) / SECOND)).toEqual([0, 15, 30]);
  expect(shift.pings[0]).toMatchObject({ ...onRoad(2000), accuracy: 5, sentAt: start });
  expect(posted()).toEqual([]);
});

test('what the phone does not know is never sent as -1', async () => {
  const { shift } = await begin();
  phone.moveTo({ ...onRoad(0), heading: -1, speed: -1 });
  await advance();
  expect(shift.pings[0]).toMatchObject({ heading: null, speed: undefined, ts: Date.now() });
});

test('acceptance brings a ping at once, and then one every 4 s', async () => {
  const { shift } = await begin();
  await drive(3);
  shift.ride = anAcceptedRide();
  await fakeSocket.serverEmits('ride', shift.ride);
  await drive(12);
  expect(gapsOf(shift.pings)).toEqual([2, 4, 4, 4]);
});

test('a driver suspended during a ride keeps pinging until it ends', async () => {
  const { shift } = await begin(anAcceptedRide(), aDriver({ online: false }));
  await drive(5);
  await fakeSocket.serverEmits('ride', anAcceptedRide({ version: 3, status: 'cancelled' }));
  await drive(20);
  expect(shift.pings).toHaveLength(2);
  expect(phone.watches.size).toBe(0);
});

test('after 40 s without signal the newest position goes first, and none is lost', async () => {
  const { shift } = await begin(anAcceptedRide());
  await shift.loseSignal();
  await drive(40);
  await shift.regainSignal();
  await advance();

  expect(Date.now() - shift.pings[0].ts).toBe(SECOND);
  expect(shift.pings).toHaveLength(11);
  expect(await backlog.of(DRIVER.id)).toEqual([]);
});

test('a ping that the socket did not confirm as stored is posted', async () => {
  const { shift } = await begin(anAcceptedRide());
  fakeSocket.answer('ping', () => ({ ok: false, code: 'server' }));
  await drive(5);
  expect(shift.pings).toHaveLength(2);
});

describe('one answer for three pings', () => {
  const postedTimes = () => posted().flatMap(({ body }) => body.pings.map(({ ts }) => ts));
  const keptTimes = async () => (await backlog.of(DRIVER.id)).map(({ ts }) => ts);

  async function withTwoUnanswered() {
    await begin(anAcceptedRide());
    await drive(9);
    const kept = await keptTimes();
    expect(kept).toHaveLength(2);
    return kept;
  }

  test('they are kept until the third is answered', async () => {
    await withTwoUnanswered();
    await drive(4);
    expect([await keptTimes(), postedTimes()]).toEqual([[], []]);
  });

  test('all three are posted if the answer is no', async () => {
    const kept = await withTwoUnanswered();
    fakeSocket.answer('ping', () => ({ ok: false, code: 'server' }));
    await drive(4);
    expect(postedTimes()).toEqual([...kept, kept[1] + 4 * SECOND]);
  });

  test('one that the socket kept back is posted at once', async () => {
    await begin(anAcceptedRide());
    await drive(1);
    fakeSocket.answer('ping', (ping) => void fakeSocket.sendBuffer.push(ping));
    await drive(4);
    expect(postedTimes()).toEqual([fakeSocket.sendBuffer[0].ts]);
  });

  test('a new connection cannot answer for the old one’s', async () => {
    const kept = await withTwoUnanswered();
    await fakeSocket.drop();
    await fakeSocket.accept();
    await drive(4);
    expect(postedTimes()).toEqual(kept);
  });
});

test('fixes that the task delivers late still fill their gap', async () => {
  const { shift } = await begin(anAcceptedRide());
  await drive(1);
  const late = [4, 8].map((second) =>
    locationAt({ ...onRoad(0), ts: shift.pings[0].ts + second * SECOND }),
  );
  await advance(11 * SECOND);
  await drive(1);
  await phone.runTask({ data: { locations: late } });
  expect(gapsOf(shift.pings)).toEqual([12, -8, 4]);
});

test('pings go on when the phone’s clock is put back', async () => {
  const { shift } = await begin(anAcceptedRide());
  await drive(60);
  jest.setSystemTime(Date.now() - 50 * SECOND + 1);
  await drive(9);
  expect(shift.pings).toHaveLength(15 + 3);
});

test('a backlog over its bound is thinned evenly and keeps both ends', async () => {
  const pings = Array.from({ length: MAX_BACKLOG + 700 }, (_, index) => ({ ts: index * 4000 }));
  await backlog.add(DRIVER.id, pings);
  const kept = await backlog.of(DRIVER.id);

  expect(kept).toHaveLength(MAX_BACKLOG);
  expect([kept[0], kept.at(-1)]).toEqual([pings[0], pings.at(-1)]);
  expect(Math.max(...gapsOf(kept))).toBe(8);
});

describe('on a phone whose storage is full', () => {
  const save = AsyncStorage.setItem.getMockImplementation();
  const fillUp = () => AsyncStorage.setItem.mockRejectedValue(new Error('disk is full'));
  afterEach(() => AsyncStorage.setItem.mockImplementation(save));

  test('a trip is still followed, metered through a tunnel, and completed', async () => {
    const { shift, store } = await begin(anAcceptedRide({ status: 'in_progress' }));
    await drive(8);
    fillUp();
    await drive(8);
    await shift.loseSignal();
    await drive(9);
    await shift.regainSignal();
    store.dispatch(tap('complete'));
    await advance(50);

    expect(gapsOf(shift.pings.sort((a, b) => a.ts - b.ts))).toEqual([4, 4, 4, 4, 4, 4]);
    expect(shift.taps).toMatchObject([{ name: 'complete', pingsByThen: 7 }]);
  });
});

test('signing out leaves no position on the phone', async () => {
  const { shift, store } = await begin(anAcceptedRide());
  await shift.loseSignal();
  await drive(10);
  store.dispatch(signedOut({ explicit: true }));
  await advance();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

describe('in a pocket, with the socket asleep', () => {
  async function pocket(ride) {
    const begun = await begin(ride);
    phone.lock();
    await fakeSocket.drop();
    return begun;
  }

  test('an offer arrives in a ping’s reply, rings, and is withdrawn when it closes', async () => {
    const { shift, store } = await pocket();
    shift.offer = anOffer();
    await drive(1);
    expect(selectOffer(store.getState())).toEqual(shift.offer);
    expect(phone.notifications).toHaveLength(1);

    await fakeSocket.serverEmits('offer:closed', { offerId: shift.offer.id });
    expect(phone.notifications).toEqual([]);
  });

  test('the driver learns that the rider cancelled, and of the fee', async () => {
    const { shift, store } = await pocket(anAcceptedRide());
    shift.ride = anAcceptedRide({
      version: 3,
      status: 'cancelled',
      cancelledBy: 'rider',
      amountDue: 300,
    });
    await drive(1);
    expect(selectRide(store.getState()).status).toBe('cancelled');
    expect(phone.notifications).toMatchObject([
      { title: 'The rider cancelled', body: 'You earn the cancellation fee of €3.00.' },
    ]);
  });

  test('a permission taken away rings', async () => {
    await pocket();
    phone.permission = 'denied';
    await phone.runTask({ error: { code: 1, message: 'Denied' } });
    expect(phone.notifications).toMatchObject([{ title: 'Location is blocked' }]);
  });
});

test('a server fault does not stop the pings', async () => {
  const { shift } = await begin(anAcceptedRide());
  shift.fault = refusal(503, 'server', 'Down.');
  await drive(8);
  shift.fault = null;
  await drive(1);
  expect(shift.pings).toHaveLength(3);
});

describe('a replaced position source', () => {
  afterEach(() => setPositionSource(null));

  test('needs no permission, silences the GPS, and may send past fixes in server time', async () => {
    phone.permission = 'denied';
    noteServerTime(Date.now() + HOUR);
    let feed;
    const watch = (onFixes) => {
      feed = onFixes;
      return () => {};
    };
    await setPositionSource({ clock: 'server', watch });
    const { shift } = await begin(anAcceptedRide());

    const now = serverNow();
    feed(Array.from({ length: 61 }, (_, ago) => ({ ...onRoad(ago), ts: now - ago * SECOND })));
    await advance();

    expect(gapsOf(shift.pings)).toEqual(Array(15).fill(4));
    expect(posted().map(({ body }) => body.sentAt)).toEqual([undefined]);
    expect(phone.task).toBeNull();
  });
});
