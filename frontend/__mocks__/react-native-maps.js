import { jest } from '@jest/globals';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

const moveCamera = jest.fn();
export const PROVIDER_GOOGLE = 'google';

export default function MapView({ ref, onMapReady, ...props }) {
  useImperativeHandle(ref, () => ({ animateCamera: moveCamera, setCamera: moveCamera }));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a map becomes ready once
  useEffect(() => onMapReady(), []);
  return <View testID="map" {...props} />;
}

/** Called with each camera that the map is sent to. */
MapView.moveCamera = moveCamera;

export const Marker = (props) => <View testID="marker" {...props} />;
export const Polyline = (props) => <View testID="polyline" {...props} />;
export const Polygon = (props) => <View testID="polygon" {...props} />;
