import { onDemand } from '../../../components/onDemand';
import { firstTouch } from '../../../services/firstTouch';
import { LoadingScreen } from './LoadingScreen';

// The admin's screens are no part of their own. Expo sends what two parts share with the first
// screen, and the form libraries weigh six times as much as those screens.
const loadScreens = () => import('./laterScreens');
const fromScreens = onDemand(loadScreens);

// They arrive while the phone number is being typed. After a failure, the next screen asks again.
firstTouch.then(loadScreens).catch(console.warn);

export const laterScreen = (name) => fromScreens(name, LoadingScreen);
export const laterOverlay = fromScreens;

export const DemoControls = onDemand(() => import('../../demo/DemoControls'))('DemoControls');
