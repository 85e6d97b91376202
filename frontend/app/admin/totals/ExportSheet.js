import { useState } from 'react';
import { Button, Choice, ModalSheet, Segments, Text, toast } from '../../../components/kit';
import { exportCsv } from '../../../services/files';
import { plural } from '../../../utils/format';
import { addWeeks, formatWeek } from '../../../utils/weeks';

const TABLES = [
  { value: 'member-totals', title: 'Totals by member', detail: 'A row for each member and week' },
  { value: 'statement', title: 'All entries', detail: 'Each fare, payment and correction' },
];

const SPANS = [1, 4, 13, 53].map((value) => ({ value, title: plural(value, 'week') }));

/** A sheet for `useAsk`. It exports the week of `monday`, and any number of weeks before it. */
export function ExportSheet({ monday, onAnswer }) {
  const [table, setTable] = useState(TABLES[0].value);
  const [weeks, setWeeks] = useState(1);
  const [busy, setBusy] = useState(false);
  const first = addWeeks(monday, 1 - weeks);

  async function send() {
    const name = [table, ...new Set([first, monday])].join('_');
    const { locale } = new Intl.DateTimeFormat().resolvedOptions();
    const params = { week: first, until: monday, locale };
    setBusy(true);
    try {
      await exportCsv(`${name}.csv`, { url: `/admin/${table}.csv`, params });
      onAnswer(true);
    } catch {
      toast.error('The export did not arrive. Check your connection and try again.');
      setBusy(false);
    }
  }

  return (
    <ModalSheet
      visible
      title="Export the books"
      onClose={() => onAnswer(false)}
      footer={<Button title="Export CSV" loading={busy} onPress={send} />}
    >
      <Choice label="What to export" options={TABLES} value={table} onChange={setTable} />
      <Segments options={SPANS} value={weeks} onChange={setWeeks} />
      <Text aria-live="polite">{formatWeek(monday, first)}</Text>
    </ModalSheet>
  );
}
