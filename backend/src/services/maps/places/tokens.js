import { numberOfOrdinal } from './ordinals.js';
import { wordsOf } from './words.js';

// Short forms with a sign inside, such as "P.za" and "пр-т", stay one word.
const WITH_INNER_SIGN = /p\.z?za|[pv]\.le|c\.so|l\.go|s:ta?|[ns]\.[ew]|пр-(?:к?т|д)|б-р/u.source;
const ORDINAL_ENDING = /st|nd|rd|th|:[ae]|\.?[º°ª]|[eè]re?|[eè]me|-?(?:а?я|[иы]?й|го)|-a?ya/u
  .source;
const TOKEN = new RegExp(
  `(${WITH_INNER_SIGN})(?!\\p{L})|(\\d+)(?:${ORDINAL_ENDING})(?!\\p{L})|\\p{Nd}+|[\\p{L}\\p{M}\\p{Nl}]+`,
  'giu',
);
const PLAIN = /^[a-z\d]+$/i;
const PART_BREAK = /[,;\n，、،|]/;

const areOneWord = (first, second) =>
  (/^(north|south)$/.test(first) && /^(east|west)$/.test(second)) ||
  (first.endsWith('ty') && numberOfOrdinal(first + second));

/**
 * The words of a text, each with its `start` and `end` in the text, the signs `before` it, and
 * which `part` between commas it is in. "5th" is the word "5", marked `ordinal`.
 */
export function tokensOf(text) {
  const tokens = [];
  let part = 0;
  for (const { 0: typed, 1: short, 2: ordinal, index: start } of text.matchAll(TOKEN)) {
    const plain = ordinal ?? short?.replace(/[.:-]/, '') ?? typed;
    const end = start + typed.length;
    for (const word of PLAIN.test(plain) ? [plain.toLowerCase()] : wordsOf(plain)) {
      const last = tokens.at(-1);
      const before = text.slice(last?.end ?? 0, start);
      if (PART_BREAK.test(before)) part++;
      if (last?.part === part && areOneWord(last.word, word)) {
        Object.assign(last, { word: last.word + word, end });
      } else {
        tokens.push({ word, start, end, before, part, ordinal: Boolean(ordinal) });
      }
    }
  }
  return tokens;
}

export const wordsOfName = (text) => tokensOf(text).map(({ word }) => word);

export const keyOfTokens = (tokens) => tokens.map(({ word }) => word).join('');
