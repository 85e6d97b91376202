import { iso31661, iso31662 } from 'iso-3166';
import { compassOf } from './compass.js';
import { keyOf, wordSet } from './words.js';

const LANGUAGES =
  'en de fr es pt it nl sv da nb fi is et lv lt pl cs sk hu ro el tr ru uk ja zh ar';
const EVERYDAY = wordSet(
  'uk holland county province region state district municipality kommun kommune län fylke россия рф',
);

function readRegions() {
  const countries = LANGUAGES.split(' ').flatMap((language) => {
    const names = new Intl.DisplayNames(language, { type: 'region' });
    return iso31661.map(({ alpha2 }) => names.of(alpha2));
  });
  const names = [
    ...countries,
    ...iso31661.flatMap(({ name, alpha2, alpha3 }) => [name, alpha2, alpha3]),
    // A name may come with others in brackets: "Västra Götalands län [SE-14]".
    ...iso31662.flatMap(({ name, code }) => [...name.split(/[[(;]/), code.slice(3)]),
  ];
  const keys = names.map(keyOf).filter((key) => /^\D{2,}$/.test(key) && key.length > 1);
  return new Set([...keys.filter((key) => key.length <= 2 || !compassOf(key)), ...EVERYDAY]);
}

let regions;

/** The keys of every country's and state's names and codes, which end a postal address. */
export const regionKeys = () => (regions ??= readRegions());
