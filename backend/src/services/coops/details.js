import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { text } from '../../../../common/fields.js';
import { isCurrency } from '../../../../common/money.js';

const code = (isKnown, advice) =>
  z
    .string()
    .transform((typed) => typed.replace(/\s/g, '').toUpperCase())
    .refine(isKnown, { error: ({ input }) => `“${input}” is not ${advice}.` });

export const currencyCode = code(
  isCurrency,
  'a currency code. Give the three letters of ISO 4217, such as EUR or CHF',
);

const countryCode = code(
  isSupportedCountry,
  'a country code. Give the two letters of ISO 3166, such as LI or GB',
);

/** The zone's proper spelling, or nothing. An abbreviation such as EST would miss summer time. */
function spellZone(typed) {
  const name = typed
    .trim()
    .toLowerCase()
    .replace(/\s*\/\s*/g, '/')
    .replace(/\s+/g, '_');
  if (!name.includes('/') && name !== 'utc') return undefined;
  try {
    const known = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
    // Intl answers with a city's former name, such as Calcutta, where it has one.
    return known.toLowerCase() === name
      ? known
      : name.replace(/(?<![a-z])[a-z]/g, (initial) => initial.toUpperCase());
  } catch {
    return undefined;
  }
}

const timezone = z
  .string()
  .refine(spellZone, {
    error: ({ input }) =>
      `“${input}” is not a time zone. Give a region and a city, such as Europe/Vaduz.`,
  })
  .transform(spellZone);

const yesOrNo = (what) =>
  z.union([z.boolean(), z.string().trim().pipe(z.stringbool())], `For ${what}, say yes or no.`);

const TAX_MESSAGE = 'Give the tax as a percentage from 0 to 99, such as 8.1.';

const taxPercent = z
  .union([z.string(), z.number()], TAX_MESSAGE)
  .transform((typed) => String(typed).trim().replace(/\s*%$/, '').replace(',', '.'))
  .pipe(z.string().regex(/^\d{1,2}(\.\d{1,3})?$/, TAX_MESSAGE))
  .transform(Number);

export const coopDetails = z.object({
  name: text({ what: 'the co-op’s name', max: 60 }),
  country: countryCode,
  currency: currencyCode,
  timezone,
  contact: text({ what: 'the co-op’s contact', max: 120 }).optional(),
  legalLine: text({ what: 'the legal line', max: 200 }).optional(),
  taxPercent: taxPercent.optional(),
  taxiLanes: yesOrNo('taxi lanes').optional(),
});

const removable = (rule) => z.preprocess((typed) => typed.trim() || null, rule.nullable());

/** The details that may change after founding. An empty value removes one that is optional. */
export const changeableDetails = coopDetails
  .pick({ name: true, taxiLanes: true })
  .extend({
    contact: removable(coopDetails.shape.contact),
    legalLine: removable(coopDetails.shape.legalLine),
    taxPercent: removable(taxPercent),
  })
  .partial();
