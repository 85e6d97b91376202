import { z } from 'zod';
import { amount, id, time } from './basics.js';

export const receiptNumber = z.int().positive().describe('Consecutive within the co-op');

/** The part of a ride that makes it a receipt. All are null until something is due. */
export const rideReceipt = z.object({
  receiptNumber: receiptNumber.nullable(),
  issuer: z.object({ name: z.string(), legalLine: z.string().nullable() }).nullable(),
  tax: z.object({ percent: z.number(), amount }).nullable().describe('Included in `amountDue`'),
});

const adjustment = z.object({
  id,
  kind: z.enum(['refund', 'write_off']),
  amount,
  reason: z.string(),
  isDeclined: z.boolean(),
  byName: z.string().nullable(),
  createdAt: time,
});

export const rideAdjustments = z.object({
  adjustments: z.array(adjustment),
  amountRefundable: amount,
});
