import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The room that the status bar and the home bar take. Above a tab bar there is no home bar. */
export function useEdges() {
  const { top, bottom } = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return { top, bottom: aboveTabs ? 0 : bottom };
}
