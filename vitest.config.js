import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { defineConfig } from 'vitest/config';
import { WORKER_FLAGS } from './backend/test/support/nodeFlags.js';
import { SlowFirst } from './backend/test/support/slowFirst.js';
import { ROOT } from './scripts/run.js';

const testFiles = ['backend', 'common'].flatMap((folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => `${folder}/${name}`),
);
/** A module can be replaced only in a process that has not yet loaded it. */
const mocking = testFiles.filter((file) =>
  readFileSync(join(ROOT, file), 'utf8').includes('vi.mock('),
);

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 180_000,
    execArgv: WORKER_FLAGS,
    sequence: { sequencer: SlowFirst },
    // Node loads the generated database client much faster by itself.
    server: { deps: { external: [/prisma\/generated/] } },
    projects: [
      {
        extends: true,
        // A new process would spend seconds on loading the server and compiling PGlite again.
        test: {
          name: 'shared',
          include: ['{backend,common}/**/*.test.js'],
          exclude: mocking,
          isolate: false,
          // Node runs the server's code as it is, without a pass through Vite.
          server: { deps: { external: [/\/backend\/(src\/|\w+\.js)/, /\/common\/\w+\.js/] } },
        },
      },
      { extends: true, test: { name: 'alone', include: mocking } },
    ],
  },
});
