import { useState } from 'react';

import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import LinkRow from '../../components/LinkRow';
import OfficialRow from '../../components/OfficialRow';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { useDirectorySearch, useDirectoryStatus } from '../../store/directory';
import DirectoryStatus from './DirectoryStatus';

const AdminDirectory = ({ navigation }) => {
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDirectorySearch(searchText);
  const status = useDirectoryStatus().data;
  const openForm = official =>
    navigation.navigate('EditOfficial', { official });

  return (
    <Screen
      title="Officials directory"
      actions={
        <IconButton
          icon="plus"
          label="Add an official"
          onPress={() => openForm(null)}
        />
      }>
      <SearchField label="Search by name or state" onSearch={setSearchText} />
      <QueryList
        key={searchText}
        query={searchQuery}
        header={
          status && !searchText ? <DirectoryStatus status={status} /> : null
        }
        renderItem={official => (
          <OfficialRow
            component={LinkRow}
            official={official}
            onPress={() => openForm(official)}
          />
        )}
        empty={
          <EmptyState
            icon="magnify"
            title="No officials found"
            message="Try a last name, a state, or a district like NY-12. Tap + to add someone."
          />
        }
      />
    </Screen>
  );
};

export default AdminDirectory;
