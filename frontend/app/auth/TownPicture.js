import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, radius } from '../../theme';

const ROUTE = 'M92 124 H132 V100 H228 V76 H268';
const AVENUES = [
  ...[-92, 4, 100, 196].map((y) => `M-30 ${y} H390`),
  ...[36, 132, 228, 324].map((x) => `M${x} -120 V300`),
].join(' ');
const LANES = `M36 124 H132 M228 76 H324 M84 4 V196 M180 -92 V100 M276 4 V100 M132 148 H228
  M36 52 H228 M132 -44 H324`;

function Stop({ x, y, color }) {
  return <Circle cx={x} cy={y} r={7} fill={color} stroke={colors.surface} strokeWidth={3} />;
}

/** Takes whatever height the screen has to spare. */
export function TownPicture() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
        viewBox="30 -50 300 300"
        preserveAspectRatio="xMidYMid slice"
      >
        <G transform="rotate(-9 180 100)" fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M228 100 H324 V196 H228 Z M36 -92 H132 V4 H36 Z" fill={colors.mapGreen} />
          <Path d="M-20 250 C110 198 200 278 390 224" stroke={colors.mapWater} strokeWidth={34} />
          <Path d={LANES} stroke={colors.mapRoad} strokeWidth={4} />
          <Path d={AVENUES} stroke={colors.mapRoad} strokeWidth={9} />
          <Path d={ROUTE} stroke={colors.route} strokeWidth={4.5} />
          <Stop x={92} y={124} color={colors.pickup} />
          <Stop x={268} y={76} color={colors.drop} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 150,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.mapLand,
  },
});
