// The demo in the user's own town. It has the same shape as GOTHENBURG.
import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { least, min, sort, sum } from 'd3-array';
import { metresBetween } from '../../../common/routeLine.js';
import { badArea } from '../services/coops/badArea.js';
import { nullIfNoRoute, planRoute } from '../services/fares/plannedRoute.js';
import { areaContains } from '../services/maps/geometry.js';
import { SCRIPTED_DRIVERS } from './people.js';

const MOST_LANDMARKS = 40;
const MOST_PLACES_CONSIDERED = 2000;
/** Well over the shortest trip that can be quoted. */
const LANDMARKS_APART_METRES = 350;
const MAX_NAME_LENGTH = 40;

/** An even sample of the list, so that a town's busy parts get the most. */
const sampleOf = (items, count) =>
  items.filter((_, i) => i % Math.ceil(items.length / count) === 0);

/** Well-known places first, then other places and streets. */
function spreadOver(area, places) {
  const named = places.filter(({ kind }) => kind === 'place' || kind === 'street');
  const inArea = named.filter((place) => areaContains(area, place));
  const spread = [];
  const ranked = sort(sampleOf(inArea, MOST_PLACES_CONSIDERED), (place) => !place.prominent);
  for (const { label, lat, lng } of ranked) {
    const isApart = (other) => metresBetween(other, { lat, lng }) > LANDMARKS_APART_METRES;
    if (spread.length < MOST_LANDMARKS && spread.every(isApart)) spread.push({ label, lat, lng });
  }
  return spread;
}

/** Each next stand is the landmark that most shortens the way to them all; the first is central. */
function chooseStands(landmarks, count) {
  const stands = [];
  const totalWith = (stand) =>
    sum(landmarks, (place) => min([stand, ...stands], (it) => metresBetween(it, place)));
  while (stands.length < count) stands.push(least(landmarks, totalWith));
  return stands;
}

/** Leaves out summits and islands. The centre may be one of them, so a few hubs are tried. */
async function connectedByRoad(ctx, coop, places) {
  const canDrive = (from, to) => planRoute(ctx, coop, from, to).catch(nullIfNoRoute);
  let best = [];
  for (const hub of chooseStands(places, Math.min(places.length, 4))) {
    const reached = await Promise.all(
      places.map(async (it) => it === hub || ((await canDrive(hub, it)) && canDrive(it, hub))),
    );
    const connected = places.filter((_, i) => reached[i]);
    if (connected.length > best.length) best = connected;
    if (best.length > places.length / 2) break;
  }
  return best;
}

async function findLayout(ctx, coop) {
  const area = coop.areaPolygon;
  const places = await (await ctx.coops.mapOf(coop)).places();
  const landmarks = await connectedByRoad(ctx, coop, spreadOver(area, places));
  if (landmarks.length < 2) {
    throw badArea('has too few named streets and places for the demo’s trips. Give a larger one.');
  }
  const [riderStart, ...stands] = chooseStands(landmarks, 1 + SCRIPTED_DRIVERS.length);
  // One car waits near the rider, however large the area is.
  const [, nearby] = sort(landmarks, (landmark) => metresBetween(landmark, riderStart));
  return { area, landmarks, riderStart, driverStart: nearby, stands: [nearby, ...stands] };
}

/** The map knows no currency or fares, so these are examples. The clock is this computer's. */
export function ownTown({ name, area, mapFile, reachKm }) {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const id = createHash('sha256').update(JSON.stringify(area)).digest('hex').slice(0, 8);
  return {
    name,
    dataFolder: join('demo-towns', id),
    coop: {
      name: `${[...name].slice(0, MAX_NAME_LENGTH).join('')} Ride Co-op`,
      country: 'DE',
      currency: 'EUR',
      timezone: timeZone?.includes('/') ? timeZone : 'UTC',
      rates: { baseFare: 300, perKm: 150, perMin: 30, minFare: 600, cancelFee: 400 },
      area,
    },
    withExtract: (work) => work({ mapFile, reachKm }),
    findLayout,
  };
}
