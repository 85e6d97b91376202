import { useWindowDimensions } from 'react-native';
import { size } from '../../theme';

/** Whether a map and a full sheet would not both fit at their usual size. */
export const useShortScreen = () => useWindowDimensions().height < size.shortScreen;
