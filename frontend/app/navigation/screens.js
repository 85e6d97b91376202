import { DriverHome } from '../driver/DriverHome';
import { OfferSheet } from '../driver/OfferSheet';
import { ChangeDestination } from '../rider/ChangeDestination';
import { Home } from '../rider/Home';
import { Pin } from '../rider/Pin';
import { Quote } from '../rider/Quote';
import { Search } from '../rider/Search';
import { Notices } from '../shared/Notices';
import { Receipt } from '../shared/Receipt';

// A tab's icon is an Ionicons name that also has an `-outline` form.
export const RIDER_TABS = [{ name: 'Home', icon: 'home', component: Home }];

export const DRIVER_TABS = [{ name: 'Home', icon: 'home', component: DriverHome }];

/** Added to either set, for admins. */
export const ADMIN_TABS = [];

/** Pushed over the tabs, or over the current ride. Their params go in the browser's address. */
export const STACK_SCREENS = {
  Search,
  Pin,
  Quote,
  ChangeDestination,
  Receipt,
};

export const ADMIN_SCREENS = {};

/** Mounted for as long as someone is signed in. */
export const OVERLAYS = [Notices, OfferSheet];
