import { isBayName } from '../osm/roads.js';

/** How far from its centre a settlement or district lends its name, in metres. */
export const LOCALITY_REACH = new Map(
  Object.entries({
    city: 12_000,
    town: 5000,
    village: 2500,
    suburb: 2000,
    quarter: 1000,
    hamlet: 700,
    neighbourhood: 500,
  }),
);

const PLACE_KEYS = (
  'amenity shop tourism leisure aeroway office craft healthcare historic club place ' +
  'public_transport man_made natural landuse building'
).split(' ');

const STATIONS = ['station', 'halt', 'tram_stop'];

const PROMINENT = new Set(
  (
    'aerodrome terminal station bus_station ferry_terminal hospital university stadium mall ' +
    'museum attraction theme_park zoo theatre townhall marketplace conference_centre square park'
  ).split(' '),
);

const STOPS = new Set(['bus_stop', 'tram_stop', 'platform', 'stop_position']);

const WORDING = new Map(
  Object.entries({
    aerodrome: 'Airport',
    atm: 'Cash machine',
    cafe: 'Café',
    doityourself: 'DIY shop',
    fuel: 'Fuel station',
    halt: 'Station',
    platform: 'Stop',
    stop_position: 'Stop',
    subway: 'Metro station',
    townhall: 'Town hall',
  }),
);

/** The type that a second line's first words stand for. */
export const typeOfCategory = (category) =>
  [...WORDING].find(([, wording]) => wording === category)?.[0] ??
  category.toLowerCase().replaceAll(' ', '_');

function typeOf(tags) {
  if (STATIONS.includes(tags.railway)) return tags.railway;
  if (tags.highway === 'bus_stop') return 'bus_stop';
  if (tags.highway === 'platform') return 'platform';
  if (tags.highway && tags.area === 'yes') return 'square';
  if ((tags.highway && !tags.tourism) || tags.man_made === 'tunnel') return undefined;
  const key = PLACE_KEYS.find((it) => tags[it] && tags[it] !== 'no');
  if (!key) return tags['addr:housenumber'] && 'address';
  return tags[key] === 'yes' || key === 'office' ? key : tags[key].split(';')[0];
}

// Tags whose values say more closely what a place is, and tags that say so by being there.
const REFINING_KEYS = [
  'amenity',
  'shop',
  'tourism',
  'healthcare',
  'station',
  'cuisine',
  'religion',
];
const VEHICLES = ['train', 'subway', 'light_rail', 'tram', 'bus', 'ferry'];

/** What a place is, in OpenStreetMap's values: ['station', 'subway'] or ['restaurant', 'pizza']. */
function typesOf(tags, type) {
  const isTrain =
    ['station', 'halt'].includes(tags.railway) && (tags.station ?? 'train') === 'train';
  const types = [
    type,
    ...REFINING_KEYS.flatMap((key) => tags[key]?.split(';') ?? []),
    ...VEHICLES.filter((vehicle) => tags[vehicle] === 'yes'),
    // Some maps have a metro's platforms but not the stations around them.
    ...(tags.subway === 'yes' ? ['station'] : []),
    ...(isTrain ? ['station', 'train'] : []),
  ];
  return [...new Set(types)].filter((it) => it !== 'yes' && it !== 'no');
}

const SOUGHT_BY_KIND = new Set(
  'pharmacy hospital atm fuel police post_office bank taxi bus_station ferry_terminal'.split(' '),
);

/** Whether people look for such a place even if the map gives it no name. */
export const isSoughtByKind = (tags) => SOUGHT_BY_KIND.has(tags.amenity);

/** What sort of place an element is, or undefined if it is nowhere to ride to. */
export function categoryOf(tags) {
  const type = typeOf(tags);
  if (!type || (STOPS.has(type) && isBayName(tags.name))) return undefined;
  const words = type.replaceAll('_', ' ');
  const kind = type === 'square' ? 'street' : 'place';
  return {
    kind: LOCALITY_REACH.has(type) ? 'locality' : kind,
    type,
    types: typesOf(tags, type),
    category:
      WORDING.get(tags.station === 'subway' && type === 'station' ? 'subway' : type) ??
      words.charAt(0).toUpperCase() + words.slice(1),
    prominent: (PROMINENT.has(type) && !tags.highway) || LOCALITY_REACH.has(tags.place),
    isStop: STOPS.has(type),
  };
}

const OTHER_NAMES = [
  'name:en',
  'alt_name',
  'short_name',
  'official_name',
  'loc_name',
  'int_name',
  'brand',
  'iata',
];
const MAX_ALIASES = 12;

/** Other names that people may type, translations included. */
export function aliasesOf(tags) {
  const translations = Object.keys(tags).filter((key) => /^name:[a-z]{2,3}(-\w+)?$/.test(key));
  const names = [...OTHER_NAMES, ...translations].flatMap((key) => tags[key]?.split(';') ?? []);
  return [...new Set(names)].filter((name) => name !== tags.name).slice(0, MAX_ALIASES);
}

// English, French and Maltese addresses start with the number; most others end with it.
const NUMBER_FIRST =
  /^(rue|avenue|boulevard|chemin|impasse|allée|place|quai|route|triq) |\b(street|road|avenue|lane|drive|court|circle|way|place|boulevard|terrace|close|square|crescent|highway|parkway|hill)\b/i;

/** By a whole map's streets, since a name such as "Broadway" does not give its language away. */
export const putsNumbersFirst = (streets) =>
  streets.filter((street) => NUMBER_FIRST.test(street)).length > streets.length / 2;
