import { api, pagedQuery } from '../api';

const actOnRide = (build, action) =>
  build.mutation({
    query: ({ rideId, ...body }) => ({
      url: `/admin/rides/${rideId}/${action}`,
      method: 'POST',
      body,
    }),
    invalidatesTags: (_ride, _error, { rideId }) => [
      { type: 'Ride', id: rideId },
      'Rides',
      'Earnings',
    ],
  });

// A refusal refreshes the list too, since it often means that another admin acted first.
export const {
  useMembersInfiniteQuery,
  useDecideMutation,
  useFarePreviewQuery,
  useLazyFarePreviewQuery,
  usePublishFaresMutation,
  useCoopRidesInfiniteQuery,
  useRefundRideMutation,
  useWriteOffRideMutation,
  useEndRideMutation,
  useMarkReviewedMutation,
  useChargeRideMutation,
  useWaiveRideMutation,
  useMemberTotalsQuery,
  useFlaggedRatingsInfiniteQuery,
  useDeletionsInfiniteQuery,
  useFinishDeletionMutation,
} = api.enhanceEndpoints({ addTagTypes: ['Members', 'Deletions'] }).injectEndpoints({
  endpoints: (build) => ({
    members: pagedQuery(build, (status) => ({ url: '/admin/drivers', params: { status } }), {
      after: ({ userId }) => ({ before: userId }),
      providesTags: ['Members'],
    }),
    decide: build.mutation({
      query: ({ userId, ...body }) => ({ url: `/admin/drivers/${userId}`, method: 'PUT', body }),
      invalidatesTags: ['Members'],
    }),

    farePreview: build.query({
      // The version only keys the cache: the same rates compare differently with a newer table.
      query: ({ rates }) => ({ url: '/admin/fares/preview', method: 'POST', body: rates }),
    }),
    publishFares: build.mutation({
      query: (body) => ({ url: '/admin/fares', method: 'PUT', body }),
      invalidatesTags: ['Coops'],
      extraOptions: { noToast: ['fares_changed'] },
    }),

    coopRides: pagedQuery(build, (search) => ({ url: '/admin/rides', params: search }), {
      after: ({ id, needsReview }) => ({ before: id, beforeMarked: needsReview }),
      providesTags: ['Rides'],
    }),
    refundRide: actOnRide(build, 'refund'),
    writeOffRide: actOnRide(build, 'write-off'),
    endRide: actOnRide(build, 'end'),
    markReviewed: actOnRide(build, 'reviewed'),
    chargeRide: actOnRide(build, 'charge'),
    waiveRide: actOnRide(build, 'waive'),
    memberTotals: build.query({
      query: (week) => ({ url: '/admin/member-totals', params: { week } }),
      providesTags: ['Earnings'],
    }),

    flaggedRatings: pagedQuery(build, () => '/admin/flagged-ratings'),
    deletions: pagedQuery(build, () => '/admin/deletions', { providesTags: ['Deletions'] }),
    finishDeletion: build.mutation({
      query: (id) => ({ url: `/admin/deletions/${id}/done`, method: 'POST' }),
      invalidatesTags: ['Deletions', 'Members'],
    }),
  }),
});
