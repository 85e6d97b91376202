export const RIDE = Object.freeze({
  requested: 'requested',
  accepted: 'accepted',
  arrived: 'arrived',
  inProgress: 'in_progress',
  completed: 'completed',
  cancelled: 'cancelled',
  noDriver: 'no_driver',
});

/** A driver is assigned, and the rider may see where they are. */
const TRACKED_STATUSES = [RIDE.accepted, RIDE.arrived, RIDE.inProgress];
const ACTIVE_STATUSES = [RIDE.requested, ...TRACKED_STATUSES];

export const isActive = (ride) => ACTIVE_STATUSES.includes(ride?.status);
export const isTracked = (ride) => TRACKED_STATUSES.includes(ride?.status);

/** The driver has tapped Arrived, but the car has not been seen at the meeting point. */
export const hasArrivedFarOff = (ride) =>
  ride.status === RIDE.arrived && ride.waitingSince === null;

/** The `endReason` of a request that asked no driver, because no hold was placed on the card. */
export const NO_HOLD_REASONS = ['card_declined', 'bank_unconfirmed', 'processor_down'];

/** The stop that the car is heading for, or last headed for. */
export const legOf = (ride) =>
  [RIDE.inProgress, RIDE.completed].includes(ride?.status) ? 'drop' : 'pickup';

/** What cancelling costs the rider at a moment. */
export const cancelFeeAt = ({ cancelFee, freeCancelUntil }, now) =>
  freeCancelUntil && now > new Date(freeCancelUntil) ? cancelFee : 0;

/** The driver's three buttons, in order. Each key is also the last part of its route. */
export const DRIVER_TAPS = Object.freeze({
  arrive: { from: RIDE.accepted, to: RIDE.arrived, stamp: 'arrivedAt' },
  start: { from: RIDE.arrived, to: RIDE.inProgress, stamp: 'startedAt' },
  complete: { from: RIDE.inProgress, to: RIDE.completed, stamp: 'completedAt' },
});

export const pickupOf = (trip) => ({
  lat: trip.pickupLat,
  lng: trip.pickupLng,
  label: trip.pickupLabel,
});

export const dropOf = (trip) => ({ lat: trip.dropLat, lng: trip.dropLng, label: trip.dropLabel });

const kerbAt = ({ lat, lng }) => (lat == null ? null : { lat, lng, walkM: 0 });

/** Where the car stops for the pickup, `{ lat, lng, walkM }`. Null once the rider's data is deleted. */
export const meetingPointOf = (trip) => trip.meetingPoint ?? kerbAt(pickupOf(trip));

/** The same for the drop-off. */
export const dropPointOf = (trip) => trip.dropPoint ?? kerbAt(dropOf(trip));

/** The reverse of `pickupOf` and `dropOf`. */
export const placeColumns = (pickup, drop) => ({
  pickupLat: pickup.lat,
  pickupLng: pickup.lng,
  pickupLabel: pickup.label,
  dropLat: drop.lat,
  dropLng: drop.lng,
  dropLabel: drop.label,
});

/** The status that a rider is shown: a car that is far off has not arrived, whatever was tapped. */
export const statusForRider = (ride) => (hasArrivedFarOff(ride) ? RIDE.accepted : ride.status);
