import { afterEach, beforeEach } from 'vitest';
import exampleProcessor from '../../../examples/processor.js';
import { startStandIn } from '../../../examples/standIn/server.js';

/**
 * Gives a world the example module, and each test a new stand-in as `bank.standIn`. Its webhooks
 * gather in `bank.webhooks` until the test delivers them.
 */
export function useStandIn(world) {
  const bank = {
    webhooks: [],
    deliver: ({ body, headers }) =>
      fetch(`${world.server.url}/payments/webhook`, { method: 'POST', body, headers }),
    async deliverAll() {
      for (const message of bank.webhooks.splice(0)) await bank.deliver(message);
      await world.ctx.background.idle();
    },
    /** Oldest first, as "capture 1000 succeeded". */
    record: () =>
      [...bank.standIn.accounts.payments.values()].map(
        ({ type, amount, status }) => `${type} ${amount} ${status}`,
      ),
  };
  beforeEach(async () => {
    bank.webhooks.length = 0;
    bank.standIn = await startStandIn({ deliver: (message) => bank.webhooks.push(message) });
    world.ctx.processor = exampleProcessor({ env: bank.standIn.env });
  });
  afterEach(async () => {
    await world.ctx.background.idle();
    await bank.standIn.stop();
  });
  return bank;
}
