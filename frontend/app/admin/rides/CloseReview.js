import { MAX_COMMENT_LENGTH, text } from '../../../../common/fields.js';
import { formatMoney } from '../../../../common/money.js';
import { Button, toast, useAsk, useConfirm } from '../../../components/kit';
import { TextQuestion } from '../../../components/TextQuestion';
import {
  useChargeRideMutation,
  useMarkReviewedMutation,
  useWaiveRideMutation,
} from '../../../store/admin/endpoints';

const REPLY = text({ what: 'the reply', min: 0, max: MAX_COMMENT_LENGTH });

/** Returns `close(question, mutation)`, which also asks for a reply if a problem was reported. */
function useClosing(ride) {
  const [ask, confirm] = [useAsk(), useConfirm()];
  return async (question, mutate) => {
    const save = (reply) => mutate({ rideId: ride.id, reply: reply || undefined });
    if (ride.problems?.length > 0) {
      const field = { label: 'Reply to whoever reported a problem (optional)', multiline: true };
      return ask(TextQuestion, { ...question, rule: REPLY, field, save });
    }
    return (!question.message || (await confirm(question))) && !(await save()).error;
  };
}

export function CloseReview({ ride, style }) {
  const close = useClosing(ride);
  const [markReviewed, marking] = useMarkReviewedMutation();
  const [charge, charging] = useChargeRideMutation();
  const [waive, waiving] = useWaiveRideMutation();
  const amount = ride.amountUndecided;

  async function mark() {
    const question = { title: 'Close this review?', confirmLabel: 'Close review' };
    // If a charge has come up since this screen was drawn, the server refuses.
    const asSeen = (body) => markReviewed({ ...body, amount: 0 });
    if (await close(question, asSeen)) toast.success('Marked as reviewed.');
  }

  if (!amount) {
    return (
      <Button title="Mark reviewed" loading={marking.isLoading} style={style} onPress={mark} />
    );
  }
  const shown = formatMoney(amount, ride.currency);
  const askToCharge = {
    title: `Charge ${shown}?`,
    message: 'It is taken from the rider’s card now, and they are told.',
    confirmLabel: 'Charge the card',
  };
  const askToWaive = {
    title: `Waive ${shown}?`,
    message: 'The rider does not pay it, and the driver does not earn it. This cannot be undone.',
    confirmLabel: 'Waive it',
  };
  return (
    <>
      <Button
        title={`Charge ${shown}`}
        loading={charging.isLoading}
        style={style}
        onPress={() => close(askToCharge, (body) => charge({ ...body, amount }))}
      />
      <Button
        title="Waive"
        variant="secondary"
        loading={waiving.isLoading}
        style={style}
        onPress={() => close(askToWaive, waive)}
      />
    </>
  );
}
