import { SECOND } from '../../common/rules.js';
import { askForAccess, readAccess, watch } from './gps.web';

let browser;

beforeEach(() => {
  browser = {};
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

test('an answer for this visit only counts, although the browser still says "prompt"', async () => {
  expect(await readAccess()).toEqual({ permission: 'unknown' });
  await askForAccess();
  expect(await readAccess()).toEqual({ permission: 'granted' });
});
