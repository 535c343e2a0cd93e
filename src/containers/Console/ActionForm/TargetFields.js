import { useWatch } from 'react-hook-form';

import ChipsField from '../../../components/forms/ChipsField';
import OfficialField from '../../../components/forms/OfficialField';
import { FIELD_LABELS } from './fieldLabels';

const TARGET_MODE_OPTIONS = [
  { value: 'my_officials', label: 'Their own officials' },
  { value: 'specific', label: 'Specific officials' },
];

const CHAMBER_OPTIONS = [
  { value: 'both', label: 'Both' },
  { value: 'senate', label: 'Senate' },
  { value: 'house', label: 'House' },
];

const TargetFields = ({ control, knownOfficials, disabled }) => {
  const targetMode = useWatch({ control, name: 'targetMode' });
  return (
    <>
      <ChipsField
        control={control}
        name="targetMode"
        label={FIELD_LABELS.targetMode}
        options={TARGET_MODE_OPTIONS}
        disabled={disabled}
      />
      {targetMode === 'specific' ? (
        <OfficialField
          control={control}
          name="targetOfficialIds"
          label={FIELD_LABELS.targetOfficialIds}
          knownOfficials={knownOfficials}
          disabled={disabled}
        />
      ) : (
        <ChipsField
          control={control}
          name="chamber"
          label={FIELD_LABELS.chamber}
          options={CHAMBER_OPTIONS}
          disabled={disabled}
        />
      )}
    </>
  );
};

export default TargetFields;
