import { Figure } from '../../components/Figure';
import {
  Avatar,
  Card,
  ListRow,
  Notice,
  QueryView,
  RatingBadge,
  RouteCard,
  Screen,
  Stack,
} from '../../components/kit';
import { RowGroup } from '../../components/RowGroup';
import { useGetRideQuery } from '../../store/ride/endpoints';
import { formatCoopTime } from '../../utils/coopTime';
import { formatVehicle } from '../../utils/format';
import { ChargesCard } from '../shared/receipt/ChargesCard';
import { endingReason } from '../shared/receipt/ending';
import { FareCard } from '../shared/receipt/FareCard';
import { placeName, TripStatus } from '../shared/TripCard';
import { Adjustments } from './rides/Adjust';
import { Doubts } from './rides/Doubts';
import { Problems, Undecided } from './rides/Review';
import { hasActions, RideActions } from './rides/RideActions';
import { useFreshWhileShown } from './useFreshWhileShown';

const MOMENTS = {
  requestedAt: 'Requested',
  acceptedAt: 'Accepted',
  arrivedAt: 'Driver arrived',
  startedAt: 'Started',
  endedAt: 'Ended',
};

function Person({ person, part }) {
  return (
    <ListRow
      left={<Avatar name={person.name} photoUrl={person.photoUrl} size={40} />}
      title={person.name}
      detail={[part, formatVehicle(person)].filter(Boolean).join('\n')}
      right={<RatingBadge ratingAvg={person.ratingAvg} ratingCount={person.ratingCount} />}
    />
  );
}

function Times({ ride }) {
  return (
    <Card title="Times">
      <Stack gap="sm">
        {Object.entries(MOMENTS).map(
          ([moment, name]) =>
            ride[moment] && (
              <Figure
                key={moment}
                name={name}
                value={formatCoopTime(ride[moment], ride.coop.timezone)}
              />
            ),
        )}
      </Stack>
    </Card>
  );
}

function Details({ ride }) {
  const ending = endingReason(ride, 'admin');
  return (
    <>
      <TripStatus trip={ride} amount={ride.amountDue} />
      <Doubts ride={ride} />
      <Problems ride={ride} />
      <Undecided ride={ride} />
      {ending && <Notice icon="information-circle-outline">{ending}</Notice>}
      <RouteCard pickup={placeName(ride.pickupLabel)} drop={placeName(ride.dropLabel)} />
      <RowGroup>
        {ride.rider && <Person person={ride.rider} part="Rider" />}
        {ride.driver && <Person person={ride.driver} part="Driver" />}
      </RowGroup>
      <FareCard ride={ride} />
      <Adjustments ride={ride} />
      <Times ride={ride} />
      <ChargesCard ride={ride} />
    </>
  );
}

export function CoopRide({ route }) {
  const query = useGetRideQuery(route.params?.rideId, useFreshWhileShown());
  const ride = query.currentData;
  return (
    <Screen
      title="Ride"
      subtitle={ride?.receiptNumber && `Receipt ${ride.receiptNumber}`}
      back
      footer={ride && hasActions(ride) && <RideActions ride={ride} />}
    >
      <QueryView query={query}>{() => <Details ride={ride} />}</QueryView>
    </Screen>
  );
}
