import { useFormState } from 'react-hook-form';

import Notice from '../Notice';

/**
 * Shows a failure that belongs to no single field. `summarizesFields` also
 * points to errors at fields, which in a long form can be out of view.
 */
const FormError = ({ control, summarizesFields = false }) => {
  const { errors } = useFormState({ control });
  if (errors.root) {
    return <Notice tone="error" message={errors.root.message} />;
  }
  return summarizesFields && Object.keys(errors).length > 0 ? (
    <Notice tone="error" message="Check the highlighted fields." />
  ) : null;
};

export default FormError;
