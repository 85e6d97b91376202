import { Refusal } from '../../refusal.js';
import { setTrialAside } from '../books/counters.js';
import { inTime } from '../payments/processor.js';
import { assertMayTry, endTrial } from '../payments/trial.js';

/** Refuses a co-op that the processor does not serve, and a processor that will not say. */
export async function assertProcessorServes(ctx, { id: coopId, name, country, currency }) {
  let served;
  try {
    served = await inTime(ctx.processor.serves({ coopId, country, currency }));
  } catch (error) {
    const message = `The payment processor did not say whether it serves ${name}: ${error.message}`;
    throw new Refusal(424, 'processor_down', message);
  }
  if (served === true) return;
  throw new Refusal(
    400,
    'not_supported',
    `The payment processor does not serve ${currency} in ${country}, which ${name} needs. ` +
      'Set PAYMENT_PROCESSOR to one that does.',
  );
}

/** The first start with a real processor ends a trial, and there is no way back to the fake. */
export async function keepTrialApart({ db, settings }) {
  if (settings.paymentProcessor === 'fake') return assertMayTry(db);
  await db.$transaction(async (tx) => (await endTrial(tx)) && setTrialAside(tx));
}

/** Checked at each start. Returns the co-ops. */
export async function assertCoopsReady(ctx) {
  const coops = await ctx.coops.all();
  const checks = coops.map((coop) =>
    assertProcessorServes(ctx, coop).catch((error) => {
      // Rides under way need the server back, whether or not the processor is up.
      if (error.code !== 'processor_down') throw error;
      ctx.log.warn({ coopId: coop.id }, 'processor did not say whether it serves the co-op');
    }),
  );
  await Promise.all(checks);
  await keepTrialApart(ctx);
  return coops;
}
