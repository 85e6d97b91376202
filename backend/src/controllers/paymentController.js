import * as cards from '../services/payments/cards.js';

export const list = (ctx, { user, query }) => cards.listCards(ctx, user.id, query);

export const add = (ctx, { user, body }) => cards.addCard(ctx, user, body);

export const makeDefault = (ctx, { user, params }) => cards.makeDefault(ctx, user.id, params.id);

export const remove = (ctx, { user, params }) => cards.removeCard(ctx, user.id, params.id);
