import { LANDMARKS } from '../../backend/src/seeds/landmarks.js';
import { seedTown } from '../../backend/src/seeds/town.js';
import { emptyTables } from '../../backend/test/support/database.js';
import { READY_GOTHENBURG } from '../../backend/test/support/templates.js';
import { expect, test as base, signInToDemo } from './demo.js';
import { slowFrames } from './frames.js';
import { shareTime } from './time.js';

export { expect };

export const place = (label) => LANDMARKS.find((landmark) => landmark.label === label);
export const PICKUP = place('Central Station');
export const DROP = place('Gothenburg Opera');
export const LONDON = { lat: 51.5072, lng: -0.1276 };

export const coordinatesOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

async function startAfresh({ ctx }) {
  await ctx.tracker.flush();
  await ctx.background.idle();
  await emptyTables(ctx.db);
  await seedTown(ctx, READY_GOTHENBURG, { scripted: false, onProgress() {} });
}

/** Notes every address that a browser contacts and every error that it logs. */
function watch(context, seen) {
  const contacted = (url) => seen.hosts.add(new URL(url.replace(/^blob:/, '')).host);
  context.on('request', (request) => contacted(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => contacted(socket.url())));
  context.on('console', (line) => line.type() === 'error' && seen.errors.push(line.text()));
  context.on('weberror', (crash) => seen.crashes.push(crash.error().stack));
}

/** Gives each test a `town`: the demo town as new, without scripted people, on a real server. */
export const test = base.extend({
  async town({ server, browser }, use) {
    const { url, ctx } = server;
    const time = shareTime(server);
    const seen = { hosts: new Set(), errors: [], crashes: [] };
    const endings = [];
    const atEnd = (end) => endings.push(end);

    async function openPhone(at = PICKUP) {
      const context = await browser.newContext({
        baseURL: url,
        geolocation: coordinatesOf(at),
        permissions: ['geolocation'],
        // Spares a machine without a graphics card the map's camera moves.
        reducedMotion: 'reduce',
      });
      atEnd(() => context.close());
      watch(context, seen);
      await time.join(context);
      await slowFrames(context);
      const page = await context.newPage();
      await page.goto('/');
      return page;
    }

    async function signIn(role, at) {
      const page = await openPhone(at);
      await signInToDemo(page, role);
      await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
      return page;
    }

    const latestRide = () => ctx.db.ride.findFirst({ orderBy: { requestedAt: 'desc' } });
    const expectRide = (fields) => expect.poll(latestRide).toMatchObject(fields).then(latestRide);

    const doings = { openPhone, signIn, latestRide, expectRide, atEnd };
    await use({ url, ctx, db: ctx.db, time, seen, ...doings });
    await Promise.all(endings.map((end) => end()));
    await startAfresh(server);
    expect(seen.crashes).toEqual([]);
  },
});
