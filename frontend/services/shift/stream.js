import { EVENT } from '../../../common/events.js';
import { PINGS_PER_ANSWER, TRIP_PING_MS } from '../../../common/rules.js';
import { sendingTime } from '../location';
import { connectionId, emit, emitWithAck } from '../server/socket';

/** The connection whose last answer was a yes. On any other, each ping asks for one. */
let trusted = null;
let unanswered = [];

/**
 * Sends a ping over the socket. An answer covers the pings since the last one on that connection,
 * so a `patient` ping seldom asks for its own. Resolves to the pings that are now known to be
 * stored, or to null if no answer was asked for.
 */
export async function streamPing(ping, { patient = false } = {}) {
  const connection = connectionId();
  const message = { ...ping, sentAt: sendingTime() };
  const isTrusted = Boolean(connection) && connection === trusted;
  unanswered = isTrusted ? [...unanswered, ping] : [ping];
  if (patient && isTrusted && unanswered.length < PINGS_PER_ANSWER) {
    return emit(EVENT.ping, message) ? null : [];
  }
  const run = unanswered.splice(0);
  trusted = null;
  const { ok } = await emitWithAck(EVENT.ping, message, TRIP_PING_MS);
  if (ok) trusted = connection;
  return ok ? run : [];
}
