import { inLatin, isNumber, wordsOf } from './words.js';

// A block or a building of a Russian house: "5 корп. 2" is "5к2".
const SHORT = { korpus: 'k', korp: 'k', stroenie: 's', str: 's' };
const MAX_RANGE = 20;

/** Equal for the spellings of one house number, given as words: "12 B" and "12b", "3/14" and "3-14". */
export const numberKeyOf = (words) =>
  words
    .map((word) => inLatin(word).toLowerCase())
    .map((word) => (Object.hasOwn(SHORT, word) ? SHORT[word] : word))
    .map((word, i, all) => (i > 0 && isNumber(word) && isNumber(all[i - 1]) ? `/${word}` : word))
    .join('');

/**
 * Sorts a street's houses for look-up. `byKey` has them by their whole numbers. `shared` has them
 * by the numbers that they also answer to, as 12–16 does to 14. `numbered` lists `{value, house}`.
 */
export function sortHouses(houses) {
  const [byKey, shared, numbered] = [new Map(), new Map(), []];
  const file = (map, key, house) => map.get(key)?.push(house) ?? map.set(key, [house]);
  // In Czechia and Slovakia a house has a register's number and then its number in the street.
  const isRegistered =
    houses.filter(({ number }) => /^\d{3,}\/\d/.test(number)).length > houses.length / 2;

  for (const house of houses) {
    const words = wordsOf(house.number);
    file(byKey, numberKeyOf(words), house);
    const [first, second] = words.filter(isNumber).map(Number);
    const isRange =
      /^\d+ ?[-–] ?\d+$/.test(house.number) && second > first && second - first <= MAX_RANGE;
    if (isRange) {
      const step = (second - first) % 2 === 0 ? 2 : 1;
      for (let value = first; value <= second; value += step) file(shared, `${value}`, house);
    } else if (isRegistered && second) {
      for (const part of [words.slice(0, 1), words.slice(1)])
        file(shared, numberKeyOf(part), house);
    }
    const value = (isRegistered && second) || first;
    if (value !== undefined) numbered.push({ value, house });
  }
  return { byKey, shared, numbered };
}
