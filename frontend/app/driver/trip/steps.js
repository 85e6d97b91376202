import { dropOf, legOf, pickupOf, RIDE } from '../../../../common/rides.js';

/** The one large button, by the ride's status. `name` is a key of DRIVER_TAPS. */
export const STEPS = {
  [RIDE.accepted]: { name: 'arrive', title: 'Arrived' },
  [RIDE.arrived]: { name: 'start', title: 'Start trip' },
  [RIDE.inProgress]: { name: 'complete', title: 'Complete' },
};

export const titleOfTap = ({ name }) =>
  Object.values(STEPS).find((step) => step.name === name).title;

export const hasStarted = (ride) => legOf(ride) === 'drop';

export const targetOf = (ride) => (hasStarted(ride) ? dropOf(ride) : pickupOf(ride));
