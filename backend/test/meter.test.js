import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { cumsum } from 'd3-array';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  DRIVE_START,
  seededRandom,
  shifted,
  simulateDrive,
  simulatePings,
} from '../../bench/support/drive.js';
import { FAULTS } from '../../bench/support/faults.js';
import { measureLine, pointAt } from '../../common/routeLine.js';
import { HOUR, MINUTE } from '../../common/rules.js';
import { meterTrip } from '../src/services/fares/meter/index.js';
import { importMap, openMap } from '../src/services/maps/index.js';
import { TOWN, writeTinyTown } from './support/tinyTown.js';

/** A road south of the town that goes out for 1 km and comes back, `width` metres farther east. */
const hairpin = (east, width) => [
  [east, 0],
  [east, -1000],
  [east + width, -1000],
  [east + width, -100],
];
const [TIGHT_HAIRPIN, WIDE_HAIRPIN] = [hairpin(5000, 8), hairpin(7000, 30)];
/** Two carriageways 14 m apart, joined at their southern end. */
const DUAL_ROAD = [...hairpin(9000, 14), [9250, 0]];

function addOutskirts(draft) {
  const addRoad = (corners, tags) =>
    draft.addWay(
      corners.map((corner) => TOWN.at(...corner)),
      { highway: 'residential', ...tags },
    );
  addRoad(TIGHT_HAIRPIN);
  addRoad(WIDE_HAIRPIN);
  addRoad(DUAL_ROAD, { oneway: 'yes' });
}

let folder;
let map;

beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'meter-'));
  const file = path.join(folder, 'town.osm.pbf');
  await writeTinyTown(file, addOutskirts);
  map = await openMap(folder, (await importMap({ file, mapsDir: folder })).id);
});

afterAll(async () => {
  map.close();
  await rm(folder, { recursive: true });
});

const FIVE_KM = [
  [1000, 1000],
  [3000, 1000],
  [3000, 2000],
  [5000, 2000],
];

/** Drives through corners given as metres east and north. */
function trip(corners = FIVE_KM, { seed = 1, ...options } = {}) {
  const random = seededRandom(seed);
  const line = measureLine(corners.map((corner) => TOWN.at(...corner)));
  const drive = simulateDrive(line, random, options);
  const pings = simulatePings(drive, random, options);
  const [pickup, drop] = [line.points[0], line.points.at(-1)];
  return {
    pings,
    km: line.length / 1000,
    ends: { pickup, drop, startedAt: DRIVE_START, completedAt: drive.endsAt },
    outside: (from, to) =>
      pings.filter(({ ts }) => drive.at(ts).along < from || drive.at(ts).along > to),
  };
}

const moved = (pings, first, count, north) =>
  pings.map((ping, i) =>
    i >= first && i < first + count ? { ...ping, ...shifted(ping, 0, north) } : ping,
  );

async function expectKm(km, pings, ends, share = 0.01) {
  const metered = await meterTrip(map, pings, ends);
  expect(metered).toBeGreaterThan(km * (1 - share));
  expect(metered).toBeLessThan(km * (1 + share));
}

describe('a 5 km trip is metered within 1%', () => {
  test.each([
    ['under open sky', {}],
    ['between tall buildings', { noise: 12 }],
    ['from positions alone', { readings: [] }],
    ['with a ping a second', { everyMs: 1000 }],
    ['with a ping every 15 s', { everyMs: 15_000 }],
    ['with a ping a minute', { everyMs: MINUTE }],
  ])('%s', async (_, options) => {
    for (const seed of [1, 2, 3]) await expectKm(5, trip(FIVE_KM, { seed, ...options }).pings);
  });

  const { pings } = trip();

  test.each([
    ['a first ping at 0, 0', [{ lat: 0, lng: 0, ts: DRIVE_START - 1000 }, ...pings]],
    ['a stale first ping across town', [{ ...TOWN.at(9000, 0), ts: DRIVE_START - 4000 }, ...pings]],
    ['a last ping that strays', moved(pings, pings.length - 1, 1, 200)],
    ['three pings 23 km away', moved(pings, 40, 3, 23_000)],
    ['three pings on the next street', moved(pings, 20, 3, 250)],
    ['two minutes of pings 23 km away', moved(pings, 10, 30, 23_000)],
    ['a small leap inside a large one', moved(moved(pings, 20, 2, 150), 21, 3, 23_000)],
    [
      'guesses from masts',
      moved(pings, 20, 20, 400).map((ping, i) =>
        i >= 20 && i < 40 ? { ...ping, accuracy: 900 } : ping,
      ),
    ],
    ['broken pings', [...pings, { lat: NaN, lng: 9, ts: 1 }, { lat: 95, lng: 9, ts: 2 }, {}]],
    ['null readings', pings.map((ping) => ({ ...ping, accuracy: null, speed: null }))],
  ])('with %s', (_, spoiled) => expectKm(5, spoiled));
});

