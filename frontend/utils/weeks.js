import dayjs from 'dayjs';

// Dates are 'YYYY-MM-DD' in the co-op's time zone, and a week is named by its Monday.

export const addDays = (date, count) => dayjs(date).add(count, 'day').format('YYYY-MM-DD');

export const addWeeks = (monday, count) => addDays(monday, 7 * count);

export const mondayOf = (date) => addDays(date, -((dayjs(date).day() + 6) % 7));

export const formatWeekday = (date) => dayjs(date).format('ddd D');

/** With `first`, the span from that week through this one. */
export function formatWeek(monday, first = monday) {
  const [start, end] = [dayjs(first), dayjs(monday).add(6, 'day')];
  const needsYear = first !== monday && !start.isSame(end, 'year');
  return `${start.format(needsYear ? 'D MMM YYYY' : 'D MMM')} – ${end.format('D MMM YYYY')}`;
}
