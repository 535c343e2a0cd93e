import { useFormState } from 'react-hook-form';

import Notice from '../Notice';

/** Shows a failure that belongs to no single field. */
const FormError = ({ control }) => {
  const { errors } = useFormState({ control });
  return errors.root ? (
    <Notice tone="error" message={errors.root.message} />
  ) : null;
};

export default FormError;
