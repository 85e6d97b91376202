import { z } from 'zod';
import { amount, id } from './basics.js';
import { fareTable } from './fares.js';
import { member } from './members.js';

export const refusal = z
  .object({
    code: z.string(),
    message: z.string().describe('Fit to show to the user'),
    field: z.string().optional().describe('With `invalid`: the input that is wrong'),
    fee: amount.optional().describe('With `fee_changed`: what cancelling costs now'),
    rideId: id.optional().describe('With `payment_due`: the ride to pay'),
    member: member.optional().describe('With `member_changed`: the member as they are now'),
    current: fareTable.optional().describe('With `fares_changed`: the table as it is now'),
  })
  .meta({ id: 'Refusal' });
