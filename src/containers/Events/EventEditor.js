import { useNavigation } from '@react-navigation/native';
import { eventContentSchema } from '@townbell/common/schemas/events.js';

import Button from '../../components/Button';
import FormError from '../../components/forms/FormError';
import TextField from '../../components/forms/TextField';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useEventSaveMutation } from '../../store/eventMutations';
import { useIsOffline } from '../../store/reachability';
import { useUser } from '../../store/session';
import { useToast } from '../../store/toast';
import LocationFields from './LocationFields';
import ScheduleFields from './ScheduleFields';
import { getDefaultTimeZone } from './timeZones';

function buildDefaultValues(event, user) {
  return {
    title: event?.title ?? '',
    startsAt: event?.localStartsAt ?? null,
    endsAt: event?.localEndsAt ?? null,
    timeZone: event?.timeZone ?? getDefaultTimeZone(),
    online: event?.online ?? false,
    venue: event?.venue ?? '',
    state: event?.state ?? user.state,
    capacity: String(event?.capacity ?? ''),
    description: event?.description ?? '',
  };
}

/** Edits `event`, or without one a new draft of `publisherId`. */
const EventEditor = ({ event, publisherId }) => {
  const navigation = useNavigation();
  const user = useUser();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const { mutateAsync: saveEvent } = useEventSaveMutation({
    eventId: event?.id,
    publisherId,
  });
  const form = useSchemaForm({
    schema: eventContentSchema,
    defaultValues: buildDefaultValues(event, user),
    onSubmit: async content => {
      const { id } = await saveEvent(content);
      showToast({ message: event ? 'Changes saved' : 'Draft saved' });
      navigation.popTo('Event', { eventId: id });
    },
  });
  useDiscardGuard(form);
  const { control, formState, submitForm } = form;

  const footer = (
    <>
      <FormError control={control} summarizesFields />
      <Button
        disabled={isOffline}
        isLoading={formState.isSubmitting}
        onPress={submitForm}>
        {event?.status === 'published' ? 'Save changes' : 'Save and preview'}
      </Button>
    </>
  );

  return (
    <Screen title={event ? 'Edit event' : 'New event'} footer={footer}>
      <ScrollContent>
        <TextField control={control} name="title" label="Title" />
        <ScheduleFields form={form} />
        <LocationFields form={form} />
        <TextField
          control={control}
          name="capacity"
          label="Capacity (optional)"
          hint="Once it is full, people join a waitlist."
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="description"
          label="Description (optional)"
          multiline
        />
      </ScrollContent>
    </Screen>
  );
};

export default EventEditor;
