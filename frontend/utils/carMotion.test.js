import {
  DRIVE_START,
  randomStreets,
  seededRandom,
  shifted,
  simulateDrive,
  simulatePings,
} from '../../bench/support/drive.js';
import { reversed } from '../../bench/marker/watch.js';
import { locate, measureLine, metresBetween } from '../../common/routeLine.js';
import { advanceCar, carAt } from './carMotion';

const FRAME_MS = 100;
const at = (east, north = 0) => shifted({ lat: 47, lng: 9 }, east, north);
const ROAD = measureLine([at(0), at(2000)]);
const fix = (seconds, east, more) => ({
  ...at(east),
  ts: seconds * 1000,
  speed: 10,
  heading: 90,
  ...more,
});
const cruise = (count) => Array.from({ length: count }, (_, i) => fix(4 * i, 40 * i));

/** Fixes 4 s apart with no speed or heading, from `east` or `[east, north]`. */
const positions = (places) =>
  places.map((place, i) => ({ ...at(...[place].flat()), ts: 4000 * i }));
const times = (count, place) => Array(count).fill(place);

/** Plays `[now, fix, line]` events and gives the marker at every frame. */
function play(events, until = events.at(-1)[0] + 4000) {
  const queue = [...events];
  const frames = [];
  let motion = null;
  for (let now = events[0][0]; now <= until; now += FRAME_MS) {
    while (queue[0]?.[0] <= now) {
      const [, next, line] = queue.shift();
      motion = advanceCar(motion, { fix: next, line, now });
    }
    if (motion) frames.push({ now, ...carAt(motion, now) });
  }
  return frames;
}

const live = (fixes, line = ROAD) => fixes.map((one) => [one.ts, one, line]);
const changes = (frames, between) => frames.slice(1).map((frame, i) => between(frames[i], frame));
const longestStep = (frames) => Math.max(...changes(frames, metresBetween));
const worstSlideBack = (frames) => Math.max(...changes(frames, (a, b) => a.along - b.along));
const sharpestTurn = (frames) =>
  Math.max(...changes(frames, (a, b) => Math.abs(((b.heading - a.heading + 540) % 360) - 180)));
const total = (values) => values.reduce((sum, value) => sum + value);
const reversing = (frames) => total(changes(frames, reversed));
const wandering = (frames) => total(changes(frames, metresBetween));
const mean = (values) => total(values) / values.length;

describe.each([
  ['speed and heading', ['speed', 'heading'], 0.5],
  ['positions only', [], 0.9],
])('on simulated drives with %s', (_, readings, shareOfJumping) => {
  const drives = [1, 2, 3].map((seed) => {
    const random = seededRandom(seed);
    const line = measureLine(randomStreets(random, 3000));
    const drive = simulateDrive(line, random);
    const pings = simulatePings(drive, random, { readings });
    return { line, drive, pings, frames: play(live(pings, line)) };
  });

  test('is closer to the car than a marker that jumps to each ping', () => {
    const errorOf = (marker) =>
      mean(
        drives.flatMap(({ drive, pings, frames }) =>
          frames.map((frame) => metresBetween(drive.at(frame.now), marker(frame, pings))),
        ),
      );
    const jumping = errorOf(({ now }, pings) => pings.findLast((ping) => ping.ts <= now));
    expect(errorOf((frame) => frame)).toBeLessThan(shareOfJumping * jumping);
  });

  test('never hops, cuts a corner or slides back', () => {
    for (const { line, frames } of drives) {
      expect(longestStep(frames)).toBeLessThan(6);
      expect(worstSlideBack(frames)).toBeLessThan(0.001);
      expect(Math.max(...frames.map((frame) => locate(line, frame).offset))).toBeLessThan(0.1);
    }
  });

  test('never moves tail first without a route', () => {
    for (const { pings } of drives) expect(reversing(play(live(pings, null)))).toBeLessThan(0.05);
  });

  test('stays put through five minutes parked', () => {
    const parked = {
      endsAt: DRIVE_START + 300_000,
      at: () => ({ ...at(500), heading: 90, speed: 0 }),
    };
    const frames = play(live(simulatePings(parked, seededRandom(4), { readings })));
    expect(wandering(frames)).toBe(0);
  });
});

test('turns with the road', () => {
  const corner = measureLine([at(0), at(60), at(60, 500)]);
  const frames = play(live([...cruise(2), fix(8, 0, { ...at(60, 20), heading: 0 })], corner));
  expect(frames[0].heading).toBeCloseTo(90, 0);
  expect(Math.cos((frames.at(-1).heading * Math.PI) / 180)).toBeCloseTo(1);
  expect(sharpestTurn(frames)).toBeLessThan(25);
});

test('is carried forward for a few seconds only, then rests', () => {
  const last = play(live(cruise(3)), 60_000).at(-1);
  expect(last.along).toBeGreaterThan(110);
  expect(last.along).toBeLessThan(140);
  expect(last.moving).toBe(false);
});

test('stops at the end of the route', () => {
  const short = measureLine([at(0), at(90)]);
  expect(play(live(cruise(3), short), 20_000).at(-1).along).toBe(short.length);
});

