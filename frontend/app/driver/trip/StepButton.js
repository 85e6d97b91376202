import { useDispatch } from 'react-redux';
import { metresBetween } from '../../../../common/routeLine.js';
import { FAR_FROM_PLACE_METRES } from '../../../../common/rules.js';
import { GuardedButton, useConfirm } from '../../../components/kit';
import { getLocationState } from '../../../services/location';
import { tap } from '../../../store/driver/taps';
import { formatDistance } from '../../../utils/format';
import { STEPS, targetOf } from './steps';

/**
 * Asks first when the car is far from the step's place, unless it has `pulledAway` from there. Use
 * the ride's status as its `key`, so that each step ignores a double tap.
 */
export function StepButton({ ride, pulledAway }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { name, title, whenFar } = STEPS[ride.status];

  function confirmPlace() {
    const { fix } = getLocationState();
    const target = targetOf(ride);
    const metres = fix ? metresBetween(fix, target) : 0;
    if (metres <= FAR_FROM_PLACE_METRES || pulledAway) return true;
    return confirm({
      title: whenFar.title,
      message: `You are ${formatDistance(metres)} from ${target.label}. ${whenFar.consequence}`,
      confirmLabel: whenFar.confirmLabel,
      cancelLabel: 'Keep driving',
    });
  }

  async function takeStep() {
    if (await confirmPlace()) dispatch(tap(name));
  }

  return <GuardedButton title={title} onPress={takeStep} style={{ minHeight: 64 }} />;
}
