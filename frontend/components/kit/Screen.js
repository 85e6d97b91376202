import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, shadow, space } from '../../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { IconButton } from './Button';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { Pinned } from './textSize';
import { useEdges } from './useEdges';
import { useHardwareBack } from './useHardwareBack';
import { useOverflow } from './useOverflow';

export function BackButton({ onPress, floating, style }) {
  const navigation = useNavigation();
  useHardwareBack(onPress);
  return (
    <IconButton
      icon="arrow-back"
      label="Back"
      floating={floating}
      onPress={() => (onPress ?? navigation.goBack)()}
      style={style}
    />
  );
}

function Header({ title, subtitle, back, action }) {
  return (
    <Row gap="xs" style={styles.header}>
      {back && <BackButton onPress={back === true ? undefined : back} style={styles.back} />}
      <Stack gap={2} grow>
        {Boolean(title) && <Text variant="title">{title}</Text>}
        {Boolean(subtitle) && <Text variant="small">{subtitle}</Text>}
      </Stack>
      {action}
    </Row>
  );
}

export function Screen({ scroll = true, footer, plain, style, children, ...header }) {
  const edges = useEdges();
  const [overflows, scrollProps] = useOverflow();
  const backdrop = { backgroundColor: plain ? colors.surface : colors.page, paddingTop: edges.top };
  const clearOfHomeBar = { paddingBottom: edges.bottom + space.lg };
  return (
    <AboveKeyboard style={[styles.fill, backdrop]}>
      <Pinned>{Boolean(header.title || header.back) && <Header {...header} />}</Pinned>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            styles.scrolled,
            !footer && clearOfHomeBar,
            style,
          ]}
          {...scrollProps}
        >
          {children}
        </ScrollView>
      ) : (
        <Stack style={[styles.fill, styles.content, style]}>{children}</Stack>
      )}
      {Boolean(footer) && (
        <Stack gap="sm" style={[styles.footer, clearOfHomeBar, overflows && shadow.fold]}>
          <Pinned>{footer}</Pinned>
        </Stack>
      )}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: 68,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  back: { marginLeft: -space.sm },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
  scrolled: { flexGrow: 1, paddingBottom: space.sm },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
