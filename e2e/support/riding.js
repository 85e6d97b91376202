import { tap } from './demo.js';
import { button, expectHeading, openTab } from './screen.js';

export async function searchFor(page, { label }) {
  await page.getByLabel('Search for a destination').fill(label);
  await page.getByRole('button', { name: label }).first().click();
}

export async function chooseDestination(page, place) {
  await tap(page, 'Where to?');
  await searchFor(page, place);
}

export async function addCard(page) {
  await openTab(page, 'Cards');
  await tap(page, 'Add a card');
  await tap(page, '4242');
  await page.getByRole('button', { name: /^Remove .*4242/ }).waitFor();
  await openTab(page, 'Home');
}

export async function reachQuote(page, place) {
  await chooseDestination(page, place);
  await button(page, 'Request').click({ trial: true });
}

/** Adds a card and gets as far as a priced quote. */
export async function prepareRequest(page, place) {
  await addCard(page);
  await reachQuote(page, place);
}

export async function request(page) {
  await button(page, 'Request').click();
  await expectHeading(page, 'Finding your driver');
}

export async function rate(page, stars) {
  await tap(page, `${stars} stars`);
  await tap(page, 'Submit');
}
