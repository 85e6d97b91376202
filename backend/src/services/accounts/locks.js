/** One change at a time to what hangs on a person: cards, requests, photo, ratings, membership. */
export const withUserLocked = (ctx, userId, work) =>
  ctx.db.$transaction(async (tx) => {
    await tx.$executeRaw`SELECT 1 FROM "User" WHERE id = ${userId}::uuid FOR NO KEY UPDATE`;
    return work(tx);
  });

/** Accepting an offer takes the same lock, so a ride cannot begin while the profile changes. */
export async function lockDriver(tx, userId) {
  await tx.$executeRaw`SELECT 1 FROM "DriverProfile" WHERE "userId" = ${userId}::uuid FOR NO KEY UPDATE`;
  return tx.driverProfile.findUnique({ where: { userId } });
}
