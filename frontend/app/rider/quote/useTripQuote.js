import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useSteadyPoint } from '../../../hooks/useSteadyPoint';
import { OFFLINE } from '../../../services/server/api';
import { usePlaceAtQuery } from '../../../store/booking/places';
import { useCreateQuoteMutation } from '../../../store/booking/quotes';
import { selectOnline } from '../../../store/connection/slice';
import { UNNAMED_PLACE } from '../places/PinPicker';

/** More than GPS jitter: the first fix was a rough one, or the rider has walked on. */
const MOVED_METRES = 100;

/** Where the rider stands, named so that a driver can find it. */
export function usePlaceHere(position) {
  const point = useSteadyPoint(position, MOVED_METRES);
  const { currentData: found, isError } = usePlaceAtQuery(point ?? skipToken);
  const label = found || isError ? (found?.label ?? UNNAMED_PLACE) : null;
  return useMemo(() => (point && label ? { ...point, label } : null), [point, label]);
}

/** Quotes a trip whenever one of its ends changes, or one of the `stops` that the rider chose. */
export function useTripQuote(pickup, drop, stops) {
  const online = useSelector(selectOnline);
  const [createQuote, { data, error, originalArgs }] = useCreateQuoteMutation();

  const trip = useMemo(() => ({ pickup, drop, ...stops }), [pickup, drop, stops]);
  const refresh = useCallback(() => {
    if (trip.pickup && trip.drop) createQuote(trip);
  }, [createQuote, trip]);
  useEffect(refresh, [refresh]);

  const resume = useEffectEvent(() => error?.code === OFFLINE.code && refresh());
  useEffect(() => {
    if (online) resume();
  }, [online]);

  return originalArgs === trip ? { quote: data, error, refresh } : { refresh };
}
