// Field numbers and size limits are those of OpenStreetMap's fileformat.proto.
import { open } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import { PbfReader } from 'pbf';
import { badMap } from './checkFile.js';
import { Block } from './decodeBlock.js';

const MAX_HEADER_BYTES = 2 ** 16;
const MAX_BLOCK_BYTES = 2 ** 25;
/** Blocks are inflated on other threads, this many ahead of the one in hand. */
const READ_AHEAD = 4;

const CUT_SHORT =
  'is cut short or damaged, which usually means that its download did not finish. Download it again.';
const OTHER_COMPRESSION =
  'is not compressed with zlib. Convert it: osmium cat map.osm.pbf -o converted.osm.pbf';

function readHeaderField(field, header, pbf) {
  if (field === 1) header.type = pbf.readString();
  else if (field === 3) header.size = pbf.readVarint();
}

function readBlobField(field, blob, pbf) {
  if (field === 1) blob.plain = pbf.readBytes();
  else if (field === 3) blob.deflated = pbf.readBytes();
}

async function readBytes(handle, start, size, limit) {
  if (size > limit) throw new RangeError('The part is larger than the format allows.');
  const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(size), 0, size, start);
  if (bytesRead < size) throw new RangeError('The file ends within a part.');
  return buffer;
}

/** Hops from header to header, so a download that was cut short is noticed at once. */
async function locateBlocks(handle) {
  const { size: fileSize } = await handle.stat();
  const locations = [];
  let at = 0;
  while (at < fileSize) {
    const headerSize = (await readBytes(handle, at, 4)).readUInt32BE();
    const header = await readBytes(handle, at + 4, headerSize, MAX_HEADER_BYTES);
    const { type, size } = new PbfReader(header).readFields(readHeaderField, {});
    const start = at + 4 + headerSize;
    if (type === 'OSMData') locations.push({ start, size });
    at = start + size;
  }
  if (at !== fileSize) throw new RangeError('The file ends within a block.');
  return locations;
}

async function loadBlock(handle, { start, size }) {
  const bytes = await readBytes(handle, start, size, MAX_BLOCK_BYTES);
  const { plain, deflated } = new PbfReader(bytes).readFields(readBlobField, {});
  if (!deflated) return plain && new Block(plain);
  const options = { chunkSize: 2 ** 18, maxOutputLength: MAX_BLOCK_BYTES };
  return new Block(await promisify(inflate)(deflated, options));
}

/**
 * Calls `work(scan)` with an .osm.pbf file open, which may be of any size and in any order.
 * `scan(type, visit, options)` streams its nodes, ways or relations past `visit`, as `Block` says.
 * It ends early once `until()` holds, and passes over the blocks that are known to lack the type.
 */
export async function readPbf(file, work) {
  const handle = await open(file);
  const explain = (error) => Promise.reject(error.syscall ? error : badMap(file, CUT_SHORT));

  async function scanBlocks(locations, type, visit, { onProgress, until } = {}) {
    const wanted = locations.filter(({ types }) => types?.has(type) ?? true);
    const loading = [];
    for (const [done, location] of wanted.entries()) {
      for (const ahead of wanted.slice(done + loading.length, done + READ_AHEAD)) {
        loading.push(loadBlock(handle, ahead));
        // Its failure is met when its turn comes.
        loading.at(-1).catch(() => {});
      }
      const block = await loading.shift().catch(explain);
      if (!block) throw badMap(file, OTHER_COMPRESSION);
      block.visitEach(type, visit);
      location.types = block.types;
      onProgress?.((done + 1) / wanted.length);
      if (until?.()) return;
    }
  }

  try {
    const locations = await locateBlocks(handle).catch(explain);
    return await work((...args) => scanBlocks(locations, ...args));
  } finally {
    await handle.close();
  }
}
