/** One change at a time to what hangs on a person: cards, requests, photo, ratings, membership. */
export const withUserLocked = (ctx, userId, work) =>
  ctx.db.$transaction(async (tx) => {
    await tx.$executeRaw`SELECT 1 FROM "User" WHERE id = ${userId}::uuid FOR NO KEY UPDATE`;
    return work(tx);
  });
