import { createLogger } from '../config/logger.js';
import { checkProcessor } from '../services/payments/contract.js';
import { importProcessor } from '../services/payments/processor.js';
import { say } from './terminal.js';

export async function check(path, { country, currency, ...trial }) {
  const processor = await importProcessor(path, { log: createLogger('info') }, 'the module');
  const codes = { country: country.trim().toUpperCase(), currency: currency.trim().toUpperCase() };
  const results = await checkProcessor(processor, { ...trial, ...codes });
  say(
    ...results.map(({ clause, failure }) => (failure ? `✗ ${clause}: ${failure}` : `✓ ${clause}`)),
  );
  // The module may hold connections open, and has no method for closing them.
  process.exit(results.some(({ failure }) => failure) ? 1 : 0);
}
