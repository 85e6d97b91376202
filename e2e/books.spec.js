import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { apiDriver, apiRider } from './support/apiPeople.js';
import { tap } from './support/demo.js';
import { expectText, openTab } from './support/screen.js';
import { expect, test } from './support/town.js';

async function paidRide(town) {
  await (await apiDriver(town)).serve((await apiRider(town)).request);
  return town.expectRide({ paymentStatus: 'captured' });
}

test('an admin finds a ride, refunds part of it, and downloads the entries', async ({ town }) => {
  await paidRide(town);
  const admin = await town.signIn('admin');
  await openTab(admin, 'Admin');
  await tap(admin, /^Rides/);
  await tap(admin, 'Find a ride');
  await admin.getByLabel('Receipt number').fill('2');
  await expectText(admin, 'No ride found');
  await admin.getByLabel('Receipt number').fill('1');
  await tap(admin, /Receipt 1/);
  await tap(admin, 'Refund');
  await admin.getByLabel('Amount').fill('15,50');
  await admin.getByLabel('Reason').fill('A long way round');
  await tap(admin, /^Refund SEK.15\.50/);
  await town.expectRide({ amountRefunded: 1550 });

  await admin.goto('/app/member-totals');
  await tap(admin, 'Export');
  await admin.getByRole('radio', { name: 'All entries' }).click();
  await admin.getByRole('radio', { name: '4 weeks' }).click();
  const [download] = await Promise.all([admin.waitForEvent('download'), tap(admin, 'Export CSV')]);
  expect(download.suggestedFilename()).toMatch(/^statement_.*\.csv$/);
  const text = await readFile(await download.path(), 'utf8');
  expect(text[0]).toBe('\ufeff');
  const rows = parse(text, { bom: true, columns: true });
  expect([rows[0], rows.at(-1)]).toMatchObject([
    { Kind: 'fare', Member: 'Amir Lund' },
    { Kind: 'refund', Receipt: '1', Collected: '-15.50' },
  ]);
  expect(town.seen.errors).toEqual([]);
});

test('a rider prints a receipt with its number, vehicle and tax', async ({ town }) => {
  await town.db.coop.updateMany({ data: { legalLine: 'Org.nr 769600-0000', taxPercent: 6 } });
  const { id } = await paidRide(town);
  const rider = await town.signIn('rider');
  await rider.goto(`/app/receipt?rideId=${id}`);
  await tap(rider, 'Print or save as PDF');
  const page = rider.frameLocator('iframe').locator('body');
  for (const fact of ['Receipt 1', 'Org.nr 769600-0000', 'MLB482', 'tax at 6%']) {
    await expect(page).toContainText(fact);
  }
  expect(town.seen.errors).toEqual([]);
});
