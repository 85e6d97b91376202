import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { EmptyState, PagedList, Screen } from '../../components/kit';
import { selectUser } from '../../store/account/slice';
import { useTripsInfiniteQuery } from '../../store/ride/trips';
import { TripCard } from './TripCard';

export function Trips() {
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const trips = useTripsInfiniteQuery();
  return (
    <Screen title="Trips" scroll={false}>
      <PagedList
        query={trips}
        renderItem={(ride) => (
          <TripCard
            trip={ride}
            amount={ride.amountDue}
            currency={ride.currency}
            note={ride.driverId === user?.id && 'You drove'}
            onPress={() => navigation.navigate('Receipt', { rideId: ride.id })}
          />
        )}
        empty={
          <EmptyState
            icon="time-outline"
            title="No trips yet"
            action={{ title: 'Plan a ride', onPress: () => navigation.navigate('Home') }}
          >
            Each ride you take is kept here with its receipt.
          </EmptyState>
        }
      />
    </Screen>
  );
}
