import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSelector } from 'react-redux';
import { RIDE, statusForRider } from '../../../../common/rides.js';
import { Notice, Stack } from '../../../components/kit';
import { BannerFigure, MapBanner } from '../../../components/MapBanner';
import { useWaitedMs } from '../../../hooks/useWaitedMs';
import { selectEta } from '../../../store/ride/tracking';
import { shadow } from '../../../theme';
import { formatCountdown, formatEta } from '../../../utils/format';
import { hasWalk } from '../quote/Walks';

const atPickup = (ride) => `${hasWalk(ride, 'pickup') ? 'near' : 'at'} ${ride.pickupLabel}`;

const WORDING = {
  [RIDE.accepted]: (ride) => ['Your driver is arriving', `Meet ${atPickup(ride)}`],
  [RIDE.arrived]: (ride) => ['Your driver has arrived', `Waiting ${atPickup(ride)}`],
  [RIDE.inProgress]: (ride) => ['On trip', `Heading to ${ride.dropLabel}`],
};

const DRIVER_UNHEARD = { icon: 'sync', title: 'Driver location updating…' };

const RIDER_OFFLINE = {
  icon: 'cloud-offline-outline',
  title: 'You are offline',
  children: 'Your ride goes on. This is the last we heard.',
};

function Eta() {
  const minutes = useSelector(selectEta);
  if (minutes === null) return null;
  return (
    <BannerFigure variant="title" role="timer">
      {formatEta(minutes)}
    </BannerFigure>
  );
}

function Waited({ ride }) {
  const waitedMs = useWaitedMs(ride);
  if (waitedMs === null) return null;
  const waited = formatCountdown(waitedMs);
  return (
    <BannerFigure variant="title" role="timer" aria-label={`Waited ${waited}`}>
      {waited}
    </BannerFigure>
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
      {signal !== 'live' && (
        <Interruption {...(signal === 'offline' ? RIDER_OFFLINE : DRIVER_UNHEARD)} />
      )}
    </>
  );
}
