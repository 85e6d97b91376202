import Constants from 'expo-constants';

/** In development, the server is expected on the computer that serves the app. */
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
const address = process.env.EXPO_PUBLIC_SERVER_URL || `http://${developmentHost}:3000`;

if (!__DEV__ && !address.startsWith('https://')) {
  throw new Error('Build the app with EXPO_PUBLIC_SERVER_URL set to the server’s https address.');
}

export const SERVER_URL = address.replace(/\/+$/, '');
