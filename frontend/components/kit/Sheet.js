import { useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { colors, radius, shadow, space } from '../../theme';
import { IconButton } from './Button';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { useEdges } from './useEdges';

/** A sliver of map that a tall sheet still leaves in sight. */
const LEAST_MAP = 56;

export function Sheet({ footer, onLayout, style, children }) {
  const { bottom } = useEdges();
  return (
    <View onLayout={onLayout} style={[styles.sheet, { paddingBottom: bottom + space.md }, style]}>
      <View style={styles.handle} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {Boolean(footer) && (
        <Stack gap="sm" style={styles.footer}>
          {footer}
        </Stack>
      )}
    </View>
  );
}

/** Without `onClose`, only one of its own buttons can end it. */
export function ModalSheet({ visible, onClose, title, label = title, footer, children }) {
  const maxHeight = useWindowDimensions().height - useEdges().top - space.xxl;
  if (!visible) return null;
  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onClose)}
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={styles.modal}
      >
        <KeyboardAvoidingView
          behavior="padding"
          role="dialog"
          aria-label={label}
          style={{ maxHeight }}
        >
          <Sheet footer={footer}>
            {Boolean(title) && (
              <Row between>
                <Text variant="title">{title}</Text>
                {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
              </Row>
            )}
            {children}
          </Sheet>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

function useHeight() {
  const [height, setHeight] = useState(0);
  // A screen that is covered by another measures zero in a browser.
  return [height, ({ nativeEvent }) => setHeight((old) => nativeEvent.layout.height || old)];
}

/** A map edge to edge, with things floating on it and a sheet. `map` is told what they cover. */
export function MapScreen({ map, top, controls, footer, children }) {
  const edges = useEdges();
  const [topHeight, measureTop] = useHeight();
  const [sheetHeight, measureSheet] = useHeight();
  return (
    <View style={styles.ground}>
      {map({ top: topHeight, bottom: sheetHeight })}
      <KeyboardAvoidingView behavior="padding" style={styles.overMap}>
        <Stack
          gap="sm"
          onLayout={measureTop}
          style={[styles.top, { paddingTop: edges.top + space.lg }]}
        >
          {top}
        </Stack>
        <Stack gap="sm" style={styles.controls}>
          {controls}
        </Stack>
        <Sheet footer={footer} onLayout={measureSheet}>
          {children}
        </Sheet>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    ...shadow.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  scroller: { flexGrow: 0 },
  content: { gap: space.md, paddingHorizontal: space.xl, paddingBottom: space.xs },
  footer: { paddingHorizontal: space.xl, paddingTop: space.sm },
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  ground: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  overMap: { flex: 1, pointerEvents: 'box-none' },
  top: { paddingHorizontal: space.lg, pointerEvents: 'box-none' },
  controls: {
    flexGrow: 1,
    minHeight: LEAST_MAP,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    pointerEvents: 'box-none',
  },
});
