import { screen } from '@testing-library/react-native';
import { SECOND } from '../../../common/rules.js';
import { aFareTable, aWholeCoop, fill, renderAsAdmin } from '../../test/coop';
import { RATES } from '../../test/fixtures';
import { phone } from '../../test/phone';
import { advance, currentRoute, press, SETTLE_MS } from '../../test/render';
import { NO_CONNECTION, refusal, server } from '../../test/server';
import { FareEditor } from './FareEditor';

const sent = () => server.calls('PUT /admin/fares').map(({ body }) => body);
const fiveKmAt = ({ baseFare, perKm, perMin }) => baseFare + 5 * perKm + 10 * perMin;

/** Returns the server's own table, for a test to change behind the editor's back. */
async function openEditor({ currency = 'EUR', largeChange = false } = {}) {
  const table = aFareTable();
  server.on('GET /coops/:id', () => aWholeCoop({ currency, fareHistory: [table] }));
  server.on('POST /admin/fares/preview', ({ body }) => ({
    samples: [{ km: 5, minutes: 10, before: fiveKmAt(table), after: fiveKmAt(body) }],
    largeChange,
  }));
  server.on('PUT /admin/fares', ({ body }) =>
    body.version === table.version
      ? Object.assign(table, body, { version: body.version + 1 })
      : refusal(409, 'fares_changed', 'The fares were changed.', { current: table }),
  );
  await renderAsAdmin(FareEditor);
  return table;
}

test.each([
  ['EUR', '20.40', 2040],
  ['EUR', '20,40', 2040],
  ['EUR', '€ 20,4', 2040],
  ['JPY', '1,000', 1000],
  ['KWD', '1.860', 1860],
])('in %s, “%s” is published as %i', async (currency, typed, perKm) => {
  await openEditor({ currency });
  await fill('Per km', typed);
  await press('Publish fares');
  expect(sent()).toEqual([{ ...RATES, perKm, version: 1 }]);
});

test('an unreadable amount names its cause and is not sent', async () => {
  await openEditor();
  await fill('Base', '2.5055');
  await fill('Per km', '999999');
  await press('Publish fares');
  expect(screen.getByText('EUR has 2 decimals.')).toBeOnTheScreen();
  expect(screen.getByText('That amount is too large.')).toBeOnTheScreen();
  expect(sent()).toEqual([]);
});

test('the server’s preview shows old against new, and publishing settles the form', async () => {
  await openEditor();
  expect(screen.getByRole('button', { name: 'Publish fares' })).toBeDisabled();
  await fill('Per km', '1,5');
  await advance(SECOND);
  await advance(SETTLE_MS);
  expect(screen.getByLabelText('5 km, 10 min: from 10.00 to €11.50')).toBeOnTheScreen();

  await press('Publish fares');
  expect(screen.getByLabelText('Per km')).toHaveDisplayValue('1.50');
  expect(screen.queryByText(/meanwhile/)).toBeNull();
  await press('Back');
  expect(currentRoute().name).toBe('Tabs');
});

test('on a short screen, a sample trip stays in sight beside Publish', async () => {
  phone.setScreen({ width: 320, height: 568 });
  await openEditor();
  await fill('Per km', '1,5');
  await advance(SECOND);
  await advance(SETTLE_MS);
  const samples = screen.getAllByLabelText('5 km, 10 min: from 10.00 to €11.50');
  expect(samples).toHaveLength(2);
});

test('a large change is published only after a question', async () => {
  await openEditor({ largeChange: true });
  await fill('Per km', '12');
  await press('Publish fares');
  expect(screen.getByText(/Per km: 1\.20 → €12\.00/)).toBeOnTheScreen();
  await press('Go back');
  expect(sent()).toEqual([]);
  await press('Publish fares');
  await press('Publish anyway');
  expect(sent()).toMatchObject([{ perKm: 1200 }]);
});

test('nothing is published while the size of the change is unknown', async () => {
  await openEditor();
  server.on('POST /admin/fares/preview', NO_CONNECTION);
  await fill('Per km', '12');
  await press('Publish fares');
  expect(sent()).toEqual([]);
  expect(screen.getByLabelText('Per km')).toHaveDisplayValue('12');
});

test('another admin’s change is shown and kept, along with what was typed', async () => {
  const table = await openEditor();
  await fill('Per km', '1,5');
  Object.assign(table, { version: 2, baseFare: 300, perKm: 130, authorName: 'Nils' });
  await press('Publish fares');

  expect(screen.getByText('Nils changed the fares meanwhile')).toBeOnTheScreen();
  expect(screen.getByText(/Base: 2\.50 → €3\.00/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Base')).toHaveDisplayValue('3.00');
  expect(screen.getByLabelText('Per km')).toHaveDisplayValue('1,5');

  await press('Publish fares');
  expect(table).toMatchObject({ version: 3, baseFare: 300, perKm: 150 });
  expect(screen.queryByText(/meanwhile/)).toBeNull();
});

test('going back asks before it drops a change', async () => {
  await openEditor();
  await fill('Base', '3');
  await press('Back');
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

test('a later day is read year first, and anything else is named', async () => {
  await openEditor();
  await fill('Per km', '1,5');
  await fill('Start on a later day', '01/07/2031');
  await press('Publish fares');
  expect(screen.getByText(/Type the year first/)).toBeOnTheScreen();
  await fill('Start on a later day', ' 2031.7.1 ');
  await press('Publish fares');
  expect(sent()).toEqual([{ ...RATES, perKm: 150, version: 1, effectiveAt: '2031-07-01' }]);
});

test('a coming change is shown in the co-op’s time, and can be withdrawn', async () => {
  let comingFares = [aFareTable({ version: 2, perKm: 150, effectiveAt: '2031-06-30T22:00:00Z' })];
  server.on('GET /coops/:id', () => aWholeCoop({ comingFares }));
  server.on('DELETE /admin/fares/2', () => void (comingFares = []));
  await renderAsAdmin(FareEditor);
  expect(screen.getByText('From 1 Jul 2031, 00:00')).toBeOnTheScreen();
  await press('Withdraw');
  await press('Yes, withdraw');
  expect(screen.queryByText(/From 1 Jul/)).toBeNull();
});
