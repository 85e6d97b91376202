import { createClock } from '../../backend/src/config/clock.js';

/** The server's clock, which runs as usual but can be held. */
export function createHoldableClock() {
  let heldAt = null;
  let lost = 0;
  return {
    ...createClock(() => (heldAt ?? Date.now()) - lost),
    isHeld: () => heldAt !== null,
    hold: () => (heldAt = Date.now()),
    release() {
      lost += Date.now() - heldAt;
      heldAt = null;
    },
  };
}

/** One time for the server and for every browser that has joined it. */
export function shareTime({ ctx: { clock }, advance }) {
  const contexts = [];

  const set = (context, to = clock.now()) =>
    clock.isHeld() ? context.clock.setFixedTime(to) : context.clock.setSystemTime(to);
  const setAll = (to) => Promise.all(contexts.map((context) => set(context, to)));

  function hold() {
    clock.hold();
    return setAll();
  }

  return {
    join(context) {
      contexts.push(context);
      return set(context);
    },

    /** Moves the browsers first, since one that saw the server ahead would count the jump twice. */
    async pass(milliseconds) {
      await setAll(clock.now() + milliseconds);
      await advance(milliseconds);
    },

    /**
     * Nothing expires during `work`, however slow the machine, and only `pass` moves the time.
     * Toasts do not slide in or out meanwhile, so it is not for whole tests that tap near them.
     */
    async held(work) {
      if (clock.isHeld()) return work();
      try {
        // The browsers' clocks run on until they hear of the first hold. The second hold is later
        // than any time that they showed, so no clock goes backwards.
        await hold();
        await hold();
        return await work();
      } finally {
        clock.release();
        await setAll();
      }
    },
  };
}
