import { Workbox } from 'workbox-window';
import { wasTouched } from './firstTouch';
import { watchForeground } from './foreground';

/** A first visit leaves the connection to its first screen for this long. */
const FIRST_DOWNLOAD_AFTER_MS = 5000;
/** Every open tab holds this lock, so that they can be counted. */
const OPEN_TAB = 'open-tab';

async function isOnlyTab() {
  const { held } = await navigator.locks.query();
  return held.filter(({ name }) => name === OPEN_TAB).length === 1;
}

/**
 * Has the service worker keep the whole app in the browser. A new release is downloaded beside the
 * running one, and takes its place only while `isIdle()`, and before anyone has touched the page.
 * Otherwise it waits for the next start.
 */
export function followReleases(isIdle) {
  // Browsers offer both only over HTTPS and on localhost.
  if (__DEV__ || !navigator.serviceWorker || !navigator.locks) return;
  navigator.locks.request(OPEN_TAB, { mode: 'shared' }, () => new Promise(() => {}));

  const worker = new Workbox('/sw.js');
  worker.addEventListener('waiting', async () => {
    // The change deletes the old release's files, which another tab may still need.
    if (!(await isOnlyTab()) || !isIdle() || wasTouched()) return;
    worker.addEventListener('controlling', () => window.location.reload());
    worker.messageSkipWaiting();
  });

  // Without a connection this fails, and the app goes on as it is.
  const lookForRelease = () => worker.update().catch(() => {});
  async function register() {
    await worker.register();
    watchForeground(() => isIdle() && lookForRelease());
    if (isIdle()) lookForRelease();
  }

  const delay = navigator.serviceWorker.controller ? 0 : FIRST_DOWNLOAD_AFTER_MS;
  setTimeout(() => register().catch(console.warn), delay);
}
