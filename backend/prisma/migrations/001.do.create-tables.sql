CREATE TYPE "Role" AS ENUM ('rider', 'driver', 'admin');

CREATE TYPE "DriverStatus" AS ENUM ('pending', 'approved', 'rejected', 'suspended');

CREATE TYPE "RideStatus" AS ENUM ('requested', 'accepted', 'arrived', 'in_progress', 'completed', 'cancelled', 'no_driver');

CREATE TYPE "Party" AS ENUM ('rider', 'driver', 'system');

CREATE TYPE "PaymentStatus" AS ENUM ('pending', 'authorized', 'captured', 'failed', 'refunded', 'voided');

CREATE TYPE "OfferResponse" AS ENUM ('pending', 'accepted', 'declined', 'expired');

CREATE TYPE "OperationKind" AS ENUM ('authorize', 'capture', 'charge', 'void', 'refund');

CREATE TYPE "OperationStatus" AS ENUM ('pending', 'succeeded', 'declined');

CREATE TYPE "DeletionStatus" AS ENUM ('open', 'done');

CREATE TABLE "User" (
    "id" UUID NOT NULL,
    "role" "Role" NOT NULL DEFAULT 'rider',
    "name" TEXT NOT NULL DEFAULT '',
    "phone" TEXT,
    "email" TEXT,
    "photoUrl" TEXT,
    "coopId" UUID,
    "ratingAvg" DOUBLE PRECISION NOT NULL DEFAULT 0,
    "ratingCount" INTEGER NOT NULL DEFAULT 0,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "deletedAt" TIMESTAMPTZ(3),

    CONSTRAINT "User_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Photo" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "jpeg" BYTEA NOT NULL,

    CONSTRAINT "Photo_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Session" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "lastUsedAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Session_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "SignInCode" (
    "contactHash" TEXT NOT NULL,
    "codeHash" TEXT NOT NULL,
    "tries" INTEGER NOT NULL DEFAULT 0,
    "expiresAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "SignInCode_pkey" PRIMARY KEY ("contactHash")
);

CREATE TABLE "Throttle" (
    "key" TEXT NOT NULL,
    "count" INTEGER NOT NULL,
    "resetAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Throttle_pkey" PRIMARY KEY ("key")
);

CREATE TABLE "Secret" (
    "name" TEXT NOT NULL,
    "value" TEXT NOT NULL,

    CONSTRAINT "Secret_pkey" PRIMARY KEY ("name")
);

