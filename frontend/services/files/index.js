import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { downloadRequest } from './downloadRequest';

/** Fetches a CSV file from the server, and opens the system's share sheet on it. */
export async function exportCsv(name, source) {
  const { url, headers } = await downloadRequest(source);
  const file = new File(Paths.cache, name);
  await File.downloadFileAsync(url, file, { headers, idempotent: true });
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export async function sharePage({ title, html }) {
  const pdf = new File((await printToFileAsync({ html })).uri);
  await pdf.move(new File(Paths.cache, `${title}.pdf`), { overwrite: true });
  await shareAsync(pdf.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export const printPage = ({ html }) =>
  printAsync({ html }).catch((error) => {
    // iOS reports a closed print dialog as an error.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
