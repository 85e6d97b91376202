// Runs the usual checks, or only those named: npm test -- server browser
import { buildBrowserApp, buildDatabaseClient } from './build.js';
import { installChromium } from './chromium.js';
import { installPackages } from './install.js';
import { run } from './run.js';

const check = (title, command, options) => run(title, command, { stdout: 'inherit', ...options });

const CHECKS = {
  lint() {
    check('ESLint', ['eslint', '--max-warnings', '0', '.']);
    check('Prettier', ['prettier', '--check', '.']);
  },
  server() {
    buildBrowserApp();
    check('Server tests', ['vitest', 'run', '--maxWorkers=100%']);
  },
  app: () => check('App tests for iOS and Android', ['jest'], { cwd: 'frontend' }),
  exports() {
    const platforms = ['--platform', 'ios', '--platform', 'android'];
    // Hermes has no compiler for Linux on Arm, and the bundling is what finds faults.
    check(
      'iOS and Android exports',
      ['expo', 'export', ...platforms, '--no-bytecode', '--output-dir', '.expo/export'],
      {
        cwd: 'frontend',
        env: { EXPO_PUBLIC_SERVER_URL: 'https://rides.example.org' },
      },
    );
  },
  browser() {
    installChromium();
    buildBrowserApp();
    check('Browser tests', ['playwright', 'test']);
  },
  package: () =>
    check('The installed package', ['vitest', 'run', 'installed'], {
      env: { TEST_INSTALL: process.env.TEST_INSTALL ?? 'tarball' },
    }),
};
const BY_DEFAULT = ['lint', 'server', 'app', 'exports', 'browser'];

const names = process.argv.length > 2 ? process.argv.slice(2) : BY_DEFAULT;
const unknown = names.find((name) => !Object.hasOwn(CHECKS, name));
if (unknown) {
  console.error(`There is no check "${unknown}". Choose from: ${Object.keys(CHECKS).join(', ')}.`);
  process.exit(1);
}
installPackages();
buildDatabaseClient();
names.forEach((name) => CHECKS[name]());
console.log(`\n✓ Passed: ${names.join(', ')}`);
