-- AlterTable
ALTER TABLE "FareTable" ADD COLUMN     "effectiveAt" TIMESTAMPTZ(3),
ADD COLUMN     "withdrawnAt" TIMESTAMPTZ(3);

-- AlterTable
ALTER TABLE "DriverProfile" ADD COLUMN     "pendingVehicle" JSONB,
ADD COLUMN     "vehicleRejection" TEXT,
ADD COLUMN     "version" INTEGER NOT NULL DEFAULT 1;

-- AlterTable
ALTER TABLE "MemberDecision" ADD COLUMN     "changedPlate" TEXT;

-- AlterTable
ALTER TABLE "Rating" ADD COLUMN     "handledAt" TIMESTAMPTZ(3),
ADD COLUMN     "handledById" UUID,
ADD COLUMN     "handledNote" TEXT;

-- AddForeignKey
ALTER TABLE "Rating" ADD CONSTRAINT "Rating_handledById_fkey" FOREIGN KEY ("handledById") REFERENCES "User"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- A token holds the old id as its key, and from now on only that key's hash is stored.
UPDATE "Session" SET id = left(encode(sha256(id::text::bytea), 'hex'), 32)::uuid;
UPDATE "DriverProfile"
  SET "drivingSessionId" = left(encode(sha256("drivingSessionId"::text::bytea), 'hex'), 32)::uuid;
