import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'jotai';

import { configureApi } from '../api/client';
import { startDeviceStateTracking } from './deviceState';
import { startPermissionTracking } from './notificationPermission';
import { startLaunchPressListener } from './notificationPresses';
import { requestServerCheck } from './reachability';
import { expireSession, tokenAtom } from './session';
import { SESSION_TASKS } from './sessionTasks';
import { storageAtom } from './storage';
import { startTokenRevoker } from './tokenRevocation';

function createQueryClient() {
  // Requests fail at once when offline, and the resync path repeats the queries.
  const options = { networkMode: 'always', retry: false };
  return new QueryClient({
    defaultOptions: {
      queries: { ...options, refetchOnWindowFocus: false },
      mutations: options,
    },
  });
}

function handleRequestError(store, error, token) {
  // A late response for an earlier session says nothing about this one.
  if (!token || token !== store.get(tokenAtom)) {
    return;
  }
  if (error.status === 401) {
    expireSession(store);
  } else if (error.isServerFailure) {
    requestServerCheck(store);
  }
}

function startTasks(runtime, tasks) {
  const stopFunctions = tasks.flatMap(startTask => startTask(runtime));
  return () => stopFunctions.forEach(stopTask => stopTask());
}

function startSessionSupervisor(runtime) {
  let stopSessionTasks;

  function restartSessionTasks() {
    stopSessionTasks?.();
    stopSessionTasks = startTasks(
      runtime,
      runtime.store.get(tokenAtom) ? SESSION_TASKS : [],
    );
  }

  restartSessionTasks();
  return [
    runtime.store.sub(tokenAtom, restartSessionTasks),
    () => stopSessionTasks(),
  ];
}

/** Tasks that run whether or not a user is signed in. */
const APP_TASKS = [
  startDeviceStateTracking,
  startLaunchPressListener,
  startPermissionTracking,
  startSessionSupervisor,
  startTokenRevoker,
];

/**
 * Builds the app's state from the entry point's services. It lives outside
 * React, because background work runs when no screen is mounted.
 */
export function createRuntime({ httpClient, realtime, storage, device }) {
  const store = createStore();
  store.set(storageAtom, storage);
  configureApi({
    httpClient,
    getToken: () => store.get(tokenAtom),
    onError: (error, token) => handleRequestError(store, error, token),
  });

  const runtime = { store, queryClient: createQueryClient(), realtime, device };
  return { ...runtime, stop: startTasks(runtime, APP_TASKS) };
}
