import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { SECOND } from '../../common/rules.js';
import { serverNow } from '../services/server/clock';
import { selectCoopTimezone } from '../store/account/slice';
import { coopDate } from '../utils/coopTime';
import { addWeeks, mondayOf } from '../utils/weeks';

const CHECK_EVERY_MS = 5 * SECOND;

/** Today's date in the user's co-op. It turns over at midnight there. */
export function useCoopToday() {
  const timezone = useSelector(selectCoopTimezone);
  const [today, setToday] = useState(() => coopDate(serverNow(), timezone));
  useEffect(() => {
    const timer = setInterval(() => setToday(coopDate(serverNow(), timezone)), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [timezone]);
  return today;
}

/** The state of a `WeekPicker`. It follows the present week until an earlier one is chosen. */
export function useWeekChoice() {
  const today = useCoopToday();
  const [earlier, setEarlier] = useState(null);
  const monday = earlier ?? mondayOf(today);
  function step(weeks) {
    const next = addWeeks(monday, weeks);
    setEarlier(next < mondayOf(today) ? next : null);
  }
  return { today, monday, isLatest: earlier === null, step };
}
