import { StyleSheet } from 'react-native';
import { Row, Text } from './kit';

/** A name on the left and its amount on the right, after the amount it replaces if there is one. */
export function Figure({ name, was, value, tone }) {
  return (
    <Row
      between
      wrap
      gap={0}
      align="baseline"
      accessible
      aria-label={was ? `${name}: from ${was} to ${value}` : `${name}: ${value}`}
    >
      <Text tone={tone}>{name}</Text>
      <Text variant="strong" tone={tone} style={styles.value}>
        {Boolean(was) && <Text variant="small">{`${was} → `}</Text>}
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
