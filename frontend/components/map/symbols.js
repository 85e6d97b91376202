import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors, radius } from '../../theme';

const DOT = 22;
const RING = 16;
const HALO = 44;
const PIN_HEAD = 30;
const PIN_STEM = 20;

const picture = (label) => ({ accessible: true, role: 'img', 'aria-label': label });

export function PlaceSymbol({ kind }) {
  const label = kind === 'pickup' ? 'Pickup point' : 'Drop-off point';
  return <View {...picture(label)} style={[styles.dot, { backgroundColor: colors[kind] }]} />;
}

/** Where the car stops, when that is a walk away from the place. */
export function StopSymbol({ kind }) {
  const label = kind === 'pickup' ? 'Meeting point' : 'Where the car stops';
  return <View {...picture(label)} style={[styles.ring, { borderColor: colors[kind] }]} />;
}

export function MyDot() {
  return (
    <View {...picture('Your position')} style={styles.halo}>
      <View style={[styles.dot, { backgroundColor: colors.route }]} />
    </View>
  );
}

/** Seen from above and facing north, so that turning the marker turns the car. */
export function CarSymbol({ stale }) {
  const color = stale ? colors.stale : colors.route;
  return (
    <View {...picture(stale ? 'Car, last known position' : 'Car')} testID="car">
      <Svg width={52} height={52} viewBox="0 0 52 52">
        <Path
          d="M26 1.5 34 11H18Z"
          fill={color}
          stroke={colors.surface}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={26} cy={26} r={17.5} fill={color} stroke={colors.surface} strokeWidth={3} />
        <Rect x={20} y={14.5} width={12} height={23} rx={4.5} fill={colors.surface} />
        <Rect x={18} y={21.5} width={16} height={2} rx={1} fill={colors.surface} />
        <Path d="M21.5 21Q26 18.8 30.5 21L29.5 24.5H22.5Z" fill={color} />
        <Path d="M22.5 31.5H29.5L30 34Q26 35.3 22 34Z" fill={color} />
      </Svg>
    </View>
  );
}

/** Its tip is at its parent's centre. */
export function CenterPin({ kind }) {
  return (
    <View {...picture('Pin at the centre of the map')} style={styles.pin}>
      <View style={[styles.pinHead, { backgroundColor: colors[kind] }]} />
      <View style={styles.pinStem} />
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  ring: {
    width: RING,
    height: RING,
    borderRadius: radius.round,
    borderWidth: 4,
    backgroundColor: colors.surface,
  },
  halo: {
    width: HALO,
    height: HALO,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: `${colors.route}22`,
  },
  pin: { alignItems: 'center', marginBottom: PIN_HEAD + PIN_STEM },
  pinHead: {
    width: PIN_HEAD,
    height: PIN_HEAD,
    borderRadius: radius.round,
    borderWidth: 6,
    borderColor: colors.ink,
  },
  pinStem: { width: 3, height: PIN_STEM, backgroundColor: colors.ink },
});
