import { StyleSheet } from 'react-native';
import { colors, radius, shadow, space } from '../theme';
import { Icon, Row, Stack, Text } from './kit';

/** The black banner that floats at the top of a ride's map. */
export function MapBanner({ icon, title, detail, right }) {
  return (
    <Row style={styles.banner}>
      {icon && <Icon name={icon} size={32} color={colors.onInk} />}
      <Stack gap={2} grow>
        <Text variant="heading" color={colors.onInk} numberOfLines={3}>
          {title}
        </Text>
        <Text variant="small" color={colors.mutedOnInk} numberOfLines={2}>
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
});
