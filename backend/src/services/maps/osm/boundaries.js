import { keyOf } from '../places/words.js';
import { hasWholeOutline, readOutlines } from './readOutlines.js';
import { readPbf } from './readPbf.js';
import { polygonsOf } from './shapes.js';

const NAME_KEY = /^(name(:[a-z]{2,3}(-\w+)?)?|(official|alt|short|int)_name)$/;

/** Every name that a boundary goes by. Where two languages are official, `name` holds both. */
const namesOf = (tags) =>
  Object.keys(tags)
    .filter((key) => NAME_KEY.test(key))
    .flatMap((key) => [tags[key], ...tags[key].split(/[;/]| - /)]);

const isBoundary = (tags) =>
  tags?.name && (tags.boundary || tags.place) && tags.type !== 'multilinestring';

/**
 * Looks in an extract for the boundaries of a name, or for the one of an id such as "relation/42".
 * Returns `{ matches: [{ id, tags, polygons }], otherNames }`. A boundary that the extract's edge
 * cuts through has no `polygons`.
 */
export const findBoundaries = (file, wanted, onProgress) =>
  readPbf(file, async (scan) => {
    const found = [];
    const otherNames = new Set();
    function consider(element) {
      if (!isBoundary(element.tags)) return;
      const id = `${element.type}/${element.id}`;
      const isWanted = [id, ...namesOf(element.tags)].map(keyOf).includes(keyOf(wanted));
      if (isWanted) found.push({ ...element, id });
      else otherNames.add(element.tags.name);
    }
    const between = (from, to) => (share) => onProgress(from + (to - from) * share);

    await scan(
      'relation',
      (id, members, readTags) => consider({ type: 'relation', id, members, tags: readTags() }),
      { onProgress: between(0, 0.3) },
    );
    // A small place, or an island, may be outlined by one closed way.
    if (found.length === 0) {
      const considerClosed = (id, refs, readTags) =>
        refs[0] === refs.at(-1) && consider({ type: 'way', id, refs, tags: readTags() });
      await scan('way', considerClosed, { onProgress: between(0.3, 0.5) });
    }
    if (found.length === 0) return { matches: [], otherNames: [...otherNames] };

    const outlines = await readOutlines(scan, found, between(0.5, 1));
    const matches = found.map((element) => {
      const polygons = hasWholeOutline(outlines, element) ? polygonsOf(outlines, element) : [];
      return { id: element.id, tags: element.tags, ...(polygons.length > 0 && { polygons }) };
    });
    return { matches, otherNames: [...otherNames] };
  });
