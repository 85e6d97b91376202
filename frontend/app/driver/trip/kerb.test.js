import { act, fireEvent, screen } from '@testing-library/react-native';
import { encodePoints } from '../../../../common/routeLine.js';
import { MINUTE, SECOND } from '../../../../common/rules.js';
import { selectRide } from '../../../store/ride/slice';
import { anOffer, drive, driverStore, serveShift } from '../../../test/driving';
import { fakeSocket } from '../../../test/fakeSocket';
import { aCompletedRide, anAcceptedRide, onRoad } from '../../../test/liveRide';
import { phone } from '../../../test/phone';
import { advance, press, renderScreen } from '../../../test/render';
import { renderRide, serverSends } from '../../../test/renderRide';
import { server } from '../../../test/server';
import { CurrentRide } from '../../shared/CurrentRide';
import { Receipt } from '../../shared/Receipt';
import { OfferSheet } from '../OfferSheet';

async function open(ride, metresToGo = 0) {
  phone.position = onRoad(metresToGo);
  const shift = serveShift({ ride: anAcceptedRide(ride) });
  const { store } = await renderRide(shift.ride, { store: driverStore({ ride: shift.ride }) });
  server.on('GET /rides/active', () => shift.ride);
  return { shift, store };
}

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const button = (name) => screen.queryByRole('button', { name });
const tapsOf = (shift) => shift.taps.map(({ name }) => name);

test('the rider’s note shows until the trip starts', async () => {
  await open({ status: 'arrived', note: 'Flat 4, blue door' });
  expectText('Flat 4, blue door');
  await press('Start trip');
  expect(screen.queryByText('Flat 4, blue door')).toBeNull();
});

test('a waiting driver sees the meeting point, apart from the rider’s door', async () => {
  await open({ status: 'arrived', meetingPoint: { ...onRoad(80), walkM: 80 } }, 80);
  expect(screen.getByLabelText('Meeting point')).toBeOnTheScreen();
});

describe.each([
  ['accepted', 'Arrived', 'I have arrived', 'arrive'],
  ['arrived', 'Start trip', 'Start here', 'start'],
])('when %s, %s', (status, step, confirmation, tap) => {
  test('asks first 3 km from the pickup', async () => {
    const { shift } = await open({ status }, 3000);
    await press(step);
    expectText(/You are 3 km from Market Square/);
    await press('Keep driving');
    expect(tapsOf(shift)).toEqual([]);

    await press(step);
    await press(confirmation);
    expect(tapsOf(shift)).toEqual([tap]);
  });

  test('asks nothing at a meeting point that is far from the pin', async () => {
    const { shift } = await open({ status, meetingPoint: { ...onRoad(450), walkM: 450 } }, 500);
    await press(step);
    expect(tapsOf(shift)).toEqual([tap]);
  });
});

describe('a mistaken Arrived', () => {
  test('leaves the directions on, and can be taken back', async () => {
    await open({ status: 'arrived', waitingSince: null }, 3000);
    ['Drive to Market Square', 'Pick up at'].forEach(expectText);
    server.on('DELETE /rides/:id/arrive', anAcceptedRide({ version: 3 }));
    await press('Undo Arrived');
    expect(button('Arrived')).toBeOnTheScreen();
  });

  test('that is still waiting for signal is never sent', async () => {
    const { shift } = await open();
    await shift.loseSignal();
    await press('Arrived');
    await press('Undo Arrived');
    await shift.regainSignal();
    await advance(MINUTE);
    expect(tapsOf(shift)).toEqual([]);
    expect(button('Arrived')).toBeOnTheScreen();
  });
});

