import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { MemberTotals } from '../../app/admin/MemberTotals';
import { Receipt } from '../../app/shared/Receipt';
import { renderAsAdmin } from '../../test/coop';
import { aCompletedRide } from '../../test/liveRide';
import { press, renderScreen } from '../../test/render';
import { server } from '../../test/server';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => {}),
  printToFileAsync: jest.fn(async () => ({ uri: 'cache/Print/1.pdf' })),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: class {
    static downloadFileAsync = jest.fn(async () => {});
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    async move({ uri }) {
      this.uri = uri;
    }
  },
}));

test('an export of several weeks is fetched with the sign-in, and shared as a file', async () => {
  jest.setSystemTime(new Date('2026-10-28T12:00Z'));
  server.on('GET /admin/member-totals', { members: [] });
  await renderAsAdmin(MemberTotals);
  await press('Export');
  fireEvent.press(screen.getByRole('radio', { name: 'All entries' }));
  fireEvent.press(screen.getByRole('radio', { name: '4 weeks' }));
  expect(screen.getByText('5 Oct – 1 Nov 2026')).toBeOnTheScreen();
  await press('Export CSV');
  const [url, { uri }, { headers }] = File.downloadFileAsync.mock.calls[0];
  expect(url).toMatch(/^http.*\/admin\/statement\.csv\?week=2026-10-05&until=2026-10-26&locale=/);
  expect(headers).toEqual({ Authorization: 'Bearer test-token' });
  expect(uri).toBe('cache/statement_2026-10-05_2026-10-26.csv');
  expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'text/csv' }));
});

test('a receipt has all that an expense needs, on screen, as a PDF and in print', async () => {
  server.on(
    'GET /rides/:id',
    aCompletedRide({
      receiptNumber: 42,
      issuer: { name: 'Harbour Co-op', legalLine: 'Harbour eG, VAT DE123' },
      tax: { percent: 7, amount: 65 },
      amountChargedBack: 200,
      dropLabel: '<b>Park</b> & Ride',
    }),
  );
  await renderScreen(Receipt, { params: { rideId: 'ride-1' } });
  const facts = ['Receipt 42', 'Harbour eG, VAT DE123', 'includes €0.65 tax at 7%', 'V60 · MLB482'];
  facts.forEach((fact) => expect(screen.getByText(fact, { exact: false })).toBeOnTheScreen());

  await press('Share');
  expect(shareAsync.mock.calls[0][0]).toBe('cache/Receipt 42.pdf');
  await press('Print');
  const [{ html }] = printAsync.mock.calls[0];
  expect(printToFileAsync).toHaveBeenCalledWith({ html });
  expect(html).toContain('Taken back by the bank</th><td>€2.00');
  [...facts, '&lt;b&gt;Park&lt;/b&gt; &amp; Ride'].forEach((fact) => expect(html).toContain(fact));
});
