import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { createApp } from './app.js';
import { Refusal } from './src/refusal.js';
import { createDeadlinePoll } from './src/services/flows/deadlines.js';
import { ensureSweep } from './src/services/flows/sweep.js';
import { offerWaitingRides } from './src/services/flows/waitingRides.js';
import { waitForPhones } from './src/services/rides/abandonment.js';
import { attachSockets } from './src/socket/index.js';

const DEADLINE_POLL_MS = 500;
/** A batch is acknowledged all at once, and a larger one would hold up the pings behind it. */
const PING_FLUSH_MS = 500;
/** A net for an offer that a process died before making. */
const WAITING_SWEEP_MS = 5000;
const DRAIN_MS = 10_000;
/** After a restart every phone connects at once, and by default only 511 may wait. */
const LISTEN_BACKLOG = 4096;

function createHttpServer({ tlsCert, tlsKey }, app) {
  if (!tlsCert) return http.createServer(app);
  try {
    return https.createServer({ cert: readFileSync(tlsCert), key: readFileSync(tlsKey) }, app);
  } catch (error) {
    throw new Refusal(400, 'bad_settings', `Check TLS_CERT and TLS_KEY: ${error.message}.`);
  }
}

async function listen(server, { port, host }) {
  await once(server.listen({ port, host, backlog: LISTEN_BACKLOG }), 'listening').catch((error) => {
    const cause = error.code === 'EADDRINUSE' ? 'it is in use' : error.code;
    const remedy = error.code === 'EADDRINUSE' ? 'Set PORT to another' : 'Check PORT and HOST';
    throw new Refusal(
      400,
      'bad_settings',
      `Cannot listen on ${host}:${port}: ${cause}. ${remedy}.`,
    );
  });
}

/**
 * Serves HTTP and sockets and works off deadlines. `stop` drains all three and leaves the context
 * open. Tests turn `pollDeadlines` off to run deadlines themselves after moving the clock.
 */
export async function startServer(ctx, { pollDeadlines = true, ...appOptions } = {}) {
  const { settings, background } = ctx;
  await ctx.coops.warm();
  await ensureSweep(ctx);
  await waitForPhones(ctx);
  const server = createHttpServer(settings, createApp(ctx, appOptions));
  // Longer than proxies keep an idle connection, or they would reuse one as it closes.
  server.keepAliveTimeout = 75_000;
  await listen(server, settings);
  const closeSockets = attachSockets(ctx, server);

  const timers = [background.every('store pings', PING_FLUSH_MS, ctx.tracker.flush)];
  if (pollDeadlines) {
    timers.push(background.every('deadlines', DEADLINE_POLL_MS, createDeadlinePoll(ctx)));
    timers.push(background.every('waiting rides', WAITING_SWEEP_MS, () => offerWaitingRides(ctx)));
  }

  async function stop() {
    timers.forEach((stopTimer) => stopTimer());
    const sweepIdle = setInterval(() => server.closeIdleConnections(), 100);
    const giveUp = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
    await closeSockets();
    clearInterval(sweepIdle);
    clearTimeout(giveUp);
    await background.run('store pings', ctx.tracker.flush);
    await background.idle();
  }

  const { port } = server.address();
  const host = ['0.0.0.0', '::', '::1'].includes(settings.host) ? 'localhost' : settings.host;
  return { port, url: `${settings.tlsCert ? 'https' : 'http'}://${host}:${port}`, stop };
}
