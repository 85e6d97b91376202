import { open } from 'node:fs/promises';
import { Refusal } from '../../../refusal.js';

const DOWNLOAD = 'Download the extract as .osm.pbf, for example from download.geofabrik.de.';
const convert = (suffix) =>
  `Download the .osm.pbf version, or convert it: osmium cat map${suffix} -o map.osm.pbf`;

// What people pick by mistake, known by how the file starts.
const WRONG_FORMATS = [
  [/^$/, `is empty. ${DOWNLOAD}`],
  [/<!doctype html|<html/i, `is a web page, which a failed download leaves behind. ${DOWNLOAD}`],
  [/<\?xml|<osm/, `is XML, not PBF. ${convert('.osm')}`],
  [/^BZh/, `is compressed with bzip2, not PBF. ${convert('.osm.bz2')}`],
  [/^.\x8b/s, `is compressed with gzip, not PBF. ${convert('.osm.gz')}`],
  [/^PK/, `is a zip archive, perhaps of shapefiles. ${DOWNLOAD}`],
  [/^.{4}o5m2/s, `is in the o5m format. ${convert('.o5m')}`],
  [/^\W*[{[]/, 'is JSON. GeoJSON is for the area; the map is an OpenStreetMap .osm.pbf extract.'],
  [/^/, `is not an OpenStreetMap PBF file. ${DOWNLOAD}`],
];

export const badMap = (file, problem) => new Refusal(400, 'bad_map', `The map ${file} ${problem}`);

async function readStart(file) {
  let handle;
  try {
    handle = await open(file);
    const { buffer, bytesRead } = await handle.read(Buffer.alloc(256), 0, 256, 0);
    return buffer.toString('latin1', 0, bytesRead);
  } catch (error) {
    const causes = { ENOENT: 'does not exist', EISDIR: 'is a folder' };
    const cause = causes[error.code] ?? `cannot be read (${error.code})`;
    throw badMap(file, `${cause}. Give the path of an .osm.pbf file.`);
  } finally {
    await handle?.close();
  }
}

/** Refuses, with the cause and the remedy, a file that is no PBF extract. */
export async function checkFile(file) {
  const start = await readStart(file);
  if (!start.slice(0, 32).includes('OSMHeader')) {
    throw badMap(file, WRONG_FORMATS.find(([pattern]) => pattern.test(start))[1]);
  }
}
