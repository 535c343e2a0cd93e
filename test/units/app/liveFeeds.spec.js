import { act, renderHook } from '@testing-library/react-native';
import { SECOND_MS } from '@townbell/common/constants.js';
import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';
import { Provider } from 'jotai';

import { useActionCounters } from '../../../src/store/counters';
import {
  FEED_QUERY_KEYS,
  feedControllersAtom,
  getFeedQuery,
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

test('the counters of a row batch move the number', () => {
  const { result } = renderCounters();
  const counters = [
    { actionId: ACTION.id, completionCount: 9, counterVersion: 9 },
  ];

  act(() => {
    phone.realtime.receive(SERVER_EVENTS.activityNew, {
      community: { items: [], counters },
    });
  });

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

describe('a hidden row leaves the stored page of an unopened feed', () => {
  const queryKey = FEED_QUERY_KEYS.community;
  const hiddenRow = { id: 'hidden', shownAt: '2027-01-02T00:00:00.000Z' };
  const publicRow = { id: 'public', shownAt: '2027-01-01T00:00:00.000Z' };

  function serveRows(items) {
    phone.api.handlers['GET /v1/feeds/community'] = () => ({
      items,
      nextCursor: null,
    });
  }

  async function readStoredRows() {
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    phone.restart();
    return phone.runtime.queryClient.getQueryData(queryKey).items;
  }

  beforeEach(async () => {
    serveRows([hiddenRow, publicRow]);
    const { community } = phone.runtime.store.get(feedControllersAtom);
    await phone.runtime.queryClient.fetchQuery(
      getFeedQuery('community', community),
    );
    await readStoredRows();
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    serveRows([publicRow]);
  });

  test('on a removal', async () => {
    phone.realtime.receive(SERVER_EVENTS.activityRemove, {
      items: [{ feed: 'community', match: { id: hiddenRow.id } }],
      staleFeeds: [],
    });

    expect(await readStoredRows()).toEqual([publicRow]);
  });

  test('when the server marks the feed stale', async () => {
    phone.realtime.receive(SERVER_EVENTS.activityRemove, {
      items: [],
      staleFeeds: ['community'],
    });

    expect(await readStoredRows()).toEqual([publicRow]);
  });

  test('after a reconnect', async () => {
    phone.realtime.disconnect();
    phone.realtime.connect();

    expect(await readStoredRows()).toEqual([publicRow]);
  });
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
