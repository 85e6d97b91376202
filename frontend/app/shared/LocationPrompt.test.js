import { act, screen, userEvent } from '@testing-library/react-native';
import { Text } from '../../components/kit';
import { useMyPosition } from '../../hooks/useMyPosition';
import { aDriver } from '../../test/driving';
import { onRoad } from '../../test/liveRide';
import { phone } from '../../test/phone';
import { advance, renderScreen } from '../../test/render';
import { LocationPrompt, useLocationPromptDue } from './LocationPrompt';

function Home() {
  const { permission, position } = useMyPosition();
  return <Text>{`${permission} at ${position?.lat}`}</Text>;
}

const Gate = () => (useLocationPromptDue() ? <LocationPrompt /> : <Home />);

test.each([
  ['granted', 'granted at 57.7'],
  ['denied', 'denied at undefined'],
])('its one button opens the system’s question, and %s leads on', async (answer, home) => {
  Object.assign(phone, { permission: 'undetermined', answer, position: onRoad(0) });
  await renderScreen(Gate);
  expect(screen.getByText(/you can still type a pickup address/)).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button'));
  await advance(50);
  expect(screen.getByText(home)).toBeOnTheScreen();
});

test('a driver is told that there is no going online without it', async () => {
  phone.permission = 'undetermined';
  await renderScreen(Gate, { user: aDriver({ online: false }) });
  expect(screen.getByText(/Without location, you cannot go online/)).toBeOnTheScreen();
});

test('with permission there is no prompt, and the position ignores drift', async () => {
  phone.position = onRoad(0);
  await renderScreen(Gate);
  await act(() => phone.moveTo(onRoad(5)));
  expect(screen.getByText('granted at 57.7')).toBeOnTheScreen();
  await act(() => phone.moveTo(onRoad(50)));
  expect(screen.getByText(`granted at ${onRoad(50).lat}`)).toBeOnTheScreen();
});
