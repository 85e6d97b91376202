import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import { Refusal } from '../refusal.js';

const FOLDER = fileURLToPath(new URL('../../prisma/migrations/', import.meta.url));
const MIGRATION_LOCK = 7_201_001;

/** Applies what is missing, all or nothing. The lock makes simultaneous starts migrate once. */
export async function migrate(execQuery) {
  const migrator = new Postgrator({
    driver: 'pg',
    migrationPattern: `${FOLDER.replace(/[*?[\]{}()]/g, '\\$&')}*.sql`,
    newline: 'LF',
    execQuery,
  });
  await execQuery(`BEGIN; SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`);
  if ((await migrator.getDatabaseVersion()) > (await migrator.getMaxVersion())) {
    throw new Refusal(409, 'newer_data', 'A newer release wrote this database. Upgrade to use it.');
  }
  await migrator.migrate();
  await execQuery('COMMIT');
}
