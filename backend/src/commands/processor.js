import { once } from 'node:events';
import express from 'express';
import { isCurrency } from '../../../common/money.js';
import { createLogger } from '../config/logger.js';
import { readWebhookBody, webhookMessageOf } from '../middleware/webhook.js';
import { Refusal } from '../refusal.js';
import { checkProcessor } from '../services/payments/contract/index.js';
import { importProcessor } from '../services/payments/processor.js';
import { say } from './terminal.js';

const CARDS = { paying: 'pays', declined: 'is declined', bank: 'always needs a bank check' };

const visit = (url, kind) => say(`Enter a test card that ${CARDS[kind]} at ${url}`);

const refuse = (message) => new Refusal(400, 'invalid', message);

/** Returns a list that grows with each webhook. */
async function gatherWebhooks(port) {
  if (!/^\d+$/.test(port) || port > 65535) throw refuse('Give --webhook-port a port’s number.');
  const webhooks = [];
  const app = express().use(readWebhookBody, (req, res) => {
    webhooks.push(webhookMessageOf(req));
    res.sendStatus(200);
  });
  await once(app.listen(Number(port), '127.0.0.1'), 'listening');
  return webhooks;
}

function describe({ clause, failure, skipped, note }) {
  if (failure) return `✗ ${clause}: ${failure}`;
  return skipped ? `– ${clause}: not tried; ${skipped}` : `✓ ${clause}${note ? `; ${note}` : ''}`;
}

export async function check(path, { country, currency, webhookPort, ...trial }) {
  const processor = await importProcessor(path, { log: createLogger('info') }, 'the module');
  const codes = { country: country.trim().toUpperCase(), currency: currency.trim().toUpperCase() };
  if (!isCurrency(codes.currency)) throw refuse('Give --currency an ISO 4217 code, such as CHF.');
  if (trial.token && !processor.saveCard) {
    throw refuse('The module has no saveCard. Leave out the tokens to use its card page.');
  }
  if (trial.token ? !trial.declinedToken : !processor.openCardSetup) {
    throw refuse('Give both --token and --declined-token.');
  }
  const webhooks = webhookPort && (await gatherWebhooks(webhookPort));
  const results = await checkProcessor(processor, { ...trial, ...codes, visit, webhooks });
  say(...results.map(describe));
  // The module may hold connections open, and has no method for closing them.
  process.exit(results.some(({ failure }) => failure) ? 1 : 0);
}
