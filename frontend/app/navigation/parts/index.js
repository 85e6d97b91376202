// A phone has all parts of the app at hand. A browser fetches each when it is first needed.
import * as adminScreens from './adminScreens';
import * as laterScreens from './laterScreens';

export { DemoControls } from '../../demo/DemoControls';

const SCREENS = { ...laterScreens, ...adminScreens };

export const laterScreen = (name) => SCREENS[name];
export const adminScreen = laterScreen;
export const laterOverlay = laterScreen;
