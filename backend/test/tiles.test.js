import { once } from 'node:events';
import { get } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { changeMap } from '../src/services/coops/upkeep.js';
import { TOWN, writeTinyTown } from './support/tinyTown.js';
import { useWorld } from './support/world.js';

const world = useWorld();

async function fetchTile(headers) {
  const [answer] = await once(
    get(`${world.server.url}/tiles/12/2156/1438`, { headers }),
    'response',
  );
  return { status: answer.statusCode, headers: answer.headers, bytes: await buffer(answer) };
}

test('a tile is compressed for a browser, and plain for a client that does not ask', async () => {
  const [plain, packed] = [await fetchTile(), await fetchTile({ 'Accept-Encoding': 'gzip' })];
  expect(packed.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'Accept-Encoding' });
  expect(gunzipSync(packed.bytes)).toEqual(plain.bytes);
  expect(packed.bytes.length).toBeLessThan(plain.bytes.length / 2);
});

test('a browser may keep a tile until the map changes', async () => {
  const kept = { 'If-None-Match': (await fetchTile()).headers.etag };
  expect(await fetchTile(kept)).toMatchObject({ status: 304, bytes: { length: 0 } });

  const mapFile = join(world.settings.dataDir, 'newer.osm.pbf');
  await writeTinyTown(mapFile, ({ addWay }) =>
    addWay(TOWN.corners(0, 0, 99, 99), { leisure: 'park' }),
  );
  await changeMap(world.ctx, world.coop, { mapFile });
  expect((await fetchTile(kept)).status).toBe(200);
});
