import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { afterAll, afterEach, beforeAll, expect, vi } from 'vitest';
import { createClient } from './client.js';
import { createScratchDatabase } from './database.js';
import { COMMAND_FLAGS } from './nodeFlags.js';

export const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

const FOUNDING = {
  name: 'Tiny Town',
  area: 'west.geojson',
  map: 'town.osm.pbf',
  country: 'li',
  currency: 'chf',
  timezone: 'europe/vaduz',
  admin: 'Karin@example.org',
  'base-fare': '2.50',
  'per-km': '1,20',
  'per-min': '.15',
  'min-fare': 'CHF 5',
  'cancel-fee': '3',
};

/** The arguments of a `coop create`, typed carelessly. */
export const creation = (change) => [
  'coop',
  'create',
  ...Object.entries({ ...FOUNDING, ...change }).flatMap(([name, value]) => [`--${name}`, value]),
];

/** Someone at a terminal in a folder of their own, with an SMS gateway on loopback. */
export function useOperator() {
  const texts = [];
  const gateway = createServer(async (request, response) => {
    texts.push(await json(request));
    response.end();
  });
  const running = new Set();
  let database;

  function launch(args, more) {
    const env = { PATH: process.env.PATH, DATA_DIR: 'data', DATABASE_URL: database.url, ...more };
    let child;
    const ended = new Promise((resolve) => {
      const [program, ...firstArgs] = operator.command;
      child = execFile(
        program,
        [...firstArgs, ...args],
        { cwd: operator.folder, env },
        (error, stdout, stderr) =>
          resolve({ code: child.exitCode ?? child.signalCode, stdout, stderr }),
      );
    });
    running.add(child);
    return { child, ended };
  }

  const run = (...args) => launch(args).ended;

  async function succeed(...args) {
    const { code, stdout, stderr } = await run(...args);
    expect(code, stderr).toBe(0);
    return stdout;
  }

  /** Runs `serve`, or the given command, until it has printed its address. */
  async function serve(args = ['serve']) {
    const SMS_GATEWAY_URL = `http://127.0.0.1:${gateway.address().port}`;
    const server = launch(args, {
      PORT: '0',
      TRUST_PROXY: '1',
      PAYMENT_PROCESSOR: 'fake',
      SMS_GATEWAY_URL,
    });
    const failed = server.ended.then(({ stderr }) => Promise.reject(new Error(stderr)));
    let output = '';
    server.child.stdout.on('data', (text) => (output += text));
    const [url] = await Promise.race([
      vi.waitUntil(() => /http:\S+/.exec(output), { timeout: 120_000 }),
      failed,
    ]);
    const client = (token) =>
      createClient(() => url, token, { headers: { 'X-Forwarded-Proto': 'https' } });
    async function signIn(contact) {
      const { demoCode } = await client().post('/auth/code', { contact });
      const code = demoCode ?? texts.at(-1).text.slice(0, 6);
      return client((await client().post('/auth/verify', { contact, code })).token);
    }
    return { ...server, signIn };
  }

  const operator = {
    command: [process.execPath, ...COMMAND_FLAGS, CLI],
    launch,
    run,
    succeed,
    serve,
    path: (...parts) => join(operator.folder, ...parts),
  };

  beforeAll(async () => {
    operator.folder = await mkdtemp(join(tmpdir(), 'coop-cli-'));
    database = await createScratchDatabase();
    await once(gateway.listen(0, '127.0.0.1'), 'listening');
  });
  afterEach(() => running.forEach((child) => child.kill('SIGKILL')));
  afterAll(async () => {
    gateway.close();
    await database.drop();
    await rm(operator.folder, { recursive: true, maxRetries: 5 });
  });
  return operator;
}
