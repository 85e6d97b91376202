import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { RIDE, statusForRider } from '../../../../common/rides.js';
import { Notice, Stack, Text } from '../../../components/kit';
import { MapBanner } from '../../../components/MapBanner';
import { useWaitedMs } from '../../../hooks/useWaitedMs';
import { selectEta } from '../../../store/ride/tracking';
import { colors, shadow } from '../../../theme';
import { formatCountdown, formatEta } from '../../../utils/format';
import { hasWalk } from '../quote/Walks';

const atPickup = (ride) => `${hasWalk(ride, 'pickup') ? 'near' : 'at'} ${ride.pickupLabel}`;

const WORDING = {
  [RIDE.accepted]: (ride) => ['Your driver is arriving', `Meet ${atPickup(ride)}`],
  [RIDE.arrived]: (ride) => ['Your driver has arrived', `Waiting ${atPickup(ride)}`],
  [RIDE.inProgress]: (ride) => ['On trip', `Heading to ${ride.dropLabel}`],
};

const INTERRUPTIONS = {
  driverUnheard: { icon: 'sync', title: 'Driver location updating…' },
  offline: {
    icon: 'cloud-offline-outline',
    title: 'You are offline',
    children: 'Your ride goes on. This is the last we heard.',
  },
};

function Eta() {
  const minutes = useSelector(selectEta);
  if (minutes === null) return null;
  return (
    <Text variant="title" role="timer" color={colors.onInk} style={styles.eta}>
      {formatEta(minutes)}
    </Text>
  );
}

function Waited({ ride }) {
  const waitedMs = useWaitedMs(ride);
  if (waitedMs === null) return null;
  const waited = formatCountdown(waitedMs);
  return (
    <Text
      variant="title"
      role="timer"
      aria-label={`Waited ${waited}`}
      color={colors.onInk}
      style={styles.eta}
    >
      {waited}
    </Text>
  );
}

function Interruption(notice) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.title);
  }, [notice.title]);
  return (
    <Stack role="alert">
      <Notice tone="warning" style={shadow.floating} {...notice} />
    </Stack>
  );
}

export function StatusBanner({ ride, signal }) {
  const status = statusForRider(ride);
  const [title, detail] = WORDING[status](ride);
  return (
    <>
      <Stack role="status">
        <MapBanner
          title={title}
          detail={detail}
          right={status === RIDE.arrived ? <Waited ride={ride} /> : signal === 'live' && <Eta />}
        />
      </Stack>
      {signal !== 'live' && <Interruption {...INTERRUPTIONS[signal]} />}
    </>
  );
}

const styles = StyleSheet.create({
  eta: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
