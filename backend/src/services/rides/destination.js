import { RIDE, dropOf } from '../../../../common/rides.js';
import { MIN_TRIP_METRES } from '../../../../common/rules.js';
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

/** The old quote stands until the driver's app acknowledges the new one. */
export async function storeProposal(change, quoteId) {
  const { tx, ride, now } = change;
  assertOnTrip(ride);
  const quote = await liveQuote(tx, { id: quoteId, riderId: ride.riderId, rideId: ride.id }, now);
  const isRepeat =
    ride.pendingQuote?.id === quoteId ||
    (ride.dropLat === quote.dropLat && ride.dropLng === quote.dropLng);
  if (!isRepeat) await updateRide(change, { pendingQuote: quote });
}

export const dropProposal = (change) =>
  change.ride.pendingQuote && updateRide(change, { pendingQuote: DbNull });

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
