import { ActivityIndicator, FlatList } from 'react-native';
import { useTranslation } from '../hooks/useTranslation';
import { colors } from '../styles/colors';
import { Notice } from './Notice';
import { QueryState } from './QueryState';
import { useScrollProps } from './ScrollBody';

function NextPageState({ query }) {
  const { t, formatError } = useTranslation();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.textAccent} />;
  }
  if (!query.isFetchNextPageError) return null;
  const action = { label: t('common.retry'), onPress: () => query.fetchNextPage() };
  return <Notice tone="danger" message={formatError(query.error)} action={action} />;
}

/**
 * A virtualised list of a query's `items`, with pull to refresh, paging, and the loading, error and
 * `emptyState` views below `header`. Takes `FlatList`'s props.
 */
export function QueryList({
  query,
  items = query.data?.items,
  header,
  emptyState,
  onRefresh = query.refetch,
  ...props
}) {
  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  return (
    <FlatList
      {...useScrollProps(onRefresh)}
      data={items}
      keyboardDismissMode="on-drag"
      onEndReached={loadNextPage}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryState query={query}>{() => emptyState}</QueryState>}
      ListFooterComponent={<NextPageState query={query} />}
      {...props}
    />
  );
}
