import { z } from 'zod';
import { EVENT } from '../../../common/events.js';
import { MINUTE } from '../../../common/rules.js';
import { SERVER_FAULT } from '../middleware/errors.js';
import { REQUESTS_PER_USER_MINUTE, tooMany } from '../middleware/guards.js';
import { Refusal, parseOrRefuse } from '../refusal.js';
import { ping } from '../routes/schemas.js';
import { answerOffer } from '../services/flows/rideActions/offers.js';

/**
 * With `cumulative`, an acknowledgement also answers for the earlier events that asked for none.
 * The app asks with one ping in three, because a stored batch is acknowledged all at once, and with
 * thousands of trips an answer to every ping would hold up the pings behind them.
 */
const HANDLERS = {
  [EVENT.ping]: {
    schema: ping,
    handle: (ctx, userId, fix) => ctx.tracker.receive(userId, [fix]),
    cumulative: true,
  },
  [EVENT.offerResponse]: {
    schema: z.object({ offerId: z.uuid(), accept: z.boolean() }),
    handle: answerOffer,
  },
};

const OK = { ok: true };

export function handleEvents(ctx, socket) {
  let windowEnd = 0;
  let messages = 0;

  function countMessage() {
    const now = ctx.clock.now();
    if (now >= windowEnd) [windowEnd, messages] = [now + MINUTE, 0];
    if (++messages > REQUESTS_PER_USER_MINUTE) throw tooMany();
  }

  for (const [event, { schema, handle, cumulative }] of Object.entries(HANDLERS)) {
    // The events since the last acknowledgement share one answer.
    let unanswered = { answer: OK };
    socket.on(event, async (...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
      const group = unanswered;
      if (acknowledge) unanswered = { answer: OK };
      try {
        countMessage();
        await handle(ctx, socket.data.userId, parseOrRefuse(schema, args[0]));
        acknowledge?.(group.answer);
      } catch (err) {
        if (!(err instanceof Refusal)) ctx.log.error({ err, event }, 'socket event failed');
        const answer = { ok: false, ...(err instanceof Refusal ? err.toJSON() : SERVER_FAULT) };
        // An invalid event does not fail its group, since sending it again would not help.
        if (cumulative && answer.code !== 'invalid') group.answer = answer;
        acknowledge?.(answer);
      }
    });
  }
}
