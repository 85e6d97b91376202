import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';
import { useLargeText } from './textSize';

/**
 * `children` with an amount on their right, which is never broken. In large text it takes the next
 * line rather than squeeze their words. `text` has the amount's `Text` props.
 */
export function AmountRow({ amount, text, children, style, ...row }) {
  return (
    <Row between accessible wrap={useLargeText()} style={[{ rowGap: 0 }, style]} {...row}>
      {children}
      <Text role={undefined} {...text} style={styles.amount}>
        {amount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0, marginLeft: 'auto', fontVariant: ['tabular-nums'] },
});
