import { screen, userEvent } from '@testing-library/react-native';
import { EVENT } from '../../../common/events.js';
import { selectMode } from '../../store/account/slice';
import { anAdmin, fill } from '../../test/coop';
import { aDriver } from '../../test/driving';
import { aCoop, aUser } from '../../test/fixtures';
import { currentRoute, press, renderScreen } from '../../test/render';
import { renderApp } from '../../test/renderApp';
import { serverSends } from '../../test/renderRide';
import { server } from '../../test/server';
import { Apply } from './Apply';
import { Membership } from './Membership';

const NEIGHBOUR = aCoop({ id: '3f0c1c1e-6a55-4c5e-9d5b-0d3a4b1c2e02', name: 'Hill Co-op' });

const aDriverWho = (status, statusReason) => aDriver({ status, statusReason, online: false });
const applications = () => server.calls('POST /driver/application').map(({ body }) => body);

beforeEach(() => {
  server.on('GET /coops', [aCoop(), NEIGHBOUR]);
  server.on('POST /driver/application', ({ body }) => ({ ...body, status: 'pending' }));
});

test('a new driver is told what is missing, applies and then waits', async () => {
  await renderScreen(Membership, { user: aUser() });
  await press('Send application');
  expect(screen.getByText('Choose a co-op.')).toBeOnTheScreen();
  expect(screen.getByText('A plate has 2 to 10 letters or digits.')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('radio', { name: 'Hill Co-op' }));
  await fill('Make', 'Kia');
  await fill('Model', 'Niro');
  await fill('Colour', ' dark blue ');
  await fill('Plate', 'abc-12 d');
  await press('Send application');
  expect(applications()).toEqual([
    {
      coopId: NEIGHBOUR.id,
      vehicleMake: 'Kia',
      vehicleModel: 'Niro',
      vehicleColour: 'dark blue',
      plate: 'ABC12D',
      seats: 4,
    },
  ]);
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  expect(screen.getByText('Hill Co-op')).toBeOnTheScreen();
});

test('the screen moves on by itself at approval, and back at suspension', async () => {
  await renderApp({ user: aDriverWho('pending') });
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();

  await serverSends(EVENT.account, aDriverWho('approved'));
  expect(screen.getByText('You are offline')).toBeOnTheScreen();

  await serverSends(EVENT.account, aDriverWho('suspended', 'Insurance lapsed'));
  expect(screen.getByText('Insurance lapsed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /appl/i })).toBeNull();
});

test('a rejected applicant reads the reason, and may ride or apply again', async () => {
  const { store } = await renderScreen(Membership, { user: aDriverWho('rejected', 'No licence') });
  expect(screen.getByText('No licence')).toBeOnTheScreen();
  await press('Go on as a rider');
  expect(selectMode(store.getState())).toBe('rider');
  await press('Apply again');
  expect(currentRoute().name).toBe('Apply');
});

test('a member is warned that a changed vehicle needs approval, and leaves once it is sent', async () => {
  await renderScreen(Apply, { user: aDriverWho('approved') });
  expect(screen.getByText('A change needs approval again')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send for approval' })).toBeDisabled();
  await fill('Plate', 'NEW1');
  await press('Send for approval');
  expect(applications()).toMatchObject([
    { coopId: aCoop().id, vehicleMake: 'Volvo', plate: 'NEW1' },
  ]);
  expect(currentRoute().name).toBe('Tabs');
});

test('an admin is offered their own co-op only', async () => {
  await renderScreen(Apply, { user: anAdmin() });
  expect(screen.getByText(aCoop().name)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Change co-op' })).toBeNull();
});

test('going back asks before it drops what was typed', async () => {
  await renderScreen(Apply);
  await fill('Make', 'Kia');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Make')).toHaveDisplayValue('Kia');
  await press('Back');
  await press('Discard');
  expect(currentRoute().name).toBe('Tabs');
});
