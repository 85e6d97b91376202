import { TOWN, writeTinyTown } from './tinyTown.js';

const { at, corners } = TOWN;

/** Takes metres east and north, by turns. */
const line = (...metres) =>
  metres.flatMap((east, i) => (i % 2 === 0 ? [at(east, metres[i + 1])] : []));

const street = (tags) => ({ highway: 'residential', maxspeed: '30', ...tags });
const CLOSED_AT_NIGHT = { 'motorcar:conditional': 'no @ (22:00-06:00)' };

/** Two one-way roads, 40 m apart. The southern one leads west, and the northern one east. */
function addDividedRoad(draft, west) {
  const tags = street({ oneway: 'yes', name: 'Long Road' });
  const east = west + 2000;
  draft.addWay(line(east, 0, east, -600, west, -600, west, 0), tags);
  draft.addWay(line(west + 250, 0, west + 250, -560, east - 250, -560, east - 250, 0), tags);
}

function addKerbs(draft) {
  draft.addWay(line(2000, 1000, 2020, 1050, 2230, 1050, 2250, 1000), street({ name: 'Back Lane' }));
  draft.addNode(at(2120, 1040), { 'addr:housenumber': '13', 'addr:street': 'Station Street' });

  const deck = { highway: 'primary', oneway: 'yes', bridge: 'yes' };
  draft.addWay(line(1000, 0, 1000, -400, 1250, -400, 1250, 0), deck);
  draft.addWay(corners(1050, -480, 1200, -420), { aeroway: 'terminal', name: 'Terminal 1' });

  const porch = { highway: 'service', tunnel: 'building_passage' };
  draft.addWay(line(2000, 0, 2000, -200, 2250, -200, 2250, 0), porch);
  draft.addNode(at(2125, -215), { amenity: 'hospital', name: 'South Clinic' });

  draft.addWay(line(3000, 0, 3000, -200, 3250, -200, 3250, 0), deck);
  draft.addNode(at(3125, -215), { railway: 'station', name: 'Flyover Halt' });

  const flyover = { highway: 'primary', bridge: 'yes', maxspeed: '70' };
  draft.addWay(line(4000, 1000, 4125, 1100, 4125, 2900, 4000, 3000), flyover);

  addDividedRoad(draft, 5000);
  addDividedRoad(draft, 8000);
  draft.addWay(line(8300, -580, 9700, -580), { waterway: 'canal' });
}

function addChoices(draft) {
  const ring = (west, maxspeed) =>
    draft.addWay(line(west, 4000, west, 4600, west + 4000, 4600, west + 4000, 4000), {
      highway: 'primary',
      maxspeed,
    });
  ring(0, '45');
  ring(5000, '100');

  const shortCut = (west, tags) => draft.addWay(line(west, 2000, west + 1000, 3000), street(tags));
  shortCut(10_000, CLOSED_AT_NIGHT);
  draft.addWay(line(13_000, 4000, 13_000, 4300), street(CLOSED_AT_NIGHT));
  draft.addWay(line(13_000, 4300, 13_000, 4800), street());
  shortCut(12_000, { toll: 'yes' });
  shortCut(14_000, { motor_vehicle: 'no', psv: 'yes' });

  draft.addWay(line(12_000, 0, 12_000, -1000), street({ toll: 'yes' }));
  draft.addWay(line(12_000, -1500, 12_000, -1000, 15_000, -1000, 15_000, 0), street());
  draft.addWay(line(11_000, 0, 11_000, -1000), street({ toll: 'yes' }));
}

/** The tiny town, with the roads that make it hard to choose a kerb or a route. */
export const writeAwkwardTown = (file) =>
  writeTinyTown(file, (draft) => {
    addKerbs(draft);
    addChoices(draft);
  });
