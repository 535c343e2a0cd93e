import { MAX_OFFICE_COUNT } from '@townbell/common/schemas/officials.js';
import { useFieldArray } from 'react-hook-form';

import Button from '../../components/Button';
import Card from '../../components/Card';
import TextField from '../../components/forms/TextField';
import { EMPTY_OFFICE } from './officialFormValues';

const OfficeFields = ({ control }) => {
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'offices',
  });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id} role="group" aria-label={`Office ${index + 1}`}>
          <TextField
            control={control}
            name={`offices.${index}.city`}
            label="City"
            autoCapitalize="words"
          />
          <TextField
            control={control}
            name={`offices.${index}.phone`}
            label="Phone"
            inputMode="tel"
          />
          <TextField
            control={control}
            name={`offices.${index}.faxNumber`}
            label="Fax"
            inputMode="tel"
          />
          <Button variant="dangerText" onPress={() => remove(index)}>
            Remove office
          </Button>
        </Card>
      ))}
      <Button
        variant="tonal"
        icon="plus"
        disabled={fields.length >= MAX_OFFICE_COUNT}
        onPress={() => append(EMPTY_OFFICE)}>
        Add an office
      </Button>
    </>
  );
};

export default OfficeFields;
