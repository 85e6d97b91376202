import { RATE_NAMES } from '../../../../common/fields.js';
import {
  dropOf,
  dropPointOf,
  meetingPointOf,
  pickupOf,
  placeColumns,
} from '../../../../common/rides.js';
import { decodePoints, metresBetween } from '../../../../common/routeLine.js';
import {
  DESTINATION_QUOTE_MS,
  MAX_WALK_METRES,
  MIN_TRIP_METRES,
  QUOTE_VALID_MS,
} from '../../../../common/rules.js';
import { Refusal, notFound } from '../../refusal.js';
import { briefCoop } from '../coops/directory.js';
import { pick } from '../pick.js';
import { planTrip } from './plannedRoute.js';
import { fareRange, priceTrip } from './pricing.js';
import { currentFareTable } from './tables.js';

/** Leaves room for the cap within a 32-bit column. */
const MAX_FARE = 1_000_000_000;

export function assertFarEnough(from, to, message) {
  if (metresBetween(from, to) < MIN_TRIP_METRES) throw new Refusal(422, 'too_close', message);
}

function assertWalkable(place, stop, what) {
  if (!stop || metresBetween(place, stop) <= MAX_WALK_METRES) return;
  const message = `That is over ${MAX_WALK_METRES} m from your ${what}. Change the ${what} instead.`;
  throw new Refusal(422, 'walk_too_long', message);
}

const kerbFor = (place, kerb) => ({ ...kerb, walkM: Math.round(metresBetween(place, kerb)) });

/** With `ride`, the quote is for a new destination, and its route starts where the car is. */
export async function storeQuote(ctx, { coop, pickup, drop, route, rates, riderId, ride }) {
  const rideId = ride?.id;
  const points = decodePoints(route.polyline);
  const { km, minutes, fare, lines } = priceTrip(rates, route);
  if (fare > MAX_FARE) throw new Refusal(422, 'too_far', 'That trip is too long to price.');
  const data = {
    riderId,
    rideId,
    coopId: coop.id,
    currency: coop.currency,
    ...placeColumns(pickup, drop),
    meetingPoint: ride ? meetingPointOf(ride) : kerbFor(pickup, points[0]),
    dropPoint: kerbFor(drop, points.at(-1)),
    polyline: route.polyline,
    hasToll: route.hasToll,
    routeSeconds: route.seconds,
    km,
    minutes,
    fare,
    rates,
    expiresAt: new Date(ctx.clock.now() + (ride ? DESTINATION_QUOTE_MS : QUOTE_VALID_MS)),
  };
  const { id } = await ctx.db.quote.create({ data, select: { id: true } });
  return {
    id,
    ...pick(data, [
      'coopId',
      'currency',
      'meetingPoint',
      'dropPoint',
      'polyline',
      'hasToll',
      'km',
      'minutes',
      'fare',
      'rates',
      'expiresAt',
    ]),
    coop: briefCoop(coop),
    pickup: pickupOf(data),
    drop: dropOf(data),
    lines,
    fareRange: fareRange(rates, fare, { uncapped: Boolean(rideId) }),
    cancelFee: rates.cancelFee,
  };
}

/** The co-op that would serve the trip. Refuses a trip that none would. */
export async function coopForTrip(ctx, { pickup, drop }) {
  const coop = await ctx.coops.serving(pickup);
  if (!coop) throw new Refusal(422, 'not_served', 'Not yet served here');
  assertFarEnough(pickup, drop, `Choose a destination at least ${MIN_TRIP_METRES} m away.`);
  return coop;
}

/** `trip` may have a `meetingPoint` and a `dropPoint`, where the rider wants the car to stop. */
export async function quoteFare(ctx, coop, riderId, trip) {
  const { pickup, drop } = trip;
  assertWalkable(pickup, trip.meetingPoint, 'pickup');
  assertWalkable(drop, trip.dropPoint, 'destination');
  const rates = pick(await currentFareTable(ctx.db, coop.id, ctx.clock.now()), RATE_NAMES);
  const route = await planTrip(ctx, coop, rates, trip);
  return storeQuote(ctx, { coop, pickup, drop, route, rates, riderId });
}

/** `where` says whose quote it must be, and for which ride if any. */
export async function liveQuote(db, where, now) {
  const quote = await db.quote.findFirst({ where });
  if (!quote) throw notFound('quote');
  if (quote.expiresAt < now) {
    throw new Refusal(409, 'quote_expired', 'That price has lapsed. Refresh it to go on.');
  }
  return quote;
}

/** The part of a ride that a quote decides. */
export const quotedTerms = (quote) => ({
  ...pick(quote, ['dropLat', 'dropLng', 'dropLabel', 'polyline', 'routeSeconds']),
  dropPoint: dropPointOf(quote),
  hasToll: Boolean(quote.hasToll),
  quotedKm: quote.km,
  quotedMin: quote.minutes,
  quotedFare: quote.fare,
});
