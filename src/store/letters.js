import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import { fetchLetter, postLetters, retryLetter } from '../api/letters';
import { cacheCompletions } from './completionCache';
import { restartQueries } from './queryRestart';

function reloadLetterStatuses(queryClient, actionId) {
  const queryKeys = [['history'], ['letters'], ['actions', 'detail', actionId]];
  return Promise.all(
    queryKeys.map(queryKey => restartQueries(queryClient, queryKey)),
  );
}

export function startLetterListener({ queryClient, realtime }) {
  return [
    realtime.on(SERVER_EVENTS.letterChanged, ({ actionId }) =>
      reloadLetterStatuses(queryClient, actionId),
    ),
  ];
}

export function useLetter(completionId) {
  return useQuery({
    queryKey: ['letters', completionId],
    queryFn: () => fetchLetter(completionId),
  });
}

function convertToCompletion(letter, visibility) {
  return {
    id: letter.completionId,
    actionId: letter.actionId,
    method: letter.channel,
    officialId: letter.toOfficialId,
    outcome: letter.status,
    visibility,
    occurredAt: letter.createdAt,
  };
}

/** Returns `sendLetters(values)`, which resolves to the queued Letters. */
export function useSendLetters(actionId) {
  const queryClient = useQueryClient();
  const lastRequestRef = useRef(null);

  return async function sendLetters(values) {
    // Unchanged values keep their id, so sending again after a timeout is safe.
    const content = JSON.stringify(values);
    if (lastRequestRef.current?.content !== content) {
      lastRequestRef.current = { content, id: createUuid() };
    }
    const { id } = lastRequestRef.current;
    const { items } = await postLetters(actionId, { ...values, id });
    cacheCompletions(
      queryClient,
      items.map(letter => convertToCompletion(letter, values.visibility)),
    );
    // A letter can be sent before this response arrives.
    reloadLetterStatuses(queryClient, actionId);
    return items;
  };
}

export function useRetryLetter(completionId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => retryLetter(completionId),
    onSuccess: ({ actionId }) => reloadLetterStatuses(queryClient, actionId),
  });
}
