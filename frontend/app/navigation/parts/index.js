// A phone has all parts of the app at hand. A browser fetches each when it is first needed.
import * as laterScreens from './laterScreens';

export { DemoControls } from '../../demo/DemoControls';

const SCREENS = { ...laterScreens };

export const laterScreen = (name) => SCREENS[name];
export const laterOverlay = laterScreen;
