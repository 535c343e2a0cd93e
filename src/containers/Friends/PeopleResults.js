import { MAX_PEOPLE_RESULT_COUNT } from '@townbell/common/schemas/friends.js';
import { StyleSheet } from 'react-native';

import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import SecondaryText from '../../components/SecondaryText';
import { usePeopleSearch } from '../../store/friends';
import { SCREEN_MARGIN } from '../../theme';
import PersonRow from './PersonRow';

const DESCRIPTION_BY_RELATIONSHIP = {
  friend: 'Your friend',
  incoming: 'Wants to be friends',
  outgoing: 'Request sent',
};

const PeopleResults = ({ searchText }) => {
  const query = usePeopleSearch(searchText);
  const isTruncated = query.data?.length === MAX_PEOPLE_RESULT_COUNT;

  return (
    <QueryList
      query={query}
      keyboardDismissMode="on-drag"
      header={
        isTruncated ? (
          <SecondaryText style={styles.hint}>
            Showing {MAX_PEOPLE_RESULT_COUNT} people. Type more of the name to
            narrow it down.
          </SecondaryText>
        ) : null
      }
      renderItem={person => (
        <PersonRow
          person={person}
          description={DESCRIPTION_BY_RELATIONSHIP[person.relationship]}
        />
      )}
      empty={
        <EmptyState
          icon="account-search-outline"
          title="No one by that name"
          message="Check the spelling, or try just a first or last name."
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});

export default PeopleResults;
