import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { OFFLINE } from '../services/server/api';
import { selectOnline } from '../store/connection/slice';
import { space, tones } from '../theme';
import { Icon, Row, Text } from './kit';

export function OfflineBanner() {
  const { top } = useSafeAreaInsets();
  if (useSelector(selectOnline)) return null;
  return (
    <Row gap="sm" role="alert" accessible style={[styles.banner, { paddingTop: top + space.sm }]}>
      <Icon name="cloud-offline-outline" size={18} color={tones.warning.text} />
      <Text variant="strong" tone="warning">
        {OFFLINE.message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', padding: space.sm, backgroundColor: tones.warning.edge },
});
