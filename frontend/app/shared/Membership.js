import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Card,
  Divider,
  ListRow,
  Notice,
  Pill,
  Screen,
  Stack,
  Text,
} from '../../components/kit';
import { modeChosen, selectUser } from '../../store/account/slice';
import { colors, space } from '../../theme';
import { DriverHome } from '../driver/DriverHome';
import { Application } from './profile/Application';
import { STANDINGS, vehicleRow } from './profile/standing';
import { CoopContact } from './CoopContact';

const STAGES = {
  pending: {
    title: 'Your application is in',
    text: 'An admin checks your licence, experience and vehicle. This screen moves on by itself once you are approved.',
    action: { title: 'Edit application', variant: 'secondary' },
  },
  rejected: {
    title: 'Not approved this time',
    text: 'You can apply again, or go on as a rider.',
    action: { title: 'Apply again' },
  },
  suspended: {
    title: 'Your membership is suspended',
    text: 'You cannot go online until an admin reinstates you. You can still ride.',
  },
};

function GoOnAsRider({ variant = 'text' }) {
  const dispatch = useDispatch();
  return (
    <Button
      title="Go on as a rider"
      variant={variant}
      onPress={() => dispatch(modeChosen('rider'))}
    />
  );
}

function Standing({ driver, coop }) {
  const navigation = useNavigation();
  const { title, text, action } = STAGES[driver.status];
  return (
    <Screen
      style={{ paddingTop: space.lg }}
      footer={
        <>
          {action && <Button {...action} onPress={() => navigation.navigate('Apply')} />}
          <GoOnAsRider variant={action ? 'text' : 'primary'} />
        </>
      }
    >
      <Card hero>
        <Stack gap="xs">
          <Text variant="section" color={colors.coop}>
            {coop.name}
          </Text>
          <Text variant="title">{title}</Text>
        </Stack>
        <Pill {...STANDINGS[driver.status]} />
        {Boolean(driver.statusReason) && (
          <Notice tone="neutral" title="The co-op’s reason">
            {driver.statusReason}
          </Notice>
        )}
        <Text color={colors.muted}>{text}</Text>
        <Divider />
        <ListRow {...vehicleRow(driver)} />
      </Card>
      <CoopContact coop={coop} />
    </Screen>
  );
}

/** A driver's Home follows their standing with the co-op, which the server announces. */
export function Membership() {
  const { driver, coop } = useSelector(selectUser) ?? {};
  if (!driver) return <Application alternative={<GoOnAsRider />} />;
  return driver.status === 'approved' ? <DriverHome /> : <Standing driver={driver} coop={coop} />;
}
