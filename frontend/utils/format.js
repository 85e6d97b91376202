import dayjs from 'dayjs';

const upTo = (decimals, value) => Number(value.toFixed(decimals));

/** As priced, so that a fare can be checked by hand. */
export const formatKm = (km) => `${upTo(2, km)} km`;
export const formatMinutes = (minutes) => `${upTo(1, minutes)} min`;

export function formatDistance(metres) {
  const rounded = Math.round(metres / 10) * 10;
  return rounded < 1000 ? `${rounded} m` : `${upTo(metres < 100_000 ? 1 : 0, metres / 1000)} km`;
}

export function formatEta(minutes) {
  const whole = Math.max(1, Math.round(minutes));
  return whole < 60 ? `${whole} min` : `${Math.floor(whole / 60)} h ${whole % 60} min`;
}

export function formatCountdown(ms) {
  const seconds = Math.max(0, Math.ceil(ms / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export const formatDate = (time) => dayjs(time).format('D MMM YYYY');

export const formatCard = ({ brand, last4 }) => `${brand} ····\u00a0${last4}`;
export const firstName = (name) => name.split(/\s+/)[0];
export const plural = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Such as "Blue Volvo V60". A vehicle need not have a colour. */
export const formatCar = ({ vehicleColour, vehicleMake, vehicleModel }) =>
  [vehicleColour, vehicleMake, vehicleModel].filter(Boolean).join(' ');

/** Such as "Blue Volvo V60 · MLB482", or nothing if there is no record of the vehicle. */
export const formatVehicle = (vehicle) =>
  vehicle?.plate && `${formatCar(vehicle)} · ${vehicle.plate}`;
