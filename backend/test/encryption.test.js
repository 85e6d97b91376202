import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import selfsigned from 'selfsigned';
import { afterAll, describe, expect, test } from 'vitest';
import { assertFitToServe, readSettings } from '../src/config/settings.js';
import { createClient } from './support/client.js';
import { useWorld } from './support/world.js';

describe('with its own certificate', () => {
  let folder;
  const world = useWorld({
    async env() {
      folder = await mkdtemp(join(tmpdir(), 'coop-tls-'));
      const { cert, private: key } = await selfsigned.generate(
        [{ name: 'commonName', value: 'localhost' }],
        {
          extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
        },
      );
      const files = { TLS_CERT: join(folder, 'cert.pem'), TLS_KEY: join(folder, 'key.pem') };
      await Promise.all([writeFile(files.TLS_CERT, cert), writeFile(files.TLS_KEY, key)]);
      world.connection = { ca: cert };
      return { ...files, HOST: '127.0.0.1' };
    },
  });
  afterAll(() => rm(folder, { recursive: true }));

  test('a ride runs over TLS, sockets too, and plain HTTP gets no answer', async () => {
    const { ride, rider } = await world.rideAt('completed');
    expect(ride.paymentStatus).toBe('captured');
    expect((await rider.call('get', '/health')).headers['strict-transport-security']).toMatch(
      /max-age/,
    );
    const plain = createClient(() => world.server.url.replace('https', 'http'), rider.token);
    await expect(plain.get('/health')).rejects.toThrow();
    await expect(plain.connect()).rejects.toThrow();
  });
});

describe('behind a proxy', () => {
  const world = useWorld({ env: { TRUST_PROXY: '1' } });
  const through = (headers, token) => createClient(() => world.server.url, token, { headers });

  test('only what the proxy received over HTTPS is answered, sockets too', async () => {
    world.connection = { headers: { 'X-Forwarded-Proto': 'https' } };
    const { token } = await world.person();
    for (const headers of [{}, { 'X-Forwarded-Proto': 'http' }]) {
      expect(await through(headers, token).refused('get', '/me')).toMatchObject({
        status: 403,
        code: 'https_required',
      });
      await expect(through(headers, token).connect()).rejects.toThrow();
    }
  });

  test('sign-in is throttled by the address that the proxy saw', async () => {
    const from = (address) => through({ 'X-Forwarded-Proto': 'https', 'X-Forwarded-For': address });
    const ask = async (address, contact) =>
      (await from(address).call('post', '/auth/code', { contact })).status;
    await ask('192.0.2.1', 'a@example.org');
    await world.db.throttle.updateMany({ data: { count: 600 } });
    expect(await ask('192.0.2.9, 192.0.2.1', 'b@example.org')).toBe(429);
    expect(await ask('192.0.2.2', 'b@example.org')).toBe(200);
  });
});

describe('settings for serving', () => {
  const FIT = { TRUST_PROXY: '1', SMTP_URL: 'smtps://mail.example.org', PAYMENT_PROCESSOR: 'fake' };

  test('behind a proxy it listens on loopback unless told otherwise', () => {
    const settings = readSettings({ ...FIT, PORT: ' 8080 ', DATABASE_URL: '' });
    assertFitToServe(settings);
    expect(settings).toMatchObject({ host: '127.0.0.1', port: 8080, databaseUrl: undefined });
  });

  test.each([
    [{ TRUST_PROXY: '' }, /TLS_CERT and TLS_KEY, or TRUST_PROXY/],
    [{ TRUST_PROXY: 'true' }, /TRUST_PROXY to the number/],
    [{ TLS_CERT: 'cert.pem' }, /both TLS_CERT and TLS_KEY/],
    [{ SMTP_URL: '' }, /SMTP_URL, SMS_GATEWAY_URL or both/],
    [{ SMS_GATEWAY_URL: 'http://sms.example.org' }, /SMS_GATEWAY_URL to an https/],
    [{ PAYMENT_PROCESSOR: '' }, /Set PAYMENT_PROCESSOR/],
    [{ PAYMENT_PROCESSOR: './bank.js' }, /Set DATABASE_URL/],
    [{ SESSION_SECRET: 'secret' }, /SESSION_SECRET to 32/],
  ])('%o stops the start and says what to set', (change, message) => {
    expect(() => assertFitToServe(readSettings({ ...FIT, ...change }))).toThrow(message);
  });
});
