import { discardCard } from './cards.js';
import { checkCardSetup } from './cardSetups.js';
import { callProcessor } from './processor.js';

/** Removes a person's cards, and has the processor forget them. It can be run again after a failure. */
export async function forgetCardholder(ctx, userId) {
  const { cardSetup, paymentMethod, processorCustomer } = ctx.db;
  const theirs = { where: { userId } };
  // A set-up may hold a card that is not yet known here.
  for (const setup of await cardSetup.findMany(theirs)) await checkCardSetup(ctx, setup);
  await cardSetup.deleteMany(theirs);
  for (const card of await paymentMethod.findMany(theirs)) await discardCard(ctx, card);
  const customers = ctx.processor?.forgetCustomer ? await processorCustomer.findMany(theirs) : [];
  for (const { coopId, ref } of customers) {
    await callProcessor(ctx, 'forgetCustomer', { coopId, userId, customer: ref ?? undefined });
  }
  await processorCustomer.deleteMany(theirs);
}
