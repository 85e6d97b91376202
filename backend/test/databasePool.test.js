import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { SECOND } from '../../common/rules.js';
import { createPool } from '../src/config/database.js';
import { createLogger } from '../src/config/logger.js';
import { createScratchDatabase, onPostgres } from './support/database.js';

// Sockets and PostgreSQL keep their own time, so the patience is shortened instead.
describe.runIf(onPostgres)('a connection that goes silent', () => {
  let database, pool;

  beforeEach(async () => {
    database = await createScratchDatabase();
    pool = createPool(database.url, createLogger('silent'), 2, 2 * SECOND);
  });

  afterEach(async () => {
    await pool.end();
    await database.drop();
  });

  test('fails its query and is not used again', async () => {
    const client = await pool.connect();
    await client.query('BEGIN');
    await expect(client.query('SELECT pg_sleep(600)')).rejects.toThrow('did not answer');
    client.release();
    expect(pool.totalCount).toBe(0);
  });

  test('loses its locks', async () => {
    const [vanished, other] = [await pool.connect(), await pool.connect()];
    for (const client of [vanished, other]) client.connection.stream.setTimeout(0);
    await vanished.query('BEGIN; SELECT pg_advisory_xact_lock(1)');
    expect((await other.query('SELECT pg_advisory_xact_lock(1)')).rowCount).toBe(1);
    for (const client of [vanished, other]) client.release(true);
  });
});
