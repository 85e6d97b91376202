import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

// Dates are YYYY-MM-DD and are counted in UTC, so that the server's own zone plays no part.

const addDays = (date, days) => dayjs.utc(date).add(days, 'day').format('YYYY-MM-DD');

/** Swedish writes dates the ISO way. */
export const localDate = (time, timeZone) => new Date(time).toLocaleDateString('sv', { timeZone });

const span = (start, days, zone) => ({
  start,
  from: dayjs.tz(start, zone).toDate(),
  until: dayjs.tz(addDays(start, days), zone).toDate(),
});

export const dayOf = (date, zone) => span(date, 1, zone);

/** Weeks begin on Monday. */
export const weekOf = (date, zone) =>
  span(addDays(date, -((dayjs.utc(date).day() + 6) % 7)), 7, zone);
