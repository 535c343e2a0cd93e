import { useNavigation } from '@react-navigation/native';

import { useConfirmation } from '../../store/confirmation';
import { useEventOperationMutation } from '../../store/eventMutations';
import { useToast } from '../../store/toast';

const QUESTIONS = {
  publish: {
    title: 'Publish this event?',
    message: 'It will be listed in Events, and anyone can RSVP.',
    confirmLabel: 'Publish',
  },
  cancel: {
    title: 'Cancel this event?',
    message: "Everyone who RSVPed will be notified. This can't be undone.",
    confirmLabel: 'Cancel event',
    cancelLabel: 'Keep event',
    isDestructive: true,
  },
  delete: {
    title: 'Delete this draft?',
    message: "This can't be undone.",
    confirmLabel: 'Delete',
    isDestructive: true,
  },
};

const RESULT_MESSAGES = {
  publish: 'Event published',
  cancel: 'Event cancelled',
  delete: 'Draft deleted',
  duplicate: 'Copied to a new draft',
};

/** Returns what an editor can do with an event, and `isPending`. */
export function useEditorActions(eventId) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { mutate, isPending } = useEventOperationMutation(eventId);

  const openForm = id => navigation.navigate('EventForm', { eventId: id });

  const runOperation = async (operation, onSuccess) => {
    const question = QUESTIONS[operation];
    if (question && !(await requestConfirmation(question))) {
      return;
    }
    mutate(operation, {
      onSuccess: result => {
        showToast({ message: RESULT_MESSAGES[operation] });
        onSuccess?.(result);
      },
    });
  };

  return {
    isPending,
    editEvent: () => openForm(eventId),
    publishEvent: () => runOperation('publish'),
    cancelEvent: () => runOperation('cancel'),
    duplicateEvent: () => runOperation('duplicate', copy => openForm(copy.id)),
    deleteDraft: () => runOperation('delete', () => navigation.goBack()),
  };
}
