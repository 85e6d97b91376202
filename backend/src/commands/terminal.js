import { SingleBar } from 'cli-progress';
import { readSettings } from '../config/settings.js';

const EXIT_GRACE_MS = 1000;

/** Runs a command's work with the context open. */
export async function withContext(work, settings = readSettings(process.env)) {
  // Loading the server takes a while, which a command that is refused at once need not wait for.
  const { openContext } = await import('../context.js');
  const ctx = await openContext(settings);
  try {
    return await work(ctx);
  } finally {
    await ctx.close();
    // A processor module may hold a connection open, which must not keep the command from ending.
    setTimeout(() => process.exit(), EXIT_GRACE_MS).unref();
  }
}

/** Shows a bar from the first report on, so that an early refusal stands alone. */
export async function withProgress(work) {
  const bar = new SingleBar({
    format: '[{bar}] {percentage}% {step} ({duration_formatted})',
    noTTYOutput: true,
  });
  try {
    return await work(({ step, fraction }) => {
      if (!bar.isActive) bar.start(100, 0, { step });
      bar.update(Math.floor(fraction * 100), { step });
    });
  } finally {
    bar.stop();
  }
}

export const say = (...lines) =>
  console.log(lines.filter((line) => line || line === '').join('\n'));

export const contactOf = (user) => user.email ?? user.phone;
