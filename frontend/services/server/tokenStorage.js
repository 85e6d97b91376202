import * as SecureStore from 'expo-secure-store';

const KEY = 'sessionToken';
// The background location task needs the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = () => SecureStore.getItemAsync(KEY, OPTIONS);
export const writeToken = (token) => SecureStore.setItemAsync(KEY, token, OPTIONS);
export const clearToken = () => SecureStore.deleteItemAsync(KEY, OPTIONS);

/** Tokens of sign-ins that the server has yet to be told to end, separated by spaces. */
export const readEndedTokens = () => SecureStore.getItemAsync('endedTokens', OPTIONS);
export const writeEndedTokens = (tokens) =>
  SecureStore.setItemAsync('endedTokens', tokens, OPTIONS);
