import { Text } from '../../../components/kit';

export function CoopContact({ coop }) {
  if (!coop.contact) return null;
  return (
    <Text variant="small" selectable dataDetectorType="all">
      Need help? {coop.name}: {coop.contact}
    </Text>
  );
}
