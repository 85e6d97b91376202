-- CreateEnum
CREATE TYPE "AdjustmentKind" AS ENUM ('refund', 'write_off');

-- CreateEnum
CREATE TYPE "EntryKind" AS ENUM ('fare', 'fee', 'payment', 'refund', 'write_off', 'chargeback');

-- DropIndex
DROP INDEX "Ride_takings";

-- AlterTable
ALTER TABLE "Coop" ADD COLUMN     "legalLine" TEXT,
ADD COLUMN     "taxPercent" DOUBLE PRECISION;

-- AlterTable
ALTER TABLE "Ride" ADD COLUMN     "amountChargedBack" INTEGER NOT NULL DEFAULT 0,
ADD COLUMN     "amountWrittenOff" INTEGER NOT NULL DEFAULT 0,
ADD COLUMN     "receiptIssuer" JSONB,
ADD COLUMN     "receiptNumber" INTEGER,
ADD COLUMN     "refundOrdered" INTEGER NOT NULL DEFAULT 0,
ADD COLUMN     "vehicle" JSONB;

-- CreateTable
CREATE TABLE "MemberNumber" (
    "coopId" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "number" INTEGER NOT NULL,

    CONSTRAINT "MemberNumber_pkey" PRIMARY KEY ("coopId","userId")
);

-- CreateTable
CREATE TABLE "Adjustment" (
    "id" UUID NOT NULL,
    "rideId" UUID NOT NULL,
    "kind" "AdjustmentKind" NOT NULL,
    "amount" INTEGER NOT NULL,
    "reason" TEXT NOT NULL,
    "key" TEXT,
    "refundGoal" INTEGER,
    "isDeclined" BOOLEAN NOT NULL DEFAULT false,
    "byUserId" UUID,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Adjustment_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Books" (
    "coopId" UUID NOT NULL,
    "lastEntry" INTEGER NOT NULL DEFAULT 0,
    "lastReceipt" INTEGER NOT NULL DEFAULT 0,
    "closedUntil" TIMESTAMPTZ(3),
    "trialEntries" INTEGER NOT NULL DEFAULT 0,

    CONSTRAINT "Books_pkey" PRIMARY KEY ("coopId")
);

-- CreateTable
CREATE TABLE "BookEntry" (
    "coopId" UUID NOT NULL,
    "number" INTEGER NOT NULL,
    "bookedAt" TIMESTAMPTZ(3) NOT NULL,
    "driverId" UUID NOT NULL,
    "rideId" UUID NOT NULL,
    "kind" "EntryKind" NOT NULL,
    "amount" INTEGER NOT NULL,
    "unpaidChange" INTEGER NOT NULL,
    "isTrip" BOOLEAN NOT NULL,
    "isCorrection" BOOLEAN NOT NULL,

    CONSTRAINT "BookEntry_pkey" PRIMARY KEY ("coopId","number")
);

-- CreateIndex
CREATE UNIQUE INDEX "MemberNumber_coopId_number_key" ON "MemberNumber"("coopId", "number");

-- CreateIndex
CREATE INDEX "Adjustment_rideId_idx" ON "Adjustment"("rideId");

-- CreateIndex
CREATE INDEX "BookEntry_coopId_bookedAt_number_idx" ON "BookEntry"("coopId", "bookedAt", "number");

-- CreateIndex
CREATE INDEX "BookEntry_driverId_bookedAt_idx" ON "BookEntry"("driverId", "bookedAt");

-- CreateIndex
CREATE INDEX "BookEntry_rideId_idx" ON "BookEntry"("rideId");

-- CreateIndex
CREATE INDEX "Ride_coopId_endedAt_idx" ON "Ride"("coopId", "endedAt");

-- CreateIndex
CREATE UNIQUE INDEX "Ride_coopId_receiptNumber_key" ON "Ride"("coopId", "receiptNumber");

-- AddForeignKey
ALTER TABLE "MemberNumber" ADD CONSTRAINT "MemberNumber_coopId_fkey" FOREIGN KEY ("coopId") REFERENCES "Coop"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "MemberNumber" ADD CONSTRAINT "MemberNumber_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Adjustment" ADD CONSTRAINT "Adjustment_rideId_fkey" FOREIGN KEY ("rideId") REFERENCES "Ride"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Adjustment" ADD CONSTRAINT "Adjustment_byUserId_fkey" FOREIGN KEY ("byUserId") REFERENCES "User"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Books" ADD CONSTRAINT "Books_coopId_fkey" FOREIGN KEY ("coopId") REFERENCES "Coop"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "BookEntry" ADD CONSTRAINT "BookEntry_coopId_fkey" FOREIGN KEY ("coopId") REFERENCES "Books"("coopId") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "BookEntry" ADD CONSTRAINT "BookEntry_rideId_fkey" FOREIGN KEY ("rideId") REFERENCES "Ride"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- A refund used to be in full, and to forgive whatever was unpaid. One that was declined lapses.
UPDATE "Ride" ride SET
    "amountWrittenOff" = "amountDue" - "amountCollected",
    "refundOrdered" = CASE WHEN (
        SELECT kind = 'refund' AND status = 'declined' FROM "PaymentOperation"
        WHERE "rideId" = ride.id ORDER BY step DESC LIMIT 1
    ) THEN "amountRefunded" ELSE "amountCollected" END
