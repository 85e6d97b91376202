import { z } from 'zod';
import { text } from '../../../common/fields.js';
import * as payment from '../controllers/paymentController.js';
import { readWebhookBody } from '../middleware/webhook.js';
import { card, cardSetup, openedCardSetup, webhookReceipt } from './answers/payments.js';
import { idParam, page } from './schemas.js';

const providerToken = text({ what: 'the processor’s token', max: 500 }).refine(
  (token) => !/^[\d\s-]{12,25}$/.test(token),
  'Send the token from the processor’s sheet, never a card number.',
);

const NO_WAY_BACK = 'Send "browser", or an address with the app’s own scheme.';

/** An app's scheme is its id, which has dots, or Expo Go's. No web address passes. */
export const returnTo = z
  .string(NO_WAY_BACK)
  .regex(/^(browser|(exps?|[a-z][a-z\d-]*(\.[a-z\d-]+)+):\/\/[\w.:/-]{0,200})$/, NO_WAY_BACK)
  .describe('Where the rider goes after the processor’s page: "browser", or a link to the app');

export const paymentRoutes = [
  {
    method: 'get',
    path: '/payment-methods',
    access: 'user',
    summary: 'Your saved cards, or those that can pay at one co-op',
    query: page.extend({ coopId: z.uuid().optional() }),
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
  {
    method: 'post',
    path: '/card-setups',
    access: 'user',
    summary: 'Start adding a card on the processor’s page',
    body: z.strictObject({ coopId: z.uuid().optional(), returnTo }),
    answer: openedCardSetup,
    handle: payment.openSetup,
  },
  {
    method: 'post',
    path: '/card-setups/:id/finish',
    access: 'user',
    summary: 'Ask the processor whether the card was entered, and save it once',
    params: idParam,
    answer: cardSetup,
    handle: payment.finishSetup,
  },
  {
    method: 'get',
    path: '/payments/return/:id',
    access: 'public',
    summary: 'Where the processor’s and the bank’s pages send the rider; it leads back to the app',
    params: idParam,
    download: 'text/html',
    handle: payment.comeBack,
  },
  {
    method: 'post',
    path: '/payments/webhook',
    access: 'public',
    summary: 'News from the processor, which its module verifies',
    before: [readWebhookBody],
    answer: webhookReceipt,
    handle: payment.webhook,
  },
];
