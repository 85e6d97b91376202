import { createAdapter } from '@socket.io/postgres-adapter';
import { createPool } from '../config/database.js';

const HEARTBEAT_MS = 1000;
/** Long enough that processes still know of each other after a database restart. */
const FORGET_PEER_MS = 120_000;

/** Joins this process's sockets to those of the others. Returns the function that leaves. */
export function joinCluster({ settings, log, realtime }) {
  const { io } = realtime;
  const pool = createPool(settings.databaseUrl, log, 5);
  // The adapter never gives back a listening connection that broke, which would drain the pool.
  const borrowed = new Set();
  pool.on('acquire', (client) => borrowed.add(client));
  pool.on('release', (error, client) => borrowed.delete(client));
  pool.on('connect', (client) =>
    client.on('end', () => setImmediate(() => borrowed.has(client) && client.release(true))),
  );
  const errorHandler = (err) => log.warn({ err }, 'message to other processes lost');
  io.adapter(
    createAdapter(pool, {
      errorHandler,
      heartbeatInterval: HEARTBEAT_MS,
      heartbeatTimeout: FORGET_PEER_MS,
    }),
  );
  const peersKnownAt = Date.now() + 3 * HEARTBEAT_MS;
  realtime.watchPeers(() => io.sockets.adapter.nodesMap.size > 0 || Date.now() < peersKnownAt);
  return () => {
    const ended = pool.end();
    borrowed.forEach((client) => client.listenerCount('notification') && client.release(true));
    return ended;
  };
}
