import pTimeout from 'p-timeout';

/** Work that outlives its request. It is counted, so that a shutdown can wait for it. */
export function createBackground(log) {
  const running = new Set();

  function run(name, work) {
    const task = Promise.resolve()
      .then(work)
      .catch((err) => log.error({ err, task: name }, 'background work failed'))
      .finally(() => running.delete(task));
    running.add(task);
    return task;
  }

  return {
    run,
    /** Waits for the work, but no longer than given; it then goes on alone. */
    runAndWait: (name, work, milliseconds) =>
      pTimeout(run(name, work), { milliseconds, message: false }),
    /** Repeats the work, never overlapping itself. Returns the function that stops it. */
    every(name, milliseconds, work) {
      let task;
      const timer = setInterval(() => {
        task ??= run(name, work).finally(() => (task = undefined));
      }, milliseconds);
      return () => clearInterval(timer);
    },
    async idle() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
