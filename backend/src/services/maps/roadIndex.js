import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { areaBounds, areaContains, walkLine } from './geometry.js';
import { isDrivable } from './osm/roads.js';

const STEP_KM = 0.02;

const isTunnel = ({ tunnel = 'no', location }) =>
  !['no', 'building_passage'].includes(tunnel) || location === 'underground';

const readBytes = async (file) => new Uint8Array(await readFile(file)).buffer;

/** Answers "which road is here?" from spots every 20 m along every road that a car may use. */
export class RoadIndex {
  /** `spots` holds three numbers a spot: longitude, latitude and its road's index in `names`. */
  constructor(tree, spots, names) {
    Object.assign(this, { tree, spots, names });
  }

  static build(roads) {
    const drivable = roads.filter(({ tags }) => isDrivable(tags));
    const spots = [];
    drivable.forEach(({ line }, road) => {
      walkLine(line, STEP_KM, (lng, lat) => spots.push(lng, lat, road));
    });
    const tree = new KDBush(spots.length / 3, 64, Float32Array);
    for (let i = 0; i < spots.length; i += 3) tree.add(spots[i], spots[i + 1]);
    // Whoever stands above a tunnel is not in it, so it lends nothing its name.
    const names = drivable.map(({ tags }) => (isTunnel(tags) ? '' : (tags.name ?? '')));
    return new RoadIndex(tree.finish(), Float32Array.from(spots), names);
  }

  static async load(folder) {
    return new RoadIndex(
      KDBush.from(await readBytes(path.join(folder, 'road-tree.bin'))),
      new Float32Array(await readBytes(path.join(folder, 'road-spots.bin'))),
      JSON.parse(await readFile(path.join(folder, 'road-names.json'), 'utf8')),
    );
  }

  async save(folder) {
    await writeFile(path.join(folder, 'road-tree.bin'), new Uint8Array(this.tree.data));
    await writeFile(path.join(folder, 'road-spots.bin'), this.spots);
    await writeFile(path.join(folder, 'road-names.json'), JSON.stringify(this.names));
  }

  #spot(id) {
    const road = this.spots[3 * id + 2];
    return { lng: this.spots[3 * id], lat: this.spots[3 * id + 1], road, name: this.names[road] };
  }

  /** The nearest spot `{lat, lng, name}` of a road whose name passes; by default, any name. */
  nearest({ lat, lng }, metres, accepts = Boolean) {
    const passes = (id) => accepts(this.names[this.spots[3 * id + 2]]);
    const [id] = around(this.tree, lng, lat, 1, metres / 1000, passes);
    return id === undefined ? undefined : this.#spot(id);
  }

  /** Every road that has a name, as `{name, points}`. */
  namedRoads() {
    const roads = this.names.map((name) => ({ name, points: [] }));
    for (let id = 0; id < this.spots.length / 3; id++) {
      const { lat, lng, road, name } = this.#spot(id);
      if (name) roads[road].points.push({ lat, lng });
    }
    return roads.filter(({ name }) => name);
  }

  countIn(area) {
    const inside = new Set();
    for (const id of this.tree.range(...areaBounds(area))) {
      const spot = this.#spot(id);
      if (!inside.has(spot.road) && areaContains(area, spot)) inside.add(spot.road);
    }
    return inside.size;
  }
}
