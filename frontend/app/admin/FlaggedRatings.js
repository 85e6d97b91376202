import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { handlingNote } from '../../../common/fields.js';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  Notice,
  PagedList,
  Row,
  Screen,
  Segments,
  Stars,
  Text,
  useAsk,
  useHalfRow,
} from '../../components/kit';
import { TextQuestion } from '../../components/TextQuestion';
import { selectCoopTimezone } from '../../store/account/slice';
import {
  useFlaggedRatingsInfiniteQuery,
  useHandleRatingMutation,
} from '../../store/admin/endpoints';
import { formatCoopDay, formatCoopTime } from '../../utils/coopTime';

const LISTS = [
  { value: false, title: 'Waiting' },
  { value: true, title: 'Handled' },
];

function Handling({ rating: { id, handledAt, handledByName, handledNote }, timezone }) {
  const ask = useAsk();
  const [handleRating] = useHandleRatingMutation();
  if (handledAt) {
    return (
      <Notice
        tone="neutral"
        title={`Handled by ${handledByName} on ${formatCoopDay(handledAt, timezone)}`}
      >
        {handledNote}
      </Notice>
    );
  }
  const handle = () =>
    ask(TextQuestion, {
      title: 'Mark as handled?',
      message: 'Only admins see your note.',
      rule: handlingNote,
      field: { label: 'What was done', multiline: true },
      confirmLabel: 'Save note',
      save: (note) => handleRating({ id, note }),
    });
  return <Button compact title="Mark handled" onPress={handle} />;
}

function FlaggedRating({ rating }) {
  const navigation = useNavigation();
  const timezone = useSelector(selectCoopTimezone);
  const half = useHalfRow(110);
  const { rideId, stars, comment, createdAt, fromName, toName, fromRole } = rating;
  const [toRole, userId] =
    fromRole === 'rider' ? ['driver', rating.toUserId] : ['rider', rating.fromUserId];
  const link = (title, ...route) => (
    <Button
      compact
      variant="secondary"
      title={title}
      style={half}
      onPress={() => navigation.navigate(...route)}
    />
  );
  return (
    <Card>
      <Row between wrap gap="xs">
        <Stars value={stars} />
        <Text variant="small">{formatCoopTime(createdAt, timezone)}</Text>
      </Row>
      {Boolean(comment) && <Text>“{comment}”</Text>}
      <ListRow title={`About ${toName}, ${toRole}`} detail={`From ${fromName}, ${fromRole}`} />
      <Row gap="sm" wrap>
        {link('See ride', 'CoopRide', { rideId })}
        {link('See member', 'Member', { userId })}
      </Row>
      <Handling rating={rating} timezone={timezone} />
    </Card>
  );
}

export function FlaggedRatings() {
  const [handled, setHandled] = useState(false);
  const ratings = useFlaggedRatingsInfiniteQuery(handled);
  return (
    <Screen title="Flagged ratings" subtitle="2 stars or less" back scroll={false}>
      <Segments options={LISTS} value={handled} onChange={setHandled} />
      <PagedList
        query={ratings}
        renderItem={(rating) => <FlaggedRating rating={rating} />}
        empty={
          <EmptyState
            icon="flag-outline"
            title={handled ? 'None handled yet' : 'No flagged ratings'}
          >
            Low ratings from riders and drivers are listed here with their ride.
          </EmptyState>
        }
      />
    </Screen>
  );
}
