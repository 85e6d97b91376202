import { useState } from 'react';
import { typedNumber } from '../../../../common/books.js';
import { MAX_SEARCH_LENGTH } from '../../../../common/fields.js';
import { Field, Segments } from '../../../components/kit';
import { WeekPicker } from '../../../components/WeekPicker';
import { useWeekChoice } from '../../../hooks/useCoopCalendar';
import { useDebounced } from '../../../hooks/useDebounced';
import { addDays, formatWeekday } from '../../../utils/weeks';

const WAYS = [
  { value: 'receipt', title: 'Receipt' },
  { value: 'member', title: 'Member' },
  { value: 'day', title: 'Day' },
];

const FIELDS = {
  receipt: { label: 'Receipt number', inputMode: 'numeric' },
  member: { label: 'Member’s name or number' },
};

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** `filter` is what to ask the server for, or undefined for all rides. */
export function useRideSearch() {
  const [way, setWay] = useState('receipt');
  const [typed, setTyped] = useState({ receipt: '', member: '' });
  const [weekday, setWeekday] = useState(null);
  const week = useWeekChoice();
  const settled = useDebounced(typed);

  const days = WEEKDAYS.map((n) => addDays(week.monday, n)).filter((day) => day <= week.today);
  const day = days[weekday] ?? days.at(-1);
  const wanted = { receipt: typedNumber(settled.receipt), member: settled.member.trim(), day }[way];
  const isUnreadable = way === 'receipt' && settled.receipt.trim() && wanted === undefined;
  return {
    filter: wanted === undefined || wanted === '' ? undefined : { [way]: wanted },
    week,
    ways: { options: WAYS, value: way, onChange: setWay },
    days: {
      options: days.map((value) => ({ value, title: formatWeekday(value) })),
      value: day,
      onChange: (chosen) => setWeekday(days.indexOf(chosen)),
    },
    field: FIELDS[way] && {
      ...FIELDS[way],
      value: typed[way],
      onChangeText: (text) => setTyped({ ...typed, [way]: text }),
      error: isUnreadable ? 'Enter the number in digits.' : undefined,
    },
  };
}

export function RideSearch({ search: { ways, field, week, days } }) {
  return (
    <>
      <Segments {...ways} />
      {field && <Field {...field} autoCorrect={false} maxLength={MAX_SEARCH_LENGTH} />}
      {!field && <WeekPicker choice={week} />}
      {!field && <Segments {...days} />}
    </>
  );
}
