import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AboveKeyboard } from './AboveKeyboard';

const SHOWN = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });

test('it clears the whole keyboard when a banner has pushed the app down', async () => {
  const underBanner = { x: 0, y: 90, width: 390, height: 710 };
  render(
    <SafeAreaProvider initialMetrics={{ frame: underBanner }}>
      <AboveKeyboard testID="room" />
    </SafeAreaProvider>,
  );
  const layout = { ...underBanner, y: 0 };
  await act(async () =>
    fireEvent(screen.getByTestId('room'), 'layout', { persist() {}, nativeEvent: { layout } }),
  );
  await act(async () =>
    DeviceEventEmitter.emit(SHOWN, { endCoordinates: { screenY: 500, height: 300 } }),
  );
  expect(screen.getByTestId('room')).toHaveStyle({ paddingBottom: 300 });
});
