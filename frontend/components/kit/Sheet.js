import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useElapsed } from '../../hooks/useElapsed';
import { colors, radius, shadow, space } from '../../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { IconButton } from './Button';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { useEdges } from './useEdges';
import { useFocusTrap } from './useFocusTrap';
import { useShortScreen } from './useShortScreen';

/** A sliver of map that a tall sheet still leaves in sight. */
const LEAST_MAP = 56;
const OPENING_MS = 400;

export function Sheet({ footer, style, children, ...props }) {
  const { bottom } = useEdges();
  const short = useShortScreen();
  const [room, measureRoom] = useHeight();
  const [contentHeight, setContentHeight] = useState(0);
  const scrolls = room > 0 && contentHeight > room + 1;
  return (
    <View {...props} style={[styles.sheet, { paddingBottom: bottom + space.md }, style]}>
      <View style={[styles.handle, short && styles.closeHandle]} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={[styles.content, short && styles.closeContent]}
        // Lets a keyboard scroll it.
        tabIndex={scrolls ? 0 : undefined}
        onLayout={measureRoom}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {children}
      </ScrollView>
      {Boolean(footer) && (
        <Stack gap="sm" style={[styles.footer, scrolls && styles.underEdge]}>
          {footer}
        </Stack>
      )}
    </View>
  );
}

/** Takes the second half of a double tap, which would answer or dismiss a sheet unread. */
function TapShield() {
  return !useElapsed(OPENING_MS) && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

/** Without `onClose`, only one of its own buttons can end it. */
export function ModalSheet({ visible, onClose, title, label = title, footer, children }) {
  const [room, measureRoom] = useHeight();
  const { height } = useWindowDimensions();
  const maxHeight = (room || height) - useEdges().top - space.xxl;
  const focusTrap = useFocusTrap(onClose);
  if (!visible) return null;
  return (
    <Portal>
      <AboveKeyboard style={styles.overlay}>
        <View style={styles.overlay} onLayout={measureRoom}>
          <Modal
            visible
            dismissable={Boolean(onClose)}
            onDismiss={onClose}
            overlayAccessibilityLabel="Dismiss"
            style={styles.modal}
          >
            <Sheet
              footer={footer}
              role="dialog"
              aria-label={label}
              style={{ maxHeight }}
              {...focusTrap}
            >
              {Boolean(title) && (
                <Row between>
                  <Text variant="title">{title}</Text>
                  {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
                </Row>
              )}
              {children}
            </Sheet>
          </Modal>
        </View>
      </AboveKeyboard>
      <TapShield />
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
      <AboveKeyboard style={styles.overlay}>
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
      </AboveKeyboard>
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
    // A dialog takes the focus as a whole, which needs no ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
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
  closeHandle: { marginVertical: space.sm },
  closeContent: { gap: space.sm },
  footer: { paddingHorizontal: space.xl, paddingTop: space.sm },
  underEdge: { boxShadow: `0 -1px 0 ${colors.border}` },
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  ground: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  overlay: { flex: 1, pointerEvents: 'box-none' },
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
