// A whole processor module, to copy and adapt. It talks to the stand-in beside it, whose API is
// like a real one's. docs/payments.md describes each method.
import { createHmac, timingSafeEqual } from 'node:crypto';

/** The processor's payment, as an outcome. Convert `amount` here if its units are not ISO's. */
function outcomeOf({ id: ref, status, amount, error, bank_url: url }) {
  if (status === 'succeeded') return { ok: true, ref, amount };
  if (status === 'failed') return { ok: false, code: error };
  return { pending: true, ref, url };
}

const savedCard = ({ id, brand, last4, fingerprint }) => ({
  ok: true,
  token: id,
  brand,
  last4,
  fingerprint,
});

function eventsOf({ id, type, data }) {
  if (type === 'payment') return [{ type: 'operation', key: data.key, outcome: outcomeOf(data) }];
  if (type === 'setup') return [{ type: 'card_setup', ref: data.id }];
  const sign = { dispute_opened: 1, dispute_won: -1 }[type];
  return sign ? [{ type: 'reversal', id, ref: data.payment, amount: sign * data.amount }] : [];
}

/** One account serves every co-op here. For one each, choose the keys by `coopId`. */
export default function exampleProcessor({ env = process.env }) {
  const { PROCESSOR_URL, PROCESSOR_KEY, PROCESSOR_WEBHOOK_SECRET } = env;

  /** Null for a 404. Any other failure throws, which means that the outcome is unknown. */
  async function api(method, path, { key, body, signal } = {}) {
    const response = await fetch(PROCESSOR_URL + path, {
      method,
      signal,
      headers: {
        Authorization: `Bearer ${PROCESSOR_KEY}`,
        'Content-Type': 'application/json',
        ...(key && { 'Idempotency-Key': key }),
      },
      body: body && JSON.stringify(body),
    });
    if (response.status === 404) return null;
    if (!response.ok) throw new Error(`The processor answered ${response.status}.`);
    return response.json();
  }

  const operation =
    (type) =>
    async ({ key, amount, currency, token, ref, returnUrl }, { signal } = {}) => {
      const body = { type, amount, currency, source: token ?? ref, return_url: returnUrl };
      return outcomeOf(await api('POST', '/payments', { key, body, signal }));
    };

  return {
    serves: async ({ currency }) => (await api('GET', `/currencies/${currency}`)) !== null,
    minimumCharge: async ({ currency }) => (await api('GET', `/currencies/${currency}`)).minimum,
    sharesCards: () => true,

    async openCardSetup({ key, customer, returnUrl }) {
      const body = { customer, return_url: returnUrl };
      const setup = await api('POST', '/setups', { key, body });
      return { ref: setup.id, url: setup.url, customer: setup.customer };
    },
    async finishCardSetup({ ref }) {
      const setup = await api('GET', `/setups/${ref}`);
      if (setup?.status === 'open') return { pending: true };
      return setup?.card ? savedCard(setup.card) : { ok: false };
    },
    // Only for a sheet that is built into the app, and for tokens given to `processor check`.
    async saveCard({ token }) {
      const card = await api('POST', '/cards', { body: { token } });
      return card ? savedCard(card) : { ok: false };
    },
    removeCard: ({ token }) => api('DELETE', `/cards/${token}`),
    forgetCustomer: ({ customer }) => customer && api('DELETE', `/customers/${customer}`),

    authorize: operation('authorize'),
    capture: operation('capture'),
    void: operation('void'),
    charge: operation('charge'),
    refund: operation('refund'),
    async lookup({ key }, { signal } = {}) {
      const payment = await api('GET', `/payments?key=${key}`, { signal });
      return payment && outcomeOf(payment);
    },
    abandon: async ({ pendingRef }, { signal } = {}) =>
      outcomeOf(await api('POST', `/payments/${pendingRef}/cancel`, { signal })),

    readWebhook({ body, headers }) {
      const expected = createHmac('sha256', PROCESSOR_WEBHOOK_SECRET).update(body).digest();
      const given = Buffer.from(headers['x-signature'] ?? '', 'hex');
      const isGenuine = given.length === expected.length && timingSafeEqual(given, expected);
      return isGenuine ? eventsOf(JSON.parse(body)) : null;
    },
  };
}
