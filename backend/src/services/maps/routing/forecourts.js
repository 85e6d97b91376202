import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { walkLine } from '../geometry.js';
import { centreOf, elementsOf, polygonsOf } from '../osm/shapes.js';
import { indexByPosition } from '../places/nearby.js';

// At airports, stations and hospitals, cars stop on decks and under roofs, which a map shows as
// bridges and tunnels.

const FILE = 'forecourts.json';
const STEP_KM = 0.05;
const FORECOURT_METRES = 100;

/** The largest class of such a road. By a station, a larger one is a flyover or an underpass. */
function largestRoadAt({ aeroway, railway, amenity, building }) {
  if (aeroway === 'terminal') return 'trunk';
  const isStation = railway === 'station' || building === 'train_station';
  return isStation || [amenity, building].includes('hospital') ? 'unclassified' : undefined;
}

/** Saves the middle and the outline of each such place. */
export function writeForecourts(folder, extract) {
  const spots = [];
  for (const element of elementsOf(extract)) {
    const roadClass = largestRoadAt(element.tags);
    const centre = roadClass && centreOf(extract, element);
    if (!centre) continue;
    spots.push({ ...centre, roadClass });
    for (const [outline] of element.type === 'node' ? [] : polygonsOf(extract, element)) {
      walkLine(outline, STEP_KM, (lng, lat) => spots.push({ lat, lng, roadClass }));
    }
  }
  return writeFile(path.join(folder, FILE), JSON.stringify(spots));
}

/** Returns a function that lists those classes for a point. A map of format 5 knows of none. */
export async function readForecourts(folder) {
  const file = path.join(folder, FILE);
  const spotsNear = indexByPosition(existsSync(file) ? JSON.parse(await readFile(file)) : []);
  return (point) => [...new Set(spotsNear(point, FORECOURT_METRES).map((it) => it.roadClass))];
}
