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

/** The week of `date`, and then each following one without end. */
export function* weeksFrom(date, zone) {
  for (let day = Temporal.PlainDate.from(date); ; day = day.add({ weeks: 1 })) {
    yield weekOf(day, zone);
  }
}

/** Returns a function that writes a time as the zone's clocks show it: 2026-06-10 12:00:00. */
export const wallClock = (timeZone) =>
  new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' }).format;
