// Left out of the kit's index, which would bring these libraries to the browser's first screen.
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { Field } from './Field';

export const useZodForm = (schema, defaultValues) =>
  useForm({ resolver: zodResolver(schema), defaultValues });

export function FormField({ form, name, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
