import { Server } from 'socket.io';
import { EVENT } from '../../../common/events.js';

export const userRoom = (id) => `user:${id}`;
export const sessionRoom = (id) => `session:${id}`;

const MAX_MESSAGE_BYTES = 4096;

/** How services reach apps and other processes. Until `attachSockets`, it reaches nobody. */
export function createRealtime() {
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: 10_000,
    // Heartbeats are rare, because each costs about as much as a ping and riders' sockets have them too.
    pingInterval: 25_000,
    pingTimeout: 10_000,
  });

  // Kept up to date by cluster.js.
  let hasPeers = false;
  const toPeers = (event, ...payload) => void (hasPeers && io.serverSideEmit(event, ...payload));

  /**
   * Does the action here at once, and has the other processes do it too. The adapter's own
   * broadcasts would wait for the database first, and so could overtake each other.
   */
  function onEveryProcess(name, action) {
    io.on(name, action);
    return (...args) => {
      action(...args);
      toPeers(name, ...args);
    };
  }

  return {
    io,
    setHasPeers: (value) => (hasPeers = value),
    toUser: onEveryProcess('to-user', (userId, event, payload) =>
      io.local.to(userRoom(userId)).emit(event, payload),
    ),
    closeSessions: onEveryProcess('close-sessions', (ids) => {
      for (const id of ids) {
        const sockets = io.local.to(sessionRoom(id));
        sockets.emit(EVENT.signedOut);
        sockets.disconnectSockets(true);
      }
    }),
    toPeers,
    fromPeers: (event, listener) => io.on(event, listener),
  };
}
