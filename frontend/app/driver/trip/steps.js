import { dropPointOf, legOf, meetingPointOf, RIDE } from '../../../../common/rides.js';

/** The one large button, by the ride's status. `name` is a key of DRIVER_TAPS. */
export const STEPS = {
  [RIDE.accepted]: {
    name: 'arrive',
    title: 'Arrived',
    whenFar: {
      title: 'Have you arrived?',
      consequence: 'Your rider is told, and your waiting time starts, only once you are there.',
      confirmLabel: 'I have arrived',
    },
  },
  [RIDE.arrived]: {
    name: 'start',
    title: 'Start trip',
    whenFar: {
      title: 'Start the trip here?',
      consequence: 'Start only with your rider in the car. An admin reviews the ride.',
      confirmLabel: 'Start here',
    },
  },
  [RIDE.inProgress]: {
    name: 'complete',
    title: 'Complete',
    whenFar: {
      title: 'Complete the trip here?',
      consequence: 'The meter stops and the rider is charged.',
      confirmLabel: 'Complete here',
    },
  },
};

export const titleOfTap = ({ name }) =>
  Object.values(STEPS).find((step) => step.name === name).title;

export const hasStarted = (ride) => legOf(ride) === 'drop';

/** Where the car is to stop next. */
export const targetOf = (ride) =>
  hasStarted(ride)
    ? { ...dropPointOf(ride), label: ride.dropLabel }
    : { ...meetingPointOf(ride), label: ride.pickupLabel };

/** The server has had Arrived, but has not yet seen the car at the meeting point. */
export const arrivedEarly = (ride) =>
  ride.status === RIDE.arrived && ride.waitingSince === null && ride.waiting.length === 0;
