// The words for each kind of place, in every language of the iD editor's tagging schema.
import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

const SCHEMA = path.dirname(
  createRequire(import.meta.url).resolve('@openstreetmap/id-tagging-schema/dist/presets.min.json'),
);
const SOUGHT = new Set(
  `amenity shop tourism leisure aeroway office craft healthcare historic club public_transport
  railway highway`.split(/\s+/),
);

// In some languages the everyday word for a station is found only with its building.
const TRAIN_STATIONS = ['railway/station', 'building/train_station'];

const readJson = async (...names) =>
  JSON.parse(await readFile(path.join(SCHEMA, ...names), 'utf8'));

/** A preset's tags as the `types` that places have. */
function typesOf(id, tags) {
  if (TRAIN_STATIONS.includes(id)) return ['station', 'train'];
  return Object.entries(tags).map(([key, value]) => (['yes', '*'].includes(value) ? key : value));
}

async function readKinds() {
  const kinds = new Map();
  for (const [id, { tags, geometry }] of Object.entries(await readJson('presets.min.json'))) {
    const isSpot = geometry.includes('point') || geometry.includes('vertex');
    if (TRAIN_STATIONS.includes(id) || (isSpot && SOUGHT.has(id.split('/')[0])))
      kinds.set(id, { types: typesOf(id, tags), wordings: [] });
  }
  const files = await readdir(path.join(SCHEMA, 'translations'));
  for (const file of files.filter((name) => name.endsWith('.min.json'))) {
    const [language] = Object.values(await readJson('translations', file));
    for (const [id, wording] of Object.entries(language.presets?.presets ?? {})) {
      kinds.get(id)?.wordings.push(wording);
    }
  }
  return [...kinds.values()];
}

let reading;

/** Resolves to `{types, wordings}` for each kind. A wording is a language's `{name, aliases, terms}`. */
export const kindWords = () => (reading ??= readKinds());
