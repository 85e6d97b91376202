import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import { SECOND } from '../../../../common/rules.js';
import { isLoopback } from '../../config/settings.js';
import { Refusal } from '../../refusal.js';
import { createFakeProcessor } from './fakeProcessor.js';

// Loading the operator's module, and what it may answer. docs/payments.md describes each method.

const LEDGER_METHODS = ['authorize', 'capture', 'void', 'charge', 'refund', 'lookup'];
const CARD_PAGE_METHODS = ['openCardSetup', 'finishCardSetup'];

export const CALL_TIMEOUT_MS = 12 * SECOND;

const reference = z.string().min(1).max(2000);

/** A page that the app will open. Plain http is for a stand-in on this machine. */
const pageUrl = z
  .url({ protocol: /^https?$/, abort: true })
  .refine((url) => url.startsWith('https:') || isLoopback(url));

const refused = z.object({ ok: z.literal(false), code: z.coerce.string().nullish() });

/** Anything else counts as no answer, so that a faulty module cannot pass for a decline. */
export const outcomeSchema = z.union([
  z.object({ pending: z.literal(true), ref: reference, url: pageUrl.nullish() }),
  z.object({ ok: z.literal(true), ref: reference }),
  refused,
]);

export const openedSetupSchema = z.object({
  ref: reference,
  url: pageUrl,
  customer: reference.nullish(),
});

export const savedCardSchema = z.union([
  z.object({ pending: z.literal(true) }),
  z.object({
    ok: z.literal(true),
    token: z.string().min(1),
    brand: z.string(),
    last4: z.string(),
    fingerprint: reference.nullish(),
  }),
  refused,
]);

const named = { key: z.string().nullish(), ref: reference.nullish() };

/** Null for a message that is not the processor's. */
export const webhookSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('operation'), ...named, outcome: outcomeSchema.nullish() }),
    z.object({ type: z.literal('card_setup'), ...named }),
    z.object({ type: z.literal('reversal'), id: reference, ref: reference, amount: z.int32() }),
  ])
  .array()
  .nullable();

export const inTime = (call) => pTimeout(Promise.resolve(call), { milliseconds: CALL_TIMEOUT_MS });

/** For a call that someone waits for, outside the ledger. Silence and nonsense are a refusal. */
export async function callProcessor(ctx, method, call, answerSchema = z.unknown()) {
  try {
    return answerSchema.parse(await inTime(ctx.processor[method](call)));
  } catch (err) {
    ctx.log.error({ err, method }, 'processor did not answer');
    throw new Refusal(424, 'processor_down', 'The card service is not answering. Try again soon.');
  }
}

function missingMethods(processor) {
  const has = (name) => typeof processor?.[name] === 'function';
  const saving = CARD_PAGE_METHODS.some(has) ? CARD_PAGE_METHODS : ['saveCard'];
  return ['serves', ...saving, 'removeCard', ...LEDGER_METHODS].filter((name) => !has(name));
}

// `npm init` marks a folder as CommonJS, and Node then says this of an ES module named *.js in it.
const READ_AS_COMMONJS = /import statement outside a module|Unexpected token 'export'/;

/** Imports a module whose default export is a processor, or a function that makes one. */
export async function importProcessor(path, tools, namedBy) {
  const refuse = (cause) => new Refusal(400, 'bad_settings', `Check ${namedBy}: ${path} ${cause}.`);
  const module = await import(pathToFileURL(resolve(path))).catch((error) => {
    const remedy = READ_AS_COMMONJS.test(error.message) ? '. Rename it to end in .mjs' : '';
    throw refuse(`could not be loaded (${error.message})${remedy}`);
  });
  const processor =
    typeof module.default === 'function' ? await module.default(tools) : module.default;
  const missing = missingMethods(processor);
  if (missing.length > 0) throw refuse(`lacks ${missing.join(', ')}`);
  return processor;
}

/** Returns nothing when no processor is set, as for most upkeep commands. */
export function loadProcessor({ settings: { paymentProcessor }, db, clock, log }) {
  if (paymentProcessor === 'fake') return createFakeProcessor({ db, clock });
  return paymentProcessor && importProcessor(paymentProcessor, { log }, 'PAYMENT_PROCESSOR');
}
