import { randomUUID } from 'node:crypto';

import { patchMe } from '../../../src/api/me';
import {
  completionQueueAtom,
  enqueueCompletion,
} from '../../../src/store/completionQueue';
import { changeVisibility } from '../../../src/store/completions';
import { signOut, userAtom } from '../../../src/store/session';
import { toastAtom } from '../../../src/store/toast';
import { MAX_RETRY_DELAY_MS } from '../../../src/utils/backoff';
import { createRefusal } from '../../support/standIns/memoryApi';
import { setUpTestPhone } from './support/testPhone';

const ACTION_ID = randomUUID();
const ROUTE = `POST /v1/actions/${ACTION_ID}/completions`;
const FEED_KEY = ['actions', 'publisher', 'any'];

jest.useFakeTimers();
const phone = setUpTestPhone();
let storedCompletions;

function storeCompletion({ body, user }) {
  if (!storedCompletions.has(body.id)) {
    const completion = { ...body, actionId: ACTION_ID, email: user.email };
    storedCompletions.set(body.id, completion);
    phone.api.handlers[`PATCH /v1/completions/${body.id}`] = request =>
      Object.assign(completion, request.body);
  }
  return storedCompletions.get(body.id);
}

function loseNextResponse() {
  phone.api.handlers[ROUTE] = request => {
    phone.api.handlers[ROUTE] = storeCompletion;
    storeCompletion(request);
    throw new Error('timeout of 15000ms exceeded');
  };
}

function enqueueCall() {
  const id = randomUUID();
  enqueueCompletion(phone.runtime.store, {
    id,
    actionId: ACTION_ID,
    actionTitle: 'Keep the lead pipe fund',
    method: 'call',
    officialId: randomUUID(),
    officialName: 'Sen. Dana Okafor',
    outcome: 'voicemail',
    visibility: 'friends',
    occurredAt: new Date(),
  });
  return id;
}

async function addName() {
  phone.runtime.store.set(
    userAtom,
    await patchMe({ displayName: 'Sam Rivera' }),
  );
}

async function signInWithName(email) {
  await phone.signIn(email);
  await addName();
}

const flushRequests = () => jest.advanceTimersByTimeAsync(0);
const advancePastRetry = () =>
  jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
const readQueue = () => phone.runtime.store.get(completionQueueAtom);
const listSentIds = () =>
  phone.api.requests
    .filter(({ route }) => route === ROUTE)
    .map(({ body }) => body.id);

beforeEach(async () => {
  storedCompletions = new Map();
  phone.api.handlers[ROUTE] = storeCompletion;
  await signInWithName('sam@example.test');
  await flushRequests();
});

test('a confirmed entry moves from the queue to the cached card', async () => {
  const { queryClient } = phone.runtime;
  queryClient.setQueryData(FEED_KEY, {
    pages: [{ items: [{ id: ACTION_ID, myCompletions: [] }] }],
  });

  const id = enqueueCall();
  await flushRequests();

  expect(readQueue()).toEqual([]);
  expect(
    queryClient.getQueryData(FEED_KEY).pages[0].items[0].myCompletions,
  ).toMatchObject([{ id }]);
});

test('entries wait offline, then go once each and in order', async () => {
  phone.device.simulateNetwork(false);
  const ids = [enqueueCall(), enqueueCall(), enqueueCall()];
  await advancePastRetry();
  expect(listSentIds()).toEqual([]);

  phone.device.simulateNetwork(true);
  await flushRequests();

  expect(listSentIds()).toEqual(ids);
});

test('an entry waits until its user has a name', async () => {
  signOut(phone.runtime.store);
  await phone.signIn('ana@example.test');
  const id = enqueueCall();
  await advancePastRetry();
  expect(listSentIds()).toEqual([]);

  await addName();
  await flushRequests();

  expect(listSentIds()).toEqual([id]);
});

test('an entry is sent after a restart', async () => {
  phone.device.simulateNetwork(false);
  const id = enqueueCall();

  phone.restart();
  await flushRequests();

  expect(listSentIds()).toEqual([id]);
});

test('an entry outlasts a refusing server', async () => {
  phone.api.isRefusing = true;
  const id = enqueueCall();
  await advancePastRetry();

  phone.api.isRefusing = false;
  await advancePastRetry();

  expect([...storedCompletions.keys()]).toEqual([id]);
});

test('a timeout is retried with the same id', async () => {
  loseNextResponse();

  const id = enqueueCall();
  await advancePastRetry();

  expect(listSentIds()).toEqual([id, id]);
  expect(readQueue()).toEqual([]);
});

describe('after a 401', () => {
  beforeEach(async () => {
    phone.api.usersByToken.clear();
    enqueueCall();
    await flushRequests();
    expect(phone.runtime.store.get(userAtom)).toBeNull();
  });

  test('the same user sends the entry', async () => {
    await signInWithName('sam@example.test');
    await flushRequests();

    expect([...storedCompletions.values()]).toMatchObject([
      { email: 'sam@example.test' },
    ]);
  });

  test('another user neither sees nor sends it', async () => {
    await signInWithName('ana@example.test');
    await advancePastRetry();

    expect(readQueue()).toEqual([]);
    expect(storedCompletions.size).toBe(0);
  });
});

describe('a final refusal', () => {
  beforeEach(async () => {
    phone.api.handlers[ROUTE] = () => {
      throw createRefusal(409, 'action_closed', 'This action has closed.');
    };
    enqueueCall();
    await flushRequests();
  });

  test('is kept and shown with its reason', () => {
    expect(readQueue()).toMatchObject([{ refusal: 'This action has closed.' }]);
    expect(phone.runtime.store.get(toastAtom).message).toBe(
      "Your call to Sen. Dana Okafor wasn't recorded. This action has closed.",
    );
  });

  test('is not retried', async () => {
    phone.restart();
    await advancePastRetry();

    expect(listSentIds()).toHaveLength(1);
  });

  test('does not block later entries', async () => {
    phone.api.handlers[ROUTE] = storeCompletion;

    const id = enqueueCall();
    await flushRequests();

    expect([...storedCompletions.keys()]).toEqual([id]);
  });
});

test('narrowing after a lost response reaches the server', async () => {
  loseNextResponse();
  const id = enqueueCall();
  await flushRequests();

  await changeVisibility(phone.runtime, [id], 'private');
  await advancePastRetry();

  expect(storedCompletions.get(id).visibility).toBe('private');
});

test('narrowing during the request reaches the server', async () => {
  const id = enqueueCall();

  await changeVisibility(phone.runtime, [id], 'private');
  await flushRequests();

  expect(storedCompletions.get(id).visibility).toBe('private');
});

test('sign-out erases the queue', async () => {
  phone.device.simulateNetwork(false);
  enqueueCall();

  signOut(phone.runtime.store);
  await signInWithName('sam@example.test');

  expect(readQueue()).toEqual([]);
});
