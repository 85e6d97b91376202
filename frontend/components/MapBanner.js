import { StyleSheet } from 'react-native';
import { colors, radius, shadow, space } from '../theme';
import { Icon, Row, Stack, Text, useShortScreen } from './kit';

/** The black banner that floats at the top of a ride's map. */
export function MapBanner({ icon, title, detail, right }) {
  const short = useShortScreen();
  return (
    <Row style={[styles.banner, short && styles.low]}>
      {icon && <Icon name={icon} size={32} color={colors.onInk} />}
      <Stack gap={2} grow>
        <Text variant="heading" color={colors.onInk} numberOfLines={3}>
          {title}
        </Text>
        <Text variant="small" color={colors.mutedOnInk} numberOfLines={short ? 1 : 2}>
          {detail}
        </Text>
      </Stack>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
    ...shadow.floating,
  },
  low: { paddingVertical: space.md },
});
