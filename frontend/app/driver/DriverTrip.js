import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { dropOf, legOf, pickupOf, RIDE } from '../../../common/rides.js';
import { Avatar, Button, MapScreen, RatingBadge, Row, Stack, Text } from '../../components/kit';
import { TripMap } from '../../components/map/TripMap';
import { useLocationState } from '../../hooks/useMyPosition';
import { sourceNow, troubleOf } from '../../services/location';
import { serverNow } from '../../services/server/clock';
import { selectDrivingHere } from '../../store/driver/device';
import { selectTappedRide } from '../../store/driver/taps';
import { selectRoute } from '../../store/ride/tracking';
import { Messages } from '../shared/messages/Messages';
import { CoopContact } from '../shared/receipt/CoopContact';
import { LocationTrouble } from './LocationTrouble';
import { NotSharing } from './NotSharing';
import { StayAwake } from './StayAwake';
import { CancelRide } from './trip/CancelRide';
import { GuidanceProvider, useGuidance } from './trip/guidance';
import { NextStop } from './trip/NextStop';
import { StepButton } from './trip/StepButton';
import { hasStarted } from './trip/steps';
import { TurnBanner } from './trip/TurnBanner';
import { WaitingTaps } from './trip/WaitingTaps';

const onServerClock = (fix) => fix && { ...fix, ts: fix.ts + serverNow() - sourceNow() };

/** Fixes re-render this alone, and not the screen around it. */
function OwnCarMap({ ride, route, insets }) {
  const guidance = useGuidance();
  const fix = useLocationState((state) => state.fix);
  const trouble = useLocationState(troubleOf);
  const car = useMemo(() => onServerClock(fix), [fix]);
  const leg = legOf(ride);
  // A trip started without signal has no turns yet, but it has the line that was quoted.
  const line = route?.polyline ?? (leg === 'drop' ? ride.polyline : null);
  return (
    <TripMap
      insets={insets}
      frame={guidance?.frame}
      leg={leg}
      line={line}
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
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <RatingBadge ratingAvg={ratingAvg} ratingCount={ratingCount} />
      </Stack>
      {!hasStarted(ride) && <CancelRide ride={ride} />}
    </Row>
  );
}

export function DriverTrip() {
  const ride = useSelector(selectTappedRide);
  const latestRoute = useSelector(selectRoute);
  const drivingHere = useSelector(selectDrivingHere);
  if (!ride) return null;

  const driving = ride.status === RIDE.accepted || ride.status === RIDE.inProgress;
  const route = driving && latestRoute?.leg === legOf(ride) ? latestRoute : null;

  return (
    <GuidanceProvider route={route}>
      <MapScreen
        map={(insets) => <OwnCarMap ride={ride} route={route} insets={insets} />}
        top={<TurnBanner ride={ride} />}
        footer={
          ride.status === RIDE.completed ? (
            <Button title="Waiting for the fare" variant="secondary" loading />
          ) : (
            <StepButton key={ride.status} ride={ride} />
          )
        }
      >
        <StayAwake />
        {drivingHere ? <LocationTrouble /> : <NotSharing />}
        <WaitingTaps taps={ride.waiting} />
        <Rider ride={ride} />
        <Messages ride={ride} part="driver" />
        <NextStop ride={ride} />
        <CoopContact coop={ride.coop} />
      </MapScreen>
    </GuidanceProvider>
  );
}
