import { colors } from '../../theme';

const paint = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});
const hide = (featureType, elementType) => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

export const googleStyle = [
  paint('all', 'geometry', colors.mapLand),
  paint('all', 'labels.text.fill', colors.muted),
  paint('all', 'labels.text.stroke', colors.surface),
  hide('all', 'labels.icon'),
  hide('poi.business', 'all'),
  paint('poi.park', 'geometry', colors.mapGreen),
  paint('water', 'geometry', colors.mapWater),
  paint('road', 'geometry', colors.mapRoad),
  paint('road.highway', 'geometry', colors.mapHighway),
];
