import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { ChangeDestination } from '../../app/rider/ChangeDestination';
import { selectUser } from '../../store/account/slice';
import { aUser } from '../../test/fixtures';
import { aCompletedRide, anAcceptedRide } from '../../test/liveRide';
import { advance, currentRoute, press, renderScreen, SETTLE_MS } from '../../test/render';
import { renderApp } from '../../test/renderApp';
import { renderRide, serverSends } from '../../test/renderRide';
import { server } from '../../test/server';
import { BackButton, Button } from '.';

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

async function pressPhoneBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advance(SETTLE_MS);
}

async function openPinOfNewDestination() {
  server.on('GET /places/recent', []);
  await renderRide(anAcceptedRide({ status: 'in_progress' }), { screens: { ChangeDestination } });
  await press('Change destination');
  await press(/map/i);
}

testOnAndroid('Back leads from the pin to the search, and from there to the trip', async () => {
  await openPinOfNewDestination();
  await pressPhoneBack();
  expect(screen.getByText('New destination')).toBeOnTheScreen();

  await pressPhoneBack();
  expect(currentRoute().name).toBe('Subject');
});

test('the pin still gives way when the trip ends', async () => {
  await openPinOfNewDestination();
  await serverSends('ride', aCompletedRide());
  expect(currentRoute().name).toBe('Subject');
});

testOnAndroid('Back leads from "About you" to the start, as its arrow does', async () => {
  const user = aUser({ name: null });
  server.on('GET /me', user);
  const { store } = await renderApp({ user });
  await pressPhoneBack();
  expect(selectUser(store.getState())).toBeNull();
});

testOnAndroid('the arrow of a covered screen leaves Back alone', async () => {
  const onBack = jest.fn();
  await renderScreen(({ navigation }) => (
    <>
      <BackButton onPress={onBack} />
      <Button title="Cover" onPress={() => navigation.navigate('OurFares')} />
    </>
  ));
  await press('Cover');
  await pressPhoneBack();
  expect(currentRoute().name).toBe('Subject');
  expect(onBack).not.toHaveBeenCalled();
});
