import { Notices } from '../shared/Notices';
import { adminScreen, laterOverlay, laterScreen } from './parts';

export const Code = laterScreen('Code');
export const SignUp = laterScreen('SignUp');
export const CurrentRide = laterScreen('CurrentRide');

// A tab's icon is an Ionicons name that also has an `-outline` form.
export const RIDER_TABS = [
  { name: 'Home', icon: 'home', component: laterScreen('Home') },
  { name: 'Trips', icon: 'time', component: laterScreen('Trips') },
  { name: 'Cards', icon: 'card', component: laterScreen('CardsTab') },
  { name: 'Profile', icon: 'person', component: laterScreen('Profile') },
];

export const DRIVER_TABS = [
  { name: 'Home', icon: 'home', component: laterScreen('Membership') },
  { name: 'Earnings', icon: 'wallet', component: laterScreen('Earnings') },
  { name: 'Profile', icon: 'person', component: laterScreen('Profile') },
];

/** Added to either set, for admins. */
export const ADMIN_TABS = [
  { name: 'Admin', icon: 'shield-checkmark', component: adminScreen('AdminHome') },
];

/** Pushed over the tabs. Their params go in the browser's address. */
export const STACK_SCREENS = {
  Search: laterScreen('Search'),
  Pin: laterScreen('Pin'),
  Quote: laterScreen('Quote'),
  Receipt: laterScreen('Receipt'),
  PaymentMethods: laterScreen('PaymentMethods'),
  OurFares: laterScreen('OurFares'),
  Apply: laterScreen('Apply'),
};

/** Nothing else may cover a ride, though a browser's history still holds the way to its quote. */
export const RIDE_SCREENS = { ChangeDestination: laterScreen('ChangeDestination') };

export const ADMIN_SCREENS = {
  Applications: adminScreen('Applications'),
  Members: adminScreen('Members'),
  Member: adminScreen('Member'),
  MemberTotals: adminScreen('MemberTotals'),
  FareEditor: adminScreen('FareEditor'),
  CoopRides: adminScreen('CoopRides'),
  CoopRide: adminScreen('CoopRide'),
  FlaggedRatings: adminScreen('FlaggedRatings'),
  Deletions: adminScreen('Deletions'),
};

/** Mounted for as long as someone is signed in. */
export const OVERLAYS = [Notices, laterOverlay('OfferSheet')];
