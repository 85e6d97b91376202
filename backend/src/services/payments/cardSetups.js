import { randomUUID } from 'node:crypto';
import { DAY, HOUR, SECOND } from '../../../../common/rules.js';
import { Refusal, notFound } from '../../refusal.js';
import { withUserLocked } from '../accounts/locks.js';
import { throttle } from '../accounts/throttle.js';
import { DEADLINE, schedule } from '../deadlines/schedule.js';
import { coopForNewCard, keepCard, viewCard } from './cards.js';
import { customerAt, rememberCustomer } from './customers.js';
import { callProcessor, openedSetupSchema, savedCardSchema } from './processor.js';
import { returnUrlOf } from './wayBack.js';

// Adding a card on the processor's own page. Only the processor's word saves one.

/** Far more than anyone needs, and too few for trying out stolen cards. */
const SETUPS = { name: 'card set-ups', limit: 20, windowMs: HOUR };
const FIRST_LOOK_MS = 30 * SECOND;
const SETUP_LAPSES_MS = DAY;

export async function openCardSetup(ctx, user, { coopId: givenCoopId, wayBack }) {
  if (!ctx.processor.openCardSetup) {
    const message = 'This app was built without a payment sheet. Ask your co-op for an update.';
    throw new Refusal(409, 'no_card_page', message);
  }
  const { id: coopId, currency } = await coopForNewCard(ctx, user, givenCoopId);
  await throttle(ctx, SETUPS, user.id);
  const setup = { id: randomUUID(), userId: user.id, coopId, wayBack };
  const call = {
    coopId,
    userId: user.id,
    key: setup.id,
    currency,
    customer: await customerAt(ctx.db, setup),
    returnUrl: returnUrlOf(setup),
  };
  const { ref, url, customer } = await callProcessor(ctx, 'openCardSetup', call, openedSetupSchema);
  await withUserLocked(ctx, user.id, async (tx) => {
    await rememberCustomer(tx, setup, customer);
    await tx.cardSetup.create({ data: { ...setup, ref, createdAt: ctx.clock.date() } });
    await schedule(tx, DEADLINE.cardSetup, setup.id, ctx.clock.now() + FIRST_LOOK_MS);
  });
  return { id: setup.id, url };
}

/** Asks the processor how an open set-up stands, and saves its card once. */
export async function checkCardSetup(ctx, { id, userId, coopId, status, ref, wayBack }) {
  if (status !== 'open') return;
  const call = { coopId, userId, key: id, ref, returned: wayBack.returned };
  const saved = await callProcessor(ctx, 'finishCardSetup', call, savedCardSchema);
  if (saved.pending) return;
  const where = { id, status: 'open' };
  if (!saved.ok)
    return void (await ctx.db.cardSetup.updateMany({ where, data: { status: 'failed' } }));
  await keepCard(ctx, { userId, coopId }, saved, async (tx, keep) => {
    if ((await tx.cardSetup.count({ where })) === 0) return;
    const { id: cardId } = await keep();
    await tx.cardSetup.update({ where: { id }, data: { status: 'saved', cardId } });
  });
}

export async function finishCardSetup(ctx, userId, id) {
  const find = () => ctx.db.cardSetup.findFirst({ where: { id, userId } });
  const setup = await find();
  if (!setup) throw notFound('card set-up');
  await checkCardSetup(ctx, setup);
  const { status, cardId } = (await find()) ?? { status: 'failed' };
  const card = cardId && (await ctx.db.paymentMethod.findUnique({ where: { id: cardId } }));
  return { id, status, card: card ? viewCard(ctx, card) : null };
}

/** Finds the card of someone who never came back to the app, and clears the set-up after a day. */
export async function watchCardSetup(ctx, id) {
  const setup = await ctx.db.cardSetup.findUnique({ where: { id } });
  if (!setup) return;
  const now = ctx.clock.now();
  const age = now - setup.createdAt;
  if (age >= SETUP_LAPSES_MS) await ctx.db.cardSetup.deleteMany({ where: { id } });
  else {
    await checkCardSetup(ctx, setup);
    const wait = setup.status === 'open' ? age : SETUP_LAPSES_MS;
    await schedule(ctx.db, DEADLINE.cardSetup, id, now + Math.min(wait, SETUP_LAPSES_MS - age));
  }
}
