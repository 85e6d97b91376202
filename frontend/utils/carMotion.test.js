import {
  DRIVE_START,
  randomStreets,
  seededRandom,
  shifted,
  simulateDrive,
  simulatePings,
} from '../../bench/support/drive.js';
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
const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;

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

  test('stays put through five minutes parked', () => {
    const parked = {
      endsAt: DRIVE_START + 300_000,
      at: () => ({ ...at(500), heading: 90, speed: 0 }),
    };
    const frames = play(live(simulatePings(parked, seededRandom(4), { readings })));
    const wandered = changes(frames, metresBetween).reduce((sum, step) => sum + step);
    expect(wandered).toBeLessThan(20);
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
