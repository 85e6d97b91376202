import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { SECOND } from '../../../../common/rules.js';
import { selectMessages } from '../../../store/messages/slice';
import { startPersisting } from '../../../store/persistence';
import { drive, driverStore, serveShift } from '../../../test/driving';
import { fakeSocket } from '../../../test/fakeSocket';
import { aRide } from '../../../test/fixtures';
import { aCompletedRide, anAcceptedRide } from '../../../test/liveRide';
import { phone } from '../../../test/phone';
import { advance, press, SETTLE_MS } from '../../../test/render';
import { renderRide, serverSends } from '../../../test/renderRide';
import { NO_CONNECTION, refusal, server } from '../../../test/server';

const POST = 'POST /rides/:id/messages';

/** The server's messages, oldest first, for an app that is signed in as `part`. */
function serveMessages(part) {
  const stored = [];
  function write(from, text, draftId = null) {
    const repeated = draftId && stored.find((other) => other.draftId === draftId);
    if (repeated) return repeated;
    const [id, createdAt] = [`message-${stored.length}`, new Date().toISOString()];
    stored.push({ id, draftId, rideId: 'ride-1', from, text, createdAt });
    return stored.at(-1);
  }
  const accept = () => server.on(POST, ({ body }) => write(part, body.text, body.id));
  accept();
  server.on('GET /rides/:id/messages', () => [...stored].reverse());
  return { stored, write, accept };
}

async function asRider() {
  return { ...serveMessages('rider'), ...(await renderRide(anAcceptedRide())) };
}

async function reconnect() {
  await fakeSocket.drop();
  await fakeSocket.accept();
  await advance(SETTLE_MS);
}

const field = () => screen.queryByLabelText('Your message');
const textsOf = (messages) => messages.map(({ text }) => text);
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

test('a usual message takes one tap, and its echo is neither doubled nor sounded', async () => {
  const { stored } = await asRider();
  await press('Message Amir');
  await press('On my way down');
  await serverSends('message', stored[0]);

  expect(z.uuid().safeParse(stored[0].draftId).success).toBe(true);
  expect(screen.getAllByLabelText('You: On my way down')).toHaveLength(1);
  expect(phone.sounds).toEqual([]);
});

test('a typed message keeps to 200 characters, and outlives closing the sheet', async () => {
  const { stored } = await asRider();
  await press('Message Amir');
  fireEvent.changeText(field(), '🚕'.repeat(201));
  await press('Send');
  expectText('Keep a message to 200 characters.');

  fireEvent.changeText(field(), ' By the red door ');
  await press('Close');
  await press('Message Amir');
  await press('Send');
  expect(textsOf(stored)).toEqual(['By the red door']);
  expect(field()).toHaveDisplayValue('');
});

test('a message sounds once, and is marked as new until it has been opened', async () => {
  const { write } = await asRider();
  await serverSends('message', write('driver', 'I’m outside'));
  await reconnect();
  expect(phone.sounds).toEqual(['message']);
  ['Amir: I’m outside', '1 new'].forEach(expectText);

  await press(/^Messages, 1 new/);
  await press('Close');
  expect(screen.queryByText('1 new')).toBeNull();
});

test('in a pocket, a message is a notification', async () => {
  const { write } = await asRider();
  phone.lock();
  await serverSends('message', write('driver', 'Where are you?'));
  expect(phone.notifications).toMatchObject([
    { title: 'Message from Amir', body: 'Where are you?', sound: true },
  ]);
});

test('a reconnect brings what was missed, and sends what could not be sent', async () => {
  const { stored, write, accept, store } = await asRider();
  server.on(POST, NO_CONNECTION);
  await press('Message Amir');
  await press('Where are you?');
  expectText('Not sent. No connection');

  write('driver', 'I’m outside');
  await advance(SECOND);
  accept();
  await reconnect();
  expect(textsOf(selectMessages(store.getState()))).toEqual(['I’m outside', 'Where are you?']);
  expect(stored).toHaveLength(2);
  expect(new Set(server.calls(POST).map(({ body }) => body.id)).size).toBe(1);
  expect(phone.sounds).toEqual(['message']);
});

test('a message over the rate limit says why, and can be sent again', async () => {
  const { stored, accept } = await asRider();
  server.on(POST, refusal(429, 'too_many', 'Wait a moment.'));
  await press('Message Amir');
  await press('I’m outside');
  expectText('Not sent. Wait a moment.');
  accept();
  await press('Send again');
  expect(textsOf(stored)).toEqual(['I’m outside']);
  expect(screen.queryByText(/Not sent/)).toBeNull();
});

test.each([
  ['the ride ends', aCompletedRide()],
  ['its driver leaves it', aRide({ version: 3, redispatched: true })],
])('the phone keeps no message once %s', async (_when, ride) => {
  const { write, store } = await asRider();
  startPersisting(store);
  await advance(SETTLE_MS);
  const message = write('driver', 'Flat 4?');
  await serverSends('message', message);
  expect(await AsyncStorage.getItem('persist:app')).toContain('Flat 4?');

  await serverSends('ride', ride);
  await serverSends('message', message);
  expect(selectMessages(store.getState())).toEqual([]);
  expect(await AsyncStorage.getItem('persist:app')).not.toContain('Flat 4?');
});

test('a moving driver gets only the one-tap replies, and their draft back on stopping', async () => {
  const { ride } = serveShift({ ride: anAcceptedRide() });
  const { stored } = serveMessages('driver');
  await renderRide(ride, { store: driverStore({ ride }) });
  await press('Message Maja');
  fireEvent.changeText(field(), 'Roadworks');
  await drive(3, { speed: 12 });
  expect(field()).toBeNull();
  await press('On my way');
  expect(textsOf(stored)).toEqual(['On my way']);

  await drive(7, { from: 1900, speed: 0 });
  expect(field()).toHaveDisplayValue('Roadworks');
});