CREATE TABLE "Coop" (
    "id" UUID NOT NULL,
    "name" TEXT NOT NULL,
    "areaPolygon" JSONB NOT NULL,
    "country" TEXT NOT NULL,
    "currency" TEXT NOT NULL,
    "timezone" TEXT NOT NULL,
    "contact" TEXT,
    "mapId" TEXT NOT NULL,
    "revision" INTEGER NOT NULL DEFAULT 1,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Coop_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "FareTable" (
    "coopId" UUID NOT NULL,
    "version" INTEGER NOT NULL,
    "baseFare" INTEGER NOT NULL,
    "perKm" INTEGER NOT NULL,
    "perMin" INTEGER NOT NULL,
    "minFare" INTEGER NOT NULL,
    "cancelFee" INTEGER NOT NULL,
    "authorId" UUID,
    "updatedAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "FareTable_pkey" PRIMARY KEY ("coopId","version")
);

CREATE TABLE "DriverProfile" (
    "userId" UUID NOT NULL,
    "coopId" UUID NOT NULL,
    "status" "DriverStatus" NOT NULL DEFAULT 'pending',
    "statusReason" TEXT,
    "vehicleMake" TEXT NOT NULL,
    "vehicleModel" TEXT NOT NULL,
    "plate" TEXT NOT NULL,
    "seats" INTEGER NOT NULL,
    "online" BOOLEAN NOT NULL DEFAULT false,
    "offlineReason" TEXT,
    "missedOffers" INTEGER NOT NULL DEFAULT 0,
    "idleSince" TIMESTAMPTZ(3),
    "lastLat" DOUBLE PRECISION,
    "lastLng" DOUBLE PRECISION,
    "lastHeading" DOUBLE PRECISION,
    "lastSeenAt" TIMESTAMPTZ(3),

    CONSTRAINT "DriverProfile_pkey" PRIMARY KEY ("userId")
);

CREATE TABLE "MemberDecision" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "coopId" UUID NOT NULL,
    "status" "DriverStatus" NOT NULL,
    "reason" TEXT,
    "licenceChecked" BOOLEAN NOT NULL DEFAULT false,
    "byUserId" UUID,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "MemberDecision_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Quote" (
    "id" UUID NOT NULL,
    "riderId" UUID NOT NULL,
    "coopId" UUID NOT NULL,
    "rideId" UUID,
    "pickupLat" DOUBLE PRECISION NOT NULL,
    "pickupLng" DOUBLE PRECISION NOT NULL,
    "pickupLabel" TEXT NOT NULL,
    "dropLat" DOUBLE PRECISION NOT NULL,
    "dropLng" DOUBLE PRECISION NOT NULL,
    "dropLabel" TEXT NOT NULL,
    "polyline" TEXT NOT NULL,
    "km" DOUBLE PRECISION NOT NULL,
    "minutes" DOUBLE PRECISION NOT NULL,
    "routeSeconds" DOUBLE PRECISION NOT NULL,
    "fare" INTEGER NOT NULL,
    "rates" JSONB NOT NULL,
    "currency" TEXT NOT NULL,
    "expiresAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Quote_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Ride" (
    "id" UUID NOT NULL,
    "version" INTEGER NOT NULL DEFAULT 1,
    "quoteId" UUID,
    "riderId" UUID NOT NULL,
    "driverId" UUID,
    "coopId" UUID NOT NULL,
    "pickupLat" DOUBLE PRECISION,
    "pickupLng" DOUBLE PRECISION,
    "pickupLabel" TEXT,
    "dropLat" DOUBLE PRECISION,
    "dropLng" DOUBLE PRECISION,
    "dropLabel" TEXT,
    "polyline" TEXT,
    "liveRoute" JSONB,
    "currency" TEXT NOT NULL,
    "rates" JSONB NOT NULL,
    "quotedKm" DOUBLE PRECISION NOT NULL,
    "quotedMin" DOUBLE PRECISION NOT NULL,
    "quotedFare" INTEGER NOT NULL,
    "routeSeconds" DOUBLE PRECISION NOT NULL,
    "destinationChanged" BOOLEAN NOT NULL DEFAULT false,
    "pendingQuote" JSONB,
    "replacedTerms" JSONB,
    "actualKm" DOUBLE PRECISION,
    "actualMin" DOUBLE PRECISION,
    "finalFare" INTEGER,
    "distanceSource" TEXT,
    "status" "RideStatus" NOT NULL DEFAULT 'requested',
    "cancelledBy" "Party",
    "endReason" TEXT,
    "redispatched" BOOLEAN NOT NULL DEFAULT false,
    "requestedAt" TIMESTAMPTZ(3) NOT NULL,
    "searchStartedAt" TIMESTAMPTZ(3) NOT NULL,
    "acceptedAt" TIMESTAMPTZ(3),
    "pickupDueAt" TIMESTAMPTZ(3),
    "arrivedAt" TIMESTAMPTZ(3),
    "startedAt" TIMESTAMPTZ(3),
    "completedAt" TIMESTAMPTZ(3),
    "endedAt" TIMESTAMPTZ(3),
    "paymentStatus" "PaymentStatus" NOT NULL DEFAULT 'pending',
    "paymentRef" TEXT,
    "amountDue" INTEGER,
    "amountCollected" INTEGER NOT NULL DEFAULT 0,
    "amountRefunded" INTEGER NOT NULL DEFAULT 0,
    "refundReason" TEXT,
    "reviewReasons" TEXT[],
    "needsReview" BOOLEAN NOT NULL DEFAULT false,

    CONSTRAINT "Ride_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "TracePoint" (
    "rideId" UUID NOT NULL,
    "phoneTs" DOUBLE PRECISION NOT NULL,
    "ts" DOUBLE PRECISION NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,
    "accuracy" DOUBLE PRECISION,
    "speed" DOUBLE PRECISION,

    CONSTRAINT "TracePoint_pkey" PRIMARY KEY ("rideId","phoneTs")
);

CREATE TABLE "Offer" (
    "id" UUID NOT NULL,
    "rideId" UUID NOT NULL,
    "driverId" UUID NOT NULL,
    "isRetry" BOOLEAN NOT NULL,
    "pickupKm" DOUBLE PRECISION NOT NULL,
    "sentAt" TIMESTAMPTZ(3) NOT NULL,
    "response" "OfferResponse" NOT NULL DEFAULT 'pending',

    CONSTRAINT "Offer_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "PaymentMethod" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "coopId" UUID NOT NULL,
    "providerToken" TEXT NOT NULL,
    "brand" TEXT NOT NULL,
    "last4" TEXT NOT NULL,
    "isDefault" BOOLEAN NOT NULL,
    "isLeaving" BOOLEAN NOT NULL DEFAULT false,

    CONSTRAINT "PaymentMethod_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "PaymentOperation" (
    "id" UUID NOT NULL,
    "rideId" UUID NOT NULL,
    "step" INTEGER NOT NULL,
    "kind" "OperationKind" NOT NULL,
    "status" "OperationStatus" NOT NULL DEFAULT 'pending',
    "amount" INTEGER NOT NULL,
    "cardId" UUID,
    "brand" TEXT,
    "last4" TEXT,
    "targetRef" TEXT,
    "ref" TEXT,
    "declineCode" TEXT,
    "attempts" INTEGER NOT NULL DEFAULT 0,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "PaymentOperation_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "FakeProcessorEntry" (
    "key" TEXT NOT NULL,
    "coopId" TEXT NOT NULL,
    "kind" TEXT NOT NULL,
    "amount" INTEGER NOT NULL,
    "currency" TEXT,
    "targetRef" TEXT,
    "behaviour" TEXT,
    "declineCode" TEXT,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "FakeProcessorEntry_pkey" PRIMARY KEY ("key")
);

CREATE TABLE "Rating" (
    "id" UUID NOT NULL,
    "rideId" UUID NOT NULL,
    "coopId" UUID NOT NULL,
    "fromUserId" UUID NOT NULL,
    "toUserId" UUID NOT NULL,
    "stars" INTEGER NOT NULL,
    "comment" TEXT,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Rating_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "DeletionRequest" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "coopId" UUID,
    "status" "DeletionStatus" NOT NULL DEFAULT 'open',
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "DeletionRequest_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Deadline" (
    "kind" TEXT NOT NULL,
    "subjectId" TEXT NOT NULL,
    "dueAt" TIMESTAMPTZ(3) NOT NULL,
    "claim" TEXT,
    "attempts" INTEGER NOT NULL DEFAULT 0,

    CONSTRAINT "Deadline_pkey" PRIMARY KEY ("kind","subjectId")
);

CREATE TABLE "socket_io_attachments" (
    "id" BIGSERIAL NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,
    "payload" BYTEA NOT NULL,

    CONSTRAINT "socket_io_attachments_pkey" PRIMARY KEY ("id")
);

CREATE UNIQUE INDEX "User_phone_key" ON "User"("phone");

CREATE UNIQUE INDEX "User_email_key" ON "User"("email");

CREATE INDEX "User_coopId_idx" ON "User"("coopId");

CREATE UNIQUE INDEX "Photo_userId_key" ON "Photo"("userId");

CREATE INDEX "Session_userId_idx" ON "Session"("userId");

CREATE INDEX "DriverProfile_coopId_userId_idx" ON "DriverProfile"("coopId", "userId");

CREATE INDEX "MemberDecision_userId_idx" ON "MemberDecision"("userId");

CREATE INDEX "Quote_riderId_idx" ON "Quote"("riderId");

CREATE UNIQUE INDEX "Ride_quoteId_key" ON "Ride"("quoteId");

CREATE INDEX "Ride_riderId_id_idx" ON "Ride"("riderId", "id");

CREATE INDEX "Ride_driverId_id_idx" ON "Ride"("driverId", "id");

CREATE INDEX "Ride_driverId_endedAt_idx" ON "Ride"("driverId", "endedAt");

CREATE INDEX "Ride_coopId_needsReview_id_idx" ON "Ride"("coopId", "needsReview", "id");

CREATE INDEX "Ride_takings" ON "Ride"("coopId", "endedAt", "driverId", "status", "amountDue", "amountCollected", "amountRefunded", "refundReason");

CREATE INDEX "Ride_riderId_paymentStatus_idx" ON "Ride"("riderId", "paymentStatus");

CREATE UNIQUE INDEX "Ride_one_active_per_rider" ON "Ride"("riderId") WHERE ("endedAt" IS NULL);

CREATE UNIQUE INDEX "Ride_one_active_per_driver" ON "Ride"("driverId") WHERE ("endedAt" IS NULL);

CREATE INDEX "Offer_rideId_driverId_idx" ON "Offer"("rideId", "driverId");

CREATE INDEX "Offer_driverId_response_idx" ON "Offer"("driverId", "response");

CREATE UNIQUE INDEX "Offer_one_open_per_ride" ON "Offer"("rideId") WHERE (response = 'pending');

CREATE UNIQUE INDEX "Offer_one_open_per_driver" ON "Offer"("driverId") WHERE (response = 'pending');

CREATE INDEX "PaymentMethod_userId_id_idx" ON "PaymentMethod"("userId", "id");

CREATE UNIQUE INDEX "PaymentMethod_one_default" ON "PaymentMethod"("userId") WHERE ("isDefault");

CREATE INDEX "PaymentOperation_cardId_idx" ON "PaymentOperation"("cardId");

CREATE UNIQUE INDEX "PaymentOperation_rideId_step_key" ON "PaymentOperation"("rideId", "step");

CREATE INDEX "FakeProcessorEntry_targetRef_idx" ON "FakeProcessorEntry"("targetRef");

CREATE INDEX "Rating_toUserId_idx" ON "Rating"("toUserId");

CREATE INDEX "Rating_flagged" ON "Rating"("coopId", "id") WHERE (stars <= 2);

CREATE UNIQUE INDEX "Rating_rideId_fromUserId_key" ON "Rating"("rideId", "fromUserId");

CREATE UNIQUE INDEX "DeletionRequest_one_open" ON "DeletionRequest"("userId") WHERE (status = 'open');

CREATE INDEX "Deadline_dueAt_idx" ON "Deadline"("dueAt");

ALTER TABLE "User" ADD CONSTRAINT "User_coopId_fkey" FOREIGN KEY ("coopId") REFERENCES "Coop"("id") ON DELETE SET NULL ON UPDATE CASCADE;

ALTER TABLE "Photo" ADD CONSTRAINT "Photo_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

ALTER TABLE "Session" ADD CONSTRAINT "Session_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

ALTER TABLE "FareTable" ADD CONSTRAINT "FareTable_coopId_fkey" FOREIGN KEY ("coopId") REFERENCES "Coop"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

ALTER TABLE "FareTable" ADD CONSTRAINT "FareTable_authorId_fkey" FOREIGN KEY ("authorId") REFERENCES "User"("id") ON DELETE SET NULL ON UPDATE CASCADE;

ALTER TABLE "DriverProfile" ADD CONSTRAINT "DriverProfile_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

ALTER TABLE "DriverProfile" ADD CONSTRAINT "DriverProfile_coopId_fkey" FOREIGN KEY ("coopId") REFERENCES "Coop"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

ALTER TABLE "MemberDecision" ADD CONSTRAINT "MemberDecision_userId_fkey" FOREIGN KEY ("userId") REFERENCES "DriverProfile"("userId") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "MemberDecision" ADD CONSTRAINT "MemberDecision_byUserId_fkey" FOREIGN KEY ("byUserId") REFERENCES "User"("id") ON DELETE SET NULL ON UPDATE CASCADE;

ALTER TABLE "Quote" ADD CONSTRAINT "Quote_riderId_fkey" FOREIGN KEY ("riderId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

ALTER TABLE "Ride" ADD CONSTRAINT "Ride_riderId_fkey" FOREIGN KEY ("riderId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

ALTER TABLE "Ride" ADD CONSTRAINT "Ride_driverId_fkey" FOREIGN KEY ("driverId") REFERENCES "User"("id") ON DELETE SET NULL ON UPDATE CASCADE;

ALTER TABLE "Ride" ADD CONSTRAINT "Ride_coopId_fkey" FOREIGN KEY ("coopId") REFERENCES "Coop"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

ALTER TABLE "Offer" ADD CONSTRAINT "Offer_rideId_fkey" FOREIGN KEY ("rideId") REFERENCES "Ride"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

ALTER TABLE "Offer" ADD CONSTRAINT "Offer_driverId_fkey" FOREIGN KEY ("driverId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

ALTER TABLE "PaymentMethod" ADD CONSTRAINT "PaymentMethod_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

ALTER TABLE "PaymentOperation" ADD CONSTRAINT "PaymentOperation_rideId_fkey" FOREIGN KEY ("rideId") REFERENCES "Ride"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

ALTER TABLE "PaymentOperation" ADD CONSTRAINT "PaymentOperation_cardId_fkey" FOREIGN KEY ("cardId") REFERENCES "PaymentMethod"("id") ON DELETE SET NULL ON UPDATE CASCADE;

ALTER TABLE "Rating" ADD CONSTRAINT "Rating_rideId_fkey" FOREIGN KEY ("rideId") REFERENCES "Ride"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

ALTER TABLE "Rating" ADD CONSTRAINT "Rating_fromUserId_fkey" FOREIGN KEY ("fromUserId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

ALTER TABLE "Rating" ADD CONSTRAINT "Rating_toUserId_fkey" FOREIGN KEY ("toUserId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

ALTER TABLE "DeletionRequest" ADD CONSTRAINT "DeletionRequest_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

ALTER TABLE "DeletionRequest" ADD CONSTRAINT "DeletionRequest_coopId_fkey" FOREIGN KEY ("coopId") REFERENCES "Coop"("id") ON DELETE SET NULL ON UPDATE CASCADE;
