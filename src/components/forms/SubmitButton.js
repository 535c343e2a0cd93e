import { useFormState } from 'react-hook-form';

import { useIsOffline } from '../../store/reachability';
import Button from '../Button';

/** Submits `form`, from useSchemaForm. It is disabled while offline. */
const SubmitButton = ({ form, disabled = false, ...props }) => {
  const { isSubmitting } = useFormState({ control: form.control });
  const isOffline = useIsOffline();
  return (
    <Button
      disabled={isOffline || disabled}
      isLoading={isSubmitting}
      onPress={form.submitForm}
      {...props}
    />
  );
};

export default SubmitButton;
