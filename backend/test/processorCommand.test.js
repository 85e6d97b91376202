import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { startStandIn } from '../../examples/standIn/server.js';
import { freePort } from '../../scripts/postgres.js';
import { CARD_NUMBERS, submitPage } from './support/standInPages.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));
const source = (path) => JSON.stringify(new URL(`../src/${path}.js`, import.meta.url).href);

/** Runs the check in a folder like the one that `npm init` makes. */
function check(moduleText, name = 'bank.mjs') {
  const folder = mkdtempSync(join(tmpdir(), 'coop-processor-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'package.json'), '{ "type": "commonjs" }');
  writeFileSync(join(folder, name), moduleText);
  const options =
    '--country li --currency chf --token fake_ok --declined-token fake_declined'.split(' ');
  return spawnSync(process.execPath, [CLI, 'processor', 'check', name, ...options], {
    cwd: folder,
    encoding: 'utf8',
  });
}

test('processor check reports each clause of a module, and fails on a broken one', () => {
  const { status, stdout } = check(`
    import { createClock } from ${source('config/clock')};
    import { openDatabase } from ${source('config/database')};
    import { createFakeProcessor } from ${source('services/payments/fakeProcessor')};
    export default async () => {
      const { db } = await openDatabase({ inMemory: true });
      return { ...createFakeProcessor({ db, clock: createClock() }), serves: () => false };
    };`);
  expect(stdout).toContain('✓ captures no more than the hold');
  expect(stdout.match(/✗.*/g)).toEqual([
    '✗ serves the country and currency: serves must answer true',
  ]);
  expect(status).toBe(1);
});

test('a module that lacks methods is told which', () => {
  const { status, stderr } = check('export default { serves() {}, lookup() {} };');
  expect([status, stderr]).toEqual([
    1,
    expect.stringContaining('Check the module: bank.mjs lacks saveCard, removeCard, authorize'),
  ]);
});

test.each(['export default {};', "import 'node:crypto';"])(
  'a module that Node reads as CommonJS is told to take another name: %s',
  (moduleText) => {
    const { status, stderr } = check(moduleText, 'bank.js');
    expect([status, stderr]).toEqual([1, expect.stringContaining('Rename it to end in .mjs.')]);
  },
);

test('the example keeps every clause, with cards from its page and outcomes that come later', async () => {
  const port = await freePort();
  const standIn = await startStandIn({
    deliver: (message) =>
      fetch(`http://127.0.0.1:${port}`, { method: 'POST', ...message }).catch(() => {}),
    fault: (type) => type === 'capture' && 'later',
  });
  onTestFinished(standIn.stop);
  const example = fileURLToPath(new URL('../../examples/processor.js', import.meta.url));
  const options = `--country li --currency chf --webhook-port ${port}`.split(' ');
  const child = spawn(process.execPath, [CLI, 'processor', 'check', example, ...options], {
    env: { ...process.env, ...standIn.env },
  });
  const exit = once(child, 'exit');
  const verdicts = [];
  for await (const line of createInterface(child.stdout)) {
    const [, kind, url] = /^Enter .*(pays|declined|bank).* at (.*)/.exec(line) ?? [];
    if (url) await submitPage(url, { number: CARD_NUMBERS[kind] });
    else verdicts.push(line);
  }
  expect(verdicts.filter((line) => !line.startsWith('✓'))).toEqual([]);
  expect(verdicts).toContain('✓ reads the webhook of a charge');
  expect(await exit).toEqual([0, null]);
});
