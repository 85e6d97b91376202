import { DbNull } from '../../config/database.js';
import { Refusal, notFound } from '../../refusal.js';
import { findAccount, leaveAccountNews } from '../accounts/fromCommands.js';
import { showMember } from './memberList.js';
import { numberMember } from './numbers.js';
import { lockDriver } from './profile.js';

// Decisions on an application, a membership or a change of vehicle.

const isOnVehicle = ({ status, pendingVehicle }, decided) =>
  status === 'approved' && Boolean(pendingVehicle) && decided !== 'suspended';

/**
 * An admin who does not say which `version` they saw is taken to be out of date if they would turn
 * an approval into a rejection, or the reverse.
 */
function isOutdated(profile, { status, version }) {
  if (version != null) return version !== profile.version;
  if (isOnVehicle(profile, status)) return false;
  const reversal = { approved: 'rejected', rejected: 'approved' }[profile.status];
  return status === reversal;
}

function describeLast({ name, decisions: [last], status, pendingVehicle }) {
  if (!last || status === 'pending' || pendingVehicle)
    return `${name} has just changed their application.`;
  const what = last.changedPlate ? `${name}’s change of vehicle` : name;
  const reason = last.reason ? `: “${last.reason}”` : '';
  return `${last.byName ?? 'The operator'} has already ${last.status} ${what}${reason}.`;
}

async function assertUpToDate(tx, profile, seen) {
  const onVehicle = isOnVehicle(profile, seen.status);
  if (seen.plate && seen.plate !== (onVehicle ? profile.pendingVehicle : profile).plate) {
    const message = 'Their vehicle is no longer the one that you saw. Check it first.';
    throw new Refusal(409, 'vehicle_changed', message);
  }
  if (!isOutdated(profile, seen)) return;
  const member = await showMember(tx, profile.coopId, profile.userId);
  const [last] = member.decisions;
  const isRepeat = member.version === seen.version + 1 && last?.status === seen.status;
  if (isRepeat && member.status !== 'pending' && !member.pendingVehicle) return;
  throw new Refusal(409, 'member_changed', describeLast(member), { member });
}

const vehicleDecided = ({ pendingVehicle }, { status, reason }) => ({
  ...(status === 'approved' ? pendingVehicle : { vehicleRejection: reason ?? '' }),
  pendingVehicle: DbNull,
});

const membershipDecided = ({ status, reason }) => ({
  status,
  statusReason: status === 'approved' ? null : reason,
  online: false,
  offlineReason: status === 'suspended' ? 'suspended' : null,
});

/** Repeating the standing decision records nothing. `byUserId` is null for the operator. */
export async function recordDecision(tx, { plate, version, ...given }) {
  const decision = { ...given, reason: given.reason || null };
  const { userId, coopId, status } = decision;
  const profile = await lockDriver(tx, userId);
  if (profile?.coopId !== coopId) throw notFound('member');
  if (decision.byUserId) await assertUpToDate(tx, profile, { status, plate, version });
  const onVehicle = isOnVehicle(profile, status);
  const isRepeat = profile.status === status || (version != null && version !== profile.version);
  if (!onVehicle && isRepeat) return;

  const data = onVehicle ? vehicleDecided(profile, decision) : membershipDecided(decision);
  await tx.driverProfile.update({
    where: { userId },
    data: { ...data, version: { increment: 1 } },
  });
  if (status === 'approved') await numberMember(tx, coopId, userId);
  await tx.memberDecision.create({
    data: {
      ...decision,
      licenceChecked: status === 'approved' && !onVehicle,
      changedPlate: onVehicle ? profile.pendingVehicle.plate : null,
    },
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
