import { z } from 'zod';
import { RIDE } from '../../../../common/rides.js';
import { amount, clockReading, currency, id, kerb, place, polyline, time } from './basics.js';
import { briefCoop } from './coops.js';
import { fareLine, fareRange, rates } from './fares.js';
import { rideAtKerb } from './kerb.js';
import { ridePayment } from './payments.js';
import { person, vehicle } from './people.js';
import { rideRating } from './ratings.js';
import { rideAdjustments, rideReceipt } from './receipts.js';
import { rideReview } from './reviews.js';

export const rideStatus = z.enum(Object.values(RIDE));

const parties = z.object({
  coopId: id,
  coop: briefCoop,
  riderId: id,
  rider: person,
  driverId: id.nullable(),
  driver: person.extend(vehicle.partial().shape).nullable().describe('With that ride’s vehicle'),
});

/** The places are null once the rider's data is deleted. */
const places = z.object({
  pickupLat: z.number().nullable(),
  pickupLng: z.number().nullable(),
  pickupLabel: z.string().nullable(),
  dropLat: z.number().nullable(),
  dropLng: z.number().nullable(),
  dropLabel: z.string().nullable(),
  meetingPoint: kerb.nullable(),
  dropPoint: kerb.nullable(),
  polyline: polyline.nullish().describe('Precision 6; left out of lists'),
  hasToll: z.boolean(),
  destinationChanged: z.boolean(),
  destinationLapsedAt: time.nullable().describe('When the last change lapsed without binding'),
  pendingDestination: place
    .extend({ quoteId: id, fare: amount, km: z.number(), minutes: z.number() })
    .nullable(),
});

const price = z.object({
  currency,
  rates,
  quotedKm: z.number(),
  quotedMin: z.number(),
  quotedFare: amount,
  fareRange,
  actualKm: z.number().nullable(),
  actualMin: z.number().nullable(),
  distanceSource: z.string().nullable(),
  pricedAtStop: z.boolean().describe('Complete was forgotten, so the trip ended at the halt'),
  finalFare: amount.nullable(),
  lines: z.array(fareLine),
  cancelFee: amount,
  freeCancelUntil: time.nullable(),
});

const progress = z.object({
  status: rideStatus,
  cancelledBy: z.enum(['rider', 'driver', 'system']).nullable(),
  endReason: z.string().nullable(),
  redispatched: z.boolean(),
  requestedAt: time,
  searchStartedAt: time,
  acceptedAt: time.nullable(),
  arrivedAt: time.nullable(),
  startedAt: time.nullable(),
  completedAt: time.nullable(),
  endedAt: time.nullable(),
});

const forAdmins = z.object({
  needsReview: z.boolean(),
  reviewReasons: z.array(z.string()),
  refundReason: z.string().nullable(),
});

export const wholeRide = z
  .object({
    id,
    version: z.int(),
    serverTime: clockReading,
    ...parties.shape,
    ...places.shape,
    ...price.shape,
    ...progress.shape,
    ...rideAtKerb.shape,
    ...rideReview.shape,
    ...ridePayment.shape,
    ...rideReceipt.shape,
    ...rideAdjustments.partial().shape,
    ...rideRating.shape,
    ...forAdmins.partial().shape,
  })
  .meta({ id: 'Ride' });

const leftRide = wholeRide
  .pick({
    id: true,
    version: true,
    serverTime: true,
    status: true,
    coopId: true,
    cancelledBy: true,
    redispatched: true,
    paymentStatus: true,
  })
  .extend({ driverId: z.null(), driver: z.null(), rider: z.null() })
  .meta({ id: 'LeftRide', description: 'All that a driver who cancelled still sees of a ride' });

export const rideOrLeftRide = z.union([wholeRide, leftRide]);
