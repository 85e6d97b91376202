import { wordSet } from './words.js';

const POINTS = [
  'n north northern nord norra nordre norte noord pohjoinen',
  's south southern süd sud sur sul södra søndre zuid eteläinen',
  'e east eastern ost öst östra østre est este leste oost itäinen',
  'w west western väst västra vest vestre ouest oeste ovest läntinen',
  'ne northeast',
  'nw northwest',
  'se southeast',
  'sw southwest',
];
const POINT_OF = new Map(
  POINTS.flatMap((words, i) => [...wordSet(words)].map((word) => [word, 1 << i])),
);

/** A bit for the point of the compass that a word names, or 0. */
export const compassOf = (word) => POINT_OF.get(word) ?? 0;

export const compassOfAll = (words) => words.reduce((bits, word) => bits | compassOf(word), 0);

/** West Street and East Street are a letter or two apart, and often miles. */
export const pointElsewhere = (a, b) => a !== 0 && b !== 0 && (a & b) === 0;
