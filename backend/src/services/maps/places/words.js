import anyAscii from 'any-ascii';

// Accents of Latin, Greek and Cyrillic, and the optional vowels of Hebrew and Arabic. The marks of
// other scripts are letters in their own right, and stay.
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1-\u05c7]|[\u064b-\u065f]|\u0670|\u0640/g;

// Letters that Unicode does not take apart.
const PLAIN = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ħ: 'h', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ς: 'σ', ə: 'e' }; // prettier-ignore
const SPECIAL = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

// Arabic, Persian, Devanagari, Bengali and Thai digits, by the code of their zero.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
function plainDigit(digit) {
  const code = digit.codePointAt(0);
  const zero = ZEROS.find((start) => code >= start && code < start + 10);
  return zero ? `${code - zero}` : digit;
}

const folded = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(SPECIAL, (letter) => PLAIN[letter])
    .replace(/(?![0-9])\p{Nd}/gu, plainDigit);

/** The words of a name or query without case or accents. "12b" is two words, like "12 B". */
export const wordsOf = (text) =>
  (/[^ -~]/.test(text)
    ? folded(text).match(/\d+|[\p{L}\p{M}]+/gu)
    : text.toLowerCase().match(/\d+|[a-z]+/g)) ?? [];

/** Equal for two spellings of one name. */
export const keyOf = (text) => wordsOf(text).join('');

export const isNumber = (word) => word[0] >= '0' && word[0] <= '9';

const SPELT_OUT = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' };

/** "München" as it is typed on a keyboard without the letter: "muenchen". */
export const spellOut = (text) =>
  text.replace(/[äöüåø]/gi, (it) => SPELT_OUT[it.toLowerCase()] ?? it);

const OTHER_SCRIPT = /(?!\p{sc=Latin})\p{L}/u;

/** The text in Latin letters, if it is in another script: "Тверская" as "Tverskaya". */
export const inLatin = (text) =>
  OTHER_SCRIPT.test(text) ? anyAscii(text).replace(/['`]/g, '') : text;

/** Equal for the ways that people spell one word of another script: "Leninskiy" and "Leninsky". */
export const soundOf = (word) =>
  word
    .replace(/s(hc|c)h/g, 'sh')
    .replace(/kh|x/g, 'h')
    .replace(/t[sz]/g, 'c')
    .replace(/[jy]/g, 'i')
    .replace(/i[eo]/g, 'e')
    .replace(/ou/g, 'u')
    .replace(/w/g, 'v')
    .replace(/(\D)\1/g, '$1');

/** A set of words, written with spaces between them. */
export const wordSet = (text) => new Set([text, inLatin(text)].flatMap(wordsOf));

export const isWrittenWithoutSpaces = (word) =>
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}]/u.test(
    word,
  );

function continuesAlike(typed, i, name, j) {
  while (i < typed.length) if (typed.charCodeAt(i++) !== name.charCodeAt(j++)) return false;
  return true;
}

/**
 * If `typed` starts `name` but for one wrong, missing, extra or swapped letter, returns how many
 * letters of the name are left to type. Otherwise -1.
 */
export function leftAfterTypo(typed, name) {
  const left = name.length - typed.length;
  if (left < -1) return -1;
  let i = 0;
  while (i < typed.length && typed.charCodeAt(i) === name.charCodeAt(i)) i++;
  if (continuesAlike(typed, i, name, i + 1) && left > 0) return left - 1;
  if (left >= 0) {
    if (continuesAlike(typed, i + 1, name, i + 1)) return left;
    const swapped = typed[i] === name[i + 1] && typed[i + 1] === name[i];
    if (swapped && continuesAlike(typed, i + 2, name, i + 2)) return left;
  }
  return continuesAlike(typed, i + 1, name, i) ? left + 1 : -1;
}

const MIN_STEM = 5;
const MAX_ENDING = 3;

/** Whether `typed` is `name` with an ending, or with another one: "stationen", "Tverskoy". */
export function differsInEnding(typed, name) {
  const stem = Math.max(MIN_STEM, typed.length - MAX_ENDING, name.length - MAX_ENDING);
  if (stem > typed.length || stem > name.length) return false;
  for (let i = 0; i < stem; i++) if (typed.charCodeAt(i) !== name.charCodeAt(i)) return false;
  return true;
}

/** A bit for each letter of the text, as a quick way to rule out most words. */
export function letterBits(text) {
  let bits = 0;
  for (let i = 0; i < text.length; i++) bits |= 1 << (text.charCodeAt(i) & 31);
  return bits;
}

/** One typo brings in at most one letter that the name lacks. */
export function couldBeTypo(typedBits, nameBits) {
  const foreign = typedBits & ~nameBits;
  return (foreign & (foreign - 1)) === 0;
}
