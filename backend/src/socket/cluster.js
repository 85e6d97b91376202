import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { connectionTo, createPool } from '../config/database.js';

const HEARTBEAT_MS = 1000;
/** Long enough that processes still know of each other after a database restart. */
const FORGET_PEER_MS = 120_000;
const COUNT_PEERS_MS = 3 * HEARTBEAT_MS;
const PEER_JOINED = 'peer-joined';

/**
 * Every emit through the adapter is a query, so a process that is alone keeps its emits to itself.
 * It assumes company until the first count, and again as soon as another process joins. Returns
 * the function that stops counting.
 */
function skipAdapterWhileAlone({ io, setHasPeers }) {
  setHasPeers(true);
  io.on(PEER_JOINED, () => setHasPeers(true));
  io.serverSideEmit(PEER_JOINED);
  const count = async () => setHasPeers((await io.sockets.adapter.serverCount()) > 1);
  const timer = setInterval(count, COUNT_PEERS_MS);
  return () => clearInterval(timer);
}

/** Joins this process's sockets to those of the others. Returns the function that leaves. */
export function joinCluster({ settings, log, realtime }) {
  const { io } = realtime;
  const errorHandler = (err) => log.warn({ err }, 'message to other processes lost');
  const pool = createPool(settings.databaseUrl, log, 4);
  let listener;

  // The adapter never gives back a listening connection that broke, which would drain a pool,
  // so it listens on a connection of its own.
  async function connect() {
    if (pool.ending) return new Promise(() => {});
    const client = new pg.Client(connectionTo(settings.databaseUrl)).on('error', errorHandler);
    listener = Object.assign(client, { release: () => client.end() });
    await client.connect();
    return client;
  }

  io.adapter(
    createAdapter(
      { connect, query: (...args) => pool.query(...args) },
      { errorHandler, heartbeatInterval: HEARTBEAT_MS, heartbeatTimeout: FORGET_PEER_MS },
    ),
  );
  const stopCounting = skipAdapterWhileAlone(realtime);
  return () => {
    stopCounting();
    return Promise.all([pool.end(), listener.end()]);
  };
}
