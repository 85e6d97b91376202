import { setImmediate as nextRound } from 'node:timers/promises';
import pLimit from 'p-limit';

// After a restart, every app reads its ride again and posts its backlog in the same few seconds.
// Run all at once, those requests would fill the database pool and the event loop, and sockets
// would time out before they were let in. So their handlers take turns.

/** So that the queues still move while connections never stop coming. */
const MAX_GIVEN_WAY_TO = 100;

/**
 * Node accepts one connection in each round of its event loop, so work in every round would keep
 * a crowd waiting outside. This settles after the first round in which nobody came.
 */
async function giveWayToConnections(server) {
  let came = 0;
  const count = () => came++;
  server.on('connection', count);
  // This ends the present round, which may be past its accepting.
  await nextRound();
  for (let before = -1; came > before && came < MAX_GIVEN_WAY_TO; await nextRound()) before = came;
  server.off('connection', count);
}

/** A handler also gets `arrivedAt`, so that the wait is not taken for a slow clock on the phone. */
function createQueue(atOnce) {
  const inTurn = pLimit(atOnce);
  return (handle) => (ctx, input, res) => {
    const arrivedAt = ctx.clock.now();
    return inTurn(async () => {
      await giveWayToConnections(ctx.realtime.io.httpServer);
      // An app that gave up while it waited will ask again, so its turn is skipped.
      return res.closed ? undefined : handle(ctx, { ...input, arrivedAt }, res);
    });
  };
}

/** With more at once, these reads finish sooner but keep pings and sockets waiting. */
export const inCatchUpQueue = createQueue(2);

/** A queue of their own, since a phone in a pocket has no other way to move its car. */
export const inPingQueue = createQueue(4);
