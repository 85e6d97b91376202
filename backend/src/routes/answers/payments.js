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
  .object({
    id,
    brand: z.string(),
    last4: z.string(),
    isDefault: z.boolean(),
    wasDeclined: z.literal(true).optional().describe('In the last day, and it has not paid since'),
  })
  .meta({ id: 'Card' });

export const openedCardSetup = z.object({ id, url: z.url().describe('The processor’s card page') });

export const cardSetup = z.object({
  id,
  status: z.enum(['open', 'saved', 'failed']),
  card: card.nullable(),
});

export const webhookReceipt = z.object({ received: z.literal(true) });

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
  amountChargedBack: amount.describe('Taken back by the rider’s bank'),
  amountOwed: amount,
  isTrial: z.boolean().describe('From before the co-op had a real processor; no money moved'),
  bankCheck: z
    .object({ url: z.url(), until: time })
    .nullable()
    .describe('For the rider: the page on which their bank wants them to confirm'),
  card: chargedCard.nullable(),
  charges: z.array(charge),
});
