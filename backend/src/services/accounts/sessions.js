import jwt from 'jsonwebtoken';
import { DAY, HOUR } from '../../../../common/rules.js';
import { Refusal } from '../../refusal.js';

export const SESSION_IDLE_MS = 30 * DAY;

export const signedOut = () => new Refusal(401, 'signed_out', 'Please sign in again.');

export async function openSession(ctx, userId, db = ctx.db) {
  const session = await db.session.create({ data: { userId, lastUsedAt: ctx.clock.date() } });
  return jwt.sign({ sid: session.id }, ctx.secret, { noTimestamp: true });
}

function sessionIdIn(ctx, token) {
  try {
    return jwt.verify(token, ctx.secret, { algorithms: ['HS256'] }).sid;
  } catch {
    throw signedOut();
  }
}

/** Returns `{ user, sessionId }`; the user comes with their driver profile. */
export async function authenticate(ctx, token) {
  const sessionId = sessionIdIn(ctx, token);
  const session = await ctx.db.session.findUnique({
    where: { id: sessionId },
    include: { user: { include: { driver: true } } },
  });
  const now = ctx.clock.date();
  if (!session || now - session.lastUsedAt > SESSION_IDLE_MS) throw signedOut();
  // Noting every use would cost a write a request.
  if (now - session.lastUsedAt > HOUR) {
    await ctx.db.session.updateMany({ where: { id: sessionId }, data: { lastUsedAt: now } });
  }
  return { user: session.user, sessionId };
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
