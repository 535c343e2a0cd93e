import { useScrollToTop } from '@react-navigation/native';
import { DEFAULT_PAGE_SIZE } from '@townbell/common/constants.js';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import QueryList from '../../components/QueryList';
import NewRowsPill from './NewRowsPill';

const MAX_TOP_OFFSET = 24;

/** Lists the result of useFeed. Once scrolled, new rows wait behind a pill. */
const FeedList = ({ feed, empty, ...listProps }) => {
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const trackScroll = ({ nativeEvent }) =>
    feed.setScrolled(nativeEvent.contentOffset.y > MAX_TOP_OFFSET);

  // useFeed decides when a shorter list gets its next page.
  const loadNextPage = () => {
    if (
      feed.hasNextPage &&
      !feed.isFetchingNextPage &&
      feed.data.length >= DEFAULT_PAGE_SIZE
    ) {
      feed.fetchNextPage();
    }
  };

  const showNewRows = () =>
    listRef.current.scrollToOffset({ offset: 0, animated: false });

  return (
    <View style={styles.container}>
      <QueryList
        ref={listRef}
        query={feed}
        empty={feed.hasNextPage ? null : empty}
        maintainVisibleContentPosition={{ data: feed.isScrolled, size: true }}
        onScroll={trackScroll}
        onEndReached={loadNextPage}
        {...listProps}
      />
      {feed.newCount > 0 && (
        <NewRowsPill
          count={feed.newCount}
          isExact={feed.isNewCountExact}
          onPress={showNewRows}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
});

export default FeedList;
