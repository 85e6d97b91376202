import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useLocationState, useMyPosition } from '../../../hooks/useMyPosition';
import { getLocationState, pickupTroubleOf } from '../../../services/location';
import { pinDrafted, selectBooking, tripPlanned } from '../../../store/booking/slice';

const OFF = 'Location is off';
const NOT_ALLOWED = { reason: OFF, remedy: 'Allow it in your settings, or type your pickup.' };
const PICKUP_TROUBLES = {
  unknown: NOT_ALLOWED,
  denied: NOT_ALLOWED,
  switchedOff: { reason: OFF, remedy: 'Switch it on in your settings, or type your pickup.' },
  approximate: {
    reason: 'Location is only approximate',
    remedy: 'Switch on precise location, or type your pickup.',
  },
  noSignal: { reason: 'No GPS signal', remedy: 'Try under open sky, or type your pickup.' },
};
const troubleIn = (location) => PICKUP_TROUBLES[pickupTroubleOf(location)];

/** The end of the trip that a route's `field` names. A browser's address bar can say anything. */
export const endIn = (route) => (route.params?.field === 'pickup' ? 'pickup' : 'drop');

/**
 * The trip being planned. `plan(ends)` records a choice and moves on to whatever is still missing.
 * `position` will do for the map and for search, but is a pickup only if `canLocate`.
 */
export function usePlanning() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const booking = useSelector(selectBooking);
  const { position, permission, request } = useMyPosition();
  const trouble = useLocationState(troubleIn);
  const canLocate = permission === 'granted' && !trouble;

  /** Resolves to the trouble that remains, if any. */
  async function requestLocation() {
    await request();
    return troubleIn(getLocationState());
  }

  function plan(ends) {
    dispatch(tripPlanned(ends));
    const { pickup, drop } = { ...booking, ...ends };
    const open = (name, params) => navigation.navigate(name, params, { pop: true });
    if (!drop) open('Search', { field: 'drop' });
    else if (!pickup && !canLocate) open('Search', { field: 'pickup' });
    else open('Quote');
  }

  function openPin(end, draft) {
    dispatch(pinDrafted(draft));
    navigation.navigate('Pin', { field: end });
  }

  return { ...booking, position, canLocate, trouble, requestLocation, plan, openPin };
}