WHERE "refundReason" IS NOT NULL;

INSERT INTO "Adjustment" (id, "rideId", kind, amount, reason, "refundGoal", "isDeclined", "createdAt")
SELECT gen_random_uuid(), id, made.kind::"AdjustmentKind", made.amount, "refundReason", made.goal,
    made.declined, "endedAt"
FROM "Ride", LATERAL (VALUES
    ('refund', "amountCollected", "amountCollected", "refundOrdered" < "amountCollected"),
    ('write_off', "amountWrittenOff", NULL, false)
) made (kind, amount, goal, declined)
WHERE "refundReason" IS NOT NULL AND made.amount > 0;

-- Receipts are numbered in the order in which their rides ended.
UPDATE "Ride" ride SET
    "receiptNumber" = numbered.number,
    "receiptIssuer" = jsonb_build_object('name', coop.name, 'legalLine', NULL, 'taxPercent', NULL)
FROM "Coop" coop, (
    SELECT id, row_number() OVER (PARTITION BY "coopId" ORDER BY "endedAt", id) AS number
    FROM "Ride" WHERE "amountDue" > 0
) numbered
WHERE numbered.id = ride.id AND coop.id = ride."coopId";

-- A change of vehicle took a new decision, so with none since the ride, the vehicle is the same.
UPDATE "Ride" ride SET
    vehicle = jsonb_build_object(
        'vehicleMake', profile."vehicleMake", 'vehicleModel', profile."vehicleModel", 'plate', profile.plate)
FROM "DriverProfile" profile
WHERE profile."userId" = ride."driverId" AND (ride."endedAt" IS NULL OR (
    profile.status = 'approved' AND NOT EXISTS (
        SELECT FROM "MemberDecision" WHERE "userId" = profile."userId" AND "createdAt" > ride."acceptedAt")));

-- Members, past ones too, are numbered in the order in which they joined.
INSERT INTO "MemberNumber" ("coopId", "userId", number)
SELECT "coopId", "userId", row_number() OVER (PARTITION BY "coopId" ORDER BY min(since), "userId")
FROM (
    SELECT "coopId", "userId", "createdAt" AS since FROM "MemberDecision" WHERE status = 'approved'
    UNION ALL SELECT "coopId", "driverId", "acceptedAt" FROM "Ride" WHERE "driverId" IS NOT NULL
    UNION ALL SELECT "coopId", "userId", NULL FROM "DriverProfile" WHERE status = 'approved'
) known
GROUP BY "coopId", "userId";

-- All of a stored ride's money is dated at the ride's end, which is where the totals had it.
INSERT INTO "Books" ("coopId", "lastReceipt")
SELECT "coopId", count(*) FROM "Ride" WHERE "amountDue" > 0 GROUP BY "coopId";

INSERT INTO "BookEntry"
    ("coopId", number, "bookedAt", "driverId", "rideId", kind, amount, "unpaidChange", "isTrip", "isCorrection")
SELECT "coopId", row_number() OVER (PARTITION BY "coopId" ORDER BY "receiptNumber", entry.place),
    "endedAt", "driverId", id, entry.kind::"EntryKind", entry.amount, entry.unpaid,
    entry.kind = 'fare', entry.kind IN ('write_off', 'refund')
FROM "Ride", LATERAL (VALUES
    (1, CASE WHEN status = 'completed' THEN 'fare' ELSE 'fee' END, "amountDue", "amountDue"),
    (2, 'payment', "amountCollected", -"amountCollected"),
    (3, 'write_off', "amountWrittenOff", -"amountWrittenOff"),
    (4, 'refund', "amountRefunded", 0)
) entry (place, kind, amount, unpaid)
WHERE "amountDue" > 0 AND entry.amount > 0;

UPDATE "Books" books SET "lastEntry" = (SELECT count(*) FROM "BookEntry" WHERE "coopId" = books."coopId");

-- The books only grow.
CREATE FUNCTION refuse_to_rewrite_books() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'An entry in the books cannot be changed or deleted. Add one that corrects it.';
END $$;

CREATE TRIGGER "BookEntry_is_final" BEFORE UPDATE OR DELETE OR TRUNCATE ON "BookEntry"
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_to_rewrite_books();
