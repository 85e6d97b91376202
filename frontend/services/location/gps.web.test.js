import { SECOND } from '../../../common/rules.js';
import { askForAccess, readAccess, watch } from './gps.web';

let browser;

beforeEach(() => {
  browser = {};
  global.document = Object.assign(new EventTarget(), { hidden: false });
  global.navigator = {
    permissions: { query: async () => ({ state: 'prompt' }) },
    geolocation: {
      getCurrentPosition: (found) => found(),
      watchPosition(found, failed) {
        browser = { found, failed };
        return 7;
      },
      clearWatch: jest.fn(),
    },
  };
});

function watchFrom(speed) {
  const fixes = [];
  const stop = watch((batch) => fixes.push(...batch));
  browser.found({ coords: { latitude: 57.7, longitude: 11.95, heading: null, speed } });
  return { fixes, stop };
}

test('a parked position keeps coming although the browser is silent, until stopped', () => {
  const { fixes, stop } = watchFrom(null);
  jest.advanceTimersByTime(60 * SECOND);
  expect(fixes.at(-1)).toMatchObject({ lat: 57.7, heading: null, ts: Date.now() });

  const count = fixes.length;
  stop();
  jest.advanceTimersByTime(60 * SECOND);
  expect(fixes).toHaveLength(count);
  expect(navigator.geolocation.clearWatch).toHaveBeenCalledWith(7);
});

test('silence at speed is a tunnel, and is not passed off as standing still', () => {
  const { fixes } = watchFrom(14);
  jest.advanceTimersByTime(60 * SECOND);
  expect(fixes).toHaveLength(1);
});

test('a position is not repeated once the browser has lost it', () => {
  const { fixes } = watchFrom(0);
  browser.failed({ code: 2 });
  jest.advanceTimersByTime(60 * SECOND);
  expect(fixes).toHaveLength(1);
});

test('a hidden page repeats nothing, and asks the browser afresh on its return', () => {
  function setHidden(hidden) {
    document.hidden = hidden;
    document.dispatchEvent(new Event('visibilitychange'));
    jest.advanceTimersByTime(60 * SECOND);
  }
  const { fixes } = watchFrom(0);
  const firstWatch = browser;
  setHidden(true);
  setHidden(false);
  expect(fixes).toHaveLength(1);
  expect(browser).not.toBe(firstWatch);

  browser.found({ coords: { latitude: 57.8, longitude: 11.95, speed: 0 } });
  jest.advanceTimersByTime(10 * SECOND);
  expect(fixes.at(-1)).toMatchObject({ lat: 57.8, ts: Date.now() });
});

test('an answer for this visit only counts, although the browser still says "prompt"', async () => {
  expect(await readAccess()).toEqual({ permission: 'unknown' });
  await askForAccess();
  expect(await readAccess()).toEqual({ permission: 'granted' });
});
