// The data that release 0.1.0 stored, and what its API showed of it. See writeFixture.js.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { PGlite } from '@electric-sql/pglite';
import { runSql } from '../support/database.js';
import { copyDatabase } from '../support/templates.js';

const pathOf = (name) => fileURLToPath(new URL(`released/${name}`, import.meta.url));
const unzip = (name) => gunzipSync(readFileSync(pathOf(name))).toString();

export const record = JSON.parse(unzip('record.json.gz'));

/** Puts the database and the map folder in place as they were stored, with nothing migrated. */
export async function restoreReleasedData({ dataDir, databaseUrl }) {
  execFileSync('tar', ['-xzf', pathOf('maps.tar.gz'), '-C', dataDir]);
  const dump = unzip('database.sql.gz');
  if (databaseUrl) return runSql(databaseUrl, dump);
  await copyDatabase(dataDir);
  const embedded = await PGlite.create(join(dataDir, 'database'));
  await embedded.exec(`DROP SCHEMA public CASCADE; CREATE SCHEMA public; ${dump}`);
  await embedded.close();
}
