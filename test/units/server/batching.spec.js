import { jest } from '@jest/globals';

import { createBatcher } from '../../../server/platform/batching.js';

let batches;
let loadResult;

function listBatchInputs() {
  return batches.map(batch => batch.inputs);
}

/** Submits each of `inputs` in its own event loop iteration. */
async function submitSeparately(inputs) {
  const results = [];
  for (const input of inputs) {
    results.push(loadResult(input).catch(error => error));
    await jest.advanceTimersByTimeAsync(1);
  }
  return results;
}

beforeEach(() => {
  jest.useFakeTimers();
  batches = [];
  loadResult = createBatcher(
    inputs =>
      new Promise((resolve, reject) => {
        batches.push({ inputs, resolve, reject });
      }),
  );
});

afterEach(() => jest.useRealTimers());

test('simultaneous inputs share a batch and get their own results', async () => {
  const results = Promise.all([loadResult('a'), loadResult('b')]);
  await jest.advanceTimersByTimeAsync(1);

  batches[0].resolve(['A', 'B']);

  expect(await results).toEqual(['A', 'B']);
});

test('inputs that arrive during a batch form the next one', async () => {
  await submitSeparately(['a', 'b', 'c']);

  batches[0].resolve(['A']);
  await jest.advanceTimersByTimeAsync(1);

  expect(listBatchInputs()).toEqual([['a'], ['b', 'c']]);
});

test('a batch that never ends does not block the next one', async () => {
  await submitSeparately(['a', 'b']);

  await jest.runAllTimersAsync();

  expect(listBatchInputs()).toEqual([['a'], ['b']]);
});

test('a failed batch rejects only its own inputs', async () => {
  const error = new Error('Connection terminated');
  const results = await submitSeparately(['a', 'b']);

  batches[0].reject(error);
  await jest.advanceTimersByTimeAsync(1);
  batches[1].resolve(['B']);

  expect(await Promise.all(results)).toEqual([error, 'B']);
});

test('a burst is split into batches of at most 200 inputs', async () => {
  for (let input = 0; input < 450; input += 1) {
    loadResult(input);
  }

  await jest.runAllTimersAsync();

  expect(listBatchInputs().map(inputs => inputs.length)).toEqual([
    200, 200, 50,
  ]);
});
