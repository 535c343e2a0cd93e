import { useMutation } from '@tanstack/react-query';
import {
  SIGN_IN_CODE_LIFETIME_MINUTES,
  tokenRequestSchema,
} from '@townbell/common/schemas/auth.js';
import { Text } from 'react-native-paper';

import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import FormError from '../../components/forms/FormError';
import TextField from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import Notice from '../../components/Notice';
import SecondaryText from '../../components/SecondaryText';
import { useSessionActions } from '../../store/session';

const CodeForm = ({ email, onChangeEmail }) => {
  const { requestSignInCode, signIn } = useSessionActions();
  const resend = useMutation({ mutationFn: () => requestSignInCode(email) });
  const { control, formState, submitForm } = useSchemaForm({
    schema: tokenRequestSchema,
    defaultValues: { email, code: '' },
    onSubmit: signIn,
  });

  return (
    <>
      <Text role="heading" variant="titleLarge">
        Check your email
      </Text>
      <SecondaryText>
        We sent a code to {email}. It works for {SIGN_IN_CODE_LIFETIME_MINUTES}{' '}
        minutes.
      </SecondaryText>
      <TextField
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <FormError control={control} />
      {resend.isSuccess && <Notice tone="done" message="We sent a new code." />}
      {resend.isError && <Notice tone="error" message={resend.error.message} />}
      <Button isLoading={formState.isSubmitting} onPress={submitForm}>
        Sign in
      </Button>
      <ButtonRow>
        <Button
          variant="text"
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}>
          Send a new code
        </Button>
        <Button variant="text" onPress={onChangeEmail}>
          Change email
        </Button>
      </ButtonRow>
    </>
  );
};

export default CodeForm;
