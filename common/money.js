import currencyCodes from 'currency-codes';

export const isCurrency = (code) => currencyCodes.code(code) !== undefined;

/** From ISO 4217, because Intl disagrees with it, and so with card processors, on HUF and COP. */
const decimalsOf = (currency) => currencyCodes.code(currency).digits;

const formats = new Map();

function formatFor(currency, withSymbol) {
  const key = `${currency}${withSymbol}`;
  if (!formats.has(key)) {
    const digits = decimalsOf(currency);
    const symbol = withSymbol ? { style: 'currency', currency } : {};
    const options = { ...symbol, minimumFractionDigits: digits, maximumFractionDigits: digits };
    formats.set(key, new Intl.NumberFormat('en', options));
  }
  return formats.get(key);
}

const major = (minor, currency) => minor / 10 ** decimalsOf(currency);

/** 13760 SEK is "SEK 137.60"; 1000 JPY is "¥1,000". */
export const formatMoney = (minor, currency) =>
  formatFor(currency, true).format(major(minor, currency)).replace('-', '−');

/** 13760 SEK is "137.60". */
export const formatAmount = (minor, currency) =>
  formatFor(currency, false).format(major(minor, currency));

/** Without separators, so that `parseAmount` reads it back unchanged. */
export const editableAmount = (minor, currency) =>
  major(minor, currency).toFixed(decimalsOf(currency));

const NOT_AN_AMOUNT = 'Enter an amount in digits, such as 20.40.';

/** Drops the currency at either end, and spaces wherever they cannot stand for a decimal mark. */
function withoutDecoration(typed, currency) {
  const unit = `(?:${currency}|(?!¢)\\p{Sc}|[kf]r\\.?|\\s)+`;
  return typed
    .normalize('NFKC')
    .replace(new RegExp(`^${unit}|${unit}$`, 'giu'), '')
    .replace(/\s*([.,:−-])\s*/g, '$1')
    .replace(/[.,:][-–]$/, '')
    .replace(/(\d)[\s'’](?=\d{3}(?:\D|$))/g, '$1')
    .replace(/^(\d+)\s*€\s*(\d\d)$/, '$1.$2');
}

/** Splits at the decimal mark. A lone mark before three digits might group thousands instead. */
function splitAmount(number, decimals) {
  const [, whole, mark, fraction] = /^(.*?)(?:([.,])(\d*))?$/.exec(number);
  const grouped = /^[1-9]\d{0,2}([.,])(\d{2,3}\1)*\d{3}$/;
  if (grouped.test(number)) {
    if (decimals === 0 || whole.includes(mark)) return { whole: number, fraction: '' };
    if (decimals !== 3 || mark === ',') return { ambiguous: true };
  }
  if (/^\d*$/.test(whole) || (grouped.test(whole) && !whole.includes(mark))) {
    return { whole, fraction: fraction ?? '' };
  }
  return {};
}

/** Reads an amount as people type it. Returns `{ minor }`, or `{ error }` naming the cause. */
export function parseAmount(typed, currency) {
  const decimals = decimalsOf(currency);
  const number = withoutDecoration(typed, currency);
  if (/^[-−]/.test(number)) return { error: 'An amount cannot be negative.' };
  if (!/^[\d.,]*\d[\d.,]*$/.test(number)) return { error: NOT_AN_AMOUNT };

  const { whole, fraction, ambiguous } = splitAmount(number, decimals);
  if (ambiguous) {
    const plain = number.replace(/[.,]/, '');
    const decimal = (plain / 1000).toFixed(decimals);
    return { error: `“${number}” could mean thousands or decimals. Type ${plain} or ${decimal}.` };
  }
  if (whole === undefined) return { error: NOT_AN_AMOUNT };

  const digits = fraction.replace(/0+$/, '');
  if (digits.length > decimals) {
    return { error: `${currency} has ${decimals === 0 ? 'no' : decimals} decimals.` };
  }
  return { minor: Number(whole.replace(/[.,]/g, '') + digits.padEnd(decimals, '0')) };
}
