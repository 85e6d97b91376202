// Has release 0.1.0 write the fixture in released/. It is never written by later code:
//
//   git worktree add ../released 8e76151 && (cd ../released && npm ci)
//   node scripts/withPostgres.js node backend/test/upgrade/writeFixture.js ../released
import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { CHECKOUT, released } from './releasedCode.js';
import { liveThreeWeeks } from './story.js';

const RELEASE = '8e76151';
const FIXTURE = fileURLToPath(new URL('released/', import.meta.url));
const PAST_SUNDAYS = ['2026-06-07', '2026-06-14'];

const output = (command, ...args) => execFileSync(command, args, { encoding: 'utf8' });

/** Like the tests' world, but outside Vitest. It has no SESSION_SECRET, so one is made and stored. */
function createWorld(dataDir) {
  const world = { outbox: [], clients: [] };
  let time = Date.parse('2026-06-01T06:00:00Z');
  const remember = async (to, text) => void world.outbox.push({ to, text });
  return Object.assign(world, released.peopleOf(world), {
    settings: released.readSettings({
      PORT: '0',
      DATA_DIR: dataDir,
      DATABASE_URL: process.env.TEST_DATABASE_URL,
      LOG_LEVEL: 'error',
    }),
    clock: released.createClock(() => time),
    setTime: (iso) => (time = Date.parse(iso)),
    tick: (milliseconds) => (time += milliseconds),
    async advance(milliseconds) {
      time += milliseconds;
      await world.ctx.tracker.flush();
      await released.finishDueWork(world.ctx);
    },
    async start() {
      const senders = { email: remember, phone: remember };
      world.ctx = await released.openContext(world.settings, { clock: world.clock, senders });
      world.db = world.ctx.db;
      const fault = (method) => world.fault?.(method);
      world.ctx.processor = released.createFakeProcessor({ ...world.ctx, fault });
      world.server = await released.startServer(world.ctx, { pollDeadlines: false });
    },
    async stop() {
      world.clients.forEach((client) => client.socket?.close());
      await world.server.stop();
      await world.ctx.close();
    },
  });
}

/** Every page that this person can read. */
async function pagesOf(person) {
  const { role, coopId, driver } = await person.get('/me');
  const rides = await person.get('/rides?limit=100');
  const active = await person.get('/rides/active');
  const adminPages = ['drivers', 'rides?limit=100', 'flagged-ratings', 'deletions', 'member-totals']
    .concat(PAST_SUNDAYS.map((day) => `member-totals?week=${day}`))
    .map((page) => `/admin/${page}`);
  return [
    ['/me', '/rides?limit=100', '/rides/active', '/payment-methods', '/places/recent'],
    rides.map(({ id }) => `/rides/${id}`),
    active ? `/rides/${active.id}/live` : [],
    driver?.status === 'approved' ? '/driver/earnings' : [],
    role === 'admin' ? ['/coops', `/coops/${coopId}`, ...adminPages] : [],
  ].flat();
}

async function recordAnswers(people) {
  const answers = {};
  for (const [name, person] of Object.entries(people)) {
    answers[name] = {};
    for (const page of await pagesOf(person)) answers[name][page] = await person.get(page);
  }
  return answers;
}

/** Earnings show only the present week, so the clock goes back to each past week's last second. */
async function recordPastEarnings(world, drivers) {
  const earnings = [];
  for (const at of PAST_SUNDAYS.map((day) => `${day}T21:59:59Z`)) {
    world.setTime(at);
    for (const [name, driver] of Object.entries(drivers)) {
      earnings.push({ name, at, week: (await driver.get('/driver/earnings')).week });
    }
  }
  return earnings;
}

/** Plain statements that PGlite can run too, without psql's commands and settings. */
const dumpDatabase = (url) =>
  output('pg_dump', '--inserts', '--no-owner', '--no-privileges', url).replace(
    /^(--|\\|SET |SELECT pg_catalog\.set_config).*\n/gm,
    '',
  );

if (!output('git', '-C', CHECKOUT, 'rev-parse', 'HEAD').startsWith(RELEASE)) {
  throw new Error(`${CHECKOUT} is not a checkout of ${RELEASE}.`);
}
const dataDir = await mkdtemp(join(tmpdir(), 'coop-fixture-'));
const world = createWorld(dataDir);
await world.start();
const { people, ...facts } = await liveThreeWeeks(world);
// After a restart, nothing in the answers comes from memory alone.
await world.stop();
await world.start();

const { amir, bo, eli } = people;
const record = {
  now: world.clock.date(),
  ...facts,
  people: Object.fromEntries(
    Object.entries(people).map(([name, { id, contact, token }]) => [name, { id, contact, token }]),
  ),
  answers: await recordAnswers(people),
  pastEarnings: await recordPastEarnings(world, { amir, bo, eli }),
};
await world.stop();

await mkdir(FIXTURE, { recursive: true });
await writeFile(join(FIXTURE, 'record.json.gz'), gzipSync(JSON.stringify(record, null, 2)));
await writeFile(
  join(FIXTURE, 'database.sql.gz'),
  gzipSync(dumpDatabase(world.settings.databaseUrl)),
);
output('tar', '-czf', join(FIXTURE, 'maps.tar.gz'), '-C', dataDir, 'maps');
await rm(dataDir, { recursive: true });
