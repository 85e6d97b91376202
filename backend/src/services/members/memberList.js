import { DbNull } from '../../config/database.js';
import { notFound } from '../../refusal.js';
import { publicPerson } from '../accounts/users.js';
import { newestFirst } from '../paging.js';
import { pick } from '../pick.js';
import { nameInBooks } from './numbers.js';
import { viewDriver } from './profile.js';
import { matchesSearch } from './search.js';

// A co-op's members and applicants, as its admins see them.

const personIn = (coopId) => ({ include: { memberNumbers: { where: { coopId } } } });

const platesOf = ({ plate, pendingVehicle }) => [plate, pendingVehicle?.plate].filter(Boolean);

const viewDecision = (decision) => ({
  ...pick(decision, ['status', 'reason', 'licenceChecked', 'createdAt']),
  ...(decision.changedPlate && { changedPlate: decision.changedPlate }),
  byName: decision.by?.name ?? null,
});

/** Everyone in the co-op who has, or asks for, one of these plates. */
const findHolders = (db, coopId, plates) =>
  db.driverProfile.findMany({
    where: {
      coopId,
      status: { not: 'rejected' },
      OR: [{ plate: { in: plates } }, { pendingVehicle: { not: DbNull } }],
    },
    include: { user: personIn(coopId) },
  });

function viewMember(profile, holders) {
  const { id, ...person } = publicPerson(profile.user);
  const plate = platesOf(profile).at(-1);
  const sharing = holders.filter((other) => other.userId !== id && platesOf(other).includes(plate));
  return {
    ...viewDriver(profile),
    ...person,
    ...nameInBooks(profile.user),
    ...pick(profile.user, ['phone', 'email']),
    version: profile.version,
    samePlate: sharing.map(({ user }) => nameInBooks(user)),
    decisions: profile.decisions.map(viewDecision),
  };
}

async function loadMembers(db, coopId, query) {
  const profiles = await db.driverProfile.findMany({
    ...query,
    include: {
      user: personIn(coopId),
      // What another co-op once decided about them is not this one's to read.
      decisions: { where: { coopId }, orderBy: { id: 'desc' }, include: { by: true } },
    },
  });
  const holders = await findHolders(db, coopId, profiles.flatMap(platesOf));
  return profiles.map((profile) => viewMember(profile, holders));
}

export async function showMember(db, coopId, userId) {
  const [member] = await loadMembers(db, coopId, { where: { coopId, userId } });
  if (!member) throw notFound('member');
  return member;
}

/** Accents and spellings are folded here, which the database cannot do without an extension. */
async function searchMembers(db, coopId, typed) {
  const profiles = await db.driverProfile.findMany({
    where: { coopId },
    select: { plate: true, pendingVehicle: true, user: personIn(coopId) },
  });
  const matches = (profile) => {
    const { name, phone, email } = profile.user;
    const texts = [name, phone, email, ...platesOf(profile)];
    return matchesSearch(typed, { number: nameInBooks(profile.user).memberNumber, texts });
  };
  return profiles.filter(matches).map(({ user }) => user.id);
}

/** Those who wait include members whose change of vehicle does. */
const withStatus = (status) =>
  status === 'pending'
    ? { OR: [{ status }, { status: 'approved', pendingVehicle: { not: DbNull } }] }
    : { status };

export async function listMembers({ db }, coopId, { status, q, ...page }) {
  const found = q && { user: { id: { in: await searchMembers(db, coopId, q) } } };
  const where = { coopId, ...withStatus(status), ...found };
  return loadMembers(db, coopId, newestFirst(where, page, 'userId'));
}
