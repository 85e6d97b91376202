import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.js';

const NOT_SOURCE = /^(\.|node_modules$|dist$|android$|ios$|test$)|\.test\.js$/;

function hashInto(hash, path) {
  const file = join(ROOT, path);
  if (statSync(file).isFile()) return hash.update(path).update(readFileSync(file));
  const names = readdirSync(file).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().reduce((sum, name) => hashInto(sum, join(path, name)), hash);
}

/** Changes whenever one of these files or folders does, or an installed package. */
export const hashOfSources = (sources) =>
  [...sources, 'package-lock.json'].reduce(hashInto, createHash('sha256')).digest('hex');

function buildIfChanged({ sources, output }, build) {
  const stamp = join(ROOT, output, '.built-from');
  const hash = hashOfSources(sources);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;
  build();
  writeFileSync(stamp, hash);
}

export function buildDatabaseClient() {
  const schema = 'backend/prisma/schema.prisma';
  buildIfChanged({ sources: [schema], output: 'backend/prisma/generated' }, () =>
    run(
      'Generating the database client',
      ['prisma', 'generate', '--no-hints', '--schema', schema],
      {
        // Generating does not use the schema engine, but Prisma downloads it unless given a path.
        env: { PRISMA_SCHEMA_ENGINE_BINARY: process.execPath },
      },
    ),
  );
}

export function buildBrowserApp() {
  buildIfChanged({ sources: ['frontend', 'common'], output: 'frontend/dist' }, () => {
    run(
      'Building the browser app (about a minute, once)',
      ['expo', 'export', '--platform', 'web'],
      { cwd: 'frontend' },
    );
    run('Adding the map’s worker', [process.execPath, 'scripts/copyMapWorker.js', 'frontend/dist']);
  });
}
