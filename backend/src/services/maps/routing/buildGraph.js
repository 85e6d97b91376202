import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { Refusal } from '../../../refusal.js';
import { writePbf } from '../osm/writePbf.js';
import { writeBarriers } from './barriers.js';
import { valhallaConfig } from './config.js';
import { drivingSideOf } from './drivingSide.js';
import { writeForecourts } from './forecourts.js';
import { roadNetwork } from './roadNetwork.js';

const packageFolder = path.dirname(
  createRequire(import.meta.url).resolve('@valhallajs/valhallajs'),
);

const BUILDER = path.join(packageFolder, process.platform, process.arch, 'valhalla_build_tiles');

/** Runs Valhalla's builder on a file, into `folder/graph`. */
export function runBuilder(file, folder, signal) {
  const args = ['--inline-config', JSON.stringify(valhallaConfig(folder)), file];
  return promisify(execFile)(BUILDER, args, { signal, killSignal: 'SIGKILL' });
}

/**
 * Writes Valhalla's input, and returns the function that builds the graph from it. That runs in a
 * process of its own, so the caller can work meanwhile.
 */
export async function prepareGraph(extract, folder, signal) {
  const file = path.join(folder, 'roads.osm.pbf');
  await writePbf(file, roadNetwork(extract, drivingSideOf(extract)));
  await writeBarriers(folder, extract);
  await writeForecourts(folder, extract);

  return async () => {
    await runBuilder(file, folder, signal).catch((error) => {
      const cause = error.stderr?.trim().split('\n').at(-1) || error.signal || error.code;
      throw new Refusal(
        422,
        'import_failed',
        `Building the routes failed (${cause}). Check free disk space and memory, or use a smaller extract.`,
      );
    });
    await rm(file);
  };
}
