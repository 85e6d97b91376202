import { act } from '@testing-library/react-native';

let listeners;
let answers;
let connections = 0;

/** Stands in for the app's one Socket.IO client. It connects when a test calls `accept()`. */
export const fakeSocket = {
  connected: false,
  active: false,

  /** Called by the mocked `io()`. */
  open(url, options) {
    listeners = [];
    return Object.assign(fakeSocket, { url, options, connected: false, active: true });
  },
  on(event, listener) {
    listeners.push({ event, listener });
    return fakeSocket;
  },
  off() {
    listeners = [];
    return fakeSocket;
  },
  connect() {
    fakeSocket.attempts += 1;
    return Object.assign(fakeSocket, { active: true });
  },
  disconnect() {
    const wasConnected = fakeSocket.connected;
    Object.assign(fakeSocket, { connected: false, active: false });
    if (wasConnected) deliver('disconnect', 'io client disconnect');
    return fakeSocket;
  },
  timeout: () => fakeSocket,
  emit(event, payload) {
    send(event, payload);
    return fakeSocket;
  },
  emitWithAck: async (event, payload) => send(event, payload),

  // The server's side.
  serverEmits: (event, payload) => act(async () => deliver(event, payload)),
  accept() {
    Object.assign(fakeSocket, { connected: true, id: `connection ${++connections}` });
    return fakeSocket.serverEmits('connect');
  },
  refuse(data) {
    fakeSocket.active = false;
    return fakeSocket.serverEmits('connect_error', { data });
  },
  /** The network is lost, or with `byServer` the server closes the socket. */
  drop({ byServer = false } = {}) {
    Object.assign(fakeSocket, { connected: false, active: !byServer });
    return fakeSocket.serverEmits('disconnect');
  },
  answer(event, reply) {
    answers[event] = reply;
  },
};

function send(event, payload) {
  fakeSocket.sent.push({ event, payload });
  return answers[event]?.(payload) ?? { ok: true };
}

function deliver(event, payload) {
  listeners.filter((entry) => entry.event === event).forEach(({ listener }) => listener(payload));
}

beforeEach(() => {
  listeners = [];
  answers = {};
  Object.assign(fakeSocket, {
    connected: false,
    active: false,
    attempts: 0,
    sent: [],
    sendBuffer: [],
  });
});
