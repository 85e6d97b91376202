import { statfs } from 'node:fs/promises';
import { afterEach, expect, test, vi } from 'vitest';
import { MINUTE } from '../../common/rules.js';
import { openContext } from '../src/context.js';
import { onPostgres } from './support/database.js';
import { DROP, PICKUP } from './support/people.js';
import { useWorld } from './support/world.js';

// Filling a real disk takes rights that tests do not have.
vi.mock('node:fs/promises', async (original) => {
  const actual = await original();
  return { ...actual, statfs: vi.fn(actual.statfs) };
});
const fillDisk = () => statfs.mockResolvedValue({ bavail: 10, bsize: 4096, files: 9, ffree: 9 });
afterEach(() => statfs.mockReset());

const world = useWorld();
const FULL = {
  status: 503,
  body: { code: 'disk_full', message: expect.stringMatching(/disk is full/) },
};

test('when the database says that its disk is full, so do the request, the log and /health', async () => {
  const rider = await world.rider();
  await world.db.$executeRaw`CREATE FUNCTION no_room() RETURNS trigger LANGUAGE plpgsql
    AS 'BEGIN RAISE disk_full; END'`;
  await world.db.$executeRaw`CREATE TRIGGER no_room BEFORE INSERT ON "Quote"
    EXECUTE FUNCTION no_room()`;
  expect(await rider.call('post', '/quote', { pickup: PICKUP, drop: DROP })).toMatchObject(FULL);
  expect(await rider.call('get', '/health')).toMatchObject(FULL);
  expect(world.logs.join()).toMatch(/the disk is full/);

  await world.db.$executeRaw`DROP FUNCTION no_room CASCADE`;
  world.tick(MINUTE);
  expect(await rider.get('/health')).toEqual({ status: 'ok' });
});

test.skipIf(onPostgres)(
  'a full disk under the embedded database fails /health and a start',
  async () => {
    const rider = await world.rider();
    world.tick(2 * MINUTE);
    fillDisk();
    expect(await rider.call('get', '/health')).toMatchObject(FULL);
    await expect(openContext(world.settings)).rejects.toThrow(
      `The disk that holds ${world.settings.dataDir} is full. Free some space`,
    );
    statfs.mockReset();
    expect(await rider.get('/health')).toEqual({ status: 'ok' });
  },
);
