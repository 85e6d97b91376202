import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { EmptyState, Spinner } from '../../../components/kit';
import { selectOnline } from '../../../store/connection/slice';

/** With a connection, a part fails to load when a new release has replaced it on the server. */
const RELOAD = { title: 'Reload', onPress: () => window.location.reload() };

export function LoadingScreen({ failed }) {
  const online = useSelector(selectOnline);
  if (!failed) return <Spinner style={styles.centered} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="This screen could not be loaded"
      action={online ? RELOAD : undefined}
      style={styles.centered}
    >
      {online ? 'Reload the app to try again.' : 'It opens when the connection is back.'}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ centered: { flex: 1, justifyContent: 'center' } });
