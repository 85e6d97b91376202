import { rawQueryOf, webhookMessageOf } from '../middleware/webhook.js';
import { receiveWebhook, riderCameBack } from '../services/flows/paymentNews.js';
import * as cards from '../services/payments/cards.js';
import { finishCardSetup, openCardSetup } from '../services/payments/cardSetups.js';
import { wayBackTo } from '../services/payments/wayBack.js';
import { sendReturnPage } from './returnPage.js';

/** The body of a request after which the rider may have to visit the processor's page. */
export const withWayBack = ({ origin, body: { returnTo, ...order } }) => ({
  ...order,
  wayBack: wayBackTo(origin, returnTo),
});

export const list = (ctx, { user, query }) => cards.listCards(ctx, user.id, query);

export const add = (ctx, { user, body }) => cards.addCard(ctx, user, body);

export const makeDefault = (ctx, { user, params }) => cards.makeDefault(ctx, user.id, params.id);

export const remove = (ctx, { user, params }) => cards.removeCard(ctx, user.id, params.id);

export const openSetup = (ctx, input) => openCardSetup(ctx, input.user, withWayBack(input));

export const finishSetup = (ctx, { user, params }) => finishCardSetup(ctx, user.id, params.id);

export async function comeBack(ctx, { params }, res) {
  sendReturnPage(res, await riderCameBack(ctx, params.id, rawQueryOf(res.req)));
}

export async function webhook(ctx, input, { req }) {
  await receiveWebhook(ctx, webhookMessageOf(req));
  return { received: true };
}
