import { randomUUID } from 'node:crypto';
import { existsSync, rmSync } from 'node:fs';
import { readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { onExit } from 'signal-exit';
import { HOUR } from '../../../../common/rules.js';

const PREFIX = '.import-';
// Process ids repeat between containers, so only its age tells that a draft was left by kill -9.
const ABANDONED_MS = HOUR;
const REMOVE = { recursive: true, force: true };

async function removeAbandoned(parent) {
  for (const name of await readdir(parent)) {
    const draft = path.join(parent, name);
    const info = name.startsWith(PREFIX) && (await stat(draft).catch(() => undefined));
    if (info && Date.now() - info.mtimeMs > ABANDONED_MS) await rm(draft, REMOVE);
  }
}

/** A write that was already under way can land in the folder while it is being emptied. */
function removeNow(folder, triesLeft = 10) {
  try {
    rmSync(folder, REMOVE);
  } catch (error) {
    if (error.code !== 'ENOTEMPTY' || triesLeft === 0) throw error;
    removeNow(folder, triesLeft - 1);
  }
}

/**
 * Has `fill(draft, signal)` make a folder, which then appears under its name all at once or not at all.
 * The signal is for stopping child processes, when `fill` fails or the process is told to end.
 */
export async function createAtomically(folder, fill, { replace } = {}) {
  const parent = path.dirname(folder);
  if (existsSync(parent)) await removeAbandoned(parent);

  const draft = path.join(parent, `${PREFIX}${randomUUID()}`);
  const stop = new AbortController();
  function discard() {
    stop.abort();
    removeNow(draft);
  }
  const forgetExit = onExit(discard);
  try {
    await fill(draft, stop.signal);
    if (replace) await rm(folder, REMOVE);
    await rename(draft, folder).catch((error) => {
      // Another import of the same file finished first, with the same result.
      if (error.code !== 'ENOTEMPTY') throw error;
    });
  } finally {
    forgetExit();
    discard();
  }
}
