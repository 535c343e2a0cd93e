import BackgroundFetch from 'react-native-background-fetch';

import { registerBackgroundFetch } from '../../../../src/device/backgroundFetch';

// The library publishes no mock.
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

async function registerTask(task) {
  await registerBackgroundFetch(task);
  const [options, onFetch, onTimeout] = BackgroundFetch.configure.mock.calls[0];
  const [onHeadlessEvent] = BackgroundFetch.registerHeadlessTask.mock.calls[0];
  return { options, onFetch, onTimeout, onHeadlessEvent };
}

beforeEach(() => jest.clearAllMocks());

test('fetching continues after Android closes the app or restarts', async () => {
  const { options } = await registerTask(jest.fn());

  expect(options).toMatchObject({
    enableHeadless: true,
    stopOnTerminate: false,
    startOnBoot: true,
  });
});

test('a headless fetch finishes only after its task', async () => {
  const { onHeadlessEvent } = await registerTask(async () => {});

  const completion = onHeadlessEvent({ taskId: 'task-1', timeout: false });
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  await completion;

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('a fetch finishes when its task fails', async () => {
  const { onFetch } = await registerTask(() =>
    Promise.reject(new Error('Network Error')),
  );

  await expect(onFetch('task-1')).rejects.toThrow('Network Error');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('a timeout finishes without running the task again', async () => {
  const task = jest.fn();
  const { onTimeout, onHeadlessEvent } = await registerTask(task);

  onTimeout('task-1');
  await onHeadlessEvent({ taskId: 'task-2', timeout: true });

  expect(BackgroundFetch.finish.mock.calls).toEqual([['task-1'], ['task-2']]);
  expect(task).not.toHaveBeenCalled();
});

test('the app still starts when iOS has background refresh off', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  BackgroundFetch.configure.mockRejectedValueOnce(new Error('denied'));

  await expect(registerBackgroundFetch(jest.fn())).resolves.toBeUndefined();
});
