import { vi } from 'vitest';
import { createApiClient, untilConnected } from '../../src/apiClient.js';
import { checkAnswer, checkEvent } from './answers.js';

/** The API client, which here also checks all that it gets and remembers its socket's events. */
export function createClient(urlOf, token, connection) {
  const api = createApiClient(urlOf, token, { ...connection, onAnswer: checkAnswer });
  const events = [];

  const client = {
    ...api,
    /** Expects a refusal, and returns it with its status. */
    async refused(method, url, data) {
      const { status, body } = await api.call(method, url, data);
      if (status < 400 || status >= 500) throw new Error(`${method} ${url} answered ${status}`);
      return { status, ...body };
    },
    async connect() {
      client.socket?.close();
      client.socket = api.openSocket({ reconnection: false });
      client.socket.onAny(checkEvent).onAny((name, payload) => events.push({ name, payload }));
      await untilConnected(client.socket);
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