test('ignores three pings that land 23 km away', () => {
  const fixes = cruise(14).map((one, i) =>
    i >= 6 && i < 9 ? { ...one, ...at(40 * i, 23_000) } : one,
  );
  const frames = play(live(fixes));
  expect(longestStep(frames)).toBeLessThan(8);
  expect(frames.at(-1).along).toBeGreaterThan(520);
});

test('follows a car that really is somewhere else', () => {
  const fixes = cruise(14).map((one, i) => (i >= 6 ? { ...one, ...at(40 * i, 23_000) } : one));
  expect(metresBetween(play(live(fixes)).at(-1), fixes.at(-1))).toBeLessThan(60);
});

test.each([
  ['with a route', ROAD],
  ['without one', null],
])('rejoins the car one ping after a real jump along the road, %s', (_, line) => {
  const fixes = cruise(8).map((one, i) => (i >= 6 ? { ...one, ...at(40 * i + 600) } : one));
  expect(metresBetween(play(live(fixes, line)).at(-1), at(920))).toBeLessThan(10);
});

test('ignores three pings that land on a street beside its route', () => {
  const fixes = cruise(14).map((one, i) =>
    i >= 6 && i < 9 ? { ...one, ...at(40 * i, 800) } : one,
  );
  const frames = play(live(fixes));
  expect(Math.max(...frames.map((frame) => locate(ROAD, frame).offset))).toBeLessThan(0.1);
});

test('keeps up with a car on a motorway', () => {
  const fixes = Array.from({ length: 12 }, (_, i) => fix(4 * i, 130 * i, { speed: null }));
  const frames = play(live(fixes)).filter(({ now }) => now > 12_000);
  expect(mean(frames.map(({ now, along }) => Math.abs(along - (32.5 * now) / 1000)))).toBeLessThan(
    3,
  );
});

test('follows a car that drives against its route', () => {
  const fixes = [0, 1, 2, 3, 4, 5].map((i) => fix(4 * i, 1000 - 40 * i, { heading: 270 }));
  expect(metresBetween(play(live(fixes)).at(-1), at(760))).toBeLessThan(10);
});

test('shows a car that is parked away from the road where it is', () => {
  const fixes = [0, 4, 8].map((seconds) => fix(seconds, 0, { ...at(100, 20), speed: 0 }));
  expect(metresBetween(play(live(fixes)).at(-1), at(100, 20))).toBeLessThan(1);
});

test.each([
  ['at 0, 0', { lat: 0, lng: 0 }],
  ['across town', at(0, 9000)],
])('outlives a first fix %s', (_, wrong) => {
  const [first, ...good] = cruise(4);
  expect(metresBetween(play(live([{ ...first, ...wrong }, ...good])).at(-1), at(160))).toBeLessThan(
    10,
  );
});

test('never goes back for late or repeated pings', () => {
  const events = [0, 4, 12, 8, 12, 16].map((seconds, i) => [
    [0, 4, 12, 13, 14, 16][i] * 1000,
    fix(seconds, 10 * seconds),
    ROAD,
  ]);
  expect(play(events)).toEqual(play(live([0, 4, 12, 16].map((s) => fix(s, 10 * s)))));
  expect(worstSlideBack(play(events))).toBeLessThan(0.001);
});

test('is put straight where the car is after minutes of silence', () => {
  const frames = play(live([fix(0, 0), fix(180, 400)]), 180_000);
  expect(frames.at(-1).along).toBeCloseTo(400, -1);
});

test('glides to the newest of ten old fixes that arrive at once', () => {
  const [first, ...batch] = cruise(11);
  const frames = play([[0, first, ROAD], ...batch.map((one) => [75_000, one, ROAD])]);
  expect(frames.at(-1).along).toBeGreaterThanOrEqual(399);
  expect(frames.at(-1).along).toBeLessThan(455);
  expect(longestStep(frames)).toBeLessThan(25);
});

test('leaves the route with the car and joins the new one without a hop', () => {
  const north = (seconds, metres) => fix(seconds, 0, { ...at(100, metres), heading: 0 });
  const detour = measureLine([at(100, 60), at(100, 900)]);
  const frames = play([
    ...live([...cruise(3), north(12, 20), north(16, 60)]),
    [16_500, north(16, 60), detour],
    ...live([north(20, 100), north(24, 140)], detour),
  ]);
  expect(frames.find((frame) => frame.now === 16_200).along).toBeNull();
  expect(longestStep(frames)).toBeLessThan(8);
  expect(sharpestTurn(frames)).toBeLessThan(25);
  expect(metresBetween(frames.at(-1), at(100, 180))).toBeLessThan(8);
  expect(frames.at(-1).along).toBeGreaterThan(110);
});

test('keeps to the right pass of a road that the route takes twice', () => {
  const outAndBack = measureLine([at(0), at(200), at(200, 3), at(0, 3)]);
  const fixes = [0, 40, 80, 120, 160, 200, 160, 120, 80].map((east, i) => fix(4 * i, east));
  const frames = play(live(fixes, outAndBack));
  expect(worstSlideBack(frames)).toBeLessThan(0.001);
  expect(Math.abs(frames.at(-1).along - 360)).toBeLessThan(12);
});

