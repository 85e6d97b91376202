// Field numbers are those of OpenStreetMap's osmformat.proto. The parsers on npm make an object of
// every element, which takes ten times as long as deciding that it is not wanted.
import { PbfReader } from 'pbf';

export const ELEMENT_TYPES = ['node', 'way', 'relation'];
const NANODEGREES = 1e9;

function readRunningSums(pbf) {
  const values = pbf.readPackedSVarint();
  for (let i = 1; i < values.length; i++) values[i] += values[i - 1];
  return values;
}

function readBlockField(field, block, pbf) {
  if (field === 1) block.stringTable = pbf.readBytes();
  else if (field === 2) block.groups.push(pbf.readBytes());
  else if (field === 17) block.granularity = pbf.readVarint();
  else if (field === 19) block.latOffset = pbf.readVarint(true);
  else if (field === 20) block.lngOffset = pbf.readVarint(true);
}

function readDenseField(field, nodes, pbf) {
  if (field === 1) nodes.ids = readRunningSums(pbf);
  else if (field === 8) nodes.lats = readRunningSums(pbf);
  else if (field === 9) nodes.lngs = readRunningSums(pbf);
  else if (field === 10) nodes.keysAndValues = pbf.readPackedVarint();
}

function readTagField(field, element, pbf) {
  if (field === 2) element.keys = pbf.readPackedVarint();
  else if (field === 3) element.values = pbf.readPackedVarint();
}

function readNodeField(field, node, pbf) {
  if (field === 1) node.id = pbf.readSVarint();
  else if (field === 8) node.lat = pbf.readSVarint();
  else if (field === 9) node.lng = pbf.readSVarint();
  else readTagField(field, node, pbf);
}

function readWayField(field, way, pbf) {
  if (field === 1) way.id = pbf.readVarint(true);
  else if (field === 8) way.refs = readRunningSums(pbf);
  else readTagField(field, way, pbf);
}

function readRelationField(field, relation, pbf) {
  if (field === 1) relation.id = pbf.readVarint(true);
  else if (field === 8) relation.roles = pbf.readPackedVarint();
  else if (field === 9) relation.refs = readRunningSums(pbf);
  else if (field === 10) relation.types = pbf.readPackedVarint();
  else readTagField(field, relation, pbf);
}

const NONE = Object.freeze([]);
const blankElement = () => ({ id: 0, keys: NONE, values: NONE, refs: NONE });

/** One block of an extract: some thousands of elements, and the strings that they share. */
export class Block {
  stringTable = new Uint8Array();
  groups = [];
  granularity = 100;
  latOffset = 0;
  lngOffset = 0;
  /** The types of element in the block, known once any of them have been visited. */
  types = new Set();
  #strings;

  constructor(bytes) {
    new PbfReader(bytes).readFields(readBlockField, this);
  }

  #string(index) {
    this.#strings ??= new PbfReader(this.stringTable).readFields(
      (_, strings, pbf) => strings.push(pbf.readString()),
      [],
    );
    return this.#strings[index];
  }

  #tags({ keys, values }) {
    if (keys.length === 0) return undefined;
    const tags = {};
    keys.forEach((key, i) => (tags[this.#string(key)] = this.#string(values[i])));
    return tags;
  }

  #degrees = (offset, steps) => (offset + this.granularity * steps) / NANODEGREES;

  #visitDenseNodes({ ids, lats, lngs, keysAndValues }, visit) {
    // Each node's keys and values alternate, up to a 0.
    let [start, end] = [0, 0];
    const readTags = () => {
      if (start === end) return undefined;
      const tags = {};
      for (let at = start; at < end; at += 2) {
        tags[this.#string(keysAndValues[at])] = this.#string(keysAndValues[at + 1]);
      }
      return tags;
    };
    for (let i = 0; i < ids.length; i++, start = ++end) {
      while (end < keysAndValues.length && keysAndValues[end] !== 0) end += 2;
      const lng = this.#degrees(this.lngOffset, lngs[i]);
      visit(ids[i], lng, this.#degrees(this.latOffset, lats[i]), readTags);
    }
  }

  #visitNode(node, visit) {
    const lng = this.#degrees(this.lngOffset, node.lng);
    visit(node.id, lng, this.#degrees(this.latOffset, node.lat), () => this.#tags(node));
  }

  #visitRelation(relation, visit) {
    const members = relation.refs.map((ref, i) => ({
      type: ELEMENT_TYPES[relation.types[i]],
      ref,
      role: this.#string(relation.roles[i]),
    }));
    visit(relation.id, members, () => this.#tags(relation));
  }

  /**
   * Calls `visit(id, lng, lat, readTags)` for nodes, `visit(id, refs, readTags)` for ways, or
   * `visit(id, members, readTags)` for relations. `readTags` works only during that call.
   */
  visitEach(type, visit) {
    const readGroupField = (field, _, pbf) => {
      // Fields 1 and 2 are plain and dense nodes, 3 is ways and 4 is relations.
      const typeHere = ELEMENT_TYPES[Math.max(0, field - 2)];
      this.types.add(typeHere);
      if (typeHere !== type) return;
      if (field === 1) {
        this.#visitNode(pbf.readMessage(readNodeField, blankElement()), visit);
      } else if (field === 2) {
        const nodes = { ids: NONE, lats: NONE, lngs: NONE, keysAndValues: NONE };
        this.#visitDenseNodes(pbf.readMessage(readDenseField, nodes), visit);
      } else if (field === 3) {
        const way = pbf.readMessage(readWayField, blankElement());
        visit(way.id, way.refs, () => this.#tags(way));
      } else {
        this.#visitRelation(pbf.readMessage(readRelationField, blankElement()), visit);
      }
    };
    for (const group of this.groups) new PbfReader(group).readFields(readGroupField);
  }
}
