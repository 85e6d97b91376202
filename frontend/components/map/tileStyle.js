import { colors } from '../../theme';

const SOURCE = 'town';
const FONTS = ['Roboto', 'Helvetica Neue', 'Arial', 'sans-serif'];
const LABEL_PAINT = {
  'text-color': colors.muted,
  'text-halo-color': colors.surface,
  'text-halo-width': 1.5,
};

/** A served area's border goes under the labels, and its tint under the roads. */
export const FIRST_LABEL_LAYER = 'street-names';
export const FIRST_ROAD_LAYER = 'roads-service';

const from = (layer) => ({ source: SOURCE, 'source-layer': layer });

const filledArea = (layer, color) => ({
  id: layer,
  type: 'fill',
  ...from(layer),
  paint: { 'fill-color': color },
});

const roads = (roadClass, color, [farWidth, nearWidth]) => ({
  id: `roads-${roadClass}`,
  type: 'line',
  ...from('roads'),
  filter: ['==', ['get', 'class'], roadClass],
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: {
    'line-color': color,
    'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 10, farWidth, 17, nearWidth],
  },
});

/** With no `glyphs`, MapLibre draws names with the browser's fonts and fetches only our tiles. */
export const tileStyle = (tileUrl) => ({
  version: 8,
  sources: { [SOURCE]: { type: 'vector', tiles: [tileUrl], minzoom: 8, maxzoom: 14 } },
  layers: [
    { id: 'land', type: 'background', paint: { 'background-color': colors.mapLand } },
    filledArea('green', colors.mapGreen),
    filledArea('water', colors.mapWater),
    roads('service', colors.mapRoad, [0.1, 6]),
    roads('minor', colors.mapRoad, [0.5, 16]),
    roads('major', colors.mapRoad, [1.5, 26]),
    roads('highway', colors.mapHighway, [2, 28]),
    {
      id: FIRST_LABEL_LAYER,
      type: 'symbol',
      ...from('roads'),
      minzoom: 12.5,
      layout: {
        'symbol-placement': 'line',
        'text-field': ['get', 'name'],
        'text-font': FONTS,
        'text-size': 11,
        'text-padding': 12,
      },
      paint: LABEL_PAINT,
    },
    {
      id: 'place-names',
      type: 'symbol',
      ...from('places'),
      minzoom: 11,
      layout: {
        'text-field': ['get', 'name'],
        'text-font': FONTS,
        'text-size': 12,
        'text-max-width': 8,
        'text-padding': 24,
        'text-anchor': 'top',
        'text-offset': [0, 0.9],
      },
      paint: LABEL_PAINT,
    },
  ],
});
