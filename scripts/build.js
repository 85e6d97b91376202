import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.js';

const NOT_SOURCE = /^(\.|node_modules$|dist$|generated$|android$|ios$|test$)|\.test\.js$/;

/** The source files at or under a path, named from the project's root. */
export function sourceFiles(path) {
  if (statSync(join(ROOT, path)).isFile()) return [path];
  const names = readdirSync(join(ROOT, path)).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => sourceFiles(join(path, name)));
}

const hashInto = (hash, path) => hash.update(path).update(readFileSync(join(ROOT, path)));

/** Changes whenever one of these files or folders does, or an installed package. */
export const hashOfSources = (sources) =>
  [...sources, 'package-lock.json']
    .flatMap(sourceFiles)
    .reduce(hashInto, createHash('sha256'))
    .digest('hex');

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

const ICON_FONT_DIR = join(ROOT, 'frontend/assets/generated');

const step = (title, script, folder) =>
  run(title, [process.execPath, `scripts/browserApp/${script}.js`, folder]);

export function buildBrowserApp() {
  const output = 'frontend/dist';
  buildIfChanged({ sources: ['frontend', 'common', 'scripts/browserApp'], output }, () => {
    step('Picking the icons in use', 'cutIconFont', ICON_FONT_DIR);
    run(
      'Building the browser app (about a minute, once)',
      ['expo', 'export', '--platform', 'web'],
      { cwd: 'frontend', env: { ICON_FONT_DIR } },
    );
    step('Adding the map’s worker', 'copyMapWorker', output);
    step('Holding back what the first screen does not need', 'holdBackShared', output);
    step('Adding the service worker', 'writeServiceWorker', output);
    step('Compressing the browser app', 'compress', output);
  });
}
