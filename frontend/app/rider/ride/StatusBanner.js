import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { RIDE } from '../../../../common/rides.js';
import { Notice, Stack, Text } from '../../../components/kit';
import { MapBanner } from '../../../components/MapBanner';
import { selectEta } from '../../../store/ride/tracking';
import { colors, shadow } from '../../../theme';
import { formatEta } from '../../../utils/format';

const WORDING = {
  [RIDE.accepted]: (ride) => ['Your driver is arriving', `Meet at ${ride.pickupLabel}`],
  [RIDE.arrived]: (ride) => ['Your driver has arrived', `Waiting at ${ride.pickupLabel}`],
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
  const [title, detail] = WORDING[ride.status](ride);
  return (
    <>
      <Stack role="status">
        <MapBanner
          title={title}
          detail={detail}
          right={signal === 'live' && ride.status !== RIDE.arrived && <Eta />}
        />
      </Stack>
      {signal !== 'live' && <Interruption {...INTERRUPTIONS[signal]} />}
    </>
  );
}

const styles = StyleSheet.create({
  eta: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
