import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** It measures itself within its parent, so it must fill the room under the app's banners. */
export function AboveKeyboard(props) {
  const { y: bannersHeight } = useSafeAreaFrame();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={bannersHeight} {...props} />
  );
}
