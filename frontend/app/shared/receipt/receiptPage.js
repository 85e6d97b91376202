import escapeHtml from 'escape-html';
import { formatMoney } from '../../../../common/money.js';
import { describeLine } from '../../../components/kit/FareLines';
import { colors } from '../../../theme';
import { formatCoopTime } from '../../../utils/coopTime';
import { formatVehicle } from '../../../utils/format';
import { placeName } from '../TripCard';
import { paymentOutcome, taxNote } from './wording';

const STYLE = `
  body { max-width: 560px; margin: 48px auto; padding: 0 24px; color: ${colors.ink};
    font: 15px/1.5 -apple-system, Roboto, 'Segoe UI', sans-serif; }
  h1 { margin: 0 0 8px; font-size: 24px; }
  p { margin: 0; }
  table { width: 100%; margin-top: 24px; border-collapse: collapse; }
  th, td { padding: 6px 0; border-bottom: 1px solid ${colors.border}; vertical-align: top; }
  th { padding-right: 16px; font-weight: normal; text-align: left; }
  td { text-align: right; }
  .total * { font-weight: bold; }`;

const paragraph = (text) => (text ? `<p>${escapeHtml(text)}</p>` : '');

/** Each row is `[name, value, className?]`. One without a value is left out. */
function table(rows) {
  const cells = rows
    .filter(([, value]) => value)
    .map(
      ([name, value, className = '']) =>
        `<tr class="${className}"><th>${escapeHtml(name)}</th><td>${escapeHtml(value)}</td></tr>`,
    );
  return `<table>${cells.join('')}</table>`;
}

const tripRows = (ride) => [
  ['Date', formatCoopTime(ride.endedAt, ride.coop.timezone)],
  ['From', placeName(ride.pickupLabel)],
  ['To', placeName(ride.dropLabel)],
  ['Rider', ride.rider.name],
  ['Driver', ride.driver.name],
  ['Vehicle', formatVehicle(ride.driver)],
];

function moneyRows(ride) {
  const money = (amount) => formatMoney(amount, ride.currency);
  const ifAny = (amount) => amount > 0 && money(amount);
  const lines = ride.lines.map((line) => describeLine(line, ride.currency));
  return [
    ...lines.map(({ name, arithmetic, amount }) => [
      arithmetic ? `${name}, ${arithmetic}` : name,
      amount,
    ]),
    ['Awaits the co-op’s decision', ride.amountUndecided > 0 && money(-ride.amountUndecided)],
    ['Total', money(ride.amountDue), 'total'],
    ['Payment', paymentOutcome(ride).label],
    ['Still to pay', ifAny(ride.amountOwed)],
    ['Refunded', ifAny(ride.amountRefunded)],
    ['Taken back by the bank', ifAny(ride.amountChargedBack)],
    ['Written off', ifAny(ride.amountWrittenOff)],
  ];
}

/** A ride's receipt as a page of its own, to print or to make a PDF of. */
export function receiptPage(ride) {
  const title = `Receipt ${ride.receiptNumber}`;
  const html = `<!doctype html>
    <html lang="en">
      <head><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style></head>
      <body>
        <h1>${title}</h1>
        ${[ride.issuer.name, ride.issuer.legalLine, ride.coop.contact].map(paragraph).join('')}
        ${table(tripRows(ride))}
        ${table(moneyRows(ride))}
        <br>${paragraph(taxNote(ride))}
      </body>
    </html>`;
  return { title, html };
}
