import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEMO_AREA, writeDemoMap } from './demoMap.js';
import { LANDMARKS } from './landmarks.js';

const at = (label) => LANDMARKS.find((landmark) => landmark.label === label);

/** Where things happen in a demo town. */
export const GOTHENBURG_LAYOUT = {
  area: DEMO_AREA,
  /** Scripted riders travel between these. */
  landmarks: LANDMARKS,
  /** Where a browser that is elsewhere is put, and where the car of a user who drives starts. */
  riderStart: at('Järntorget'),
  driverStart: at('Götaplatsen'),
  /** Where each scripted driver waits. */
  stands: [
    'Ullevi',
    'Masthugg Church',
    'Chalmers University',
    'Backaplan',
    'Mariaplan',
    'Eriksberg Crane',
  ].map(at),
};

/** The demo's town, unless the user brings their own. */
export const GOTHENBURG = {
  name: 'Gothenburg',
  dataFolder: 'demo',
  coop: {
    name: 'Göteborg Ride Co-op',
    country: 'SE',
    currency: 'SEK',
    timezone: 'Europe/Stockholm',
    rates: { baseFare: 3500, perKm: 1400, perMin: 500, minFare: 6000, cancelFee: 4000 },
    area: DEMO_AREA,
  },
  /** Calls `work({ mapFile, reachKm })` while the town's extract is on disk. */
  async withExtract(work) {
    const folder = await mkdtemp(join(tmpdir(), 'coop-demo-'));
    try {
      const mapFile = join(folder, 'gothenburg.osm.pbf');
      await writeDemoMap(mapFile);
      return await work({ mapFile });
    } finally {
      await rm(folder, { recursive: true });
    }
  },
  findLayout: () => GOTHENBURG_LAYOUT,
};
