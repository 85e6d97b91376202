import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Icon,
  IconButton,
  ListRow,
  MapScreen,
  PlaceDot,
  Row,
  Stack,
  Text,
  toast,
  Touchable,
  useShortScreen,
} from '../../components/kit';
import { TripMap } from '../../components/map/TripMap';
import { useSteadyPoint } from '../../hooks/useSteadyPoint';
import { selectUser } from '../../store/account/slice';
import { useRecentPlacesQuery } from '../../store/booking/places';
import { tripPlanned } from '../../store/booking/slice';
import { colors, radius, shadow, size, space } from '../../theme';
import { firstName } from '../../utils/format';
import { NotServed } from './NotServed';
import { useCoverage } from './places/useCoverage';
import { PlaceRows } from './places/PlaceRows';
import { useHomeBounds } from './places/useHomeBounds';
import { usePlanning } from './places/usePlanning';
import { UnpaidRide } from './UnpaidRide';

function greetingAt(hour) {
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

function CoopPill({ coop, onPress }) {
  return (
    <Touchable label={`${coop.name}: our fares`} onPress={onPress} style={styles.pill}>
      <Row gap={6}>
        <Icon name="people" size={16} />
        <Text variant="strong" numberOfLines={1}>
          {coop.name}
        </Text>
        <Text variant="small" style={styles.whole}>
          · Our fares
        </Text>
      </Row>
    </Touchable>
  );
}

/** Shown whenever a ride would not start where the rider stands. */
function PickupRow({ pickup, trouble, onChange, onClear }) {
  return (
    <Row gap={0}>
      <Stack grow>
        <ListRow
          left={<PlaceDot end="pickup" />}
          title={pickup?.label ?? 'Choose a pickup'}
          detail={pickup ? 'Your pickup' : trouble.reason}
          chevron={!pickup}
          onPress={onChange}
        />
      </Stack>
      {pickup && <IconButton icon="close" label="Clear the pickup" onPress={onClear} />}
    </Row>
  );
}

function WhereTo({ onPress }) {
  return (
    <Touchable label="Where to?" onPress={onPress} style={styles.whereTo}>
      <Row>
        <Icon name="search" color={colors.onInk} />
        <Text variant="strong" color={colors.onInk} style={styles.question}>
          Where to?
        </Text>
        <Icon name="arrow-forward" color={colors.onInk} />
      </Row>
    </Touchable>
  );
}

export function Home({ navigation }) {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const { pickup, position, trouble, requestLocation, plan } = usePlanning();
  const here = useSteadyPoint(position);
  const origin = pickup ?? here;
  const { coop, unserved, ...served } = useCoverage(origin);
  const { data: recent = [] } = useRecentPlacesQuery();
  const recentShown = useShortScreen() ? 2 : 3;
  const bounds = useHomeBounds();

  function search(field) {
    dispatch(tripPlanned({ drop: null }));
    navigation.navigate('Search', { field });
  }

  async function locate() {
    const remaining = trouble && (await requestLocation());
    if (remaining) toast.info(`${remaining.reason}. ${remaining.remedy}`);
  }

  return (
    <MapScreen
      map={(insets) => (
        <TripMap
          me={position}
          pickup={pickup}
          bounds={bounds}
          insets={insets}
          onLocate={locate}
          {...served.map}
        />
      )}
      top={
        coop && (
          <CoopPill
            coop={coop}
            onPress={() => navigation.navigate('OurFares', { coopId: coop.id })}
          />
        )
      }
    >
      <Text variant="title" numberOfLines={2}>
        {greetingAt(dayjs().hour())}, {firstName(user.name)}
      </Text>
      {user.unpaidRide && <UnpaidRide ride={user.unpaidRide} />}
      {unserved && <NotServed nearest={served.nearest} onChangePickup={() => search('pickup')} />}
      {Boolean(pickup || trouble) && (
        <PickupRow
          pickup={pickup}
          trouble={trouble}
          onChange={() => search('pickup')}
          onClear={() => dispatch(tripPlanned({ pickup: null }))}
        />
      )}
      <WhereTo onPress={() => search('drop')} />
      {recent.length > 0 && !unserved && (
        <Stack gap="xs">
          <PlaceRows
            places={recent.slice(0, recentShown)}
            near={origin}
            icon="time-outline"
            onPick={(drop) => plan({ drop })}
          />
        </Stack>
      )}
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
    ...shadow.floating,
  },
  whole: { flexShrink: 0 },
  whereTo: {
    minHeight: size.control + space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
  question: { flex: 1, fontSize: 17 },
});
