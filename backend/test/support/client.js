import { Agent } from 'node:https';
import axios from 'axios';
import { io } from 'socket.io-client';
import { vi } from 'vitest';
import { checkAnswer, checkEvent } from './answers.js';

/** Calls the server as an app would. `call` returns `{ status, body }`; the rest expect success. */
export function createClient(urlOf, token, { ca, headers } = {}) {
  const events = [];

  async function call(method, url, data, options = {}) {
    const response = await axios.request({
      baseURL: urlOf(),
      method,
      url,
      data,
      proxy: false,
      validateStatus: null,
      httpsAgent: new Agent({ ca }),
      ...options,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
        ...options.headers,
      },
    });
    const answer = { status: response.status, body: response.data, headers: response.headers };
    checkAnswer(method, url, answer);
    return answer;
  }

  const expecting = (method) => async (url, data) => {
    const { status, body } = await call(method, url, data);
    if (status >= 300) throw new Error(`${method} ${url}: ${status} ${JSON.stringify(body)}`);
    return body;
  };

  const client = {
    token,
    call,
    ...Object.fromEntries(
      ['get', 'post', 'put', 'patch', 'delete'].map((name) => [name, expecting(name)]),
    ),
    /** Expects a refusal, and returns it with its status. */
    async refused(method, url, data) {
      const { status, body } = await call(method, url, data);
      if (status < 400 || status >= 500) throw new Error(`${method} ${url} answered ${status}`);
      return { status, ...body };
    },
    connect() {
      client.socket?.close();
      const socket = io(urlOf(), {
        transports: ['websocket'],
        auth: { token },
        reconnection: false,
        forceNew: true,
        ca,
        extraHeaders: headers,
      });
      client.socket = socket
        .onAny(checkEvent)
        .onAny((name, payload) => events.push({ name, payload }));
      return new Promise((resolve, reject) =>
        socket.on('connect', resolve).on('connect_error', reject),
      );
    },
    emit: (event, payload) => client.socket.timeout(60_000).emitWithAck(event, payload),
    received: (name) => events.filter((event) => event.name === name).map(({ payload }) => payload),
    /** The latest event of that name that matches, waiting for one if need be. */
    heard: (name, matches = () => true) =>
      vi.waitUntil(() => client.received(name).findLast(matches), { timeout: 30_000, interval: 5 }),
    /** A round trip on the socket, after which all that the server sent before has arrived. */
    caughtUp: () => client.emit('offer:response', {}),
  };
  return client;
}
