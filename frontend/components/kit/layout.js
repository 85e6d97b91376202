import { View } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';
import { colors, space } from '../../theme';

export function Stack({ gap = 'md', align, grow, style, ...props }) {
  const layout = { gap: space[gap] ?? gap, alignItems: align };
  return <View style={[layout, grow && { flex: 1, minWidth: 0 }, style]} {...props} />;
}

export function Row({ align = 'center', between, wrap, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    justifyContent: between ? 'space-between' : 'flex-start',
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <Stack align={align} style={[layout, style]} {...props} />;
}

export function Divider({ style }) {
  return <PaperDivider bold style={[{ backgroundColor: colors.border }, style]} />;
}
