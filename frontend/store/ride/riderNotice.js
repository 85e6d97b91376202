import { formatMoney } from '../../../common/money.js';
import { RIDE, statusForRider } from '../../../common/rides.js';
import { firstName, formatVehicle } from '../../utils/format';

// A quiet notice is felt and spoken, or shown on a locked phone, but the screen says it itself.
const NOTICES = {
  [RIDE.requested]: ({ awaitingRider }) => ({
    ...(awaitingRider
      ? { title: 'Your driver could not find you', body: 'Tell us if you still want the ride.' }
      : { title: 'Your driver had to cancel', body: 'We are finding you another one.' }),
    tone: 'warning',
    sound: 'warning',
    quiet: true,
  }),
  [RIDE.accepted]: (ride) => ({
    title: `${firstName(ride.driver.name)} is on the way`,
    body: ride.redispatched
      ? `Your first driver could not take you. Your car is now the ${formatVehicle(ride.driver)}`
      : formatVehicle(ride.driver),
    tone: 'good',
    sound: 'good',
    quiet: true,
  }),
  [RIDE.arrived]: (ride) => ({
    title: `${firstName(ride.driver.name)} is here`,
    body: `Look for ${formatVehicle(ride.driver)}`,
    urgent: true,
    tone: 'good',
    sound: 'good',
    quiet: true,
  }),
  [RIDE.inProgress]: (ride) => ({ title: 'On trip', body: `To ${ride.dropLabel}`, quiet: true }),
  [RIDE.completed]: (ride) => ({
    title: ride.endReason ? 'Your trip was ended' : 'You have arrived',
    body: `The fare is ${formatMoney(ride.finalFare, ride.currency)}.`,
    quiet: true,
  }),
  [RIDE.noDriver]: () => ({
    title: 'No drivers nearby',
    body: 'You were not charged.',
    quiet: true,
  }),
  [RIDE.cancelled]: (ride) =>
    ride.cancelledBy === 'rider'
      ? null
      : {
          title: 'Your ride was cancelled',
          body: 'You were not charged.',
          sound: 'warning',
          quiet: true,
        },
};

const changeLapsed = (ride) => ({
  title: 'Your destination was not changed',
  body: `The change did not reach your driver in time. You are still going to ${ride.dropLabel}, at the same price.`,
  tone: 'warning',
  sound: 'warning',
  quiet: true,
});

/** What to tell the rider about the change between two versions of their ride, if anything. */
export function riderNotice(before, after) {
  const status = statusForRider(after);
  if (statusForRider(before) !== status || before.driverId !== after.driverId) {
    return NOTICES[status](after);
  }
  if (before.dropLat !== after.dropLat || before.dropLng !== after.dropLng) {
    return { title: 'Destination changed', body: `Now going to ${after.dropLabel}`, tone: 'good' };
  }
  return after.destinationLapsedAt && !before.destinationLapsedAt ? changeLapsed(after) : null;
}

/**
 * The notice that stays on the live trip until the rider closes it, with the `key` that names it.
 * It follows from the ride alone, so that a rider who was away or offline sees it too.
 */
export function standingNotice(ride) {
  const status = statusForRider(ride);
  if (status !== RIDE.inProgress) {
    const { body, ...notice } = NOTICES[status](ride);
    // The driver's card below shows the car, which is news only when it has changed.
    const isNewCar = ride.redispatched && status === RIDE.accepted;
    return { ...notice, body: isNewCar && body, key: `${ride.id} ${ride.driverId} ${status}` };
  }
  return ride.destinationLapsedAt && { ...changeLapsed(ride), key: ride.destinationLapsedAt };
}
