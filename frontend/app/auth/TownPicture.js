import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, radius } from '../../theme';

const ROUTE = 'M72 148 H132 V100 H228 V52 H288';

function Stop({ x, y, color }) {
  return <Circle cx={x} cy={y} r={8} fill={color} stroke={colors.surface} strokeWidth={3.5} />;
}

export function TownPicture({ height }) {
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 200" preserveAspectRatio="xMidYMid slice">
        <G transform="rotate(-9 180 100)" fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M228 100 H324 V196 H228 Z M36 4 H132 V52 H36 Z" fill={colors.mapGreen} />
          <Path d="M-20 222 C110 170 200 250 390 196" stroke={colors.mapWater} strokeWidth={34} />
          <Path
            d="M84 52 V196 M180 -30 V100 M276 -30 V100 M-30 4 H390 M-30 100 H132 M180 148 V196"
            stroke={colors.mapRoad}
            strokeWidth={4}
          />
          <Path
            d="M-30 52 H390 M132 100 H390 M-30 148 H228 M36 -30 V230 M132 -30 V230 M228 -30 V230 M324 -30 V230"
            stroke={colors.mapRoad}
            strokeWidth={10}
          />
          <Path d={ROUTE} stroke={colors.route} strokeWidth={5} />
          <Stop x={72} y={148} color={colors.pickup} />
          <Stop x={288} y={52} color={colors.drop} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.sheet, backgroundColor: colors.mapLand },
});
