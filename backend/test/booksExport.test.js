import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { DAY } from '../../common/rules.js';
import { addNeighbour } from './support/coops.js';
import { useWorld } from './support/world.js';

const world = useWorld();

async function download(admin, url) {
  const { body, headers } = await admin.call('get', url, undefined, {
    responseType: 'arraybuffer',
  });
  return { text: Buffer.from(body).toString(), headers };
}

const rowsOf = async (admin, url) =>
  parse((await download(admin, url)).text, { bom: true, columns: true });

/** A fare of 10.00 in the week of 8 June, of which 1.50 goes back in the week after. */
async function twoWeeks(name) {
  const [admin, driver] = [await world.admin(), await world.driver({ name })];
  const { path, ride } = await world.rideAt('completed', { driver });
  await world.advance(7 * DAY);
  await admin.post(`/admin${path}/refund`, { reason: 'Detour', amount: 150 });
  return { admin, ride };
}

test('the statement lists a week’s entries, in the co-op’s time and with accents', async () => {
  const { admin, ride } = await twoWeeks('Zoë Ångström');
  const { text, headers } = await download(admin, '/admin/statement.csv?week=2026-06-10');
  expect(headers['content-type']).toBe('text/csv; charset=utf-8');
  expect(headers['content-disposition']).toContain('statement_2026-06-08.csv');
  expect(text.split('\r\n')).toEqual([
    '\ufeffWeek,Time,Entry,Member number,Member,Receipt,Kind,Correction,Amount,Collected,Unpaid,Currency,Ride',
    `2026-06-08,2026-06-10 12:10:00,1,1,Zoë Ångström,1,fare,no,10.00,0.00,10.00,CHF,${ride.id}`,
    `2026-06-08,2026-06-10 12:10:00,2,1,Zoë Ångström,1,payment,no,10.00,10.00,-10.00,CHF,${ride.id}`,
    '',
  ]);
  expect(await rowsOf(admin, '/admin/statement.csv')).toMatchObject([
    { Week: '2026-06-15', Kind: 'refund', Correction: 'yes', Receipt: '1', Collected: '-1.50' },
  ]);
});

test('a span has each week’s totals by member, and only the admin’s own co-op', async () => {
  const { admin } = await twoWeeks('Amir');
  const span = '?week=2026-06-14&until=2026-06-15';
  expect(await rowsOf(admin, `/admin/member-totals.csv${span}`)).toMatchObject([
    { Week: '2026-06-08', 'Member number': '1', Trips: '1', Collected: '10.00', Refunded: '0.00' },
    { Week: '2026-06-15', 'Member number': '1', Trips: '0', Collected: '-1.50', Refunded: '1.50' },
  ]);
  expect(await rowsOf(admin, `/admin/statement.csv${span}`)).toHaveLength(3);
  const neighbour = await world.admin({ coop: await addNeighbour(world) });
  expect(await rowsOf(neighbour, `/admin/statement.csv${span}`)).toEqual([]);
});

test('a name never becomes a formula, nor breaks its row', async () => {
  const names = ['=SUM(A1)', '+1', '-2+3', '@cmd', 'Lund, "Ami"; jr'];
  for (const name of names) await world.driver({ name, online: false });
  const rows = await rowsOf(await world.admin(), '/admin/member-totals.csv');
  expect(rows.map((row) => row.Member)).toEqual(["'=SUM(A1)", "'+1", "'-2+3", "'@cmd", names[4]]);
});

test.each([
  ['sv-SE', '2026-06-15;1;Amir;0;-1,50;0,00;1,50;0,00;CHF'],
  ['de-CH', '2026-06-15;1;Amir;0;-1.50;0.00;1.50;0.00;CHF'],
  ['en-GB', '2026-06-15,1,Amir,0,-1.50,0.00,1.50,0.00,CHF'],
])('a spreadsheet in %s gets its own separator and decimal mark', async (locale, row) => {
  const { admin } = await twoWeeks('Amir');
  const { text } = await download(admin, `/admin/member-totals.csv?locale=${locale}`);
  expect(text.split('\r\n')[1]).toBe(row);
});

test('thousands of entries of one moment each come once', async () => {
  const { admin, ride } = await twoWeeks('Amir');
  const model = await world.db.bookEntry.findFirst({ where: { rideId: ride.id, number: 1 } });
  const data = Array.from({ length: 2100 }, (_, n) => ({ ...model, number: 10 + n }));
  await world.db.bookEntry.createMany({ data });
  const rows = await rowsOf(admin, '/admin/statement.csv?week=2026-06-08');
  expect(rows.map((row) => Number(row.Entry))).toEqual([1, 2, ...data.map(({ number }) => number)]);
});

test('a span that is backwards or too long, and an unknown locale, are refused', async () => {
  const admin = await world.admin();
  const fieldOf = async (query) =>
    (await admin.refused('get', `/admin/statement.csv?${query}`)).field;
  expect(await fieldOf('week=2026-06-08&until=2026-06-07')).toBe('until');
  expect(await fieldOf('week=2000-01-01&until=2999-01-01')).toBe('until');
  expect(await fieldOf('locale=not_a_locale')).toBe('locale');
});
