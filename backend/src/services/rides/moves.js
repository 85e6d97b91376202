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

export const createRide = (tx, quote, now) =>
  tx.ride.create({
    data: {
      ...pick(quote, FROM_QUOTE),
      meetingPoint: meetingPointOf(quote),
      ...quotedTerms(quote),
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

export const markArrived = (change, tappedAt) =>
  moveRide(change, 'arrive', { arrivedAt: new Date(tappedAt) });

export const markStarted = (change, tappedAt) =>
  moveRide(change, 'start', { startedAt: new Date(tappedAt), liveRoute: DbNull });

export const returnToSearch = (change) =>
  moveRide(change, 'redispatch', {
    redispatched: true,
    driverId: null,
    vehicle: DbNull,
    searchStartedAt: new Date(change.now),
    acceptedAt: null,
    arrivedAt: null,
    pickupDueAt: null,
    liveRoute: DbNull,
  });

/** Makes a ride's last move, whichever it is. Nothing is due unless `data` says so. */
export const endRide = (change, move, data) =>
  moveRide(change, move, {
    amountDue: 0,
    endedAt: new Date(change.now),
    liveRoute: DbNull,
    pendingQuote: DbNull,
    replacedTerms: DbNull,
    ...data,
  });
