import { useIsFocused } from '@react-navigation/native';
import { IDLE_PING_MS } from '../../../common/rules.js';

/** Options for a query that other people change. It is refreshed only while in sight. */
export const useFreshWhileShown = () => ({
  skip: !useIsFocused(),
  pollingInterval: 2 * IDLE_PING_MS,
  skipPollingIfUnfocused: true,
});
