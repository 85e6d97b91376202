import { execFile } from 'node:child_process';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { writePbf } from '../osm/writePbf.js';
import { valhallaConfig } from './config.js';
import { roadNetwork } from './roadNetwork.js';

const packageFolder = path.dirname(
  createRequire(import.meta.url).resolve('@valhallajs/valhallajs'),
);

export function runValhallaTool(tool, configFile, mapFile, signal) {
  const program = path.join(packageFolder, process.platform, process.arch, tool);
  const options = { signal, killSignal: 'SIGKILL', maxBuffer: Infinity };
  return promisify(execFile)(program, ['-c', configFile, mapFile], options);
}

/**
 * Writes Valhalla's input, and returns the function that builds `folder/graph` from it. That runs
 * in a process of its own, so the caller can work meanwhile.
 */
export async function prepareGraph(extract, folder, signal) {
  const scratch = path.resolve(folder, 'scratch');
  const roadsFile = path.join(scratch, 'roads.osm.pbf');
  const configFile = path.join(scratch, 'valhalla.json');
  const config = valhallaConfig(folder, { admin: path.join(scratch, 'borders.sqlite') });
  await mkdir(scratch);
  await writeFile(configFile, JSON.stringify(config));
  await writePbf(roadsFile, roadNetwork(extract));
  await runValhallaTool('valhalla_build_admins', configFile, roadsFile, signal);

  return async () => {
    await runValhallaTool('valhalla_build_tiles', configFile, roadsFile, signal);
    await rm(scratch, { recursive: true });
  };
}