test('late, repeated and batched pings are metered as if in order', async () => {
  const { pings } = trip();
  const [a, b, c, d, ...rest] = pings;
  const jumbled = [a, b, d, c, d, ...rest.slice(10), ...rest.slice(0, 10)];
  expect(await meterTrip(map, jumbled)).toBe(await meterTrip(map, pings));
});

describe('five minutes parked, with 5 m of noise, add under 30 m', () => {
  const seeds = Array.from({ length: 20 }, (_, i) => i + 1);
  const driftAt = (spot, seed, from) => {
    const random = seededRandom(seed);
    return Array.from({ length: 75 }, (_, i) => ({
      ...shifted(spot, 5 * random.normal(), 5 * random.normal()),
      ts: from + 4000 * (i + 1),
    }));
  };

  test.each([
    ['on a street', [1100, 1000]],
    ['at a crossing', [1000, 1000]],
    ['far from any road', [1125, 1125]],
  ])('%s', async (_, spot) => {
    for (const seed of seeds) {
      expect(await meterTrip(map, driftAt(TOWN.at(...spot), seed, 0))).toBeLessThan(0.03);
    }
  });

  test('in the middle of a trip', async () => {
    const { pings } = trip();
    const plain = await meterTrip(map, pings);
    const later = pings.slice(31).map((ping) => ({ ...ping, ts: ping.ts + 5 * MINUTE }));
    for (const seed of seeds) {
      const parked = [...pings.slice(0, 31), ...driftAt(pings[30], seed, pings[30].ts), ...later];
      expect(Math.abs((await meterTrip(map, parked)) - plain)).toBeLessThan(0.03);
    }
  });
});

test('half an hour parked between tall buildings adds little', async () => {
  const city = { noise: 12, readings: ['accuracy'], parkedSeconds: 1800 };
  for (const seed of [1, 2, 3]) await expectKm(5, trip(FIVE_KM, { seed, ...city }).pings);
});

test('a flood of pings in no time gives no figure', async () => {
  const flood = Array.from({ length: 50_000 }, (_, i) => ({ ...TOWN.at(i % 7, 0), ts: i / 100 }));
  expect(await meterTrip(map, flood)).toBeNull();
});

test('a crawl through a jam is not taken for drift', async () => {
  const { pings } = trip(FIVE_KM, { everyMs: 400 });
  await expectKm(
    5,
    pings.map((ping, i) => ({ lat: ping.lat, lng: ping.lng, ts: 4000 * i })),
  );
});

test('a lap of the block and a turn in the street are driven, so they count', async () => {
  const { pings, km } = trip([
    [0, 0],
    [1000, 0],
    [1000, 250],
    [750, 250],
    [750, 0],
    [2100, 0],
    [1500, 0],
    [1500, 1000],
  ]);
  await expectKm(km, pings);
});

test('a gap round two corners is bridged by road', () => expectKm(5, trip().outside(1700, 3300)));

test('a gap is not bridged by a road that there was no time to drive', async () => {
  const across = [0, 1, 2, 8, 9, 10].map((step) => ({
    ...TOWN.at(1125, 1000 + 25 * step),
    ts: 4000 * step,
  }));
  await expectKm(0.25, across, undefined, 0.05);
});

test.each([
  [
    'cuts across the blocks',
    [
      [0, 0],
      [1000, 0],
      [2500, 1000],
      [4000, 1000],
    ],
  ],
  [
    'leaves the map',
    [
      [2000, 1000],
      [0, 1000],
      [-1500, 1000],
      [-1500, 2000],
    ],
  ],
  [
    'is nowhere on the map',
    [
      [0, 9000],
      [2000, 9000],
      [2000, 11_000],
    ],
  ],
])('where a road %s, the track itself counts', async (_, corners) => {
  const { pings, km } = trip(corners);
  await expectKm(km, pings, undefined, 0.015);
});

test('a trip of over four hours and 200 km is metered whole', async () => {
  const corners = Array.from({ length: 12 }, (_, row) =>
    (row % 2 ? [20_000, 0] : [0, 20_000]).map((east) => [east, 250 * row]),
  ).flat();
  const { pings, km, ends } = trip(corners);
  expect(ends.completedAt - ends.startedAt).toBeGreaterThan(4 * HOUR);
  expect(km).toBeGreaterThan(200);
  await expectKm(km, pings, ends, 0.002);
});

