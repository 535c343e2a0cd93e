import FormError from '../forms/FormError';
import SubmitButton from '../forms/SubmitButton';

const SaveProfileButton = ({ form, children }) => {
  const { control, isLookupPending } = form;
  return (
    <>
      <FormError control={control} />
      <SubmitButton form={form} disabled={isLookupPending}>
        {children}
      </SubmitButton>
    </>
  );
};

export default SaveProfileButton;
