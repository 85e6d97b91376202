import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { foundCoop } from '../services/flows/founding.js';
import { changeMap } from '../services/coops/upkeep.js';
import { numberMember } from '../services/members/numbers.js';
import { DEMO_AREA, writeDemoMap } from './demoMap.js';
import { DEMO_ACCOUNTS, SCRIPTED_DRIVERS, SCRIPTED_RIDERS } from './people.js';

const COOP = {
  name: 'Göteborg Ride Co-op',
  country: 'SE',
  currency: 'SEK',
  timezone: 'Europe/Stockholm',
  contact: 'office@example.org',
  admin: DEMO_ACCOUNTS.find(({ role }) => role === 'admin').contact,
  rates: { baseFare: 3500, perKm: 1400, perMin: 500, minFare: 6000, cancelFee: 4000 },
  area: DEMO_AREA,
};

/** The map is imported at every start, which costs little unless an upgrade has changed it. */
async function ensureCoop(ctx, onProgress) {
  const folder = await mkdtemp(join(tmpdir(), 'coop-demo-'));
  try {
    const source = { mapFile: join(folder, 'gothenburg.osm.pbf'), onProgress };
    await writeDemoMap(source.mapFile);
    const [coop] = await ctx.coops.all();
    if (!coop) return (await foundCoop(ctx, { ...COOP, ...source })).coop;
    await changeMap(ctx, coop, source);
    return coop;
  } finally {
    await rm(folder, { recursive: true });
  }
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

/** Adds whatever the demo town lacks. Nobody in it has a trip or a card to begin with. */
export async function seedTown(ctx, { scripted, onProgress }) {
  const coop = await ensureCoop(ctx, onProgress);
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
}