describe('a phone that is silent', () => {
  const { pings, ends, outside } = trip();

  test('at the start is metered from the pickup', () => expectKm(5, outside(0, 1200), ends));

  test('at the end is metered to the drop-off', () => expectKm(5, outside(3800, 5001), ends));

  test('for too short a time to reach the drop-off is not charged for it', () => {
    const driven = outside(2000, 5001);
    return expectKm(2, driven, { ...ends, completedAt: driven.at(-1).ts + 30_000 }, 0.04);
  });

  test('at the drop-off until a late Complete is metered as usual', () =>
    expectKm(5, pings, { ...ends, completedAt: ends.completedAt + HOUR }));

  test.each([
    ['throughout', []],
    ['but for two pings', [pings[0], pings.at(-1)]],
    ['after the first few pings', pings.slice(0, 6)],
    ['but for the first and last few', outside(200, 4800)],
  ])('%s gives no figure', async (_, few) => expect(await meterTrip(map, few, ends)).toBeNull());
});

describe('a GPS that sticks, and comes back only at the drop-off,', () => {
  const { pings, ends, outside } = trip();
  function stuckFrom(metres, pingsAtDrop) {
    const { lat, lng, ts } = outside(metres, 5001).at(-1);
    return pings.map((ping, i) => {
      if (i >= pings.length - pingsAtDrop) return { ...ping, ...ends.drop };
      return ping.ts > ts ? { ...ping, lat, lng, speed: 0 } : ping;
    });
  }

  test.each([1, 2, 5])('for %i pings, is metered to there', (count) =>
    expectKm(5, stuckFrom(3200, count), ends, 0.02),
  );

  test('having stuck at the pickup, gives no figure', async () =>
    expect(await meterTrip(map, stuckFrom(30, 2), ends)).toBeNull());
});

test('a wild last fix adds nothing to a trip that is metered as far as the car', async () => {
  const { ends, outside } = trip();
  const driven = outside(2000, 5001);
  const wild = moved(driven, driven.length - 1, 1, 900);
  const car = wild.at(-1);
  await expectKm(1.95, wild, { ...ends, car, completedAt: car.ts }, 0.04);
});

test('a fast turn just after the start or before the end is not taken for a leap', async () => {
  const corners = [
    [1000, 1080],
    [1000, 1000],
    [2000, 1000],
    [2000, 1080],
  ];
  const line = measureLine(corners.map((corner) => TOWN.at(...corner)));
  const pings = Array.from({ length: 16 }, (_, n) => {
    const { lat, lng } = pointAt(line, (line.length * n) / 15);
    return { lat, lng, ts: DRIVE_START + 4000 * n };
  });
  expect(await meterTrip(map, pings)).toBeCloseTo(1.16, 2);
});

/** Exact fixes of a car that keeps one `speed`, in metres a second, through the corners. */
function steadyTrip(corners, { speed, seconds = 4 }) {
  const line = measureLine(corners.map((corner) => TOWN.at(...corner)));
  const count = Math.ceil(line.length / speed / seconds) + 1;
  const pings = Array.from({ length: count }, (_, n) => {
    const { lat, lng } = pointAt(line, n * speed * seconds);
    return { lat, lng, ts: DRIVE_START + 1000 * seconds * n };
  });
  const [pickup, drop] = [pings[0], pings.at(-1)];
  const ends = { pickup, drop, startedAt: pickup.ts, completedAt: drop.ts };
  return { pings, ends, km: line.length / 1000 };
}

test.each(Object.keys(FAULTS))('the fault %s costs under 2% of a trip', async (fault) => {
  const { pings, ends } = trip(FIVE_KM, { readings: [] });
  await expectKm(5, FAULTS[fault](pings), ends, 0.02);
});

test.each(['frozen-end', 'gap-end', 'gap-start'])(
  '%s is charged no more than the car had time to drive',
  async (fault) => {
    const { pings, ends } = steadyTrip(FIVE_KM.slice(0, 2), { speed: 10 });
    // The hidden part is a minute's drive, but the only road that the map knows is 5 km long.
    const longWayRound = {
      valhalla: async (action, request) =>
        action === 'route'
          ? { trip: { summary: { length: 5, time: 400 } } }
          : map.valhalla(action, request),
    };
    const km = await meterTrip(longWayRound, FAULTS[fault](pings), ends);
    expect(km).toBeCloseTo(2, 1);
  },
);

test('a parked car whose GPS repeats itself and then leaps is not charged for the leap', async () => {
  const { pings } = steadyTrip(FIVE_KM.slice(0, 2), { speed: 10 });
  const parked = Array.from({ length: 30 }, (_, n) => ({
    ...pings[25],
    ts: pings[25].ts + 4000 * n,
  }));
  const later = pings.slice(26).map((ping) => ({ ...ping, ts: ping.ts + 29 * 4000 }));
  await expectKm(2, moved([...pings.slice(0, 25), ...parked, ...later], 53, 3, 500));
  await expectKm(1, moved([...pings.slice(0, 25), ...parked], 54, 1, 500));
});

