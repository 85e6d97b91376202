import { Notices } from '../shared/Notices';
import { laterOverlay, laterScreen } from './parts';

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
  { name: 'Admin', icon: 'shield-checkmark', component: laterScreen('AdminHome') },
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
  Applications: laterScreen('Applications'),
  Members: laterScreen('Members'),
  Member: laterScreen('Member'),
  MemberTotals: laterScreen('MemberTotals'),
  FareEditor: laterScreen('FareEditor'),
  CoopRides: laterScreen('CoopRides'),
  CoopRide: laterScreen('CoopRide'),
  FlaggedRatings: laterScreen('FlaggedRatings'),
  Deletions: laterScreen('Deletions'),
};

/** Mounted for as long as someone is signed in. */
export const OVERLAYS = [Notices, laterOverlay('OfferSheet')];
