import { useNavigation } from '@react-navigation/native';
import {
  Card,
  EmptyState,
  ListRow,
  PagedList,
  Row,
  Screen,
  Stars,
  Text,
} from '../../components/kit';
import { useFlaggedRatingsInfiniteQuery } from '../../store/admin/endpoints';
import { formatDateTime } from '../../utils/format';

function FlaggedRating({ rating }) {
  const navigation = useNavigation();
  const { rideId, stars, comment, createdAt, fromName, toName, fromRole } = rating;
  const toRole = fromRole === 'rider' ? 'driver' : 'rider';
  return (
    <Card onPress={() => navigation.navigate('CoopRide', { rideId })}>
      <Row between wrap gap="xs">
        <Stars value={stars} />
        <Text variant="small">{formatDateTime(createdAt)}</Text>
      </Row>
      {Boolean(comment) && <Text>“{comment}”</Text>}
      <ListRow
        title={`About ${toName}, ${toRole}`}
        detail={`From ${fromName}, ${fromRole}`}
        chevron
      />
    </Card>
  );
}

export function FlaggedRatings() {
  const ratings = useFlaggedRatingsInfiniteQuery();
  return (
    <Screen title="Flagged ratings" subtitle="2 stars or less" back scroll={false}>
      <PagedList
        query={ratings}
        renderItem={(rating) => <FlaggedRating rating={rating} />}
        empty={
          <EmptyState icon="flag-outline" title="No flagged ratings">
            Low ratings from riders and drivers are listed here with their ride.
          </EmptyState>
        }
      />
    </Screen>
  );
}
