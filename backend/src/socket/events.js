import { z } from 'zod';
import { EVENT } from '../../../common/events.js';
import { MINUTE } from '../../../common/rules.js';
import { SERVER_FAULT } from '../middleware/errors.js';
import { REQUESTS_PER_USER_MINUTE, tooMany } from '../middleware/guards.js';
import { Refusal, parseOrRefuse } from '../refusal.js';
import { ping } from '../routes/schemas.js';
import { answerOffer } from '../services/flows/rideActions/offers.js';

/** With `cumulative`, an acknowledgement also answers for those since the last that asked for none. */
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
const BEAT_MS = 20;
let beat = null;

/** Events take less CPU in lots than one by one, and nobody notices so short a wait. */
const nextBeat = () =>
  (beat ??= new Promise((resolve) => setTimeout(() => resolve((beat = null)), BEAT_MS)));

export function handleEvents(ctx, socket) {
  let windowEnd = 0;
  let messages = 0;

  function countMessage() {
    const now = ctx.clock.now();
    if (now >= windowEnd) [windowEnd, messages] = [now + MINUTE, 0];
    if (++messages > REQUESTS_PER_USER_MINUTE) throw tooMany();
  }

  for (const [event, { schema, handle, cumulative }] of Object.entries(HANDLERS)) {
    let unanswered = { answer: OK };
    socket.on(event, async (...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
      const run = unanswered;
      if (acknowledge) unanswered = { answer: OK };
      try {
        countMessage();
        await nextBeat();
        await handle(ctx, socket.data.userId, parseOrRefuse(schema, args[0]));
        acknowledge?.(run.answer);
      } catch (err) {
        if (!(err instanceof Refusal)) ctx.log.error({ err, event }, 'socket event failed');
        const answer = { ok: false, ...(err instanceof Refusal ? err.toJSON() : SERVER_FAULT) };
        // Sending an invalid one again would not help.
        if (cumulative && answer.code !== 'invalid') run.answer = answer;
        acknowledge?.(answer);
      }
    });
  }
}
