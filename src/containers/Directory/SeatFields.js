import { useWatch } from 'react-hook-form';

import ChipsField from '../../components/forms/ChipsField';
import SelectField from '../../components/forms/SelectField';
import {
  STATE_OPTIONS,
  getDefaultDistrict,
  listDistrictOptions,
} from '../../utils/seats';

const CHAMBER_OPTIONS = [
  { value: 'house', label: 'House' },
  { value: 'senate', label: 'Senate' },
];

const SeatFields = ({ form: { control, setValue } }) => {
  const [chamber, state] = useWatch({ control, name: ['chamber', 'state'] });

  const resetDistrict = newState => {
    if (newState !== state) {
      setValue('district', getDefaultDistrict(newState), { shouldDirty: true });
    }
  };

  return (
    <>
      <ChipsField
        control={control}
        name="chamber"
        label="Chamber"
        options={CHAMBER_OPTIONS}
      />
      <SelectField
        control={control}
        name="state"
        label="State"
        options={STATE_OPTIONS}
        onChange={resetDistrict}
      />
      {chamber === 'house' && (
        <SelectField
          control={control}
          name="district"
          label="District"
          options={state ? listDistrictOptions(state) : []}
          disabled={!state}
        />
      )}
    </>
  );
};

export default SeatFields;
