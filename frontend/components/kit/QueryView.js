import { FlatList, StyleSheet } from 'react-native';
import { isRefusal } from '../../services/server/api';
import { space } from '../../theme';
import { Spinner } from './Icon';
import { EmptyState, Notice } from './Notice';
import { useEdges } from './useEdges';

function Waiting({ query }) {
  if (!query.isError || query.isFetching) return <Spinner style={styles.spinner} />;
  if (isRefusal(query.error))
    return <EmptyState icon="alert-circle-outline" title={query.error.message} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={query.error.message}
      action={{ title: 'Retry', onPress: () => query.refetch() }}
    />
  );
}

/** What was loaded stays on screen when a later refresh fails. */
export function QueryView({ query, children }) {
  return query.currentData === undefined ? <Waiting query={query} /> : children(query.currentData);
}

function MoreItems({ query }) {
  if (query.isFetchingNextPage) return <Spinner style={styles.spinner} />;
  if (!query.isError) return null;
  const retry = () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
  return (
    <Notice
      tone="warning"
      title={query.error.message}
      action={{ title: 'Retry', onPress: retry }}
    />
  );
}

export function PagedList(props) {
  const { query, renderItem, header, empty } = props;
  const { keyOf = (item) => item.id, itemsOf = (page) => page } = props;
  const { bottom } = useEdges();
  const items = query.currentData?.pages.flatMap((page) => itemsOf(page));
  const canLoadMore = query.hasNextPage && !query.isFetching && !query.isError;
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.list}
      ListEmptyComponent={items ? empty : <Waiting query={query} />}
      ListFooterComponent={items && <MoreItems query={query} />}
      onEndReached={canLoadMore ? () => query.fetchNextPage() : undefined}
      onRefresh={() => query.refetch()}
      refreshing={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.list, { paddingBottom: bottom + space.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { paddingVertical: space.xxl },
  list: { gap: space.md },
});