test('the driver sees how long they have waited, and after five minutes may leave', async () => {
  const waitingSince = new Date(Date.now() - 4 * MINUTE - SECOND / 2).toISOString();
  const { store } = await open({ status: 'arrived', waitingSince });
  expect(screen.getByRole('timer')).toHaveTextContent('4:01');
  await advance(59 * SECOND);
  expect(button('Rider didn’t come')).toBeNull();

  await advance(SECOND);
  const left = { version: 3, status: 'requested', driverId: null, driver: null, rider: null };
  server.on('POST /rides/:id/no-show', anAcceptedRide(left));
  await press('Rider didn’t come');
  expectText('Nobody is charged. No other member is sent unless Maja still wants the ride.');
  await press('Leave the ride');
  expect(selectRide(store.getState())).toBeNull();
});

test('a ride’s second driver is told that leaving ends it', async () => {
  const waitingSince = new Date(Date.now() - 6 * MINUTE).toISOString();
  await open({ status: 'arrived', waitingSince, redispatched: true });
  await press('Rider didn’t come');
  expectText('Nobody is charged. The ride ends, as you are its second driver.');
});

describe('driving on from the drop-off', () => {
  const { lat: dropLat, lng: dropLng } = onRoad(0);
  const tripAlong = (...points) =>
    open({ status: 'in_progress', dropLat, dropLng, polyline: encodePoints(points) }, 1000);
  const reminder = () => screen.queryByText('Did you forget Complete?');

  async function pass({ haltSeconds }) {
    await drive(10, { from: 300, speed: 20 });
    await drive(haltSeconds, { from: 100, speed: 0 });
    await drive(20, { from: 80, speed: 20 });
  }

  test('after a halt there brings one reminder, and Complete then asks nothing', async () => {
    const { shift } = await tripAlong(onRoad(2000), onRoad(0));
    await pass({ haltSeconds: 20 });
    await drive(5, { from: -320, speed: 20 });
    expect(reminder()).toBeOnTheScreen();
    expect(phone.sounds).toEqual(['warning']);
    await press('Complete');
    expect(tapsOf(shift)).toEqual(['complete']);
  });

  test('reminds a driver whose phone is locked', async () => {
    await tripAlong(onRoad(2000), onRoad(0));
    phone.lock();
    await pass({ haltSeconds: 20 });
    expect(phone.notifications).toMatchObject([{ title: 'Did you forget Complete?' }]);
  });

  test('without a halt brings none', async () => {
    await tripAlong(onRoad(2000), onRoad(0));
    await pass({ haltSeconds: 0 });
    expect(reminder()).toBeNull();
  });

  test('brings none where the route itself passes by and comes back', async () => {
    await tripAlong(onRoad(2000), onRoad(-600), onRoad(0));
    await pass({ haltSeconds: 20 });
    expect(reminder()).toBeNull();
  });
});

describe('an offer that comes while a rating is being written', () => {
  const RideAndOffers = () => (
    <>
      <CurrentRide />
      <OfferSheet />
    </>
  );

  async function writeUntilOffer() {
    const ended = aCompletedRide({ id: 'ride-0' });
    const shift = serveShift();
    server.on('GET /rides/ride-0', ended);
    const { store } = await renderScreen(RideAndOffers, { store: driverStore({ ride: ended }) });
    await fakeSocket.accept();
    await act(async () => fireEvent.press(screen.getByLabelText('4 stars')));
    fireEvent.changeText(screen.getByLabelText('Comment'), 'Left a scarf');
    await serverSends('offer', (shift.offer = anOffer()));
    return { shift, store };
  }

  test('leaves the draft in place if it is declined', async () => {
    await writeUntilOffer();
    await press('Decline');
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Left a scarf');
  });

  test('keeps the draft on the receipt if it is accepted', async () => {
    const { shift, store } = await writeUntilOffer();
    fakeSocket.answer('offer:response', () => void (shift.ride = anAcceptedRide()));
    await press('Accept');
    expectText('Your rating is kept');

    screen.unmount();
    server.on('POST /rides/:id/rating', {});
    await renderScreen(Receipt, { store, params: { rideId: 'ride-0' } });
    await press('Submit');
    expect(server.calls('POST /rides/ride-0/rating')).toMatchObject([
      { body: { stars: 4, comment: 'Left a scarf' } },
    ]);
  });
});
