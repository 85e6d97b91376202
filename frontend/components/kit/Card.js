import { StyleSheet, View } from 'react-native';
import { colors, radius, shadow, space } from '../../theme';
import { Touchable } from './Button';
import { Icon, Spinner } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { useLargeText } from './textSize';

export function Card({ title, onPress, label, floating, hero, style, children }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress, label })}
      style={[styles.card, hero && styles.hero, floating && shadow.floating, style]}
    >
      {Boolean(title) && <Text variant="section">{title}</Text>}
      {children}
    </Container>
  );
}

export function ListRow(props) {
  const { icon, left, title, detail, right, onPress, label, chevron, loading, style } = props;
  // In large text, the words need the icon's room.
  const large = useLargeText();
  const row = (
    <Row style={[styles.row, style]}>
      {left}
      {icon && !large && (
        <View style={styles.disc}>
          <Icon name={icon} />
        </View>
      )}
      <Stack gap={2} grow>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(detail) && <Text variant="small">{detail}</Text>}
      </Stack>
      {typeof right === 'string' ? <Text variant="strong">{right}</Text> : right}
      {loading && <Spinner size={18} />}
      {chevron && !loading && <Icon name="chevron-forward" size={18} color={colors.muted} />}
    </Row>
  );
  if (!onPress) return row;
  return (
    <Touchable label={label} onPress={onPress} disabled={loading} aria-busy={loading}>
      {row}
    </Touchable>
  );
}

export function StatTile({ value, label, style }) {
  return (
    <Stack gap={2} grow style={[styles.tile, style]}>
      <Text variant="heading" role={undefined} style={styles.figure}>
        {value}
      </Text>
      <Text variant="small">{label}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  hero: { padding: space.xl, borderRadius: radius.sheet },
  row: { paddingVertical: space.xs },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  tile: { padding: space.lg, borderRadius: radius.card, backgroundColor: colors.page },
  figure: { fontSize: 20 },
});
