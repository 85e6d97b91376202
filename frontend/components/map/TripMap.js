import { useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { decodeLine, metresBetween } from '../../../common/routeLine.js';
import { colors, size, space } from '../../theme';
import { IconButton, Text } from '../kit';
import { LAYER } from './appearance';
import { CarOnRoute, Place, RouteLine } from './layers';
import { MapBoundary } from './MapBoundary';
import { MapArea, MapMarker, MapSurface } from './MapSurface';
import { subjectOf } from './subject';
import { CenterPin, MyDot } from './symbols';
import { unlessCovered } from './unlessCovered';
import { believedFix, useCarMotion } from './useCar';
import { useMapCamera } from './useMapCamera';

const SAME_SPOT_METRES = 1;
const ROOM_FOR_LOCATE_BUTTON = space.xxl + size.touch;
/** Narrows the frame, so that nothing in it ends up under the button. */
const BESIDE_LOCATE_BUTTON = 56;

/**
 * The map of every screen. It fills its parent; `insets` say how much of it cards and sheets cover.
 *
 * - `pickup`, `drop`, `me`: points. `areas`: GeoJSON geometries.
 * - `meetingPoint`, `dropPoint`: where the car stops for them, if not where the line ends.
 * - `line`: an encoded route, which leads to the 'pickup' or the 'drop' as `leg` says.
 * - `car`: its latest fix, timed by the server's clock. `carStale` greys it.
 * - `center`, then `me`, then `bounds`: where to look when there is no trip to show.
 * - `frame`: where to look whatever else there is. Like `bounds`, it is [west, south, east, north].
 * - `picking`: 'pickup' or 'drop', for a pin that stays at the centre while the map moves under it.
 * - `onFail`: called when this device cannot draw a map.
 */
export const TripMap = unlessCovered(function TripMap({
  pickup,
  drop,
  meetingPoint,
  dropPoint,
  line: encodedLine,
  leg = 'drop',
  car: latestFix,
  carStale = false,
  me,
  areas,
  center,
  bounds,
  frame,
  insets: { top = 0, bottom = 0 } = {},
  picking,
  onCenterChange,
  onMoveStart,
  onLocate,
  onFail,
}) {
  const window = useWindowDimensions();
  const [layout, setLayout] = useState(null);
  const { width, height } = layout ?? window;
  const room = height - top - bottom;
  const isStrip = room < ROOM_FOR_LOCATE_BUTTON;
  const stop = leg === 'pickup' ? meetingPoint : dropPoint;
  const line = useMemo(() => (encodedLine ? decodeLine(encodedLine) : null), [encodedLine]);
  const motion = useCarMotion(latestFix, line);
  const car = believedFix(motion);
  const color = leg === 'pickup' ? colors.approach : colors.route;

  const { surface, initialCamera, following, onReady, yieldToUser, follow, visit } = useMapCamera({
    points: subjectOf({ frame, picking, car, line, leg, pickup, drop, stop, center, me, bounds }),
    viewport: { width: car || (me && frame) ? width - BESIDE_LOCATE_BUTTON : width, height: room },
    scene: picking ?? [leg, pickup?.lat, pickup?.lng, drop?.lat, drop?.lng, frame].join(),
  });

  const reported = useRef(null);
  function reportCenter(point) {
    if (reported.current && metresBetween(reported.current, point) < SAME_SPOT_METRES) return;
    reported.current = point;
    onCenterChange?.(point);
  }

  function handleGesture() {
    reported.current = null;
    yieldToUser();
    onMoveStart?.();
  }

  function handleLocate() {
    if (picking && me) visit(me);
    else follow();
    onLocate?.();
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.map]}
      // In a browser, a screen that is covered by another measures zero.
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setLayout(nativeEvent.layout)}
    >
      <MapBoundary insets={{ top, bottom }} onFail={onFail}>
        <MapSurface
          ref={surface}
          initialCamera={initialCamera}
          insets={{ top, bottom }}
          onReady={onReady}
          onGesture={handleGesture}
          onSettle={reportCenter}
        >
          {areas?.map((geometry, index) => (
            <MapArea key={index} geometry={geometry} />
          ))}
          {car && <CarOnRoute motion={motion} stale={carStale} line={line} color={color} />}
          {!car && line && <RouteLine line={line} color={color} />}
          {me && (
            <MapMarker point={me} layer={LAYER.me}>
              <MyDot />
            </MapMarker>
          )}
          {pickup && (
            <Place
              kind="pickup"
              lat={pickup.lat}
              lng={pickup.lng}
              road={
                meetingPoint ?? (leg === 'pickup' ? line?.points.at(-1) : !car && line?.points[0])
              }
            />
          )}
          {drop && (
            <Place
              kind="drop"
              lat={drop.lat}
              lng={drop.lng}
              road={dropPoint ?? (leg === 'drop' && line?.points.at(-1))}
            />
          )}
        </MapSurface>

        <View style={[styles.uncovered, { top, bottom }]}>
          {picking && <CenterPin kind={picking} />}
        </View>
        {!isStrip && Boolean(me || car || onLocate || !following) && (
          <View style={[styles.locate, { bottom: bottom + space.xxl }]}>
            <IconButton
              floating
              icon="locate"
              label="Centre the map"
              color={following ? colors.route : colors.ink}
              onPress={handleLocate}
            />
          </View>
        )}
        <Text
          variant="small"
          maxFontSizeMultiplier={1}
          style={[styles.credit, { bottom: bottom + space.xs }]}
        >
          {isStrip ? '© OpenStreetMap' : '© OpenStreetMap contributors'}
        </Text>
      </MapBoundary>
    </View>
  );
});

const styles = StyleSheet.create({
  map: { backgroundColor: colors.mapLand, overflow: 'hidden' },
  uncovered: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  locate: { position: 'absolute', right: space.lg },
  credit: {
    position: 'absolute',
    right: space.lg,
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    fontSize: 10,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
});
