import { screen, userEvent } from '@testing-library/react-native';
import { HOUR, MINUTE } from '../../../common/rules.js';
import { anAdmin, fill, renderAsAdmin } from '../../test/coop';
import { aDriver } from '../../test/driving';
import { DRIVER } from '../../test/liveRide';
import { advance, press, SETTLE_MS } from '../../test/render';
import { NO_CONNECTION, server } from '../../test/server';
import { FlaggedRatings } from './FlaggedRatings';
import { Applications, Member, Members } from './Members';

const aMember = (over) => ({
  ...DRIVER,
  ...aDriver().driver,
  online: false,
  decisions: [],
  ...over,
});
const decisions = () => server.calls('PUT /admin/drivers/:userId').map(({ body }) => body);

function serveMember(member) {
  server.on('GET /admin/drivers', ({ query }) => (query.status === member.status ? [member] : []));
  server.on('PUT /admin/drivers/:userId', ({ body }) => Object.assign(member, body));
}

test('approving takes the statement on licence and experience', async () => {
  serveMember(aMember({ status: 'pending' }));
  await renderAsAdmin(Applications);
  await press('Approve Amir Lund');
  expect(screen.getByText(/valid licence and is an experienced professional/)).toBeOnTheScreen();
  expect(decisions()).toEqual([]);
  await press('Confirm and approve');
  expect(decisions()).toEqual([
    { status: 'approved', licenceChecked: true, plate: aMember().plate },
  ]);
  expect(screen.getByText('No applications waiting')).toBeOnTheScreen();
});

test('rejecting needs a reason, which survives a failed save', async () => {
  const member = aMember({ status: 'pending' });
  serveMember(member);
  await renderAsAdmin(Applications);
  await press('Reject Amir Lund');
  await press('Reject application');
  expect(screen.getByText('Enter a reason.')).toBeOnTheScreen();

  server.on('PUT /admin/drivers/:userId', NO_CONNECTION);
  await fill('Reason', 'No licence');
  await press('Reject application');
  serveMember(member);
  await press('Reject application');
  expect(decisions().at(-1)).toEqual({ status: 'rejected', reason: 'No licence' });
  expect(screen.getByText('No applications waiting')).toBeOnTheScreen();
});

test('a member is suspended and reinstated', async () => {
  serveMember(aMember());
  await renderAsAdmin(Members);
  await press('Suspend Amir Lund');
  await fill('Reason', 'Insurance lapsed');
  await press('Suspend member');
  await userEvent.press(screen.getByRole('radio', { name: 'Suspended' }));
  await advance(SETTLE_MS);
  await press('Reinstate Amir Lund');
  await press('Confirm and reinstate');
  expect(decisions().map(({ status }) => status)).toEqual(['suspended', 'approved']);
  expect(screen.getByText('Nobody is suspended')).toBeOnTheScreen();
});

test('a member shows vehicle, rating, and who decided and when', async () => {
  const createdAt = '2026-03-02T12:00:00';
  const record = [
    { status: 'approved', licenceChecked: true, byName: null, createdAt },
    { status: 'rejected', reason: 'No licence', byName: 'Karin Berg', createdAt },
  ];
  serveMember(aMember({ decisions: record }));
  await renderAsAdmin(Members);
  expect(screen.getByText('MLB482 · 4 seats')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rated 4.9 of 5')).toBeOnTheScreen();
  expect(screen.getByText('Approved by the operator · 2 Mar 2026, 13:00')).toBeOnTheScreen();
  await press('Show 1 earlier decision');
  expect(screen.getByText(/Rejected by Karin Berg/)).toBeOnTheScreen();
  expect(screen.getByText('“No licence”')).toBeOnTheScreen();
});

test('who is online is kept up to date, and a silent phone is told apart', async () => {
  const heard = (ago) => aMember({ online: true, lastSeenAt: new Date(Date.now() - ago) });
  serveMember(heard(HOUR));
  await renderAsAdmin(Members);
  expect(screen.getByText('Online, no signal')).toBeOnTheScreen();
  server.on('GET /admin/drivers', () => [heard(0)]);
  await advance(MINUTE);
  expect(screen.getByText('Online')).toBeOnTheScreen();
});

test('an admin cannot decide on their own application', async () => {
  serveMember(aMember({ status: 'pending', userId: anAdmin().id }));
  await renderAsAdmin(Applications);
  expect(screen.getByText('This is you, so another admin decides.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Approve/ })).toBeNull();
});

test('a change of vehicle shows a shared plate first, and is decided on the version seen', async () => {
  const pendingVehicle = { vehicleMake: 'Kia', vehicleModel: 'Niro', plate: 'NEW1', seats: 4 };
  const samePlate = [{ name: 'Bo Lind' }];
  serveMember(aMember({ pendingVehicle, samePlate, version: 7, phone: '+46701740605' }));
  await renderAsAdmin(Members);
  expect(screen.getByText('+46701740605')).toBeOnTheScreen();
  await press('Approve Amir Lund');
  expect(screen.getAllByText(/NEW1 is also the plate of Bo Lind/)).toHaveLength(2);
  await press('Approve vehicle');
  expect(decisions()).toMatchObject([{ status: 'approved', plate: 'NEW1', version: 7 }]);
});

test('a search looks through every status', async () => {
  serveMember(aMember());
  await renderAsAdmin(Members);
  await fill(/^Search by/, ' lind ');
  await advance(400);
  await advance(SETTLE_MS);
  expect(server.calls('GET /admin/drivers').at(-1).query).toEqual({ q: 'lind', limit: 30 });
  expect(screen.getByText('Nobody found')).toBeOnTheScreen();
});

test('a flagged rating leads to its member, and leaves the list once it is handled', async () => {
  const people = { fromRole: 'rider', toUserId: 'driver-1', toName: 'Amir' };
  let waiting = [{ id: 'r1', stars: 1, createdAt: '2026-07-01T22:30Z', ...people }];
  server.on('GET /admin/flagged-ratings', () => waiting);
  server.on('POST /admin/flagged-ratings/r1/handled', () => (waiting = []));
  server.on('GET /admin/drivers/driver-1', aMember());
  await renderAsAdmin(FlaggedRatings, { screens: { Member } });
  expect(screen.getByText('2 Jul 2026, 00:30')).toBeOnTheScreen();
  await press('See member');
  expect(screen.getByText('MLB482 · 4 seats')).toBeOnTheScreen();
  await press('Back');
  await press('Mark handled');
  await fill('What was done', 'Spoke to him');
  await press('Save note');
  expect(server.calls('POST /admin/flagged-ratings/r1/handled')[0].body).toEqual({
    note: 'Spoke to him',
  });
  expect(screen.getByText('No flagged ratings')).toBeOnTheScreen();
});
