import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { formatMoney } from '../../../common/money.js';
import {
  Button,
  ModalSheet,
  Pill,
  RouteCard,
  Row,
  Stack,
  StatTile,
  Text,
  useHalfRow,
} from '../../components/kit';
import { wayToPickup } from '../../services/alerts/driverAlerts';
import { Notifier } from '../../services/alerts/Notifier';
import { offerClosed } from '../../store/connection/events';
import { acceptOffer, declineOffer, selectOffer, timeLeftOf } from '../../store/driver/offer';
import { formatDistance, formatEta } from '../../utils/format';
import { CountdownRing } from './CountdownRing';

const EXPIRY_CHECK_MS = 250;

function Offer({ offer }) {
  const dispatch = useDispatch();
  const [accepting, setAccepting] = useState(false);
  const tile = useHalfRow(80);

  useEffect(() => (accepting ? undefined : Notifier.ring()), [accepting]);

  // The sheet closes on time even if the server's closing event is lost.
  useEffect(() => {
    const timer = setInterval(() => {
      if (!accepting && timeLeftOf(offer) <= 0) dispatch(offerClosed({ offerId: offer.id }));
    }, EXPIRY_CHECK_MS);
    return () => clearInterval(timer);
  }, [accepting, dispatch, offer]);

  async function accept() {
    setAccepting(true);
    await dispatch(acceptOffer(offer.id));
    setAccepting(false);
  }

  return (
    <ModalSheet
      visible
      label="Ride offer"
      footer={
        <>
          <Button title="Accept" loading={accepting} onPress={accept} />
          <Button
            title="Decline"
            variant="secondary"
            disabled={accepting}
            onPress={() => dispatch(declineOffer(offer.id))}
          />
        </>
      }
    >
      <Row between wrap>
        <Stack gap="xs">
          <Text variant="section">Ride offer</Text>
          <Text variant="amount">{formatMoney(offer.fare, offer.currency)}</Text>
        </Stack>
        <CountdownRing offer={offer} />
      </Row>
      <Row wrap align="stretch">
        <StatTile
          style={tile}
          value={formatDistance(offer.pickupKm * 1000)}
          label={`To pickup, ${wayToPickup(offer)}`}
        />
        <StatTile
          style={tile}
          value={formatDistance(offer.km * 1000)}
          label={`Trip, about ${formatEta(offer.minutes)}`}
        />
      </Row>
      {offer.hasToll && <Pill tone="warning" label="Toll road, not added to the fare" />}
      <RouteCard bare lines={2} pickup={offer.pickup.label} drop={offer.drop.label} />
    </ModalSheet>
  );
}

export function OfferSheet() {
  const offer = useSelector(selectOffer);
  return offer && <Offer key={offer.id} offer={offer} />;
}
