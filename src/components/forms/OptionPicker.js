import { useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import ChoiceRow from '../ChoiceRow';
import EmptyState from '../EmptyState';
import ModalScreen from '../ModalScreen';
import SearchField from '../SearchField';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

/** Picks one of `options`, each `{ value, label, description? }`. Open while mounted. */
const OptionPicker = ({ title, options, value, onChange, onClose }) => {
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(searchText.toLowerCase()),
  );

  const selectOption = option => {
    onClose();
    onChange(option.value);
  };

  return (
    <ModalScreen title={title} onClose={onClose}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField label="Search" onSearch={setSearchText} />
      )}
      <KeyboardAwareScrollView keyboardShouldPersistTaps="handled">
        {matchingOptions.map(option => (
          <ChoiceRow
            key={option.value}
            role="radio"
            title={option.label}
            description={option.description}
            isChecked={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
        {matchingOptions.length === 0 && (
          <EmptyState
            icon="magnify"
            title="No matches"
            message="Try a shorter search."
          />
        )}
      </KeyboardAwareScrollView>
    </ModalScreen>
  );
};

export default OptionPicker;
