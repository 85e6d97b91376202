import { useCallback } from 'react';
import { Application } from './profile/Application';

export function Apply({ navigation }) {
  const showMembership = useCallback(
    () => navigation.popTo('Tabs', { screen: 'Home' }),
    [navigation],
  );
  return <Application back onSent={showMembership} />;
}
