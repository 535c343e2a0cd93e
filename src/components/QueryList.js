import { LegendList } from '@legendapp/list/react-native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '../theme';
import Button from './Button';
import QueryFallback from './QueryFallback';
import Spinner from './Spinner';
import { useRefetchOnFocus } from './useRefetchOnFocus';

const NO_ITEMS = [];

const ListFooter = ({ query }) => (
  <View style={styles.footer}>
    {query.isFetchingNextPage && <Spinner />}
    {query.hasNextPage && !query.isFetchingNextPage && (
      <Button variant="text" onPress={() => query.fetchNextPage()}>
        {query.isFetchNextPageError
          ? "Couldn't load more. Try again"
          : 'Show more'}
      </Button>
    )}
  </View>
);

/**
 * A virtualized list of `query.data`, with paging, pull to refresh, and the
 * loading, empty, error and offline states. `hasCards` spaces the items as cards.
 */
const QueryList = ({
  query,
  renderItem,
  header,
  empty,
  hasCards = false,
  ...listProps
}) => {
  const [isRefreshing, setIsRefreshing] = useState(false);
  useRefetchOnFocus(query.refetch);

  const refreshList = async () => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  };

  return (
    <LegendList
      data={query.data ?? NO_ITEMS}
      keyExtractor={item => item.id}
      renderItem={({ item }) => (
        <View style={hasCards && styles.card}>{renderItem(item)}</View>
      )}
      recycleItems={false}
      estimatedItemSize={hasCards ? 150 : 72}
      ListHeaderComponent={header}
      ListEmptyComponent={query.data ? empty : <QueryFallback query={query} />}
      ListFooterComponent={<ListFooter query={query} />}
      onEndReached={loadNextPage}
      onRefresh={refreshList}
      refreshing={isRefreshing}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
  card: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  footer: { minHeight: 16 },
});

export default QueryList;
