import assert from 'node:assert/strict';
import { outcomeSchema } from '../processor.js';

export const AMOUNT = 1000;

const asLedgerReads = (outcome) => outcomeSchema.safeParse(outcome).data?.ok;

export function succeeds(outcome, what) {
  assert.ok(asLedgerReads(outcome) === true, `${what} must answer { ok: true, ref }`);
  return outcome;
}

export const declines = (outcome, what) =>
  assert.ok(asLedgerReads(outcome) === false, `${what} must answer { ok: false }`);

/** What a clause returns when it could not be tried. */
export const notTried = (why) => ({ skipped: why });
