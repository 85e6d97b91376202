import { StyleSheet, View } from 'react-native';
import { colors, shadow, size } from '../theme';

/** Keeps the app at a phone's width in a desktop browser. */
export function DeviceFrame({ children }) {
  return (
    <View style={styles.desk}>
      <View role="main" style={styles.phone}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center', backgroundColor: colors.border },
  phone: {
    flex: 1,
    width: '100%',
    maxWidth: size.phoneWidth,
    overflow: 'hidden',
    backgroundColor: colors.page,
    ...shadow.floating,
  },
});
