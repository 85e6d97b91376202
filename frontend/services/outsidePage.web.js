import * as WebBrowser from 'expo-web-browser';

export const returnTo = () => 'browser';

/**
 * Opens a window of its own, so that the app stays as it is, and resolves at once. The window is
 * cut off from the app, and the server's last page closes it. A browser may allow it only on a tap.
 */
export async function openOutsidePage(url) {
  await WebBrowser.openBrowserAsync(url, { windowFeatures: { noopener: true } });
}
