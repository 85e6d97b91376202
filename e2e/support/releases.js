/* global document */
import { cp, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../../scripts/run.js';
import { test as base, expect } from './demo.js';

const HASH = /[0-9a-f]{32}/g;

/** As after a real build, every file has a new hash, and those with the old ones are gone. */
async function replaceRelease(folder) {
  const hashes = new Set((await readFile(join(folder, 'sw.js'), 'utf8')).match(HASH));
  const renew = (text) =>
    text.replace(HASH, (hash) => (hashes.has(hash) ? [...hash].reverse().join('') : hash));
  for (const name of await readdir(folder, { recursive: true })) {
    const file = join(folder, name);
    if (/\.(js|html)$/.test(name)) await writeFile(file, renew(await readFile(file, 'utf8')));
    await rename(file, renew(file));
  }
}

/** The demo serves a copy of the browser app, which `publishRelease()` replaces. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  async webAppDir({}, use) {
    const folder = await mkdtemp(join(tmpdir(), 'coop-release-'));
    const filter = (file) => !file.endsWith('.br');
    await cp(join(ROOT, 'frontend/dist'), folder, { recursive: true, filter });
    await use(folder);
    await rm(folder, { recursive: true });
  },
  publishRelease: ({ webAppDir }, use) => use(() => replaceRelease(webAppDir)),
});

/** Null while the page is reloading. */
export const releaseOf = (page) =>
  page.evaluate(() => document.querySelector('script[src*="/index-"]').src).catch(() => null);

export const untilKept = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** Has the browser look for a release, as it does now and then, and waits until it is downloaded. */
export async function downloadRelease(page) {
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect.poll(() => isReleaseWaiting(page)).toBe(true);
}

export const isReleaseWaiting = (page) =>
  page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));

/** Leaves only what the service worker keeps. */
export async function emptyBrowserCache(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
}

export async function reopen(page, url) {
  const context = page.context();
  await page.close();
  const reopened = await context.newPage();
  await reopened.goto(url);
  return reopened;
}
