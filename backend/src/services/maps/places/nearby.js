import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

/** Great-circle, so it also holds for a rider who searches from another country. */
export const metresApart = (a, b) => 1000 * distance(a.lng, a.lat, b.lng, b.lat);

/** Returns a function that lists the items within some metres of a point, nearest first. */
export function indexByPosition(items) {
  const tree = new KDBush(items.length);
  for (const { lat, lng } of items) tree.add(lng, lat);
  tree.finish();
  return ({ lat, lng }, metres, { limit = Infinity, accepts = () => true } = {}) =>
    around(tree, lng, lat, limit, metres / 1000, (id) => accepts(items[id])).map((id) => items[id]);
}

/** Two branches of a shop, or two pins on one street, share a label but are two places. */
export const isSamePlace = (a, b) => a.label === b.label && metresApart(a, b) < 50;
