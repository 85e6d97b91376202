import { foundCoop } from '../services/flows/founding.js';
import { changeMap } from '../services/coops/upkeep.js';
import { numberMember } from '../services/members/numbers.js';
import { DEMO_ACCOUNTS, SCRIPTED_DRIVERS, SCRIPTED_RIDERS } from './people.js';

const OFFICE = {
  contact: 'office@example.org',
  admin: DEMO_ACCOUNTS.find(({ role }) => role === 'admin').contact,
};

/** The map is imported at every start, which costs little unless it or the import has changed. */
async function ensureCoop(ctx, town, onProgress) {
  await town.withExtract(async (extract) => {
    const coop = await ctx.db.coop.findFirst({ orderBy: { createdAt: 'asc' } });
    const source = { ...extract, onProgress };
    if (coop) await changeMap(ctx, coop, source);
    else await foundCoop(ctx, { ...town.coop, ...OFFICE, ...source });
  });
  const [coop] = await ctx.coops.all();
  return coop;
}

/** An account with a name is left as its users have made it. */
async function ensureAccount({ db, clock }, coopId, { role, name, contact: email, vehicle }) {
  if ((await db.user.findUnique({ where: { email } }))?.name) return;
  const account = {
    role,
    name,
    coopId: role === 'rider' ? null : coopId,
    driver: vehicle && { create: { coopId, status: 'approved', ...vehicle } },
  };
  const { id } = await db.user.upsert({
    where: { email },
    create: { email, createdAt: clock.date(), ...account },
    update: account,
  });
  if (vehicle) await numberMember(db, coopId, id);
}

/** Adds whatever the town lacks, and returns its layout. Nobody has a trip or a card to begin with. */
export async function seedTown(ctx, town, { scripted, onProgress }) {
  const coop = await ensureCoop(ctx, town, onProgress);
  const people = [...DEMO_ACCOUNTS, ...(scripted ? [...SCRIPTED_DRIVERS, ...SCRIPTED_RIDERS] : [])];
  for (const person of people) await ensureAccount(ctx, coop.id, person);
  // They may have been left online by the last run, and this one may be without them.
  await ctx.db.driverProfile.updateMany({
    where: {
      user: {
        email: { in: SCRIPTED_DRIVERS.map(({ contact }) => contact) },
        ridesDriven: { none: { endedAt: null } },
      },
    },
    data: { online: false },
  });
  return town.findLayout(ctx, coop);
}
