import { z } from 'zod';

export const MAX_COMMENT_LENGTH = 300;
export const MAX_LABEL_LENGTH = 200;
export const MAX_MESSAGE_LENGTH = 200;
const MAX_PROBLEM_LENGTH = 500;
/** Room for a map's link. What is not a link may be as long as a label. */
export const MAX_SEARCH_LENGTH = 1000;
/** Far above any real rate, and well inside a 32-bit column. */
const MAX_RATE = 10_000_000;

export const characterCount = (text) => [...text].length;

/** Spaces, controls, lone marks, and the fillers and blanks that draw nothing. */
const INVISIBLE = /[\p{Z}\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/gu;

/** Trimmed text whose limits count characters, not UTF-16 units. */
export function text({ what, min = 1, max }) {
  return z
    .string(`Enter ${what}.`)
    .trim()
    .normalize('NFC')
    .refine((value) => characterCount(value.replace(INVISIBLE, '')) >= min, `Enter ${what}.`)
    .refine((value) => characterCount(value) <= max, `Keep ${what} to ${max} characters.`)
    .refine((value) => !/[\0\p{Cs}]/u.test(value), `Remove the hidden characters from ${what}.`);
}

export const personName = text({ what: 'your name', max: 60 });
export const reason = text({ what: 'a reason', max: MAX_COMMENT_LENGTH });
export const handlingNote = text({ what: 'what was done', max: MAX_COMMENT_LENGTH });
export const pickupNote = text({ what: 'the note', min: 0, max: MAX_MESSAGE_LENGTH });
export const messageText = text({ what: 'a message', max: MAX_MESSAGE_LENGTH });
export const problemText = text({ what: 'what went wrong', max: MAX_PROBLEM_LENGTH });

export const plate = z
  .string('Enter the plate.')
  .transform((typed) =>
    typed
      .normalize('NFC')
      .replace(/[\s\p{Pd}]/gu, '')
      .toUpperCase(),
  )
  .pipe(
    z
      .string()
      .regex(/^(?:[\p{L}\p{N}]\p{M}{0,3}){2,10}$/u, 'A plate has 2 to 10 letters or digits.'),
  );

const SEATS_MESSAGE = 'Enter 1 to 16 passenger seats.';

export const driverApplication = z.object({
  coopId: z.uuid('Choose a co-op.'),
  vehicleMake: text({ what: 'the make', max: 40 }),
  vehicleModel: text({ what: 'the model', max: 40 }),
  vehicleColour: text({ what: 'the colour', min: 0, max: 30 })
    .transform((colour) => colour || null)
    .nullish(),
  plate,
  seats: z.coerce
    .number(SEATS_MESSAGE)
    .int(SEATS_MESSAGE)
    .min(1, SEATS_MESSAGE)
    .max(16, SEATS_MESSAGE),
});

const STARS_MESSAGE = 'Choose 1 to 5 stars.';

export const rating = z.object({
  stars: z.int(STARS_MESSAGE).min(1, STARS_MESSAGE).max(5, STARS_MESSAGE),
  comment: text({ what: 'the comment', min: 0, max: MAX_COMMENT_LENGTH }).nullish(),
});

export const signInCode = z
  .string('Enter the six-digit code.')
  .transform((typed) => typed.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'Enter the six-digit code.'));

export const minorUnits = z
  .int('Amounts are whole numbers of minor units, such as cents.')
  .min(0, 'An amount cannot be negative.')
  .max(MAX_RATE, 'That amount is too large.');

export const RATE_NAMES = ['baseFare', 'perKm', 'perMin', 'minFare', 'cancelFee'];
export const fareRates = z.object(Object.fromEntries(RATE_NAMES.map((name) => [name, minorUnits])));

export const position = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const place = position.extend({ label: text({ what: 'the place', max: MAX_LABEL_LENGTH }) });
