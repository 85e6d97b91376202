// Some countries write one mobile number in two ways, or did until lately. Each rule is a pair of
// rewrites on a number in E.164: to the present spelling, and back to the other.

const IVORIAN_OPERATORS = ['01', '01', '01', '01', '05', '05', '05', '07', '07', '07'];

const RULES = [
  // Argentina: the 9 that marks a mobile is often left out.
  { toPresent: [/^\+54([1-3]\d{9})$/, '+549$1'], toOther: [/^\+549(\d{10})$/, '+54$1'] },
  // Mexico dropped the 1 before mobiles in 2019.
  { toPresent: [/^\+521(\d{10})$/, '+52$1'], toOther: [/^\+52(\d{10})$/, '+521$1'] },
  // Brazil put a ninth digit before every mobile.
  {
    toPresent: [/^(\+55\d\d)([6-9]\d{7})$/, '$19$2'],
    toOther: [/^(\+55\d\d)9([6-9]\d{7})$/, '$1$2'],
  },
  // Benin put 01 before every number in 2024.
  { toPresent: [/^\+229(\d{8})$/, '+22901$1'], toOther: [/^\+22901(\d{8})$/, '+229$1'] },
  // Côte d’Ivoire put the operator's two digits first in 2021. An old number's second digit names it.
  {
    toPresent: [
      /^\+225([04-9](\d)\d{6})$/,
      (_, old, digit) => `+225${IVORIAN_OPERATORS[digit]}${old}`,
    ],
    toOther: [/^\+2250[157](\d{8})$/, '+225$1'],
  },
];

const rewrite = (number, way) => RULES.reduce((text, rule) => text.replace(...rule[way]), number);

/** The spellings of one mobile number, with the present one first. */
export function spellingsOf(number) {
  const present = rewrite(number, 'toPresent');
  const other = rewrite(present, 'toOther');
  // Dropping digits may give somebody else's old number, which rewrites to another present one.
  const isSameMobile = other !== present && rewrite(other, 'toPresent') === present;
  return isSameMobile ? [present, other] : [present];
}