test('a slow turn in a yard counts when the GPS is steady', async () => {
  const street = steadyTrip(
    [
      [1000, 1000],
      [1600, 1000],
    ],
    { speed: 10 },
  ).pings;
  const yard = steadyTrip(
    [
      [1600, 1000],
      [1640, 1000],
      [1640, 1030],
      [1610, 1030],
      [1610, 1000],
    ],
    { speed: 1.25 },
  ).pings;
  const back = steadyTrip(
    [
      [1610, 1000],
      [1010, 1000],
    ],
    { speed: 10 },
  ).pings;
  const pings = [...street, ...yard.slice(1), ...back.slice(1)];
  await expectKm(
    1.33,
    pings.map((ping, n) => ({ ...ping, ts: 4000 * n })),
    undefined,
    0.015,
  );
});

test('a turn back between pings 15 s apart counts', async () => {
  const { pings, km } = steadyTrip(
    [
      [1000, 1000],
      [2410, 1000],
      [1000, 1000],
    ],
    { speed: 10, seconds: 15 },
  );
  await expectKm(km, pings, undefined, 0.015);
});

test('a steady GPS that wanders while the car waits at either end adds little', async () => {
  const wander = (east) =>
    [0, 0, 0, 0, 6, 12, 18, 18, 18, 18, 12, 6, 0, 0, 0, 0].map((north) =>
      TOWN.at(east, 1000 + north),
    );
  const { pings } = steadyTrip(FIVE_KM.slice(0, 2), { speed: 10 });
  const whole = [...wander(1000), ...pings, ...wander(3000)];
  await expectKm(
    2,
    whole.map((ping, n) => ({ ...ping, ts: 4000 * n })),
    undefined,
    0.005,
  );
});

/** Exact fixes 15 s apart, of a car that covers the metres of each step along the corners. */
function sparsePings(corners, steps) {
  const line = measureLine(corners.map((corner) => TOWN.at(...corner)));
  return [...cumsum([0, ...steps])].map((along, n) => {
    const { lat, lng } = pointAt(line, along);
    return { lat, lng, accuracy: 6, ts: DRIVE_START + 15_000 * n };
  });
}

const times = (count, metres) => Array(count).fill(metres);
const withError = (pings, index, east, north) =>
  pings.with(index, { ...pings[index], ...shifted(pings[index], east, north) });

describe('with pings 15 s apart', () => {
  test('a hairpin counts when a fix lies nearer to its other side', () =>
    expectKm(1.86, withError(sparsePings(TIGHT_HAIRPIN, times(10, 186)), 5, 7, 0)));

  test('a hairpin that falls wholly between two fixes counts', () =>
    expectKm(1.845, sparsePings(WIDE_HAIRPIN, times(10, 184.5))));

  test('a bend counts that was driven faster than the road around it', () =>
    expectKm(1.87, sparsePings(WIDE_HAIRPIN, [...times(7, 140), 200, ...times(5, 138)])));

  test('a hairpin taken slowly is not charged as a turn back at speed', () =>
    expectKm(1.86, sparsePings(WIDE_HAIRPIN, [...times(5, 198), 50, ...times(4, 205)])));

  test('a turn back into slow traffic does not make the first step a leap', () => {
    const corners = [
      [1300, 1000],
      [1500, 1000],
      [0, 1000],
    ];
    return expectKm(1.6, sparsePings(corners, [200, ...times(4, 150), ...times(4, 200)]));
  });

  test('a fix that drifts backwards at a red light is not a turn back', () =>
    expectKm(0.99, withError(sparsePings(FIVE_KM, [180, 180, 90, 0, 180, 180, 180]), 4, -15, 0)));

  test.each([
    ['one fix into a side street', 7, 1, 200],
    ['one fix onto the next street', 3, 1, 250],
    ['two fixes to near the next street', 3, 2, 230],
    ['three fixes onto the next street', 6, 3, 250],
  ])('a leap of %s is not charged', (_, first, count, north) =>
    expectKm(1.98, moved(sparsePings(FIVE_KM, times(11, 180)), first, count, north)),
  );
});

test('a silent start is not routed from the opposite carriageway', async () => {
  const northbound = [
    [9014, -900],
    [9014, -100],
  ];
  const { pings, ends } = steadyTrip(northbound, { speed: 10 });
  const pickup = TOWN.at(9005, -950);
  const silent = { ...ends, pickup, startedAt: ends.startedAt - 5000 };
  await expectKm(0.85, pings.slice(12), silent);
});
