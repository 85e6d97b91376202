const STYLE = `
  body { font: 16px/1.5 system-ui, sans-serif; color: #111; max-width: 36em; margin: 32px auto; padding: 0 20px }
  h1 { font-size: 26px; line-height: 1.2 }
  h2 { font-size: 18px; margin: 28px 0 4px }
  p, ol, ul { margin: 8px 0; overflow-wrap: anywhere }
  a { color: inherit }
  .button { display: block; padding: 16px; border-radius: 16px; background: #111; color: #fff;
    font-weight: 700; text-align: center; text-decoration: none }`;

/** A plain page outside the app. Both arguments are HTML, so the caller escapes users' text. */
export const htmlPage = (title, body) => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
<main><h1>${title}</h1>${body}</main>`;
