import { space } from '../theme';
import { formatWeek } from '../utils/weeks';
import { Card, IconButton, Row, Text } from './kit';

/** `choice` comes from `useWeekChoice`. */
export function WeekPicker({ choice: { monday, isLatest, step } }) {
  return (
    <Card style={{ padding: space.xs }}>
      <Row between>
        <IconButton icon="chevron-back" label="Previous week" onPress={() => step(-1)} />
        <Text variant="strong" center aria-live="polite">
          {formatWeek(monday)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next week"
          disabled={isLatest}
          onPress={() => step(1)}
        />
      </Row>
    </Card>
  );
}
