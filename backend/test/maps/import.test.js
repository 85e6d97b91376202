import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { importMap, openMap } from '../../src/services/maps/index.js';
import { createDraft } from '../../src/services/maps/osm/draft.js';
import { writePbf } from '../../src/services/maps/osm/writePbf.js';
import { TOWN, writeTinyTown } from '../support/tinyTown.js';
import { useScratch } from './scratch.js';

const { newPath, mapFrom } = await useScratch();
const file = newPath('.osm.pbf');
await writeTinyTown(file);
const townBytes = await readFile(file);
const kmAcross = async (map) => (await map.route(TOWN.at(1000, 1000), TOWN.at(6000, 1000))).km;

describe('an import', () => {
  test('says what it found, reports rising progress, and is reused for the same contents', async () => {
    const mapsDir = newPath();
    const fractions = [];
    const first = await importMap({
      file,
      mapsDir,
      onProgress: (it) => fractions.push(it.fraction),
    });
    expect(first).toMatchObject({
      reused: false,
      summary: { roads: 98, places: 5, streets: 98, addresses: 20 },
    });
    expect(fractions).toEqual(fractions.toSorted());
    expect(fractions.at(-1)).toBe(1);

    const copy = newPath();
    await writeFile(copy, townBytes);
    expect(await importMap({ file: copy, mapsDir })).toEqual({ ...first, reused: true });
  });

  test('can run twice at once, and its folder can be moved', async () => {
    const [mapsDir, moved] = [newPath(), newPath()];
    const [{ id }] = await Promise.all([
      importMap({ file, mapsDir }),
      importMap({ file, mapsDir }),
    ]);
    expect(await readdir(mapsDir)).toEqual([id]);
    await rename(mapsDir, moved);
    const map = await openMap(moved, id);
    expect(await kmAcross(map)).toBeCloseTo(5, 1);
    expect(await map.search('town hall')).toMatchObject([{ label: 'Town Hall' }]);
  });

  test('takes an unsorted file', async () => {
    const map = await mapFrom((unsorted) =>
      writeTinyTown(unsorted, ({ nodes, ways }) => [nodes, ways].map((list) => list.reverse())),
    );
    expect(await kmAcross(map)).toBeCloseTo(5, 1);
  });

  test('does not join up a road whose middle was cut off the extract', async () => {
    const draft = createDraft();
    const points = [0, 1000, 2000, 3000, 4000].map((east) => TOWN.at(east, 0));
    draft.addWay(points, { highway: 'primary' });
    draft.nodes.splice(2, 1);
    const map = await mapFrom((cut) => writePbf(cut, draft));
    expect((await map.route(points[0], points[1])).km).toBeCloseTo(1, 1);
    await expect(map.route(points[0], points[4])).rejects.toMatchObject({ code: 'no_route' });
  });
});

describe('a bad file is refused with cause and remedy, and nothing is made', () => {
  const containing = (bytes) => (bad) => writeFile(bad, bytes);
  const damaged = Buffer.from(townBytes).fill(7, 200, 400);

  test.each([
    ['missing', () => {}, /does not exist\. Give the path/],
    ['a folder', (bad) => mkdir(bad), /is a folder/],
    ['empty', containing(''), /is empty\. Download/],
    ['cut in its header', containing(townBytes.subarray(0, 20)), /cut short.*Download it again/],
    ['cut in half', containing(townBytes.subarray(0, townBytes.length / 2)), /cut short/],
    ['one byte short', containing(townBytes.subarray(0, -1)), /cut short/],
    ['damaged', containing(damaged), /damaged/],
    ['XML', containing('<?xml version="1.0"?><osm/>'), /is XML.*osmium cat/],
    ['gzip', containing(gzipSync('<osm/>')), /gzip.*osmium cat/],
    ['bzip2', containing('BZh91AY&SY'), /bzip2.*osmium cat/],
    ['a zip', containing('PK\x03\x04'), /zip archive/],
    ['an error page', containing('<!DOCTYPE html><title>404</title>'), /web page/],
    ['the area file', containing(JSON.stringify(TOWN.area(0, 0, 9, 9))), /GeoJSON is for the area/],
    ['anything else', containing('hello'), /not an OpenStreetMap PBF/],
    ['without roads', (bad) => writeTinyTown(bad, ({ ways }) => ways.splice(0)), /no roads/],
  ])('%s', async (_, write, message) => {
    const [bad, mapsDir] = [newPath('.osm.pbf'), newPath()];
    await write(bad);
    await expect(importMap({ file: bad, mapsDir })).rejects.toMatchObject({
      code: 'bad_map',
      message: expect.stringMatching(message),
    });
    expect(existsSync(mapsDir)).toBe(false);
  });
});

describe('an import that stops half way', () => {
  async function interrupt(mapsDir, signal) {
    const maps = new URL('../../src/services/maps/index.js', import.meta.url);
    const script = `
      const { importMap } = await import('${maps}');
      const onProgress = ({ step }) => step === 'Indexing places' && process.kill(process.pid, '${signal}');
      await importMap({ ...${JSON.stringify({ file, mapsDir })}, onProgress });`;
    const child = spawn(process.execPath, ['--input-type=module', '-e', script]);
    expect(await once(child, 'exit')).toEqual([null, signal]);
  }

  test('leaves nothing after a failure', async () => {
    const mapsDir = newPath();
    const onProgress = ({ step }) => {
      if (step === 'Drawing the map') throw new Error('disk full');
    };
    await expect(importMap({ file, mapsDir, onProgress })).rejects.toThrow('disk full');
    expect(await readdir(mapsDir)).toEqual([]);
  });

  test.each(['SIGINT', 'SIGTERM'])('leaves nothing after %s', async (signal) => {
    const mapsDir = newPath();
    await interrupt(mapsDir, signal);
    expect(await readdir(mapsDir)).toEqual([]);
  });

  test('is not taken for a map after kill -9, and a later import clears it away', async () => {
    const mapsDir = newPath();
    const [abandoned, running] = ['.import-old', '.import-new'];
    for (const name of [abandoned, running])
      await mkdir(path.join(mapsDir, name), { recursive: true });
    await utimes(path.join(mapsDir, abandoned), 0, 0);
    const { id, reused } = await importMap({ file, mapsDir });
    expect(reused).toBe(false);
    expect((await readdir(mapsDir)).sort()).toEqual([running, id]);
  });
});
