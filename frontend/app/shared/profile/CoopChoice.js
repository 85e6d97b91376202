import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button, Card, Choice, ListRow, Stack, Text } from '../../../components/kit';

const whereIs = ({ country, currency }) => `${country} · fares in ${currency}`;

/** The list folds away once a co-op is chosen, since a server may hold many. */
export function CoopChoice({ form, coops }) {
  const { field, fieldState } = useController({ control: form.control, name: 'coopId' });
  const [changing, setChanging] = useState(false);
  const chosen = coops.find(({ id }) => id === field.value);

  function choose(id) {
    field.onChange(id);
    setChanging(false);
  }

  if (chosen && !changing) {
    const change = { title: 'Change', accessibilityLabel: 'Change co-op', variant: 'text' };
    return (
      <Card title="Co-op">
        <ListRow
          icon="people-outline"
          title={chosen.name}
          detail={whereIs(chosen)}
          right={coops.length > 1 && <Button {...change} onPress={() => setChanging(true)} />}
        />
      </Card>
    );
  }
  return (
    <Stack gap="sm">
      <Text variant="section">Co-op</Text>
      {fieldState.error && (
        <Text variant="small" tone="danger" role="alert">
          {fieldState.error.message}
        </Text>
      )}
      <Choice
        label="Co-op"
        value={field.value}
        onChange={choose}
        options={coops.map((coop) => ({ value: coop.id, title: coop.name, detail: whereIs(coop) }))}
      />
    </Stack>
  );
}
