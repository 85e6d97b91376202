import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../theme';
import { Touchable } from './Button';
import { Card } from './Card';
import { Divider, Row, Stack } from './layout';
import { Text } from './Text';
import { useShortScreen } from './useShortScreen';

const END_NAMES = { pickup: 'Pickup', drop: 'Destination' };

export function PlaceDot({ end }) {
  return <View style={[styles.dot, { backgroundColor: colors[end] }]} />;
}

function End({ end, label, onPress, lines, half }) {
  const style = half && styles.half;
  const name = `${END_NAMES[end]}: ${label}`;
  const row = (
    <Row gap={half ? 'sm' : 'md'} style={[styles.end, !onPress && style]}>
      <PlaceDot end={end} />
      <Text variant="strong" numberOfLines={lines}>
        {label}
      </Text>
    </Row>
  );
  if (!onPress) return row;
  return (
    <Touchable label={name} accessibilityHint="Changes the place" onPress={onPress} style={style}>
      {row}
    </Touchable>
  );
}

export function RouteCard(props) {
  const { pickup, drop, onPressPickup, onPressDrop, floating, bare, left, style } = props;
  // Over a map, the card leaves it as much room as it can.
  const sideBySide = useShortScreen() && floating;
  const Ends = sideBySide ? Row : Stack;
  const shared = { lines: floating ? 1 : props.lines, half: sideBySide };
  const ends = (
    <Row gap="xs" style={bare && style}>
      {left}
      <Ends gap={sideBySide ? 'sm' : 0} grow>
        <End end="pickup" label={pickup} onPress={onPressPickup} {...shared} />
        {!sideBySide && <Divider />}
        <End end="drop" label={drop} onPress={onPressDrop} {...shared} />
      </Ends>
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
  end: { minHeight: size.touch, paddingVertical: space.sm },
  half: { flex: 1, minWidth: 0 },
  dot: { width: 10, height: 10, borderRadius: radius.round },
});
