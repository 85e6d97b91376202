import { useNavigation } from '@react-navigation/native';
import { EmptyState, PagedList, Screen } from '../../components/kit';
import { useCoopRidesInfiniteQuery } from '../../store/admin/endpoints';
import { TripCard } from '../shared/TripCard';
import { Doubts } from './rides/Doubts';

export function CoopRides() {
  const navigation = useNavigation();
  const rides = useCoopRidesInfiniteQuery();
  return (
    <Screen title="Rides" subtitle="Those marked for review come first" back scroll={false}>
      <PagedList
        query={rides}
        renderItem={(ride) => (
          <TripCard
            trip={ride}
            amount={ride.amountDue}
            currency={ride.currency}
            note={ride.driver?.name}
            onPress={() => navigation.navigate('CoopRide', { rideId: ride.id })}
          >
            {ride.needsReview && <Doubts ride={ride} />}
          </TripCard>
        )}
        empty={
          <EmptyState icon="car-outline" title="No rides yet">
            Every ride that starts in your area is listed here.
          </EmptyState>
        }
      />
    </Screen>
  );
}
