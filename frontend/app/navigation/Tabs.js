import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/kit';
import { selectIsAdmin, selectMode } from '../../store/account/slice';
import { colors, space } from '../../theme';
import { ADMIN_TABS, DRIVER_TABS, RIDER_TABS } from './screens';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 62;

const iconOption = (icon) => ({
  tabBarIcon: ({ focused, color }) => (
    <Icon name={focused ? icon : `${icon}-outline`} size={23} color={color} />
  ),
});

export function Tabs() {
  const mode = useSelector(selectMode);
  const isAdmin = useSelector(selectIsAdmin);
  const { bottom } = useSafeAreaInsets();
  const tabs = [...(mode === 'driver' ? DRIVER_TABS : RIDER_TABS), ...(isAdmin ? ADMIN_TABS : [])];
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.ink,
        tabBarInactiveTintColor: colors.muted,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: 'System', fontSize: 11, lineHeight: 14, fontWeight: '600' },
        tabBarStyle: {
          height: BAR_HEIGHT + bottom,
          paddingTop: space.xs,
          backgroundColor: colors.page,
          borderTopColor: colors.border,
          elevation: 0,
        },
      }}
    >
      {tabs.map(({ name, icon, component }) => (
        <Tab.Screen
          key={name}
          navigationKey={mode}
          name={name}
          component={component}
          options={{ ...iconOption(icon), tabBarAccessibilityLabel: name }}
        />
      ))}
    </Tab.Navigator>
  );
}
