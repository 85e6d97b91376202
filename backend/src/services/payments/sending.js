import { DECLINE } from './declines.js';
import { CALL_TIMEOUT_MS, inTime, outcomeSchema } from './processor.js';
import { returnUrlOf } from './wayBack.js';

// One attempt at a ledger operation, as `beginAttempt` returns it.

const declined = (code) => ({ ok: false, code });

/** The operation as the module is told of it. */
function describe(operation) {
  const { id: key, kind, amount, targetRef, card, ride, rideId } = operation;
  const call = { coopId: ride.coopId, key, rideId, amount, currency: ride.currency };
  if (targetRef) return { ...call, kind, ref: targetRef };
  const returnUrl = returnUrlOf(operation);
  const onCard = { token: card?.providerToken, cardCoopId: card?.coopId, returnUrl };
  return { ...call, kind, userId: ride.riderId, ...onCard };
}

const describeSent = (operation) => ({
  ...describe(operation),
  pendingRef: operation.ref ?? undefined,
  returned: operation.wayBack?.returned,
  createdAt: operation.createdAt,
});

async function isUnderMinimum(module, { amount, ride: { coopId, currency } }) {
  return amount < ((await module.minimumCharge?.({ coopId, currency })) ?? 0);
}

/** A module without `sharesCards` is left to take or decline another co-op's card. */
async function reasonNotToSend(module, operation) {
  const { kind, targetRef, card, ride } = operation;
  if (kind === 'authorize' && ride.endedAt) return DECLINE.notSent;
  if (targetRef) return undefined;
  if (kind === 'charge' && (await isUnderMinimum(module, operation))) return DECLINE.tooSmall;
  if (!card) return DECLINE.cardRemoved;
  if (card.coopId === ride.coopId) return undefined;
  const isShared = await module.sharesCards?.({ coopId: ride.coopId, cardCoopId: card.coopId });
  return isShared === false ? DECLINE.cardNotShared : undefined;
}

/** Processors forget keys after a while, so a retry first asks what became of the last try. */
async function findOrSend(module, operation, ask) {
  const { kind, attempts, ref, bankUrl } = operation;
  const earlier = attempts > 1 && (await ask('lookup', describeSent(operation)));
  if (earlier) return earlier;
  if (ref) return { pending: true, ref, url: bankUrl };
  const reason = await reasonNotToSend(module, operation);
  return reason ? declined(reason) : ask(kind, describe(operation));
}

/** The bank wants a rider who is not there, or no longer. */
async function abandon(module, operation, outcome, ask) {
  const code = operation.wayBack ? DECLINE.abandoned : DECLINE.riderAbsent;
  // A page that the rider was given may still be confirmed, so only the processor can end that.
  if (!module.abandon) return operation.bankUrl ? outcome : declined(code);
  const last = await ask('abandon', describeSent({ ...operation, ref: outcome.ref }));
  return last.ok === false ? declined(code) : last;
}

async function attempt(module, operation, signal) {
  async function ask(method, call) {
    // Past its time, another attempt may be under way.
    signal.throwIfAborted();
    const answer = await module[method](call, { signal });
    return method === 'lookup' && !answer ? null : outcomeSchema.parse(answer);
  }
  const outcome = await findOrSend(module, operation, ask);
  if (outcome.url && !operation.isRiderWaiting) return abandon(module, operation, outcome, ask);
  const leavesDebt = outcome.ok === false && operation.kind === 'capture';
  const isTooSmall = leavesDebt && (await isUnderMinimum(module, operation));
  return isTooSmall ? declined(DECLINE.tooSmall) : outcome;
}

/** What is left of a trial is settled here, as the real processor never heard of it. */
const trialOutcome = ({ id, kind }) =>
  kind === 'authorize' ? declined(DECLINE.notSent) : { ok: true, ref: id };

/**
 * Returns the outcome, which may be pending, or throws. If the module answers after its time is
 * up, `onLateOutcome` gets that answer.
 */
export async function askProcessor(module, operation, onLateOutcome) {
  if (operation.ride.isTrial) return trialOutcome(operation);
  const answer = attempt(module, operation, AbortSignal.timeout(CALL_TIMEOUT_MS));
  try {
    return await inTime(answer);
  } catch (error) {
    answer.then(onLateOutcome, () => {});
    throw error;
  }
}
