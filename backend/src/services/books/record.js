import { weekAround } from '../coops/calendar.js';
import { numberMember } from '../members/numbers.js';
import { amountOwed } from '../rides/debt.js';
import { updateRide } from '../rides/moves.js';
import { lockBooks } from './counters.js';
import { entriesBetween, movementsBetween } from './entries.js';

const ISSUER = { name: true, legalLine: true, taxPercent: true };

async function owedSince({ tx, ride }, from) {
  const { _sum } = await tx.bookEntry.aggregate({
    where: { rideId: ride.id, bookedAt: { gte: from } },
    _sum: { unpaidChange: true },
  });
  return _sum.unpaidChange ?? 0;
}

/**
 * Enters whatever happened to a ride's money since `before`, and gives the ride its receipt when
 * it first has something due. It is a transaction's last step, as it locks the co-op's books.
 */
export async function recordTakings(change, before) {
  if (change.ride.isTrial || movementsBetween(before, change.ride).length === 0) return;
  const { tx, ride } = change;
  const { id: rideId, coopId, driverId } = ride;
  const { timezone, ...receiptIssuer } = await tx.coop.findUniqueOrThrow({
    where: { id: coopId },
    select: { timezone: true, ...ISSUER },
  });
  const needsReceipt = ride.amountDue > 0 && !ride.receiptNumber;
  if (needsReceipt) await numberMember(tx, coopId, driverId);

  const books = await lockBooks(tx, coopId);
  const now = new Date(Math.max(change.now, books.closedUntil));
  const { from } = weekAround(now, timezone);
  // A trip belongs to the day of its last tap, unless that day's week is over.
  const bookedAt = !before.endedAt && ride.endedAt >= from ? ride.endedAt : now;
  const owed = amountOwed(before);
  const owedThisWeek = owed > 0 ? await owedSince(change, from) : 0;
  let { lastEntry, lastReceipt } = books;

  await tx.bookEntry.createMany({
    data: entriesBetween(before, ride, { owed, owedThisWeek }).map((entry) => ({
      ...entry,
      coopId,
      number: ++lastEntry,
      bookedAt,
      driverId,
      rideId,
    })),
  });
  if (needsReceipt) await updateRide(change, { receiptNumber: ++lastReceipt, receiptIssuer });
  await tx.books.update({ where: { coopId }, data: { lastEntry, lastReceipt } });
}
