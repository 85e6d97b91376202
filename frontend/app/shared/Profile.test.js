import { act, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { MAX_PHOTO_BYTES } from '../../../common/rules.js';
import { readToken } from '../../services/server/tokenStorage';
import { selectMode, selectUser, signedOut } from '../../store/account/slice';
import { connectionChanged } from '../../store/connection/slice';
import { fill } from '../../test/coop';
import { aDriver, serveShift } from '../../test/driving';
import { aCoop, aUser } from '../../test/fixtures';
import { phone } from '../../test/phone';
import { advance, currentRoute, press, renderScreen } from '../../test/render';
import { NO_ANSWER, NO_CONNECTION, refusal, server } from '../../test/server';
import { Profile } from './Profile';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const renderProfile = (user) => renderScreen(Profile, { user, screens: { Home: () => null } });

const choosePhoto = (fileSize) =>
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///me.jpg', fileSize }] });

test('a name is checked, survives a failed save and then shows', async () => {
  await renderProfile();
  await press('Edit name');
  await fill('Your name', ' ');
  await press('Save');
  expect(screen.getByText('Enter your name.')).toBeOnTheScreen();

  server.on('PATCH /me', NO_CONNECTION);
  await fill('Your name', ' Maja Lind ');
  await press('Save');
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue(/Maja Lind/);

  server.on('PATCH /me', ({ body }) => aUser(body));
  await press('Save');
  expect(screen.getByRole('heading', { name: 'Maja Lind' })).toBeOnTheScreen();
});

test('a photo is sent as a form, unless it is too large or none was chosen', async () => {
  server.on('PUT /me/photo', aUser({ photoUrl: '/photos/1' }));
  await renderProfile();
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await press('Add a photo');
  choosePhoto(MAX_PHOTO_BYTES + 1);
  await press('Add a photo');
  expect(screen.getByText('Choose a photo of at most 10 MB.')).toBeOnTheScreen();
  expect(server.calls('PUT /me/photo')).toEqual([]);

  choosePhoto(MAX_PHOTO_BYTES);
  await press('Add a photo');
  expect(server.calls('PUT /me/photo')[0].body.has('photo')).toBe(true);
  expect(screen.getByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
});

test('a rider can apply to drive, and has nothing to switch to', async () => {
  await renderProfile();
  expect(screen.queryByText(/Switch to/)).toBeNull();
  await press('Apply to drive');
  expect(currentRoute().name).toBe('Apply');
});

test('a member opens their co-op’s fares', async () => {
  await renderProfile(aDriver({ online: false }));
  await press('Our fares');
  expect(currentRoute()).toEqual({ name: 'OurFares', params: { coopId: aCoop().id } });
});

test('an online driver goes offline before switching to riding', async () => {
  const shift = serveShift();
  const { store } = await renderProfile(aDriver());
  await press('Switch to riding');
  expect(selectMode(store.getState())).toBe('driver');
  await press('Go offline');
  expect(shift.online).toBe(false);
  expect(selectMode(store.getState())).toBe('rider');
});

test('going offline to ride does not wait for a slow server', async () => {
  server.on('PUT /driver/online', NO_ANSWER);
  const { store } = await renderProfile(aDriver());
  await press('Switch to riding');
  await press('Go offline');
  expect(selectMode(store.getState())).toBe('rider');
  expect(phone.task).toBeNull();
});

test('signing out clears the device', async () => {
  const { store } = await renderProfile();
  await press('Sign out');
  await press('Yes, sign out');
  expect(server.calls('POST /auth/sign-out')).toHaveLength(1);
  expect(selectUser(store.getState())).toBeNull();
  expect(await readToken()).toBeNull();
});

test('a sign-out without a connection reaches the server once there is one, and only once', async () => {
  const { store } = await renderProfile();
  const setOnline = (online) => act(async () => store.dispatch(connectionChanged(online)));
  await setOnline(false);
  await press('Sign out');
  await press('Yes, sign out');
  expect(await readToken()).toBeNull();

  server.on('POST /auth/sign-out', null);
  for (const online of [true, false, true]) {
    await setOnline(online);
    await advance(100);
  }
  expect(server.calls('POST /auth/sign-out').map(({ headers }) => headers.Authorization)).toEqual([
    'Bearer test-token',
  ]);
});

test('deleting names a debt, asks first and signs out by choice, whichever news comes first', async () => {
  const unpaidRide = { id: 'ride-1', amountOwed: 1200, currency: 'EUR' };
  const { store } = await renderProfile(aUser({ unpaidRide }));
  server.on('POST /me/deletion', () => {
    store.dispatch(signedOut());
    return { status: 'open' };
  });
  await press('Delete my data');
  expect(screen.getByText(/You still owe €12\.00/)).toBeOnTheScreen();
  expect(server.calls('POST /me/deletion')).toEqual([]);

  await press('Delete and sign out');
  expect(store.getState().session).toMatchObject({ user: null, expired: false });
  expect(screen.getByText('Your data will be deleted within 30 days.')).toBeOnTheScreen();
});

test('a refused deletion says why and keeps the person signed in', async () => {
  server.on('POST /me/deletion', refusal(409, 'ride_active', 'Finish your ride first.'));
  await renderProfile();
  await press('Delete my data');
  await press('Delete and sign out');
  expect(screen.getByText('Finish your ride first.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete my data' })).toBeEnabled();
});
