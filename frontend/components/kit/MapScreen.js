import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { Stack } from './layout';
import { Sheet } from './Sheet';
import { useEdges } from './useEdges';
import { useHeight } from './useHeight';

/** A sliver of map that a tall sheet still leaves in sight. */
const LEAST_MAP = 56;

/** A map edge to edge, with things floating on it and a sheet. `map` is told what they cover. */
export function MapScreen({ map, top, footer, children }) {
  const edges = useEdges();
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
        <View style={styles.openMap} />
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
  openMap: { flexGrow: 1, minHeight: LEAST_MAP, pointerEvents: 'none' },
});
