import { z } from 'zod';
import { text } from '../../../common/fields.js';
import * as payment from '../controllers/paymentController.js';
import { card } from './answers/payments.js';
import { idParam, page } from './schemas.js';

const providerToken = text({ what: 'the processor’s token', max: 500 }).refine(
  (token) => !/^[\d\s-]{12,25}$/.test(token),
  'Send the token from the processor’s sheet, never a card number.',
);

export const paymentRoutes = [
  {
    method: 'get',
    path: '/payment-methods',
    access: 'user',
    summary: 'Your saved cards',
    query: page,
    answer: card.array(),
    handle: payment.list,
  },
  {
    method: 'post',
    path: '/payment-methods',
    access: 'user',
    summary: 'Save a card',
    body: z.object({ providerToken, coopId: z.uuid().optional() }),
    answer: card,
    handle: payment.add,
  },
  {
    method: 'post',
    path: '/payment-methods/:id/default',
    access: 'user',
    summary: 'Make a card the default',
    params: idParam,
    answer: card,
    handle: payment.makeDefault,
  },
  {
    method: 'delete',
    path: '/payment-methods/:id',
    access: 'user',
    summary: 'Remove a card',
    params: idParam,
    handle: payment.remove,
  },
];
