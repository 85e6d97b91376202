import { inLatin, keyOf } from './words.js';

const LANGUAGES = 'sv-SE da-DK nb-NO fi-FI de-DE nl-NL fr-FR es-ES pt-PT it-IT pl-PL ru-RU';
// Outside English, streets with a higher number are written in digits only.
const COUNTED_TO = { 'en-US': 99, other: 19 };

// The table gives the masculine, and most words for "street" are feminine.
const feminine = (word) => word.replace(/ier$/, 'iere').replace(/[oyi]$/, 'a').replace(/[ыои]и$/, 'ая'); // prettier-ignore

const NUMBER_OF = new Map();
const WORDS_FOR = new Map();
for (const language of ['en-US', ...LANGUAGES.split(' ')]) {
  const { toOrdinal } = await import(`n2words/${language}`);
  for (let number = 1; number <= (COUNTED_TO[language] ?? COUNTED_TO.other); number++) {
    const word = keyOf(toOrdinal(number));
    const forms = [word, feminine(word)].flatMap((form) => [form, inLatin(form)]);
    for (const form of forms) NUMBER_OF.set(form, `${number}`);
    WORDS_FOR.set(`${number}`, [...new Set([...(WORDS_FOR.get(`${number}`) ?? []), ...forms])]);
  }
}

/** "fifth" gives "5". */
export const numberOfOrdinal = (word) => NUMBER_OF.get(word);

/** "5" gives "fifth", "femte" and so on. */
export const ordinalsOf = (digits) => WORDS_FOR.get(digits) ?? [];
