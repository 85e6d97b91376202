import { screen } from '@testing-library/react-native';
import { aFareTable, aWholeCoop } from '../../test/coop';
import { renderScreen } from '../../test/render';
import { server } from '../../test/server';
import { OurFares } from './OurFares';

beforeEach(async () => {
  const raised = { version: 2, perKm: 150, updatedAt: '2026-06-01T09:00:00', authorName: 'Karin' };
  server.on('GET /coops/coop-1', aWholeCoop({ fareHistory: [aFareTable(raised), aFareTable()] }));
  await renderScreen(OurFares, { params: { coopId: 'coop-1' } });
});

test('it shows the table, the worked example, the cap and the floor', () => {
  expect(screen.getByText('Since 1 Jun 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('Per km: €1.50')).toBeOnTheScreen();
  expect(screen.getByText('Example: 5 km in 10 min')).toBeOnTheScreen();
  expect(screen.getByText('You would pay between €8.00 and €12.00')).toBeOnTheScreen();
  expect(screen.getByText('At most 120% of your quote')).toBeOnTheScreen();
  expect(screen.getByText('At least 80% of your quote')).toBeOnTheScreen();
});

test('a past change has its date and author, and names only the rates that moved', () => {
  expect(screen.getByText('1 Jun 2026, 11:00')).toBeOnTheScreen();
  expect(screen.getByText('Changed by Karin')).toBeOnTheScreen();
  expect(screen.getByLabelText(/: from /)).toHaveAccessibleName('Per km: from 1.20 to €1.50');
  expect(screen.getByText('2 Mar 2026, 13:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Per km: €1.20')).toBeOnTheScreen();
});
