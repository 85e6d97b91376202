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
  useMemberQuery,
  useDecideMutation,
  useFarePreviewQuery,
  useLazyFarePreviewQuery,
  usePublishFaresMutation,
  useWithdrawFaresMutation,
  useCoopRidesInfiniteQuery,
  useRefundRideMutation,
  useWriteOffRideMutation,
  useEndRideMutation,
  useMarkReviewedMutation,
  useChargeRideMutation,
  useWaiveRideMutation,
  useMemberTotalsQuery,
  useFlaggedRatingsInfiniteQuery,
  useHandleRatingMutation,
  useDeletionsInfiniteQuery,
  useFinishDeletionMutation,
} = api.enhanceEndpoints({ addTagTypes: ['Members', 'Deletions', 'Ratings'] }).injectEndpoints({
  endpoints: (build) => ({
    members: pagedQuery(build, (params) => ({ url: '/admin/drivers', params }), {
      after: ({ userId }) => ({ before: userId }),
      providesTags: ['Members'],
    }),
    member: build.query({ query: (id) => `/admin/drivers/${id}`, providesTags: ['Members'] }),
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
    withdrawFares: build.mutation({
      query: (version) => ({ url: `/admin/fares/${version}`, method: 'DELETE' }),
      invalidatesTags: ['Coops'],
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

    flaggedRatings: pagedQuery(
      build,
      (handled) => ({ url: '/admin/flagged-ratings', params: { handled } }),
      { providesTags: ['Ratings'] },
    ),
    handleRating: build.mutation({
      query: ({ id, ...body }) => ({
        url: `/admin/flagged-ratings/${id}/handled`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['Ratings'],
    }),
    deletions: pagedQuery(build, () => '/admin/deletions', { providesTags: ['Deletions'] }),
    finishDeletion: build.mutation({
      query: (id) => ({ url: `/admin/deletions/${id}/done`, method: 'POST' }),
      invalidatesTags: ['Deletions', 'Members'],
    }),
  }),
});
