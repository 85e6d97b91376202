import { onDemand } from '../onDemand';

const fromMapLibre = onDemand(() => import('./MapLibreSurface'));

export const MapSurface = fromMapLibre('MapSurface');
export const MapMarker = fromMapLibre('MapMarker');
export const MapLine = fromMapLibre('MapLine');
export const MapArea = fromMapLibre('MapArea');
