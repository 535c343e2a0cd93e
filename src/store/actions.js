// Every query that holds Actions has a key that starts with 'actions'. Its data
// is one Action, `{ items }` or `{ pages: [{ items }] }`.

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';
import { useAtomValue } from 'jotai';
import { useEffect, useRef } from 'react';

import { fetchAction } from '../api/actions';
import { CACHED } from './cache';
import { restartQueries } from './queryRestart';
import { confirmedActionIdsAtom, useSubscription } from './subscriptions';

const ACTIONS_KEY = ['actions'];

function getDetailKey(actionId) {
  return [...ACTIONS_KEY, 'detail', actionId];
}

function listActions(data) {
  return data.pages?.flatMap(listActions) ?? data.items ?? [data];
}

/** Applies `mapAction` to each Action in `data`; a null result removes it. */
function mapActions(data, mapAction) {
  if (data.pages) {
    return {
      ...data,
      pages: data.pages.map(page => mapActions(page, mapAction)),
    };
  }
  return data.items
    ? { ...data, items: data.items.map(mapAction).filter(Boolean) }
    : mapAction(data);
}

/** Lists `{ queryKey, updatedAt, action }` for each cached copy, newest first. */
function findCachedCopies(queryClient, actionId) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: ACTIONS_KEY })
    .map(({ queryKey, state: { data, dataUpdatedAt } }) => ({
      queryKey,
      updatedAt: dataUpdatedAt,
      action: data && listActions(data).find(({ id }) => id === actionId),
    }))
    .filter(copy => copy.action)
    .sort((left, right) => right.updatedAt - left.updatedAt);
}

export function findCachedAction(queryClient, actionId) {
  return findCachedCopies(queryClient, actionId)[0]?.action;
}

/** Tells whether the server has answered "not found" for an action that was opened. */
export function isActionRemoved(queryClient, actionId) {
  return queryClient.getQueryData(getDetailKey(actionId)) === null;
}

/** Replaces every cached copy of an action with `updateAction(copy)`, or removes it on null. */
export function updateCachedAction(queryClient, actionId, updateAction) {
  const mapAction = action =>
    action.id === actionId ? updateAction(action) : action;
  findCachedCopies(queryClient, actionId).forEach(({ queryKey, updatedAt }) =>
    queryClient.setQueryData(queryKey, data => mapActions(data, mapAction), {
      updatedAt,
    }),
  );
}

async function loadAction(queryClient, actionId, signal) {
  try {
    const action = await fetchAction(actionId);
    // A cancelled request can be older than what the cache now holds.
    if (!signal.aborted) {
      updateCachedAction(queryClient, actionId, () => action);
    }
    return action;
  } catch (error) {
    if (error.code === 'not_found') {
      updateCachedAction(queryClient, actionId, () => null);
    }
    throw error;
  }
}

function getDetailQuery(queryClient, actionId) {
  return {
    queryKey: getDetailKey(actionId),
    queryFn: ({ signal }) => loadAction(queryClient, actionId, signal),
    ...CACHED,
  };
}

/** Call after a write: reloads the action, and any list whose request predates the write. */
export function refreshAction(queryClient, actionId) {
  queryClient.refetchQueries({
    queryKey: ACTIONS_KEY,
    fetchStatus: 'fetching',
  });
  queryClient.invalidateQueries(
    { queryKey: getDetailKey(actionId) },
    { cancelRefetch: false },
  );
}

/** Reloads the action once its live events start, since a change before that sends none. */
function useActionSubscription(actionId) {
  const queryClient = useQueryClient();
  const isConfirmed = useAtomValue(confirmedActionIdsAtom).includes(actionId);
  const wasConfirmedRef = useRef(isConfirmed);
  useSubscription({ actionId });

  useEffect(() => {
    if (isConfirmed && !wasConfirmedRef.current) {
      restartQueries(queryClient, getDetailKey(actionId));
    }
    wasConfirmedRef.current = isConfirmed;
  }, [isConfirmed, queryClient, actionId]);
}

/** Queries one Action, starting from any cached card so that it opens offline. */
export function useAction(actionId) {
  const queryClient = useQueryClient();
  useActionSubscription(actionId);
  const findNewestCopy = () => findCachedCopies(queryClient, actionId)[0];
  return useQuery({
    ...getDetailQuery(queryClient, actionId),
    initialData: () => findNewestCopy()?.action,
    initialDataUpdatedAt: () => findNewestCopy()?.updatedAt,
  });
}

export function startActionListener({ queryClient, realtime }) {
  async function applyChange({ actionId, state }) {
    if (findCachedCopies(queryClient, actionId).length === 0) {
      return;
    }
    const detailQuery = getDetailQuery(queryClient, actionId);
    await queryClient.cancelQueries({ queryKey: detailQuery.queryKey });
    if (state === 'closed') {
      updateCachedAction(queryClient, actionId, action => ({
        ...action,
        state,
      }));
    } else {
      queryClient.prefetchQuery(detailQuery);
    }
  }

  return [realtime.on(SERVER_EVENTS.actionChanged, applyChange)];
}
