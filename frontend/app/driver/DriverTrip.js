import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { formatMoney } from '../../../common/money.js';
import { dropOf, pickupOf, RIDE } from '../../../common/rides.js';
import {
  Avatar,
  Button,
  MapScreen,
  RatingBadge,
  RouteCard,
  Row,
  Stack,
  Text,
} from '../../components/kit';
import { TripMap } from '../../components/map/TripMap';
import { useLocationState } from '../../hooks/useMyPosition';
import { sourceNow, troubleOf } from '../../services/location';
import { serverNow } from '../../services/serverClock';
import { selectTappedRide } from '../../store/taps';
import { selectRoute } from '../../store/tracking';
import { CoopContact } from '../shared/receipt/CoopContact';
import { LocationTrouble } from './LocationTrouble';
import { StayAwake } from './StayAwake';
import { CancelRide } from './trip/CancelRide';
import { NewDestination } from './trip/NewDestination';
import { StepButton } from './trip/StepButton';
import { hasStarted } from './trip/steps';
import { TurnBanner } from './trip/TurnBanner';
import { WaitingTaps } from './trip/WaitingTaps';

const onServerClock = (fix) => fix && { ...fix, ts: fix.ts + serverNow() - sourceNow() };

/** Fixes re-render this alone, and not the screen around it. */
function OwnCarMap({ ride, leg, line, insets }) {
  const fix = useLocationState((state) => state.fix);
  const trouble = useLocationState(troubleOf);
  const car = useMemo(() => onServerClock(fix), [fix]);
  return (
    <TripMap
      insets={insets}
      leg={leg}
      line={ride.status === RIDE.arrived ? null : line}
      pickup={leg === 'pickup' ? pickupOf(ride) : null}
      drop={leg === 'drop' ? dropOf(ride) : null}
      car={car}
      carStale={trouble !== null}
    />
  );
}

function Rider({ ride }) {
  const { name, photoUrl, ratingAvg, ratingCount } = ride.rider;
  return (
    <Row>
      <Avatar name={name} photoUrl={photoUrl} />
      <Stack gap={2} grow>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Row gap={0} wrap style={{ columnGap: 8 }}>
          <RatingBadge ratingAvg={ratingAvg} ratingCount={ratingCount} />
          <Text variant="small">Quoted {formatMoney(ride.quotedFare, ride.currency)}</Text>
        </Row>
      </Stack>
      {!hasStarted(ride) && <CancelRide ride={ride} />}
    </Row>
  );
}

export function DriverTrip() {
  const ride = useSelector(selectTappedRide);
  const latestRoute = useSelector(selectRoute);
  if (!ride) return null;

  const leg = hasStarted(ride) ? 'drop' : 'pickup';
  const route = latestRoute?.leg === leg ? latestRoute : null;
  // A trip started without signal has no turns yet, but it has the line that was quoted.
  const line = route?.polyline ?? (leg === 'drop' ? ride.polyline : null);

  return (
    <MapScreen
      map={(insets) => <OwnCarMap ride={ride} leg={leg} line={line} insets={insets} />}
      top={<TurnBanner ride={ride} route={route} />}
      footer={
        ride.status === RIDE.completed ? (
          <Button title="Waiting for the fare" variant="secondary" loading />
        ) : (
          <StepButton key={ride.status} ride={ride} />
        )
      }
    >
      <StayAwake />
      <LocationTrouble />
      <WaitingTaps taps={ride.waiting} />
      {ride.status === RIDE.inProgress && <NewDestination ride={ride} />}
      <Rider ride={ride} />
      <RouteCard bare pickup={ride.pickupLabel} drop={ride.dropLabel} />
      <CoopContact coop={ride.coop} />
    </MapScreen>
  );
}
