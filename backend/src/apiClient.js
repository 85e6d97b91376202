import { Agent } from 'node:https';
import axios from 'axios';
import { io } from 'socket.io-client';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/** An answer that was no success, with its `status` and `body`. */
class ApiError extends Error {
  constructor(request, { status, body }) {
    super(`${request}: ${status} ${JSON.stringify(body)}`);
    this.status = status;
    this.body = body;
  }
}

export const isRefused = (error) => error instanceof ApiError && error.status < 500;

export const unlessRefused = (error) => (isRefused(error) ? null : Promise.reject(error));

/** Resolves with the socket once the server has let it in. */
export const untilConnected = (socket) =>
  new Promise((resolve, reject) =>
    socket.once('connect', () => resolve(socket)).once('connect_error', reject),
  );

/**
 * Uses the server as an app does, for the demo's scripted people, the benchmarks and the tests.
 * `urlOf()` gives the server's address, `ca` is a certificate to trust, and `onAnswer` is told of
 * every answer.
 */
export function createApiClient(urlOf, token, { headers, ca, timeout, onAnswer } = {}) {
  const http = axios.create({
    headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
    httpsAgent: ca && new Agent({ ca }),
    proxy: false,
    maxRedirects: 0,
    timeout,
    validateStatus: null,
  });

  /** Resolves with `{ status, body, headers }`, whatever the status. `options` are axios's. */
  async function call(method, url, data, options) {
    const sentAt = performance.now();
    const response = await http.request({ baseURL: urlOf(), method, url, data, ...options });
    const answer = { status: response.status, body: response.data, headers: response.headers };
    onAnswer?.({ method, url, ms: performance.now() - sentAt, ...answer });
    return answer;
  }

  const expectSuccess = (method) => async (url, data) => {
    const answer = await call(method, url, data);
    if (answer.status >= 300) throw new ApiError(`${method} ${url}`, answer);
    return answer.body;
  };

  return {
    token,
    call,
    // `get(url)`, `post(url, data)` and the like resolve with the body, or throw an ApiError.
    ...Object.fromEntries(METHODS.map((method) => [method, expectSuccess(method)])),
    /** Starts to connect a new socket. `options` are Socket.IO's. */
    openSocket: (options) =>
      io(urlOf(), {
        transports: ['websocket'],
        forceNew: true,
        auth: { token },
        extraHeaders: headers,
        ca,
        ...options,
      }),
  };
}
