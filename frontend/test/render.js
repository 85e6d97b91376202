import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { KitProvider } from '../components/kit';
import { DOUBLE_TAP_MS } from '../components/kit/Button';
import { writeToken } from '../services/server/tokenStorage';
import { createStore } from '../store';
import { aUser } from './fixtures';

/** Enough for the store to tell its subscribers of a first reply. */
export const SETTLE_MS = 50;

/** Moves the clock, and lets what was waiting on it run. */
export const advance = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Presses a button by its name once it can be, and lets a quick reply come back. */
export async function press(name) {
  if (screen.queryByRole('button', { name, disabled: true })) await advance(DOUBLE_TAP_MS);
  await userEvent.press(screen.getByRole('button', { name }));
  await advance(SETTLE_MS);
}

/**
 * The real store, signed in unless `user` is null. Each slice of `state` is laid over its default.
 * A driver's shift began on this device, unless `state.device` says otherwise.
 */
export function makeStore({ user = aUser(), state = {} } = {}) {
  if (user) writeToken('test-token');
  const defaults = createStore().getState();
  const device = { driving: Boolean(user?.driver) };
  const slices = Object.entries({ device, ...state, session: { user, ...state.session } });
  return createStore(
    Object.fromEntries(slices.map(([key, slice]) => [key, { ...defaults[key], ...slice }])),
  );
}

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const Elsewhere = () => null;
const NEIGHBOURS = [
  'Tabs',
  'Search',
  'Pin',
  'Quote',
  'PaymentMethods',
  'OurFares',
  'Apply',
  'Receipt',
];

export function currentRoute() {
  const { name, params } = navigation.getCurrentRoute();
  return { name, params };
}

/** Shows one screen, pushed over an empty 'Tabs' so that it can go back. */
export async function renderScreen(Component, { params, screens, store, ...account } = {}) {
  store ??= makeStore(account);
  const routes = {
    ...Object.fromEntries(NEIGHBOURS.map((name) => [name, Elsewhere])),
    ...screens,
    Subject: Component,
  };
  render(
    <Provider store={store}>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Tabs' }, { name: 'Subject', params }] }}
      >
        <KitProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.entries(routes).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </KitProvider>
      </NavigationContainer>
    </Provider>,
  );
  await advance(SETTLE_MS);
  return { store };
}
