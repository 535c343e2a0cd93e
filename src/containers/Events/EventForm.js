import { useNavigation } from '@react-navigation/native';
import { eventContentSchema } from '@townbell/common/schemas/events.js';
import { useState } from 'react';

import FormError from '../../components/forms/FormError';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useSaveEvent } from '../../store/eventMutations';
import { useUser } from '../../store/session';
import { useToast } from '../../store/toast';
import { pickChangedFields } from '../../utils/changes';
import { popToIfFocused } from '../../utils/navigation';
import { getDefaultTimeZone } from '../../utils/timeZones';
import LocationFields from './LocationFields';
import ScheduleFields from './ScheduleFields';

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

function pickEventChanges(content, event) {
  const changes = pickChangedFields(content, {
    ...event,
    startsAt: event.localStartsAt,
    endsAt: event.localEndsAt,
  });
  // In another time zone, unchanged wall-clock times are new instants.
  return changes.timeZone
    ? { ...changes, startsAt: content.startsAt, endsAt: content.endsAt }
    : changes;
}

/** Edits `event`, or without one a new draft of `publisherId`. */
const EventForm = ({ event, publisherId }) => {
  const navigation = useNavigation();
  const user = useUser();
  const showToast = useToast();
  // `event` can be refetched while the form keeps its first values.
  const [initialEvent] = useState(event);
  const isPublished = event?.status === 'published';
  const { mutateAsync: saveEvent } = useSaveEvent({
    eventId: event?.id,
    publisherId,
  });
  const form = useSchemaForm({
    schema: eventContentSchema,
    defaultValues: buildDefaultValues(event, user),
    onSubmit: async content => {
      const { id } = await saveEvent(
        event ? pickEventChanges(content, initialEvent) : content,
      );
      showToast({ message: event ? 'Changes saved' : 'Draft saved' });
      popToIfFocused(navigation, 'Event', { eventId: id });
    },
  });
  useDiscardGuard(form);
  const { control } = form;

  const footer = (
    <>
      <FormError control={control} summarizesFields />
      <SubmitButton form={form}>
        {isPublished ? 'Save changes' : 'Save and preview'}
      </SubmitButton>
    </>
  );

  return (
    <Screen title={event ? 'Edit event' : 'New event'} footer={footer}>
      <ScrollContent>
        {isPublished && (
          <Notice message="If you change the time or place, everyone who RSVPed is notified." />
        )}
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

export default EventForm;
