import { Map as MapLibre, Marker, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';
import { SERVER_URL } from '../../services/server/address';
import { AREA_FILL, AREA_STROKE, CAMERA_MOVE_MS, LINE_WIDTH, LINK_WIDTH } from './appearance';
import { FIRST_LABEL_LAYER, FIRST_ROAD_LAYER, tileStyle } from './tileStyle';

setWorkerUrl(`${SERVER_URL}/maplibre/maplibre-gl-worker.mjs`);

const MapContext = createContext(null);
const TILE_RETRY_MS = 5000;
const NOTHING = { type: 'FeatureCollection', features: [] };

const toPair = ({ lat, lng }) => [lng, lat];
// MapLibre's tiles are twice the size of Google's, which puts its zoom one lower.
const toView = ({ center, zoom }) => ({ center: toPair(center), zoom: zoom - 1 });

/** MapLibre asks for a tile once, so a spell without signal would leave holes in the map. */
function retryFailedTiles(map) {
  const failed = [];
  let timer;
  map.on('error', ({ error, tile, sourceId }) => {
    if (!tile) return console.error(error);
    if (failed.length === 0) {
      timer = setTimeout(() => map.refreshTiles(sourceId, failed.splice(0)), TILE_RETRY_MS);
    }
    failed.push(tile.tileID.canonical);
  });
  map.once('remove', () => clearTimeout(timer));
}

function createMap(container, camera) {
  const map = new MapLibre({
    container,
    style: tileStyle(`${SERVER_URL}/tiles/{z}/{x}/{y}`),
    ...toView(camera),
    maxZoom: 18,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  retryFailedTiles(map);
  return map;
}

export function MapSurface({ ref, initialCamera, insets, onReady, onGesture, onSettle, children }) {
  const container = useRef(null);
  const [map, setMap] = useState(null);
  const { top, bottom } = insets;

  const handleLoad = useEffectEvent((loaded) => {
    setMap(loaded);
    onReady();
  });
  const handleMoveStart = useEffectEvent((event) => event.originalEvent && onGesture());
  const handleMoveEnd = useEffectEvent((event) => {
    const { lat, lng } = event.target.getCenter().wrap();
    onSettle({ lat, lng });
  });
  const open = useEffectEvent(() => createMap(container.current, initialCamera));

  useEffect(() => {
    const opened = open();
    opened.once('style.load', () => handleLoad(opened));
    opened.on('movestart', (event) => handleMoveStart(event));
    opened.on('wheel', (event) => handleMoveStart(event));
    opened.on('moveend', (event) => handleMoveEnd(event));
    return () => opened.remove();
  }, []);

  useEffect(() => {
    if (!map) return undefined;
    // Setting the padding ends any move under way, the user's drag included.
    const pad = () => map.setPadding({ top, bottom, left: 0, right: 0 });
    if (map.isMoving()) map.once('idle', pad);
    else pad();
    return () => map.off('idle', pad);
  }, [map, top, bottom]);

  useImperativeHandle(ref, () => ({
    moveTo: (camera, { animated }) =>
      map?.easeTo({
        ...toView(camera),
        padding: { top, bottom, left: 0, right: 0 },
        duration: animated ? CAMERA_MOVE_MS : 0,
      }),
  }));

  return (
    <View style={StyleSheet.absoluteFill}>
      <div ref={container} style={{ width: '100%', height: '100%' }} />
      {map && <MapContext value={map}>{children}</MapContext>}
    </View>
  );
}

export function MapMarker({ point, rotation = 0, layer, children }) {
  const map = useContext(MapContext);
  const [marker] = useState(() => {
    const element = document.createElement('div');
    Object.assign(element.style, { zIndex: layer, pointerEvents: 'none' });
    return new Marker({ element, subpixelPositioning: true }).setLngLat(toPair(point));
  });

  useEffect(() => {
    marker.addTo(map);
    // MapLibre announces every marker as a button named "Map marker"; ours have their own labels.
    ['role', 'aria-label'].forEach((name) => marker.getElement().removeAttribute(name));
    return () => marker.remove();
  }, [map, marker]);

  useEffect(() => {
    marker.setLngLat([point.lng, point.lat]).setRotation(rotation);
  }, [marker, point.lat, point.lng, rotation]);

  return createPortal(children, marker.getElement());
}

/** Draws a geometry as one layer, and returns the layer's id. */
function useLayer(geometry, layer, under) {
  const map = useContext(MapContext);
  const id = useId();
  const [definition] = useState(layer);

  useEffect(() => {
    map.addSource(id, { type: 'geojson', data: NOTHING });
    map.addLayer({ ...definition, id, source: id }, under);
    return () => {
      // When the whole map is removed, its layers have already gone with it.
      if (map.getLayer(id)) map.removeLayer(id).removeSource(id);
    };
  }, [map, id, definition, under]);

  useEffect(() => {
    map.getSource(id).setData(geometry);
  }, [map, id, geometry]);
  return id;
}

export function MapLine({ points, color, dotted = false }) {
  const map = useContext(MapContext);
  const geometry = useMemo(
    () => ({ type: 'LineString', coordinates: points.map(toPair) }),
    [points],
  );
  const stroke = dotted
    ? { 'line-width': LINK_WIDTH, 'line-dasharray': [0, 2] }
    : { 'line-width': LINE_WIDTH };
  const layout = { 'line-cap': 'round', 'line-join': 'round' };
  const paint = { ...stroke, 'line-color': color };
  const id = useLayer(geometry, { type: 'line', layout, paint });

  useEffect(() => {
    map.setPaintProperty(id, 'line-color', color);
  }, [map, id, color]);
  return null;
}

export function MapArea({ geometry }) {
  const border = { 'line-color': AREA_STROKE, 'line-width': 2 };
  useLayer(geometry, { type: 'fill', paint: { 'fill-color': AREA_FILL } }, FIRST_ROAD_LAYER);
  useLayer(geometry, { type: 'line', paint: border }, FIRST_LABEL_LAYER);
  return null;
}
