import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { legOf, RIDE } from '../../../common/rides.js';
import {
  Avatar,
  Button,
  MapScreen,
  Notice,
  RatingBadge,
  Row,
  Stack,
  Text,
  useLargeText,
} from '../../components/kit';
import { legOnMap } from '../../components/map/legOnMap';
import { TripMap } from '../../components/map/TripMap';
import { useLocationState } from '../../hooks/useMyPosition';
import { COMPLETE_REMINDER } from '../../services/alerts/driverAlerts';
import { sourceNow, troubleOf } from '../../services/location';
import { serverNow } from '../../services/server/clock';
import { selectDrivingHere } from '../../store/driver/device';
import { selectTappedRide } from '../../store/driver/taps';
import { selectRoute } from '../../store/ride/tracking';
import { Messages } from '../shared/messages/Messages';
import { CoopContact } from '../shared/CoopContact';
import { LocationTrouble } from './LocationTrouble';
import { NotSharing } from './NotSharing';
import { StayAwake } from '../../components/StayAwake';
import { AtPickup } from './trip/AtPickup';
import { CancelRide } from './trip/CancelRide';
import { GuidanceProvider, useGuidance } from './trip/guidance';
import { NextStop } from './trip/NextStop';
import { StepButton } from './trip/StepButton';
import { arrivedEarly, hasStarted } from './trip/steps';
import { TurnBanner } from './trip/TurnBanner';
import { usePulledAway } from './trip/usePulledAway';
import { WaitingTaps } from './trip/WaitingTaps';

const onServerClock = (fix) => fix && { ...fix, ts: fix.ts + serverNow() - sourceNow() };

/** Fixes re-render this alone, and not the screen around it. */
function OwnCarMap({ ride, route, insets }) {
  const guidance = useGuidance();
  const fix = useLocationState((state) => state.fix);
  const trouble = useLocationState(troubleOf);
  const car = useMemo(() => onServerClock(fix), [fix]);
  return (
    <TripMap
      {...legOnMap(ride, route)}
      insets={insets}
      frame={guidance?.frame}
      car={car}
      carStale={trouble !== null}
    />
  );
}

function Rider({ rider: { name, photoUrl, ratingAvg, ratingCount }, action }) {
  return (
    <Row>
      <Avatar name={name} photoUrl={photoUrl} />
      <Stack gap={2} grow>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <RatingBadge ratingAvg={ratingAvg} ratingCount={ratingCount} />
      </Stack>
      {action}
    </Row>
  );
}

export function DriverTrip() {
  const ride = useSelector(selectTappedRide);
  const latestRoute = useSelector(selectRoute);
  const drivingHere = useSelector(selectDrivingHere);
  const pulledAway = usePulledAway(ride);
  const large = useLargeText();
  if (!ride) return null;

  const driving = [RIDE.accepted, RIDE.inProgress].includes(ride.status) || arrivedEarly(ride);
  const route = driving && latestRoute?.leg === legOf(ride) ? latestRoute : null;
  // In large text it goes last, since it would crowd out the rider's name.
  const cancel = !hasStarted(ride) && <CancelRide ride={ride} />;

  return (
    <GuidanceProvider route={route}>
      <MapScreen
        map={(insets) => <OwnCarMap ride={ride} route={route} insets={insets} />}
        top={<TurnBanner ride={ride} />}
        footer={
          ride.status === RIDE.completed ? (
            <Button title="Waiting for the fare" variant="secondary" loading />
          ) : (
            <>
              {ride.status === RIDE.arrived && <AtPickup ride={ride} />}
              <StepButton key={ride.status} ride={ride} pulledAway={pulledAway} />
            </>
          )
        }
      >
        <StayAwake />
        {drivingHere ? <LocationTrouble /> : <NotSharing />}
        <WaitingTaps taps={ride.waiting} />
        {pulledAway && (
          <Notice tone="warning" icon="flag-outline" title={COMPLETE_REMINDER.title}>
            {COMPLETE_REMINDER.body}
          </Notice>
        )}
        <Rider rider={ride.rider} action={!large && cancel} />
        {Boolean(ride.note) && !hasStarted(ride) && (
          <Notice tone="neutral" icon="document-text-outline" title={ride.note} />
        )}
        <NextStop ride={ride} />
        <Messages ride={ride} part="driver" />
        <CoopContact coop={ride.coop} />
        {large && cancel}
      </MapScreen>
    </GuidanceProvider>
  );
}
