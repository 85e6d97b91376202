import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Icon, ListRow, Screen, Stack, Text } from '../../components/kit';
import { useLocationState } from '../../hooks/useMyPosition';
import { requestPermission } from '../../services/location';
import {
  locationPromptAnswered,
  selectLocationPromptAnswered,
} from '../../store/account/locationPrompt';
import { selectMode } from '../../store/account/slice';
import { colors, radius, space } from '../../theme';

const PRIVACY = {
  icon: 'lock-closed-outline',
  title: 'It is for your rides only',
  detail: 'It never goes to advertisers or data brokers.',
};

const WORDING = {
  rider: {
    title: 'Be picked up where you stand',
    without: 'Your phone asks you next. Without location, you can still type a pickup address.',
    reasons: [
      {
        icon: 'locate-outline',
        title: 'No address to type',
        detail: 'Your location sets the pickup and finds places near you.',
      },
      PRIVACY,
    ],
  },
  driver: {
    title: 'Get the rides nearest to you',
    without: 'Your phone asks you next. Without location, you cannot go online.',
    reasons: [
      {
        icon: 'car-outline',
        title: 'Offers, tracking and fares',
        detail: 'Your location brings offers, shows your rider the car and meters the trip.',
      },
      {
        icon: 'power-outline',
        title: 'Only while you are online',
        detail: 'It goes on with the screen locked, and stops when you go offline.',
      },
      PRIVACY,
    ],
  },
};

export function useLocationPromptDue() {
  const unasked = useLocationState(
    ({ checked, permission }) => checked && permission === 'unknown',
  );
  return !useSelector(selectLocationPromptAnswered) && unasked;
}

export function LocationPrompt() {
  const dispatch = useDispatch();
  const { title, reasons, without } = WORDING[useSelector(selectMode)];

  // The stores want one neutral button here. The choice is made in the system's own question.
  function moveOn() {
    requestPermission();
    dispatch(locationPromptAnswered());
  }

  return (
    <Screen
      plain
      style={styles.content}
      footer={
        <>
          <Text variant="small" center>
            {without}
          </Text>
          <Button title="Continue" onPress={moveOn} />
        </>
      }
    >
      <View style={styles.emblem}>
        <Icon name="navigate" size={28} color={colors.onInk} />
      </View>
      <Text variant="title">{title}</Text>
      <Stack gap="sm">
        {reasons.map((reason) => (
          <ListRow key={reason.title} {...reason} />
        ))}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: space.lg, paddingTop: space.lg },
  emblem: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
});
