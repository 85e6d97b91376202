import jwt from 'jsonwebtoken';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY, MINUTE } from '../../common/rules.js';
import { fingerprint } from '../src/services/accounts/secret.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const contact = 'maja@example.org';
const askForCode = (typed = contact) =>
  world.client().call('post', '/auth/code', { contact: typed });
const verify = (code) => world.client().call('post', '/auth/verify', { contact, code });
const wrongCode = () => (world.lastCode() === '000000' ? '111111' : '000000');

test('a code signs in once, to a new account with no name, trips or cards', async () => {
  expect((await askForCode(' Maja@Example.ORG ')).body).toEqual({
    contact,
    resendAfterSeconds: 30,
  });
  const code = world.lastCode();
  expect(JSON.stringify(await world.db.signInCode.findMany())).not.toMatch(
    new RegExp(`${code}|maja`),
  );
  const { body } = await verify(`${code.slice(0, 3)} ${code.slice(3)}`);
  expect(body.user).toMatchObject({ email: contact, name: '', role: 'rider', ratingCount: 0 });
  const maja = world.client(body.token);
  expect([await maja.get('/rides'), await maja.get('/payment-methods')]).toEqual([[], []]);
  expect((await verify(code)).body.code).toBe('code_expired');
});

test('the reply does not tell whether an account exists', async () => {
  const before = (await askForCode()).body;
  await verify(world.lastCode());
  expect((await askForCode()).body).toEqual(before);
});

test('a code lasts ten minutes', async () => {
  await askForCode();
  await world.advance(10 * MINUTE);
  expect((await verify(world.lastCode())).body.code).toBe('code_expired');
});

