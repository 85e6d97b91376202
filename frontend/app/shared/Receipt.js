import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Avatar,
  Button,
  Card,
  ListRow,
  Notice,
  QueryView,
  RouteCard,
  Screen,
  useConfirm,
} from '../../components/kit';
import { partIn, rideDismissed } from '../../store/ride';
import { useGetRideQuery } from '../../store/rideApi';
import { selectUser } from '../../store/session';
import { formatDateTime } from '../../utils/format';
import { ChargesCard } from './receipt/ChargesCard';
import { CoopContact } from './receipt/CoopContact';
import { endingReason, endingTitle } from './receipt/ending';
import { FareCard } from './receipt/FareCard';
import { PayNow } from './receipt/PayNow';
import { canRate, GivenRating, RatingForm, useRating } from './receipt/Rating';

const DISCARD_COMMENT = {
  title: 'Discard your comment?',
  message: 'It has not been sent.',
  confirmLabel: 'Discard',
  danger: true,
};

function Companion({ person, part }) {
  if (!person?.name) return null;
  return (
    <Card>
      <ListRow
        left={<Avatar name={person.name} photoUrl={person.photoUrl} />}
        title={person.name}
        detail={part === 'rider' ? 'Your driver' : 'Your rider'}
      />
    </Card>
  );
}

/** `justEnded` makes it the last step of the ride; otherwise it was opened from a list. */
function ReceiptScreen({ ride, justEnded = false, onLeave }) {
  const confirm = useConfirm();
  const part = partIn(ride, useSelector(selectUser)?.id);
  const companion = part === 'rider' ? ride.driver : ride.rider;
  const { form, submit, submitting } = useRating(ride, justEnded ? onLeave : undefined);
  const rateable = canRate(ride);
  const reason = endingReason(ride, part);

  async function leave() {
    const hasDraft = rateable && form.getValues('comment').trim() !== '';
    if (!hasDraft || (await confirm(DISCARD_COMMENT))) onLeave();
  }

  return (
    <Screen
      title={justEnded ? endingTitle(ride, part) : 'Receipt'}
      subtitle={`${formatDateTime(ride.endedAt ?? ride.requestedAt)} · ${ride.coop.name}`}
      back={!justEnded && leave}
      action={
        justEnded &&
        rateable && (
          <Button title="Skip" accessibilityLabel="Skip rating" variant="text" onPress={leave} />
        )
      }
      footer={justEnded && !rateable && <Button title="Done" onPress={leave} />}
    >
      {part === 'rider' && ride.paymentStatus === 'failed' && <PayNow ride={ride} />}
      {reason && <Notice icon="information-circle-outline">{reason}</Notice>}
      {ride.pickupLabel ? (
        <RouteCard pickup={ride.pickupLabel} drop={ride.dropLabel} />
      ) : (
        <Notice tone="neutral">The places were removed with the rider’s data.</Notice>
      )}
      <FareCard ride={ride} />
      {rateable && <RatingForm form={form} person={companion} until={ride.rateUntil} />}
      {rateable && <Button title="Submit" loading={submitting} onPress={() => submit()} />}
      {ride.myRating && <GivenRating rating={ride.myRating} />}
      <ChargesCard ride={ride} />
      <Companion person={companion} part={part} />
      <CoopContact coop={ride.coop} />
    </Screen>
  );
}

export function RideEnded({ ride }) {
  const dispatch = useDispatch();
  return <ReceiptScreen ride={ride} justEnded onLeave={() => dispatch(rideDismissed())} />;
}

export function Receipt({ route }) {
  const navigation = useNavigation();
  const query = useGetRideQuery(route.params.rideId);
  if (query.currentData) {
    return <ReceiptScreen ride={query.currentData} onLeave={() => navigation.goBack()} />;
  }
  return (
    <Screen title="Receipt" back>
      <QueryView query={query} />
    </Screen>
  );
}
