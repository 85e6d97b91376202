import { AppState } from 'react-native';

export function watchForeground(onForeground) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') onForeground();
  });
  return () => subscription.remove();
}
