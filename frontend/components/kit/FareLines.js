import { formatAmount, formatMoney } from '../../../common/money.js';
import { FARE_CAP_PERCENT, FARE_FLOOR_PERCENT } from '../../../common/rules.js';
import { formatKm, formatMinutes } from '../../utils/format';
import { AmountRow } from './AmountRow';
import { Row, Stack } from './layout';
import { Text } from './Text';

const LINES = {
  base: { name: 'Base' },
  distance: { name: 'Distance', formatQuantity: formatKm },
  time: { name: 'Time', formatQuantity: formatMinutes },
  minimum: { name: 'Raised to the minimum fare' },
  cap: { name: `Capped at ${FARE_CAP_PERCENT}% of the quote`, tone: 'good' },
  floor: { name: `Raised to ${FARE_FLOOR_PERCENT}% of the quote` },
  cancel_fee: { name: 'Cancellation fee' },
};

export function describeLine({ kind, amount, quantity, rate }, currency) {
  const { name, tone, formatQuantity } = LINES[kind];
  return {
    name,
    tone,
    arithmetic: formatQuantity && `${formatQuantity(quantity)} × ${formatAmount(rate, currency)}`,
    amount: formatMoney(amount, currency),
  };
}

function Line({ name, arithmetic, amount, ...text }) {
  return (
    <AmountRow amount={amount} text={text} align="baseline">
      <Row gap={0} wrap align="baseline" style={{ flexShrink: 1, columnGap: 6 }}>
        <Text {...text}>{name}</Text>
        {arithmetic && <Text variant="small">{arithmetic}</Text>}
      </Row>
    </AmountRow>
  );
}

/** The server's fare lines, each with its arithmetic. Nothing is computed here. */
export function FareLines({ lines, currency, total, totalLabel = 'Total', style }) {
  return (
    <Stack gap="sm" style={style}>
      {lines.map((line) => (
        <Line key={line.kind} {...describeLine(line, currency)} />
      ))}
      {total != null && (
        <Line variant="strong" name={totalLabel} amount={formatMoney(total, currency)} />
      )}
    </Stack>
  );
}
