import { RIDE } from '../../../../common/rides.js';
import { metresBetween } from '../../../../common/routeLine.js';
import { BannerFigure, MapBanner } from '../../../components/MapBanner';
import { useLocationState } from '../../../hooks/useMyPosition';
import { useWaitedMs } from '../../../hooks/useWaitedMs';
import { firstName, formatCountdown, formatDistance, formatEta } from '../../../utils/format';
import { useGuidance } from './guidance';
import { arrivedEarly, hasStarted, targetOf } from './steps';

const TURN_ICONS = {
  left: 'arrow-back',
  right: 'arrow-forward',
  straight: 'arrow-up',
  uturn: 'return-down-back',
  roundabout: 'sync',
  arrive: 'flag',
};

function Directions({ ride }) {
  const guidance = useGuidance();
  const position = useLocationState((state) => state.position);
  const target = targetOf(ride);

  if (!guidance?.turn) {
    const distance = position && formatDistance(metresBetween(position, target));
    return (
      <MapBanner
        icon="navigate"
        title={`Drive to ${target.label}`}
        detail={distance ? `${distance} away in a straight line` : 'Your position is not known.'}
      />
    );
  }

  const { turn, metresLeft, minutesLeft } = guidance;
  const goal = hasStarted(ride) ? 'drop-off' : 'pickup';
  return (
    <MapBanner
      icon={TURN_ICONS[turn.kind]}
      title={turn.kind === 'arrive' ? target.label : turn.instruction.replace(/\.$/, '')}
      detail={`${formatEta(minutesLeft)} · ${formatDistance(metresLeft)} to ${goal}`}
      right={<BannerFigure>{formatDistance(turn.metres)}</BannerFigure>}
    />
  );
}

function Waiting({ ride }) {
  const waited = useWaitedMs(ride);
  return (
    <MapBanner
      icon="person"
      title={`Waiting for ${firstName(ride.rider.name)}`}
      detail="Start once they are in."
      right={waited !== null && <BannerFigure role="timer">{formatCountdown(waited)}</BannerFigure>}
    />
  );
}

export function TurnBanner({ ride }) {
  if (ride.status === RIDE.arrived && !arrivedEarly(ride)) return <Waiting ride={ride} />;
  if (ride.status === RIDE.completed) {
    return <MapBanner icon="checkmark-circle" title="Trip completed" detail={ride.dropLabel} />;
  }
  return <Directions ride={ride} />;
}
