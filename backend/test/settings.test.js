import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { homedir, tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { loadEnvFile } from '../src/config/envFile.js';
import { readSettings } from '../src/config/settings.js';

async function settingsFrom(text, env = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'coop-env-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, '.env'), text);
  loadEnvFile(env, join(folder, '.env'));
  return readSettings(env);
}

/** How the driver would connect. Nothing is connected to. */
const connectionFor = (DATABASE_URL) => new pg.Client(readSettings({ DATABASE_URL }).databaseUrl);

test.each([
  ['postgres://coop:pw@db.example.org/rides', true],
  ['postgres://coop@db.example.org/rides?application_name=coop', true],
  ['postgres:///rides?host=db.example.org', true],
  ['postgres://coop@db.example.org/rides?sslmode=disable', false],
  ['postgres://coop@localhost/rides', false],
  ['postgres://coop@[::1]:5432/rides', false],
  ['postgres://coop@/rides?host=/run/postgresql', false],
])('%s is reached over verified TLS: %s', (url, verified) => {
  const { ssl } = connectionFor(url);
  expect(Boolean(ssl) && ssl.rejectUnauthorized !== false && !ssl.checkServerIdentity).toBe(
    verified,
  );
});

test.each([
  'DATABASE_URL=postgres://coop:pa#ss@localhost/rides',
  'DATABASE_URL=postgres://coop:123#ss@localhost/rides',
  'DATABASE_URL="postgres://coop:123#ss@localhost/rides"',
  'SMTP_URL=smtps://me@example.org:25#x@mail.example.org',
  'SMTP_URL=smtps://me:#x@mail.example.org',
])('the # in %s is refused with the remedy', async (line) => {
  await expect(settingsFrom(line)).rejects.toThrow(/_URL.*write # as %23/);
});

test('an escaped # and a comment are read as meant, and the environment wins', async () => {
  const text = 'DATABASE_URL=postgres://coop:pa%23ss@localhost/rides # ours\r\nPORT=1\r\n';
  const { databaseUrl, port } = await settingsFrom(text, { PORT: '2' });
  expect([new pg.Client(databaseUrl).password, port]).toEqual(['pa#ss', 2]);
});

test('~ is the home folder in every path, and what only a shell could expand is refused', async () => {
  expect(await settingsFrom('DATA_DIR=~/coop\nTLS_KEY=~/key.pem')).toMatchObject({
    dataDir: join(homedir(), 'coop'),
    tlsKey: join(homedir(), 'key.pem'),
  });
  for (const DATA_DIR of ['$HOME/coop', '~karin/coop']) {
    expect(() => readSettings({ DATA_DIR })).toThrow('Write DATA_DIR as a whole path');
  }
});
