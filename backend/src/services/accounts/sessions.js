import { createHash, randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { DAY, HOUR } from '../../../../common/rules.js';
import { Refusal } from '../../refusal.js';

export const SESSION_IDLE_MS = 30 * DAY;

export const signedOut = () => new Refusal(401, 'signed_out', 'Please sign in again.');

/** Only this hash is stored. The key itself is in the token alone, so a backup lets nobody in. */
const idFor = (key) => createHash('sha256').update(key).digest('hex').slice(0, 32);

export async function openSession(ctx, userId, db = ctx.db) {
  const key = randomUUID();
  await db.session.create({ data: { id: idFor(key), userId, lastUsedAt: ctx.clock.date() } });
  return jwt.sign({ sid: key }, ctx.secret, { noTimestamp: true });
}

function sessionIdIn(ctx, token) {
  try {
    return idFor(jwt.verify(token, ctx.secret, { algorithms: ['HS256'] }).sid);
  } catch {
    throw signedOut();
  }
}

/** Every request and socket starts with this, so it bypasses Prisma and is planned only once. */
const READ_SESSION = `
  SELECT s.id, s."lastUsedAt", to_json(u) AS "user", to_json(d) AS driver
  FROM "Session" s
  JOIN "User" u ON u.id = s."userId"
  LEFT JOIN "DriverProfile" d ON d."userId" = u.id
  WHERE s.id = $1`;

function withDates(row, columns) {
  for (const column of columns) row[column] &&= new Date(row[column]);
  return row;
}

/** As Prisma would give them. JSON has turned their times into text. */
const userOf = ({ user, driver }) => ({
  ...withDates(user, ['createdAt', 'deletedAt']),
  driver: driver && withDates(driver, ['idleSince', 'lastSeenAt']),
});

/** Returns `{ user, sessionId }`; the user comes with their driver profile. */
export async function authenticate(ctx, token) {
  const id = sessionIdIn(ctx, token);
  const [session] = (await ctx.bareDb.query(READ_SESSION, [id], { name: 'session' })).rows;
  const now = ctx.clock.date();
  if (!session || now - session.lastUsedAt > SESSION_IDLE_MS) throw signedOut();
  // Noting every use would cost a write a request.
  if (now - session.lastUsedAt > HOUR) {
    await ctx.db.session.updateMany({ where: { id }, data: { lastUsedAt: now } });
  }
  return { user: userOf(session), sessionId: session.id };
}

/** Returns their ids, for closing their sockets after the commit. */
export async function deleteSessions(db, where) {
  const ids = (await db.session.findMany({ where, select: { id: true } })).map(({ id }) => id);
  await db.session.deleteMany({ where: { id: { in: ids } } });
  return ids;
}

/** Ends the matching sign-ins and closes their sockets, on every process. */
export const endSessions = async (ctx, where) =>
  ctx.realtime.closeSessions(await deleteSessions(ctx.db, where));
