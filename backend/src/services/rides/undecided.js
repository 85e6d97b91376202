import { DAY, UNDECIDED_DAYS } from '../../../../common/rules.js';
import { DEADLINE, schedule, unschedule } from '../deadlines/schedule.js';
import { updateRide } from './moves.js';

// An amount that the rider was not shown beforehand is charged only if an admin confirms it: the
// excess of an uncapped fare, or the fare of a trip that was driven while the ride was ended.

export async function awaitDecision(change) {
  const decideBy = new Date(change.now + UNDECIDED_DAYS * DAY);
  await updateRide(change, { decideBy });
  await schedule(change.tx, DEADLINE.undecided, change.ride.id, decideBy);
}

async function decide(change, data) {
  await updateRide(change, { ...data, amountUndecided: 0, decideBy: null });
  await unschedule(change.tx, [DEADLINE.undecided], change.ride.id);
}

export function confirmUndecided(change) {
  const { amountDue, amountUndecided, offlineTrip } = change.ride;
  const trip = offlineTrip && {
    finalFare: offlineTrip.fare,
    actualKm: offlineTrip.km,
    actualMin: offlineTrip.minutes,
    distanceSource: offlineTrip.distanceSource,
  };
  return decide(change, { ...trip, amountDue: amountDue + amountUndecided });
}

export function waiveUndecided(change) {
  const { amountDue, amountUndecided, finalFare } = change.ride;
  return amountUndecided > 0 && decide(change, { finalFare: finalFare && amountDue });
}
