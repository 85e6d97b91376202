/**
 * A payment sheet takes a card on the processor's behalf, so that no card number reaches the app's
 * own code or its server. It is an object with one method:
 *
 *   present({ coopId }) resolves to { providerToken, brand, last4 }, or to null when the person
 *   backs out. It rejects with an error whose message is fit to show.
 *
 * Most co-ops need none, as the app opens their processor's card page. One that prefers the
 * processor's SDK wraps it in a sheet, and passes that to `installPaymentSheet` in index.js.
 */
let installed = null;

export function installPaymentSheet(sheet) {
  installed = sheet;
}

/** The cards that the server's fake processor knows. */
const TEST_CARDS = [
  { providerToken: 'fake_ok', brand: 'Visa', last4: '4242', outcome: 'Always pays' },
  { providerToken: 'fake_declined', brand: 'Visa', last4: '0002', outcome: 'Declined at Request' },
  {
    providerToken: 'fake_capture_fails',
    brand: 'Mastercard',
    last4: '0341',
    outcome: 'Fails when the ride ends',
  },
];

/**
 * With the fake processor the sheet is a fake too: `choose(cards)` lets the person pick one.
 * Returns null if the processor's own card page is to be used.
 */
export function paymentSheetFor({ testCards }, choose) {
  return testCards ? { present: () => choose(TEST_CARDS) } : installed;
}
