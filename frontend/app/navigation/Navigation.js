import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { KitProvider } from '../../components/kit';
import { selectIsAdmin, selectUser } from '../../store/account/slice';
import { selectRide } from '../../store/ride/slice';
import { colors } from '../../theme';
import { Code } from '../auth/Code';
import { SignUp } from '../auth/SignUp';
import { Welcome } from '../auth/Welcome';
import { CurrentRide } from '../shared/CurrentRide';
import { LocationPrompt, useLocationPromptDue } from '../shared/LocationPrompt';
import { linkingFrom } from './linking';
import { ADMIN_SCREENS, OVERLAYS, RIDE_SCREENS, STACK_SCREENS } from './screens';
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

export function Navigation() {
  const root = useRoot();
  const isAdmin = useSelector(selectIsAdmin);
  const [linking] = useState(() => linkingFrom(root));
  const screens = { [root]: ROOTS[root], ...screensOver(root, isAdmin) };
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <KitProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {/* A new root also closes whatever was open over the old one. */}
          <Stack.Group navigationKey={root}>
            {Object.entries(screens).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
        {root !== 'Welcome' && OVERLAYS.map((Overlay, index) => <Overlay key={index} />)}
      </KitProvider>
    </NavigationContainer>
  );
}
