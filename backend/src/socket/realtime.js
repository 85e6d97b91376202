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
  const to = (rooms) => (hasPeers ? io : io.local).to(rooms);

  return {
    io,
    setHasPeers: (value) => (hasPeers = value),
    toUser: (userId, event, payload) => void to(userRoom(userId)).emit(event, payload),
    closeSessions(ids) {
      for (const id of ids) {
        to(sessionRoom(id)).emit(EVENT.signedOut);
        to(sessionRoom(id)).disconnectSockets(true);
      }
    },
    toPeers: (event, payload) => hasPeers && io.serverSideEmit(event, payload),
    fromPeers: (event, listener) => io.on(event, listener),
  };
}
