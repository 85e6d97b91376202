-- AlterTable
ALTER TABLE "DriverProfile" ADD COLUMN     "vehicleColour" TEXT;

-- AlterTable
ALTER TABLE "Ride" ADD COLUMN     "amountUndecided" INTEGER NOT NULL DEFAULT 0,
ADD COLUMN     "awaitingRider" BOOLEAN NOT NULL DEFAULT false,
ADD COLUMN     "decideBy" TIMESTAMPTZ(3),
ADD COLUMN     "destinationLapsedAt" TIMESTAMPTZ(3),
ADD COLUMN     "firstRequestedAt" TIMESTAMPTZ(3),
ADD COLUMN     "lateTapsUntil" TIMESTAMPTZ(3),
ADD COLUMN     "note" TEXT,
ADD COLUMN     "offlineTrip" JSONB,
ADD COLUMN     "pricedAtStop" BOOLEAN NOT NULL DEFAULT false,
ADD COLUMN     "reviewOutcome" TEXT,
ADD COLUMN     "waitingSince" TIMESTAMPTZ(3);

-- AlterTable
ALTER TABLE "Offer" ADD COLUMN     "pickupMin" DOUBLE PRECISION;

-- CreateTable
CREATE TABLE "Message" (
    "id" UUID NOT NULL,
    "rideId" UUID NOT NULL,
    "draftId" UUID,
    "from" "Party" NOT NULL,
    "text" TEXT NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Message_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Problem" (
    "id" UUID NOT NULL,
    "rideId" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "text" TEXT NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "isOpen" BOOLEAN NOT NULL DEFAULT true,
    "reply" TEXT,

    CONSTRAINT "Problem_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE UNIQUE INDEX "Message_rideId_draftId_key" ON "Message"("rideId", "draftId");

-- CreateIndex
CREATE INDEX "Problem_rideId_idx" ON "Problem"("rideId");

-- CreateIndex
CREATE INDEX "Problem_userId_idx" ON "Problem"("userId");

-- AddForeignKey
ALTER TABLE "Message" ADD CONSTRAINT "Message_rideId_fkey" FOREIGN KEY ("rideId") REFERENCES "Ride"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Problem" ADD CONSTRAINT "Problem_rideId_fkey" FOREIGN KEY ("rideId") REFERENCES "Ride"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- Earlier releases took every Arrived at its word, and recorded no outcome of a review.
UPDATE "Ride" SET "waitingSince" = "arrivedAt" WHERE "endedAt" IS NULL;
UPDATE "Ride" SET "reviewOutcome" = CASE
    WHEN "refundReason" IS NULL THEN 'stands'
    WHEN "amountCollected" > 0 THEN 'refunded'
    ELSE 'written_off' END
  WHERE NOT "needsReview" AND cardinality("reviewReasons") > 0;
