import { Refusal, notFound } from '../../refusal.js';
import { withUserLocked } from '../accounts/locks.js';
import { newestFirst } from '../paging.js';
import { pick } from '../pick.js';
import { inTime } from './processor.js';

const MAX_CARDS = 20;

const viewCard = (card) => pick(card, ['id', 'brand', 'last4', 'isDefault']);

async function callProcessor(ctx, method, call) {
  try {
    return await inTime(ctx.processor[method](call));
  } catch (err) {
    ctx.log.error({ err, method }, 'processor did not answer');
    throw new Refusal(424, 'processor_down', 'The card service is not answering. Try again soon.');
  }
}

export async function listCards(ctx, userId, page) {
  const cards = await ctx.db.paymentMethod.findMany(newestFirst({ userId }, page));
  return cards.map(viewCard);
}

/** The named card, else the default, as the fields that a ledger operation keeps of it. */
export async function chooseCard(db, userId, id) {
  const card = await db.paymentMethod.findFirst({
    where: id ? { userId, id } : { userId, isDefault: true },
  });
  if (!card) throw new Refusal(402, 'no_card', 'Add a card to pay with.');
  if (card.isLeaving) throw new Refusal(402, 'no_card', 'That card is being removed. Use another.');
  return { cardId: card.id, brand: card.brand, last4: card.last4 };
}

async function likelyCoopId(ctx, user) {
  const quote = await ctx.db.quote.findFirst({
    where: { riderId: user.id },
    orderBy: { id: 'desc' },
  });
  return quote?.coopId ?? user.coopId ?? (await ctx.coops.all())[0]?.id;
}

export async function addCard(ctx, user, { providerToken, coopId }) {
  const userId = user.id;
  const coop = await ctx.coops.get(coopId ?? (await likelyCoopId(ctx, user)));
  if ((await ctx.db.paymentMethod.count({ where: { userId } })) >= MAX_CARDS) {
    throw new Refusal(409, 'too_many_cards', `You can save ${MAX_CARDS} cards. Remove one first.`);
  }
  const saved = await callProcessor(ctx, 'saveCard', {
    coopId: coop.id,
    userId,
    token: providerToken,
  });
  if (!saved.ok)
    throw new Refusal(402, 'card_refused', 'That card could not be saved. Try another.');
  return withUserLocked(ctx, userId, async (tx) => {
    const { token, brand, last4 } = saved;
    const cards = await tx.paymentMethod.findMany({ where: { userId } });
    // Removing a second row of one token would take away the card that the first relies on.
    const repeated = cards.find((card) => card.providerToken === token && !card.isLeaving);
    if (repeated) return viewCard(repeated);
    const isDefault = cards.length === 0;
    const data = { userId, coopId: coop.id, providerToken: token, brand, last4, isDefault };
    return viewCard(await tx.paymentMethod.create({ data }));
  });
}

async function ownCard(db, userId, id) {
  const card = await db.paymentMethod.findFirst({ where: { id, userId } });
  if (!card) throw notFound('card');
  return card;
}

export const makeDefault = (ctx, userId, id) =>
  withUserLocked(ctx, userId, async (tx) => {
    await ownCard(tx, userId, id);
    await tx.paymentMethod.updateMany({ where: { userId }, data: { isDefault: false } });
    return viewCard(await tx.paymentMethod.update({ where: { id }, data: { isDefault: true } }));
  });

/** Removes the card at the processor first, so that a failure leaves no card we have lost track of. */
export async function discardCard(ctx, { id, userId, coopId, providerToken }) {
  await callProcessor(ctx, 'removeCard', { coopId, token: providerToken });
  await withUserLocked(ctx, userId, async (tx) => {
    await tx.paymentMethod.deleteMany({ where: { id } });
    const heir = await tx.paymentMethod.findFirst({
      where: { userId },
      orderBy: [{ isDefault: 'desc' }, { id: 'desc' }],
    });
    if (heir) await tx.paymentMethod.update({ where: { id: heir.id }, data: { isDefault: true } });
  });
}

async function retireCard(tx, userId, id) {
  await ownCard(tx, userId, id);
  const inUse = await tx.paymentOperation.count({
    where: {
      cardId: id,
      OR: [{ status: 'pending' }, { ride: { paymentStatus: { in: ['pending', 'authorized'] } } }],
    },
  });
  if (inUse) {
    throw new Refusal(409, 'card_in_use', 'This card is paying for a ride. Remove it afterwards.');
  }
  return tx.paymentMethod.update({ where: { id }, data: { isLeaving: true } });
}

export async function removeCard(ctx, userId, id) {
  const card = await withUserLocked(ctx, userId, (tx) => retireCard(tx, userId, id));
  await discardCard(ctx, card).catch(async (error) => {
    await ctx.db.paymentMethod.updateMany({ where: { id }, data: { isLeaving: false } });
    throw error;
  });
}
