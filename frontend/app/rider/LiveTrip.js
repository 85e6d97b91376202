import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { formatMoney } from '../../../common/money.js';
import { legOf, RIDE, statusForRider } from '../../../common/rides.js';
import { Button, MapScreen, Stack, Text, useLargeText } from '../../components/kit';
import { legOnMap } from '../../components/map/legOnMap';
import { TripMap } from '../../components/map/TripMap';
import { selectDriverLocation, selectLegRoute } from '../../store/ride/tracking';
import { StayAwake } from '../../components/StayAwake';
import { Messages } from '../shared/messages/Messages';
import { CoopContact } from '../shared/CoopContact';
import { hasWalk, Walk } from './quote/Walks';
import { CancelRide } from './ride/CancelRide';
import { DriverCard } from './ride/DriverCard';
import { NotCancelled } from './ride/NotCancelled';
import { NotInTheCar } from './ride/NotInTheCar';
import { PendingDestination } from './ride/PendingDestination';
import { EndSilentTrip, SilentTripNotice } from './ride/SilentTrip';
import { StandingNotice } from './ride/StandingNotice';
import { StatusBanner } from './ride/StatusBanner';
import { TripSummary } from './ride/TripSummary';
import { useSignal } from './ride/useSignal';

/** Pings reach the store through this component alone, so the screen around it stays as it is. */
function LiveMap({ ride, stale, insets }) {
  const car = useSelector(selectDriverLocation);
  const route = useSelector(selectLegRoute);
  return (
    <TripMap
      // Another driver's car must not glide over from where the last one was.
      key={ride.driverId}
      {...legOnMap(ride, route)}
      {...(statusForRider(ride) === RIDE.arrived && { line: null })}
      insets={insets}
      car={car}
      carStale={stale}
    />
  );
}

function FareOutlook({ ride: { fareRange, currency } }) {
  const [min, max] = [fareRange.min, fareRange.max].map((end) => formatMoney(end, currency));
  return (
    <Text variant="small">
      {fareRange.max === null
        ? `Metered: at least ${min}, with no cap since the destination changed`
        : `Metered: you pay between ${min} and ${max}`}
    </Text>
  );
}

function Action({ ride, signal }) {
  const navigation = useNavigation();
  if (ride.status !== RIDE.inProgress) return <CancelRide ride={ride} title="Cancel ride" />;
  // A new destination would not reach a silent driver.
  if (signal === 'longSilent') return <EndSilentTrip ride={ride} />;
  return (
    <Button
      title="Change destination"
      variant="secondary"
      onPress={() => navigation.navigate('ChangeDestination')}
    />
  );
}

export function LiveTrip({ ride }) {
  const signal = useSignal();
  const large = useLargeText();
  const underWay = ride.status === RIDE.inProgress;
  // In large text it follows the driver's card, since it would push the plate out of sight.
  const notice = <StandingNotice ride={ride} />;

  return (
    <MapScreen
      map={(insets) => <LiveMap ride={ride} stale={signal !== 'live'} insets={insets} />}
      top={<StatusBanner ride={ride} signal={signal} />}
      footer={<Action ride={ride} signal={signal} />}
    >
      {!underWay && <StayAwake />}
      {!underWay && <NotCancelled ride={ride} />}
      {signal === 'longSilent' && <SilentTripNotice />}
      {!large && notice}
      {ride.pendingDestination && <PendingDestination ride={ride} />}
      <DriverCard driver={ride.driver} />
      {large && notice}
      {hasWalk(ride, legOf(ride)) && <Walk trip={ride} end={legOf(ride)} />}
      <Messages ride={ride} part="rider" />
      <Stack gap={6}>
        <TripSummary ride={ride} />
        {underWay && <FareOutlook ride={ride} />}
        <CoopContact coop={ride.coop} />
      </Stack>
      {underWay && <NotInTheCar ride={ride} />}
    </MapScreen>
  );
}
