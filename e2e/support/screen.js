import { formatMoney } from '../../common/money.js';
import { expect } from './demo.js';

export const kronor = (minor) => formatMoney(minor, 'SEK');

/** Screens that are covered stay in the document. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

export const expectText = (page, text) => expect(shown(page, text)).toBeVisible();

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const expectHeading = (page, name) =>
  expect(page.getByRole('heading', { name }).first()).toBeVisible();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** A name and an amount side by side, such as a fare line or what was paid. */
export function expectAmount(page, name, minor) {
  const amount = page.getByText(kronor(minor), { exact: true }).filter({ visible: true });
  const row = page.getByText(name).locator('xpath=ancestor::div[contains(., "SEK")][1]');
  return expect(row.locator(amount).first()).toBeVisible();
}

export const cutSignal = (page) => page.context().setOffline(true);

export const restoreSignal = (page) => page.context().setOffline(false);
