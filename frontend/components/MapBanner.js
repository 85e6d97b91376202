import { StyleSheet } from 'react-native';
import { colors, radius, shadow, space } from '../theme';
import { Icon, Row, Stack, Text, useLargeText, useShortScreen } from './kit';

/** A time or a distance, for the banner's `right`. */
export const BannerFigure = (props) => (
  <Text variant="heading" role={undefined} color={colors.onInk} style={styles.figure} {...props} />
);

/** The black banner that floats at the top of a ride's map. */
export function MapBanner({ icon, title, detail, right }) {
  const short = useShortScreen();
  const large = useLargeText();
  const sign = icon && <Icon name={icon} size={32} color={colors.onInk} />;
  const headline = (
    <Text variant="heading" color={colors.onInk} numberOfLines={3}>
      {title}
    </Text>
  );
  const subline = (
    <Text variant="small" color={colors.mutedOnInk} numberOfLines={short && !large ? 1 : 2}>
      {detail}
    </Text>
  );
  const frame = [styles.banner, short && styles.low];

  // Between the icon and the figure, large text would leave no room for a street's name.
  if (large) {
    return (
      <Stack gap={2} style={frame}>
        <Row>
          {sign}
          {headline}
        </Row>
        <Row between>
          {subline}
          {right}
        </Row>
      </Stack>
    );
  }
  return (
    <Row style={frame}>
      {sign}
      <Stack gap={2} grow>
        {headline}
        {subline}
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
  figure: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  low: { paddingVertical: space.md },
});
