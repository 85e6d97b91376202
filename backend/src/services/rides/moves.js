import { DRIVER_TAPS, RIDE, meetingPointOf } from '../../../../common/rides.js';
import { DbNull } from '../../config/database.js';
import { Refusal, notFound } from '../../refusal.js';
import { quotedTerms } from '../fares/quotes.js';
import { pick } from '../pick.js';
import { vehicleOfDriver } from './receipt.js';

/** Every way that a ride's status can change. */
const MOVES = {
  accept: { from: [RIDE.requested], to: RIDE.accepted },
  ...Object.fromEntries(
    Object.entries(DRIVER_TAPS).map(([tap, { from, to }]) => [tap, { from: [from], to }]),
  ),
  takeBackArrival: { from: [RIDE.arrived], to: RIDE.accepted },
  cancel: { from: [RIDE.requested, RIDE.accepted, RIDE.arrived], to: RIDE.cancelled },
  redispatch: { from: [RIDE.accepted, RIDE.arrived], to: RIDE.requested },
  giveUp: { from: [RIDE.requested], to: RIDE.noDriver },
};

const WHY_NOT = {
  [RIDE.requested]: ['wrong_state', 'This ride has no driver yet.'],
  [RIDE.accepted]: ['wrong_state', 'Tap Arrived first.'],
  [RIDE.arrived]: ['wrong_state', 'Start the trip first.'],
  [RIDE.inProgress]: ['wrong_state', 'The trip has already started.'],
  [RIDE.completed]: ['ride_ended', 'This ride is already completed.'],
  [RIDE.cancelled]: ['ride_ended', 'This ride was cancelled.'],
  [RIDE.noDriver]: ['ride_ended', 'This ride found no driver.'],
};

export const refusalForStatus = (ride) => new Refusal(409, ...WHY_NOT[ride.status]);

export function assertCanMove(ride, move) {
  if (!MOVES[move].from.includes(ride.status)) throw refusalForStatus(ride);
}

const FROM_QUOTE = [
  'riderId',
  'coopId',
  'currency',
  'rates',
  'pickupLat',
  'pickupLng',
  'pickupLabel',
];

export const createRide = (tx, quote, now, details) =>
  tx.ride.create({
    data: {
      ...pick(quote, FROM_QUOTE),
      meetingPoint: meetingPointOf(quote),
      ...quotedTerms(quote),
      ...details,
      quoteId: quote.id,
      reviewReasons: [],
      requestedAt: new Date(now),
      searchStartedAt: new Date(now),
    },
  });

export async function lockRide(tx, id) {
  await tx.$executeRaw`SELECT 1 FROM "Ride" WHERE id = ${id}::uuid FOR NO KEY UPDATE`;
  const ride = await tx.ride.findUnique({ where: { id } });
  if (!ride) throw notFound('ride');
  return ride;
}

export async function updateRide(change, data) {
  const { id, status } = change.ride;
  change.ride = await change.tx.ride.update({
    where: { id, status },
    data: { ...data, version: { increment: 1 } },
  });
}

function moveRide(change, move, data) {
  assertCanMove(change.ride, move);
  return updateRide(change, { ...data, status: MOVES[move].to });
}

export async function assignDriver(change, driverId) {
  const vehicle = await vehicleOfDriver(change.tx, driverId);
  await moveRide(change, 'accept', { driverId, vehicle, acceptedAt: new Date(change.now) });
}

/** The wait begins only once the car is at the meeting point. */
export const markArrived = (change, tappedAt, { isFar }) =>
  moveRide(change, 'arrive', {
    arrivedAt: new Date(tappedAt),
    waitingSince: isFar ? null : new Date(tappedAt),
  });

export const unmarkArrived = (change) =>
  moveRide(change, 'takeBackArrival', { arrivedAt: null, waitingSince: null });

export const markStarted = (change, tappedAt) =>
  moveRide(change, 'start', { startedAt: new Date(tappedAt), liveRoute: DbNull });

export const returnToSearch = (change, { awaitingRider }) =>
  moveRide(change, 'redispatch', {
    redispatched: true,
    awaitingRider,
    driverId: null,
    vehicle: DbNull,
    searchStartedAt: new Date(change.now),
    acceptedAt: null,
    arrivedAt: null,
    waitingSince: null,
    pickupDueAt: null,
    liveRoute: DbNull,
  });

/** The search gets its whole time, however long the rider took to answer. */
export const resumeSearch = (change) =>
  updateRide(change, { awaitingRider: false, searchStartedAt: new Date(change.now) });

/** Makes a ride's last move, whichever it is. Nothing is due unless `data` says so. */
export const endRide = (change, move, data) =>
  moveRide(change, move, {
    amountDue: 0,
    endedAt: new Date(change.now),
    note: null,
    awaitingRider: false,
    liveRoute: DbNull,
    pendingQuote: DbNull,
    replacedTerms: DbNull,
    ...(change.ride.pendingQuote && { destinationLapsedAt: new Date(change.now) }),
    ...data,
  });
