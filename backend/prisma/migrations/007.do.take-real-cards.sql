-- CreateEnum
CREATE TYPE "CardSetupStatus" AS ENUM ('open', 'saved', 'failed');

-- AlterTable
ALTER TABLE "Ride" ADD COLUMN     "isTrial" BOOLEAN NOT NULL DEFAULT false;

-- AlterTable
ALTER TABLE "PaymentMethod" ADD COLUMN     "declinedAt" TIMESTAMPTZ(3),
ADD COLUMN     "fingerprint" TEXT;

-- AlterTable
ALTER TABLE "PaymentOperation" ADD COLUMN     "amountReversed" INTEGER NOT NULL DEFAULT 0,
ADD COLUMN     "bankUrl" TEXT,
ADD COLUMN     "busyUntil" TIMESTAMPTZ(3),
ADD COLUMN     "giveUpAt" TIMESTAMPTZ(3),
ADD COLUMN     "wayBack" JSONB;

-- CreateTable
CREATE TABLE "CardSetup" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "coopId" UUID NOT NULL,
    "status" "CardSetupStatus" NOT NULL DEFAULT 'open',
    "ref" TEXT NOT NULL,
    "cardId" UUID,
    "wayBack" JSONB NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "CardSetup_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "ProcessorCustomer" (
    "userId" UUID NOT NULL,
    "coopId" UUID NOT NULL,
    "ref" TEXT,

    CONSTRAINT "ProcessorCustomer_pkey" PRIMARY KEY ("userId","coopId")
);

-- CreateTable
CREATE TABLE "Reversal" (
    "id" TEXT NOT NULL,
    "ref" TEXT NOT NULL,
    "amount" INTEGER NOT NULL,
    "operationId" UUID,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Reversal_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE INDEX "CardSetup_userId_idx" ON "CardSetup"("userId");

-- CreateIndex
CREATE INDEX "Reversal_operationId_idx" ON "Reversal"("operationId");

-- CreateIndex
CREATE INDEX "PaymentOperation_ref_idx" ON "PaymentOperation"("ref");

-- Whoever has a card already is known to its co-op's processor account.
INSERT INTO "ProcessorCustomer" ("userId", "coopId")
SELECT DISTINCT "userId", "coopId" FROM "PaymentMethod";
