import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, space } from '../../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { Stack } from './layout';
import { Sheet } from './Sheet';
import { useEdges } from './useEdges';
import { useHeight } from './useHeight';
import { useShortScreen } from './useShortScreen';

const LARGE_TEXT = 1.2;

/** The map that a tall sheet leaves in sight. On a short screen, the sheet gets the room to fit. */
function useLeastMap() {
  const { fontScale } = useWindowDimensions();
  return useShortScreen() && fontScale < LARGE_TEXT ? 56 : '18%';
}

/** A map edge to edge, with things floating on it and a sheet. `map` is told what they cover. */
export function MapScreen({ map, top, footer, children }) {
  const edges = useEdges();
  const leastMap = useLeastMap();
  const [topHeight, measureTop] = useHeight();
  const [sheetHeight, measureSheet] = useHeight();
  return (
    <View style={styles.backdrop}>
      {map({ top: topHeight, bottom: sheetHeight })}
      <AboveKeyboard style={styles.overlay}>
        <Stack
          gap="sm"
          onLayout={measureTop}
          style={[styles.top, { paddingTop: edges.top + space.lg }]}
        >
          {top}
        </Stack>
        <View style={[styles.openMap, { minHeight: leastMap }]} />
        <Sheet footer={footer} onLayout={measureSheet}>
          {children}
        </Sheet>
      </AboveKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  top: { paddingHorizontal: space.lg, pointerEvents: 'box-none' },
  openMap: { flexGrow: 1, pointerEvents: 'none' },
});
