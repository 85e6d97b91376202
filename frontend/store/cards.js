import { api } from './api';

const changingCards = (build, query) => build.mutation({ query, invalidatesTags: ['Cards'] });

export const {
  useCardsQuery,
  useAddCardMutation,
  useSetDefaultCardMutation,
  useRemoveCardMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    cards: build.query({ query: () => '/payment-methods', providesTags: ['Cards'] }),
    addCard: changingCards(build, (body) => ({ url: '/payment-methods', method: 'POST', body })),
    setDefaultCard: changingCards(build, (id) => ({
      url: `/payment-methods/${id}/default`,
      method: 'POST',
    })),
    removeCard: changingCards(build, (id) => ({ url: `/payment-methods/${id}`, method: 'DELETE' })),
  }),
});

export const defaultCard = (cards) => cards?.find((card) => card.isDefault) ?? cards?.[0];
