import { notFound } from '../../refusal.js';

/** Returns 'rider' or 'driver'. For anyone else, the ride does not exist. */
export function roleOn(ride, userId) {
  if (ride?.riderId === userId) return 'rider';
  if (ride?.driverId === userId) return 'driver';
  throw notFound('ride');
}

export function assertRole(ride, userId, role) {
  if (roleOn(ride, userId) !== role) throw notFound('ride');
}
