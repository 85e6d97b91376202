import { DbNull } from '../../config/database.js';

const DELETED_NAME = 'Deleted user';
const DELETED_REASON = 'The reason was deleted with a person’s data.';
const DELETED_WORDS = 'These words were deleted with a person’s data.';

const PLACE_COLUMNS = 'pickupLat pickupLng pickupLabel dropLat dropLng dropLabel polyline';
const NO_PLACES = {
  ...Object.fromEntries(PLACE_COLUMNS.split(' ').map((name) => [name, null])),
  meetingPoint: DbNull,
  dropPoint: DbNull,
};

/** A ride that ended without its driver may still have a trace, and may be sent more of it. */
async function dropUnpricedTraces(tx, theirs) {
  const rides = await tx.ride.updateManyAndReturn({
    where: { ...theirs, lateTapsUntil: { not: null } },
    data: { lateTapsUntil: null },
    select: { id: true },
  });
  await tx.tracePoint.deleteMany({ where: { rideId: { in: rides.map(({ id }) => id) } } });
}

/**
 * Removes all that says who someone was or where they went, but for their cards. Amounts, dates
 * and stars stay. Free text about them goes as well as theirs, since it may name them.
 */
export async function erasePerson(tx, userId, deletedAt) {
  await tx.user.update({
    where: { id: userId },
    data: {
      name: DELETED_NAME,
      phone: null,
      email: null,
      photoUrl: null,
      role: 'rider',
      coopId: null,
      deletedAt,
    },
  });
  for (const table of [tx.session, tx.photo, tx.driverProfile]) {
    await table.deleteMany({ where: { userId } });
  }
  await tx.quote.deleteMany({ where: { riderId: userId } });

  const nextVersion = { version: { increment: 1 } };
  await tx.ride.updateMany({ where: { riderId: userId }, data: { ...NO_PLACES, ...nextVersion } });
  await tx.ride.updateMany({
    where: { driverId: userId },
    data: { vehicle: DbNull, ...nextVersion },
  });
  await tx.paymentOperation.updateMany({
    where: { ride: { riderId: userId } },
    data: { brand: 'Card', last4: '····' },
  });
  // A driver who cancelled is no longer on the ride, but its reports may be by or about them.
  const accepted = { offers: { some: { driverId: userId, response: 'accepted' } } };
  for (const ride of [{ riderId: userId }, accepted]) {
    await tx.problem.updateMany({ where: { ride }, data: { text: DELETED_WORDS, reply: null } });
  }
  for (const theirs of [{ riderId: userId }, { driverId: userId }]) {
    await dropUnpricedTraces(tx, theirs);
    await tx.rating.updateMany({
      where: { ride: theirs },
      data: { comment: null, handledNote: null },
    });
    await tx.adjustment.updateMany({ where: { ride: theirs }, data: { reason: DELETED_REASON } });
    await tx.ride.updateMany({
      where: { ...theirs, refundReason: { not: null } },
      data: { refundReason: DELETED_REASON, ...nextVersion },
    });
  }
}
