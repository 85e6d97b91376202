import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { Refusal } from '../../refusal.js';
import { spellingsOf } from './mobileSpellings.js';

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
  const problem = number.startsWith('+')
    ? 'That phone number has too few or too many digits for a mobile.'
    : 'Enter the whole mobile number with its country code, such as +46 70 174 06 05.';
  if (!parsed) throw invalid(problem);
  const spellings = spellingsOf(parsed.number);
  const present = parsePhoneNumberFromString(spellings[0]);
  const details = {
    spellings,
    country: present.country,
    problem: !present.isPossible() && problem,
  };
  return { kind: 'phone', value: spellings[0], asTyped: parsed.number, ...details };
}

/**
 * Reads a contact as people type it. A number without a country code is understood when all of
 * `countries` are the same. `kind` is the user's column, and `value` the contact's present spelling.
 */
export function parseContact(typed, countries = []) {
  // Numbers copied from an address book carry invisible direction marks.
  const plain = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (!plain.includes('@')) return parsePhone(plain, countries);
  const value = parseEmail(plain);
  return { kind: 'email', value, asTyped: value, spellings: [value] };
}

/**
 * The contact's account, or null. Two spellings of one number may each have an account already, and
 * then each reaches its own. A number that cannot be a mobile is refused unless it has an account.
 */
export async function findUserByContact(db, { kind, spellings, asTyped, problem }, include) {
  const users = await db.user.findMany({ where: { [kind]: { in: spellings } }, include });
  const user = users.find((one) => one[kind] === asTyped) ?? users[0] ?? null;
  if (!user && problem) throw invalid(problem);
  return user;
}
