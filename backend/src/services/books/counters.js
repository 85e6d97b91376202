// A co-op's row in "Books". Writing to it locks it until the commit.

export async function lockBooks(tx, coopId) {
  const [books] = await tx.$queryRaw`
    INSERT INTO "Books" ("coopId") VALUES (${coopId}::uuid)
    ON CONFLICT ("coopId") DO UPDATE SET "coopId" = EXCLUDED."coopId"
    RETURNING *`;
  return books;
}

/**
 * Call it before showing an ended week. It waits for entries that are on their way in, and keeps
 * out later ones, even from a server whose clock is behind. Returns the counters.
 */
export async function closeBooksUntil(db, coopId, until) {
  const books = await db.books.findUnique({ where: { coopId } });
  if (books?.closedUntil >= until) return books;
  const [closed] = await db.$queryRaw`
    INSERT INTO "Books" ("coopId", "closedUntil") VALUES (${coopId}::uuid, ${until})
    ON CONFLICT ("coopId") DO UPDATE
      SET "closedUntil" = GREATEST("Books"."closedUntil", EXCLUDED."closedUntil")
    RETURNING *`;
  return closed;
}

/** From now on, no total counts the entries that come before the first of a real ride. */
export const setTrialAside = (tx) => tx.$executeRaw`
  UPDATE "Books" b SET "trialEntries" = coalesce((
    SELECT min(e.number) - 1 FROM "BookEntry" e JOIN "Ride" r ON r.id = e."rideId"
    WHERE e."coopId" = b."coopId" AND NOT r."isTrial"), "lastEntry")`;
