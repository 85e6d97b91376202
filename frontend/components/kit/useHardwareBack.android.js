import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While the screen is in front, the phone's Back calls `onBack`, if given, instead of leaving. */
export function useHardwareBack(onBack) {
  const listening = useIsFocused() && Boolean(onBack);
  // The newest listener goes first, so listening anew on a render would get ahead of an open sheet.
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (!listening) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => listener.remove();
  }, [listening]);
}
