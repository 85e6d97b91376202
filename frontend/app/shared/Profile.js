import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Screen, useConfirm } from '../../components/kit';
import { signOut } from '../../store/account/endpoints';
import { selectUser } from '../../store/account/slice';
import { Driving } from './profile/Driving';
import { Identity } from './profile/Identity';
import { Privacy } from './profile/Privacy';
import { VehicleChange } from './profile/VehicleChange';

const SIGN_OUT = {
  title: 'Sign out?',
  message: 'The app forgets you on this device. Your trips and cards stay in your account.',
  confirmLabel: 'Yes, sign out',
};

function SignOut() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [leaving, setLeaving] = useState(false);

  async function leave() {
    if (!(await confirm(SIGN_OUT))) return;
    setLeaving(true);
    dispatch(signOut());
  }

  return (
    <Button
      title="Sign out"
      icon="log-out-outline"
      variant="secondary"
      loading={leaving}
      onPress={leave}
    />
  );
}

export function Profile() {
  const user = useSelector(selectUser);
  if (!user) return null;
  return (
    <Screen title="Profile & privacy">
      <Identity user={user} />
      {user.driver?.status === 'approved' && <VehicleChange driver={user.driver} />}
      <Driving user={user} />
      <SignOut />
      <Privacy user={user} />
    </Screen>
  );
}
