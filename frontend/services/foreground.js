import { AppState } from 'react-native';

const onAppState = (matches) => (listener) => {
  const subscription = AppState.addEventListener('change', (state) => matches(state) && listener());
  return () => subscription.remove();
};

export const watchForeground = onAppState((state) => state === 'active');

/** From iOS's app switcher, an app that is only inactive can be closed with no further word. */
export const watchLeaving = onAppState((state) => state !== 'active');
