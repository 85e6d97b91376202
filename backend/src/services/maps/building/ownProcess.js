import { fork } from 'node:child_process';
import { on } from 'node:events';
import { Refusal } from '../../../refusal.js';

const MAIN = new URL('main.js', import.meta.url);

const asError = (fields) =>
  fields.status
    ? new Refusal(fields.status, fields.code, fields.message, fields.details)
    : Object.assign(new Error(fields.message), fields);

function explainEnd(signal, { reachKm }, complaints) {
  // V8 aborts when its heap is full, and the system kills when the machine's memory is.
  if (!['SIGABRT', 'SIGKILL', 'SIGTRAP'].includes(signal)) return new Error(complaints);
  const message =
    'The import ran out of memory, and nothing was changed. Close other programs, or keep less ' +
    `of the map: --reach ${Math.floor(reachKm / 2)}`;
  return new Refusal(422, 'import_failed', message);
}

function killGroup({ pid }) {
  try {
    process.kill(-pid, 'SIGKILL');
  } catch (error) {
    // It has ended already, which macOS may report as EPERM.
    if (!['ESRCH', 'EPERM'].includes(error.code)) throw error;
  }
}

/**
 * Runs `buildMap(job)` in a process of its own, until it ends or the signal aborts. The command then
 * stays free to show progress and heed Ctrl+C, and outlives a build that runs out of memory.
 */
export async function buildInOwnProcess(job, onProgress, signal) {
  const child = fork(MAIN, {
    // Left to itself, V8 lets the heap grow to four times what is in use before collecting it.
    execArgv: [`--max-old-space-size=${job.heapMb}`, '--heap-growing-percent=30'],
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    detached: true,
  });
  signal.addEventListener('abort', () => killGroup(child));
  let complaints = '';
  child.stderr.on('data', (text) => (complaints += text));
  child.send(job);

  for await (const [{ progress, failure, done }] of on(child, 'message', { close: ['close'] })) {
    if (done) return;
    if (failure) throw asError(failure);
    onProgress(progress);
  }
  throw explainEnd(child.signalCode, job, complaints);
}
