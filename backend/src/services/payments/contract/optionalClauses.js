import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { formatMoney } from '../../../../../common/money.js';
import { DECLINE } from '../declines.js';
import { outcomeSchema, webhookSchema } from '../processor.js';
import { AMOUNT, declines, notTried, succeeds } from './expectations.js';

const lacks = (method) => notTried(`the module has no ${method}`);

/** What a module may leave out. */
export const OPTIONAL_CLAUSES = {
  async 'reports the amount that it was asked for'({ call, card, currency }) {
    const { ref, amount } = succeeds(await call('charge', { token: card.token }), 'charge');
    const look = `the processor’s dashboard must show ${ref} as ${formatMoney(AMOUNT, currency)}`;
    if (amount === undefined) return notTried(`outcomes have no amount, so ${look}`);
    assert.ok(amount === AMOUNT, `It was asked for ${AMOUNT} and reports ${amount}`);
    return { note: look };
  },

  async 'knows its minimum charge'({ processor, coopId, currency, call, card }) {
    const charge = (amount) => call('charge', { token: card.token, amount });
    if (!processor.minimumCharge) {
      const { ok, code } = await charge(1);
      if (ok || code === DECLINE.tooSmall) return undefined;
      return notTried(`add minimumCharge, or a rest of a fare that is too small stays owed`);
    }
    const minimum = await processor.minimumCharge({ coopId, currency });
    assert.ok(Number.isInteger(minimum) && minimum >= 0, 'minimumCharge must answer an integer');
    succeeds(await charge(Math.max(1, minimum)), 'A charge of the minimum');
  },

  async 'opens a card page, and saves nothing until it is filled in'({ processor, openSetup }) {
    if (!processor.openCardSetup) return lacks('openCardSetup');
    const { look } = await openSetup();
    assert.ok((await look()).pending, 'finishCardSetup must answer { pending: true }');
  },

  async 'asks for a bank check only if the rider is there, and can call it off'(tools) {
    const { processor, takeCard, operation, call, returnUrl } = tools;
    const card = await takeCard('bank');
    if (!card) return notTried('give --bank-token');
    const absent = await processor.charge(operation('charge', { token: card.token }));
    assert.ok(outcomeSchema.safeParse(absent).success, 'Without returnUrl, charge must not throw');
    const hold = operation('authorize', { token: card.token, returnUrl });
    const { ref: pendingRef, url } = outcomeSchema.parse(await processor.authorize(hold));
    assert.ok(url, 'With returnUrl, authorize must answer { pending: true, ref, url }');
    const found = await processor.lookup({ ...hold, pendingRef });
    assert.ok(!found || found.url, 'lookup must answer the same while the page is open');
    if (!processor.abandon) return { note: 'without abandon, it stays open until it lapses' };
    declines(await call('abandon', { ...hold, pendingRef }), 'abandon');
  },

  async 'says whether co-ops share cards'({ processor, coopId }) {
    if (!processor.sharesCards) return lacks('sharesCards');
    const answer = await processor.sharesCards({ coopId, cardCoopId: coopId });
    assert.ok(typeof answer === 'boolean', 'sharesCards must answer true or false');
  },

  async 'believes no forged webhook'({ processor, webhooks }) {
    if (!processor.readWebhook) return lacks('readWebhook');
    const body = Buffer.from(JSON.stringify({ id: randomUUID(), type: 'forged' }));
    const forged = { body, headers: { 'content-type': 'application/json' }, query: '' };
    // A real message's headers must not vouch for another body.
    for (const message of [
      forged,
      ...(webhooks ?? []).slice(0, 1).map((real) => ({ ...real, body })),
    ]) {
      assert.ok((await processor.readWebhook(message)) === null, 'readWebhook must answer null');
    }
  },

  async 'reads the webhook of a charge'({ processor, webhooks, operation, card, until }) {
    if (!processor.readWebhook) return lacks('readWebhook');
    if (!webhooks) return notTried('give --webhook-port');
    const charge = operation('charge', { token: card.token });
    const { ref } = await processor.charge(charge);
    const namesIt = (event) =>
      event.type === 'operation' && (event.key === charge.key || event.ref === ref);
    await until('Its webhook', async () => {
      const events = await Promise.all(webhooks.map((message) => processor.readWebhook(message)));
      return events.flatMap((some) => webhookSchema.parse(some) ?? []).some(namesIt);
    });
  },
};
