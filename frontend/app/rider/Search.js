import { StyleSheet } from 'react-native';
import { ListRow, PlaceDot, Row, Text, Touchable } from '../../components/kit';
import { colors, radius, space } from '../../theme';
import { PlaceSearch } from './places/PlaceSearch';
import { endIn, usePlanning } from './places/usePlanning';

function OtherEnd({ end, name, label, onPress }) {
  return (
    <Touchable label={`${name}: ${label}`} onPress={onPress} style={styles.otherEnd}>
      <Row gap="sm">
        <PlaceDot end={end} />
        <Text numberOfLines={1}>{label}</Text>
      </Row>
    </Touchable>
  );
}

export function Search({ navigation, route }) {
  const end = endIn(route);
  const { pickup, drop, position, canLocate, plan, openPin } = usePlanning();
  const switchTo = (field) => () => navigation.setParams({ field });
  const shared = {
    end,
    title: 'Plan your ride',
    onPick: (place) => plan({ [end]: place }),
    onPin: (draft) => openPin(end, draft),
  };

  if (end === 'drop') {
    const from = pickup?.label ?? (canLocate ? 'Current location' : 'Choose a pickup');
    return (
      <PlaceSearch
        key={end}
        {...shared}
        near={pickup ?? position}
        above={<OtherEnd end="pickup" name="Pickup" label={from} onPress={switchTo('pickup')} />}
      />
    );
  }

  const to = drop?.label ?? 'Where to?';
  return (
    <PlaceSearch
      key={end}
      {...shared}
      near={position ?? drop}
      below={<OtherEnd end="drop" name="Destination" label={to} onPress={switchTo('drop')} />}
      shortcuts={
        canLocate && (
          <ListRow icon="locate" title="Current location" onPress={() => plan({ pickup: null })} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  otherEnd: {
    minHeight: 48,
    paddingHorizontal: space.lg + 1,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
});
