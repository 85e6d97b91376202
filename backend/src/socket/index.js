import { SERVER_FAULT } from '../middleware/errors.js';
import { arrivedSafely } from '../middleware/security.js';
import { Refusal } from '../refusal.js';
import { authenticate } from '../services/accounts/sessions.js';
import { joinCluster } from './cluster.js';
import { handleEvents } from './events.js';
import { sessionRoom, userRoom } from './realtime.js';

const MAX_SOCKETS_PER_USER = 20;

async function admit(ctx, socket) {
  const { user, sessionId } = await authenticate(ctx, socket.handshake.auth.token);
  if (socket.adapter.rooms.get(userRoom(user.id))?.size >= MAX_SOCKETS_PER_USER) {
    throw new Refusal(429, 'too_many', 'This account is open in too many places.');
  }
  socket.data = { userId: user.id, sessionId };
}

/** Returns the function that closes the sockets and the HTTP server under them. */
export function attachSockets(ctx, server) {
  const { io } = ctx.realtime;
  const leaveCluster = ctx.settings.databaseUrl ? joinCluster(ctx) : undefined;
  io.attach(server, {
    allowRequest: (request, answer) => answer('HTTPS only', arrivedSafely(ctx.settings, request)),
  });
  // Each connection would otherwise keep the HTTP request that opened it.
  io.engine.on('connection', (connection) => (connection.request = null));
  io.use((socket, next) =>
    admit(ctx, socket).then(next, (error) => {
      const data = error instanceof Refusal ? error.toJSON() : SERVER_FAULT;
      next(Object.assign(new Error(data.message), { data }));
    }),
  );
  io.on('connection', (socket) => {
    socket.join([userRoom(socket.data.userId), sessionRoom(socket.data.sessionId)]);
    handleEvents(ctx, socket);
  });
  return async () => {
    await io.close();
    await leaveCluster?.();
  };
}
