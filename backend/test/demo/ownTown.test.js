import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { MINUTE } from '../../../common/rules.js';
import { ownTown } from '../../src/seeds/ownTown.js';
import { tripNear } from '../../src/seeds/scripted/trips.js';
import { areaContains } from '../../src/services/coops/area.js';
import { TOWN, writeTinyTown } from '../support/tinyTown.js';
import { skipTo, useDemo } from './support.js';

const scratch = await mkdtemp(join(tmpdir(), 'coop-test-'));
afterAll(() => rm(scratch, { recursive: true }));
const mapFile = join(scratch, 'town.osm.pbf');
await writeTinyTown(mapFile, ({ addNode, addWay }) => {
  addWay([TOWN.at(3000, 6000), TOWN.at(3300, 6000)], { highway: 'residential' });
  addNode(TOWN.at(3100, 6010), { name: 'Island Museum', tourism: 'museum' });
});
const area = TOWN.area(0, 0, 12_000, 7000);
const definition = ownTown({ name: 'Tiny Town', area, mapFile });
const town = useDemo({ town: definition });

test('it keeps its data apart from Gothenburg’s, and offers a place in its own area', async () => {
  const { demo } = await town.client().get('/config');
  expect(demo.town).toBe('Tiny Town');
  expect(areaContains(area, demo.place)).toBe(true);
  expect(town.ctx.settings.dataDir).toMatch(/demo-towns/);
  expect(await readdir(join(town.folder, 'demo'))).not.toContain('lock');
});

test('a scripted member drives a rider through it', async () => {
  const [station, hall] = TOWN.places.map(({ label, lat, lng }) => ({ label, lat, lng }));
  const rider = await town.request(station, hall);
  expect(await skipTo(rider, 'completed')).toMatchObject({
    currency: 'EUR',
    paymentStatus: 'captured',
  });
  rider.socket.close();
  await town.advance(MINUTE);
});

test('scripted riders ask only for trips that can be driven', async () => {
  const [coop] = await town.ctx.coops.all();
  const { landmarks } = await definition.findLayout(town.ctx, coop);
  expect(landmarks.map(({ label }) => label)).not.toContain('Island Museum');
  const rider = await town.signIn('rider@example.org');
  for (const [turn, car] of landmarks.slice(0, 10).entries()) {
    expect((await rider.post('/quote', tripNear(landmarks, car, turn))).km).toBeLessThan(8);
  }
  const [a, b] = landmarks;
  expect(tripNear([a, b], a, 3)).toEqual({ pickup: b, drop: a });
});
