// A driver may be signed in on several devices, and only one of them is in the car.

/** The device before it stops sharing when it sees `handovers` rise. Returns the stored profile. */
export const recordHandover = (db, userId, sessionId) =>
  db.driverProfile.update({
    where: { userId },
    data: { drivingSessionId: sessionId, handovers: { increment: 1 } },
  });

export async function drivesElsewhere(ctx, { drivingSessionId: id }, sessionId) {
  return Boolean(id) && id !== sessionId && (await ctx.db.session.count({ where: { id } })) > 0;
}
