import { MINUTE, SECOND } from '../../../common/rules.js';
import { request } from './api';
import { watchNetwork } from './networkChanges';

let report = null;
let nextProbe;
let probes = 0;

const isServerUp = () =>
  request({ url: '/health' }).then(
    () => true,
    () => false,
  );

export async function recheckConnection() {
  if (!report) return;
  clearTimeout(nextProbe);
  const probe = ++probes;
  const online = await isServerUp();
  if (probe !== probes || !report) return;
  report(online);
  nextProbe = setTimeout(recheckConnection, online ? MINUTE : 2 * SECOND);
}

/**
 * Reports whether our server answers, until the returned function is called. The system's own
 * verdict is about the internet: it is "no" on a network that reaches our server alone, and "yes"
 * while the server is down.
 */
export function watchConnection(onChange) {
  report = onChange;
  const unwatch = watchNetwork(recheckConnection);
  recheckConnection();
  return () => {
    report = null;
    clearTimeout(nextProbe);
    unwatch();
  };
}
