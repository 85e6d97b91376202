import { z } from 'zod';
import { FormSheet } from './FormSheet';
import { FormField, useZodForm } from './kit/form';

/** A `FormSheet` that takes one text, and hands it to `save(text)`. */
export function TextQuestion({ rule, initial = '', field, save, ...sheet }) {
  const form = useZodForm(z.object({ text: rule }), { text: initial });
  return (
    <FormSheet {...sheet} form={form} save={({ text }) => save(text)}>
      <FormField form={form} name="text" {...field} />
    </FormSheet>
  );
}
