import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { formatMoney } from '../../../common/money.js';
import {
  Card,
  EmptyState,
  Icon,
  Notice,
  Row,
  Screen,
  Stack,
  StatTile,
  Switch,
  Text,
} from '../../components/kit';
import { useCoopToday } from '../../hooks/useCoopCalendar';
import { useLocationState } from '../../hooks/useMyPosition';
import { OFFLINE_REASONS } from '../../services/alerts/driverAlerts';
import { troubleOf } from '../../services/location';
import { selectUser } from '../../store/account/slice';
import { selectOnline } from '../../store/connection/slice';
import { selectDrivingHere } from '../../store/driver/device';
import { useEarningsInfiniteQuery } from '../../store/driver/earnings';
import { selectDriverOnline } from '../../store/driver/selectors';
import { colors, space } from '../../theme';
import { formatVehicle, plural } from '../../utils/format';
import { LocationTrouble } from './LocationTrouble';
import { NotSharing } from './NotSharing';
import { StayAwake } from '../../components/StayAwake';
import { useAlertsAllowed } from './useAlertsAllowed';
import { useOnlineSwitch } from './useOnlineSwitch';

/** A large sum takes room from the other tile, and is never broken across lines. */
const AS_WIDE_AS_ITS_FIGURE = { flex: null, flexGrow: 1 };

function Today() {
  const { currentData, isError } = useEarningsInfiniteQuery(useCoopToday());
  const { today, currency } = currentData?.pages[0] ?? {};
  const unknown = isError ? '–' : '…';
  return (
    <Row wrap align="stretch">
      <StatTile
        label="Today"
        value={today ? formatMoney(today.total, currency) : unknown}
        style={AS_WIDE_AS_ITS_FIGURE}
      />
      <StatTile
        label="Trips"
        value={today ? String(today.trips) : unknown}
        style={AS_WIDE_AS_ITS_FIGURE}
      />
    </Row>
  );
}

function Vehicle({ driver }) {
  return (
    <Row gap="sm">
      <Icon name="car" size={16} color={colors.muted} />
      <Text variant="small">
        {formatVehicle(driver)} · {plural(driver.seats, 'seat')}
      </Text>
    </Row>
  );
}

function WaitingForRide() {
  const frontOnly = useLocationState((state) => state.frontOnly || state.replaced);
  const { allowed, allow } = useAlertsAllowed();
  if (!frontOnly && !allowed) {
    return (
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        title="Offers will not ring"
        action={{ title: 'Allow notifications', onPress: allow }}
      >
        Notifications are off. Keep the app open and on screen to get offers.
      </Notice>
    );
  }
  return (
    <EmptyState icon="radio-outline" title="Waiting for a ride" style={styles.outlook}>
      {frontOnly
        ? 'Keep the app open and on screen to get offers.'
        : 'You can lock the screen. An offer will ring.'}
    </EmptyState>
  );
}

/** What the driver can expect now, or what stands in the way. */
function Outlook({ online, offlineReason, switching }) {
  const connected = useSelector(selectOnline);
  const trouble = useLocationState(troubleOf);
  const drivingHere = useSelector(selectDrivingHere);

  if (online && !drivingHere) return switching ? null : <NotSharing />;
  // Before the first shift, the switch itself asks for location.
  if (trouble && (online || !['unknown', 'noSignal'].includes(trouble))) return <LocationTrouble />;
  if (online && !connected) {
    return (
      <Notice tone="warning" icon="cloud-offline-outline" title="Offers cannot reach you">
        They resume by themselves when the connection is back.
      </Notice>
    );
  }
  if (online) return <WaitingForRide />;
  if (offlineReason) {
    return (
      <Notice tone="warning" icon="moon-outline" title="You were set offline">
        {OFFLINE_REASONS[offlineReason]}
      </Notice>
    );
  }
  return (
    <EmptyState icon="moon-outline" title="Switch on to get offers" style={styles.outlook}>
      Your location is shared only while you are online.
    </EmptyState>
  );
}

export function DriverHome() {
  const { driver, coop } = useSelector(selectUser);
  const drivingHere = useSelector(selectDrivingHere);
  const online = useSelector(selectDriverOnline);
  const { goingOnline, flip } = useOnlineSwitch();
  const settled = online ? 'You are online' : 'You are offline';

  return (
    <Screen style={styles.page}>
      {drivingHere && <StayAwake />}
      <Card hero>
        <Stack gap="xs">
          <Text variant="section" color={colors.coop}>
            {coop?.name}
          </Text>
          <Row between>
            <Text variant="title">{goingOnline ? 'Going online…' : settled}</Text>
            <Switch
              label="Online"
              value={goingOnline || online}
              disabled={goingOnline}
              onValueChange={flip}
            />
          </Row>
        </Stack>
        <Today />
        <Vehicle driver={driver} />
      </Card>
      <Outlook online={online} offlineReason={driver.offlineReason} switching={goingOnline} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: space.lg },
  outlook: { flexGrow: 1, justifyContent: 'center' },
});
