import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useMyPosition } from '../../../hooks/useMyPosition';
import { selectBooking, tripPlanned } from '../../../store/booking';

/** The end of the trip that a route's `field` names. A browser's address bar can say anything. */
export const endIn = (route) => (route.params?.field === 'pickup' ? 'pickup' : 'drop');

/** The trip being planned. `plan(ends)` records a choice and moves on to whatever is still missing. */
export function usePlanning() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const booking = useSelector(selectBooking);
  const { position, permission, request } = useMyPosition();
  const canLocate = permission === 'granted';

  function plan(ends) {
    dispatch(tripPlanned(ends));
    const { pickup, drop } = { ...booking, ...ends };
    const open = (name, params) => navigation.navigate(name, params, { pop: true });
    if (!drop) open('Search', { field: 'drop' });
    else if (!pickup && !canLocate) open('Search', { field: 'pickup' });
    else open('Quote');
  }

  return { ...booking, position, canLocate, requestLocation: request, plan };
}
