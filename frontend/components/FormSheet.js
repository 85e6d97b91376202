import { useFormState } from 'react-hook-form';
import { colors } from '../theme';
import { Button, ModalSheet, Text } from './kit';

/**
 * A sheet for `useAsk` around a form's fields. It answers whether the form was saved.
 * `save(values)` is a mutation; while it fails, the sheet stays open with what was typed.
 */
export function FormSheet(props) {
  const { form, title, message, confirmLabel, danger, save, onAnswer, children } = props;
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const giveUp = () => onAnswer(false);

  const submit = form.handleSubmit(async (values) => {
    const { error } = await save(values);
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
      {children}
    </ModalSheet>
  );
}
