import { act, renderHook } from '@testing-library/react-native';
import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';
import { Provider } from 'jotai';

import { CACHED } from '../../../src/store/cache';
import { useActionCounters } from '../../../src/store/counters';
import {
  FEED_QUERY_KEYS,
  feedControllersAtom,
} from '../../../src/store/feedSync';
import { describeActivity } from '../../../src/utils/activityText';
import { setUpTestPhone } from './support/testPhone';

const ACTION = {
  id: 'action',
  completionCount: 5,
  signerCount: 0,
  counterVersion: 5,
};

const phone = setUpTestPhone();

jest.useFakeTimers();
beforeEach(() => phone.signIn());

function renderCounters() {
  const wrapper = ({ children }) => (
    <Provider store={phone.runtime.store}>{children}</Provider>
  );
  return renderHook(() => useActionCounters(ACTION), { wrapper });
}

function receiveCount(completionCount) {
  const counters = {
    actionId: ACTION.id,
    completionCount,
    signerCount: 0,
    counterVersion: completionCount,
  };
  act(() => {
    phone.realtime.receive(SERVER_EVENTS.countersUpdate, { items: [counters] });
  });
}

test('a late counter update does not move the number back', () => {
  const { result } = renderCounters();

  receiveCount(9);
  receiveCount(7);

  expect(result.current.completionCount).toBe(9);
});

test('subscriptions are sent again after a reconnect', () => {
  renderCounters();
  phone.realtime.disconnect();
  phone.realtime.sentEvents = [];

  phone.realtime.connect();

  expect(phone.realtime.sentEvents).toContainEqual({
    name: 'subscriptions:update',
    payload: { feeds: [], actionIds: [ACTION.id] },
  });
});

test('a removal reaches the stored page of a feed that is not on screen', async () => {
  const queryKey = FEED_QUERY_KEYS.community;
  const rows = [
    { id: 'narrowed', shownAt: '2027-01-02T00:00:00.000Z' },
    { id: 'public', shownAt: '2027-01-01T00:00:00.000Z' },
  ];
  phone.api.handlers['GET /v1/feeds/community'] = () => ({
    items: rows,
    nextCursor: null,
  });
  const { community } = phone.runtime.store.get(feedControllersAtom);
  await phone.runtime.queryClient.fetchQuery({
    ...CACHED,
    queryKey,
    queryFn: community.fetchFreshState,
  });

  phone.realtime.receive(SERVER_EVENTS.activityRemove, {
    items: [{ feed: 'community', match: { id: 'narrowed' } }],
    staleFeeds: [],
  });
  await jest.runOnlyPendingTimersAsync();
  phone.restart();

  expect(phone.runtime.queryClient.getQueryData(queryKey).items).toEqual([
    rows[1],
  ]);
});

test.each([
  [{ methodCounts: { call: 3 } }, 'made 3 calls'],
  [
    { methodCounts: { petition: 1, fax: 2, email: 1 } },
    'sent an email, sent 2 faxes and signed',
  ],
  [{ type: 'rsvp', rsvpStatus: 'going' }, 'is going to'],
])('%j reads as "%s"', (activity, expectedText) => {
  expect(describeActivity(activity)).toBe(expectedText);
});
