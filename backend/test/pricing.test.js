import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fareRange, priceFinishedTrip, priceTrip } from '../src/services/fares/pricing.js';

const RATES = { baseFare: 250, perKm: 120, perMin: 15, minFare: 500, cancelFee: 300 };
const SEEDED = { seed: 7, numRuns: 2000 };

const rate = fc.nat(200_000);
const rates = fc.record({ baseFare: rate, perKm: rate, perMin: rate, minFare: rate });
const trip = fc.record({
  km: fc.double({ min: 0, max: 400, noNaN: true }),
  minutes: fc.double({ min: 0, max: 600, noNaN: true }),
});
const sum = (lines) => lines.reduce((total, { amount }) => total + amount, 0);

test('prices the figures that are shown', () => {
  expect(priceTrip(RATES, { km: 4.996, minutes: 10.04 })).toMatchObject({
    km: 5,
    minutes: 10,
    fare: 1000,
  });
});

test('rounds the total once, half up', () => {
  const halves = { baseFare: 0, perKm: 50, perMin: 5, minFare: 0 };
  expect(priceTrip(halves, { km: 0.01, minutes: 0 }).fare).toBe(1);
  expect(priceTrip(halves, { km: 0.01, minutes: 0.1 }).fare).toBe(1);
});

test('the minimum fare holds above the floor, and is a line of its own', () => {
  const { fare, lines } = priceFinishedTrip(
    { rates: RATES, quotedFare: 550 },
    { km: 0.25, minutes: 1.3 },
  );
  expect(fare).toBe(500);
  expect(lines.at(-1)).toEqual({ kind: 'minimum', amount: 200 });
  expect(fareRange(RATES, 550)).toEqual({ min: 500, max: 660 });
});

test('the range is rounded inwards', () => {
  expect(fareRange(RATES, 1003)).toEqual({ min: 803, max: 1203 });
});

test('a quote is the exact formula, and its lines add up to it', () => {
  const holds = (table, figures) => {
    const { km, minutes, fare, lines } = priceTrip(table, figures);
    const [hundredths, tenths] = [km.toFixed(2), minutes.toFixed(1)].map((shown) =>
      BigInt(shown.replace('.', '')),
    );
    const exact =
      BigInt(table.baseFare) * 100n +
      BigInt(table.perKm) * hundredths +
      BigInt(table.perMin) * tenths * 10n;
    expect(fare).toBe(Math.max(table.minFare, Number((exact + 50n) / 100n)));
    expect(sum(lines)).toBe(fare);
    expect(lines.every(({ amount }) => Number.isInteger(amount) && amount >= 0)).toBe(true);
  };
  fc.assert(fc.property(rates, trip, holds), SEEDED);
});

test('a final fare stays within the range that was shown, and its lines add up to it', () => {
  const holds = (table, planned, actual, destinationChanged) => {
    const quotedFare = priceTrip(table, planned).fare;
    const { fare, lines } = priceFinishedTrip(
      { rates: table, quotedFare, destinationChanged },
      actual,
    );
    const { min, max } = fareRange(table, quotedFare);
    const formula = priceTrip(table, actual).fare;
    expect(sum(lines)).toBe(fare);
    expect(fare).toBeGreaterThanOrEqual(min);
    expect(fare * 5).toBeGreaterThanOrEqual(quotedFare * 4);
    if (!destinationChanged) expect(fare * 5).toBeLessThanOrEqual(quotedFare * 6);
    if (formula >= min && (formula <= max || destinationChanged)) expect(fare).toBe(formula);
  };
  fc.assert(fc.property(rates, trip, trip, fc.boolean(), holds), SEEDED);
});
