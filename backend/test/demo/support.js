import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, vi } from 'vitest';
import { createClock } from '../../src/config/clock.js';
import { createLogger } from '../../src/config/logger.js';
import { startDemo } from '../../src/seeds/demo.js';
import { LANDMARKS } from '../../src/seeds/landmarks.js';
import { createClient } from '../support/client.js';
import { copyDatabase, copyDemoTown, READY_GOTHENBURG } from '../support/templates.js';

export const START = Date.parse('2026-06-10T10:00:00Z');
export const place = (name) => LANDMARKS.find(({ label }) => label === name);

/** A demo for a whole file, on a clock that only skips and `advance` move. */
export function useDemo({ env, ...options } = {}) {
  const logs = [];
  const clients = [];
  let count = 0;

  const town = {
    async start(changes) {
      const demo = await startDemo({
        env: { PORT: '0', DATA_DIR: town.folder, ...env },
        clock: createClock(() => START),
        log: createLogger('warn', { write: (line) => logs.push(line) }),
        town: READY_GOTHENBURG,
        ...options,
        ...changes,
      });
      Object.assign(town, demo, { db: demo.ctx.db, now: demo.ctx.clock.now });
    },
    async close() {
      clients.splice(0).forEach((client) => client.socket?.close());
      await town.stop();
    },
    client(token) {
      clients.push(createClient(() => town.url, token));
      return clients.at(-1);
    },
    async signIn(contact) {
      const { demoCode: code } = await town.client().post('/auth/code', { contact });
      const { token, user } = await town.client().post('/auth/verify', { contact, code });
      const client = town.client(token);
      return Object.assign(client, { id: user.id, skip: () => client.post('/demo/skip') });
    },
    /** A new rider, who has asked for this trip. `ride()` reads it afresh. */
    async request(from, to) {
      const rider = await town.signIn(`visitor${++count}@example.org`);
      await rider.patch('/me', { name: `Visitor ${count}` });
      await rider.post('/payment-methods', { providerToken: 'fake_ok' });
      await rider.connect();
      const quote = await rider.post('/quote', { pickup: from, drop: to });
      const { id } = await rider.post('/rides', { quoteId: quote.id });
      await rider.heard('ride', ({ paymentStatus }) => paymentStatus === 'authorized');
      return Object.assign(rider, { rideId: id, ride: () => rider.get(`/rides/${id}`) });
    },
  };

  beforeAll(async () => {
    town.folder = await mkdtemp(join(tmpdir(), 'coop-test-'));
    await copyDemoTown(join(town.folder, 'demo'));
    if (!options.memory) await copyDatabase(join(town.folder, 'demo'));
    await town.start();
  });
  afterAll(async () => {
    await town.close();
    await rm(town.folder, { recursive: true });
    expect(logs).toEqual([]);
  });
  return town;
}

export async function skipTo(rider, status) {
  while ((await rider.ride()).status !== status) await rider.skip();
  return rider.ride();
}

export const eventually = (check) => vi.waitFor(check, { timeout: 30_000 });
