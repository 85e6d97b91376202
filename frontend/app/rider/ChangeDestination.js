import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { formatMoney } from '../../../common/money.js';
import { dropOf, pickupOf, RIDE } from '../../../common/rides.js';
import { FARE_CAP_PERCENT } from '../../../common/rules.js';
import {
  BackButton,
  Button,
  Divider,
  FareLines,
  GuardedButton,
  MapScreen,
  Notice,
  RouteCard,
  Spinner,
  Text,
} from '../../components/kit';
import { TripMap } from '../../components/map/TripMap';
import { useSteadyPoint } from '../../hooks/useSteadyPoint';
import { isRefusal } from '../../services/server/api';
import { useChangeDestinationMutation } from '../../store/ride/endpoints';
import { selectRide } from '../../store/ride/slice';
import { selectDriverLocation } from '../../store/ride/tracking';
import { space } from '../../theme';
import { PlacePicker } from './places/PlacePicker';
import { QuoteHeadline, useQuoteLapsed } from './quote/QuoteParts';
import { useMovingQuote } from './ride/useMovingQuote';
import { useSignal } from './ride/useSignal';

function RouteFromCar(props) {
  const car = useSelector(selectDriverLocation);
  return <TripMap {...props} car={car} carStale={useSignal() !== 'live'} />;
}

function PlacesNearCar({ ride, ...handlers }) {
  const near = useSelector(selectDriverLocation) ?? pickupOf(ride);
  // The list must not reorder itself under the finger as the car drives on.
  const steady = useSteadyPoint(near, Infinity);
  return <PlacePicker title="New destination" near={steady} pinAt={dropOf(ride)} {...handlers} />;
}

function NewTerms({ quote }) {
  const least = formatMoney(quote.fareRange.min, quote.currency);
  return (
    <>
      <QuoteHeadline quote={quote} note="The whole trip, from your pickup" />
      <Notice
        tone="warning"
        icon="alert-circle-outline"
        title="Changing lifts the cap on your fare"
      >
        {`It will no longer stop at ${FARE_CAP_PERCENT}% of the quote. You pay the metered trip ` +
          `at the same rates, and at least ${least}. Anything above ${FARE_CAP_PERCENT}% of this ` +
          'price is charged only if the co-op confirms it.'}
      </Notice>
      <Divider />
      <FareLines lines={quote.lines} currency={quote.currency} total={quote.fare} />
    </>
  );
}

function Confirm({ ride, quote, onRefresh, onDone }) {
  const lapsed = useQuoteLapsed(quote);
  const [changeDestination, { isLoading }] = useChangeDestinationMutation();

  async function confirm() {
    const { error } = await changeDestination({ rideId: ride.id, quoteId: quote.id });
    if (!error) onDone();
    else if (error.code === 'quote_expired') onRefresh();
  }

  return (
    <>
      {lapsed ? (
        <Button title="Refresh price" icon="refresh" onPress={onRefresh} />
      ) : (
        <GuardedButton title="Confirm new destination" loading={isLoading} onPress={confirm} />
      )}
      <Text variant="small" center>
        {lapsed ? 'This price has lapsed' : 'The price follows the car as it drives on'}
      </Text>
    </>
  );
}

function Steps({ ride, onDone }) {
  const [drop, setDrop] = useState(null);
  const { quote, error, refresh } = useMovingQuote(ride.id, drop);
  const chooseAgain = () => setDrop(null);
  const priceTo = ({ lat, lng, label }) => setDrop({ lat, lng, label });

  if (!drop) return <PlacesNearCar ride={ride} onPick={priceTo} onClose={onDone} />;
  const afterFailure =
    error && isRefusal(error)
      ? { title: 'Choose another place', onPress: chooseAgain }
      : { title: 'Retry', onPress: refresh };

  return (
    <MapScreen
      sheetFirst
      map={(insets) => <RouteFromCar insets={insets} drop={drop} line={quote?.polyline} />}
      top={
        <RouteCard
          floating
          left={<BackButton onPress={onDone} />}
          pickup={ride.pickupLabel}
          drop={drop.label}
          onPressDrop={chooseAgain}
        />
      }
      footer={quote && <Confirm ride={ride} quote={quote} onRefresh={refresh} onDone={onDone} />}
    >
      {!quote && !error && (
        <Spinner label="Pricing the new trip" style={{ paddingVertical: space.xxl }} />
      )}
      {error && !quote && <Notice tone="danger" title={error.message} action={afterFailure} />}
      {quote && <NewTerms quote={quote} />}
    </MapScreen>
  );
}

export function ChangeDestination() {
  const navigation = useNavigation();
  const ride = useSelector(selectRide);
  const underWay = ride?.status === RIDE.inProgress;

  useEffect(() => {
    if (!underWay && navigation.canGoBack()) navigation.goBack();
  }, [underWay, navigation]);

  return underWay && <Steps ride={ride} onDone={() => navigation.goBack()} />;
}
