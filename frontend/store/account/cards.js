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
    cards: build.query({ query: () => '/payment-methods', providesTags: ['Cards'] }),
    likelyCoopId: build.query({ queryFn: fetchLikelyCoopId }),
    addCard: changingCards(build, (body) => ({ url: '/payment-methods', method: 'POST', body })),
    setDefaultCard: changingCards(build, (id) => ({
      url: `/payment-methods/${id}/default`,
      method: 'POST',
    })),
    removeCard: changingCards(build, (id) => ({ url: `/payment-methods/${id}`, method: 'DELETE' })),
  }),
});

export const defaultCard = (cards) => cards?.find((card) => card.isDefault) ?? cards?.[0];
