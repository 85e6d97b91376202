import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  BackButton,
  Button,
  GuardedButton,
  MapScreen,
  Notice,
  RouteCard,
  Spinner,
  Stack,
  Text,
} from '../../components/kit';
import { TripMap } from '../../components/map/TripMap';
import { CardPicker } from '../../components/payment/CardPicker';
import { isRefusal, OFFLINE } from '../../services/server/api';
import { selectUser } from '../../store/account/slice';
import { selectOnline } from '../../store/connection/slice';
import { space } from '../../theme';
import { NotServed } from './NotServed';
import { useServedAreas } from './places/useCoverage';
import { usePlanning } from './places/usePlanning';
import { PickupNote } from './quote/PickupNote';
import { PaymentRow, QuoteDetails } from './quote/QuoteDetails';
import { PriceHold, useQuoteLapsed } from './quote/QuoteParts';
import { StopPicker } from './quote/StopPicker';
import { useChosenStops } from './quote/useChosenStops';
import { useRideRequest } from './quote/useRideRequest';
import { usePlaceHere, useTripQuote } from './quote/useTripQuote';
import { hasWalk, Walk } from './quote/Walks';
import { UnpaidRide } from './UnpaidRide';

function Waiting({ children }) {
  return (
    <Stack align="center" style={{ paddingVertical: space.xl }}>
      <Spinner />
      <Text variant="small">{children}</Text>
    </Stack>
  );
}

/** Why there is no price yet, and what to do about it. */
function NoQuote({ missing, trouble, error, nearest, onRetry, onChange }) {
  const choose = (title, end) => ({ title, onPress: () => onChange(end) });
  if (missing === 'drop') {
    return (
      <Notice tone="neutral" title="Where to?" action={choose('Choose a destination', 'drop')} />
    );
  }
  if (missing === 'pickup') {
    const title = trouble ? 'Where should your driver pick you up?' : 'Finding where you are…';
    return (
      <Notice tone="neutral" title={title} action={choose('Choose a pickup', 'pickup')}>
        {trouble && `${trouble.reason}.`}
      </Notice>
    );
  }
  if (!error) return <Waiting>Working out your fare…</Waiting>;
  if (error.code === 'not_served') {
    return <NotServed nearest={nearest} onChangePickup={() => onChange('pickup')} />;
  }
  const action = isRefusal(error)
    ? choose('Change destination', 'drop')
    : { title: 'Retry', onPress: onRetry };
  return (
    <Notice tone="warning" icon="alert-circle-outline" title={error.message} action={action} />
  );
}

function Actions({ quote, payment, blocked, onRefresh }) {
  const online = useSelector(selectOnline);
  const lapsed = useQuoteLapsed(quote);
  return (
    <Stack gap={6}>
      {quote && <PaymentRow quote={quote} payment={payment} />}
      {lapsed && !payment.requesting ? (
        <Button title="Refresh price" icon="refresh" disabled={!online} onPress={onRefresh} />
      ) : (
        <GuardedButton
          key={quote?.id}
          title="Request"
          disabled={!quote || !online || blocked}
          loading={payment.requesting}
          onPress={payment.request}
        />
      )}
      {quote && online && <PriceHold quote={quote} />}
      {quote && !online && (
        <Text variant="small" tone="danger" center>
          {OFFLINE.message}
        </Text>
      )}
    </Stack>
  );
}

export function Quote({ navigation }) {
  const unpaidRide = useSelector((state) => selectUser(state)?.unpaidRide);
  const { pickup: chosenPickup, drop, position, canLocate, trouble } = usePlanning();
  const standingAt = canLocate ? position : null;
  const here = usePlaceHere(chosenPickup ? null : standingAt);
  const pickup = chosenPickup ?? here;
  const { stops, isChosen, choose } = useChosenStops(pickup, drop);
  const [movingEnd, setMovingEnd] = useState(null);
  const { quote, error, refresh } = useTripQuote(pickup, drop, stops);
  const payment = useRideRequest(quote, refresh);
  const served = useServedAreas(error?.code === 'not_served' && pickup);

  const change = (field) => navigation.navigate('Search', { field });
  const missing = (!drop && 'drop') || (!chosenPickup && !standingAt && 'pickup');

  if (quote && movingEnd) {
    const close = () => setMovingEnd(null);
    const pick = (stop) => {
      choose(movingEnd, stop);
      close();
    };
    return <StopPicker quote={quote} end={movingEnd} onPick={pick} onClose={close} />;
  }
  return (
    <MapScreen
      sheetFirst
      map={(insets) => (
        <TripMap
          pickup={pickup}
          drop={drop}
          meetingPoint={quote?.meetingPoint}
          dropPoint={quote?.dropPoint}
          line={quote?.polyline}
          insets={insets}
          {...served.map}
        />
      )}
      top={
        <RouteCard
          floating
          left={<BackButton />}
          pickup={pickup?.label ?? (canLocate ? 'Current location' : 'Choose a pickup')}
          drop={drop?.label ?? 'Where to?'}
          onPressPickup={() => change('pickup')}
          onPressDrop={() => change('drop')}
        />
      }
      footer={
        <Actions
          quote={quote}
          payment={payment}
          blocked={Boolean(unpaidRide)}
          onRefresh={refresh}
        />
      }
    >
      {unpaidRide && <UnpaidRide ride={unpaidRide} />}
      {quote ? (
        <QuoteDetails quote={quote}>
          {['pickup', 'drop']
            .filter((end) => hasWalk(quote, end) || isChosen(end))
            .map((end) => (
              <Walk key={end} trip={quote} end={end} onMove={() => setMovingEnd(end)} />
            ))}
        </QuoteDetails>
      ) : (
        <NoQuote
          missing={missing}
          trouble={trouble}
          error={error}
          nearest={served.nearest}
          onRetry={refresh}
          onChange={change}
        />
      )}
      {quote && <PickupNote />}
      <CardPicker
        visible={Boolean(payment.picker)}
        title={payment.picker?.declined && 'Use another card'}
        coopId={quote?.coopId}
        selectedId={payment.card?.id}
        onPick={payment.pickCard}
        onClose={payment.closePicker}
      >
        {payment.picker?.declined && <Notice tone="danger" title={payment.picker.declined} />}
      </CardPicker>
    </MapScreen>
  );
}
