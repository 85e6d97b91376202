import { screen, userEvent } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Vibration } from 'react-native';
import { HOUR, SECOND } from '../../../common/rules.js';
import { selectRide } from '../../store/ride/slice';
import { anOffer, driverStore, serveShift } from '../../test/driving';
import { fakeSocket } from '../../test/fakeSocket';
import { anAcceptedRide } from '../../test/liveRide';
import { phone } from '../../test/phone';
import { advance, renderScreen } from '../../test/render';
import { OfferSheet } from './OfferSheet';

async function offered(offer = anOffer()) {
  const shift = serveShift();
  const { store } = await renderScreen(OfferSheet, { store: driverStore() });
  await fakeSocket.accept();
  await advance(50);
  shift.offer = offer;
  await fakeSocket.serverEmits('offer', offer);
  await advance();
  return { shift, store, offer };
}

async function press(name) {
  await userEvent.press(screen.getByRole('button', { name }));
  await advance(50);
}
const sheet = () => screen.queryByText('Ride offer');
const responses = () => fakeSocket.sent.map(({ payload }) => payload);

test('it shows the fare, both distances and both places, and buzzes', async () => {
  await offered();
  ['€10.00', '900 m', '5 km', 'Trip, about 10 min', 'Market Square', 'City Park'].forEach((text) =>
    expect(screen.getByText(text)).toBeOnTheScreen(),
  );
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('it says when the route has a toll', async () => {
  await offered({ ...anOffer(), hasToll: true });
  expect(screen.getByText(/^Toll road/)).toBeOnTheScreen();
});

test.each([
  [{ pickupKm: 9.2, pickupMin: 14.3 }, '9.2 km', 'To pickup, about 14 min by road'],
  [{ pickupKm: 1.3, pickupMin: null }, '1.3 km', 'To pickup, in a straight line'],
])('the way to the pickup says how it was measured: %j', async (way, ...texts) => {
  await offered(anOffer(way));
  texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
});

test.each([
  ['Accept', () => press('Accept')],
  ['Decline', () => press('Decline')],
  ['its withdrawal', ({ id }) => fakeSocket.serverEmits('offer:closed', { offerId: id })],
  ['its expiry', () => advance(12 * SECOND)],
])('it rings and vibrates again and again, until %s', async (_what, end) => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  const { offer } = await offered();
  await advance(9 * SECOND);
  expect(phone.sounds).toEqual(Array(5).fill('offer'));
  expect(vibrate).toHaveBeenCalledTimes(5);

  await end(offer);
  await advance(50);
  phone.sounds = [];
  await advance(10 * SECOND);
  expect(phone.sounds).toEqual([]);
});

test('in a pocket its notification sounds instead, and it rings once the app is open', async () => {
  phone.lock();
  await offered();
  await advance(5 * SECOND);
  expect([phone.sounds, phone.notifications.length]).toEqual([[], 1]);
  phone.unlock();
  await advance(2 * SECOND);
  expect(phone.sounds).toEqual(['offer']);
});

test.each([-3 * HOUR, 3 * HOUR])('it lasts 20 s on a clock that is %d ms wrong', async (error) => {
  await offered(anOffer({ serverTime: Date.now() + 50 + error }));
  await advance(6.5 * SECOND);
  expect(screen.getByLabelText('14 seconds to answer')).toBeOnTheScreen();
  await advance(13 * SECOND);
  expect(sheet()).toBeOnTheScreen();
  await advance(SECOND);
  expect(sheet()).toBeNull();
});

test('Accept leads to the ride, even if its event is lost', async () => {
  const { shift, store, offer } = await offered();
  fakeSocket.answer('offer:response', () => void (shift.ride = anAcceptedRide()));
  await press('Accept');
  expect(responses()).toEqual([{ offerId: offer.id, accept: true }]);
  expect(selectRide(store.getState()).status).toBe('accepted');
  expect(sheet()).toBeNull();
});

test('a late Accept is told why, and the sheet closes', async () => {
  await offered();
  const message = 'That offer has expired.';
  fakeSocket.answer('offer:response', () => ({ ok: false, code: 'offer_expired', message }));
  await press('Accept');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(sheet()).toBeNull();
});

test('Accept without a connection is not queued, and can be tried again', async () => {
  const { shift } = await offered();
  await shift.loseSignal();
  await press('Accept');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  await shift.regainSignal();
  await advance(50);
  expect(responses()).toEqual([]);
  expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('a declined offer stays closed when a slow reply names it again', async () => {
  const { offer } = await offered();
  await press('Decline');
  await fakeSocket.serverEmits('offer', offer);
  expect(responses()).toEqual([{ offerId: offer.id, accept: false }]);
  expect(sheet()).toBeNull();
});

test('a reconnect closes an offer that was withdrawn, and finds one that was missed', async () => {
  const { shift } = await offered();
  async function awayWhile(offer) {
    await shift.loseSignal();
    shift.offer = offer;
    await advance(5 * SECOND);
    await shift.regainSignal();
    await advance(200);
  }

  await awayWhile(null);
  expect(sheet()).toBeNull();
  await awayWhile(anOffer());
  expect(screen.getByLabelText('15 seconds to answer')).toBeOnTheScreen();
});
