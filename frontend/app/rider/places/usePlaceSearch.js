import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef } from 'react';
import { useDebounced } from '../../../hooks/useDebounced';
import { useSearchPlacesQuery } from '../../../store/booking/places';

const TYPING_PAUSE_MS = 150;

/**
 * Replies are kept by the text that they answer, so a slow old one can never replace a newer one.
 * The last places stay in sight while `searching` for the next.
 */
export function usePlaceSearch(text, near) {
  const asked = useDebounced(text, TYPING_PAUSE_MS);
  const query = useSearchPlacesQuery(asked ? { text: asked, near } : skipToken);
  const searching = Boolean(text) && (asked !== text || query.isFetching);
  const error = text && !searching ? query.error : undefined;
  return {
    places: text && !error ? (query.data ?? []) : [],
    searching,
    error,
    retry: () => query.refetch(),
  };
}

/** Returns what the keyboard's search key does: it picks the first result, once that has come. */
export function useFirstResult(text, { places, searching }, onPick) {
  const awaited = useRef(null);

  function settle() {
    if (awaited.current === text && searching) return;
    const stillWanted = awaited.current === text;
    awaited.current = null;
    if (stillWanted && places.length > 0) onPick(places[0]);
  }
  useEffect(settle);

  return () => {
    awaited.current = text;
    settle();
  };
}
