import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { minorUnits, RATE_NAMES } from '../../../../common/fields.js';
import { editableAmount } from '../../../../common/money.js';
import { toast, useConfirm } from '../../../components/kit';
import { useLazyFarePreviewQuery, usePublishFaresMutation } from '../../../store/admin/endpoints';
import { typedAmount } from '../../../utils/typedAmount';
import { describeChanges } from '../../shared/fares/rates';

const byRate = (valueOf) => Object.fromEntries(RATE_NAMES.map((rate) => [rate, valueOf(rate)]));

const newer = (a, b) =>
  (Date.parse(a.effectiveAt) - Date.parse(b.effectiveAt) || a.version - b.version) > 0 ? a : b;

const DAY_MESSAGE = 'Type the year first, such as 2027-07-01, or leave it empty.';

/** Only year first, since 01/07 is a different day in different countries. */
const typedDay = z
  .string()
  .transform((typed) =>
    (typed.match(/\d+/g) ?? [typed.trim()]).map((part) => part && part.padStart(2, '0')).join('-'),
  )
  .refine((day) => day === '' || z.iso.date().safeParse(day).success, DAY_MESSAGE);

/**
 * Edits the co-op's newest fare table. When a newer one turns up, the fields that were typed in
 * keep their text and the others follow it, so that publishing undoes nothing unseen.
 */
export function useFareForm({ fareTable, currency }) {
  const confirm = useConfirm();
  const [loadPreview] = useLazyFarePreviewQuery();
  const [publishFares] = usePublishFaresMutation();
  const [startedFrom, setStartedFrom] = useState(fareTable);
  const [answered, setAnswered] = useState(fareTable);
  const table = newer(answered, fareTable);

  const editable = (rates) => ({
    ...byRate((rate) => editableAmount(rates[rate], currency)),
    startsOn: '',
  });
  const schema = useMemo(
    () => z.object(byRate(() => typedAmount(currency).pipe(minorUnits))),
    [currency],
  );
  const form = useForm({
    resolver: zodResolver(schema.extend({ startsOn: typedDay })),
    mode: 'onTouched',
    values: editable(table),
    resetOptions: { keepDirtyValues: true },
  });
  const typed = useWatch({ control: form.control });
  const rates = useMemo(() => schema.safeParse(typed).data, [schema, typed]);

  async function isMeant(wanted) {
    const { data, error } = await loadPreview({ rates: wanted, version: table.version }, true);
    if (error) toast.error(error.message);
    if (!data?.largeChange) return !error;
    return confirm({
      title: 'That is a large change',
      message: `A rate moves by more than half. Check for a slip of the finger.\n\n${describeChanges(table, wanted, currency)}`,
      confirmLabel: 'Publish anyway',
    });
  }

  const publish = form.handleSubmit(async ({ startsOn, ...wanted }) => {
    if (!(await isMeant(wanted))) return;
    const { data: published, error } = await publishFares({
      ...wanted,
      version: table.version,
      effectiveAt: startsOn || undefined,
    });
    if (error?.code === 'fares_changed') {
      setAnswered(error.current);
      toast.error('Not published: the fares changed.');
    }
    if (error?.field === 'effectiveAt') form.setError('startsOn', { message: error.message });
    if (error) return;
    if (startsOn) {
      form.reset(editable(table), { keepDirtyValues: false });
      return toast.success('Everyone can see the coming change.', 'Fares published');
    }
    form.reset(editable(published), { keepDirtyValues: false });
    setAnswered(published);
    setStartedFrom(published);
    toast.success('New quotes use them from now on.', 'Fares published');
  });

  return {
    form,
    table,
    rates,
    changed: !rates || RATE_NAMES.some((rate) => rates[rate] !== table[rate]),
    overtaken: startedFrom.version !== table.version ? startedFrom : null,
    publish,
  };
}
