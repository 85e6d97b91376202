// Amounts are integers in the currency's minor units. No time has a default, because every
// time comes from the server's one clock. Version 7 ids sort by age, which lists page by.

generator client {
  provider        = "prisma-client-js"
  output          = "./generated"
  previewFeatures = ["partialIndexes", "relationJoins"]
}

datasource db {
  provider = "postgresql"
}

enum Role {
  rider
  driver
  admin
}

enum DriverStatus {
  pending
  approved
  rejected
  suspended
}

enum RideStatus {
  requested
  accepted
  arrived
  in_progress
  completed
  cancelled
  no_driver
}

enum Party {
  rider
  driver
  system
}

enum PaymentStatus {
  pending
  authorized
  captured
  failed
  refunded
  voided
}

enum OfferResponse {
  pending
  accepted
  declined
  expired
}

enum OperationKind {
  authorize
  capture
  charge
  void
  refund
}

enum OperationStatus {
  pending
  succeeded
  declined
}

enum CardSetupStatus {
  open
  saved
  failed
}

enum AdjustmentKind {
  refund
  write_off
}

enum EntryKind {
  fare
  fee
  payment
  refund
  write_off
  chargeback
}

enum DeletionStatus {
  open
  done
}

model User {
  id          String    @id @default(uuid(7)) @db.Uuid
  role        Role      @default(rider)
  name        String    @default("")
  phone       String?   @unique
  email       String?   @unique
  photoUrl    String?
  coopId      String?   @db.Uuid
  ratingAvg   Float     @default(0)
  ratingCount Int       @default(0)
  createdAt   DateTime  @db.Timestamptz(3)
  deletedAt   DateTime? @db.Timestamptz(3)

  coop             Coop?             @relation(fields: [coopId], references: [id])
  driver           DriverProfile?
  photo            Photo?
  sessions         Session[]
  cards            PaymentMethod[]
  quotes           Quote[]
  ridesTaken       Ride[]            @relation("rider")
  ridesDriven      Ride[]            @relation("driver")
  offers           Offer[]
  ratingsGiven     Rating[]          @relation("from")
  ratingsReceived  Rating[]          @relation("to")
  ratingsHandled   Rating[]          @relation("handled")
  fareTables       FareTable[]
  decisionsMade    MemberDecision[]
  deletionRequests DeletionRequest[]
  memberNumbers    MemberNumber[]
  adjustments      Adjustment[]

  @@index([coopId])
}

model Photo {
  /// Random, because knowing it is what allows a download.
  id     String @id @default(uuid(4)) @db.Uuid
  userId String @unique @db.Uuid
  jpeg   Bytes

  user User @relation(fields: [userId], references: [id])
}

model Session {
  /// A hash of the key in the token, so that no token can be made from a copy of the database.
  id         String   @id @db.Uuid
  userId     String   @db.Uuid
  lastUsedAt DateTime @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id])

  @@index([userId])
}

model SignInCode {
  contactHash String   @id
  codeHash    String
  tries       Int      @default(0)
  expiresAt   DateTime @db.Timestamptz(3)
}

model Throttle {
  key     String   @id
  count   Int
  resetAt DateTime @db.Timestamptz(3)
}

model Secret {
  name  String @id
  value String
}

model Coop {
  id          String   @id @default(uuid(7)) @db.Uuid
  name        String
  areaPolygon Json
  country     String
  currency    String
  timezone    String
  contact     String?
  /// For receipts: the registered name, address and tax number.
  legalLine   String?
  /// The tax that fares include, if receipts are to show it.
  taxPercent  Float?
  mapId       String
  /// Whether its cars may use the lanes that are open to taxis.
  taxiLanes   Boolean  @default(false)
  /// Raised by every change, so that running servers know to read the row again.
  revision    Int      @default(1)
  createdAt   DateTime @db.Timestamptz(3)

  users            User[]
  members          DriverProfile[]
  fareTables       FareTable[]
  rides            Ride[]
  books            Books?
  memberNumbers    MemberNumber[]
  deletionRequests DeletionRequest[]
}

model FareTable {
  coopId      String    @db.Uuid
  version     Int
  baseFare    Int
  perKm       Int
  perMin      Int
  minFare     Int
  cancelFee   Int
  authorId    String?   @db.Uuid
  /// Null for a table that took effect when it was published.
  effectiveAt DateTime? @db.Timestamptz(3)
  withdrawnAt DateTime? @db.Timestamptz(3)
  updatedAt   DateTime  @db.Timestamptz(3)

  coop   Coop  @relation(fields: [coopId], references: [id])
  author User? @relation(fields: [authorId], references: [id])

  @@id([coopId, version])
}

