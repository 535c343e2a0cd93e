import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import EmptyState from '../../components/EmptyState';
import PublisherRow from '../../components/PublisherRow';
import QueryFallback from '../../components/QueryFallback';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SectionHeading from '../../components/SectionHeading';
import {
  usePublisherSearch,
  useSuggestedPublishers,
} from '../../store/publishers';
import { SCREEN_MARGIN } from '../../theme';

const Heading = ({ children }) => (
  <SectionHeading style={styles.heading}>{children}</SectionHeading>
);

const NoResults = ({ searchText }) =>
  searchText ? (
    <EmptyState
      icon="magnify"
      title={`No publishers match “${searchText}”`}
      message="Check the spelling, or try one word of the name."
    />
  ) : (
    <EmptyState
      icon="bullhorn-outline"
      title="No publishers yet"
      message="Organizations and officials appear here once they are verified. You can apply from the Me tab."
    />
  );

const Discover = ({ navigation }) => {
  const [searchText, setSearchText] = useState('');
  const searchQuery = usePublisherSearch(searchText);
  const suggestionQuery = useSuggestedPublishers();

  const suggestions = searchText ? [] : (suggestionQuery.data ?? []);
  const otherPublishers = searchQuery.data?.filter(
    publisher => !suggestions.some(({ id }) => id === publisher.id),
  );

  const renderPublisher = publisher => (
    <PublisherRow
      key={publisher.id}
      publisher={publisher}
      onPress={() =>
        navigation.navigate('Publisher', { publisherId: publisher.id })
      }
    />
  );
  const suggestionSection = (
    <View>
      <Heading>Suggested for you</Heading>
      {suggestions.map(renderPublisher)}
      {otherPublishers?.length > 0 && <Heading>More publishers</Heading>}
    </View>
  );

  return (
    <Screen title="Discover">
      <SearchField label="Search publishers" onSearch={setSearchText} />
      {suggestionQuery.isPending ? (
        <QueryFallback query={suggestionQuery} />
      ) : (
        <QueryList
          key={searchText}
          query={{ ...searchQuery, data: otherPublishers }}
          renderItem={renderPublisher}
          header={suggestions.length > 0 ? suggestionSection : null}
          empty={
            suggestions.length > 0 ? null : (
              <NoResults searchText={searchText} />
            )
          }
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 4,
  },
});

export default Discover;
