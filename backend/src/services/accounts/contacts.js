import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { Refusal } from '../../refusal.js';

const email = z.email({ pattern: /^[^\s@",;:<>()[\]\\]+@([\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u });
const invalid = (message) => new Refusal(400, 'invalid', message, { field: 'contact' });

function parseEmail(typed) {
  const address = typed.toLowerCase();
  if (!email.safeParse(address).success) throw invalid('That e-mail address is not complete.');
  return address;
}

function parsePhone(typed, countries) {
  if (!/\p{Nd}/u.test(typed)) throw invalid('Enter a phone number or an e-mail address.');
  const number = typed.replace(/^\(?\s*(00|\+)/, '+');
  const defaultCountry = new Set(countries).size === 1 ? countries[0] : undefined;
  const parsed = parsePhoneNumberFromString(number, { defaultCountry, extract: false });
  if (parsed?.isPossible()) return parsed.number;
  if (number.startsWith('+')) throw invalid('That phone number has too few or too many digits.');
  throw invalid('Enter the whole number with its country code, such as +46 70 174 06 05.');
}

/**
 * Reads a contact as people type it. A number without a country code is understood when all of
 * `countries` are the same. Returns `{ kind, value }`, where `kind` is also the user's column.
 */
export function parseContact(typed, countries = []) {
  // Numbers copied from an address book carry invisible direction marks.
  const plain = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  return plain.includes('@')
    ? { kind: 'email', value: parseEmail(plain) }
    : { kind: 'phone', value: parsePhone(plain, countries) };
}
