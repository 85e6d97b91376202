import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../theme';
import { Touchable } from './Button';
import { Card } from './Card';
import { Divider, Row, Stack } from './layout';
import { Text } from './Text';

const END_NAMES = { pickup: 'Pickup', drop: 'Destination' };

export function PlaceDot({ end }) {
  return <View style={[styles.dot, { backgroundColor: colors[end] }]} />;
}

function End({ end, label, onPress }) {
  const name = `${END_NAMES[end]}: ${label}`;
  const row = (
    <Row style={styles.end}>
      <PlaceDot end={end} />
      <Text variant="strong" numberOfLines={onPress ? 1 : 2}>
        {label}
      </Text>
    </Row>
  );
  if (!onPress) return row;
  return (
    <Touchable label={name} accessibilityHint="Changes the place" onPress={onPress}>
      {row}
    </Touchable>
  );
}

export function RouteCard(props) {
  const { pickup, drop, onPressPickup, onPressDrop, floating, bare, left, style } = props;
  const ends = (
    <Row gap="xs" style={bare && style}>
      {left}
      <Stack gap={0} grow>
        <End end="pickup" label={pickup} onPress={onPressPickup} />
        <Divider />
        <End end="drop" label={drop} onPress={onPressDrop} />
      </Stack>
    </Row>
  );
  if (bare) return ends;
  return (
    <Card floating={floating} style={[styles.card, left && styles.besideButton, style]}>
      {ends}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  besideButton: { paddingLeft: space.xs },
  end: { minHeight: size.touch },
  dot: { width: 10, height: 10, borderRadius: radius.round },
});
