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
    // A heartbeat costs about as much as a ping, and riders' sockets have them too.
    pingInterval: 25_000,
    pingTimeout: 10_000,
  });

  // An emit through PostgreSQL's adapter is a query, which a lone process need not pay for.
  let hasPeers = () => false;
  const to = (rooms) => (hasPeers() ? io : io.local).to(rooms);

  function toUser(userId, event, payload) {
    if (hasPeers()) return void io.to(userRoom(userId)).emit(event, payload);
    // A broadcast prepares its frame for many sockets, which is wasted on a user's one or two.
    const { adapter, sockets } = io.sockets;
    adapter.rooms.get(userRoom(userId))?.forEach((id) => sockets.get(id).emit(event, payload));
  }

  return {
    io,
    watchPeers: (check) => (hasPeers = check),
    toUser,
    closeSessions(ids) {
      for (const id of ids) {
        to(sessionRoom(id)).emit(EVENT.signedOut);
        to(sessionRoom(id)).disconnectSockets(true);
      }
    },
    toPeers: (event, payload) => hasPeers() && io.serverSideEmit(event, payload),
    fromPeers: (event, listener) => io.on(event, listener),
  };
}
