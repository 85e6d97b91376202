import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../common/rules.js';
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