model DriverProfile {
  userId        String       @id @db.Uuid
  coopId        String       @db.Uuid
  status        DriverStatus @default(pending)
  statusReason  String?
  vehicleMake   String
  vehicleModel  String
  vehicleColour String?
  plate         String
  seats         Int
  online        Boolean      @default(false)
  offlineReason String?
  missedOffers  Int          @default(0)
  idleSince     DateTime?    @db.Timestamptz(3)
  lastLat       Float?
  lastLng       Float?
  lastHeading   Float?
  lastSeenAt    DateTime?    @db.Timestamptz(3)

  /// The vehicle that a member wants to change to. They drive the one above until it is approved.
  pendingVehicle   Json?
  /// Why the last change of vehicle was rejected, or an empty text if no reason was given.
  vehicleRejection String?
  /// Rises with each application and decision, so that a decision on an outdated view is noticed.
  version          Int     @default(1)

  /// The sign-in of the device in the car. It may have ended since.
  drivingSessionId String? @db.Uuid
  /// Rises whenever another sign-in takes over.
  handovers        Int     @default(0)

  user      User             @relation(fields: [userId], references: [id])
  coop      Coop             @relation(fields: [coopId], references: [id])
  decisions MemberDecision[]

  @@index([coopId, userId])
}

/// Given at the first approval. It outlasts the membership and a deletion, so none is used twice.
model MemberNumber {
  coopId String @db.Uuid
  userId String @db.Uuid
  number Int

  coop Coop @relation(fields: [coopId], references: [id])
  user User @relation(fields: [userId], references: [id])

  @@id([coopId, userId])
  @@unique([coopId, number])
}

model MemberDecision {
  id             String       @id @default(uuid(7)) @db.Uuid
  userId         String       @db.Uuid
  coopId         String       @db.Uuid
  status         DriverStatus
  reason         String?
  /// The new plate, if this decided on a change of vehicle and not on the membership.
  changedPlate   String?
  licenceChecked Boolean      @default(false)
  /// Null when the operator decided, from the command line.
  byUserId       String?      @db.Uuid
  createdAt      DateTime     @db.Timestamptz(3)

  member DriverProfile @relation(fields: [userId], references: [userId], onDelete: Cascade)
  by     User?         @relation(fields: [byUserId], references: [id])

  @@index([userId])
}

model Quote {
  id           String   @id @default(uuid(7)) @db.Uuid
  riderId      String   @db.Uuid
  coopId       String   @db.Uuid
  /// Set on a quote for changing that ride's destination.
  rideId       String?  @db.Uuid
  pickupLat    Float
  pickupLng    Float
  pickupLabel  String
  dropLat      Float
  dropLng      Float
  dropLabel    String
  /// Where the car stops for the pickup and the drop-off, as { lat, lng, walkM }.
  meetingPoint Json?
  dropPoint    Json?
  polyline     String
  hasToll      Boolean  @default(false)
  km           Float
  minutes      Float
  /// The router's time on empty roads.
  routeSeconds Float
  fare         Int
  rates        Json
  currency     String
  expiresAt    DateTime @db.Timestamptz(3)

  rider User @relation(fields: [riderId], references: [id])

  @@index([riderId])
}

