import { useFormState } from 'react-hook-form';

import Button from '../../components/Button';
import FormError from '../../components/forms/FormError';
import { useIsOffline } from '../../store/reachability';

const SaveProfileButton = ({ form, children }) => {
  const { control, isLookupPending, submitForm } = form;
  const { isSubmitting } = useFormState({ control });
  const isOffline = useIsOffline();
  return (
    <>
      <FormError control={control} />
      <Button
        disabled={isOffline || isLookupPending}
        isLoading={isSubmitting}
        onPress={submitForm}>
        {children}
      </Button>
    </>
  );
};

export default SaveProfileButton;
