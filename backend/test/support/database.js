import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** With TEST_DATABASE_URL set, the tests run on that PostgreSQL server instead of PGlite. */
export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

export async function runSql(url, sql) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** A new empty database on the server, as `{ url, drop }`; the url is undefined without a server. */
export async function createScratchDatabase(serverUrl = process.env.TEST_DATABASE_URL) {
  if (!serverUrl) return { url: undefined, drop: async () => {} };
  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  await runSql(serverUrl, `CREATE DATABASE ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => runSql(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`) };
}

/**
 * Deletes all rows, which is ten times quicker than TRUNCATE on tables this small. Triggers are
 * off meanwhile, so it needs no order and the books let their entries go.
 */
export async function emptyTables(db) {
  const tables = await db.$queryRaw`
    SELECT tablename::text AS name FROM pg_tables
    WHERE schemaname = 'public' AND tablename NOT IN ('schemaversion', 'Secret')`;
  const deletes = tables.map(({ name }) => `"no ${name}" AS (DELETE FROM "${name}")`);
  await db.$transaction([
    db.$executeRaw`SET LOCAL session_replication_role = replica`,
    db.$executeRawUnsafe(`WITH ${deletes.join(', ')} SELECT 1`),
  ]);
}