model Ride {
  id       String  @id @default(uuid(7)) @db.Uuid
  version  Int     @default(1)
  quoteId  String? @unique @db.Uuid
  riderId  String  @db.Uuid
  driverId String? @db.Uuid
  coopId   String  @db.Uuid

  // Places and route are null once the rider's data is deleted.
  pickupLat    Float?
  pickupLng    Float?
  pickupLabel  String?
  dropLat      Float?
  dropLng      Float?
  dropLabel    String?
  /// Read with meetingPointOf and dropPointOf, since rides from release 0.1 have neither.
  meetingPoint Json?
  dropPoint    Json?
  polyline     String?
  /// The driver's route to the next stop, while there is one.
  liveRoute    Json?
  /// The rider's note for the pickup, until the ride ends.
  note         String?

  currency            String
  rates               Json
  quotedKm            Float
  quotedMin           Float
  quotedFare          Int
  routeSeconds        Float
  hasToll             Boolean   @default(false)
  destinationChanged  Boolean   @default(false)
  /// A quote that the rider confirmed and the driver's app has yet to acknowledge.
  pendingQuote        Json?
  /// Earlier quotes and when each was replaced, in case a Complete from before then is on its way.
  replacedTerms       Json?
  /// When the rider's last change of destination lapsed without binding.
  destinationLapsedAt DateTime? @db.Timestamptz(3)

  actualKm       Float?
  actualMin      Float?
  finalFare      Int?
  distanceSource String?
  /// Complete was forgotten, so the trip was priced where the car halted at the drop-off.
  pricedAtStop   Boolean   @default(false)
  /// The ride ended without its driver, whose phone may still send its taps and pings until then.
  lateTapsUntil  DateTime? @db.Timestamptz(3)
  /// The km, minutes and fare of a trip that was driven without signal while the ride ended.
  offlineTrip    Json?

  status        RideStatus @default(requested)
  cancelledBy   Party?
  endReason     String?
  redispatched  Boolean    @default(false)
  /// After a no-show, no offer is made until the rider says that they still want the ride.
  awaitingRider Boolean    @default(false)

  requestedAt      DateTime  @db.Timestamptz(3)
  searchStartedAt  DateTime  @db.Timestamptz(3)
  /// The time of the request that this one retries, whose place among those waiting it keeps.
  firstRequestedAt DateTime? @db.Timestamptz(3)
  acceptedAt       DateTime? @db.Timestamptz(3)
  /// When the driver was first expected at the pickup.
  pickupDueAt      DateTime? @db.Timestamptz(3)
  arrivedAt        DateTime? @db.Timestamptz(3)
  /// When the car was at the meeting point. It is null while a driver who tapped Arrived is far off.
  waitingSince     DateTime? @db.Timestamptz(3)
  startedAt        DateTime? @db.Timestamptz(3)
  completedAt      DateTime? @db.Timestamptz(3)
  endedAt          DateTime? @db.Timestamptz(3)

  paymentStatus   PaymentStatus @default(pending)
  paymentRef      String?
  /// It was paid through the fake processor, before the co-op got a real one.
  isTrial         Boolean       @default(false)
  /// The fare or fee, once the ride has ended.
  amountDue       Int?
  /// What is charged on top only if an admin confirms it, and is waived at `decideBy`.
  amountUndecided Int           @default(0)
  decideBy        DateTime?     @db.Timestamptz(3)
  amountCollected Int           @default(0)
  amountRefunded  Int           @default(0)
  /// The reason for the latest refund that an admin ordered.
  refundReason    String?

  /// What `amountRefunded` will be once the processor has made every refund that is ordered.
  refundOrdered     Int @default(0)
  amountWrittenOff  Int @default(0)
  /// What the rider's bank took back.
  amountChargedBack Int @default(0)

  /// Consecutive within the co-op, and given when the ride first has something due.
  receiptNumber Int?
  /// The co-op's name, legal line and tax as they were then.
  receiptIssuer Json?
  /// As it was at acceptance. Null once the driver's data is deleted.
  vehicle       Json?

  reviewReasons String[]
  needsReview   Boolean  @default(false)
  reviewOutcome String?

  rider      User               @relation("rider", fields: [riderId], references: [id])
  driver     User?              @relation("driver", fields: [driverId], references: [id])
  coop       Coop               @relation(fields: [coopId], references: [id])
  offers     Offer[]
  operations PaymentOperation[]
  ratings    Rating[]
  messages   Message[]
  problems   Problem[]

  adjustments Adjustment[]
  entries     BookEntry[]

  @@unique([coopId, receiptNumber])
  @@unique([riderId], map: "Ride_one_active_per_rider", where: raw("\"endedAt\" IS NULL"))
  @@unique([driverId], map: "Ride_one_active_per_driver", where: raw("\"endedAt\" IS NULL"))
  @@index([riderId, id])
  @@index([driverId, id])
  @@index([driverId, endedAt])
  @@index([coopId, needsReview, id])
  @@index([coopId, endedAt])
  // Not partial: Prisma passes an enum as a cast, which the planner cannot match to a predicate.
  @@index([riderId, paymentStatus])
}

/// Between a ride's rider and driver, kept only while that driver is on the ride.
model Message {
  id        String   @id @default(uuid(7)) @db.Uuid
  rideId    String   @db.Uuid
  /// Chosen by the sender's app, so that a message sent twice is stored once.
  draftId   String?  @db.Uuid
  from      Party
  text      String
  createdAt DateTime @db.Timestamptz(3)

  ride Ride @relation(fields: [rideId], references: [id])

  @@unique([rideId, draftId])
}

/// What a rider or driver reported to the co-op about a ride.
model Problem {
  id        String   @id @default(uuid(7)) @db.Uuid
  rideId    String   @db.Uuid
  userId    String   @db.Uuid
  text      String
  createdAt DateTime @db.Timestamptz(3)
  isOpen    Boolean  @default(true)
  /// What the admin wrote to this person on closing the review.
  reply     String?

  ride Ride @relation(fields: [rideId], references: [id])

  @@index([rideId])
  @@index([userId])
}

