import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { AMOUNT, declines, notTried, succeeds } from './expectations.js';

export const LEDGER_CLAUSES = {
  'serves the country and currency': async ({ processor, coopId, country, currency }) =>
    assert.ok(
      (await processor.serves({ coopId, country, currency })) === true,
      'serves must answer true',
    ),

  'saves a card with its brand and last four digits': ({ card }) =>
    assert.ok(
      card.token && card.brand && /^\d{4}$/.test(card.last4),
      'A saved card must be { ok: true, token, brand, last4 }',
    ),

  'refuses to save an unknown token': async ({ processor, save }) =>
    processor.saveCard
      ? declines(await save('not-a-real-token'), 'saveCard')
      : notTried('the module has no saveCard'),

  'captures less than the hold, once': async ({ call, hold }) => {
    const { ref } = await hold();
    succeeds(await call('capture', { ref, amount: AMOUNT - 100 }), 'capture');
    declines(await call('capture', { ref, amount: 100 }), 'A second capture');
  },

  'captures no more than the hold': async ({ call, hold }) => {
    const { ref } = await hold();
    declines(await call('capture', { ref, amount: AMOUNT + 1 }), 'A capture above the hold');
    succeeds(await call('void', { ref }), 'void');
  },

  'captures nothing after a void': async ({ call, hold }) => {
    const { ref } = await hold();
    succeeds(await call('void', { ref }), 'void');
    declines(await call('capture', { ref }), 'A capture after a void');
  },

  'refunds a capture and a charge, once each': async ({ call, hold, card }) => {
    const captured = succeeds(await call('capture', { ref: (await hold()).ref }), 'capture');
    const charged = succeeds(await call('charge', { token: card.token }), 'charge');
    for (const { ref } of [captured, charged]) {
      succeeds(await call('refund', { ref }), 'refund');
      declines(await call('refund', { ref }), 'A second refund');
    }
  },

  'answers a repeated key with the first outcome, and finds it by lookup': async ({
    processor,
    operation,
    call,
    card,
  }) => {
    async function twice(method, fields) {
      const key = randomUUID();
      const repeated = { key, rideId: randomUUID(), ...fields };
      const { ref } = succeeds(await call(method, repeated), method);
      assert.ok(
        (await call(method, repeated))?.ref === ref,
        `A repeated ${method} must give the same ref`,
      );
      const found = await processor.lookup(operation(method, repeated));
      // A processor that cannot be searched tells by webhook instead.
      assert.ok(found ? found.ref === ref : processor.readWebhook, `lookup must find a ${method}`);
      return { ref };
    }
    const onCard = { token: card.token };
    await twice('refund', await twice('capture', await twice('authorize', onCard)));
    await twice('void', await twice('authorize', onCard));
    await twice('charge', onCard);
  },

  'charges once for a key that is sent twice at once': async ({ call, card }) => {
    const repeated = { key: randomUUID(), rideId: randomUUID(), token: card.token };
    // Either may throw, which only says that the outcome is not yet known.
    const answers = await Promise.allSettled([1, 2].map(async () => call('charge', repeated)));
    const refs = answers
      .filter(({ status }) => status === 'fulfilled')
      .map(({ value }) => succeeds(value, 'A charge whose key is in use, unless it throws,').ref);
    assert.ok(new Set(refs).size === 1, 'Both must give the same ref');
  },

  'finds nothing for a key that it never saw': async ({ processor, operation, card }) =>
    assert.ok(
      (await processor.lookup(operation('authorize', { token: card.token }))) === null,
      'lookup must answer null',
    ),

  'declines a bad card without throwing': async ({ call, takeCard }) => {
    const bad = await takeCard('declined');
    if (!bad.ok) return;
    declines(await call('authorize', { token: bad.token }), 'authorize');
    declines(await call('charge', { token: bad.token }), 'charge');
  },
};

/** These come late, since the other clauses need the card and its owner. */
export const REMOVAL_CLAUSES = {
  'removes a card, also twice, and then declines it': async ({ processor, coopId, call, card }) => {
    await processor.removeCard({ coopId, token: card.token });
    await processor.removeCard({ coopId, token: card.token });
    declines(await call('charge', { token: card.token }), 'A charge to a removed card');
  },

  async 'forgets a customer, also twice'({ processor, coopId, userId, customer }) {
    if (!processor.forgetCustomer) return notTried('the module has no forgetCustomer');
    await processor.forgetCustomer({ coopId, userId, customer: customer() });
    await processor.forgetCustomer({ coopId, userId, customer: customer() });
  },
};
