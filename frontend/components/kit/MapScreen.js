import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { Stack } from './layout';
import { Sheet } from './Sheet';
import { Pinned, useLargeText } from './textSize';
import { useEdges } from './useEdges';
import { useHeight } from './useHeight';
import { useShortScreen } from './useShortScreen';

const LEAST_MAP = '18%';
const MAP_STRIP = 56;

/**
 * A map edge to edge, with things floating on it and a sheet. `map` is told what they cover. With
 * `sheetFirst`, a short screen keeps only a strip of map, so that a price and its terms fit.
 */
export function MapScreen({ map, top, footer, sheetFirst, children }) {
  const edges = useEdges();
  const short = useShortScreen();
  // In large text they would not fit anyway.
  const large = useLargeText();
  const leastMap = sheetFirst && short && !large ? MAP_STRIP : LEAST_MAP;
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
          <Pinned>{top}</Pinned>
        </Stack>
        <View testID="open-map" style={[styles.openMap, { minHeight: leastMap }]} />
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
