import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

// The card processor's and the bank's pages. What happened there is learnt from the server alone.

/** Where the server sends the person afterwards. */
export const returnTo = () => Linking.createURL('payments/return');

/** Resolves when the person is back in the app, however they got there. */
export async function openOutsidePage(url) {
  // Otherwise iOS first asks whether the app may "sign in" with the page.
  await WebBrowser.openAuthSessionAsync(url, returnTo(), { preferEphemeralSession: true });
}
