-- AlterTable
ALTER TABLE "DriverProfile" ADD COLUMN     "drivingSessionId" UUID,
ADD COLUMN     "handovers" INTEGER NOT NULL DEFAULT 0;
