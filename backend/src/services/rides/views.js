import { dropPointOf, meetingPointOf } from '../../../../common/rides.js';
import { FREE_CANCEL_MS, RATING_WINDOW_MS } from '../../../../common/rules.js';
import { notFound } from '../../refusal.js';
import { publicPerson } from '../accounts/users.js';
import { briefCoop } from '../coops/directory.js';
import { priceFinishedTrip, priceTrip, rangeOfRide } from '../fares/pricing.js';
import { pick } from '../pick.js';
import { openBankCheck } from './bankCheck.js';
import { amountOwed } from './debt.js';
import { viewAdjustments, viewReceipt } from './receipt.js';
import { viewReview } from './reviewView.js';

const SHOWN_FIELDS = `
  id version status riderId driverId coopId currency rates polyline hasToll
  pickupLat pickupLng pickupLabel dropLat dropLng dropLabel
  quotedKm quotedMin quotedFare actualKm actualMin finalFare distanceSource
  cancelledBy endReason redispatched awaitingRider destinationChanged destinationLapsedAt
  waitingSince pricedAtStop amountUndecided decideBy
  requestedAt searchStartedAt acceptedAt arrivedAt startedAt completedAt endedAt
  paymentStatus amountDue amountCollected amountRefunded amountWrittenOff amountChargedBack isTrial`
  .trim()
  .split(/\s+/);

/** Takes the arguments of Prisma's `findMany`, and returns rides with all that `viewRide` needs. */
export async function loadRides(ctx, query) {
  const rides = await ctx.db.ride.findMany({
    ...query,
    omit: { liveRoute: true, ...query.omit },
    include: {
      rider: true,
      driver: true,
      operations: { orderBy: { step: 'asc' } },
      ratings: true,
      adjustments: { orderBy: [{ createdAt: 'asc' }, { id: 'asc' }], include: { by: true } },
      problems: { orderBy: { id: 'asc' } },
    },
  });
  return Promise.all(
    rides.map(async (ride) => ({ ...ride, coop: await ctx.coops.get(ride.coopId) })),
  );
}

export async function loadRide(ctx, id) {
  const [ride] = await loadRides(ctx, { where: { id } });
  if (!ride) throw notFound('ride');
  return ride;
}

export const administers = (user, { coopId }) => user.role === 'admin' && user.coopId === coopId;

/** After a driver has cancelled on them, a rider may cancel for free. */
export const cancelTerms = (ride) => ({
  cancelFee: ride.redispatched ? 0 : ride.rates.cancelFee,
  freeCancelUntil:
    ride.acceptedAt && !ride.redispatched ? new Date(+ride.acceptedAt + FREE_CANCEL_MS) : null,
});

function linesOf(ride) {
  if (!ride.endedAt)
    return priceTrip(ride.rates, { km: ride.quotedKm, minutes: ride.quotedMin }).lines;
  if (ride.finalFare === null)
    return ride.amountDue ? [{ kind: 'cancel_fee', amount: ride.amountDue }] : [];
  const { fare, lines } = priceFinishedTrip(ride, { km: ride.actualKm, minutes: ride.actualMin });
  // An excess that was waived leaves the fare at its cap after all.
  return fare > ride.finalFare ? [...lines, { kind: 'cap', amount: ride.finalFare - fare }] : lines;
}

const pendingDestination = ({ id, dropLabel, dropLat, dropLng, fare, km, minutes }) => ({
  quoteId: id,
  label: dropLabel,
  lat: dropLat,
  lng: dropLng,
  fare,
  km,
  minutes,
});

function paymentDetails({ operations, paymentRef }) {
  const charges = operations.map((operation) =>
    pick(operation, ['kind', 'amount', 'status', 'brand', 'last4', 'createdAt']),
  );
  return { paymentRef, charges, card: charges[0] ? pick(charges[0], ['brand', 'last4']) : null };
}

const NO_PAYMENT_DETAILS = { paymentRef: null, charges: [], card: null };

/** What a driver who cancelled may still know: that the ride is no longer theirs. */
const leftRide = (ride) => ({
  ...pick(ride, [
    'id',
    'version',
    'status',
    'coopId',
    'cancelledBy',
    'redispatched',
    'paymentStatus',
  ]),
  driverId: null,
  driver: null,
  rider: null,
});

/** A ride as its rider, its driver or an admin of its co-op sees it. */
export function viewRide(ctx, ride, viewer) {
  const isRider = viewer.id === ride.riderId;
  const isAdmin = administers(viewer, ride);
  const serverTime = ctx.clock.now();
  if (!isRider && !isAdmin && viewer.id !== ride.driverId) return { ...leftRide(ride), serverTime };
  const myRating = ride.ratings.find(({ fromUserId }) => fromUserId === viewer.id);
  return {
    ...pick(ride, SHOWN_FIELDS),
    meetingPoint: meetingPointOf(ride),
    dropPoint: dropPointOf(ride),
    ...cancelTerms(ride),
    ...(isRider || isAdmin ? paymentDetails(ride) : NO_PAYMENT_DETAILS),
    ...(isAdmin && pick(ride, ['reviewReasons', 'needsReview', 'refundReason'])),
    ...(isAdmin && viewAdjustments(ride)),
    ...viewReceipt(ride),
    ...viewReview(ride, viewer, isAdmin),
    bankCheck: isRider ? openBankCheck(ride, serverTime) : null,
    note: isRider || viewer.id === ride.driverId ? ride.note : null,
    offlineTrip: ride.offlineTrip && pick(ride.offlineTrip, ['km', 'minutes', 'fare']),
    serverTime,
    coop: briefCoop(ride.coop),
    fareRange: rangeOfRide(ride),
    lines: linesOf(ride),
    amountOwed: amountOwed(ride),
    pendingDestination: ride.pendingQuote && pendingDestination(ride.pendingQuote),
    rider: publicPerson(ride.rider),
    driver: ride.driver && { ...publicPerson(ride.driver), ...ride.vehicle },
    myRating: myRating ? pick(myRating, ['stars', 'comment']) : null,
    rateUntil: ride.completedAt && new Date(+ride.completedAt + RATING_WINDOW_MS),
  };
}
