import pLimit from 'p-limit';

// After a restart, every app reads its ride again and posts its backlog in the same few seconds.
// Run all at once, those requests would fill the database pool and the event loop, and sockets
// would time out before they were let in. So their handlers take turns.

function createQueue(atOnce) {
  const inTurn = pLimit(atOnce);
  // An app that gave up while it waited will ask again, so its turn is skipped.
  return (handle) => (ctx, input, res) =>
    inTurn(() => (res.closed ? undefined : handle(ctx, input, res)));
}

/** With more at once, these reads finish sooner but keep sockets waiting to be accepted. */
export const inCatchUpQueue = createQueue(2);

/** A queue of their own, since a phone in a pocket has no other way to move its car. */
export const inPingQueue = createQueue(4);
