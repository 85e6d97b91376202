import { describe, expect, test } from 'vitest';
import { decodePoints, metresBetween } from '../../../common/routeLine.js';
import { TOWN, writeTinyTown } from '../support/tinyTown.js';
import { useScratch } from './scratch.js';

const { at } = TOWN;
const { mapFrom } = await useScratch();
const townWith = (extend) => mapFrom((file) => writeTinyTown(file, extend));

const street = { highway: 'residential' };
const RUSH_HOUR = 'Mo-Sa 07:30-09:00; PH off';
const ONE_WAY_AT_RUSH_HOUR = { ...street, 'oneway:conditional': `yes @ (${RUSH_HOUR})` };

/** A loop south of town, on which the left turn at its south-west corner is forbidden. */
function addNoLeftTurn(draft, west, tags) {
  const junction = at(west, -1000);
  const from = draft.addWay([junction, at(west, 0)], tags);
  const to = draft.addWay([at(west + 1000, -1000), junction], tags);
  draft.addWay([at(west + 1000, -1000), at(west + 1000, 0)], street);
  draft.addRelation(
    [
      { type: 'way', ref: from, role: 'from' },
      { type: 'node', ref: draft.junction(junction), role: 'via' },
      { type: 'way', ref: to, role: 'to' },
    ],
    { type: 'restriction', restriction: 'no_left_turn' },
  );
}

/** Short cuts to the north-east, by their western end, and when each way is closed. */
const TIMED_ROADS = [
  [2000, ONE_WAY_AT_RUSH_HOUR, { back: true }],
  [4000, { ...street, 'oneway:conditional': '-1 @ 07:30-09:00' }, { there: true }],
  [6000, { ...street, 'access:forward:conditional': `no @(${RUSH_HOUR})` }, { there: true }],
  [10_000, { ...street, 'motor_vehicle:backward:conditional': 'no @ (8:00-9:00)' }, { back: true }],
];

const map = await townWith((draft) => {
  draft.addWay([at(0, 0), at(0, -3000)], { route: 'ferry', motor_vehicle: 'yes' });
  draft.addWay([at(0, -3000), at(1000, -3000)], street);
  draft.addWay([at(8000, 0), at(8120, 120), at(8250, 250)], { highway: 'primary', tunnel: 'yes' });
  draft.addWay([at(9000, 4000), at(9000, 6000)], { highway: 'motorway', oneway: 'no' });
  addNoLeftTurn(draft, 12_000, street);
  addNoLeftTurn(draft, 13_500, ONE_WAY_AT_RUSH_HOUR);
  for (const [west, tags] of TIMED_ROADS) {
    draft.addWay([at(west, 2500), at(west + 1000, 3500)], { ...tags, maxspeed: '50' });
  }
});

const clockwise = [at(0, 0), at(0, -20), at(-20, -20), at(-20, 0), at(0, 0)];
const roundabout = { highway: 'residential', junction: 'roundabout' };
const leftHandMap = await townWith((draft) => draft.addWay(clockwise, roundabout));

describe('a route', () => {
  test('has the line, length and time of the road', async () => {
    const route = await map.route(at(1000, 1000), at(6000, 1000));
    expect(route.km).toBeCloseTo(5, 2);
    expect(route.seconds / 60).toBeCloseTo(10, 1);
    expect(metresBetween(decodePoints(route.polyline).at(-1), at(6000, 1000))).toBeLessThan(1);
    expect(route.turns).toBeUndefined();
  });

  test('places its turns along the line', async () => {
    const { turns } = await map.route(at(1100, 1000), at(1250, 1100), { turns: true });
    expect(turns).toMatchObject([
      { along: 0, kind: 'straight' },
      { along: 150, kind: 'left', instruction: 'Turn left onto Avenue 6.' },
      { along: 250, kind: 'arrive' },
    ]);
  });

  test('starts the way that the car is heading', async () => {
    const kmHeading = async (heading) =>
      (await map.route(at(1100, 1000), at(2000, 1000), { heading })).km;
    expect(await kmHeading(90)).toBeCloseTo(0.9, 1);
    expect(await kmHeading(270)).toBeGreaterThan(1.05);
  });

  test.each([12_000, 13_500])('obeys the turn restriction at %i m east', async (east) => {
    const [west, south] = [at(east, -900), at(east + 100, -1000)];
    expect((await map.route(south, west)).km).toBeCloseTo(0.2, 1);
    expect((await map.route(west, south)).km).toBeGreaterThan(3);
  });

  test.each(TIMED_ROADS)(
    'obeys the hours of one direction: %i m east, %j',
    async (west, _, closed) => {
      const ends = [at(west - 250, 2500), at(west + 1250, 3500)];
      async function closedAt(time) {
        const isAvoided = async (stops) =>
          (await map.route(...stops, { localTime: `2026-06-10T${time}` })).km > 2.2;
        return { there: await isAvoided(ends), back: await isAvoided(ends.toReversed()) };
      }
      const open = { there: false, back: false };
      expect(await closedAt('12:00')).toEqual(open);
      expect(await closedAt('08:15')).toEqual({ ...open, ...closed });
    },
  );

  test('does not end in the tunnel under a place', async () => {
    const { polyline } = await map.route(at(1000, 1000), at(8110, 100));
    expect(metresBetween(decodePoints(polyline).at(-1), at(8110, 0))).toBeLessThan(5);
  });

  test('ends on a motorway when there is no other road', async () => {
    expect((await map.route(at(9000, 4000), at(9000, 5500))).km).toBeCloseTo(1.5, 1);
  });

  test.each([
    ['600 m from any road', at(3000, -600), /no road within 500 m/],
    ['at sea, on the ferry line', at(0, -1500), /no road within 500 m/],
    ['off the map', { lat: 0, lng: 0 }, /no road within 500 m|No road connects/],
    ['on an island', at(500, -3000), /do not take ferries/],
  ])('is refused to a place %s', async (_, drop, message) => {
    await expect(map.route(at(1000, 1000), drop)).rejects.toMatchObject({
      status: 422,
      code: 'no_route',
      message: expect.stringMatching(message),
    });
  });
});

test('calls made at once, on two maps, each get their own answer', async () => {
  const blocks = Array.from({ length: 60 }, (_, i) => i + 1);
  const routes = await Promise.all(
    blocks.map((n) => [map, leftHandMap][n % 2].route(at(0, 2000), at(n * TOWN.block, 2000))),
  );
  expect(routes.map(({ km }) => Math.round((km * 1000) / TOWN.block))).toEqual(blocks);
});

test('traffic keeps right, unless roundabouts run clockwise', async () => {
  async function keepsRight(town) {
    const { polyline } = await town.route(at(1000, 1000), at(2000, 1000));
    const request = { encoded_polyline: polyline, costing: 'auto' };
    return (await town.valhalla('trace_attributes', request)).edges[0].drive_on_right;
  }
  const rightHandMap = await townWith((draft) => draft.addWay(clockwise.toReversed(), roundabout));
  expect(await Promise.all([map, rightHandMap, leftHandMap].map(keepsRight))).toEqual([
    true,
    true,
    false,
  ]);
});
