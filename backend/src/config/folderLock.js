import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import locks from 'fs-native-extensions';
import { Refusal } from '../refusal.js';

/**
 * Two processes on one embedded database lose rows silently. This lock is the kernel's, so a
 * killed process does not keep it. Returns the function that releases it.
 */
export function lockFolder(folder) {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = openSync(join(folder, 'lock'), 'a+');
  if (locks.tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new Refusal(
    409,
    'folder_in_use',
    `Another coop-rideshare process is using the embedded database in ${folder}, which allows only one. ` +
      'Stop that process first, or use PostgreSQL (DATABASE_URL) to run commands beside a live server.',
  );
}
