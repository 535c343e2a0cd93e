import { zodResolver } from '@hookform/resolvers/zod';
import { get, useForm } from 'react-hook-form';

function showRequestError(form, error) {
  const ownFields = Object.entries(error.fields).filter(
    ([name]) => get(form.getValues(), name) !== undefined,
  );
  ownFields.forEach(([name, message], index) =>
    form.setError(name, { message }, { shouldFocus: index === 0 }),
  );
  if (ownFields.length === 0) {
    form.setError('root', { message: error.message });
  }
}

/**
 * A react-hook-form checked by a schema from common/. `submitForm` calls
 * `onSubmit` with the parsed values, and shows a refusal by the server at its
 * field, or in FormError. `submitFormTo(handler)` serves a second button.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  const submitFormTo = handler =>
    form.handleSubmit(async values => {
      try {
        await handler(values);
      } catch (error) {
        if (error.name !== 'RequestError') {
          throw error;
        }
        showRequestError(form, error);
      }
    })();

  return { ...form, submitFormTo, submitForm: () => submitFormTo(onSubmit) };
}
