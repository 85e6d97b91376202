import { PGlite } from '@electric-sql/pglite';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { withPreparedStatements } from '../src/config/preparedStatements.js';

const QUERIES_PER_PLAN = 10;
const ADD = 'INSERT INTO note VALUES ($1)';

const embedded = await PGlite.create();
await embedded.exec('CREATE TABLE note (id int PRIMARY KEY)');
let database;

const notes = async () => (await database.query('SELECT id FROM note ORDER BY id')).rows;
const kept = async () =>
  (await embedded.query('SELECT statement FROM pg_prepared_statements')).rows.map(
    ({ statement }) => statement,
  );

beforeEach(async () => {
  await embedded.exec('DEALLOCATE ALL; DELETE FROM note');
  database = withPreparedStatements(embedded, QUERIES_PER_PLAN);
});
afterAll(() => embedded.close());

test('a query is prepared once, and answers as PGlite does', async () => {
  const sql = 'SELECT $1::text AS a, $2::int[] AS b, $3::jsonb AS c, $4::bytea AS d, $5::bool AS e';
  for (const values of [
    ['Zoë', [1, 2], { a: null }, Uint8Array.of(0, 255), false],
    ['', [], null, undefined, true],
  ]) {
    expect(await database.query(sql, values)).toEqual(await embedded.query(sql, values));
  }
  expect(await kept()).toEqual([sql]);
});

test('a failure in preparing or in running spoils no later query', async () => {
  await expect(database.query('SELECT nothing')).rejects.toMatchObject({ code: '42703' });
  await database.query(ADD, [1]);
  await expect(database.query(ADD, [1])).rejects.toMatchObject({ code: '23505' });
  await database.query(ADD, [2]);
  expect(await notes()).toEqual([{ id: 1 }, { id: 2 }]);
});

test('a transaction that fails takes no other query with it, and runs none afterwards', async () => {
  let outside, ended;
  const failing = database.transaction(async (tx) => {
    ended = tx;
    outside = database.query(ADD, [2]);
    await tx.query(ADD, [1]);
    await tx.query(ADD, [1]);
  });
  await expect(failing).rejects.toMatchObject({ code: '23505' });
  await outside;
  await expect(ended.query(ADD, [3])).rejects.toThrow('closed');
  expect(await notes()).toEqual([{ id: 2 }]);
});

test('a long list of values is not kept', async () => {
  const ids = Array.from({ length: 101 }, (_, index) => index + 1);
  await database.query(`INSERT INTO note VALUES ${ids.map((id) => `($${id})`)}`, ids);
  expect(await kept()).toEqual([]);
  expect(await notes()).toHaveLength(101);
});

test('plans are dropped now and then, and made again when needed', async () => {
  for (let id = 0; id < QUERIES_PER_PLAN; id++) await database.query(ADD, [id]);
  await database.query('SELECT 1');
  expect(await kept()).toEqual(['SELECT 1']);
  await database.query(ADD, [-1]);
  expect(await notes()).toHaveLength(QUERIES_PER_PLAN + 1);
});
