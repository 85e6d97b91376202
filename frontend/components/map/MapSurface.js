import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polygon, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { AREA_FILL, AREA_STROKE, CAMERA_MOVE_MS, LINE_WIDTH, LINK_WIDTH } from './appearance';
import { wrapLng } from './camera';
import { googleStyle } from './googleStyle';

const CENTER = { x: 0.5, y: 0.5 };
// Google's maps measure a pattern in metres on iOS and in pixels on Android.
const DOTS = Platform.select({ ios: [3, 3], android: [1, 14] });
const FIRST_PAINT_MS = 500;
const PADDING_APPLIED_MS = 100;

const toLatLng = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const toRing = (ring) => ring.map(([lng, lat]) => toLatLng({ lat, lng }));
const toCamera = ({ center, zoom }) => ({ center: toLatLng(center), zoom, heading: 0, pitch: 0 });

export function MapSurface({ ref, initialCamera, insets, onReady, onGesture, onSettle, children }) {
  const map = useRef(null);
  const [ready, setReady] = useState(false);
  const requested = useRef(null);

  useImperativeHandle(ref, () => ({
    moveTo(camera, { animated }) {
      requested.current = toCamera(camera);
      if (animated) map.current.animateCamera(requested.current, { duration: CAMERA_MOVE_MS });
      else map.current.setCamera(requested.current);
    },
  }));

  // On Android, new padding moves the camera, which ends any animation that was under way.
  useEffect(() => {
    const timer = setTimeout(() => {
      if (!requested.current) return;
      map.current.animateCamera(requested.current, { duration: CAMERA_MOVE_MS });
    }, PADDING_APPLIED_MS);
    return () => clearTimeout(timer);
  }, [insets.top, insets.bottom]);

  function handleMoveStart(_region, { isGesture }) {
    if (!isGesture) return;
    requested.current = null;
    onGesture();
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={googleStyle}
      userInterfaceStyle="light"
      initialCamera={toCamera(initialCamera)}
      // Android applies padding to a map that may not exist yet.
      mapPadding={ready ? { ...insets, left: 0, right: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={() => {
        setReady(true);
        onReady();
      }}
      onRegionChangeStart={handleMoveStart}
      // The region is the part inside the padding. Across the date line, iOS reports over 180°.
      onRegionChangeComplete={({ latitude, longitude }) =>
        onSettle({ lat: latitude, lng: wrapLng(longitude) })
      }
    >
      {children}
    </MapView>
  );
}

/** Its children are drawn once: give it a new `key` to change them. */
export function MapMarker({ point, rotation = 0, layer, children }) {
  const [painting, setPainting] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setPainting(false), FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(point)}
      anchor={CENTER}
      rotation={rotation}
      zIndex={layer}
      flat
      tappable={false}
      tracksViewChanges={painting}
    >
      {children}
    </Marker>
  );
}

export function MapLine({ points, color, dotted = false }) {
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={dotted ? LINK_WIDTH : LINE_WIDTH}
      lineDashPattern={dotted ? DOTS : undefined}
      lineCap="round"
      lineJoin="round"
      zIndex={1}
    />
  );
}

export function MapArea({ geometry }) {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.map(([border, ...holes], index) => (
    <Polygon
      key={index}
      coordinates={toRing(border)}
      holes={holes.map(toRing)}
      fillColor={AREA_FILL}
      strokeColor={AREA_STROKE}
      strokeWidth={2}
    />
  ));
}
