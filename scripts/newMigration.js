// Writes the migration from the committed schema to the edited one: npm run migration -- add-tips
import { execFileSync } from 'node:child_process';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { schemaDiff } from './schemaDiff.js';

const SCHEMA = 'backend/prisma/schema.prisma';
const FOLDER = 'backend/prisma/migrations';

const name = process.argv[2];
if (!/^[a-z][a-z\d-]*$/.test(name ?? '')) {
  console.error('Name the migration in lower case, such as: npm run migration -- add-tips');
  process.exit(1);
}
const committed = execFileSync('git', ['show', `HEAD:${SCHEMA}`], { encoding: 'utf8' });
const number = String(readdirSync(FOLDER).length + 1).padStart(3, '0');
const file = `${FOLDER}/${number}.do.${name}.sql`;
writeFileSync(file, await schemaDiff(committed, readFileSync(SCHEMA, 'utf8')));
console.log(`Wrote ${file}. Read it before you commit it.`);
