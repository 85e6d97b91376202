import pLimit from 'p-limit';
import { EVENT } from '../../../../common/events.js';
import { RIDE } from '../../../../common/rides.js';
import { MINUTE, SECOND } from '../../../../common/rules.js';
import { advancesPosition, isNullIsland, newerFix, toFix } from './fixes.js';
import { followLeg, openLeg, viewLocation } from './leg.js';
import { planLeg } from './liveRoute.js';
import { createPingStore } from './pingStore.js';
import { readDriver } from './readDriver.js';

const DRIVER_CHANGED = 'driver-changed';
const FORGET_AFTER_MS = 5 * MINUTE;
/** While a driver's pings are being ignored, we check this often whether they have come online. */
const RECHECK_IGNORED_MS = 2 * SECOND;
const REPLAN_AFTER_FAILURE_MS = 15 * SECOND;
const REPLAN_AFTER_MS = 3 * SECOND;
/** When many cars ping at once, reading them all would take every connection to the database. */
const READS_AT_ONCE = 2;

const needsRoute = ({ ride, isOffRoute }) => ride && ride.status !== RIDE.arrived && isOffRoute;

/**
 * Relays pings to riders without a query each. It remembers each driver's ride, and `refresh`
 * makes every process read that again. `onIdleMoved` is called once the positions of drivers
 * without a ride are stored.
 */
export function createTracker(ctx, { onIdleMoved }) {
  const drivers = new Map();
  const oneAtATime = pLimit(1);
  const fewAtATime = pLimit(READS_AT_ONCE);
  const outdate = (id) => {
    if (drivers.has(id)) drivers.get(id).isCurrent = false;
  };
  const store = createPingStore(ctx.bareDb, { onOutdated: outdate, onIdleMoved });
  ctx.realtime.fromPeers(DRIVER_CHANGED, outdate);

  async function read(driver) {
    driver.isCurrent = true;
    const stored = await fewAtATime(readDriver, ctx.bareDb, driver.id);
    const { isOnDuty, fix, ride = null, liveRoute } = stored;
    driver.last = newerFix(driver.last, fix);
    if (liveRoute?.id !== driver.leg?.routeId) driver.leg = liveRoute ? openLeg(liveRoute) : null;
    driver.ride = ride;
    driver.isWorking = Boolean(ride || isOnDuty);
    driver.readAt = ctx.clock.now();
    driver.replanAt = 0;
  }

  function remembered(id, now) {
    if (!drivers.has(id)) drivers.set(id, { id, leaps: 0, leg: null });
    const driver = drivers.get(id);
    if (!driver.isWorking && now - driver.readAt > RECHECK_IGNORED_MS) driver.isCurrent = false;
    driver.usedAt = now;
    return driver;
  }

  async function bringUpToDate(driver) {
    while (driver.reading || !driver.isCurrent) {
      driver.reading ??= read(driver)
        .catch((error) => {
          driver.isCurrent = false;
          throw error;
        })
        .finally(() => (driver.reading = null));
      await driver.reading;
    }
  }

  function relay({ ride, leg, last }) {
    ctx.realtime.toUser(
      ride.riderId,
      EVENT.driverLocation,
      viewLocation(ride, leg, last, ctx.clock.now()),
    );
  }

  async function replan(driver) {
    const { ride, last } = driver;
    driver.replanAt = ctx.clock.now() + REPLAN_AFTER_FAILURE_MS;
    const leg = await planLeg(ctx, ride, last);
    if (!leg) return;
    ctx.realtime.toPeers(DRIVER_CHANGED, driver.id);
    if (driver.ride === ride)
      Object.assign(driver, { leg, replanAt: ctx.clock.now() + REPLAN_AFTER_MS });
    else driver.isCurrent = false;
  }

  /**
   * When a road closes, many cars leave their routes together. They get new ones in turn, so that
   * the router stays free for quotes.
   */
  const rerouteInTurn = (driver) =>
    oneAtATime(() => needsRoute(driver) && replan(driver)).finally(
      () => (driver.awaitsRoute = false),
    );

  function follow(driver, now) {
    driver.isOffRoute = !driver.leg || !followLeg(driver.leg, driver.last);
    relay(driver);
    if (!needsRoute(driver) || driver.awaitsRoute || now < driver.replanAt) return;
    driver.awaitsRoute = true;
    ctx.background.run('reroute', () => rerouteInTurn(driver));
  }

  function take(driver, pings, sentAt, now) {
    if (!driver.isWorking) return undefined;

    const before = driver.last;
    const fixes = pings.map((ping) => toFix(ping, sentAt, now)).sort((a, b) => a.ts - b.ts);
    for (const fix of fixes) {
      if (isNullIsland(fix)) continue;
      if (driver.ride) store.addTrace(driver.id, driver.ride.id, fix);
      fix.ts = Math.min(fix.ts, now);
      if (advancesPosition(driver, fix)) driver.last = fix;
    }
    if (driver.last !== before) {
      if (driver.ride) follow(driver, now);
      store.setPosition(driver.id, driver.ride, driver.last);
    }
    return store.stored();
  }

  /** Settles once the pings are stored. */
  function receive(id, pings, sentAt, now = ctx.clock.now()) {
    const driver = remembered(id, now);
    return driver.reading || !driver.isCurrent
      ? bringUpToDate(driver).then(() => take(driver, pings, sentAt, now))
      : take(driver, pings, sentAt, now);
  }

  let nextPruneAt = 0;

  function flush() {
    const now = ctx.clock.now();
    if (now >= nextPruneAt) {
      nextPruneAt = now + MINUTE;
      drivers.forEach(({ usedAt }, id) => now - usedAt > FORGET_AFTER_MS && drivers.delete(id));
    }
    return store.flush();
  }

  return {
    receive,
    flush,
    /** The driver's last fix that this process heard of, which may not be stored yet. */
    lastHeardOf: (id) => drivers.get(id)?.last,
    /** Stores them now rather than with the next batch, for a sender that waits for the answer. */
    async receiveAndFlush(id, pings, sentAt, now) {
      await bringUpToDate(remembered(id, now));
      await Promise.all([receive(id, pings, sentAt, now), flush()]);
    },
    refresh(id) {
      outdate(id);
      ctx.realtime.toPeers(DRIVER_CHANGED, id);
    },
    /** Shows the rider the car and its new route without waiting for the next ping. */
    async startLeg(id) {
      const driver = remembered(id, ctx.clock.now());
      await bringUpToDate(driver);
      if (!driver.ride || !driver.last) return;
      if (!driver.leg) await replan(driver);
      if (driver.ride && driver.isCurrent) relay(driver);
    },
  };
}