/// A ride's pings, kept only until it is priced.
model TracePoint {
  rideId   String @db.Uuid
  /// The phone's own timestamp, which tells a ping sent twice from two pings.
  phoneTs  Float
  /// The same moment on the server's clock, in epoch milliseconds.
  ts       Float
  lat      Float
  lng      Float
  accuracy Float?
  speed    Float?

  @@id([rideId, phoneTs])
}

model Offer {
  id        String        @id @default(uuid(7)) @db.Uuid
  rideId    String        @db.Uuid
  driverId  String        @db.Uuid
  /// Whether it belongs to the ride's second search, which counts its offers afresh.
  isRetry   Boolean
  /// By road, or in a straight line while `pickupMin` is null.
  pickupKm  Float
  pickupMin Float?
  sentAt    DateTime      @db.Timestamptz(3)
  response  OfferResponse @default(pending)

  ride   Ride @relation(fields: [rideId], references: [id])
  driver User @relation(fields: [driverId], references: [id])

  @@unique([rideId], map: "Offer_one_open_per_ride", where: raw("response = 'pending'"))
  @@unique([driverId], map: "Offer_one_open_per_driver", where: raw("response = 'pending'"))
  @@index([rideId, driverId])
  @@index([driverId, response])
}

model PaymentMethod {
  id            String  @id @default(uuid(7)) @db.Uuid
  userId        String  @db.Uuid
  /// The co-op through whose account the card was saved.
  coopId        String  @db.Uuid
  providerToken String
  brand         String
  last4         String
  isDefault     Boolean
  /// Set while the processor is removing it, so that no ride takes it up.
  isLeaving     Boolean @default(false)

  /// The processor's name for the card number, which is the same each time that it is saved.
  fingerprint String?
  /// When it was last declined, unless it has paid since.
  declinedAt  DateTime? @db.Timestamptz(3)

  user       User               @relation(fields: [userId], references: [id])
  operations PaymentOperation[]

  @@unique([userId], map: "PaymentMethod_one_default", where: raw("\"isDefault\""))
  @@index([userId, id])
}

/// A visit to the processor's card page. Its id is the idempotency key.
model CardSetup {
  id        String          @id @default(uuid(4)) @db.Uuid
  userId    String          @db.Uuid
  coopId    String          @db.Uuid
  status    CardSetupStatus @default(open)
  ref       String
  cardId    String?         @db.Uuid
  /// The server's `origin`, the phone app's `appUrl`, and the query that the page `returned`.
  wayBack   Json
  createdAt DateTime        @db.Timestamptz(3)

  @@index([userId])
}

/// A person whom a co-op's processor account knows, and must forget when they are deleted.
model ProcessorCustomer {
  userId String  @db.Uuid
  coopId String  @db.Uuid
  ref    String?

  @@id([userId, coopId])
}

/// Money that a bank or the processor took back, or gave back again if the amount is negative.
model Reversal {
  /// The processor's own, by which a repeated message is known.
  id          String   @id
  /// The processor's reference for the payment or refund.
  ref         String
  amount      Int
  /// Null until the ledger has that reference.
  operationId String?  @db.Uuid
  createdAt   DateTime @db.Timestamptz(3)

  @@index([operationId])
}

/// The ledger. A row exists before the processor is called, and its id is the idempotency key.
model PaymentOperation {
  id          String          @id @default(uuid(7)) @db.Uuid
  rideId      String          @db.Uuid
  /// Its place among the ride's operations.
  step        Int
  kind        OperationKind
  status      OperationStatus @default(pending)
  amount      Int
  cardId      String?         @db.Uuid
  brand       String?
  last4       String?
  /// The processor's reference for the hold or payment that this acts on.
  targetRef   String?
  ref         String?
  declineCode String?
  attempts    Int             @default(0)
  createdAt   DateTime        @db.Timestamptz(3)

  /// Set while a call is under way, so that no second one starts.
  busyUntil      DateTime? @db.Timestamptz(3)
  /// As for a card set-up. Null when no rider is there to confirm with their bank.
  wayBack        Json?
  bankUrl        String?
  /// When the rider stops waiting for it.
  giveUpAt       DateTime? @db.Timestamptz(3)
  amountReversed Int       @default(0)

  ride Ride           @relation(fields: [rideId], references: [id])
  card PaymentMethod? @relation(fields: [cardId], references: [id], onDelete: SetNull)

  @@unique([rideId, step])
  @@index([cardId])
  @@index([ref])
}

