import { MIN_PEOPLE_QUERY_LENGTH } from '@townbell/common/schemas/friends.js';
import { countCharacters } from '@townbell/common/text.js';
import { useState } from 'react';

import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import PeopleResults from './PeopleResults';
import RelationshipList from './RelationshipList';

const FindFriends = () => {
  const [searchText, setSearchText] = useState('');
  const isSearching = countCharacters(searchText) >= MIN_PEOPLE_QUERY_LENGTH;

  return (
    <Screen title="Find Friends">
      <SearchField label="Search people by name" onSearch={setSearchText} />
      {isSearching ? (
        <PeopleResults searchText={searchText} />
      ) : (
        <RelationshipList />
      )}
    </Screen>
  );
};

export default FindFriends;
