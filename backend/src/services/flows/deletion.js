import { sum } from 'd3-array';
import { DAY, DELETION_DAYS } from '../../../../common/rules.js';
import { Refusal, notFound } from '../../refusal.js';
import { withUserLocked } from '../accounts/locks.js';
import { deleteSessions } from '../accounts/sessions.js';
import { recentTakings } from '../books/memberTotals.js';
import { isOnlyAdmin } from '../coops/admins.js';
import { DEADLINE, schedule, unschedule } from '../deadlines/schedule.js';
import { newestFirst } from '../paging.js';
import { forgetCardholder } from '../payments/forgetting.js';
import { pick } from '../pick.js';
import { amountOwed } from '../rides/debt.js';
import { assertNoActiveRide } from '../rides/history.js';
import { erasePerson } from './erasure.js';
import { withdrawOffer } from './rideActions/offers.js';

const WITH_PERSON = {
  user: { include: { ridesTaken: { where: { paymentStatus: 'failed' } } } },
};

const dueAt = (request) => +request.createdAt + DELETION_DAYS * DAY;

/** `unpaid` are the rides whose debt the viewer may know of. */
function viewRequest(ctx, request, unpaid = request.user.ridesTaken) {
  const { currency } = unpaid[0] ?? {};
  const owed = unpaid.filter((ride) => ride.currency === currency);
  return {
    ...pick(request, ['id', 'userId', 'status', 'createdAt']),
    name: request.user.name,
    daysLeft: Math.max(0, Math.ceil((dueAt(request) - ctx.clock.now()) / DAY)),
    debt: currency ? { amount: sum(owed, amountOwed), currency } : null,
  };
}

/** The admin also sees what a member took lately, while there is still a name to pay it to. */
async function viewForAdmin(ctx, coopId, request) {
  const owedHere = request.user.ridesTaken.filter((ride) => ride.coopId === coopId);
  const isStranger = !request.coopId && (await ctx.coops.all()).length > 1;
  return {
    ...viewRequest(ctx, request, owedHere),
    ...(isStranger && { name: null }),
    isYours: [coopId, null].includes(request.coopId),
    takings: await recentTakings(ctx, coopId, request.userId),
  };
}

async function assertNoRide(tx, userId, message) {
  // Going offline first locks the profile, so that no offer is accepted after the count.
  await tx.driverProfile.updateMany({ where: { userId }, data: { online: false } });
  await assertNoActiveRide(tx, userId, message);
}

async function openRequest(tx, user, createdAt) {
  const userId = user.id;
  await assertNoRide(tx, userId, 'Finish or cancel your ride before deleting your data.');
  if (user.role === 'admin' && (await isOnlyAdmin(tx, user))) {
    const message =
      'You are your co-op’s only admin. First ask whoever runs the server to appoint another, ' +
      'with: coop-rideshare admin add';
    throw new Refusal(409, 'last_admin', message);
  }
  const where = { userId, status: 'open' };
  const repeated = await tx.deletionRequest.findFirst({ where, include: WITH_PERSON });
  if (repeated) return repeated;
  const [lastRide] = await tx.ride.findMany(newestFirst({ riderId: userId }, { limit: 1 }));
  const request = await tx.deletionRequest.create({
    data: { userId, coopId: user.coopId ?? lastRide?.coopId, createdAt },
    include: WITH_PERSON,
  });
  await schedule(tx, DEADLINE.deletion, request.id, dueAt(request));
  return request;
}

export async function requestDeletion(ctx, user) {
  const [request, sessionIds] = await withUserLocked(ctx, user.id, async (tx) => [
    await openRequest(tx, user, ctx.clock.date()),
    await deleteSessions(tx, { userId: user.id }),
  ]);
  ctx.realtime.closeSessions(sessionIds);
  ctx.tracker.refresh(user.id);
  await withdrawOffer(ctx, user.id);
  return viewRequest(ctx, request);
}

/**
 * Cards go last, so that a processor that is down holds up nothing else. The request stays open
 * until they are gone there too, and its deadline keeps trying.
 */
export async function carryOutDeletion(ctx, id) {
  const request = await ctx.db.deletionRequest.findFirst({ where: { id, status: 'open' } });
  if (!request) return;
  const { userId } = request;
  await withUserLocked(ctx, userId, async (tx) => {
    await assertNoRide(tx, userId, 'This person has a ride under way. End it first.');
    await erasePerson(tx, userId, ctx.clock.date());
  });
  await forgetCardholder(ctx, userId);
  await ctx.db.deletionRequest.update({ where: { id }, data: { status: 'done' } });
  await unschedule(ctx.db, [DEADLINE.deletion], id);
}

/** A request of someone who never had a co-op is any admin's to handle. */
const handledBy = (coopId) => ({ OR: [{ coopId }, { coopId: null }] });

/** A co-op that is owed money sees the request too, although another handles it. */
export async function listOpenDeletions(ctx, coopId, page) {
  const owesUs = { user: { ridesTaken: { some: { coopId, paymentStatus: 'failed' } } } };
  const requests = await ctx.db.deletionRequest.findMany({
    ...newestFirst({ status: 'open', OR: [handledBy(coopId), owesUs] }, page),
    include: WITH_PERSON,
  });
  return Promise.all(requests.map((request) => viewForAdmin(ctx, coopId, request)));
}

export async function markDeletionDone(ctx, coopId, id) {
  const find = () =>
    ctx.db.deletionRequest.findFirst({ where: { id, ...handledBy(coopId) }, include: WITH_PERSON });
  if (!(await find())) throw notFound('deletion request');
  await carryOutDeletion(ctx, id).catch(async (error) => {
    if (error.code !== 'processor_down') throw error;
    await schedule(ctx.db, DEADLINE.deletion, id, ctx.clock.now());
    const message = 'All but their cards is deleted. Those go once the card service answers again.';
    throw new Refusal(error.status, error.code, message);
  });
  return viewForAdmin(ctx, coopId, await find());
}
