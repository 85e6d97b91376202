import { formatMoney } from '../../../common/money.js';
import { RIDE } from '../../../common/rides.js';
import { firstName } from '../../utils/format';

const vehicleOf = ({ driver }) => `${driver.vehicleMake} ${driver.vehicleModel} · ${driver.plate}`;

// A quiet notice is felt and spoken, or shown on a locked phone, but the screen says it itself.
const NOTICES = {
  [RIDE.requested]: () => ({
    title: 'Your driver had to cancel',
    body: 'We are finding you another one.',
    quiet: true,
  }),
  [RIDE.accepted]: (ride) => ({
    title: `${firstName(ride.driver.name)} is on the way`,
    body: vehicleOf(ride),
    tone: 'good',
  }),
  [RIDE.arrived]: (ride) => ({
    title: `${firstName(ride.driver.name)} is here`,
    body: `Look for ${vehicleOf(ride)}`,
    tone: 'good',
  }),
  [RIDE.inProgress]: (ride) => ({ title: 'On trip', body: `To ${ride.dropLabel}`, quiet: true }),
  [RIDE.completed]: (ride) => ({
    title: 'You have arrived',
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
      : { title: 'Your ride was cancelled', body: 'You were not charged.', quiet: true },
};

/** What to tell the rider about the change between two versions of their ride, if anything. */
export function riderNotice(before, after) {
  if (before.status !== after.status || before.driverId !== after.driverId) {
    return NOTICES[after.status](after);
  }
  if (before.dropLat !== after.dropLat || before.dropLng !== after.dropLng) {
    return { title: 'Destination changed', body: `Now going to ${after.dropLabel}`, tone: 'good' };
  }
  return null;
}
