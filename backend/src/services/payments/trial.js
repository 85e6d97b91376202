import { Refusal } from '../../refusal.js';

// A database that was tried with the fake processor, whose own books show what belongs to the trial.

const WENT_LIVE = { name: 'real-processor', value: 'yes' };

/** The fake would decline the real holds that are open, and its fares would count as money. */
export async function assertMayTry(db) {
  const isLive = await db.secret.count({ where: { name: WENT_LIVE.name } });
  const where = { status: 'succeeded', ride: { isTrial: false } };
  if (!isLive || !(await db.paymentOperation.findFirst({ where }))) return;
  throw new Refusal(
    400,
    'bad_settings',
    'This database holds real payments. Set PAYMENT_PROCESSOR to your module, or try "fake" on another database.',
  );
}

async function markRides(tx) {
  await tx.$executeRaw`
    UPDATE "Ride" r SET "isTrial" = true, "needsReview" = false, version = version + 1
    FROM "PaymentOperation" hold LEFT JOIN "PaymentMethod" card ON card.id = hold."cardId"
    WHERE hold."rideId" = r.id AND hold.step = 0 AND EXISTS (
      SELECT FROM "FakeProcessorEntry" WHERE key IN (hold.id::text, card."providerToken"))`;
  await tx.$executeRaw`
    UPDATE "Ride" SET "amountWrittenOff" = "amountDue" - "amountCollected",
      "paymentStatus" = CASE WHEN "amountCollected" > "amountRefunded"
        THEN 'captured' ELSE 'voided' END::"PaymentStatus"
    WHERE "isTrial" AND "paymentStatus" = 'failed'`;
}

async function dropCards(tx) {
  await tx.$executeRaw`
    DELETE FROM "PaymentMethod" WHERE "providerToken" IN (SELECT key FROM "FakeProcessorEntry")`;
  await tx.$executeRaw`
    UPDATE "PaymentMethod" SET "isDefault" = true WHERE id::text IN (
      SELECT max(id::text) FROM "PaymentMethod" GROUP BY "userId" HAVING NOT bool_or("isDefault"))`;
}

/** Marks the trial's rides, forgives their debts and drops its cards. Returns false if there was none. */
export async function endTrial(tx) {
  await tx.secret.createMany({ data: WENT_LIVE, skipDuplicates: true });
  if (!(await tx.fakeProcessorEntry.findFirst())) return false;
  await markRides(tx);
  await dropCards(tx);
  await tx.fakeProcessorEntry.deleteMany();
  return true;
}
