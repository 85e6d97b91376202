import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

// The books keep the co-op's days, wherever the phone is. Day.js's own time zone plugin reads back
// a formatted date, which Hermes cannot do.

dayjs.extend(utc);

const clocks = new Map();

function clockOf(timeZone) {
  if (!clocks.has(timeZone)) {
    const units = ['year', 'month', 'day', 'hour', 'minute'].map((unit) => [unit, 'numeric']);
    const options = { ...Object.fromEntries(units), hour12: false, timeZone };
    clocks.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  return clocks.get(timeZone);
}

function wallClock(time, timeZone) {
  const digits = clockOf(timeZone).format(new Date(time)).match(/\d+/g);
  const [month, day, year, hour, minute] = digits.map(Number);
  // The hour after midnight may be written as 24.
  return dayjs.utc(Date.UTC(year, month - 1, day, hour % 24, minute));
}

/** As 'YYYY-MM-DD'. */
export const coopDate = (time, timeZone) => wallClock(time, timeZone).format('YYYY-MM-DD');

export const formatCoopTime = (time, timeZone) =>
  wallClock(time, timeZone).format('D MMM YYYY, HH:mm');

export const formatCoopDay = (time, timeZone) => wallClock(time, timeZone).format('D MMM YYYY');
