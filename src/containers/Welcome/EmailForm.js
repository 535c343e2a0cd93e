import { codeRequestSchema } from '@townbell/common/schemas/auth.js';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import Button from '../../components/Button';
import FormError from '../../components/forms/FormError';
import TextField from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import SecondaryText from '../../components/SecondaryText';
import { useSessionActions } from '../../store/session';

const EmailForm = ({ defaultEmail, onCodeSent }) => {
  const { requestSignInCode } = useSessionActions();
  const { control, formState, submitForm } = useSchemaForm({
    schema: codeRequestSchema,
    defaultValues: { email: defaultEmail },
    async onSubmit({ email }) {
      await requestSignInCode(email);
      onCodeSent(email);
    },
  });

  return (
    <>
      <Text role="heading" variant="titleLarge">
        Sign in or create an account
      </Text>
      <TextField
        control={control}
        name="email"
        label="Email address"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <FormError control={control} />
      <Button isLoading={formState.isSubmitting} onPress={submitForm}>
        Email me a code
      </Button>
      <SecondaryText variant="bodySmall" style={styles.note}>
        No password. You choose who sees what you do.
      </SecondaryText>
    </>
  );
};

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
});

export default EmailForm;
