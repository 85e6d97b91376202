import { useController, useWatch } from 'react-hook-form';
import { characterCount, MAX_COMMENT_LENGTH } from '../../../../common/fields.js';
import { Card, Stack, Stars, Text, toast } from '../../../components/kit';
import { FormField } from '../../../components/kit/form';
import { serverNow } from '../../../services/server/clock';
import { useRateRideMutation } from '../../../store/ride/endpoints';
import { firstName, formatDate } from '../../../utils/format';
import { useRatingForm } from './useRatingForm';

export const canRate = (ride) =>
  !ride.myRating && Boolean(ride.rateUntil) && serverNow() < Date.parse(ride.rateUntil);

export function useRating(ride, onRated) {
  const form = useRatingForm(ride);
  const [rateRide, { isLoading }] = useRateRideMutation();

  const submit = form.handleSubmit(async ({ stars, comment }) => {
    const { error } = await rateRide({ rideId: ride.id, stars, comment: comment || undefined });
    if (error?.code === 'already_rated')
      toast.info('This ride is already rated, and that rating stands.');
    else if (error) return;
    else toast.success('Thank you for your rating.');
    onRated?.();
  });

  return { form, submit, submitting: isLoading };
}

export function StarsField({ form, person }) {
  const { field, fieldState } = useController({ control: form.control, name: 'stars' });
  return (
    <Stack gap={0}>
      <Text variant="strong" center>
        Rate your ride{person?.name ? ` with ${firstName(person.name)}` : ''}
      </Text>
      <Stars value={field.value} onChange={field.onChange} />
      {fieldState.error && (
        <Text variant="small" tone="danger" role="alert" center>
          {fieldState.error.message}
        </Text>
      )}
    </Stack>
  );
}

export function CommentField({ form, until }) {
  const comment = useWatch({ control: form.control, name: 'comment' });
  return (
    <FormField
      form={form}
      name="comment"
      label="Comment"
      hideLabel
      placeholder="Add a comment to your rating"
      multiline
      suffix={`${characterCount(comment)}/${MAX_COMMENT_LENGTH}`}
      hint={`You can rate until ${formatDate(until)}.`}
    />
  );
}

export function GivenRating({ rating: { stars, comment } }) {
  return (
    <Card title="Your rating">
      <Stars value={stars} size={22} />
      {Boolean(comment) && <Text>{comment}</Text>}
    </Card>
  );
}
