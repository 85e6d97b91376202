import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { assertDiskHasRoom } from '../../config/diskSpace.js';
import { createAtomically } from './atomicFolder.js';
import { importHeapMb } from './building/memoryBudget.js';
import { buildInOwnProcess } from './building/ownProcess.js';
import { findDamage, hashFile, readManifest } from './folder.js';
import { checkFile } from './osm/checkFile.js';
import { goesOutOfReach } from './osm/readExtract.js';
import { DEFAULT_REACH_KM, measureRoughlyFrom } from './reach.js';

// Raise it when an import's output changes, so that importing a file again builds it anew.
const FORMAT_VERSION = 6;

/** Co-ops that each keep the whole of one file get the same id, and so share a folder. */
async function idOf(file, keptPart) {
  const hash = createHash('sha256').update(JSON.stringify([FORMAT_VERSION, keptPart]));
  return (await hashFile(file, hash)).digest('hex').slice(0, 16);
}

/**
 * Builds routes, places and tiles from an extract, in a folder named after its contents. With an
 * `area`, it keeps only that and `reachKm` around it, and `isWhole` says whether that was all.
 * A folder that is already there is reused, or built again if it is damaged.
 */
export async function importMap(options) {
  const { file, mapsDir, area, reachKm = DEFAULT_REACH_KM, onProgress = () => {} } = options;
  await checkFile(file);
  const isWhole = !area || !(await goesOutOfReach(file, measureRoughlyFrom(area, reachKm)));
  onProgress({ step: 'Checking the map', fraction: 0 });
  const id = await idOf(file, isWhole ? null : { area, reachKm });
  const folder = path.resolve(mapsDir, id);

  const existed = existsSync(folder);
  const damage = existed ? await findDamage(folder) : undefined;
  const reused = existed && !damage;
  if (!reused) {
    const job = { file, area, reachKm, isWhole, heapMb: options.heapMb ?? importHeapMb() };
    const fill = (draft, signal) =>
      // Valhalla's builder does not say when it runs out of disk.
      buildInOwnProcess({ ...job, folder: draft }, onProgress, signal).finally(() =>
        assertDiskHasRoom(mapsDir),
      );
    await createAtomically(folder, fill, { replace: existed });
  }
  onProgress({ step: 'Done', fraction: 1 });
  const { summary } = await readManifest(folder);
  return { id, summary, reused, mended: damage, reachKm, isWhole };
}
