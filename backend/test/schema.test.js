import { readFile } from 'node:fs/promises';
import { PGlite } from '@electric-sql/pglite';
import { afterAll, expect, test } from 'vitest';
import { schemaDiff } from '../../scripts/schemaDiff.js';
import { migrate } from '../src/config/migrate.js';

const CATALOGUE = `
  SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) AS line
    FROM information_schema.columns WHERE table_schema = 'public'
  UNION ALL SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
  UNION ALL SELECT conname || ' ' || pg_get_constraintdef(oid) FROM pg_constraint WHERE contype = 'f'
  UNION ALL SELECT enumtypid::regtype || ' ' || enumlabel FROM pg_enum
  ORDER BY line`;

const empty = await PGlite.create();
afterAll(() => empty.close());

const runOn = (database) => async (sql) => (await database.exec(sql)).at(-1);

async function catalogueAfter(build) {
  const database = await empty.clone();
  await build(runOn(database));
  const { rows } = await database.query(CATALOGUE);
  await database.close();
  return rows.map(({ line }) => line).filter((line) => !line.includes('schemaversion'));
}

test('the migrations make exactly the Prisma schema', async () => {
  const schema = await readFile(new URL('../prisma/schema.prisma', import.meta.url), 'utf8');
  const sql = await schemaDiff(null, schema);
  const migrated = await catalogueAfter(migrate);
  expect(migrated.join('\n')).toContain('Ride_one_active_per_driver');
  expect(migrated).toEqual(await catalogueAfter((run) => run(sql)));
});

test('a database from a newer release is refused, not changed', async () => {
  const database = await empty.clone();
  await migrate(runOn(database));
  await database.exec('INSERT INTO schemaversion (version) VALUES (999)');
  await expect(migrate(runOn(database))).rejects.toMatchObject({ code: 'newer_data' });
  await database.close();
});
