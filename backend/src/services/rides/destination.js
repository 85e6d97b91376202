import { RIDE, dropOf, dropPointOf } from '../../../../common/rides.js';
import { metresBetween } from '../../../../common/routeLine.js';
import {
  AT_DROP_METRES,
  DESTINATION_LAPSES_MS,
  MIN_TRIP_METRES,
} from '../../../../common/rules.js';
import { DbNull } from '../../config/database.js';
import { Refusal } from '../../refusal.js';
import { assertFarEnough, liveQuote, quotedTerms } from '../fares/quotes.js';
import { pick } from '../pick.js';
import { updateRide } from './moves.js';

export function assertOnTrip(ride) {
  if (ride.status === RIDE.inProgress) return;
  throw new Refusal(409, 'wrong_state', 'The destination can only be changed during the trip.');
}

export const assertRealChange = (ride, drop) =>
  assertFarEnough(
    dropOf(ride),
    drop,
    `That is within ${MIN_TRIP_METRES} m of your destination. Just ask your driver.`,
  );

const isAtDrop = (ride, car) =>
  Boolean(car) && metresBetween(car, dropPointOf(ride)) <= AT_DROP_METRES;

/** The old quote stands until the driver's app acknowledges the new one. */
export async function storeProposal(change, quoteId, car) {
  const { tx, ride, now } = change;
  assertOnTrip(ride);
  const quote = await liveQuote(tx, { id: quoteId, riderId: ride.riderId, rideId: ride.id }, now);
  const isRepeat =
    ride.pendingQuote?.id === quoteId ||
    (ride.dropLat === quote.dropLat && ride.dropLng === quote.dropLng);
  if (isRepeat) return;
  const pendingQuote = { ...quote, proposedAt: now, proposedAtDrop: isAtDrop(ride, car) };
  await updateRide(change, { pendingQuote, destinationLapsedAt: null });
}

export const dropProposal = (change) =>
  change.ride.pendingQuote && updateRide(change, { pendingQuote: DbNull });

/**
 * Whether the waiting change has run out of time, or the car has come to the old drop-off without
 * it. A rider who is already there may still ask to be driven on. `fixes` are those since it was made.
 */
export function hasProposalLapsed({ ride, now }, fixes) {
  const { proposedAt = 0, proposedAtDrop } = ride.pendingQuote;
  if (now - proposedAt >= DESTINATION_LAPSES_MS) return true;
  return !proposedAtDrop && fixes.some((fix) => isAtDrop(ride, fix));
}

export const lapseProposal = (change) =>
  updateRide(change, { pendingQuote: DbNull, destinationLapsedAt: new Date(change.now) });

/** The earlier terms, if a change of destination was acknowledged only after this moment. */
export function termsAt(ride, moment) {
  const replaced = ride.replacedTerms?.find(({ until }) => moment < until);
  return replaced && { ...replaced.terms, destinationLapsedAt: new Date(moment) };
}

export function bindDestination(change) {
  const { ride, now } = change;
  const terms = { ...quotedTerms(ride.pendingQuote), destinationChanged: true };
  const replaced = { until: now, terms: pick(ride, Object.keys(terms)) };
  return updateRide(change, {
    ...terms,
    replacedTerms: [...(ride.replacedTerms ?? []), replaced],
    pendingQuote: DbNull,
    liveRoute: DbNull,
  });
}
