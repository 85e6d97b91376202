import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '../../../../../common/rules.js';
import { openedSetupSchema, savedCardSchema } from '../processor.js';
import { AMOUNT, succeeds } from './expectations.js';
import { LEDGER_CLAUSES, REMOVAL_CLAUSES } from './ledgerClauses.js';
import { OPTIONAL_CLAUSES } from './optionalClauses.js';

const CLAUSES = { ...LEDGER_CLAUSES, ...OPTIONAL_CLAUSES, ...REMOVAL_CLAUSES };

/** Nothing listens there, since the check asks the processor how a page ended. */
const RETURN_URL = 'https://example.org/payments/return';

async function until(what, find, patienceMs = MINUTE) {
  const patience = AbortSignal.timeout(patienceMs);
  for (; !patience.aborted; await sleep(250)) {
    const found = await find();
    if (found) return found;
  }
  throw new Error(`${what} did not come within ${patienceMs / MINUTE} min`);
}

const unlessPending = (answer) => !answer?.pending && answer;

function cardTools(
  processor,
  { coopId, currency, userId, token, declinedToken, bankToken, visit },
) {
  const tokens = { paying: token, declined: declinedToken, bank: bankToken };
  const save = (given) => processor.saveCard({ coopId, userId, token: given });
  let customer;

  async function openSetup() {
    const call = { coopId, userId, key: randomUUID() };
    const { ref, url, ...opened } = openedSetupSchema.parse(
      await processor.openCardSetup({ ...call, currency, customer, returnUrl: RETURN_URL }),
    );
    customer = opened.customer ?? customer;
    const look = async () =>
      savedCardSchema.parse(await processor.finishCardSetup({ ...call, ref }));
    return { url, look };
  }

  /** From the tokens if they are given, and else from whoever fills in the card page. */
  async function takeCard(kind) {
    if (token) return tokens[kind] && save(tokens[kind]);
    const { url, look } = await openSetup();
    await visit(url, kind);
    return until('The card', () => look().then(unlessPending), 5 * MINUTE);
  }

  return { save, openSetup, takeCard, customer: () => customer };
}

function paymentTools(processor, { coopId, currency, userId, webhooks = [] }) {
  const operation = (kind, fields) => ({
    coopId,
    cardCoopId: coopId,
    userId,
    currency,
    kind,
    key: randomUUID(),
    rideId: randomUUID(),
    amount: AMOUNT,
    createdAt: new Date(),
    ...fields,
  });

  async function heardOf({ key, pendingRef }) {
    const events = await Promise.all(webhooks.map((message) => processor.readWebhook(message)));
    const isOurs = (event) => (event?.key ? event.key === key : event?.ref === pendingRef);
    return events.flat().find((event) => isOurs(event) && unlessPending(event.outcome))?.outcome;
  }

  /** Waits for an outcome that comes later, as the ledger does. */
  async function call(method, fields) {
    const sent = operation(method, fields);
    const answer = await processor[method](sent);
    if (!answer?.pending) return answer;
    const pending = { ...sent, pendingRef: answer.ref };
    const find = async () => unlessPending(await processor.lookup(pending)) || heardOf(pending);
    return until(`The outcome of a pending ${method}`, find);
  }

  return { operation, call };
}

/**
 * Tries all that the server relies on, with test cards: `token` pays, `declinedToken` does not, and
 * `bankToken` needs a bank check. Without them, `visit(url, kind)` has each entered on the card
 * page. `webhooks` is a list that grows as the processor sends them.
 * Returns `{ clause, failure, skipped, note }` for each clause, the last three if they apply.
 */
export async function checkProcessor(processor, options) {
  const trial = { ...options, userId: randomUUID(), returnUrl: RETURN_URL };
  const tools = { ...cardTools(processor, trial), ...paymentTools(processor, trial) };
  const card = await tools.takeCard('paying');
  const hold = async () =>
    succeeds(await tools.call('authorize', { token: card.token }), 'authorize');

  const results = [];
  for (const [clause, check] of Object.entries(CLAUSES)) {
    try {
      const { skipped, note } =
        (await check({ ...trial, ...tools, processor, card, hold, until })) ?? {};
      results.push({ clause, skipped, note });
    } catch (error) {
      results.push({ clause, failure: error.message });
    }
  }
  return results;
}
