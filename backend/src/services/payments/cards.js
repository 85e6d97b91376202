import { DAY } from '../../../../common/rules.js';
import { Refusal, notFound } from '../../refusal.js';
import { withUserLocked } from '../accounts/locks.js';
import { newestFirst } from '../paging.js';
import { pick } from '../pick.js';
import { rememberCustomer } from './customers.js';
import { callProcessor, savedCardSchema } from './processor.js';

const MAX_CARDS = 20;
const DECLINE_SHOWN_MS = DAY;
const CARD_DETAILS = ['brand', 'last4', 'fingerprint'];

export function viewCard({ clock }, card) {
  const wasDeclined = card.declinedAt && clock.now() - card.declinedAt < DECLINE_SHOWN_MS;
  return {
    ...pick(card, ['id', 'brand', 'last4', 'isDefault']),
    ...(wasDeclined && { wasDeclined }),
  };
}

/** The co-ops whose saved cards can pay at `coopId`: itself, and those that the module names. */
async function coopsPayingAt(ctx, { userId, coopId }) {
  const others = await ctx.db.paymentMethod.groupBy({
    by: ['coopId'],
    where: { userId, coopId: { not: coopId } },
  });
  const paying = [coopId];
  for (const { coopId: cardCoopId } of ctx.processor.sharesCards ? others : []) {
    const call = { coopId, cardCoopId };
    if (await callProcessor(ctx, 'sharesCards', call).catch(() => false)) paying.push(cardCoopId);
  }
  return paying;
}

/** With a `coopId`, only the cards that can pay there. */
export async function listCards(ctx, userId, { coopId, ...page }) {
  const where = { userId, coopId: coopId && { in: await coopsPayingAt(ctx, { userId, coopId }) } };
  const cards = await ctx.db.paymentMethod.findMany(newestFirst(where, page));
  return cards.map((card) => viewCard(ctx, card));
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

export async function coopForNewCard(ctx, user, coopId) {
  const coop = await ctx.coops.get(coopId ?? (await likelyCoopId(ctx, user)));
  if ((await ctx.db.paymentMethod.count({ where: { userId: user.id } })) >= MAX_CARDS) {
    throw new Refusal(409, 'too_many_cards', `You can save ${MAX_CARDS} cards. Remove one first.`);
  }
  return coop;
}

const isInUse = async (tx, cardId) =>
  (await tx.paymentOperation.count({
    where: {
      cardId,
      OR: [{ status: 'pending' }, { ride: { paymentStatus: { in: ['pending', 'authorized'] } } }],
    },
  })) > 0;

const dropToken = (ctx, { coopId, providerToken }) =>
  callProcessor(ctx, 'removeCard', { coopId, token: providerToken });

/** Without a fingerprint, two cards that the person could not tell apart count as one. */
function isSameCard(one, other) {
  if (one.providerToken === other.providerToken) return true;
  if (one.fingerprint && other.fingerprint) return one.fingerprint === other.fingerprint;
  return one.brand === other.brand && one.last4 === other.last4;
}

/** Returns the card, and the `spare` token if the person had that card already. */
async function storeCard(tx, fresh, payingCoops) {
  const { userId } = fresh;
  await rememberCustomer(tx, fresh);
  const cards = await tx.paymentMethod.findMany({ where: { userId } });
  const known = cards
    .filter((card) => !card.isLeaving)
    .filter(
      (card) => payingCoops.includes(card.coopId) || card.providerToken === fresh.providerToken,
    )
    .find((card) => isSameCard(card, fresh));
  if (!known) {
    return {
      card: await tx.paymentMethod.create({ data: { ...fresh, isDefault: !cards.length } }),
    };
  }
  if (known.providerToken === fresh.providerToken) return { card: known };
  if (await isInUse(tx, known.id)) return { card: known, spare: fresh };
  // The newer token wins, since a renewed card keeps its number.
  const data = { ...fresh, declinedAt: null };
  return { card: await tx.paymentMethod.update({ where: { id: known.id }, data }), spare: known };
}

/**
 * Stores a card that the processor has `saved`, unless the person has it already. `around(tx, keep)`
 * runs in the transaction, and may decide not to call `keep`.
 */
export async function keepCard(ctx, owner, saved, around = (tx, keep) => keep()) {
  const fresh = { ...owner, providerToken: saved.token, ...pick(saved, CARD_DETAILS) };
  const payingCoops = await coopsPayingAt(ctx, owner);
  let stored;
  await withUserLocked(ctx, owner.userId, (tx) =>
    around(tx, async () => (stored = await storeCard(tx, fresh, payingCoops)).card),
  );
  if (stored?.spare) await ctx.background.run('spare card', () => dropToken(ctx, stored.spare));
  return stored?.card;
}

export async function addCard(ctx, user, { providerToken, coopId: givenCoopId }) {
  const owner = { userId: user.id, coopId: (await coopForNewCard(ctx, user, givenCoopId)).id };
  const call = { ...owner, token: providerToken };
  const saved =
    ctx.processor.saveCard && (await callProcessor(ctx, 'saveCard', call, savedCardSchema));
  if (!saved?.ok)
    throw new Refusal(402, 'card_refused', 'That card could not be saved. Try another.');
  return viewCard(ctx, await keepCard(ctx, owner, saved));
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
    const data = { isDefault: true, declinedAt: null };
    return viewCard(ctx, await tx.paymentMethod.update({ where: { id }, data }));
  });

/** Removes the card at the processor first, so that a failure leaves no card we have lost track of. */
export async function discardCard(ctx, card) {
  const { id, userId } = card;
  await dropToken(ctx, card);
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
  if (await isInUse(tx, id)) {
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
