import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, shadow, space } from '../../theme';
import { Stack } from './layout';
import { Pinned } from './textSize';
import { useEdges } from './useEdges';
import { useOverflow } from './useOverflow';
import { useShortScreen } from './useShortScreen';

export function Sheet({ footer, style, children, ...props }) {
  const { bottom } = useEdges();
  const short = useShortScreen();
  const [overflows, scrollProps] = useOverflow();
  return (
    <View {...props} style={[styles.sheet, { paddingBottom: bottom + space.md }, style]}>
      <View style={[styles.handle, short && styles.closeHandle]} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={[styles.content, short && styles.closeContent]}
        {...scrollProps}
      >
        {children}
      </ScrollView>
      {Boolean(footer) && (
        <Stack gap="sm" style={[styles.footer, overflows && shadow.fold]}>
          <Pinned>{footer}</Pinned>
        </Stack>
      )}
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
});
