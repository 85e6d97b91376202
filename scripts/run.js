// This runs before anything is installed, so it imports only Node’s own modules.
import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** The tools work offline and report to nobody. */
const QUIET_TOOLS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CHECKPOINT_DISABLE: '1' };

/** Announces a step and runs it, ending the script if it fails. Its output goes to standard error. */
export function run(title, [command, ...args], { cwd = '.', env, stdout = process.stderr } = {}) {
  console.error(`\n▸ ${title}`);
  const PATH = join(ROOT, 'node_modules', '.bin') + delimiter + process.env.PATH;
  const { status, error } = spawnSync(command, args, {
    cwd: join(ROOT, cwd),
    env: { ...process.env, ...QUIET_TOOLS, PATH, ...env },
    stdio: ['ignore', stdout, 'inherit'],
  });
  if (status === 0) return;
  console.error(`\n✗ Failed: ${title}${error ? ` (${error.message})` : ''}`);
  process.exit(status ?? 1);
}
