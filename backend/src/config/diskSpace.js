import { statfs } from 'node:fs/promises';
import { MINUTE } from '../../../common/rules.js';
import { Refusal } from '../refusal.js';

/** The embedded database's log grows 16 MB at a time, so with less than this it cannot go on. */
const LEAST_FREE_BYTES = 20 * 2 ** 20;
const POSTGRES_DISK_FULL = '53100';

async function isFull(folder) {
  const disk = await statfs(folder).catch(() => undefined);
  if (!disk) return false;
  return disk.bavail * disk.bsize < LEAST_FREE_BYTES || (disk.files > 0 && disk.ffree === 0);
}

/** For the operator, at the terminal. */
export async function assertDiskHasRoom(folder) {
  if (!(await isFull(folder))) return;
  const message = `The disk that holds ${folder} is full. Free some space, and run this again.`;
  throw new Refusal(503, 'disk_full', message);
}

/** Not a 4xx, so that a driver's phone keeps its taps and sends them again. */
export const diskFull = () =>
  new Refusal(503, 'disk_full', 'The server’s disk is full. Please try again later.');

/** Knows whether the database's disk is full: the embedded one's by looking, PostgreSQL's by its errors. */
export function createDiskWatch({ settings, clock }) {
  const isEmbedded = !settings.databaseUrl && !settings.inMemory;
  const isOwnDiskFull = async () => isEmbedded && isFull(settings.dataDir);
  let reportedAt = -Infinity;

  return {
    isFull: async () => clock.now() - reportedAt < MINUTE || isOwnDiskFull(),
    /** Whether a full disk is behind an unexpected error. */
    async explains(error) {
      const code = error.meta?.driverAdapterError?.cause?.originalCode ?? error.cause?.originalCode;
      if (![code, error.code].includes(POSTGRES_DISK_FULL)) return isOwnDiskFull();
      reportedAt = clock.now();
      return true;
    },
  };
}
