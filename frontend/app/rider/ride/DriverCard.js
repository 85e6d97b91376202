import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  RatingBadge,
  Row,
  Stack,
  Text,
  useShortScreen,
  useLargeText,
} from '../../../components/kit';
import { colors, radius, space } from '../../../theme';
import { firstName, formatCar } from '../../../utils/format';

export function DriverCard({ driver }) {
  const short = useShortScreen();
  const large = useLargeText();
  return (
    <Row wrap>
      <Row grow style={[short ? styles.closePerson : styles.person, large && styles.wholeLine]}>
        <Avatar name={driver.name} photoUrl={driver.photoUrl} size={short ? 44 : 52} />
        <Stack gap={2} grow>
          <Row gap={5} wrap>
            <Text variant="strong" numberOfLines={1}>
              {short ? firstName(driver.name) : driver.name}
            </Text>
            <RatingBadge ratingAvg={driver.ratingAvg} ratingCount={driver.ratingCount} />
          </Row>
          <Text variant="small">
            {formatCar(driver)}
            {!short && !driver.vehicleColour && ' · co‑op member'}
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
  person: { minWidth: 190 },
  closePerson: { minWidth: 160 },
  wholeLine: { minWidth: '100%' },
  plate: {
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: colors.ink,
  },
  letters: { letterSpacing: 1 },
});
