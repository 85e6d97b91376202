import { z } from 'zod';
import { amount, id, time } from './basics.js';

export const paymentStatus = z.enum([
  'pending',
  'authorized',
  'captured',
  'failed',
  'voided',
  'refunded',
]);

export const card = z
  .object({ id, brand: z.string(), last4: z.string(), isDefault: z.boolean() })
  .meta({ id: 'Card' });

const chargedCard = z.object({ brand: z.string().nullable(), last4: z.string().nullable() });

const charge = chargedCard.extend({
  kind: z.enum(['authorize', 'capture', 'charge', 'void', 'refund']),
  amount,
  status: z.enum(['pending', 'succeeded', 'declined']),
  createdAt: time,
});

/** The part of a ride that tells of its money. The driver sees neither card nor charges. */
export const ridePayment = z.object({
  paymentStatus,
  paymentRef: z.string().nullable(),
  amountDue: amount.nullable(),
  amountCollected: amount,
  amountRefunded: amount,
  amountWrittenOff: amount,
  amountOwed: amount,
  card: chargedCard.nullable(),
  charges: z.array(charge),
});
