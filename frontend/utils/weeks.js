import dayjs from 'dayjs';

// A week is named by its Monday, as 'YYYY-MM-DD'. The server picks it in the co-op's time zone.

export const addWeeks = (monday, count) => dayjs(monday).add(count, 'week').format('YYYY-MM-DD');

export function formatWeek(monday) {
  const sunday = dayjs(monday).add(6, 'day');
  return `${dayjs(monday).format('D MMM')} – ${sunday.format('D MMM YYYY')}`;
}
