import { io } from 'socket.io-client';
import { EVENT } from '../../../common/events.js';
import { SERVER_URL } from './address';
import { OFFLINE } from './api';
import { readToken } from './tokenStorage';

const FIRST_RETRY_MS = 500;
/** Short enough that tracking is live again within five seconds of the signal's return. */
const LONGEST_RETRY_MS = 4000;
const ANSWER_TIMEOUT_MS = 10_000;
const NO_CONNECTION = { ok: false, ...OFFLINE };

let socket = null;
let retryTimer;

/** Socket.IO retries a lost connection, but gives up on one that the server closed or refused. */
function retryIfGivenUp() {
  if (!socket || socket.active) return;
  clearTimeout(retryTimer);
  const delay = FIRST_RETRY_MS + Math.random() * (LONGEST_RETRY_MS - FIRST_RETRY_MS);
  retryTimer = setTimeout(() => socket.connect(), delay);
}

/**
 * Past its heartbeat's deadline, a socket still says `connected`, but keeps what is emitted and
 * then disconnects. Dropped, that fails at once instead of being sent after the reconnect.
 */
function dropUnsent() {
  socket.sendBuffer = [];
}

/** Connects as the signed-in user and stays connected. `handlers` are by event name. */
export function openSocket(handlers) {
  closeSocket();
  socket = io(SERVER_URL, {
    transports: ['websocket'],
    forceNew: true,
    auth: (send) =>
      readToken().then(
        (token) => send({ token }),
        // The keychain may be locked. Connecting without a token would sign the user out.
        () => socket?.io.engine.close(),
      ),
    reconnectionDelay: FIRST_RETRY_MS,
    reconnectionDelayMax: LONGEST_RETRY_MS,
    randomizationFactor: 0.5,
    timeout: ANSWER_TIMEOUT_MS,
  });
  socket.on('disconnect', dropUnsent);
  Object.entries(handlers).forEach(([event, handler]) => socket.on(event, handler));
  socket.on('disconnect', retryIfGivenUp);
  socket.on('connect_error', (error) => {
    if (error.data?.code === 'signed_out') handlers[EVENT.signedOut]();
    else retryIfGivenUp();
  });
}

export function closeSocket() {
  clearTimeout(retryTimer);
  socket?.off().disconnect();
  socket = null;
}

/** Skips the backoff, and drops a connection that may have died unnoticed with the old network. */
export function reconnectSocket() {
  socket?.disconnect().connect();
  clearTimeout(retryTimer);
}

export const isSocketConnected = () => socket?.connected ?? false;

export const connectionId = () => (isSocketConnected() ? socket.id : null);

/** Sends now or never, with no answer. Returns whether it left. */
export const emit = (event, payload) =>
  isSocketConnected() && socket.emit(event, payload).sendBuffer.length === 0;

/** Sends now or never. Resolves to the server's answer, or to a refusal with the code 'offline'. */
export async function emitWithAck(event, payload, patience = ANSWER_TIMEOUT_MS) {
  if (!isSocketConnected()) return NO_CONNECTION;
  return socket
    .timeout(patience)
    .emitWithAck(event, payload)
    .catch(() => NO_CONNECTION);
}
