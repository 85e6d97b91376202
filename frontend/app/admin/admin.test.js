import { screen, userEvent } from '@testing-library/react-native';
import { anAdmin, aWholeCoop, renderAsAdmin } from '../../test/coop';
import { aCompletedRide } from '../../test/liveRide';
import { advance, press, SETTLE_MS } from '../../test/render';
import { renderApp } from '../../test/renderApp';
import { NO_CONNECTION, server } from '../../test/server';
import { CoopRides } from './CoopRides';
import { Deletions } from './Deletions';
import { FlaggedRatings } from './FlaggedRatings';
import { Applications, Members } from './Members';
import { MemberTotals } from './MemberTotals';

const REQUEST = { id: 'r1', name: 'Maja', daysLeft: 3, debt: { amount: 1200, currency: 'EUR' } };

test('a rider has no Admin tab', async () => {
  await renderApp();
  expect(screen.getByLabelText('Profile')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Admin')).toBeNull();
});

test('an admin sees their area and what waits, which a deletion marked done clears', async () => {
  let open = [REQUEST];
  server.on('GET /coops/:id', aWholeCoop());
  server.on('GET /admin/rides', [aCompletedRide({ needsReview: true }), aCompletedRide()]);
  server.on('GET /admin/deletions', () => open);
  server.on('POST /admin/deletions/r1/done', () => (open = []));
  await renderApp({ user: anAdmin() });
  await userEvent.press(screen.getByLabelText('Admin'));
  await advance(SETTLE_MS);
  expect(screen.getByTestId('polygon')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Rides, 1 waiting' })).toBeOnTheScreen();

  await press('Deletion requests, 1 waiting');
  expect(screen.getByText('3 days left')).toBeOnTheScreen();
  expect(screen.getByText('Owes €12.00')).toBeOnTheScreen();
  await press('Mark done: Maja');
  expect(open).toHaveLength(1);
  await press('Delete now');
  expect(screen.getByText('No deletion requests')).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByRole('button', { name: 'Deletion requests' })).not.toHaveTextContent(/1/);
});

test('weekly totals step back a week at a time, and never into the future', async () => {
  jest.setSystemTime(new Date('2026-10-28T12:00Z'));
  const totals = {
    userId: 'd1',
    memberNumber: 7,
    name: 'Amir',
    trips: 2,
    unpaid: 300,
    refunded: 500,
  };
  server.on('GET /admin/member-totals', ({ query }) => ({
    weekStart: query.week ?? '2026-10-26',
    currency: 'EUR',
    members: [{ ...totals, collected: query.week === '2026-10-19' ? 7000 : 1000 }],
  }));
  await renderAsAdmin(MemberTotals);
  expect(screen.getByText('Member 7 · 2 trips')).toBeOnTheScreen();
  ['Collected: €10.00', 'Unpaid: €3.00', 'Refunded: €5.00'].forEach((figure) =>
    expect(screen.getByLabelText(figure)).toBeOnTheScreen(),
  );
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  await press('Previous week');
  expect(screen.getByText('19 Oct – 25 Oct 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('Collected: €70.00')).toBeOnTheScreen();
});

test.each([
  ['No applications waiting', Applications, []],
  ['No members yet', Members, []],
  ['No members yet', MemberTotals, { weekStart: '2026-10-26', members: [] }],
  ['No rides yet', CoopRides, []],
  ['No flagged ratings', FlaggedRatings, []],
  ['No deletion requests', Deletions, []],
])('a list that failed offers Retry, and then says “%s”', async (text, List, nothing) => {
  server.on('GET /admin/:list', NO_CONNECTION);
  await renderAsAdmin(List);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  server.on('GET /admin/:list', nothing);
  await press('Retry');
  expect(screen.getByText(text)).toBeOnTheScreen();
});
