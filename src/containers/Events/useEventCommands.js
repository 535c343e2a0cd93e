import { useNavigation } from '@react-navigation/native';

import { useConfirmedMutation } from '../../store/confirmedMutation';
import { useRunEventOperation } from '../../store/eventMutations';
import {
  closeScreenIfFocused,
  navigateIfFocused,
} from '../../utils/navigation';

const PUBLISH_QUESTION = {
  title: 'Publish this event?',
  message: 'It will be listed in Events, and anyone can RSVP.',
  confirmLabel: 'Publish',
};

const CANCEL_QUESTION = {
  title: 'Cancel this event?',
  message: "Everyone who RSVPed will be notified. This can't be undone.",
  confirmLabel: 'Cancel event',
  cancelLabel: 'Keep event',
  isDestructive: true,
};

const DELETE_QUESTION = {
  title: 'Delete this draft?',
  message: "This can't be undone.",
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** Returns what an editor can do with an event, and `isPending`. */
export function useEventCommands(eventId) {
  const navigation = useNavigation();
  const mutation = useRunEventOperation(eventId);
  const confirmAndMutate = useConfirmedMutation(mutation);

  const openForm = id =>
    navigateIfFocused(navigation, 'EventEditor', { eventId: id });

  return {
    isPending: mutation.isPending,
    editEvent: () => openForm(eventId),
    publishEvent: () =>
      confirmAndMutate({
        question: PUBLISH_QUESTION,
        variables: 'publish',
        successMessage: 'Event published',
      }),
    cancelEvent: () =>
      confirmAndMutate({
        question: CANCEL_QUESTION,
        variables: 'cancel',
        successMessage: 'Event cancelled',
      }),
    duplicateEvent: () =>
      confirmAndMutate({
        variables: 'duplicate',
        successMessage: 'Copied to a new draft',
        onSuccess: draft => openForm(draft.id),
      }),
    deleteDraft: () =>
      confirmAndMutate({
        question: DELETE_QUESTION,
        variables: 'delete',
        successMessage: 'Draft deleted',
        onSuccess: () => closeScreenIfFocused(navigation),
      }),
  };
}
