import CheapRuler from 'cheap-ruler';
import { sort, sum } from 'd3-array';
import MiniSearch from 'minisearch';
import { boundsOf } from '../maps/geometry.js';
import { findBoundaries } from '../maps/osm/boundaries.js';
import { checkFile } from '../maps/osm/checkFile.js';
import { wordsOf } from '../maps/places/words.js';
import { areaOf } from './area.js';
import { badArea } from './badArea.js';

const MOST_NAMES_LISTED = 30;
const CUT_OFF = 'runs past the edge of the extract';

function describeExtent(polygons) {
  const [west, south, east, north] = boundsOf(polygons.flat(2));
  const [lat, lng] = [(south + north) / 2, (west + east) / 2];
  const km2 = sum(polygons, (polygon) => new CheapRuler(lat).area(polygon));
  return `${km2.toFixed(km2 < 10 ? 1 : 0)} km² around ${lat.toFixed(3)}, ${lng.toFixed(3)}`;
}

function describe({ id, tags, polygons }) {
  const kind = tags.admin_level
    ? `administrative level ${tags.admin_level}`
    : (tags.place ?? tags.boundary).replaceAll('_', ' ');
  return `  --area ${id}  ${tags.name}, ${kind}, ${polygons ? describeExtent(polygons) : CUT_OFF}`;
}

function suggestAmong(names, typed) {
  if (names.length === 0) return 'The map has no boundaries. Give a GeoJSON or KML file instead.';
  const index = new MiniSearch({ fields: ['id'], tokenize: wordsOf });
  index.addAll(names.map((id) => ({ id })));
  const similar = index.search(typed, { fuzzy: 0.3, prefix: true }).map(({ id }) => id);
  const listed = similar.length > 0 ? similar : sort(names);
  const unlisted = listed.length - MOST_NAMES_LISTED;
  return [
    similar.length > 0 ? 'These are similar:' : 'It has these:',
    ...listed.slice(0, MOST_NAMES_LISTED).map((name) => `  ${name}`),
    ...(unlisted > 0 ? [`  and ${unlisted} more`] : []),
  ].join('\n');
}

/** The one boundary of that name in an extract, as `{ area, name, description }`. */
export async function areaNamed(name, mapFile, onProgress) {
  await checkFile(mapFile);
  const report = (fraction) => onProgress?.({ step: 'Looking for the boundary', fraction });
  const { matches, otherNames } = await findBoundaries(mapFile, name, report);
  report(1);
  if (matches.length === 0) {
    const advice = suggestAmong(otherNames, name);
    throw badArea(`“${name}” is neither a file nor a boundary on this map. ${advice}`);
  }
  if (matches.length > 1) {
    const choices = matches.map(describe).join('\n');
    throw badArea(`“${name}” names ${matches.length} boundaries. Choose one:\n${choices}`);
  }
  const [{ tags, polygons }] = matches;
  if (!polygons) {
    throw badArea(`${tags.name} ${CUT_OFF}. Use a larger extract, or give a GeoJSON or KML file.`);
  }
  return {
    area: areaOf({ type: 'MultiPolygon', coordinates: polygons }),
    name: tags.name,
    description: `${tags.name}, ${describeExtent(polygons)}`,
  };
}
