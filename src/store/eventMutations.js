import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  cancelEvent,
  createEvent,
  deleteEvent,
  duplicateEvent,
  patchEvent,
  publishEvent,
  putRsvp,
} from '../api/events';
import { invalidateEventLists, invalidateEvents, setEventData } from './events';
import { useToast } from './toast';

const REQUESTS_BY_OPERATION = {
  cancel: cancelEvent,
  delete: deleteEvent,
  duplicate: duplicateEvent,
  publish: publishEvent,
};

/** `event` is the server's response, which is empty after a deletion. */
function applyEditorChange(queryClient, event) {
  if (event) {
    setEventData(queryClient, event);
  }
  invalidateEventLists(queryClient);
}

export function useSaveRsvp(eventId) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: status => putRsvp(eventId, status),
    onError: error => showToast({ message: error.message }),
    onSettled: () => invalidateEvents(queryClient),
  });
}

/** Saves content to `eventId`, or as a new draft of `publisherId` without one. */
export function useSaveEvent({ eventId, publisherId }) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: content =>
      eventId
        ? patchEvent(eventId, content)
        : createEvent(publisherId, content),
    onSuccess: event => applyEditorChange(queryClient, event),
  });
}

/** The mutation's variable is "cancel", "delete", "duplicate" or "publish". */
export function useRunEventOperation(eventId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: operation => REQUESTS_BY_OPERATION[operation](eventId),
    onSuccess: event => applyEditorChange(queryClient, event),
    onError: () => {
      invalidateEvents(queryClient);
    },
  });
}
