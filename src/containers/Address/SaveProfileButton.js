import FormError from '../../components/forms/FormError';
import SubmitButton from '../../components/forms/SubmitButton';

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