/// A decision to refund or to write off, with its reason.
model Adjustment {
  id         String         @id @default(uuid(7)) @db.Uuid
  rideId     String         @db.Uuid
  kind       AdjustmentKind
  amount     Int
  reason     String
  /// The client's own name for the request, by which a repeat is known.
  key        String?
  /// A refund is made once the ride's `amountRefunded` reaches this.
  refundGoal Int?
  isDeclined Boolean        @default(false)
  /// Null when the system decided.
  byUserId   String?        @db.Uuid
  createdAt  DateTime       @db.Timestamptz(3)

  ride Ride  @relation(fields: [rideId], references: [id])
  by   User? @relation(fields: [byUserId], references: [id])

  @@index([rideId])
}

/// A co-op's counters. Whoever adds entries locks this row, so numbers have no gaps.
model Books {
  coopId       String    @id @db.Uuid
  lastEntry    Int       @default(0)
  lastReceipt  Int       @default(0)
  /// No entry is dated before this.
  closedUntil  DateTime? @db.Timestamptz(3)
  /// The entries up to this number were made in a trial, and count in no total.
  trialEntries Int       @default(0)

  coop    Coop        @relation(fields: [coopId], references: [id])
  entries BookEntry[]
}

/// What a member took. A trigger refuses to change or delete a row.
model BookEntry {
  coopId       String    @db.Uuid
  number       Int
  bookedAt     DateTime  @db.Timestamptz(3)
  driverId     String    @db.Uuid
  rideId       String    @db.Uuid
  kind         EntryKind
  /// Negative only when it undoes an earlier entry of its kind.
  amount       Int
  /// What it adds to its week's unpaid. Settling an earlier week's debt adds nothing.
  unpaidChange Int
  /// True of a trip's first fare.
  isTrip       Boolean
  /// True of all but a ride's first fare or fee, and a payment in the week of what it pays.
  isCorrection Boolean

  books Books @relation(fields: [coopId], references: [coopId])
  ride  Ride  @relation(fields: [rideId], references: [id])

  @@id([coopId, number])
  @@index([coopId, bookedAt, number])
  @@index([driverId, bookedAt])
  @@index([rideId])
}

/// The fake processor's own books. Nothing else reads them.
model FakeProcessorEntry {
  key         String   @id
  coopId      String
  kind        String
  amount      Int
  currency    String?
  targetRef   String?
  /// A saved card's kind, or for a hold the kind of its card.
  behaviour   String?
  declineCode String?
  createdAt   DateTime @db.Timestamptz(3)

  @@index([targetRef])
}

model Rating {
  id          String    @id @default(uuid(7)) @db.Uuid
  rideId      String    @db.Uuid
  coopId      String    @db.Uuid
  fromUserId  String    @db.Uuid
  toUserId    String    @db.Uuid
  stars       Int
  comment     String?
  createdAt   DateTime  @db.Timestamptz(3)
  handledAt   DateTime? @db.Timestamptz(3)
  handledById String?   @db.Uuid
  handledNote String?

  ride      Ride  @relation(fields: [rideId], references: [id])
  from      User  @relation("from", fields: [fromUserId], references: [id])
  to        User  @relation("to", fields: [toUserId], references: [id])
  handledBy User? @relation("handled", fields: [handledById], references: [id])

  @@unique([rideId, fromUserId])
  @@index([toUserId])
  @@index([coopId, id], map: "Rating_flagged", where: raw("stars <= 2"))
}

model DeletionRequest {
  id        String         @id @default(uuid(7)) @db.Uuid
  userId    String         @db.Uuid
  /// Null when any admin may handle it.
  coopId    String?        @db.Uuid
  status    DeletionStatus @default(open)
  createdAt DateTime       @db.Timestamptz(3)

  user User  @relation(fields: [userId], references: [id])
  coop Coop? @relation(fields: [coopId], references: [id])

  @@unique([userId], map: "DeletionRequest_one_open", where: raw("status = 'open'"))
}

/// Work that must happen at a time, whichever process is alive then.
model Deadline {
  kind      String
  subjectId String
  dueAt     DateTime @db.Timestamptz(3)
  /// Set while a process works on it; rescheduling clears it.
  claim     String?
  attempts  Int      @default(0)

  @@id([kind, subjectId])
  @@index([dueAt])
}

/// Socket.IO's adapter passes messages here that are too large for NOTIFY.
model SocketAttachment {
  id         BigInt   @id @default(autoincrement())
  created_at DateTime @default(now()) @db.Timestamptz(3)
  payload    Bytes

  @@map("socket_io_attachments")
}
