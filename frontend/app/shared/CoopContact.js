import { Text } from '../../components/kit';

export function CoopContact({ coop }) {
  if (!coop.contact) return null;
  return (
    <Text variant="small" selectable dataDetectorType="all">
      Contact the co-op: {coop.contact}
    </Text>
  );
}
