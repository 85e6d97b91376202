import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { formatMoney } from '../../../common/money.js';
import { cancelFeeAt, legOf, RIDE, statusForRider } from '../../../common/rides.js';
import { Button, MapScreen, Row, Stack, Text } from '../../components/kit';
import { legOnMap } from '../../components/map/legOnMap';
import { TripMap } from '../../components/map/TripMap';
import { useNow } from '../../hooks/useNow';
import { selectDriverLocation, selectLegRoute } from '../../store/ride/tracking';
import { formatCountdown } from '../../utils/format';
import { StayAwake } from '../../components/StayAwake';
import { Messages } from '../shared/messages/Messages';
import { CoopContact } from '../shared/CoopContact';
import { hasWalk, Walk } from './quote/Walks';
import { DriverCard } from './ride/DriverCard';
import { NotCancelled } from './ride/NotCancelled';
import { PendingDestination } from './ride/PendingDestination';
import { StandingNotice } from './ride/StandingNotice';
import { StatusBanner } from './ride/StatusBanner';
import { TripSummary } from './ride/TripSummary';
import { EndSilentTrip, NotInTheCar } from './ride/TripTrouble';
import { useCancelRide } from './ride/useCancelRide';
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

function CancelTerms({ ride }) {
  const now = useNow();
  const fee = cancelFeeAt(ride, now);
  let terms = 'Free to cancel until the trip starts';
  if (fee > 0) terms = `Cancelling now costs ${formatMoney(fee, ride.currency)}`;
  else if (ride.cancelFee > 0 && ride.freeCancelUntil) {
    terms = `Free to cancel for ${formatCountdown(Date.parse(ride.freeCancelUntil) - now)}`;
  }
  return <Text variant="small">{terms}</Text>;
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

function CancelRide({ ride }) {
  const { cancel, cancelling } = useCancelRide(ride);
  return (
    <Row between>
      <Stack grow>
        <CancelTerms ride={ride} />
      </Stack>
      <Button
        title="Cancel ride"
        variant="secondary"
        compact
        loading={cancelling}
        onPress={cancel}
      />
    </Row>
  );
}

export function LiveTrip({ ride }) {
  const navigation = useNavigation();
  const signal = useSignal();
  const underWay = ride.status === RIDE.inProgress;

  return (
    <MapScreen
      map={(insets) => <LiveMap ride={ride} stale={signal !== 'live'} insets={insets} />}
      top={<StatusBanner ride={ride} signal={signal} />}
      footer={
        underWay ? (
          <Button
            title="Change destination"
            variant="secondary"
            onPress={() => navigation.navigate('ChangeDestination')}
          />
        ) : (
          <CancelRide ride={ride} />
        )
      }
    >
      {!underWay && <StayAwake />}
      {!underWay && <NotCancelled ride={ride} />}
      {underWay && signal === 'driverUnheard' && <EndSilentTrip ride={ride} />}
      <StandingNotice ride={ride} />
      {ride.pendingDestination && <PendingDestination ride={ride} />}
      <DriverCard driver={ride.driver} />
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
