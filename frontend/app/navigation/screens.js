import { AdminHome } from '../admin/AdminHome';
import { CoopRide } from '../admin/CoopRide';
import { CoopRides } from '../admin/CoopRides';
import { Deletions } from '../admin/Deletions';
import { FareEditor } from '../admin/FareEditor';
import { FlaggedRatings } from '../admin/FlaggedRatings';
import { Applications, Member, Members } from '../admin/Members';
import { MemberTotals } from '../admin/MemberTotals';
import { Earnings } from '../driver/Earnings';
import { OfferSheet } from '../driver/OfferSheet';
import { ChangeDestination } from '../rider/ChangeDestination';
import { Home } from '../rider/Home';
import { Pin } from '../rider/Pin';
import { Quote } from '../rider/Quote';
import { Search } from '../rider/Search';
import { Apply } from '../shared/Apply';
import { Membership } from '../shared/Membership';
import { Notices } from '../shared/Notices';
import { OurFares } from '../shared/OurFares';
import { CardsTab, PaymentMethods } from '../shared/PaymentMethods';
import { Profile } from '../shared/Profile';
import { Receipt } from '../shared/Receipt';
import { Trips } from '../shared/Trips';

// A tab's icon is an Ionicons name that also has an `-outline` form.
export const RIDER_TABS = [
  { name: 'Home', icon: 'home', component: Home },
  { name: 'Trips', icon: 'time', component: Trips },
  { name: 'Cards', icon: 'card', component: CardsTab },
  { name: 'Profile', icon: 'person', component: Profile },
];

export const DRIVER_TABS = [
  { name: 'Home', icon: 'home', component: Membership },
  { name: 'Earnings', icon: 'wallet', component: Earnings },
  { name: 'Profile', icon: 'person', component: Profile },
];

/** Added to either set, for admins. */
export const ADMIN_TABS = [{ name: 'Admin', icon: 'shield-checkmark', component: AdminHome }];

/** Pushed over the tabs. Their params go in the browser's address. */
export const STACK_SCREENS = {
  Search,
  Pin,
  Quote,
  Receipt,
  PaymentMethods,
  OurFares,
  Apply,
};

/** Nothing else may cover a ride, though a browser's history still holds the way to its quote. */
export const RIDE_SCREENS = { ChangeDestination };

export const ADMIN_SCREENS = {
  Applications,
  Members,
  Member,
  MemberTotals,
  FareEditor,
  CoopRides,
  CoopRide,
  FlaggedRatings,
  Deletions,
};

/** Mounted for as long as someone is signed in. */
export const OVERLAYS = [Notices, OfferSheet];
