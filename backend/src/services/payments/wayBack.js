// How a person gets from the processor's or the bank's page back to the app. The page sends them
// to this server, which asks the processor what happened and then hands over to the app.

/** What is stored for it. Null for a caller that cannot open pages. */
export const wayBackTo = (origin, returnTo) =>
  returnTo ? { origin, appUrl: returnTo === 'browser' ? null : returnTo } : null;

/** For a card set-up or an operation. */
export const returnUrlOf = ({ id, wayBack }) =>
  wayBack ? `${wayBack.origin}/payments/return/${id}` : undefined;

/** Keeps the query for the module, as some processors want it shown to them. It proves nothing. */
export async function noteReturn(table, { id, wayBack }, returned) {
  if (returned)
    await table.updateMany({ where: { id }, data: { wayBack: { ...wayBack, returned } } });
}
