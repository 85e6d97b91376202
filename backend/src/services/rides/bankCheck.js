/** The page on which the rider's bank wants them to confirm, for as long as that is of use. */
export function openBankCheck({ operations, endedAt }, now) {
  const { kind, bankUrl, giveUpAt } = operations.at(-1) ?? {};
  const isOpen = bankUrl && now < giveUpAt && !(kind === 'authorize' && endedAt);
  return isOpen ? { url: bankUrl, until: giveUpAt } : null;
}
