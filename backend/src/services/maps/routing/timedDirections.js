// Valhalla obeys a road's timed closure only if it holds in both directions. So a road that is
// one-way at some hours, or closed in one direction, is given to it as a road for each direction.

const VEHICLES = ['motorcar', 'motor_vehicle', 'vehicle', 'access'];
const CLAUSE = /([^\s@;]+)\s*@\s*(?:\(([^)]*)\)|([^;]+))/g;

/** The `oneway` values that allow only this direction, and only the other. */
const DIRECTIONS = [
  { name: 'forward', oneway: 'yes', against: '-1' },
  { name: 'backward', oneway: '-1', against: 'yes' },
];

/** The hours at which a conditional tag, such as "yes @ (07:00-09:00)", has this value. */
const hoursOf = (conditional = '', value) =>
  [...conditional.matchAll(CLAUSE)]
    .filter(([, given]) => given === value)
    .map(([, , bracketed, bare]) => bracketed ?? bare);

const closedHours = (tags, { name, against }) => [
  ...hoursOf(tags['oneway:conditional'], against),
  ...VEHICLES.flatMap((vehicle) => hoursOf(tags[`${vehicle}:${name}:conditional`], 'no')),
];

function usualOneway({ oneway, junction, highway }) {
  const isImplied = ['roundabout', 'circular'].includes(junction) || highway === 'motorway';
  return oneway ?? (isImplied ? 'yes' : 'no');
}

function tagsFor(tags, direction) {
  const hours = closedHours(tags, direction);
  // Either key closes the road to cars, and one may be taken by a closure of both directions.
  const key = tags['motorcar:conditional'] ? 'motor_vehicle:conditional' : 'motorcar:conditional';
  const closure = hours.length > 0 && { [key]: `no @ (${hours.join('; ')})` };
  return { ...tags, oneway: direction.oneway, ...closure };
}

/** The tags of the one or two roads that stand for a road with these tags. */
export function byDirection(tags) {
  const isTimed =
    Object.keys(tags).some((key) => key.endsWith(':conditional')) &&
    DIRECTIONS.some((direction) => closedHours(tags, direction).length > 0);
  const oneway = usualOneway(tags);
  // Other values, such as "reversible", are left to Valhalla, which avoids such roads.
  if (!isTimed || !['no', 'yes', '-1'].includes(oneway)) return [tags];
  return DIRECTIONS.filter(({ against }) => against !== oneway).map((it) => tagsFor(tags, it));
}
