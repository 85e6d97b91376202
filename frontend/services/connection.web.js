import { MINUTE, SECOND } from '../../common/rules.js';
import { REQUEST_TIMEOUT_MS } from './api';
import { SERVER_URL } from './serverAddress';

const NETWORK_EVENTS = ['online', 'offline'];

let report = null;
let nextProbe;
let probes = 0;

const isServerUp = () =>
  fetch(`${SERVER_URL}/health`, {
    cache: 'no-store',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).then(
    (response) => response.ok,
    () => false,
  );

export async function recheckConnection() {
  clearTimeout(nextProbe);
  const probe = ++probes;
  const online = await isServerUp();
  if (probe !== probes || !report) return;
  report(online);
  nextProbe = setTimeout(recheckConnection, online ? MINUTE : 2 * SECOND);
}

/**
 * Asks the server itself. NetInfo believes `navigator.onLine`, which is false on a computer with
 * no network even while the demo runs on it.
 */
export function watchConnection(onChange) {
  report = onChange;
  NETWORK_EVENTS.forEach((event) => window.addEventListener(event, recheckConnection));
  recheckConnection();
  return () => {
    report = null;
    clearTimeout(nextProbe);
    NETWORK_EVENTS.forEach((event) => window.removeEventListener(event, recheckConnection));
  };
}
