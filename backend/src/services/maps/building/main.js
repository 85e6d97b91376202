// The process that `buildInOwnProcess` starts. It leads a process group, with Valhalla's builder in it.
import { buildMap } from './buildMap.js';

// The command that started it was killed.
process.once('disconnect', () => process.kill(-process.pid, 'SIGKILL'));

process.once('message', (job) => {
  let last;
  function report(step, fraction) {
    const progress = { step, fraction: Math.floor(fraction * 100) / 100 };
    if (step !== last?.step || progress.fraction !== last.fraction) process.send({ progress });
    last = progress;
  }
  buildMap(job, report).then(
    () => process.send({ done: true }),
    ({ message, stack, ...fields }) => process.send({ failure: { message, stack, ...fields } }),
  );
});
