import { createHash } from 'node:crypto';

const CLOSE_TAB = 'window.close()';
const closeTabHash = createHash('sha256').update(CLOSE_TAB).digest('base64');
const POLICY = `default-src 'none'; style-src 'unsafe-inline'; script-src 'sha256-${closeTabHash}'`;

const STYLE = `
  body { font: 16px system-ui, sans-serif; color: #111; text-align: center; margin: 25vh 24px 0 }
  a { display: inline-block; padding: 18px 32px; border-radius: 16px; background: #111;
      color: #fff; font-weight: 700; text-decoration: none }`;

/** Some browsers open an app only on a tap. The route's schema lets no markup into the address. */
const toPhoneApp = (appUrl) =>
  `<meta http-equiv="refresh" content="0; url=${appUrl}"><a href="${appUrl}">Back to the app</a>`;

const TO_BROWSER_APP = `<p>You can close this page and go back to the app.</p><script>${CLOSE_TAB}</script>`;

/** The page on which the processor's pages end. It tells nothing, as anyone may open it. */
export function sendReturnPage(res, appUrl) {
  res.set('Content-Security-Policy', POLICY).type('html').send(`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Co Op Rideshare</title>
<style>${STYLE}</style>
<h1>Co Op Rideshare</h1>
${appUrl ? toPhoneApp(appUrl) : TO_BROWSER_APP}`);
}
