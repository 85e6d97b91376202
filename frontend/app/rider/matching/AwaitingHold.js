import { formatMoney } from '../../../../common/money.js';
import { Button, Row, Spinner, Stack, Text } from '../../../components/kit';
import { useOutsidePage } from '../../../components/payment/useOutsidePage';
import { useNow } from '../../../hooks/useNow';
import { colors } from '../../../theme';
import { formatCard, formatCountdown } from '../../../utils/format';

function BankCheck({ ride }) {
  const left = Date.parse(ride.bankCheck.until) - useNow();
  return (
    <Stack gap="xs">
      <Text variant="title">Confirm with your bank</Text>
      <Text color={colors.muted}>
        {`Your bank wants you to confirm the hold of ${formatMoney(ride.quotedFare, ride.currency)} ` +
          `on ${formatCard(ride.card)}. The search starts once you have. Time left: ${formatCountdown(left)}.`}
      </Text>
    </Stack>
  );
}

/** A request before its search, which starts only when the fare is held on the card. */
export function AwaitingHold({ ride }) {
  if (ride.bankCheck) return <BankCheck ride={ride} />;
  return (
    <Row>
      <Spinner label="Waiting" />
      <Stack gap={2} grow>
        <Text variant="heading">Checking your card</Text>
        <Text variant="small">The search starts as soon as the card service answers</Text>
      </Stack>
    </Row>
  );
}

export function OpenBankPage({ bankCheck }) {
  const open = useOutsidePage(bankCheck.url, { atOnce: true });
  return <Button title="Open your bank’s page" icon="open-outline" onPress={open} />;
}
