import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editableAmount, formatAmount, formatMoney, parseAmount } from './money.js';

test.each([
  ['20.40', 'EUR', 2040],
  ['20,40', 'EUR', 2040],
  [' 20,4 € ', 'EUR', 2040],
  ['2€50', 'EUR', 250],
  ['20, 40', 'EUR', 2040],
  ['Fr. 1 250 000.–', 'CHF', 125000000],
  ['sek 35', 'SEK', 3500],
  ['35 kr', 'SEK', 3500],
  ['35:-', 'SEK', 3500],
  ["1'250.50", 'CHF', 125050],
  ['1.250,50', 'EUR', 125050],
  ['1,250.50', 'USD', 125050],
  ['1 250', 'HUF', 125000],
  ['1,00,000', 'INR', 10000000],
  [',5', 'EUR', 50],
  ['1,000', 'JPY', 1000],
  ['１０００', 'JPY', 1000],
  ['1.860', 'KWD', 1860],
  ['0,860', 'KWD', 860],
])('reads %s %s as %i minor units', (typed, currency, minor) => {
  expect(parseAmount(typed, currency)).toEqual({ minor });
});

test.each([
  ['1,250', 'EUR', /thousands or decimals/],
  ['1,860', 'KWD', /thousands or decimals/],
  ['0.125', 'EUR', /2 decimals/],
  ['10.5', 'JPY', /no decimals/],
  ['-3', 'EUR', /negative/],
  ['1.2.3', 'EUR', /digits/],
  ['', 'EUR', /digits/],
  ['2 50', 'EUR', /digits/],
  ['2 EUR 50', 'EUR', /digits/],
  ['50¢', 'USD', /digits/],
  ['1e3', 'EUR', /digits/],
])('names the cause when it cannot read %s %s', (typed, currency, cause) => {
  expect(parseAmount(typed, currency).error).toMatch(cause);
});

test('shows each currency with its ISO decimals', () => {
  expect(formatMoney(1000, 'JPY')).toBe('¥1,000');
  expect(formatAmount(1860, 'KWD')).toBe('1.860');
  expect(formatAmount(150000, 'HUF')).toBe('1,500.00');
});

test('reads back any amount that it offers for editing', () => {
  const currencies = fc.constantFrom('JPY', 'EUR', 'KWD', 'COP');
  fc.assert(
    fc.property(fc.nat(10_000_000), currencies, (minor, currency) => {
      expect(parseAmount(editableAmount(minor, currency), currency)).toEqual({ minor });
    }),
    { seed: 1, numRuns: 1000 },
  );
});
