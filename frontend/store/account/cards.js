import { api } from '../api';
import { selectUser } from './slice';

const NO_COOP = { message: 'You can add a card once a co-op has been founded here.' };

const changingCards = (build, query) => build.mutation({ query, invalidatesTags: ['Cards'] });

/** The co-op that serves the phone's position, else the person's own, else the first. */
async function fetchLikelyCoopId(position, { getState }, _options, get) {
  const here =
    position &&
    (await get({ url: '/coverage', privateParams: { lat: position.lat, lng: position.lng } }));
  if (here?.error) return here;
  const known = here?.data.coop?.id ?? selectUser(getState())?.coopId;
  if (known) return { data: known };
  const all = await get('/coops');
  if (all.error) return all;
  return all.data[0] ? { data: all.data[0].id } : { error: NO_COOP };
}

export const {
  useLazyLikelyCoopIdQuery,
  useCardsQuery,
  useAddCardMutation,
  useSetDefaultCardMutation,
  useRemoveCardMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    // With a co-op's id, only those that can pay there.
    cards: build.query({
      query: (coopId) => ({ url: '/payment-methods', params: { coopId } }),
      providesTags: ['Cards'],
    }),
    likelyCoopId: build.query({ queryFn: fetchLikelyCoopId }),
    addCard: changingCards(build, (body) => ({ url: '/payment-methods', method: 'POST', body })),
    setDefaultCard: changingCards(build, (id) => ({
      url: `/payment-methods/${id}/default`,
      method: 'POST',
    })),
    removeCard: changingCards(build, (id) => ({ url: `/payment-methods/${id}`, method: 'DELETE' })),
  }),
});

/** The card to offer: the default, unless it was just declined and there is another. */
export function defaultCard(cards = []) {
  const working = cards.filter((card) => !card.wasDeclined);
  const offered = working.length > 0 ? working : cards;
  return offered.find((card) => card.isDefault) ?? offered[0];
}
