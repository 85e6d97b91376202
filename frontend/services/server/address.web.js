const { origin, hostname } = window.location;

/** The server hands out the browser app itself, except under `expo start`. */
export const SERVER_URL = __DEV__
  ? process.env.EXPO_PUBLIC_SERVER_URL || `http://${hostname}:3000`
  : origin;
