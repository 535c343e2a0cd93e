import BackgroundFetch from 'react-native-background-fetch';

const FETCH_OPTIONS = {
  // Minutes; both platforms allow no less.
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  // Android only: keep running after the app is closed or the phone restarts.
  enableHeadless: true,
  stopOnTerminate: false,
  startOnBoot: true,
};

/** Runs `task` whenever the system wakes the app. Call it from the entry point. */
export async function registerBackgroundFetch(task) {
  // The system stops waking an app that leaves a task unfinished.
  const finishTask = taskId => BackgroundFetch.finish(taskId);
  const runTask = taskId => task().finally(() => finishTask(taskId));

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  try {
    await BackgroundFetch.configure(FETCH_OPTIONS, runTask, finishTask);
  } catch (error) {
    // iOS rejects when Background App Refresh is off.
    console.warn('BackgroundFetch.configure failed', error);
  }
}
