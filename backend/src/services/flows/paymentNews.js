import { z } from 'zod';
import { SECOND } from '../../../../common/rules.js';
import { Refusal, notFound } from '../../refusal.js';
import { checkCardSetup } from '../payments/cardSetups.js';
import { callProcessor, webhookSchema } from '../payments/processor.js';
import { matchReversal, storeReversal } from '../payments/reversals.js';
import { noteReturn } from '../payments/wayBack.js';
import { changeRide } from './changeRide.js';
import { newsHeard, paymentReversed, settleAndWait } from './ride.js';

// What reaches the server from the processor's side: its webhooks, and riders back from its pages.

const RETURN_PATIENCE_MS = 5 * SECOND;

/** The account may have other sales, whose keys are none of ours. */
function findNamed(table, { key, ref }, whileOpen) {
  if (key) return z.uuid().safeParse(key).success ? table.findUnique({ where: { id: key } }) : null;
  return ref ? table.findFirst({ where: { ref, status: whileOpen } }) : null;
}

export async function enterReversal(ctx, id) {
  const operation = await matchReversal(ctx, id);
  if (!operation) return;
  await changeRide(ctx, operation.rideId, (change) => paymentReversed(change, id, operation));
}

const EVENTS = {
  async operation(ctx, event) {
    const operation = await findNamed(ctx.db.paymentOperation, event, 'pending');
    if (!operation || operation.status === 'succeeded') return;
    await changeRide(ctx, operation.rideId, (change) =>
      newsHeard(change, operation, event.outcome),
    );
  },
  async card_setup(ctx, event) {
    const setup = await findNamed(ctx.db.cardSetup, event, 'open');
    if (setup) await checkCardSetup(ctx, setup);
  },
  async reversal(ctx, event) {
    await storeReversal(ctx, event);
    await enterReversal(ctx, event.id);
  },
};

/** It succeeds only once all is stored, so that the processor sends again what was not. */
export async function receiveWebhook(ctx, message) {
  if (!ctx.processor.readWebhook) throw notFound('webhook');
  const events = await callProcessor(ctx, 'readWebhook', message, webhookSchema);
  if (!events) throw new Refusal(400, 'not_genuine', 'That message is not from the processor.');
  for (const event of events) await EVENTS[event.type](ctx, event);
}

/** Anyone may call this, so it only makes the server ask. Returns the link to the phone app, if any. */
export async function riderCameBack(ctx, id, returned) {
  const { cardSetup, paymentOperation } = ctx.db;
  const where = { id };
  const setup = await cardSetup.findUnique({ where });
  const operation = !setup && (await paymentOperation.findUnique({ where }));
  if (setup?.status === 'open') {
    await noteReturn(cardSetup, setup, returned);
    const check = async () => checkCardSetup(ctx, await cardSetup.findUniqueOrThrow({ where }));
    await ctx.background.runAndWait('card set-up', check, RETURN_PATIENCE_MS);
  } else if (operation?.bankUrl) {
    await noteReturn(paymentOperation, operation, returned);
    await settleAndWait(ctx, operation.rideId, RETURN_PATIENCE_MS);
  }
  return (setup ?? operation)?.wayBack?.appUrl;
}