test('glides without a route, and without speed or heading', () => {
  const frames = play(
    live(
      cruise(8).map((one) => ({ ...one, speed: -1, heading: null })),
      null,
    ),
  );
  expect(longestStep(frames)).toBeLessThan(6);
  expect(metresBetween(frames.at(-1), at(320))).toBeLessThan(10);
  expect(frames.at(-1)).toMatchObject({ along: null, heading: expect.closeTo(90, 0) });
});

test('appears at once where the car is after minutes of silence', () => {
  const frames = play(live([...cruise(3), fix(150, 1500)]), 150_000);
  expect(frames.at(-1).along).toBeCloseTo(1500, -1);
});

describe('when the car stops', () => {
  test('stays put while the fixes waver at the edge of the route', () => {
    const wavering = [14, 16, 14, 16, 9, 11, 9, 11].map((north) => [100, north]);
    const fixes = positions(wavering).map((one) => ({ ...one, speed: 0 }));
    expect(wandering(play(live(fixes)))).toBe(0);
  });

  test('stays put while the fixes wander to another pass of the route', () => {
    const hairpin = measureLine([at(0), at(30), at(30, 16), at(0, 16), at(0, 500)]);
    const fixes = positions([2, 4, 6, 8, 10, 12, 14, ...times(30, 16)].map((north) => [10, north]));
    expect(wandering(play(live(fixes, hairpin)))).toBe(0);
  });

  test('follows it into a parking place beside the route', () => {
    const fixes = positions([0, 30, 60, 85, 100, [104, 3], ...times(6, [105, 8])]);
    const frames = play(live(fixes));
    expect(metresBetween(frames.at(-1), at(105, 8))).toBeLessThan(2);
    expect(reversing(frames)).toBeLessThan(0.05);
  });

  test('stays on the route if it only waits in an outer lane', () => {
    const fixes = positions([0, 30, 60, 85, 100, ...times(6, 105)].map((east) => [east, 8]));
    expect(locate(ROAD, play(live(fixes)).at(-1)).offset).toBeLessThan(0.1);
  });

  test.each([
    ['after rolling slowly', [0, 20, 40, 60, ...times(4, 60)], 15],
    ['after its first step, and falls silent', [0, 28], 5],
  ])('does not run far past it %s', (_, places, metres) => {
    const last = play(live(positions(places)), 60_000).at(-1);
    expect(last.along - places.at(-1)).toBeLessThan(metres);
  });

  test('does not hop back to it after a minute of silence', () => {
    const frames = play(live([...cruise(3), fix(90, 100, { speed: 0 })]));
    expect(reversing(frames)).toBe(0);
  });

  test('is put right when the first fix proves to be far ahead of it', () => {
    const fixes = [600, 500, 500].map((east, i) => fix(4 * i, east, { speed: 0 }));
    expect(metresBetween(play(live(fixes, null)).at(-1), at(500))).toBeLessThan(1);
  });
});

test('keeps up with a car that creeps in a queue', () => {
  const queue = Array.from({ length: 20 }, (_, i) => 100 + 5 * i);
  const frames = play(live(positions([0, 40, 70, 90, ...queue]))).filter(({ now }) => now > 20_000);
  const errors = frames.map(({ now, along }) => Math.abs(along - 80 - (1.25 * now) / 1000));
  expect(Math.max(...errors)).toBeLessThan(7);
});

test('waits on a motorway for a GPS that froze for one ping', () => {
  const fixes = positions([0, 130, 260, 390, 390, 520, 780]);
  expect(reversing(play(live(fixes)))).toBe(0);
});

test.each([
  ['takes a corner that it ran past', [0, 40, 80, [90, 25], [90, 60], [90, 95]], null],
  ['turns round', [0, 40, 80, 90, 60, 20], null],
  ['turns slowly back along its route', [200, 240, 260, 245, 230, 215, 200, 185, 170], ROAD],
])('turns before it moves when the car %s', (_, places, line) => {
  const fixes = positions(places);
  const frames = play(live(fixes, line), fixes.at(-1).ts);
  expect(reversing(frames)).toBeLessThan(0.05);
  expect(metresBetween(frames.at(-1), fixes.at(-1))).toBeLessThan(15);
});

test('does not race round a loop of the route that the car left out', () => {
  const loop = measureLine([at(0), at(100), at(100, 900), at(140, 900), at(140), at(900)]);
  const frames = play(live(positions([0, 40, 80, 140, 180, 220]), loop));
  expect(Math.max(...frames.map((frame) => locate(ROAD, frame).offset))).toBeLessThan(40);
});

test('believes steady fixes beside the route sooner than noisy ones', () => {
  const offsetAfter = (wobble) => {
    const places = Array.from({ length: 16 }, (_, i) => [40 * i, 1.5 * i + (i % 2) * wobble]);
    return locate(ROAD, play(live(positions(places))).at(-1)).offset;
  };
  expect(offsetAfter(0)).toBeGreaterThan(20);
  expect(offsetAfter(2)).toBeLessThan(0.1);
});
