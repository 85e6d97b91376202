import { z } from 'zod';
import { EVENT } from '../../../common/events.js';
import { MINUTE } from '../../../common/rules.js';
import { SERVER_FAULT } from '../middleware/errors.js';
import { REQUESTS_PER_USER_MINUTE, tooMany } from '../middleware/guards.js';
import { Refusal, parseOrRefuse } from '../refusal.js';
import { ping } from '../routes/schemas.js';
import { answerOffer } from '../services/dispatch/answers.js';

const HANDLERS = {
  [EVENT.ping]: {
    schema: ping,
    handle: (ctx, userId, fix) => ctx.tracker.receive(userId, [fix]),
  },
  [EVENT.offerResponse]: {
    schema: z.object({ offerId: z.uuid(), accept: z.boolean() }),
    handle: answerOffer,
  },
};

export function handleEvents(ctx, socket) {
  let windowEnd = 0;
  let messages = 0;

  function countMessage() {
    const now = ctx.clock.now();
    if (now >= windowEnd) [windowEnd, messages] = [now + MINUTE, 0];
    if (++messages > REQUESTS_PER_USER_MINUTE) throw tooMany();
  }

  for (const [event, { schema, handle }] of Object.entries(HANDLERS)) {
    socket.on(event, async (...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
      try {
        countMessage();
        await handle(ctx, socket.data.userId, parseOrRefuse(schema, args[0]));
        acknowledge?.({ ok: true });
      } catch (err) {
        if (!(err instanceof Refusal)) ctx.log.error({ err, event }, 'socket event failed');
        acknowledge?.({ ok: false, ...(err instanceof Refusal ? err.toJSON() : SERVER_FAULT) });
      }
    });
  }
}
