import { useState } from 'react';

import { useOfficialSearch } from '../../store/officials';
import Button from '../Button';
import ChoiceRow from '../ChoiceRow';
import EmptyState from '../EmptyState';
import ModalScreen from '../ModalScreen';
import OfficialRow from '../OfficialRow';
import QueryList from '../QueryList';
import SearchField from '../SearchField';

/** Searches the active officials. Open while mounted; a single choice closes it. */
const OfficialPicker = ({
  title,
  selectedIds,
  isMultiple,
  onToggle,
  onClose,
}) => {
  const [searchText, setSearchText] = useState('');
  const query = useOfficialSearch(searchText);

  const toggleOfficial = official => {
    onToggle(official);
    if (!isMultiple) {
      onClose();
    }
  };

  const doneButton = (
    <Button onPress={onClose}>
      {selectedIds.length > 0 ? `Done (${selectedIds.length})` : 'Done'}
    </Button>
  );

  return (
    <ModalScreen
      title={title}
      footer={isMultiple && doneButton}
      onClose={onClose}>
      <SearchField label="Search by name or state" onSearch={setSearchText} />
      <QueryList
        key={searchText}
        query={query}
        extraData={selectedIds}
        renderItem={official => (
          <OfficialRow
            component={ChoiceRow}
            official={official}
            role={isMultiple ? 'checkbox' : 'radio'}
            isChecked={selectedIds.includes(official.id)}
            onPress={() => toggleOfficial(official)}
          />
        )}
        empty={
          <EmptyState
            icon="magnify"
            title="No officials found"
            message="Try a last name, a state, or a district like NY-12."
          />
        }
      />
    </ModalScreen>
  );
};

export default OfficialPicker;
