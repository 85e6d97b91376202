import { skipToken } from '@reduxjs/toolkit/query';
import { DESTINATION_QUOTE_MS } from '../../../../common/rules.js';
import { isRefusal } from '../../../services/server/api';
import { useQuoteDestinationQuery } from '../../../store/ride/endpoints';

const RENEW_EVERY_MS = DESTINATION_QUOTE_MS / 4;

/** The price of the trip to a new destination, renewed as the car drives on. */
export function useMovingQuote(rideId, drop) {
  const { currentData, error, refetch } = useQuoteDestinationQuery(
    drop ? { rideId, drop } : skipToken,
    { pollingInterval: RENEW_EVERY_MS, skipPollingIfUnfocused: true },
  );
  const isRefused = error && isRefusal(error);
  return { quote: isRefused ? undefined : currentData, error, refresh: () => refetch() };
}
