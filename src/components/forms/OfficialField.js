import { formatOfficialName } from '@townbell/common/officials.js';
import { formatQuantity } from '@townbell/common/text.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useOfficial } from '../../store/officials';
import Card from '../Card';
import IconButton from '../IconButton';
import OfficialRow from '../OfficialRow';
import Row from '../Row';
import FieldFrame from './FieldFrame';
import OfficialPicker from './OfficialPicker';
import PickerButton from './PickerButton';

const SelectedOfficial = ({
  officialId,
  knownOfficials,
  disabled,
  onRemove,
}) => {
  const knownOfficial = knownOfficials.find(({ id }) => id === officialId);
  const query = useOfficial(officialId, { enabled: !knownOfficial });
  const official = knownOfficial ?? query.data;
  if (!official) {
    return (
      <Row title="Official" description={query.error?.message ?? 'Loading…'} />
    );
  }
  const removeButton = (
    <IconButton
      icon="close"
      label={`Remove ${formatOfficialName(official)}`}
      onPress={onRemove}
    />
  );
  return (
    <OfficialRow official={official} trailing={!disabled && removeButton} />
  );
};

/**
 * Picks several officials when the form's value is an array of ids, and one when
 * it is an id or null. `knownOfficials` saves fetching the initial selection.
 */
const OfficialField = ({
  control,
  name,
  label,
  knownOfficials = [],
  disabled,
}) => {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [pickedOfficials, setPickedOfficials] = useState([]);
  const isMultiple = Array.isArray(field.value);
  const selectedIds = isMultiple ? field.value : [field.value].filter(Boolean);

  const removeOfficial = officialId =>
    field.onChange(
      isMultiple ? selectedIds.filter(id => id !== officialId) : null,
    );

  const toggleOfficial = official => {
    if (isMultiple && selectedIds.includes(official.id)) {
      removeOfficial(official.id);
    } else {
      setPickedOfficials(officials => [...officials, official]);
      field.onChange(isMultiple ? [...selectedIds, official.id] : official.id);
    }
  };

  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <PickerButton
        label={label}
        text={
          selectedIds.length > 0
            ? formatQuantity(selectedIds.length, 'official')
            : undefined
        }
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {selectedIds.length > 0 && (
        <Card hasRows>
          {selectedIds.map(officialId => (
            <SelectedOfficial
              key={officialId}
              officialId={officialId}
              knownOfficials={[...knownOfficials, ...pickedOfficials]}
              disabled={disabled}
              onRemove={() => removeOfficial(officialId)}
            />
          ))}
        </Card>
      )}
      {isOpen && (
        <OfficialPicker
          title={label}
          selectedIds={selectedIds}
          isMultiple={isMultiple}
          onToggle={toggleOfficial}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

export default OfficialField;
