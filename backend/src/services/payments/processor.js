import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import { Refusal } from '../../refusal.js';
import { createFakeProcessor } from './fakeProcessor.js';

const METHODS = [
  'serves',
  'saveCard',
  'removeCard',
  'authorize',
  'capture',
  'void',
  'charge',
  'refund',
  'lookup',
];
const TIMEOUT_MS = 12_000;

/** Anything else counts as no answer, so that a faulty module cannot pass for a decline. */
export const outcomeSchema = z.union([
  z.object({ ok: z.literal(true), ref: z.string().min(1) }),
  z.object({ ok: z.literal(false), code: z.coerce.string().nullish() }),
]);

export const inTime = (call) => pTimeout(Promise.resolve(call), { milliseconds: TIMEOUT_MS });

/** Imports a module whose default export is a processor, or a function that makes one. */
export async function importProcessor(path, tools, namedBy) {
  const refuse = (cause) => new Refusal(400, 'bad_settings', `Check ${namedBy}: ${path} ${cause}.`);
  const module = await import(pathToFileURL(resolve(path))).catch((error) => {
    throw refuse(`could not be loaded (${error.message})`);
  });
  const processor =
    typeof module.default === 'function' ? await module.default(tools) : module.default;
  const missing = METHODS.filter((name) => typeof processor?.[name] !== 'function');
  if (missing.length > 0) throw refuse(`lacks ${missing.join(', ')}`);
  return processor;
}

/** Returns nothing when no processor is set, as for most upkeep commands. */
export function loadProcessor({ settings: { paymentProcessor }, db, clock, log }) {
  if (paymentProcessor === 'fake') return createFakeProcessor({ db, clock });
  return paymentProcessor && importProcessor(paymentProcessor, { log }, 'PAYMENT_PROCESSOR');
}

async function send(processor, { id: key, kind, amount, targetRef, card, ride, rideId, attempts }) {
  const { coopId, currency } = ride;
  // Processors forget keys after a while, so a retry first asks what became of the last try.
  const earlier = attempts > 1 && (await processor.lookup({ coopId, key }));
  if (earlier) return earlier;
  const call = { coopId, key, rideId, amount, currency };
  if (targetRef) return processor[kind]({ ...call, ref: targetRef });
  if (!card) return { ok: false, code: 'card_removed' };
  return processor[kind]({ ...call, token: card.providerToken, cardCoopId: card.coopId });
}

/** Sends a ledger operation. Returns `{ ok, ref }` or `{ ok: false, code }`, or throws. */
export const askProcessor = async (processor, operation) =>
  outcomeSchema.parse(await inTime(send(processor, operation)));
