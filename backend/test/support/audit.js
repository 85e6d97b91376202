/** The server may decline these itself, without asking the processor. */
const UNSENT = ['not_sent', 'amount_too_small'];

const sum = (entries) => entries.reduce((total, { amount }) => total + amount, 0);
const describe = ({ kind, amount }, ok) => `${kind} ${amount} ${ok ? 'ok' : 'declined'}`;

/** The ride's entries against what it cost and what the processor did. */
function differsFromBooks(ride, collected, refunded) {
  const entered = (...kinds) => sum(ride.entries.filter(({ kind }) => kinds.includes(kind)));
  return (
    entered('fare', 'fee') !== (ride.amountDue ?? 0) ||
    entered('payment') !== collected ||
    entered('refund') !== refunded ||
    entered('write_off') !== ride.amountWrittenOff ||
    entered('chargeback') !== ride.amountChargedBack
  );
}

function faultsOfRide(ride, entries) {
  const done = (...kinds) =>
    entries.filter(({ kind, declineCode }) => kinds.includes(kind) && !declineCode);
  const collected = sum(done('capture', 'charge'));
  const isOwed = collected + ride.amountWrittenOff < ride.amountDue;
  const inLedger = ride.operations
    .filter(
      ({ id, declineCode }) =>
        !UNSENT.includes(declineCode) || entries.some(({ key }) => key === id),
    )
    .map((operation) => describe(operation, operation.status === 'succeeded'));
  const atProcessor = entries.map((entry) => describe(entry, !entry.declineCode));
  const faults = {
    stuck: !ride.endedAt || ride.operations.some(({ status }) => status === 'pending'),
    overcharged: collected > ride.amountDue,
    'hold left open': done('authorize').length !== done('capture', 'void').length,
    'debt not as shown':
      isOwed !== (ride.paymentStatus === 'failed') || collected !== ride.amountCollected,
    'refund not as shown':
      sum(done('refund')) !== ride.amountRefunded || ride.amountRefunded > collected,
    'ledger differs': inLedger.sort().join() !== atProcessor.sort().join(),
    'books differ': differsFromBooks(ride, collected, sum(done('refund'))),
    'two drivers':
      ride.offers.filter(({ response }) => response === 'accepted').length >
      (ride.redispatched ? 2 : 1),
  };
  return Object.keys(faults).filter((name) => faults[name]);
}

/** Each co-op's receipts and entries must be numbered from 1, with none left out. */
function gapsInBooks(rides) {
  const hasGap = (numbers) => numbers.sort((a, b) => a - b).some((number, n) => number !== n + 1);
  return [...new Set(rides.map(({ coopId }) => coopId))].flatMap((coopId) => {
    const charged = rides.filter((ride) => ride.coopId === coopId && ride.amountDue > 0);
    const receipts = charged.map(({ receiptNumber }) => receiptNumber);
    const entries = charged.flatMap((ride) => ride.entries.map(({ number }) => number));
    return hasGap(receipts) || hasGap(entries) ? [`a number is missing: co-op ${coopId}`] : [];
  });
}

/** The stand-in processor's payments, in the form of the fake's entries. */
export const entriesOfStandIn = ({ accounts }) =>
  [...accounts.payments.values()].map(({ key, type, amount, status, error }) => ({
    key,
    kind: type,
    amount,
    declineCode: status === 'succeeded' ? null : (error ?? status),
  }));

/**
 * All that is wrong with the rides and their money once everything should have settled. `entries`
 * is what the processor did, unless that is the fake.
 */
export async function auditRides(db, entries) {
  const rides = await db.ride.findMany({
    include: { operations: true, offers: true, entries: true },
  });
  entries ??= await db.fakeProcessorEntry.findMany({ where: { kind: { not: 'card' } } });
  const unclaimed = new Map(entries.map((entry) => [entry.key, entry]));
  const faults = rides.flatMap((ride) => {
    const own = ride.operations.map(({ id }) => unclaimed.get(id)).filter(Boolean);
    own.forEach(({ key }) => unclaimed.delete(key));
    return faultsOfRide(ride, own).map((fault) => `${fault}: ride ${ride.id}`);
  });
  return [
    ...faults,
    ...gapsInBooks(rides),
    ...[...unclaimed.keys()].map((key) => `not in the ledger: ${key}`),
  ];
}
