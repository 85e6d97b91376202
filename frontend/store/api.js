import { createApi } from '@reduxjs/toolkit/query/react';
import { toast } from '../services/alerts/toast';
import { OFFLINE, request } from '../services/server/api';
import { recheckConnection } from '../services/server/connection';
import { selectOnline } from './connection/slice';

const PAGE_SIZE = 30;

const asRequest = (query) => (typeof query === 'string' ? { url: query } : query);

const skipsToast = ({ code }, noToast) => noToast === true || noToast.includes(code);

async function baseQuery(query, { type, getState }, { noToast = [] } = {}) {
  const isMutation = type === 'mutation';
  try {
    if (isMutation && !selectOnline(getState())) throw OFFLINE;
    return { data: await request(asRequest(query)) };
  } catch (error) {
    if (error === OFFLINE) recheckConnection();
    if (isMutation && error.status !== 401 && !skipsToast(error, noToast)) {
      toast.error(error.message);
    }
    return { error };
  }
}

export const api = createApi({
  baseQuery,
  tagTypes: ['Cards', 'Coops', 'Earnings', 'RecentPlaces', 'Ride', 'Rides'],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  endpoints: () => ({}),
});

/** An endpoint for a paged list. `after(item)` gives the parameters of the page after that item. */
export function pagedQuery(build, queryFor, options = {}) {
  const { after = ({ id }) => ({ before: id }), itemsOf = (page) => page, ...definition } = options;
  return build.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: {},
      getNextPageParam(page) {
        const items = itemsOf(page);
        return items.length < PAGE_SIZE ? undefined : after(items.at(-1));
      },
    },
    query({ queryArg, pageParam }) {
      const { url, params } = asRequest(queryFor(queryArg));
      return { url, params: { ...params, limit: PAGE_SIZE, ...pageParam } };
    },
    ...definition,
  });
}

/** For `onQueryStarted`: dispatches `action(result)` when the call succeeds. */
export const dispatchResult =
  (action) =>
  (_arg, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) => void dispatch(action(data)),
      // The caller and the toast report the failure.
      () => {},
    );
