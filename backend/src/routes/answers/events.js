import { z } from 'zod';
import { EVENT } from '../../../../common/events.js';
import { user } from './accounts.js';
import { id } from './basics.js';
import { offer } from './dispatch.js';
import { message } from './kerb.js';
import { rideOrLeftRide } from './rides.js';
import { driverLocation, route } from './tracking.js';

/** What the server sends with each of its socket events. */
export const EVENT_PAYLOADS = {
  [EVENT.offer]: offer,
  [EVENT.offerClosed]: z.object({ offerId: id }),
  [EVENT.ride]: rideOrLeftRide,
  [EVENT.route]: route,
  [EVENT.driverLocation]: driverLocation,
  [EVENT.message]: message,
  [EVENT.account]: user,
  [EVENT.signedOut]: z.undefined(),
};
