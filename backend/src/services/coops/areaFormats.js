// Tells an area file's format by how it starts, since people rename files.
import { unzipSync } from 'fflate';
import { featuresOfKml } from './areaKml.js';
import { DRAW_IT, badArea } from './badArea.js';

/** Ten times what the largest outline that is allowed takes. */
export const MAX_AREA_BYTES = 100e6;

const BY_NAME = 'For a municipality, its name is enough: --area "Name".';
const SHAPEFILE =
  'is a shapefile. Drop its .shp, .prj and .dbf files, or their zip, on mapshaper.org, enter ' +
  `“proj wgs84” in the console there, and export as GeoJSON. ${BY_NAME}`;
const GEOPACKAGE =
  'is a GeoPackage. Open it in QGIS, choose Export → Save Features As on the layer, and pick ' +
  `GeoJSON and EPSG:4326. ${BY_NAME}`;

// What people pick by mistake.
const WRONG_FORMATS = [
  [(start) => start.startsWith('\0\0\x27\x0a'), SHAPEFILE],
  [(start) => /^(GEOGCS|PROJCS)\[/.test(start), SHAPEFILE],
  [(_, name) => /\.(dbf|cpg)$/i.test(name), SHAPEFILE],
  [(start) => start.startsWith('SQLite format 3'), GEOPACKAGE],
  [
    (start) => start.includes('OSMHeader'),
    `is an OpenStreetMap extract, which belongs after --map. ${BY_NAME}`,
  ],
];

/** Refuses a file that is known not to be GeoJSON or KML, given its first bytes. */
export function checkAreaFormat(firstBytes, name) {
  const start = firstBytes.toString('latin1', 0, 32);
  const [, problem] = WRONG_FORMATS.find(([matches]) => matches(start, name)) ?? [];
  if (problem) throw badArea(`file ${problem}`);
}

/** A KMZ file is a zip archive with a KML file in it. */
function unpackKml(bytes) {
  const names = [];
  const isKml = ({ name, originalSize }) => {
    names.push(name);
    return /\.kml$/i.test(name) && !name.startsWith('__MACOSX') && originalSize <= MAX_AREA_BYTES;
  };
  let files;
  try {
    files = Object.values(unzipSync(bytes, { filter: isKml }));
  } catch {
    throw badArea('file is a zip archive that is cut short or damaged. Export it again.');
  }
  if (files.length === 1) return files[0];
  if (names.some((name) => /\.shp$/i.test(name))) throw badArea(`file ${SHAPEFILE}`);
  if (names.some((name) => /\.gpkg$/i.test(name))) throw badArea(`file ${GEOPACKAGE}`);
  throw badArea('file is a zip archive. Unpack it, and give the GeoJSON or KML file in it.');
}

/** The GeoJSON that the bytes of a GeoJSON, KML or KMZ file amount to. */
export function decodeAreaFile(bytes) {
  checkAreaFormat(bytes);
  const isZip = bytes.toString('latin1', 0, 2) === 'PK';
  const text = new TextDecoder().decode(isZip ? unpackKml(bytes) : bytes).trim();
  if (!text) throw badArea(`file is empty. ${DRAW_IT}`);
  if (text.includes('\0')) throw badArea('file is not UTF-8 text. Save it as UTF-8.');
  if (text.startsWith('<')) return featuresOfKml(text);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw badArea(`file is not valid JSON (${error.message}). ${DRAW_IT}`);
  }
}
