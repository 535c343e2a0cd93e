import { formatList } from '@townbell/common/text.js';
import { useState } from 'react';

import FormError from '../../components/forms/FormError';
import SubmitButton from '../../components/forms/SubmitButton';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import Notice from '../../components/Notice';
import PublisherByline from '../../components/PublisherByline';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useOwnPublisher, useUpdatePublisher } from '../../store/ownPublishers';
import { useToast } from '../../store/toast';
import { closeScreenIfFocused } from '../../utils/navigation';
import { profileFormSchema } from './formSchemas';
import ProfileFields from './ProfileFields';

const ProfileForm = ({ navigation, route }) => {
  const showToast = useToast();
  const listedPublisher = useOwnPublisher(route.params.publisherId);
  // Held in state, since the list drops a publisher whose editor is removed.
  const [publisher] = useState(listedPublisher);
  const updateMutation = useUpdatePublisher(publisher.id);
  const form = useSchemaForm({
    schema: profileFormSchema,
    defaultValues: {
      bio: publisher.bio,
      website: publisher.website ?? '',
      domains: (publisher.requestedDomains ?? publisher.domains).join('\n'),
    },
    async onSubmit(profile) {
      const { requestedDomains } = await updateMutation.mutateAsync(profile);
      showToast({
        message: requestedDomains
          ? 'Profile saved. The domains are waiting for an admin.'
          : 'Profile saved',
      });
      closeScreenIfFocused(navigation);
    },
  });
  useDiscardGuard(form);

  const footer = (
    <>
      <FormError control={form.control} />
      <SubmitButton form={form}>Save profile</SubmitButton>
    </>
  );

  return (
    <Screen title="Edit profile" footer={footer}>
      <ScrollContent>
        <PublisherByline publisher={publisher} />
        <ProfileFields control={form.control} />
        {publisher.requestedDomains && (
          <Notice
            tone="urgent"
            icon="clock-outline"
            message={`Your change of domains is waiting for an admin. Approved for now: ${formatList(publisher.domains) || 'none'}.`}
          />
        )}
      </ScrollContent>
    </Screen>
  );
};

export default ProfileForm;
