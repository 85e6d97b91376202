export const CARD_NUMBERS = {
  pays: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
  bank: '4000 0000 0000 3220',
  captureFails: '4000 0000 0000 0341',
};

/** Fills in one of the stand-in's pages. Returns the address that it sends the person to. */
export async function submitPage(url, fields) {
  const body = new URLSearchParams(fields);
  return (await fetch(url, { method: 'POST', body, redirect: 'manual' })).headers.get('location');
}
