import { createHash } from 'node:crypto';
import { htmlPage } from './htmlPage.js';

const CLOSE_TAB = 'window.close()';
const closeTabHash = createHash('sha256').update(CLOSE_TAB).digest('base64');
const POLICY = `default-src 'none'; style-src 'unsafe-inline'; script-src 'sha256-${closeTabHash}'`;

/** Some browsers open an app only on a tap. The route's schema lets no markup into the address. */
const toPhoneApp = (appUrl) =>
  `<meta http-equiv="refresh" content="0; url=${appUrl}"><a class="button" href="${appUrl}">Back to the app</a>`;

const TO_BROWSER_APP = `<p>You can close this page and go back to the app.</p><script>${CLOSE_TAB}</script>`;

/** The page on which the processor's pages end. It tells nothing, as anyone may open it. */
export function sendReturnPage(res, appUrl) {
  const page = htmlPage('Co Op Rideshare', appUrl ? toPhoneApp(appUrl) : TO_BROWSER_APP);
  res.set('Content-Security-Policy', POLICY).type('html').send(page);
}
