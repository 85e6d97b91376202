import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import KDBush from 'kdbush';
import { around } from 'geokdbush';
import { metresBetween } from '../../../../../common/routeLine.js';
import { side, walkLine } from '../geometry.js';
import { stretchesOf } from '../osm/roads.js';

// A kerb on the other bank of a canal is near, but nobody can walk to it.

const FILE = 'barriers.bin';
const PIECE_KM = 0.1;

const isAtStreetLevel = ({ bridge = 'no', tunnel = 'no' }) => bridge === 'no' && tunnel === 'no';

const isBarrier = (tags) =>
  isAtStreetLevel(tags) &&
  (tags.highway === 'motorway' ||
    (tags.railway === 'rail' && !tags.service) ||
    ['river', 'canal'].includes(tags.waterway));

/** Saves rivers, canals, railways and motorways as short straight pieces, of four numbers each. */
export function writeBarriers(folder, { ways, nodes }) {
  const pieces = [];
  for (const way of ways.values()) {
    if (!isBarrier(way.tags)) continue;
    for (const refs of stretchesOf(way, nodes)) {
      let previous;
      walkLine(nodes.lineOf(refs), PIECE_KM, (...spot) => {
        if (previous) pieces.push(...previous, ...spot);
        previous = spot;
      });
    }
  }
  return writeFile(path.join(folder, FILE), Float32Array.from(pieces));
}

const cross = ([a, b], [c, d]) =>
  side(a, b, c) * side(a, b, d) < 0 && side(c, d, a) * side(c, d, b) < 0;

/** Returns `isBarred(from, to)`, for a straight walk. A map of format 5 knows no barriers. */
export async function readBarriers(folder) {
  const file = path.join(folder, FILE);
  const bytes = new Uint8Array(existsSync(file) ? await readFile(file) : 0);
  const pieces = new Float32Array(bytes.buffer);
  const tree = new KDBush(pieces.length / 4, 64, Float32Array);
  for (let i = 0; i < pieces.length; i += 4) tree.add(pieces[i], pieces[i + 1]);
  tree.finish();
  const piece = (id) => [0, 2].map((end) => pieces.subarray(4 * id + end, 4 * id + end + 2));

  return (from, to) => {
    const walk = [from, to].map(({ lat, lng }) => [lng, lat]);
    const km = metresBetween(from, to) / 1000 + PIECE_KM;
    return around(tree, from.lng, from.lat, Infinity, km).some((id) => cross(walk, piece(id)));
  };
}
