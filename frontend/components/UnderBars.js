import { useState } from 'react';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

/** While one of the `bars` shows, it takes the status bar's room, and the screens need not. */
export function UnderBars({ bars, children }) {
  const insets = useSafeAreaInsets();
  const [barsShow, setBarsShow] = useState(false);
  const measureBars = ({ nativeEvent }) => setBarsShow(nativeEvent.layout.height > 0);
  return (
    <>
      <View collapsable={false} onLayout={measureBars}>
        {bars}
      </View>
      {/* It measures the frame under the bars. In a browser, its insets would be the window's. */}
      <SafeAreaProvider>
        <SafeAreaInsetsContext value={barsShow ? { ...insets, top: 0 } : insets}>
          {children}
        </SafeAreaInsetsContext>
      </SafeAreaProvider>
    </>
  );
}
