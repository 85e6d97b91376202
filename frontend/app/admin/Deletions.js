import { formatMoney } from '../../../common/money.js';
import { DELETION_DAYS } from '../../../common/rules.js';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  Notice,
  PagedList,
  Pill,
  Screen,
  Text,
  toast,
  useConfirm,
} from '../../components/kit';
import { useDeletionsInfiniteQuery, useFinishDeletionMutation } from '../../store/admin/endpoints';
import { formatDate, plural } from '../../utils/format';
import { RecentTakings } from './totals/RecentTakings';

const URGENT_DAYS = 7;

function DeletionRequest({ request }) {
  const confirm = useConfirm();
  const [finishDeletion, { isLoading }] = useFinishDeletionMutation();
  const { id, createdAt, daysLeft, debt, takings, isYours = true } = request;
  const name = request.name === null ? 'Someone with no co-op' : request.name || 'Unnamed account';

  async function finish() {
    const question = {
      title: `Delete the data of ${name}?`,
      message:
        'Their name, contacts, photo, cards, vehicle, comments and places are removed for good. Amounts and dates of rides stay.',
      confirmLabel: 'Delete now',
      danger: true,
    };
    if (!(await confirm(question))) return;
    const { error } = await finishDeletion(id);
    if (!error) toast.success('The data is deleted.');
  }

  return (
    <Card>
      <ListRow
        title={name}
        detail={`Asked on ${formatDate(createdAt)}`}
        right={
          <Pill
            label={`${plural(daysLeft, 'day')} left`}
            tone={daysLeft <= URGENT_DAYS ? 'warning' : 'neutral'}
          />
        }
      />
      {takings && <RecentTakings takings={takings} />}
      {debt && (
        <Notice tone="warning" title={`Owes ${formatMoney(debt.amount, debt.currency)}`}>
          A debt does not delay the deletion.
        </Notice>
      )}
      {isYours ? (
        <Button
          compact
          title="Mark done"
          accessibilityLabel={`Mark done: ${name}`}
          loading={isLoading}
          onPress={finish}
        />
      ) : (
        <Text variant="small">Another co-op handles this request.</Text>
      )}
    </Card>
  );
}

export function Deletions() {
  const requests = useDeletionsInfiniteQuery();
  return (
    <Screen
      title="Deletion requests"
      subtitle={`Each is carried out by itself after ${DELETION_DAYS} days`}
      back
      scroll={false}
    >
      <PagedList
        query={requests}
        renderItem={(request) => <DeletionRequest request={request} />}
        empty={
          <EmptyState icon="trash-outline" title="No deletion requests">
            People ask for this from their profile.
          </EmptyState>
        }
      />
    </Screen>
  );
}
