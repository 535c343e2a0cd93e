import { useNavigation } from '@react-navigation/native';
import { getActionState } from '@townbell/common/actionState.js';
import { signatureSchema } from '@townbell/common/schemas/completions.js';
import { useState } from 'react';

import FormError from '../../components/forms/FormError';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import Headline from '../../components/Headline';
import Notice from '../../components/Notice';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import VisibilityPicker from '../../components/VisibilityPicker';
import { useAction } from '../../store/actions';
import { useSignPetition } from '../../store/completions';
import { useCompletionToast } from '../../store/completionToast';
import { useCurrentTime } from '../../store/currentTime';
import { useUser } from '../../store/session';
import { closeScreenIfFocused } from '../../utils/navigation';
import PetitionSection from './PetitionSection';

const TITLE = 'Sign the petition';

const SignatureForm = ({ action, initialVisibility }) => {
  const navigation = useNavigation();
  const user = useUser();
  const isOpen = getActionState(action, useCurrentTime()) === 'published';
  const signPetition = useSignPetition(action.id);
  const showCompletionToast = useCompletionToast();
  const [visibility, setVisibility] = useState(initialVisibility);

  const form = useSchemaForm({
    schema: signatureSchema,
    defaultValues: { name: user.displayName, zip: user.zip ?? '' },
    async onSubmit(signature) {
      const completion = await signPetition({ ...signature, visibility });
      closeScreenIfFocused(navigation);
      showCompletionToast({
        message: 'Thanks for signing!',
        completionIds: [completion.id],
        visibility,
      });
    },
  });

  const footer = (
    <>
      <VisibilityPicker
        isInFooter
        value={visibility}
        onChange={setVisibility}
      />
      <SubmitButton form={form} icon="signature-freehand" disabled={!isOpen}>
        Sign
      </SubmitButton>
    </>
  );

  return (
    <Screen title={TITLE} footer={footer}>
      <ScrollContent>
        <Headline>{action.title}</Headline>
        {isOpen ? (
          <FormError control={form.control} />
        ) : (
          <Notice icon="lock-outline" message="This petition has closed." />
        )}
        <TextField
          control={form.control}
          name="name"
          label="Your name"
          autoComplete="name"
          autoCapitalize="words"
        />
        <TextField
          control={form.control}
          name="zip"
          label="ZIP code"
          hint="Feeds never show your ZIP code."
          autoComplete="postal-code"
          inputMode="numeric"
        />
        <PetitionSection action={action} />
      </ScrollContent>
    </Screen>
  );
};

const SignPetition = ({ route }) => {
  const { actionId, visibility } = route.params;
  const query = useAction(actionId);
  return query.data ? (
    <SignatureForm action={query.data} initialVisibility={visibility} />
  ) : (
    <Screen title={TITLE}>
      <QueryFallback query={query} />
    </Screen>
  );
};

export default SignPetition;
