// PGlite is WebAssembly. V8 optimises it on spare cores for seconds, as befits a server that will
// run for weeks, but the tests have no core to spare.

/** For a worker: only the busiest code is optimised, and garbage is collected less often. */
export const WORKER_FLAGS = ['--wasm-tiering-budget=50000000', '--max-semi-space-size=64'];

/** For a command, which ends before optimised code would pay. */
export const COMMAND_FLAGS = ['--liftoff-only'];
