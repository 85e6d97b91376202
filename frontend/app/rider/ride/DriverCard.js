import { StyleSheet, View } from 'react-native';
import { Avatar, RatingBadge, Row, Stack, Text } from '../../../components/kit';
import { colors, radius, space } from '../../../theme';

export function DriverCard({ driver }) {
  return (
    <Row wrap>
      <Row grow style={styles.person}>
        <Avatar name={driver.name} photoUrl={driver.photoUrl} size={52} />
        <Stack gap={2} grow>
          <Row gap={5} wrap>
            <Text variant="strong" numberOfLines={2}>
              {driver.name}
            </Text>
            <RatingBadge ratingAvg={driver.ratingAvg} ratingCount={driver.ratingCount} />
          </Row>
          <Text variant="small">
            {driver.vehicleMake} {driver.vehicleModel} · co‑op member
          </Text>
        </Stack>
      </Row>
      <View
        accessible
        role="img"
        aria-label={`Plate ${[...driver.plate].join(' ')}`}
        style={styles.plate}
      >
        <Text variant="heading" role={undefined} style={styles.letters}>
          {driver.plate}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // A long plate or large text sends the plate to a line of its own.
  person: { minWidth: 160 },
  plate: {
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: colors.ink,
  },
  letters: { letterSpacing: 1 },
});
