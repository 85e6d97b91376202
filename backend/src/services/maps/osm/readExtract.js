import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { badMap } from './checkFile.js';
import { NodeTable } from './nodeTable.js';

/** The parser throws from inside its stream callbacks, where nothing could catch it. */
class Parser extends OSMTransform {
  #guarded(work, done) {
    try {
      work();
    } catch (error) {
      done(Object.assign(error, { unreadable: true }));
    }
  }

  _transform(chunk, encoding, done) {
    this.#guarded(() => super._transform(chunk, encoding, done), done);
  }

  _flush(done) {
    this.#guarded(() => super._flush(done), done);
  }
}

const CUT_SHORT =
  'is cut short or damaged, which usually means that its download did not finish. Download it again.';
const OTHER_COMPRESSION =
  'is not compressed with zlib. Convert it: osmium cat map.osm.pbf -o converted.osm.pbf';

// Most of a city's ways, and of no use to us.
const isPlainBuilding = (tags) => tags?.building && !tags.name && !tags['addr:housenumber'];

/**
 * Reads an extract in any order: `nodes` holds every position, and the Maps `points` (nodes with
 * tags), `ways` and `relations` hold the elements by id.
 */
export async function readExtract(file, onBytes) {
  const extract = {
    nodes: new NodeTable(),
    points: new Map(),
    ways: new Map(),
    relations: new Map(),
  };
  const keep = (item) => {
    if (item.type === 'node') {
      extract.nodes.add(item);
      if (item.tags) extract.points.set(item.id, item);
    } else if (item.type === 'way') {
      if (!isPlainBuilding(item.tags)) extract.ways.set(item.id, { tags: {}, ...item });
    } else if (item.type === 'relation' && item.tags) {
      extract.relations.set(item.id, item);
    }
  };

  const bytes = createReadStream(file);
  const keepAll = async (batches) => {
    for await (const batch of batches) {
      batch.forEach(keep);
      onBytes?.(bytes.bytesRead);
    }
  };
  try {
    await pipeline(bytes, new Parser(), keepAll);
  } catch (error) {
    if (!error.unreadable) throw error;
    throw badMap(file, error.message.startsWith('inflating') ? OTHER_COMPRESSION : CUT_SHORT);
  }
  return extract;
}
