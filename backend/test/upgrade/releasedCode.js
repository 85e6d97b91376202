// The released server and its test helpers, from the checkout that the command line names.
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

export const CHECKOUT = resolve(process.argv[2]);

const FILES = [
  'common/rules.js',
  'backend/index.js',
  'backend/src/config/clock.js',
  'backend/src/config/settings.js',
  'backend/src/context.js',
  'backend/src/services/coops/founding.js',
  'backend/src/services/deadlines/worker.js',
  'backend/src/services/payments/fakeProcessor.js',
  'backend/test/support/coops.js',
  'backend/test/support/people.js',
  'backend/test/support/tinyTown.js',
];

const load = (file) => import(pathToFileURL(resolve(CHECKOUT, file)));

export const released = Object.assign({}, ...(await Promise.all(FILES.map(load))));
