import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { KitProvider, useRaiseShield } from '../../components/kit';
import { selectIsAdmin, selectUser } from '../../store/account/slice';
import { selectRide } from '../../store/ride/slice';
import { colors } from '../../theme';
import { Welcome } from '../auth/Welcome';
import { LocationPrompt, useLocationPromptDue } from '../shared/LocationPrompt';
import { linkingFrom } from './linking';
import {
  ADMIN_SCREENS,
  Code,
  CurrentRide,
  OVERLAYS,
  RIDE_SCREENS,
  SignUp,
  STACK_SCREENS,
} from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();
const ROOTS = { Welcome, SignUp, Ride: CurrentRide, LocationPrompt, Tabs };

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.ink, background: colors.page },
};

/** The screen at the bottom of the stack follows from the state. Nothing navigates to it. */
function useRoot() {
  const user = useSelector(selectUser);
  const hasRide = useSelector((state) => Boolean(selectRide(state)));
  const promptDue = useLocationPromptDue();
  if (!user) return 'Welcome';
  if (!user.name) return 'SignUp';
  if (hasRide) return 'Ride';
  return promptDue ? 'LocationPrompt' : 'Tabs';
}

function screensOver(root, isAdmin) {
  if (root === 'Welcome') return { Code };
  if (root === 'Ride') return RIDE_SCREENS;
  if (root !== 'Tabs') return {};
  return { ...STACK_SCREENS, ...(isAdmin && ADMIN_SCREENS) };
}

function Screens({ root }) {
  const isAdmin = useSelector(selectIsAdmin);
  // The second half of a double tap would press whatever the next screen has in that place.
  const raiseShield = useRaiseShield();
  const screens = { [root]: ROOTS[root], ...screensOver(root, isAdmin) };
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenListeners={{ focus: () => raiseShield() }}
    >
      {/* A new root also closes whatever was open over the old one. */}
      <Stack.Group navigationKey={root}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}

export function Navigation() {
  const root = useRoot();
  const linking = useMemo(() => linkingFrom(root), [root]);
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <KitProvider>
        <Screens root={root} />
        {root !== 'Welcome' && OVERLAYS.map((Overlay, index) => <Overlay key={index} />)}
      </KitProvider>
    </NavigationContainer>
  );
}
