import { getStateFromPath } from '@react-navigation/native';
import {
  ADMIN_SCREENS,
  ADMIN_TABS,
  DRIVER_TABS,
  RIDE_SCREENS,
  RIDER_TABS,
  STACK_SCREENS,
} from './screens';

/** Under /app, since the server's own routes take the names beside it. */
const pathOf = (name) => `app/${name.replace(/\B[A-Z]/g, '-$&').toLowerCase()}`;

const pathsOf = (names) => Object.fromEntries(names.map((name) => [name, pathOf(name)]));

const tabNames = [...RIDER_TABS, ...DRIVER_TABS, ...ADMIN_TABS].map(({ name }) => name);

/** An admin's screen is opened from the Admin tab, so that tab lies under it. */
function stateAt(path, config) {
  const state = getStateFromPath(path, config);
  const [under, top] = state?.routes ?? [];
  if (under?.name !== 'Tabs' || !(top?.name in ADMIN_SCREENS)) return state;
  return { ...state, routes: [{ ...under, params: { screen: 'Admin' } }, top] };
}

/** Gives each screen an address. After a reload, `root` lies under it for Back to return to. */
export const linkingFrom = (root) => ({
  prefixes: [],
  getStateFromPath: stateAt,
  config: {
    initialRouteName: root,
    screens: {
      ...pathsOf(['Welcome', 'Code', 'SignUp', 'LocationPrompt', 'Ride']),
      ...pathsOf(Object.keys({ ...STACK_SCREENS, ...RIDE_SCREENS, ...ADMIN_SCREENS })),
      Tabs: { screens: pathsOf(tabNames) },
    },
  },
});
