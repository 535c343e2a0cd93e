import TextField from '../../components/forms/TextField';
import QueryFallback from '../../components/QueryFallback';
import DistrictFields from './DistrictFields';
import NameField from './NameField';

/** `form` comes from useAddressForm. */
const AddressFields = ({ form }) => {
  const { control, zip, lookupQuery, isLookupPending } = form;
  const getNextFieldProps = name => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  });

  return (
    <>
      <NameField control={control} {...getNextFieldProps('street')} />
      <TextField
        control={control}
        name="street"
        label="Street address (optional)"
        hint="Goes only in your letters, so offices know you're a constituent."
        autoComplete="street-address"
        autoCapitalize="words"
        {...getNextFieldProps('zip')}
      />
      <TextField
        control={control}
        name="zip"
        label="ZIP code"
        autoComplete="postal-code"
        inputMode="numeric"
      />
      {isLookupPending && <QueryFallback query={lookupQuery} />}
      {zip !== null && !isLookupPending && (
        <DistrictFields
          key={zip}
          form={form}
          candidates={lookupQuery.data.items}
        />
      )}
    </>
  );
};

export default AddressFields;
