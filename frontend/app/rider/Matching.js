import { createElement, useState } from 'react';
import { useSelector } from 'react-redux';
import { dropOf, pickupOf, RIDE } from '../../../common/rides.js';
import { MINUTE, SEARCH_MS, SECOND } from '../../../common/rules.js';
import {
  Button,
  Divider,
  MapScreen,
  Notice,
  RouteCard,
  Row,
  Spinner,
  Stack,
  Text,
} from '../../components/kit';
import { TripMap } from '../../components/map/TripMap';
import { useNow } from '../../hooks/useNow';
import { selectOnline } from '../../store/connection/slice';
import { selectAttention } from '../../store/ride/attention';
import { useSearchAgainMutation } from '../../store/ride/endpoints';
import { colors } from '../../theme';
import { formatCountdown } from '../../utils/format';
import { StayAwake } from '../../components/StayAwake';
import { AwaitingHold, OpenBankPage } from './matching/AwaitingHold';
import { TryAgain } from './matching/TryAgain';
import { Unmatched } from './matching/Unmatched';
import { CancelRide } from './ride/CancelRide';
import { NotCancelled } from './ride/NotCancelled';
import { TripSummary } from './ride/TripSummary';

function Elapsed({ since }) {
  const seconds = Math.floor((useNow() - Date.parse(since)) / SECOND);
  const elapsed = formatCountdown(seconds * SECOND);
  return (
    <Text variant="strong" role="timer" style={{ flexShrink: 0, fontVariant: ['tabular-nums'] }}>
      {elapsed}
    </Text>
  );
}

function Searching({ ride }) {
  const online = useSelector(selectOnline);
  const wasNoShow = useSelector(selectAttention).noShowRideId === ride.id;
  return (
    <>
      <Stack gap="xs">
        <Row>
          <Spinner label="Searching" />
          <Stack grow>
            <Text variant="heading">Finding {ride.redispatched ? 'another' : 'your'} driver</Text>
          </Stack>
          <Elapsed since={ride.searchStartedAt} />
        </Row>
        <Text variant="small">
          Asking the nearest members of {ride.coop.name}, for up to {SEARCH_MS / MINUTE} minutes
        </Text>
      </Stack>
      {ride.redispatched && (
        <Notice
          icon="swap-horizontal"
          title={wasNoShow ? `Please wait at ${ride.pickupLabel}` : 'Your driver had to cancel'}
        >
          Your price stays the same, and you can now cancel for free until the trip starts.
        </Notice>
      )}
      {!online && (
        <Notice tone="warning" icon="cloud-offline-outline" title="You are offline">
          The search goes on. You will see the outcome when you are back.
        </Notice>
      )}
      <Divider />
      <TripSummary ride={ride} />
    </>
  );
}

function StillWanted({ ride }) {
  const left = Date.parse(ride.searchStartedAt) + SEARCH_MS - useNow();
  return (
    <Stack gap="xs">
      <Text variant="title">Your driver could not find you</Text>
      <Text color={colors.muted}>
        {`They waited five minutes at ${ride.pickupLabel} and have left. You were not charged. ` +
          `Unless you ask for another driver, the ride is cancelled in ${formatCountdown(left)}.`}
      </Text>
    </Stack>
  );
}

function SearchActions({ ride }) {
  const [searchAgain, { isLoading }] = useSearchAgainMutation();
  return (
    <>
      {ride.bankCheck && <OpenBankPage bankCheck={ride.bankCheck} />}
      {ride.awaitingRider && (
        <Button
          title="Find another driver"
          loading={isLoading}
          onPress={() => searchAgain({ rideId: ride.id })}
        />
      )}
      <CancelRide ride={ride} title="Cancel" />
    </>
  );
}

function stageOf(ride) {
  if (ride.paymentStatus === 'pending') return AwaitingHold;
  return ride.awaitingRider ? StillWanted : Searching;
}

/** The hold on the card and the search for a driver, and the ways in which they can fail. */
export function Matching({ ride }) {
  const searching = ride.status === RIDE.requested;
  // The server erases the note when the search fails, but a retry needs it.
  const [note] = useState(ride.note ?? undefined);
  return (
    <MapScreen
      map={(insets) => (
        <TripMap
          insets={insets}
          pickup={pickupOf(ride)}
          drop={dropOf(ride)}
          meetingPoint={ride.meetingPoint}
          dropPoint={ride.dropPoint}
          line={ride.polyline}
        />
      )}
      top={<RouteCard floating pickup={ride.pickupLabel} drop={ride.dropLabel} />}
      footer={searching ? <SearchActions ride={ride} /> : <TryAgain ride={ride} note={note} />}
    >
      {searching && <StayAwake />}
      {searching && <NotCancelled ride={ride} />}
      {searching ? createElement(stageOf(ride), { ride }) : <Unmatched ride={ride} />}
    </MapScreen>
  );
}
