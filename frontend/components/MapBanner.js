import { StyleSheet } from 'react-native';
import { colors, radius, shadow, space } from '../theme';
import { Icon, Row, Stack, Text, useShortScreen } from './kit';

/** The banner does not scroll, so in large text it must leave room for its words and the map. */
const BannerText = (props) => <Text color={colors.onInk} maxFontSizeMultiplier={1.4} {...props} />;

/** A time or a distance, for the banner's `right`. */
export const BannerFigure = (props) => (
  <BannerText variant="heading" role={undefined} style={styles.figure} {...props} />
);

/** The black banner that floats at the top of a ride's map. */
export function MapBanner({ icon, title, detail, right }) {
  const short = useShortScreen();
  return (
    <Row style={[styles.banner, short && styles.low]}>
      {icon && <Icon name={icon} size={32} color={colors.onInk} />}
      <Stack gap={2} grow>
        <BannerText variant="heading" numberOfLines={3}>
          {title}
        </BannerText>
        <BannerText variant="small" color={colors.mutedOnInk} numberOfLines={short ? 1 : 2}>
          {detail}
        </BannerText>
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
