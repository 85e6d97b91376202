import { fireEvent, screen } from '@testing-library/react-native';
import { readToken } from '../../services/server/tokenStorage';
import { aUser } from '../../test/fixtures';
import { advance, press } from '../../test/render';
import { renderApp } from '../../test/renderApp';
import { NO_CONNECTION, refusal, server } from '../../test/server';

const CONTACT = 'Phone number or e-mail';

const offer = (config) =>
  server.on('GET /config', { signIn: { email: true, phone: true }, demo: null, ...config });

async function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advance(100);
}

async function askForCode() {
  const app = await renderApp({ user: null });
  await typeInto(CONTACT, ' Maja@Example.org ');
  await press('Send code');
  return app;
}

beforeEach(() => {
  offer();
  server.on('POST /auth/code', { contact: 'maja@example.org', resendAfterSeconds: 30 });
  server.on('POST /auth/verify', { token: 'new-token', user: aUser() });
});

test.each([
  [{ email: true, phone: false }, 'E-mail', 'email-address'],
  [{ email: false, phone: true }, 'Phone number', 'phone-pad'],
])('Welcome offers only what is configured: %o', async (signIn, label, keypad) => {
  offer({ signIn });
  await renderApp({ user: null });
  expect(screen.getByLabelText(label)).toHaveProp('keyboardType', keypad);
  expect(screen.queryByText('Demo accounts')).toBeNull();
});

test('a pasted code signs in by itself, and the token goes with later calls', async () => {
  await askForCode();
  await typeInto('Code', '123 456');

  expect(server.calls('POST /auth/verify').map(({ body }) => body)).toEqual([
    { contact: 'maja@example.org', code: '123456' },
  ]);
  expect(await screen.findByText('Where to?')).toBeOnTheScreen();
  expect(server.calls('GET /places/recent')[0].headers.Authorization).toBe('Bearer new-token');
});

test.each([
  [refusal(400, 'wrong_code', 'That code is wrong.'), 'That code is wrong.'],
  [refusal(400, 'code_expired', 'That code has expired.'), 'That code has expired.'],
  [NO_CONNECTION, 'No connection'],
])('a failed code says why and signs nobody in (%#)', async (answer, message) => {
  server.on('POST /auth/verify', answer);
  await askForCode();
  await typeInto('Code', '000000');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await readToken()).toBeNull();
});

test('a sender that is down is reported, and the contact is kept', async () => {
  server.on('POST /auth/code', refusal(424, 'sender_down', 'We could not send the code.'));
  await askForCode();
  expect(screen.getByText('We could not send the code.')).toBeOnTheScreen();
  expect(screen.getByLabelText(CONTACT)).toHaveDisplayValue(' Maja@Example.org ');
});

test('a new code can be asked for once the wait is over', async () => {
  await askForCode();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  await advance(31_000);
  await press('Send a new code');
  expect(server.calls('POST /auth/code')[1].body).toEqual({ contact: 'maja@example.org' });
  expect(screen.getByText(/You can ask for a new code in/)).toBeOnTheScreen();
});

test('the demo offers its accounts and shows their code', async () => {
  const contact = 'rider@example.org';
  offer({ demo: { accounts: [{ role: 'rider', name: 'Maja Berg', contact }] } });
  server.on('POST /auth/code', { contact, resendAfterSeconds: 0, demoCode: '424242' });
  await renderApp({ user: null });
  await press(/Try as a rider/);
  expect(screen.getByText('Your demo code is 424242')).toBeOnTheScreen();
  await press('Use this code');
  expect(server.calls('POST /auth/verify')[0].body).toEqual({ contact, code: '424242' });
});

test('a new user gives a name before anything else', async () => {
  server.on('PATCH /me', ({ body }) => aUser(body));
  await renderApp({ user: aUser({ name: '' }) });
  await press('Continue');
  expect(screen.getByText('Enter your name.')).toBeOnTheScreen();

  await typeInto('Your name', '  Zoë Lind ');
  await press('Continue');
  expect(await screen.findByText(/, Zoë$/)).toBeOnTheScreen();
});

test('choosing to drive at sign-up leads to the driver’s side', async () => {
  server.on('PATCH /me', ({ body }) => aUser(body));
  await renderApp({ user: aUser({ name: '' }) });
  await typeInto('Your name', 'Amir');
  fireEvent.press(screen.getByRole('radio', { name: 'Apply as a driver' }));
  await press('Continue');
  expect(await screen.findByLabelText('Earnings')).toBeOnTheScreen();
});
