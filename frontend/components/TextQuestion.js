import { z } from 'zod';
import { colors } from '../theme';
import { Button, FormField, ModalSheet, Text, useZodForm } from './kit';

/**
 * A sheet for `useAsk` that takes one text and answers whether it was saved.
 * `save(text)` is a mutation; while it fails, the sheet stays open with what was typed.
 */
export function TextQuestion(props) {
  const { title, message, rule, initial = '', field, confirmLabel, danger, save, onAnswer } = props;
  const form = useZodForm(z.object({ text: rule }), { text: initial });
  const { isDirty, isSubmitting } = form.formState;
  const giveUp = () => onAnswer(false);

  const submit = form.handleSubmit(async ({ text }) => {
    const { error } = await save(text);
    if (!error) onAnswer(true);
  });

  return (
    <ModalSheet
      visible
      title={title}
      // A stray tap beside the sheet must not throw typed text away.
      onClose={isDirty ? undefined : giveUp}
      footer={
        <>
          <Button
            title={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            loading={isSubmitting}
            onPress={() => submit()}
          />
          <Button title="Go back" variant="text" disabled={isSubmitting} onPress={giveUp} />
        </>
      }
    >
      {Boolean(message) && <Text color={colors.muted}>{message}</Text>}
      <FormField form={form} name="text" {...field} />
    </ModalSheet>
  );
}
