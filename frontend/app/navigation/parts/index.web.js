import { loadPart, onDemand } from '../../../components/onDemand';
import { firstTouch } from '../../../services/firstTouch';
import { LoadingScreen } from './LoadingScreen';

const loadScreens = () => import('./laterScreens');
const fromScreens = onDemand(loadScreens);
const fromAdmin = onDemand(() => import('./adminScreens'));

// They arrive while the phone number is being typed. After a failure, the next screen asks again.
firstTouch.then(() => loadPart(loadScreens)).catch(console.warn);

export const laterScreen = (name) => fromScreens(name, LoadingScreen);
export const adminScreen = (name) => fromAdmin(name, LoadingScreen);
export const laterOverlay = fromScreens;

export const DemoControls = onDemand(() => import('../../demo/DemoControls'))('DemoControls');
