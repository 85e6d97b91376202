import AsyncStorage from '@react-native-async-storage/async-storage';
import { resetServerClock } from '../services/server/clock';
import { clearToken, writeEndedTokens } from '../services/server/tokenStorage';
import { phone } from './phone';
import { server } from './server';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The real one loads its font after the first render, which no test waits for.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
// Jest gives every asset the same number, so the sounds go by their names instead.
jest.mock('../services/alerts/soundFiles', () => ({
  SOUND_FILES: { good: 'good', message: 'message', offer: 'offer', warning: 'warning' },
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

beforeEach(async () => {
  // Timers left by the stores of earlier tests must not fire into this one.
  jest.clearAllTimers();
  server.reset();
  phone.reset();
  resetServerClock();
  await Promise.all([AsyncStorage.clear(), clearToken(), writeEndedTokens('')]);
});
