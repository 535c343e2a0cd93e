import { formatList } from '@townbell/common/text.js';
import { useFormState } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import FormError from '../../../components/forms/FormError';
import SubmitButton from '../../../components/forms/SubmitButton';
import Notice from '../../../components/Notice';
import { useIsOffline } from '../../../store/reachability';
import { FIELD_LABELS } from './fieldLabels';

const FormFooter = ({ form, isDraft }) => {
  const isOffline = useIsOffline();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const invalidLabels = Object.entries(FIELD_LABELS)
    .filter(([field]) => errors[field])
    .map(([, label]) => label);

  return (
    <>
      {/* An invalid field may be off screen. Above a keyboard, this would cover it. */}
      {invalidLabels.length > 0 && !isKeyboardVisible && (
        <Notice
          tone="error"
          message={`Needs a change: ${formatList(invalidLabels)}`}
        />
      )}
      <FormError control={form.control} />
      {isDraft ? (
        <ButtonRow>
          <Button
            variant="tonal"
            disabled={isOffline || isSubmitting}
            onPress={form.submitForm}>
            Save draft
          </Button>
          <Button
            disabled={isOffline}
            isLoading={isSubmitting}
            onPress={form.submitForReview}>
            Review and publish
          </Button>
        </ButtonRow>
      ) : (
        <SubmitButton form={form}>Save changes</SubmitButton>
      )}
    </>
  );
};

export default FormFooter;
