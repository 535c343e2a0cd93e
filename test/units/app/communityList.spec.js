// Renders LegendList's native build; the browser tests get its separate web build.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SECOND_MS } from '@townbell/common/constants.js';
import { MAX_BATCH_ROW_COUNT } from '@townbell/common/feeds/feedWindow.js';
import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';
import { ScrollView } from 'react-native';

import App from '../../../src/App';
import { setUpTestPhone } from './support/testPhone';

const EMAIL = 'sam@example.test';
const VIEWPORT = { x: 0, y: 0, width: 390, height: 700 };
const FRAME_INTERVAL_MS = 250;

const phone = setUpTestPhone();
let rows;

jest.useFakeTimers();

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function receiveFrame(eventName, payload) {
  act(() => phone.realtime.receive(eventName, payload));
  await advanceTime(FRAME_INTERVAL_MS);
}

function createRows(count) {
  for (let index = 0; index < count; index += 1) {
    const id = String(rows.length + 1);
    rows.unshift({
      id,
      userId: id,
      shownAt: new Date(rows.length).toISOString(),
      displayName: `Signer ${id}`,
      methodCounts: { petition: 1 },
    });
  }
}

function receiveNewRows(count) {
  createRows(count);
  const items = rows.slice(0, Math.min(count, MAX_BATCH_ROW_COUNT));
  const skippedCount = count - items.length;
  return receiveFrame(SERVER_EVENTS.activityNew, {
    community: {
      items,
      counters: [],
      isTruncated: skippedCount > 0,
      skippedCount,
    },
  });
}

// Community's list mounts after For You's.
function getScrollView() {
  return screen
    .UNSAFE_getAllByType(ScrollView)
    .findLast(view => view.props.maintainVisibleContentPosition);
}

async function scrollList(y) {
  fireEvent.scroll(getScrollView(), {
    nativeEvent: { contentOffset: { x: 0, y }, layoutMeasurement: VIEWPORT },
  });
  await advanceTime(FRAME_INTERVAL_MS);
}

function hasEntrance(displayName) {
  let element = screen.getByText(displayName);
  while (element && !element.props.entering) {
    element = element.parent;
  }
  return element !== null;
}

beforeEach(async () => {
  rows = [];
  createRows(40);
  phone.api.handlers['GET /v1/feeds/community'] = () => ({
    items: rows,
    nextCursor: null,
  });
  phone.api.usersByEmail.set(EMAIL, {
    id: 'sam',
    email: EMAIL,
    role: 'citizen',
    isOnboarded: true,
  });
  await phone.signIn(EMAIL);
  render(<App runtime={phone.runtime} />);
  fireEvent.press(await screen.findByText('Community'));
  await advanceTime(SECOND_MS);
  fireEvent(getScrollView(), 'layout', { nativeEvent: { layout: VIEWPORT } });
  await advanceTime(SECOND_MS);
});

test('at the top, only a new row slides in', async () => {
  await receiveNewRows(1);

  expect(hasEntrance('Signer 41')).toBe(true);
  expect(hasEntrance('Signer 40')).toBe(false);
});

test('a removal during a surge requests no page', async () => {
  await receiveNewRows(250);
  phone.api.requests = [];

  await receiveFrame(SERVER_EVENTS.activityRemove, {
    items: [{ feed: 'community', match: { id: rows.shift().id } }],
    staleFeeds: [],
  });
  await advanceTime(FRAME_INTERVAL_MS);
  await receiveNewRows(250);
  await advanceTime(5 * SECOND_MS);

  expect(phone.api.requests).toEqual([]);
});

describe('once scrolled', () => {
  beforeEach(() => scrollList(100));

  test('new rows wait behind the pill until the list is back at the top', async () => {
    await receiveNewRows(2);
    expect(screen.getByText('2 new')).toBeOnTheScreen();
    expect(screen.queryByText('Signer 42')).toBeNull();

    await scrollList(0);

    expect(screen.getByText('Signer 42')).toBeOnTheScreen();
    expect(screen.queryByText('2 new')).toBeNull();
  });

  test('the pill scrolls to the top', async () => {
    await receiveNewRows(2);

    fireEvent.press(screen.getByText('2 new'));
    await advanceTime(FRAME_INTERVAL_MS);

    expect(getScrollView().instance.scrollTo).toHaveBeenLastCalledWith({
      x: 0,
      y: 0,
      animated: false,
    });
  });

  test('a new ranking does not push the rows down', async () => {
    phone.api.handlers['GET /v1/feeds/most-active'] = () => ({
      items: [
        {
          actionId: 'action',
          title: 'Fund late-night buses',
          completionCount: 1,
          hourlyRise: 1,
        },
      ],
    });

    await receiveFrame(SERVER_EVENTS.actionChanged, { actionId: 'action' });
    expect(screen.queryByText('Most active now')).toBeNull();
    await scrollList(0);

    expect(screen.getByText('Most active now')).toBeOnTheScreen();
  });
});
