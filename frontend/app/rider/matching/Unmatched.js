import { Stack, Text } from '../../../components/kit';
import { colors } from '../../../theme';
import { formatCard } from '../../../utils/format';

const ENDINGS = {
  card_declined: (card) => [
    'Your card was declined',
    `${card} was refused by its bank, so no driver was asked.`,
  ],
  bank_unconfirmed: (card) => [
    'Your bank did not confirm',
    `The hold on ${card} was not confirmed, so no driver was asked.`,
  ],
  processor_down: () => [
    'The card service is not answering',
    'No driver could be asked without it. Try again in a few minutes.',
  ],
};

const NO_DRIVER = ['No drivers nearby', 'Nobody could take this ride just now.'];

/** A hold is called released only once the card service has said so. */
function aboutTheHold({ paymentStatus, charges }) {
  const had = (kind, status) => charges.some((one) => one.kind === kind && one.status === status);
  if (had('void', 'succeeded')) return ', and the hold on your card is released.';
  if (had('void', 'declined')) return '. The hold on your card will lapse by itself.';
  if (paymentStatus === 'authorized') return '. The hold on your card is being released.';
  return paymentStatus === 'pending' ? '. If a hold shows on your card, it will be released.' : '.';
}

/** Why a request ended without a driver. */
export function Unmatched({ ride }) {
  const card = ride.card ? formatCard(ride.card) : 'Your card';
  const [title, reason] = ENDINGS[ride.endReason]?.(card) ?? NO_DRIVER;
  return (
    <Stack gap="xs">
      <Text variant="title">{title}</Text>
      <Text color={colors.muted}>{`${reason} You were not charged${aboutTheHold(ride)}`}</Text>
    </Stack>
  );
}
