// What follows --area: the path of a file, or the name of a boundary on the map.
import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { parse } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { parseArea } from './area.js';
import { areaNamed } from './areaByName.js';
import { MAX_AREA_BYTES, checkAreaFormat } from './areaFormats.js';
import { badArea } from './badArea.js';

// A slash or a dot alone proves nothing: "Biel/Bienne" and "St.Gallen" are names.
const LOOKS_LIKE_PATH = /^[./~]|\.(\w*json|km[lz]|shp|gpkg|gpx|zip|xml|txt|pbf)$/i;

async function readAreaFile(file) {
  try {
    checkAreaFormat(await buffer(createReadStream(file, { end: 31 })), file);
    if ((await stat(file)).size > MAX_AREA_BYTES) {
      throw badArea(`file is over ${MAX_AREA_BYTES / 1e6} MB. Simplify it at mapshaper.org.`);
    }
    return parseArea(await readFile(file));
  } catch (error) {
    if (!error.syscall) throw error;
    const causes = { ENOENT: 'does not exist', EISDIR: 'is a folder' };
    const cause = causes[error.code] ?? `cannot be read (${error.code})`;
    throw badArea(`${file} ${cause}. Give a GeoJSON or KML file, or the name of a boundary.`);
  }
}

/** Returns `{ area, name }`, and for a boundary also a `description` by which to recognise it. */
export async function resolveArea(typed, mapFile, onProgress) {
  const isFile = (await stat(typed).catch(() => undefined))?.isFile();
  if (isFile || LOOKS_LIKE_PATH.test(typed))
    return { area: await readAreaFile(typed), name: parse(typed).name };
  if (mapFile) return areaNamed(typed.trim(), mapFile, onProgress);
  throw badArea(`“${typed}” is no file. To take the boundary of that name, add --map FILE.`);
}
