import { reason } from '../../../../common/fields.js';
import { formatMoney } from '../../../../common/money.js';
import { Figure } from '../../../components/Figure';
import { Button, Card, Notice, Stack, Text, useAsk } from '../../../components/kit';
import { TextQuestion } from '../../../components/TextQuestion';
import { useWriteOffRideMutation } from '../../../store/admin/endpoints';
import { formatCoopTime } from '../../../utils/coopTime';
import { RefundSheet } from './RefundSheet';

export const canRefund = (ride) => ride.amountRefundable > 0;

export const canWriteOff = (ride) => ride.amountOwed > 0;

export function Refund({ ride, style }) {
  const ask = useAsk();
  const refund = () => ask(RefundSheet, { ride });
  return <Button title="Refund" variant="secondary" style={style} onPress={refund} />;
}

export function WriteOff({ ride, style }) {
  const ask = useAsk();
  const [writeOffRide] = useWriteOffRideMutation();
  const owed = formatMoney(ride.amountOwed, ride.currency);
  const writeOff = () =>
    ask(TextQuestion, {
      title: 'Write off this debt?',
      message: `The rider no longer owes ${owed} and can ride again. The member does not get it. This cannot be undone.`,
      rule: reason,
      field: { label: 'Reason', multiline: true },
      confirmLabel: `Write off ${owed}`,
      danger: true,
      save: (text) => writeOffRide({ rideId: ride.id, reason: text }),
    });
  return <Button title="Write off" variant="secondary" style={style} onPress={writeOff} />;
}

function nameOf({ kind, isDeclined }) {
  if (kind === 'write_off') return 'Write-off';
  return isDeclined ? 'Refund, declined' : 'Refund';
}

/** The refunds and write-offs so far, each with its reason. */
export function Adjustments({ ride: { adjustments, charges, currency, coop } }) {
  if (!adjustments?.length) return null;
  const isWaiting = charges.some(({ kind, status }) => kind === 'refund' && status === 'pending');
  return (
    <Card title="Refunds and write-offs">
      {isWaiting && (
        <Notice tone="warning">
          The card service has not made the last refund yet. It is asked again until it answers.
        </Notice>
      )}
      {adjustments.map((adjustment) => (
        <Stack key={adjustment.id} gap={2}>
          <Figure
            name={nameOf(adjustment)}
            value={formatMoney(adjustment.amount, currency)}
            tone={adjustment.isDeclined ? 'danger' : undefined}
          />
          <Text>{adjustment.reason}</Text>
          <Text variant="small">
            {[adjustment.byName, formatCoopTime(adjustment.createdAt, coop.timezone)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}
