import { io } from 'socket.io-client';
import { closeSocket, emitWithAck, openSocket } from './socket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

/** Socket.IO's own client socket, over a connection that the test controls. */
function connect() {
  const { Socket } = jest.requireActual('socket.io-client');
  const wire = { heartbeatMissed: false, events: [] };
  const socket = new Socket(
    {
      engine: { _hasPingExpired: () => wire.heartbeatMissed },
      _packet: ({ data }) => data && wire.events.push(data),
      _destroy() {},
      setTimeoutFn: setTimeout,
      clearTimeoutFn: clearTimeout,
    },
    '/',
    {},
  );
  io.mockReturnValue(socket);
  openSocket({});
  socket.onconnect('first');
  return { socket, wire };
}

afterEach(closeSocket);

test('what is emitted past a missed heartbeat fails at once, and is never sent later', async () => {
  const { socket, wire } = connect();
  wire.heartbeatMissed = true;
  const answer = emitWithAck('ping', { ts: 1 });
  socket.onclose('ping timeout');

  wire.heartbeatMissed = false;
  socket.onconnect('second');
  emitWithAck('ping', { ts: 2 });
  expect(wire.events).toEqual([['ping', { ts: 2 }]]);
  expect(await answer).toMatchObject({ ok: false, code: 'offline' });
});
