import { EVENT } from '../../../../common/events.js';
import { isTracked } from '../../../../common/rides.js';
import { MINUTE } from '../../../../common/rules.js';
import { Refusal } from '../../refusal.js';
import { newestFirst } from '../paging.js';
import { pick } from '../pick.js';
import { refusalForStatus } from '../rides/moves.js';
import { roleOn } from '../rides/roles.js';

const MESSAGES_A_MINUTE = 15;

const viewMessage = (message) =>
  pick(message, ['id', 'draftId', 'rideId', 'from', 'text', 'createdAt']);

/** It runs under the ride's lock, so that no message can be stored after the others are erased. */
export async function postMessage({ tx, ride, now, afterCommit }, userId, { id: draftId, text }) {
  const [from, rideId] = [roleOn(ride, userId), ride.id];
  if (!isTracked(ride)) throw refusalForStatus(ride);
  const repeated = draftId && (await tx.message.findFirst({ where: { rideId, draftId } }));
  if (repeated) return viewMessage(repeated);
  const lately = { rideId, from, createdAt: { gt: new Date(now - MINUTE) } };
  if ((await tx.message.count({ where: lately })) >= MESSAGES_A_MINUTE) {
    throw new Refusal(429, 'too_many', 'That is a lot of messages. Wait a minute.');
  }
  const data = { rideId, draftId, from, text, createdAt: new Date(now) };
  const message = viewMessage(await tx.message.create({ data }));
  for (const id of [ride.riderId, ride.driverId]) {
    afterCommit((ctx) => ctx.realtime.toUser(id, EVENT.message, message));
  }
  return message;
}

export async function listMessages(db, userId, rideId, page) {
  roleOn(await db.ride.findUnique({ where: { id: rideId } }), userId);
  return (await db.message.findMany(newestFirst({ rideId }, page))).map(viewMessage);
}

export const eraseMessages = ({ tx, ride }) =>
  tx.message.deleteMany({ where: { rideId: ride.id } });
