import { useDispatch } from 'react-redux';
import { Notice } from '../../components/kit';
import { Notifier } from '../../services/alerts/Notifier';
import { requestPermission } from '../../services/location';
import { startedDrivingHere } from '../../store/driver/device';

/** For a shift that began on another device, or before this sign-in. */
export function NotSharing() {
  const dispatch = useDispatch();

  async function driveHere() {
    await requestPermission();
    await Notifier.register();
    dispatch(startedDrivingHere());
  }

  return (
    <Notice
      tone="warning"
      icon="phone-portrait-outline"
      title="This device is not sharing your location"
      action={{ title: 'Drive with this device', onPress: driveHere }}
    >
      If it is the one in the car, take over here.
    </Notice>
  );
}
