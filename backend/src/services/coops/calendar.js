import { Temporal } from 'temporal-polyfill';

// Dates are YYYY-MM-DD. The server's own time zone plays no part.

/** Swedish writes dates the ISO way. */
export const localDate = (time, timeZone) => new Date(time).toLocaleDateString('sv', { timeZone });

const beginningOf = (day, zone) => new Date(day.toZonedDateTime(zone).epochMilliseconds);

const span = (first, days, zone) => ({
  start: first.toString(),
  from: beginningOf(first, zone),
  until: beginningOf(first.add({ days }), zone),
});

export const dayOf = (date, zone) => span(Temporal.PlainDate.from(date), 1, zone);

/** Weeks begin on Monday. */
export function weekOf(date, zone) {
  const day = Temporal.PlainDate.from(date);
  return span(day.subtract({ days: day.dayOfWeek - 1 }), 7, zone);
}

export const weekAround = (time, zone) => weekOf(localDate(time, zone), zone);
