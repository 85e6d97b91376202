import { least, mean, median, sum } from 'd3-array';
import { DAY, HOUR, MINUTE } from '../../../../common/rules.js';

// A router assumes empty roads. A real trip takes pace × (the router's minutes + an allowance for
// pulling out, finding the door and parking). Both are learned from the co-op's own trips. Paces
// are averaged as logarithms, so that twice as slow and twice as fast cancel out.

export const TRIPS_REMEMBERED = 1000;

/** What a new co-op starts from, and how many trips that start is worth. */
const START = { pace: 1.25, allowance: 2, trips: 3 };
const ALLOWANCES = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5];
const TRIPS_TO_LEARN_ALLOWANCE = 30;
/** Outside these, it was a test, a forgotten Complete or an errand, and says nothing of traffic. */
const BELIEVABLE = { minutes: 1, lowPace: 0.25, highPace: 5 };
/** A trip farther than this from the others pulls no harder for being farther still. */
const OUTLIER_LOG_PACE = 0.25;
/** The usual pace gives way to this hour's, and that to the present one, as if it were so many trips. */
const PRIOR_TRIPS = 2;
const OTHER_KIND_OF_DAY = 0.1;
const FADE = { justEnded: 15 * MINUTE, timeOfDay: 45 * MINUTE, earlierDays: 28 * DAY };
/** The allowance of a car under way runs out over about this many minutes of route. */
const ARRIVING_MINUTES = 3;

const logPace = (trip, allowance) => Math.log(trip.actualMin / (trip.seconds / 60 + allowance));

function isBelievable(trip) {
  const pace = Math.exp(logPace(trip, START.allowance));
  const { minutes, lowPace, highPace } = BELIEVABLE;
  return trip.seconds > 0 && trip.actualMin >= minutes && pace >= lowPace && pace <= highPace;
}

/** The allowance with which short and long trips agree best on one pace. */
function learnAllowance(trips) {
  if (trips.length < TRIPS_TO_LEARN_ALLOWANCE) return START.allowance;
  return least(ALLOWANCES, (allowance) => {
    const paces = trips.map((trip) => logPace(trip, allowance));
    const middle = median(paces);
    const spread = mean(paces, (pace) => Math.abs(pace - middle));
    return trips.length * Math.log(spread + 0.01) + (allowance - START.allowance) ** 2;
  });
}

/** Huber's weighted mean of `{ value, weight }`: a mean near the middle, a median in the tails. */
function robustMean(samples) {
  let middle = samples.at(-1).value;
  for (let round = 0; round < 12; round++) {
    const pull = ({ value, weight }) =>
      weight * Math.min(1, OUTLIER_LOG_PACE / Math.abs(value - middle));
    middle = sum(samples, (sample) => pull(sample) * sample.value) / sum(samples, pull);
  }
  return middle;
}

function localClock(timezone) {
  const format = new Intl.DateTimeFormat('en-GB', {
    timeZone: timezone,
    weekday: 'short',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  });
  return (time) => {
    const [, day, hour, minute] = /(\w+)\D+(\d+)\D(\d+)/.exec(format.format(time));
    return { weekend: day.startsWith('S'), timeOfDay: hour * HOUR + minute * MINUTE };
  };
}

// From the end, because of the trips that started lately only the quick ones are known yet.
const ageOf = (trip, now) => Math.max(0, now - trip.startedAt - trip.actualMin * MINUTE);

/** Weighs trips of earlier days by how near to this time of day, and of the week, they started. */
function atThisHour(now, timezone) {
  const clock = localClock(timezone);
  const today = clock(now);
  return (trip) => {
    const age = ageOf(trip, now);
    if (age < DAY / 2) return 0;
    const then = clock(trip.startedAt);
    const apart = Math.abs(then.timeOfDay - today.timeOfDay);
    const nearness = Math.exp(-((Math.min(apart, DAY - apart) / FADE.timeOfDay) ** 2) / 2);
    const kindOfDay = then.weekend === today.weekend ? 1 : OTHER_KIND_OF_DAY;
    return nearness * kindOfDay * Math.exp(-age / FADE.earlierDays);
  };
}

const justEnded = (now) => (trip) => Math.exp(-ageOf(trip, now) / FADE.justEnded);

/**
 * Learns from completed trips, `{ startedAt, seconds (the router's), actualMin }`, and returns
 * `estimate({ seconds })`: the minutes that a route starting `now` will take. With `underWay`, the
 * route is what remains for a moving car, and the minutes fall to zero with it.
 */
export function learnTravelTimes(history, { timezone, now }) {
  const trips = history.filter(isBelievable);
  const allowance = learnAllowance(trips);
  const refine = (prior, priorTrips, weigh) =>
    robustMean([
      ...trips.map((trip) => ({ value: logPace(trip, allowance), weight: weigh(trip) })),
      { value: prior, weight: priorTrips },
    ]);
  const usual = refine(Math.log(START.pace), START.trips, () => 1);
  const thisHour = refine(usual, PRIOR_TRIPS, atThisHour(now, timezone));
  const pace = Math.exp(refine(thisHour, PRIOR_TRIPS, justEnded(now)));

  return ({ seconds }, { underWay = false } = {}) => {
    const minutes = Math.max(0, seconds) / 60;
    const share = underWay ? minutes / (minutes + ARRIVING_MINUTES) : 1;
    return pace * (minutes + share * allowance);
  };
}
