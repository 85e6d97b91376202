import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../support/client.js';
import { COMMAND_FLAGS } from '../support/nodeFlags.js';
import { CLI } from '../support/operator.js';

test('the command prints one address once ready, runs once per folder and stops cleanly', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'coop-test-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  function launch() {
    const options = { cwd: folder, env: { DATA_DIR: 'data', PORT: 'overridden' } };
    const child = spawn(process.execPath, [...COMMAND_FLAGS, CLI, 'demo', '--port', '0'], options);
    onTestFinished(() => child.kill('SIGKILL'));
    return { child, stderr: text(child.stderr), exited: once(child, 'exit') };
  }

  const first = launch();
  const [output] = await Promise.race([once(first.child.stdout, 'data'), first.exited]);
  const addresses = String(output).match(/http:\S+/g);
  expect(addresses).toEqual([expect.stringMatching(/^http:\/\/127\.0\.0\.1:\d+$/)]);
  expect((await createClient(() => addresses[0]).get('/config')).demo.scripted).toBe(true);

  const second = launch();
  expect(await second.stderr).toMatch(/The demo is already running/);
  expect(await second.exited).toEqual([1, null]);

  first.child.kill('SIGINT');
  expect(await first.exited).toEqual([0, null]);
  expect(await first.stderr).toMatch(/100% Ready/);
});
