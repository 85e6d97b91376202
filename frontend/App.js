import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { DemoBar } from './app/demo/DemoBar';
import { Navigation } from './app/navigation/Navigation';
import { DeviceFrame } from './components/DeviceFrame';
import { ErrorBoundary } from './components/ErrorBoundary';
import { OfflineBanner } from './components/OfflineBanner';
import { UnderBars } from './components/UnderBars';
import { watchForeground, watchLeaving } from './services/foreground';
import { watchConnection } from './services/server/connection';
import { appForegrounded, appLeft, connectionChanged } from './store/connection/slice';

const BARS = (
  <>
    <OfflineBanner />
    <DemoBar />
  </>
);

export function App({ store, persistor }) {
  useEffect(() => watchConnection((online) => store.dispatch(connectionChanged(online))), [store]);
  useEffect(() => watchForeground(() => store.dispatch(appForegrounded())), [store]);
  useEffect(() => watchLeaving(() => store.dispatch(appLeft())), [store]);

  return (
    <Provider store={store}>
      <StatusBar style="dark" />
      <DeviceFrame>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <UnderBars bars={BARS}>
            <ErrorBoundary>
              <PersistGate persistor={persistor}>
                <Navigation />
              </PersistGate>
            </ErrorBoundary>
          </UnderBars>
        </SafeAreaProvider>
      </DeviceFrame>
    </Provider>
  );
}
