import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { isLoopback } from '../src/config/settings.js';
import { createCodeSenders } from '../src/services/accounts/codeSenders.js';
import { useWorld } from './support/world.js';

vi.mock('../src/config/settings.js', { spy: true });

let trouble;

const mailServer = new SMTPServer({
  allowInsecureAuth: true,
  disableReverseLookup: true,
  disabledCommands: ['STARTTLS'],
  onAuth: ({ username, password }, session, done) =>
    password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo: (address, session, done) =>
    done(trouble && new Error(`No room for ${address.address}`)),
  async onData(stream, { envelope }, done) {
    const [, body] = (await text(stream)).split('\r\n\r\n');
    world.outbox.push({
      from: envelope.mailFrom.address,
      to: envelope.rcptTo[0].address,
      text: body,
    });
    done();
  },
});

const gateway = createServer(async (request, response) => {
  if (trouble === 'hangs up') return request.socket.destroy();
  if (trouble) return response.writeHead(503).end();
  world.outbox.push(await json(request));
  response.end();
});

async function listening(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${server.address().port}`;
}

const world = useWorld({
  realSenders: true,
  env: async () => ({
    SMTP_URL: `smtp://codes%40example.org:p%40ss@${await listening(mailServer.server)}`,
    SMS_GATEWAY_URL: `http://${await listening(gateway)}/send`,
  }),
});

beforeEach(() => {
  trouble = undefined;
  world.ctx.senders = createCodeSenders(world.settings);
});
afterAll(() => {
  gateway.close();
  mailServer.close();
});

const refusalFor = (contact) => world.client().refused('post', '/auth/code', { contact });

test('a code arrives by e-mail and signs in', async () => {
  const maja = await world.signIn('Maja@Example.org');
  expect(world.outbox).toMatchObject([{ from: 'codes@example.org', to: 'maja@example.org' }]);
  expect((await maja.get('/me')).email).toBe('maja@example.org');
});

test('phones: three ways of typing a number get their texts at one number, and are one account', async () => {
  const accounts = new Set();
  for (const typed of ['+33 6 39 98 12 34', '0033639981234', '+33 (0)6 39 98 12 34']) {
    accounts.add((await world.signIn(typed)).id);
    expect(world.outbox.at(-1)).toEqual({
      to: '+33639981234',
      text: expect.stringMatching(/^\d{6} /),
    });
  }
  expect(accounts.size).toBe(1);
});

test('a number without its country code is read as local, and nonsense is sent nowhere', async () => {
  expect((await (await world.signIn('660 234 567')).get('/me')).phone).toBe('+423660234567');
  for (const typed of ['+33 6', 'maja', 'maja@example', 'a@example.org, b@example.org']) {
    expect(await refusalFor(typed)).toMatchObject({ status: 400, field: 'contact' });
  }
  expect(world.outbox).toHaveLength(1);
});

test.each([
  ['maja@example.org', 'refuses'],
  ['+33639981234', 'refuses'],
  ['+33639981234', 'hangs up'],
])(
  'when the sender for %s %s, they are told, the log names nobody, and a later try works',
  async (contact, how) => {
    trouble = how;
    expect(await refusalFor(contact)).toMatchObject({ status: 424, code: 'sender_down' });
    expect(world.logs.join()).toContain('sign-in code not sent');
    expect(world.logs.join()).not.toContain(contact);
    trouble = undefined;
    expect((await world.signIn(contact)).token).toBeTruthy();
  },
);

test('a mail server on another machine gets no code without TLS', async () => {
  isLoopback.mockReturnValue(false);
  onTestFinished(() => isLoopback.mockReset());
  world.ctx.senders = createCodeSenders(world.settings);
  expect((await refusalFor('maja@example.org')).code).toBe('sender_down');
  expect(world.outbox).toEqual([]);
});

test('only what is configured is offered', async () => {
  world.ctx.senders = createCodeSenders({ ...world.settings, smsGatewayUrl: undefined });
  expect((await world.client().get('/config')).signIn).toEqual({ email: true, phone: false });
  expect((await refusalFor('+33639981234')).message).toMatch(/e-mail only/);
});
