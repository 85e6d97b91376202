-- AlterTable
ALTER TABLE "Coop" ADD COLUMN     "taxiLanes" BOOLEAN NOT NULL DEFAULT false;

-- AlterTable
ALTER TABLE "Quote" ADD COLUMN     "dropPoint" JSONB,
ADD COLUMN     "hasToll" BOOLEAN NOT NULL DEFAULT false,
ADD COLUMN     "meetingPoint" JSONB;

-- AlterTable
ALTER TABLE "Ride" ADD COLUMN     "dropPoint" JSONB,
ADD COLUMN     "hasToll" BOOLEAN NOT NULL DEFAULT false,
ADD COLUMN     "meetingPoint" JSONB;