test('a code allows five tries, however fast they come', async () => {
  await askForCode();
  const answers = await Promise.all(Array.from({ length: 9 }, () => verify(wrongCode())));
  expect(answers.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(5);
  expect((await verify(world.lastCode())).body.code).toBe('code_expired');
});

test('codes are throttled for one contact, but not for their neighbours on the same address', async () => {
  for (let n = 0; n < 8; n++) expect((await askForCode()).status).toBe(200);
  expect((await askForCode()).body).toEqual({
    code: 'too_many',
    message: 'Too many attempts. Try again in 15 min.',
  });
  for (let n = 0; n < 50; n++)
    expect((await askForCode(`neighbour${n}@example.org`)).status).toBe(200);
  await world.advance(15 * MINUTE);
  expect((await askForCode()).status).toBe(200);
});

test('one address cannot ask for codes without end', async () => {
  await askForCode();
  await world.db.throttle.updateMany({ data: { count: 600 } });
  expect((await askForCode('other@example.org')).status).toBe(429);
});

test('a sign-in lasts 30 days from its last use, and survives a restart', async () => {
  const maja = await world.signIn();
  await world.restart();
  for (const days of [29, 29]) {
    await world.advance(days * DAY);
    expect((await maja.get('/me')).id).toBe(maja.id);
  }
  world.tick(30 * DAY + 1);
  expect(await maja.refused('get', '/me')).toMatchObject({ status: 401, code: 'signed_out' });
});

test('a code cannot be worked out from the database alone, so a restart ends it', async () => {
  await askForCode();
  const [{ value: secret }] = await world.db.secret.findMany({ where: { name: 'session' } });
  const [{ codeHash }] = await world.db.signInCode.findMany();
  expect(codeHash).not.toContain(fingerprint({ secret }, contact, world.lastCode()));

  await world.restart();
  expect((await verify(world.lastCode())).body.code).toBe('code_expired');
  await askForCode();
  expect((await verify(world.lastCode())).status).toBe(200);
});

test('with SESSION_SECRET, a code outlasts a restart', async () => {
  const usual = world.settings;
  onTestFinished(async () => {
    world.settings = usual;
    await world.restart();
  });
  world.settings = { ...usual, sessionSecret: 'the operator’s own, of 32 characters' };
  await world.restart();
  await askForCode();
  await world.restart();
  expect((await verify(world.lastCode())).status).toBe(200);
});

test('signing out ends that sign-in only', async () => {
  const [phone, tablet] = [await world.signIn(contact), await world.signIn(contact)];
  await phone.post('/auth/sign-out');
  expect((await phone.refused('get', '/me')).status).toBe(401);
  expect((await tablet.get('/me')).email).toBe(contact);
});

test('a name is trimmed, counts characters, and changes nothing else', async () => {
  const maja = await world.signIn();
  expect(await maja.patch('/me', { name: ` ${'🚕'.repeat(60)} `, role: 'admin' })).toMatchObject({
    name: '🚕'.repeat(60),
    role: 'rider',
  });
  expect((await maja.refused('patch', '/me', { name: 'x'.repeat(61) })).message).toBe(
    'Keep your name to 60 characters.',
  );
  expect((await maja.refused('patch', '/me', { name: '  ' })).message).toBe('Enter your name.');
  expect((await maja.refused('patch', '/me', { name: 'a\0b' })).status).toBe(400);
});

test.each(['\u200b\u200d', '\u3164', '\u2800 \u00ad', '\ufe0f', '\u0301'])(
  'the invisible name %j is refused',
  async (name) => {
    const refusal = await (await world.signIn()).refused('patch', '/me', { name });
    expect(refusal.message).toBe('Enter your name.');
  },
);

test('emoji and every script make a name', async () => {
  const maja = await world.signIn();
  for (const name of ['👩‍👩‍👧', '❤️', 'می\u200cنا', '李', 'किरण']) {
    expect((await maja.patch('/me', { name })).name).toBe(name);
  }
});

test('the code already sent still works when a resend fails', async () => {
  await askForCode();
  const code = world.lastCode();
  vi.spyOn(world.ctx.senders, 'email').mockRejectedValueOnce(new Error('The gateway is down.'));
  expect((await askForCode()).body.code).toBe('sender_down');
  expect((await verify(code)).status).toBe(200);
});

async function signInByText(typed) {
  await world.client().post('/auth/code', { contact: typed });
  return (await world.client().post('/auth/verify', { contact: typed, code: world.lastCode() }))
    .user;
}

test.each([
  ['+54 9 11 2345 6789', '+54 11 2345 6789', '+5491123456789'],
  ['+52 1 55 1234 5678', '+52 55 1234 5678', '+525512345678'],
  ['+55 11 8765 4321', '+55 11 98765 4321', '+5511987654321'],
  ['+229 97 12 34 56', '+229 01 97 12 34 56', '+2290197123456'],
  ['+225 48 12 34 56', '+225 07 48 12 34 56', '+2250748123456'],
])('%s and %s reach one account', async (one, other, phone) => {
  const first = await signInByText(one);
  expect(await signInByText(other)).toMatchObject({ id: first.id, phone });
});

test('a number too short for a mobile is refused, but accounts that exist stay reachable', async () => {
  expect((await askForCode('+46 70123')).body).toMatchObject({ code: 'invalid', field: 'contact' });
  const stored = ['+4670123', '+541123456789', '+5491123456789', '+551187654321'];
  const createdAt = world.clock.date();
  await world.db.user.createMany({ data: stored.map((phone) => ({ phone, createdAt })) });
  for (const phone of stored) expect((await signInByText(phone)).phone).toBe(phone);
  expect((await signInByText('+55 11 98765 4321')).phone).toBe('+551187654321');
});

test('texts to countries with no co-op stop at 100 a day, and e-mail is offered', async () => {
  const abroad = (n) => askForCode(`+46 70 174 ${1000 + n}`);
  for (let n = 0; n < 100; n++) expect((await abroad(n)).status).toBe(200);
  expect((await abroad(100)).body.message).toMatch('Enter your e-mail address instead.');
  expect((await askForCode('+423 790 12 34')).status).toBe(200);
  world.tick(DAY);
  expect((await abroad(100)).status).toBe(200);
});

test('no token can be made from what the database holds', async () => {
  const { token } = await world.signIn();
  const [{ value: secret }, { id }] = [
    await world.db.secret.findFirst(),
    await world.db.session.findFirst(),
  ];
  expect(id).not.toBe(jwt.verify(token, secret).sid);
  for (const sid of [id, id.replaceAll('-', '')]) {
    const forged = jwt.sign({ sid }, secret, { noTimestamp: true });
    expect((await world.client(forged).refused('get', '/me')).status).toBe(401);
  }
});
