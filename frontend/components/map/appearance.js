import { colors } from '../../theme';

export const LINE_WIDTH = 5;
export const LINK_WIDTH = 3;
export const AREA_FILL = `${colors.route}12`;
export const AREA_STROKE = `${colors.route}99`;
export const CAMERA_MOVE_MS = 600;

/** Which marker lies on top of which. */
export const LAYER = { stop: 1, me: 2, place: 3, car: 4 };
