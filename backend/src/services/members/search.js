import { typedNumber } from '../../../../common/books.js';

/** A phone number is typed with a leading zero that E.164 leaves out, and a plate with hyphens. */
const plain = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Pd}()+]/gu, '')
    .replace(/^0+(?=\d)/, '')
    .toLowerCase();

/** A short number is a member's number. Otherwise every typed word must be in one of the texts. */
export function matchesSearch(typed, { number, texts }) {
  const wanted = typedNumber(typed);
  if (wanted !== undefined && (wanted === number || wanted < 100)) return wanted === number;
  const all = texts.filter(Boolean).map(plain).join(' ');
  return plain(typed)
    .split(/\s+/)
    .every((word) => all.includes(word));
}
