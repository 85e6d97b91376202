import { useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { space } from '../../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { IconButton } from './Button';
import { Row } from './layout';
import { Sheet } from './Sheet';
import { useTapShield } from './TapShield';
import { Text } from './Text';
import { useBrowserBack } from './useBrowserBack';
import { useEdges } from './useEdges';
import { useFocusTrap } from './useFocusTrap';
import { useHeight } from './useHeight';

/** Without `onClose`, only one of its own buttons can end it. */
export function ModalSheet({ visible, onClose, title, label = title, footer, children }) {
  const [room, measureRoom] = useHeight();
  const { height } = useWindowDimensions();
  const maxHeight = (room || height) - useEdges().top - space.xxl;
  const focusTrap = useFocusTrap(onClose);
  useTapShield(visible);
  useBrowserBack(visible, onClose);
  // It makes room only for a keyboard that opens later, as one does for a field of its own.
  useLayoutEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);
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
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'box-none' },
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
});
