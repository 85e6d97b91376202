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
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { selectUser } from '../../store/account/slice';
import { useGetRideQuery } from '../../store/ride/endpoints';
import { partIn, rideDismissed } from '../../store/ride/slice';
import { formatCoopTime } from '../../utils/coopTime';
import { formatVehicle } from '../../utils/format';
import { ChargesCard } from './receipt/ChargesCard';
import { CoopContact } from './CoopContact';
import { endingReason, endingTitle } from './receipt/ending';
import { FareCard } from './receipt/FareCard';
import { Issued } from './receipt/Issued';
import { PayNow } from './receipt/PayNow';
import { canRate, GivenRating, CommentField, StarsField, useRating } from './receipt/Rating';
import { ReportProblem, ReviewStatus } from './receipt/Review';
import { placeName } from './TripCard';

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
        detail={[part === 'rider' ? 'Your driver' : 'Your rider', formatVehicle(person)]
          .filter(Boolean)
          .join('\n')}
      />
    </Card>
  );
}

/** With `onDone` it is the last step of the ride; without, it was opened from a list. */
function ReceiptScreen({ ride, onDone }) {
  const justEnded = Boolean(onDone);
  const confirm = useConfirm();
  const part = partIn(ride, useSelector(selectUser)?.id);
  const companion = part === 'rider' ? ride.driver : ride.rider;
  const { form, submit, submitting } = useRating(ride, onDone);
  const rateable = canRate(ride);
  const reason = endingReason(ride, part);
  const endedAt = formatCoopTime(ride.endedAt ?? ride.requestedAt, ride.coop.timezone);
  const hasDraft = rateable && Boolean(form.formState.dirtyFields.comment);
  useDiscardGuard(hasDraft && !justEnded);

  async function skipRating() {
    if (!hasDraft || (await confirm(DISCARD_COMMENT))) onDone();
  }

  const stars = <StarsField form={form} person={companion} />;
  const submitButton = <Button title="Submit" loading={submitting} onPress={() => submit()} />;
  const lastStep = rateable ? (
    <>
      {stars}
      {submitButton}
    </>
  ) : (
    <Button title="Done" onPress={onDone} />
  );

  return (
    <Screen
      title={justEnded ? endingTitle(ride, part) : 'Receipt'}
      subtitle={`${endedAt}\n${(ride.issuer ?? ride.coop).name}`}
      back={!justEnded}
      action={
        justEnded &&
        rateable && (
          <Button
            title="Skip"
            accessibilityLabel="Skip rating"
            variant="text"
            onPress={skipRating}
          />
        )
      }
      footer={justEnded && lastStep}
    >
      {part === 'rider' && ride.paymentStatus === 'failed' && <PayNow ride={ride} />}
      {reason && <Notice icon="information-circle-outline">{reason}</Notice>}
      <ReviewStatus ride={ride} />
      <RouteCard pickup={placeName(ride.pickupLabel)} drop={placeName(ride.dropLabel)} />
      <FareCard ride={ride} />
      {rateable && (
        <Card>
          {!justEnded && stars}
          <CommentField form={form} until={ride.rateUntil} />
          {!justEnded && submitButton}
        </Card>
      )}
      {ride.myRating && <GivenRating rating={ride.myRating} />}
      <Issued ride={ride} canKeep={part === 'rider'} />
      <ChargesCard ride={ride} />
      <Companion person={companion} part={part} />
      {part && <ReportProblem ride={ride} part={part} />}
      <CoopContact coop={ride.coop} />
    </Screen>
  );
}

export function RideEnded({ ride }) {
  const dispatch = useDispatch();
  return <ReceiptScreen ride={ride} onDone={() => dispatch(rideDismissed())} />;
}

export function Receipt({ route }) {
  const query = useGetRideQuery(route.params?.rideId);
  if (query.currentData) return <ReceiptScreen ride={query.currentData} />;
  return (
    <Screen title="Receipt" back>
      <QueryView query={query} />
    </Screen>
  );
}
