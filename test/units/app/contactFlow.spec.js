import { DAY_MS } from '@townbell/common/constants.js';
import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { completionQueueAtom } from '../../../src/store/completionQueue';
import {
  cancelContact,
  confirmContact,
} from '../../../src/store/contactAnswers';
import {
  launchStatusAtom,
  pendingContactAtom,
  startContact,
} from '../../../src/store/contactFlow';
import { toastAtom } from '../../../src/store/toast';
import { createRefusal } from '../../support/standIns/memoryApi';
import { setUpTestPhone } from './support/testPhone';

const ACTION = {
  id: 'action',
  title: 'Keep the fund',
  script: 'Vote no, {official}.',
  state: 'published',
  deadline: null,
};
const OFFICIALS = [
  {
    id: 'okafor',
    name: 'Dana Okafor',
    lastName: 'Okafor',
    chamber: 'senate',
    phone: '+12025550141',
  },
  {
    id: 'raman',
    name: 'Priya Raman',
    lastName: 'Raman',
    chamber: 'house',
    phone: '+12025550119',
  },
].map(official => ({ ...official, state: 'NY', offices: [] }));

jest.useFakeTimers({ now: new Date('2027-01-08T17:00:00Z') });
const phone = setUpTestPhone();

const readAtom = anyAtom => phone.runtime.store.get(anyAtom);
const answerCall = (outcome, shouldContinue = false) =>
  confirmContact(phone.runtime, { outcome, shouldContinue });

function startCalls(previousCompletions = []) {
  return startContact(phone.runtime, {
    action: ACTION,
    method: 'call',
    officials: OFFICIALS,
    visibility: 'private',
    previousCompletions,
  });
}

function buildPreviousCall(outcome, ageMs = 0) {
  return {
    method: 'call',
    officialId: 'okafor',
    outcome,
    occurredAt: new Date(Date.now() - ageMs),
  };
}

beforeEach(async () => {
  await phone.signIn();
  // Offline, answers stay in the queue where the tests can read them.
  phone.device.simulateNetwork(false);
});

test('each answer is logged for the official who was dialed', async () => {
  await startCalls();

  await answerCall('voicemail', true);
  await answerCall('done', true);

  expect(phone.device.openUrl.mock.calls).toEqual([
    ['tel:+12025550141'],
    ['tel:+12025550119'],
  ]);
  expect(readAtom(completionQueueAtom)).toMatchObject([
    { officialId: 'okafor', outcome: 'voicemail', visibility: 'private' },
    { officialId: 'raman', outcome: 'done', visibility: 'private' },
  ]);
});

test('without shouldContinue the next official is not dialed', async () => {
  await startCalls();

  await answerCall('done');

  expect(phone.device.openUrl).toHaveBeenCalledTimes(1);
});

test('the next official is not dialed once the action is removed', async () => {
  phone.runtime.queryClient.setQueryData(
    ['actions', 'detail', ACTION.id],
    ACTION,
  );
  await startCalls();
  phone.api.handlers[`GET /v1/actions/${ACTION.id}`] = () => {
    throw createRefusal(404, 'not_found');
  };
  phone.realtime.receive(SERVER_EVENTS.actionChanged, {
    actionId: ACTION.id,
    state: 'removed',
  });
  await jest.advanceTimersByTimeAsync(0);

  await answerCall('done', true);

  expect(phone.device.openUrl).toHaveBeenCalledTimes(1);
  expect(readAtom(pendingContactAtom)).toBeNull();
});

test('a double tap does not answer for the next official', async () => {
  await startCalls();

  await Promise.all([answerCall('done', true), answerCall('done', true)]);

  expect(readAtom(completionQueueAtom)).toHaveLength(1);
});

test('cancelling logs nothing and removes the script notification', async () => {
  await startCalls();

  cancelContact(phone.runtime);

  expect(readAtom(completionQueueAtom)).toEqual([]);
  expect(phone.device.notifications.hideCallScript).toHaveBeenCalled();
});

test('an answer given a day later keeps the time of the call', async () => {
  const occurredAt = new Date().toISOString();
  await startCalls();
  jest.setSystemTime(Date.now() + DAY_MS);
  phone.restart();

  await answerCall('done');

  expect(readAtom(completionQueueAtom)).toMatchObject([{ occurredAt }]);
});

test('the question is still asked on a device without a dialer', async () => {
  phone.device.openUrl.mockRejectedValue(new Error('No activity found'));

  await startCalls();

  expect(readAtom(launchStatusAtom)).toBe('failed');
  expect(readAtom(pendingContactAtom)).not.toBeNull();
});

test('a redial with no better outcome is "Already done"', async () => {
  await startCalls([buildPreviousCall('voicemail')]);

  await answerCall('no_answer');

  expect(readAtom(completionQueueAtom)).toEqual([]);
  expect(readAtom(toastAtom).message).toMatch(/^Already done/);
});

test.each([
  ['with a better outcome', 'no_answer', 0],
  ['on the next day', 'done', DAY_MS],
])('a redial %s is logged', async (_, previousOutcome, ageMs) => {
  await startCalls([buildPreviousCall(previousOutcome, ageMs)]);

  await answerCall('voicemail');

  expect(readAtom(completionQueueAtom)).toMatchObject([
    { outcome: 'voicemail' },
  ]);
});
