import { useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import ChipsField from '../../components/forms/ChipsField';
import SelectField from '../../components/forms/SelectField';
import TextField from '../../components/forms/TextField';
import { STATE_OPTIONS } from '../../utils/seats';

const LOCATION_OPTIONS = [
  { value: false, label: 'In person', icon: 'map-marker-outline' },
  { value: true, label: 'Online', icon: 'video-outline' },
];

const LocationFields = ({ form: { control, clearErrors } }) => {
  const isOnline = useWatch({ control, name: 'online' });
  const { errors } = useFormState({ control, name: 'venue' });
  // A hidden field with an error would block saving with no way to fix it.
  const showsVenue = !isOnline || Boolean(errors.venue);

  // The other kind of event has other rules, so earlier errors may not apply.
  useEffect(() => clearErrors(['venue', 'state']), [isOnline, clearErrors]);

  return (
    <>
      <ChipsField
        control={control}
        name="online"
        label="Where"
        options={LOCATION_OPTIONS}
        hint={
          isOnline &&
          'Listed in every state. Say how to join in the description.'
        }
      />
      {showsVenue && (
        <>
          <TextField
            control={control}
            name="venue"
            label="Venue"
            hint="The place, street address and city."
          />
          <SelectField
            control={control}
            name="state"
            label="State"
            options={STATE_OPTIONS}
          />
        </>
      )}
    </>
  );
};

export default LocationFields;
