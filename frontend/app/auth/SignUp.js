import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { personName } from '../../../common/fields.js';
import { Button, Choice, Screen, Text } from '../../components/kit';
import { FormField, useZodForm } from '../../components/kit/form';
import { signOut, useUpdateNameMutation } from '../../store/account/endpoints';
import { modeChosen } from '../../store/account/slice';
import { space } from '../../theme';

const schema = z.object({ name: personName });

const MODES = [
  {
    value: 'rider',
    icon: 'person-outline',
    title: 'Ride',
    detail: 'Request rides at an open fare',
  },
  {
    value: 'driver',
    icon: 'car-outline',
    title: 'Apply as a driver',
    detail: 'Join your local co-op as a member',
  },
];

export function SignUp() {
  const dispatch = useDispatch();
  const form = useZodForm(schema, { name: '' });
  const [mode, setMode] = useState('rider');
  const [updateName, { isLoading }] = useUpdateNameMutation();

  const submit = form.handleSubmit(({ name }) => {
    dispatch(modeChosen(mode));
    return updateName(name);
  });

  return (
    <Screen
      plain
      title="About you"
      back={() => dispatch(signOut())}
      footer={<Button title="Continue" loading={isLoading} onPress={submit} />}
    >
      <FormField
        form={form}
        name="name"
        label="Your name"
        hint="Those you share a ride with see it. They never see your phone number or e-mail."
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Text variant="strong" style={{ marginTop: space.sm }}>
        I want to
      </Text>
      <Choice label="I want to" value={mode} onChange={setMode} options={MODES} />
    </Screen>
  );
}
