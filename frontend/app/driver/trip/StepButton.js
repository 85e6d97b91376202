import { useDispatch } from 'react-redux';
import { dropOf, RIDE } from '../../../../common/rides.js';
import { metresBetween } from '../../../../common/routeLine.js';
import { FAR_FROM_PLACE_METRES } from '../../../../common/rules.js';
import { GuardedButton, useConfirm } from '../../../components/kit';
import { getLocationState } from '../../../services/location';
import { tap } from '../../../store/driver/taps';
import { formatDistance } from '../../../utils/format';
import { STEPS } from './steps';

/** Use the ride's status as its `key`, so that each step ignores a double tap. */
export function StepButton({ ride }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { name, title } = STEPS[ride.status];

  function confirmPlace() {
    const { fix } = getLocationState();
    const metres = fix ? metresBetween(fix, dropOf(ride)) : 0;
    if (metres <= FAR_FROM_PLACE_METRES) return true;
    return confirm({
      title: 'Complete the trip here?',
      message: `You are ${formatDistance(metres)} from ${ride.dropLabel}. The meter stops and the rider is charged.`,
      confirmLabel: 'Complete here',
      cancelLabel: 'Keep driving',
    });
  }

  async function takeStep() {
    if (ride.status !== RIDE.inProgress || (await confirmPlace())) dispatch(tap(name));
  }

  return <GuardedButton title={title} onPress={takeStep} style={{ minHeight: 64 }} />;
}
