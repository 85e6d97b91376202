// What is slow to make is made once, kept in .cache/, and copied into each test's data folder.
import { cpSync, existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { hashOfSources } from '../../../scripts/build.js';
import { ROOT } from '../../../scripts/run.js';
import { openDatabase } from '../../src/config/database.js';
import { writeDemoMap } from '../../src/seeds/demoMap.js';
import { GOTHENBURG } from '../../src/seeds/gothenburg.js';
import { createAtomically } from '../../src/services/maps/atomicFolder.js';
import { importMap } from '../../src/services/maps/index.js';
import { writeTinyTown } from './tinyTown.js';

const CACHE = join(ROOT, '.cache', 'test-templates');
const EXTRACT = 'extract.osm.pbf';
const SERVER_CODE = ['backend/src', 'common'];

/** The folder that `make(dataDir)` has filled. It is made anew when `sources` change. */
async function folderOf({ name, sources, make }) {
  const [versions, version] = [join(CACHE, name), hashOfSources(sources)];
  if (!existsSync(join(versions, version))) {
    await createAtomically(join(versions, version), (draft) => {
      mkdirSync(draft, { recursive: true });
      return make(draft);
    });
    // A name with a dot is a draft that another worker is still filling.
    readdirSync(versions)
      .filter((other) => other !== version && !other.startsWith('.'))
      .forEach((old) => rmSync(join(versions, old), { recursive: true, force: true }));
  }
  return join(versions, version);
}

async function copyTemplate(template, dataDir) {
  const { part } = template;
  cpSync(join(await folderOf(template), part), join(dataDir, part), { recursive: true });
}

const DATABASE = {
  name: 'database',
  sources: ['backend/prisma/migrations', 'backend/src/config', 'backend/test/support/templates.js'],
  part: 'database',
  async make(dataDir) {
    const { bareDb, close } = await openDatabase({ dataDir });
    // These are used only by CREATE DATABASE, and hold over half of the files.
    for (const unused of ['template0', 'template1']) {
      await bareDb.exec(`ALTER DATABASE ${unused} IS_TEMPLATE false`);
      await bareDb.exec(`DROP DATABASE ${unused}`);
    }
    await close();
  },
};

const importedMap = (name, sources, write) => ({
  name,
  sources,
  part: 'maps',
  async make(dataDir) {
    const file = join(dataDir, EXTRACT);
    await write(file);
    await importMap({ file, mapsDir: join(dataDir, 'maps') });
  },
});
const TINY_TOWN = importedMap(
  'tiny-town',
  [...SERVER_CODE, 'backend/test/support/tinyTown.js'],
  writeTinyTown,
);
const DEMO_TOWN = importedMap('demo-town', SERVER_CODE, writeDemoMap);

/** An embedded database that is migrated and empty. */
export const copyDatabase = (dataDir) => copyTemplate(DATABASE, dataDir);

/** The demo finds its map already imported. */
export const copyDemoTown = (dataDir) => copyTemplate(DEMO_TOWN, dataDir);

/** The demo's town, which finds its extract already written. */
export const READY_GOTHENBURG = {
  ...GOTHENBURG,
  withExtract: async (work) => work({ mapFile: join(await folderOf(DEMO_TOWN), EXTRACT) }),
};

/** Returns the map's id. */
export async function copyTinyTown(dataDir) {
  await copyTemplate(TINY_TOWN, dataDir);
  return readdirSync(join(dataDir, 'maps'))[0];
}
