import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, ListRow, Pill, Screen } from '../../components/kit';
import { TripMap } from '../../components/map/TripMap';
import { RowGroup } from '../../components/RowGroup';
import { selectUser } from '../../store/account/slice';
import {
  useCoopRidesInfiniteQuery,
  useDeletionsInfiniteQuery,
  useFlaggedRatingsInfiniteQuery,
  useMembersInfiniteQuery,
} from '../../store/admin/endpoints';
import { useCoopQuery } from '../../store/coops/endpoints';
import { radius } from '../../theme';
import { useFreshWhileShown } from './useFreshWhileShown';

function AreaMap({ coop }) {
  const area = useCoopQuery(coop.id).data?.areaPolygon;
  const areas = useMemo(() => (area ? [area] : []), [area]);
  return (
    <View role="group" aria-label={`Map of the area that ${coop.name} serves`} style={styles.map}>
      <TripMap areas={areas} frame={coop.bounds} />
    </View>
  );
}

/** Counts only a list's first page, since what waits for an admin is listed first. */
function countOf({ data, hasNextPage }, counts = () => true) {
  const page = data?.pages[0] ?? [];
  const count = page.filter(counts).length;
  if (count === 0) return null;
  return count === page.length && (hasNextPage || data.pages.length > 1) ? `${count}+` : `${count}`;
}

function Way({ to, waiting, ...row }) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...row}
      chevron
      label={waiting ? `${row.title}, ${waiting} waiting` : row.title}
      right={waiting && <Pill label={waiting} tone="warning" style={styles.count} />}
      onPress={() => navigation.navigate(to)}
    />
  );
}

export function AdminHome() {
  const coop = useSelector(selectUser)?.coop;
  const fresh = useFreshWhileShown();
  const applications = useMembersInfiniteQuery({ status: 'pending' }, fresh);
  const rides = useCoopRidesInfiniteQuery(undefined, fresh);
  const ratings = useFlaggedRatingsInfiniteQuery(false, fresh);
  const deletions = useDeletionsInfiniteQuery(undefined, fresh);
  if (!coop) return null;

  return (
    <Screen title="Admin" subtitle={coop.name}>
      <RowGroup>
        <Way
          to="Applications"
          icon="person-add-outline"
          title="Driver applications"
          waiting={countOf(applications)}
        />
        <Way to="Members" icon="people-outline" title="Members" />
        <Way to="MemberTotals" icon="wallet-outline" title="Weekly totals" />
        <Way to="FareEditor" icon="pricetags-outline" title="Fare table" />
      </RowGroup>
      <RowGroup>
        <Way
          to="CoopRides"
          icon="car-outline"
          title="Rides"
          waiting={countOf(rides, (ride) => ride.needsReview)}
        />
        <Way
          to="FlaggedRatings"
          icon="flag-outline"
          title="Flagged ratings"
          waiting={countOf(ratings)}
        />
        <Way
          to="Deletions"
          icon="trash-outline"
          title="Deletion requests"
          waiting={countOf(deletions)}
        />
      </RowGroup>
      <Card title="Where rides can start">
        <AreaMap coop={coop} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, overflow: 'hidden', borderRadius: radius.small },
  count: { alignSelf: 'center' },
});
