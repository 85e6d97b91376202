import { RATE_NAMES } from '../../../../common/fields.js';
import {
  dropOf,
  dropPointOf,
  meetingPointOf,
  pickupOf,
  placeColumns,
} from '../../../../common/rides.js';
import { decodePoints, metresBetween } from '../../../../common/routeLine.js';
import { MIN_TRIP_METRES, QUOTE_VALID_MS } from '../../../../common/rules.js';
import { Refusal, notFound } from '../../refusal.js';
import { briefCoop } from '../coops/directory.js';
import { pick } from '../pick.js';
import { planRoute } from './plannedRoute.js';
import { fareRange, priceTrip } from './pricing.js';
import { currentFareTable } from './tables.js';

/** Leaves room for the cap within a 32-bit column. */
const MAX_FARE = 1_000_000_000;

export function assertFarEnough(from, to, message) {
  if (metresBetween(from, to) < MIN_TRIP_METRES) throw new Refusal(422, 'too_close', message);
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
    expiresAt: new Date(ctx.clock.now() + QUOTE_VALID_MS),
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

export async function quoteFare(ctx, coop, riderId, { pickup, drop }) {
  const [route, table] = await Promise.all([
    planRoute(ctx, coop, pickup, drop),
    currentFareTable(ctx.db, coop.id),
  ]);
  return storeQuote(ctx, { coop, pickup, drop, route, rates: pick(table, RATE_NAMES), riderId });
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
