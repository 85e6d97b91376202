import { z } from 'zod';
import { messageText, pickupNote, place, position, problemText } from '../../../common/fields.js';
import { DRIVER_TAPS } from '../../../common/rides.js';
import * as ride from '../controllers/rideController.js';
import { message } from './answers/kerb.js';
import { quote, tripQuote } from './answers/quotes.js';
import { rideOrLeftRide, wholeRide } from './answers/rides.js';
import { live } from './answers/tracking.js';
import { inCatchUpQueue } from './queues.js';
import { returnTo } from './paymentRoutes.js';
import { idParam, noFields, page, phoneTime } from './schemas.js';

const withCard = z.strictObject({
  paymentMethodId: z.uuid().nullish(),
  returnTo: returnTo.nullish(),
});
const withQuote = z.strictObject({ quoteId: z.uuid() });

const onRide = (path, route) => ({
  method: 'post',
  path: `/rides/:id${path}`,
  access: 'user',
  params: idParam,
  answer: wholeRide,
  ...route,
});

export const rideRoutes = [
  {
    method: 'post',
    path: '/quote',
    access: 'user',
    summary: 'Price a trip; the price holds for five minutes',
    body: z.object({
      pickup: place,
      drop: place,
      meetingPoint: position.nullish(),
      dropPoint: position.nullish(),
    }),
    answer: tripQuote,
    handle: ride.quote,
  },
  {
    method: 'post',
    path: '/rides',
    access: 'user',
    summary: 'Request the quoted ride; a repeat returns the same ride',
    body: withQuote.extend({ ...withCard.shape, note: pickupNote.nullish() }),
    answer: wholeRide,
    handle: ride.request,
  },
  {
    method: 'get',
    path: '/rides',
    access: 'user',
    summary: 'Rides you took or drove',
    query: page,
    answer: wholeRide.array(),
    handle: ride.list,
  },
  {
    method: 'get',
    path: '/rides/active',
    access: 'user',
    summary: 'Your ride under way, or null',
    answer: wholeRide.nullable(),
    handle: inCatchUpQueue(ride.active),
  },
  onRide('', { method: 'get', summary: 'One ride', handle: ride.show }),
  onRide('/live', {
    method: 'get',
    summary: 'The driver’s position and route',
    answer: live,
    handle: inCatchUpQueue(ride.live),
  }),
  ...Object.entries(DRIVER_TAPS).map(([name, { from, to }]) =>
    onRide(`/${name}`, {
      access: 'driver',
      summary: `Move your ride from ${from} to ${to}`,
      body: z.strictObject({ tappedAt: phoneTime.nullish(), sentAt: phoneTime.nullish() }),
      handle: ride.tap(name),
    }),
  ),
  onRide('/arrive', {
    method: 'delete',
    access: 'driver',
    summary: 'Take back a mistaken Arrived',
    handle: ride.takeBack,
  }),
  onRide('/messages', {
    summary: 'Send a message to the other person of a ride under way; an `id` makes a repeat safe',
    body: z.object({ text: messageText, id: z.uuid().optional() }),
    answer: message,
    handle: ride.send,
  }),
  onRide('/messages', {
    method: 'get',
    summary: 'The messages of a ride under way',
    query: page,
    answer: message.array(),
    handle: ride.messages,
  }),
  onRide('/no-show', {
    access: 'driver',
    summary: 'Cancel because the rider has not come in five minutes',
    answer: rideOrLeftRide,
    handle: ride.noShow,
  }),
  onRide('/search-again', {
    summary: 'After a no-show, say that you still want the ride',
    handle: ride.stillWant,
  }),
  onRide('/end', {
    summary: 'As the rider, end a trip whose driver has been silent for five minutes',
    body: noFields,
    handle: ride.end,
  }),
  onRide('/problem', {
    summary: 'Report a problem with a ride to its co-op',
    body: z.object({ text: problemText }),
    handle: ride.problem,
  }),
  onRide('/cancel', {
    summary: 'Cancel, as the rider or the driver',
    body: z.strictObject({ acceptedFee: z.int().min(0).nullish() }),
    answer: rideOrLeftRide,
    handle: ride.cancel,
  }),
  onRide('/pay', {
    summary: 'Pay what is left after a failed payment',
    body: withCard,
    handle: ride.pay,
  }),
  onRide('/destination/quote', {
    summary: 'Price the whole trip to a new destination',
    body: z.object({ drop: place }),
    answer: quote,
    handle: ride.quoteDestination,
  }),
  onRide('/destination', {
    summary: 'Confirm the new destination',
    body: withQuote,
    handle: ride.changeDestination,
  }),
  onRide('/destination', {
    method: 'delete',
    summary: 'Withdraw a new destination that the driver has not yet acknowledged',
    handle: ride.keepDestination,
  }),
  onRide('/destination/acknowledge', {
    access: 'driver',
    summary: 'Acknowledge the new destination, which makes it bind',
    body: withQuote,
    handle: ride.acknowledge,
  }),
];
