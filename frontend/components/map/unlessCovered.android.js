import { useIsFocused } from '@react-navigation/native';

/**
 * Android detaches a covered screen, and its map comes back with stale lines, or deaf to new ones,
 * and leaks. So the map goes when its screen is covered, and a new one is made on return.
 */
export const unlessCovered = (Component) =>
  function UncoveredMap(props) {
    return useIsFocused() && <Component {...props} />;
  };
