import { returnTo } from '../../services/outsidePage';
import { api } from '../api';

const cardSetupsApi = api.injectEndpoints({
  endpoints: (build) => ({
    openCardSetup: build.mutation({
      query: (coopId) => ({
        url: '/card-setups',
        method: 'POST',
        body: { coopId, returnTo: returnTo() },
      }),
    }),
    // A query, since asking again changes nothing.
    cardSetup: build.query({
      query: (id) => ({ url: `/card-setups/${id}/finish`, method: 'POST' }),
    }),
  }),
});

export const { useOpenCardSetupMutation, useCardSetupQuery } = cardSetupsApi;

export const recheckCardSetup = (id) =>
  cardSetupsApi.endpoints.cardSetup.initiate(id, { forceRefetch: true, subscribe: false });
