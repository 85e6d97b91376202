import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { ListRow, useConfirm } from '../../../components/kit';
import { RowGroup } from '../../../components/RowGroup';
import { modeChosen, selectMode } from '../../../store/account/slice';
import { selectDriverOnline } from '../../../store/driver/selectors';
import { goOffline } from '../../../store/driver/goingOffline';
import { STANDINGS, vehicleRow } from './standing';

const GO_OFFLINE = {
  title: 'Go offline to ride?',
  message: 'Offers and location sharing stop until you go online again.',
  confirmLabel: 'Go offline',
};

function ModeSwitch({ user: { driver, coop } }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const driving = useSelector(selectMode) === 'driver';
  const online = useSelector(selectDriverOnline);

  async function flip() {
    if (driving && online) {
      if (!(await confirm(GO_OFFLINE))) return;
      dispatch(goOffline());
    }
    navigation.navigate('Home');
    dispatch(modeChosen(driving ? 'rider' : 'driver'));
  }

  const title = driving ? 'Switch to riding' : 'Switch to driving';
  return (
    <ListRow
      icon="swap-horizontal"
      title={title}
      label={title}
      detail={
        driving ? 'Request a ride yourself' : `${STANDINGS[driver.status].label} · ${coop.name}`
      }
      chevron
      onPress={flip}
    />
  );
}

/** The person's dealings with a co-op as a driver, or the way to begin them. */
export function Driving({ user }) {
  const navigation = useNavigation();
  const mode = useSelector(selectMode);
  const { driver, coop } = user;
  const link = (title, ...route) => ({
    title,
    label: title,
    chevron: true,
    onPress: () => navigation.navigate(...route),
  });
  const vehicle = ['approved', 'pending'].includes(driver?.status) && vehicleRow(driver);

  return (
    <RowGroup>
      {(driver || mode === 'driver') && <ModeSwitch user={user} />}
      {!driver && mode === 'rider' && (
        <ListRow
          icon="car-outline"
          detail="Join your local co-op as a member"
          {...link('Apply to drive', 'Apply')}
        />
      )}
      {vehicle && (
        <ListRow
          icon={vehicle.icon}
          detail={`${vehicle.title} · ${vehicle.detail}`}
          {...link('Change vehicle', 'Apply')}
        />
      )}
      {coop && (
        <ListRow
          icon="pricetags-outline"
          detail={coop.name}
          {...link('Our fares', 'OurFares', { coopId: coop.id })}
        />
      )}
    </RowGroup>
  );
}
