// Importing the package's index would ship every icon font that it has.
import Ionicons from '@expo/vector-icons/Ionicons';
import { ActivityIndicator } from 'react-native-paper';
import { colors } from '../../theme';

export function Icon({ name, size = 20, color = colors.ink, style }) {
  return <Ionicons name={name} size={size} color={color} style={style} aria-hidden />;
}

export function Spinner({ label = 'Loading', size = 24, color = colors.ink, style }) {
  return <ActivityIndicator aria-label={label} size={size} color={color} style={style} />;
}
