import { useQueryClient } from '@tanstack/react-query';
import { profileChangesSchema } from '@townbell/common/schemas/profile.js';

import AddressFields from '../../components/address/AddressFields';
import NameField from '../../components/address/NameField';
import SaveProfileButton from '../../components/address/SaveProfileButton';
import { useAddressForm } from '../../components/address/useAddressForm';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SecondaryText from '../../components/SecondaryText';
import { prefetchMyOfficials } from '../../store/officials';
import { useUpdateProfile } from '../../store/session';
import { closeScreenIfFocused } from '../../utils/navigation';

const PromptScreen = ({ title, form, children }) => {
  useDiscardGuard(form);
  return (
    <Screen
      title={title}
      footer={<SaveProfileButton form={form}>Continue</SaveProfileButton>}>
      {children}
    </Screen>
  );
};

const NamePrompt = ({ onSaved }) => {
  const profileMutation = useUpdateProfile();
  const form = useSchemaForm({
    schema: profileChangesSchema,
    defaultValues: { displayName: '' },
    async onSubmit(changes) {
      await profileMutation.mutateAsync(changes);
      onSaved();
    },
  });
  return (
    <PromptScreen title="Add your name" form={form}>
      <ScrollContent>
        <SecondaryText variant="bodyLarge">
          We ask just once. Then you'll pick up where you left off.
        </SecondaryText>
        <NameField
          control={form.control}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
        />
      </ScrollContent>
    </PromptScreen>
  );
};

const AddressPrompt = ({ onSaved }) => {
  const queryClient = useQueryClient();
  const form = useAddressForm({
    isZipRequired: true,
    async onSaved() {
      // The action that is waiting needs the officials as soon as it resumes.
      await prefetchMyOfficials(queryClient);
      onSaved();
    },
  });
  return (
    <PromptScreen title="Add your name and ZIP" form={form}>
      <AddressFields
        form={form}
        introduction="Offices listen to their own constituents. We ask just once, then you'll pick up where you left off."
      />
    </PromptScreen>
  );
};

/** Opened by useProfilePrompt, which resumes when this screen closes. */
const ProfilePrompt = ({ navigation, route }) => {
  const Prompt = route.params.needsZip ? AddressPrompt : NamePrompt;
  return <Prompt onSaved={() => closeScreenIfFocused(navigation)} />;
};

export default ProfilePrompt;
