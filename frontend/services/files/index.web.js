import { MINUTE } from '../../../common/rules.js';
import { downloadRequest } from './downloadRequest';

/** Fetches a CSV file from the server, and has the browser save it. */
export async function exportCsv(name, source) {
  const { url, headers } = await downloadRequest(source);
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}

/** A browser makes its PDF in the print dialog. */
export const sharePage = null;

const PRINT_FRAME = 'page-to-print';

export async function printPage({ title, html }) {
  // The frame has to outlast the dialog, so it stays until the next one.
  document.getElementById(PRINT_FRAME)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME,
    title,
    srcdoc: html,
    tabIndex: -1,
    ariaHidden: 'true',
    onload: () => frame.contentWindow.print(),
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  document.body.append(frame);
}
