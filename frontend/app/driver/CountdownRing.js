import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { OFFER_MS, SECOND } from '../../../common/rules.js';
import { Text } from '../../components/kit';
import { useNow } from '../../hooks/useNow';
import { timeLeftOf } from '../../store/driver/offer';
import { colors, tones } from '../../theme';
import { plural } from '../../utils/format';

const SIZE = 64;
const STROKE = 6;
const RADIUS = (SIZE - STROKE) / 2;
const AROUND = 2 * Math.PI * RADIUS;
const FRAME_MS = 100;
const URGENT_MS = 5 * SECOND;

const circle = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE, fill: 'none' };

export function CountdownRing({ offer }) {
  const left = Math.min(OFFER_MS, Math.max(0, timeLeftOf(offer, useNow(FRAME_MS))));
  const seconds = Math.ceil(left / SECOND);
  const color = left <= URGENT_MS ? tones.danger.text : colors.ink;
  return (
    <View
      accessible
      role="timer"
      aria-label={`${plural(seconds, 'second')} to answer`}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.dial}>
        <Circle {...circle} stroke={colors.border} />
        <Circle
          {...circle}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[AROUND, AROUND]}
          strokeDashoffset={AROUND * (1 - left / OFFER_MS)}
        />
      </Svg>
      <Text variant="heading" role={undefined} color={color} maxFontSizeMultiplier={1.4}>
        {seconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  dial: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
