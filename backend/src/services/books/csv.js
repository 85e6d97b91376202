import { stringify } from 'csv-stringify/sync';
import { editableAmount } from '../../../../common/money.js';

/** Spreadsheets there expect semicolons, although decimals follow a point. */
const SEMICOLON_REGIONS = ['CH', 'LI'];

/** What a spreadsheet set to this locale expects between cells, and before decimals. */
function marksOf(locale) {
  const hasDecimalComma = (0.5).toLocaleString(locale).includes(',');
  const hasSemicolons =
    hasDecimalComma || SEMICOLON_REGIONS.includes(new Intl.Locale(locale).region);
  return { delimiter: hasSemicolons ? ';' : ',', decimalMark: hasDecimalComma ? ',' : '.' };
}

/**
 * Yields a CSV file piece by piece, one for each array of rows in `batches`. `columns` maps a row's
 * keys to headings, and the keys in `amounts` hold minor units.
 */
export async function* toCsv({ columns, amounts, currency, batches }, locale) {
  const { delimiter, decimalMark } = marksOf(locale);
  const options = {
    columns,
    delimiter,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    cast: {
      boolean: (isSo) => (isSo ? 'yes' : 'no'),
      number: (value, { column }) =>
        amounts.includes(column)
          ? editableAmount(value, currency).replace('.', decimalMark)
          : String(value),
    },
  };
  // The byte order mark is how Excel knows that the accents are UTF-8.
  yield stringify([], { ...options, header: true, bom: true });
  for await (const rows of batches) yield stringify(rows, options);
}
