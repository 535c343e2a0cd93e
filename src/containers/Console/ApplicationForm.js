import { useWatch } from 'react-hook-form';

import ChipsField from '../../components/forms/ChipsField';
import FormError from '../../components/forms/FormError';
import OfficialField from '../../components/forms/OfficialField';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {
  useCreateApplication,
  useOwnPublisher,
  useSelectedPublisherId,
} from '../../store/ownPublishers';
import { useUser } from '../../store/session';
import { PUBLISHER_TYPE_LABELS } from '../../utils/labels';
import { closeScreenIfFocused } from '../../utils/navigation';
import { applicationFormSchema } from './formSchemas';
import ProfileFields from './ProfileFields';

const TYPE_OPTIONS = Object.entries(PUBLISHER_TYPE_LABELS).map(
  ([value, label]) => ({ value, label }),
);

const EMPTY_APPLICATION = {
  type: 'organization',
  officialId: null,
  name: '',
  bio: '',
  website: '',
  domains: [],
};

function getDefaultValues({ type, officialId, name, bio, website, domains }) {
  return { type, officialId, name, bio, website, domains: domains.join('\n') };
}

const ApplicationForm = ({ navigation, route }) => {
  const user = useUser();
  const previousApplication = useOwnPublisher(route.params?.previousId);
  const [, setSelectedId] = useSelectedPublisherId();
  const createMutation = useCreateApplication();
  const form = useSchemaForm({
    schema: applicationFormSchema,
    defaultValues: getDefaultValues(previousApplication ?? EMPTY_APPLICATION),
    async onSubmit(application) {
      const { id } = await createMutation.mutateAsync(application);
      setSelectedId(id);
      closeScreenIfFocused(navigation);
    },
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  useDiscardGuard(form);

  const footer = (
    <>
      <FormError summarizesFields control={control} />
      <SubmitButton form={form}>Send application</SubmitButton>
    </>
  );

  return (
    <Screen title="Apply to publish" footer={footer}>
      <ScrollContent>
        <ChipsField
          control={control}
          name="type"
          label="Who do you publish for?"
          options={TYPE_OPTIONS}
        />
        {type === 'official' && (
          <OfficialField control={control} name="officialId" label="Official" />
        )}
        <TextField
          control={control}
          name="name"
          label="Name"
          hint="As followers will see it. It can't change once verified."
          autoCapitalize="words"
        />
        <ProfileFields control={control} />
        <Notice
          message={`The admin who reviews this sees your address, ${user.email}. One at your own domain is easiest to verify.`}
        />
      </ScrollContent>
    </Screen>
  );
};

export default ApplicationForm;
