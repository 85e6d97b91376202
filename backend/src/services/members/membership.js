import { Refusal, notFound } from '../../refusal.js';
import { findAccount, leaveAccountNews } from '../accounts/fromCommands.js';
import { publicPerson } from '../accounts/users.js';
import { newestFirst } from '../paging.js';
import { pick } from '../pick.js';
import { nameInBooks, numberMember } from './numbers.js';
import { lockDriver, viewDriver } from './profile.js';

/** Returns whether anything changed. */
export async function storeApplication(tx, userId, application) {
  const { role, coopId } = await tx.user.findUniqueOrThrow({ where: { id: userId } });
  const profile = await lockDriver(tx, userId);
  if (role === 'admin' && coopId !== application.coopId) {
    throw new Refusal(409, 'other_coop', 'An admin can only drive for their own co-op.');
  }
  if (profile?.status === 'suspended') {
    throw new Refusal(409, 'suspended', 'Your membership is suspended. Ask your co-op’s admin.');
  }
  const isSame = Object.keys(application).every((name) => application[name] === profile?.[name]);
  if (isSame && profile.status !== 'rejected') return false;
  if (await tx.ride.count({ where: { driverId: userId, endedAt: null } })) {
    throw new Refusal(409, 'ride_active', 'Finish your ride before changing your vehicle.');
  }
  const waiting = { status: 'pending', statusReason: null, online: false, offlineReason: null };
  await tx.driverProfile.upsert({
    where: { userId },
    create: { userId, ...application },
    update: { ...application, ...waiting },
  });
  if (role !== 'admin') {
    await tx.user.update({
      where: { id: userId },
      data: { role: 'driver', coopId: application.coopId },
    });
  }
  return true;
}

const viewDecision = (decision) => ({
  ...pick(decision, ['status', 'reason', 'licenceChecked', 'createdAt']),
  byName: decision.by?.name ?? null,
});

async function loadMembers(db, coopId, query) {
  const profiles = await db.driverProfile.findMany({
    ...query,
    include: {
      user: { include: { memberNumbers: { where: { coopId } } } },
      // What another co-op once decided about them is not this one's to read.
      decisions: { where: { coopId }, orderBy: { id: 'desc' }, include: { by: true } },
    },
  });
  return profiles.map((profile) => {
    const { id, ...person } = publicPerson(profile.user);
    return {
      ...viewDriver(profile),
      ...person,
      ...nameInBooks(profile.user),
      decisions: profile.decisions.map(viewDecision),
    };
  });
}

export const showMember = async (db, coopId, userId) =>
  (await loadMembers(db, coopId, { where: { userId } }))[0];

export const listMembers = (ctx, coopId, { status, ...page }) =>
  loadMembers(ctx.db, coopId, newestFirst({ coopId, status }, page, 'userId'));

/** Repeating the standing decision records nothing. `byUserId` is null for the operator. */
export async function recordDecision(
  tx,
  { userId, coopId, status, reason: typed, plate, ...made },
) {
  const reason = typed || null;
  const profile = await lockDriver(tx, userId);
  if (profile?.coopId !== coopId) throw notFound('member');
  if (plate && plate !== profile.plate) {
    throw new Refusal(
      409,
      'vehicle_changed',
      'They have just changed their vehicle. Check it first.',
    );
  }
  if (profile.status === status) return;
  const approved = status === 'approved';
  await tx.driverProfile.update({
    where: { userId },
    data: {
      status,
      statusReason: approved ? null : reason,
      online: false,
      offlineReason: status === 'suspended' ? 'suspended' : null,
    },
  });
  if (approved) await numberMember(tx, coopId, userId);
  await tx.memberDecision.create({
    data: { userId, coopId, status, reason, licenceChecked: approved, ...made },
  });
}

/** Returns the account as it was before. */
export async function approveAsOperator(ctx, typed) {
  const user = await findAccount(ctx.db, typed, await ctx.coops.countries());
  if (!user.driver) {
    const message = `${typed} has not applied. They apply in the app, from Profile, with their vehicle.`;
    throw new Refusal(404, 'not_found', message);
  }
  const { userId, coopId } = user.driver;
  const createdAt = ctx.clock.date();
  await ctx.db.$transaction(async (tx) => {
    await recordDecision(tx, { userId, coopId, status: 'approved', byUserId: null, createdAt });
    await leaveAccountNews(tx, userId, createdAt);
  });
  return user;
}
