import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { rating } from '../../../../common/fields.js';
import { toast } from '../../../components/kit';
import { useZodForm } from '../../../components/kit/form';
import { serverNow } from '../../../services/server/clock';
import { selectDrivenRide } from '../../../store/driver/selectors';
import {
  ratingDraftDropped,
  ratingDraftKept,
  selectRatingDraft,
} from '../../../store/ride/ratingDrafts';

/** The rating's form. If accepting an offer takes the receipt away, its draft is kept for later. */
export function useRatingForm({ id: rideId, rateUntil: until, myRating }) {
  const store = useStore();
  const draft = useSelector((state) => selectRatingDraft(state, rideId));
  const form = useZodForm(rating, { stars: draft?.stars ?? 0, comment: draft?.comment ?? '' });
  const rated = Boolean(myRating);

  useEffect(() => {
    if (rated) return void store.dispatch(ratingDraftDropped(rideId));
    return () => {
      const { stars, comment } = form.getValues();
      if (!selectDrivenRide(store.getState()) || !(stars || comment)) return;
      store.dispatch(ratingDraftKept({ rideId, stars, comment, until, now: serverNow() }));
      toast.info('Finish it later from that trip under Earnings.', 'Your rating is kept');
    };
  }, [form, rated, rideId, store, until]);

  return form;
}
