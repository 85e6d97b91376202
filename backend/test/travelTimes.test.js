import { expect, test } from 'vitest';
import { seededRandom } from '../../bench/support/drive.js';
import { DAY, HOUR, MINUTE } from '../../common/rules.js';
import { learnTravelTimes } from '../src/services/fares/travelTimes.js';

const timezone = 'Europe/Berlin';
const WEDNESDAY_NOON = Date.parse('2026-10-28T12:00+01:00');
const TEN_MINUTE_ROUTE = { km: 5, seconds: 600 };

const quoteAt = (now, trips, route = TEN_MINUTE_ROUTE) =>
  learnTravelTimes(trips, { timezone, now })(route);

/** Trips of all lengths, newest first, each taking about `minutesFor(routeMinutes, startedAt)`. */
function history({ count, everyMs, until = WEDNESDAY_NOON }, minutesFor) {
  const random = seededRandom(1);
  return Array.from({ length: count }, (_, i) => {
    const startedAt = until - 20 * MINUTE - i * everyMs;
    const minutes = random.between(3, 20);
    const actualMin = minutesFor(minutes, startedAt) * Math.exp(0.1 * random.normal());
    return { startedAt, km: minutes / 2, seconds: minutes * 60, actualMin };
  });
}

const expectAbout = (minutes, expected) =>
  expect(Math.abs(minutes / expected - 1)).toBeLessThan(0.1);

test('a new co-op quotes somewhat more than empty roads would take', () => {
  expect(quoteAt(WEDNESDAY_NOON, [])).toBeCloseTo(15);
});

test.each([
  ['twice as slow as the router thinks', (minutes) => 2 * minutes],
  ['quicker than the router thinks', (minutes) => 0.8 * minutes],
  ['four minutes longer, whatever their length', (minutes) => minutes + 4],
])('learns trips that are %s', (_, minutesFor) => {
  const trips = history({ count: 200, everyMs: 10 * MINUTE }, minutesFor);
  for (const minutes of [4, 10, 20]) {
    expectAbout(quoteAt(WEDNESDAY_NOON, trips, { seconds: minutes * 60 }), minutesFor(minutes));
  }
});

test('expects the weekday rush at its local hour, also after the clocks change', () => {
  const local = (time, options) =>
    new Date(time).toLocaleString('en-GB', { timeZone: timezone, ...options });
  const isRush = (time) =>
    /^0[78]$/.test(local(time, { hour: '2-digit' })) &&
    !/^S/.test(local(time, { weekday: 'short' }));
  const trips = history(
    { count: 1000, everyMs: 25 * MINUTE, until: Date.parse('2026-10-24T00:00+02:00') },
    (minutes, startedAt) => (isRush(startedAt) ? 2 : 1) * minutes,
  );
  expect(quoteAt(Date.parse('2026-10-26T08:00+01:00'), trips)).toBeGreaterThan(17);
  expectAbout(quoteAt(Date.parse('2026-10-26T14:00+01:00'), trips), 10);
  expect(quoteAt(Date.parse('2026-10-25T08:00+01:00'), trips)).toBeLessThan(13);
});

test('follows a jam of today, and forgets it within hours', () => {
  const trips = [
    ...history({ count: 20, everyMs: 2 * MINUTE }, (minutes) => 2 * minutes),
    ...history(
      { count: 300, everyMs: 30 * MINUTE, until: WEDNESDAY_NOON - DAY },
      (minutes) => minutes,
    ),
  ];
  expect(quoteAt(WEDNESDAY_NOON, trips)).toBeGreaterThan(16);
  expectAbout(quoteAt(WEDNESDAY_NOON + 4 * HOUR, trips), 10);
});

test('a quiet co-op keeps what it learned months ago', () => {
  const trips = history({ count: 60, everyMs: DAY }, (minutes) => 2 * minutes);
  expectAbout(quoteAt(WEDNESDAY_NOON + 200 * DAY, trips), 20);
});

test.each([
  ['a forgotten Complete', { actualMin: 180 }],
  ['a five-second test trip', { actualMin: 0.1 }],
  ['a trip with no minutes', { actualMin: null }],
  ['a route with no time', { actualMin: 9, seconds: 0 }],
])('ignores %s, however often', (_, odd) => {
  const trips = Array(10).fill({ ...TEN_MINUTE_ROUTE, startedAt: WEDNESDAY_NOON - HOUR, ...odd });
  expect(quoteAt(WEDNESDAY_NOON, trips)).toBe(quoteAt(WEDNESDAY_NOON, []));
});

test('one trip with a long errand moves even a new co-op only a little', () => {
  const errand = { ...TEN_MINUTE_ROUTE, startedAt: WEDNESDAY_NOON - 45 * MINUTE, actualMin: 45 };
  expect(quoteAt(WEDNESDAY_NOON, [errand]) / quoteAt(WEDNESDAY_NOON, [])).toBeLessThan(1.25);
});

test('the minutes of a car under way fall smoothly to zero', () => {
  const estimate = learnTravelTimes([], { timezone, now: WEDNESDAY_NOON });
  const left = Array.from({ length: 151 }, (_, i) =>
    estimate({ seconds: 4 * i }, { underWay: true }),
  );
  expect(left[0]).toBe(0);
  left.slice(1).forEach((minutes, i) => {
    expect(minutes - left[i]).toBeGreaterThan(0);
    expect(minutes - left[i]).toBeLessThan(0.15);
  });
  expect(estimate(TEN_MINUTE_ROUTE) - left.at(-1)).toBeLessThan(1);
});
