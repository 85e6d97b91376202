import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { EmptyState, IconButton, PagedList, Screen } from '../../components/kit';
import { useCoopRidesInfiniteQuery } from '../../store/admin/endpoints';
import { TripCard } from '../shared/TripCard';
import { Doubts } from './rides/Doubts';
import { RideSearch, useRideSearch } from './rides/RideSearch';

const noteOn = ({ receiptNumber, driver }) =>
  [receiptNumber && `Receipt ${receiptNumber}`, driver?.name].filter(Boolean).join(' · ');

const NoRides = () => (
  <EmptyState icon="car-outline" title="No rides yet">
    Every ride that starts in your area is listed here.
  </EmptyState>
);

const NoneFound = () => (
  <EmptyState icon="search-outline" title="No ride found">
    Try another number, name or day.
  </EmptyState>
);

export function CoopRides() {
  const navigation = useNavigation();
  const [searching, setSearching] = useState(false);
  const search = useRideSearch();
  const filter = searching ? search.filter : undefined;
  const rides = useCoopRidesInfiniteQuery(filter);
  return (
    <Screen
      title="Rides"
      subtitle={searching ? 'Find one by' : 'Marked rides come first'}
      back
      scroll={false}
      action={
        <IconButton
          icon={searching ? 'close' : 'search'}
          label={searching ? 'Show all rides' : 'Find a ride'}
          onPress={() => setSearching(!searching)}
        />
      }
    >
      <PagedList
        query={rides}
        header={searching ? <RideSearch search={search} /> : null}
        renderItem={(ride) => (
          <TripCard
            trip={ride}
            amount={ride.amountDue}
            currency={ride.currency}
            note={noteOn(ride)}
            onPress={() => navigation.navigate('CoopRide', { rideId: ride.id })}
          >
            {ride.needsReview && <Doubts ride={ride} />}
          </TripCard>
        )}
        empty={filter ? <NoneFound /> : <NoRides />}
      />
    </Screen>
  );
}
