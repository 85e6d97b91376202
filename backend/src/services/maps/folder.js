// What a map's folder holds, and how to tell that it is still whole.
import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { RoadIndex } from './roadIndex.js';

export const MANIFEST = 'map.json';
export const PLACES = 'places.json';
const CHECKSUMS = 'checksums.json';
const PARTS = [MANIFEST, PLACES, 'graph', 'tiles', 'road-tree.bin', 'road-spots.bin'];

export const readJson = async (folder, name) =>
  JSON.parse(await readFile(path.join(folder, name), 'utf8'));

export const readManifest = (folder) => readJson(folder, MANIFEST);

/** Adds a file's bytes to a hash, and returns the hash. */
export async function hashFile(file, hash = createHash('sha256')) {
  for await (const chunk of createReadStream(file, { highWaterMark: 2 ** 18 })) hash.update(chunk);
  return hash;
}

const checksumOf = async (folder, name) =>
  (await hashFile(path.join(folder, name))).digest('hex').slice(0, 16);

async function filesIn(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => path.relative(folder, path.join(parentPath, name)));
}

export async function writeChecksums(folder) {
  const checksums = {};
  for (const name of await filesIn(folder)) checksums[name] = await checksumOf(folder, name);
  await writeFile(path.join(folder, CHECKSUMS), JSON.stringify(checksums));
}

/** As `findDamage`, but quick enough for every request, since it opens no file. */
export function findMissingPart(folder) {
  if (!existsSync(folder)) return 'the folder is missing';
  const part = PARTS.find((name) => !existsSync(path.join(folder, name)));
  return part && `${part} is missing`;
}

const describeFailure = (name) => (error) =>
  `${name} ${{ ENOENT: 'is missing', undefined: 'is damaged' }[error.code] ?? `cannot be read (${error.code})`}`;

async function findChangedFile(folder) {
  for (const [name, expected] of Object.entries(await readJson(folder, CHECKSUMS))) {
    const damage = await checksumOf(folder, name).then(
      (actual) => actual !== expected && `${name} is damaged`,
      describeFailure(name),
    );
    if (damage) return damage;
  }
  return undefined;
}

/** A folder from release 0.1 has no checksums, so it shows only gross damage. */
async function findUnreadablePart(folder) {
  if ((await filesIn(path.join(folder, 'graph'))).length === 0) return 'graph is empty';
  for (const name of [MANIFEST, PLACES]) {
    const damage = await readJson(folder, name).then(() => undefined, describeFailure(name));
    if (damage) return damage;
  }
  return RoadIndex.load(folder).then(() => undefined, describeFailure('the road index'));
}

/** What is wrong with a map's folder, such as "graph is missing", or undefined if it is whole. */
export async function findDamage(folder) {
  const missing = findMissingPart(folder);
  if (missing) return missing;
  return existsSync(path.join(folder, CHECKSUMS))
    ? findChangedFile(folder).catch(describeFailure(CHECKSUMS))
    : findUnreadablePart(folder).catch(describeFailure('graph'));
}
