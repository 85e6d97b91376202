import { metresBetween } from '../../../common/routeLine.js';
import { LOCATION_STALE_MS, SECOND } from '../../../common/rules.js';
import { newestOf } from '../../utils/fix';
import { serverNow } from '../server/clock';
import * as gps from './gps';

export { openLocationSettings } from './gps';

const NOTICEABLE_METRES = 10;
/** A fix that is less sure of itself than this could be in another street. */
const ROUGHEST_PICKUP_METRES = 200;
/** In metres a second: faster than a walk. */
const MOVING_SPEED = 2;
/** Where a fix has no speed, the phone counts as moving for this long after its position changed. */
const STILL_AFTER_MS = 5 * SECOND;
const FULL_ACCESS = { permission: 'granted', approximate: false, switchedOff: false };

/**
 * `fix` is the very latest, however old. `position` is where the phone is now, or null. It ignores
 * drift, so that screens showing it stay still.
 */
let state = {
  permission: 'unknown',
  checked: false,
  approximate: false,
  switchedOff: false,
  noSignal: false,
  replaced: false,
  frontOnly: false,
  fix: null,
  position: null,
  moving: false,
};
let source = gps;
let stopSource = null;
let noFixTimer;
let movedAt = -Infinity;
let watchingAccess = false;
const listeners = new Set();
const watchers = new Set();

export const getLocationState = () => state;

/** Why a driver's position cannot be trusted right now, or null. */
export function troubleOf({ checked, permission, switchedOff, approximate, noSignal }) {
  if (!checked) return null;
  if (switchedOff) return 'switchedOff';
  if (permission !== 'granted') return permission;
  if (approximate) return 'approximate';
  return noSignal ? 'noSignal' : null;
}

/** Why a rider's position cannot be the pickup, or null. Only a fix shows that a browser's is rough. */
export const pickupTroubleOf = (location) =>
  troubleOf(location) ??
  (location.position && location.fix.accuracy > ROUGHEST_PICKUP_METRES ? 'approximate' : null);

/** Whether the car is being driven, as far as the GPS can tell. */
export const isMoving = ({ moving, position }) => moving && position !== null;

/** The clock that fixes are stamped with. */
export const sourceNow = () => (source.clock === 'server' ? serverNow() : Date.now());

/** A ping's `sentAt`. It is left out for fixes in server time, which need no correcting. */
export const sendingTime = () => (source.clock === 'server' ? undefined : Date.now());

const isOutdated = ({ fix, noSignal }) =>
  !fix || noSignal || sourceNow() - fix.ts > LOCATION_STALE_MS;

function update(changes) {
  state = { ...state, ...changes };
  if (isOutdated(state)) state.position = null;
  listeners.forEach((listener) => listener(state));
}

function expectFix() {
  clearTimeout(noFixTimer);
  if (!stopSource) return;
  noFixTimer = setTimeout(() => {
    update({ noSignal: true });
    refreshAccess();
  }, LOCATION_STALE_MS);
}

/** Also called by the background task, which gets the fixes while the screen is locked. */
export function noteFixes(fixes) {
  const fix = newestOf(fixes);
  const moved = !state.position || metresBetween(state.position, fix) >= NOTICEABLE_METRES;
  if (moved) movedAt = state.position ? fix.ts : -Infinity;
  const moving = fix.speed ? fix.speed > MOVING_SPEED : Math.abs(fix.ts - movedAt) < STILL_AFTER_MS;
  expectFix();
  update({
    fix,
    position: moved ? fix : state.position,
    moving,
    noSignal: false,
    switchedOff: false,
  });
}

/** True where no fixes come once the app is hidden: in a browser, and in Expo Go. */
export const noteFrontOnly = (frontOnly) => update({ frontOnly });

function stopWatching() {
  stopSource?.();
  stopSource = null;
  clearTimeout(noFixTimer);
}

function watchIfWanted() {
  if (watchers.size === 0 || state.permission !== 'granted') return stopWatching();
  if (stopSource) return;
  update({ noSignal: false });
  stopSource = source.watch((fixes) => {
    noteFixes(fixes);
    watchers.forEach(({ onFixes }) => onFixes?.(fixes));
  });
  expectFix();
}

async function learnAccess(fromDevice) {
  const access = source === gps ? await fromDevice() : null;
  // The source may have been replaced while the device was answering.
  const current = source === gps ? access : FULL_ACCESS;
  if (!current) return state.permission;
  const forgotten = current.permission !== 'granted' && { fix: null };
  update({ ...current, ...forgotten, checked: true });
  watchIfWanted();
  return state.permission;
}

export const refreshAccess = () => learnAccess(gps.readAccess);

/** Shows the system's question, if it may still be asked, and resolves to the permission. */
export const requestPermission = () => learnAccess(gps.askForAccess);

export function subscribeToLocation(listener) {
  listeners.add(listener);
  if (!watchingAccess) gps.watchAccess(refreshAccess);
  watchingAccess = true;
  refreshAccess();
  return () => listeners.delete(listener);
}

/** Keeps the source running until the returned function is called. It never prompts. */
export function watchPosition(onFixes) {
  const watcher = { onFixes };
  watchers.add(watcher);
  watchIfWanted();
  return () => {
    watchers.delete(watcher);
    watchIfWanted();
  };
}

/**
 * Puts `{ watch(onFixes) → stop, clock? }` in place of the GPS; null restores it. `onFixes` takes
 * one fix or several past ones. With `clock: 'server'`, their `ts` is in server time.
 */
export function setPositionSource(replacement) {
  stopWatching();
  source = replacement ?? gps;
  update({ replaced: source !== gps, fix: null });
  return refreshAccess();
}
