import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { ELEMENT_TYPES } from './decodeBlock.js';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
const BLOCK_SIZE = 8000;

const deltas = (values) => values.map((value, i) => value - (values[i - 1] ?? 0));
const fixedPoint = (degrees) => Math.round(degrees * 1e7);

function encode(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function frame(type, content) {
  const blob = encode((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content, { level: 1 }));
  });
  const header = encode((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function writeNodes(group, nodes, stringId) {
  group.writeMessage(2, (_, pbf) => {
    pbf.writePackedSVarint(1, deltas(nodes.map((node) => node.id)));
    pbf.writePackedSVarint(8, deltas(nodes.map((node) => fixedPoint(node.lat))));
    pbf.writePackedSVarint(9, deltas(nodes.map((node) => fixedPoint(node.lng))));
    pbf.writePackedVarint(
      10,
      nodes.flatMap(({ tags }) => (tags ? [...Object.entries(tags).flat().map(stringId), 0] : 0)),
    );
  });
}

function writeIdAndTags(pbf, { id, tags = {} }, stringId) {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(stringId));
  pbf.writePackedVarint(3, Object.values(tags).map(stringId));
}

function writeWays(group, ways, stringId) {
  for (const way of ways) {
    group.writeMessage(3, (_, pbf) => {
      writeIdAndTags(pbf, way, stringId);
      pbf.writePackedSVarint(8, deltas(way.refs));
    });
  }
}

function writeRelations(group, relations, stringId) {
  for (const relation of relations) {
    const roles = relation.members.map(({ role }) => stringId(role));
    const types = relation.members.map(({ type }) => ELEMENT_TYPES.indexOf(type));
    group.writeMessage(4, (_, pbf) => {
      writeIdAndTags(pbf, relation, stringId);
      pbf.writePackedVarint(8, roles);
      pbf.writePackedSVarint(9, deltas(relation.members.map(({ ref }) => ref)));
      pbf.writePackedVarint(10, types);
    });
  }
}

function* batchesOf(items) {
  let batch = [];
  for (const item of items) {
    if (batch.push(item) < BLOCK_SIZE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

function* blocks(items, writeGroup) {
  for (const batch of batchesOf(items)) {
    // String 0 is the format's separator, so not even an empty string may use it.
    const strings = new Map();
    const stringId = (text) => strings.get(text) ?? strings.set(text, strings.size + 1).size;
    const group = encode((pbf) => writeGroup(pbf, batch, stringId));
    const table = encode((pbf) => {
      for (const text of ['', ...strings.keys()]) pbf.writeStringField(1, text);
    });
    const block = encode((pbf) => {
      pbf.writeBytesField(1, table);
      pbf.writeBytesField(2, group);
    });
    yield frame('OSMData', block);
  }
}

/**
 * Writes an .osm.pbf file, in the order given, from nodes `{id, lat, lng, tags?}`, ways
 * `{id, refs, tags?}` and relations `{id, members: [{type, ref, role}], tags}`. Each list may
 * be a generator.
 */
export function writePbf(file, { nodes, ways, relations = [] }) {
  const header = encode((pbf) => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
  });
  function* frames() {
    yield frame('OSMHeader', header);
    yield* blocks(nodes, writeNodes);
    yield* blocks(ways, writeWays);
    yield* blocks(relations, writeRelations);
  }
  return writeFile(file, frames());
}
