import { createFeedController } from '@townbell/common/feeds/feedController.js';
import {
  countNewItems,
  keepNewestPage,
  MAX_FROZEN_ROW_COUNT,
  MAX_LIVE_ROW_COUNT,
} from '@townbell/common/feeds/feedState.js';
import { MAX_BATCH_ROW_COUNT } from '@townbell/common/feeds/feedWindow.js';
import { compareFeedItems } from '@townbell/common/feeds/ordering.js';
import fc from 'fast-check';

/** A controller on an in-memory feed. A page is read when it is requested. */
async function openFeed(initialRowCount) {
  let rowCount = 0;
  const feed = { rows: [], state: undefined, requestCount: 0 };

  async function fetchPage({ cursor, limit }) {
    feed.requestCount += 1;
    const [shownAt, id] = cursor ? JSON.parse(atob(cursor)) : [];
    const rows = feed.rows.filter(
      row => !cursor || compareFeedItems(row, { shownAt, id }) > 0,
    );
    return {
      items: rows.slice(0, limit),
      nextCursor: rows.length > limit ? 'more' : null,
    };
  }

  const controller = createFeedController({
    fetchPage,
    getState: () => feed.state,
    setState: state => Object.assign(feed, { state }),
  });

  Object.assign(feed, controller, {
    async reloadFeed() {
      feed.state = await controller.fetchFreshState();
    },
    addRows(count) {
      const rows = Array.from({ length: count }, () => {
        rowCount += 1;
        return {
          id: String(rowCount),
          shownAt: new Date(rowCount).toISOString(),
        };
      }).reverse();
      feed.rows = [...rows, ...feed.rows];
      const skippedCount = Math.max(0, count - MAX_BATCH_ROW_COUNT);
      controller.receiveChange({
        batch: {
          items: rows.slice(0, MAX_BATCH_ROW_COUNT),
          isTruncated: skippedCount > 0,
          skippedCount,
        },
      });
    },
    removeRow(index) {
      const removals = feed.rows
        .splice(index, 1)
        .map(({ id }) => ({ match: { id } }));
      controller.receiveChange({ removals });
    },
    async loadAllPages() {
      while (feed.state.hasMore) {
        await controller.loadNextPage();
      }
    },
  });
  feed.addRows(initialRowCount);
  await feed.reloadFeed();
  return feed;
}

test('any mix of pages, reloads, scrolling and changes leaves no gap or duplicate', () => {
  const changeArbitrary = fc.tuple(
    fc.constantFrom('addRows', 'removeRow'),
    fc.nat(45),
  );
  const stepArbitrary = fc.record({
    request: fc.constantFrom('loadNextPage', 'loadNextPage', 'reloadFeed'),
    changesInFlight: fc.array(changeArbitrary, { maxLength: 4 }),
    isScrolled: fc.boolean(),
  });

  return fc.assert(
    fc.asyncProperty(
      fc.nat(80),
      fc.array(stepArbitrary),
      async (rowCount, steps) => {
        const feed = await openFeed(rowCount);
        for (const { request, changesInFlight, isScrolled } of steps) {
          const response = feed[request]();
          changesInFlight.forEach(([name, argument]) => feed[name](argument));
          feed.setScrolled(isScrolled);
          await response;

          const { items } = feed.state;
          const startIndex = feed.state.pending
            ? feed.rows.findIndex(row => row.id === items[0].id)
            : 0;
          expect(items).toEqual(
            feed.rows.slice(startIndex, startIndex + items.length),
          );
        }
        feed.setScrolled(false);
        await feed.loadAllPages();
        expect(feed.state.items).toEqual(feed.rows);
      },
    ),
    { numRuns: 500 },
  );
});

test('a live list holds a bounded number of rows', async () => {
  const feed = await openFeed(0);

  for (let frameIndex = 0; frameIndex < 50; frameIndex += 1) {
    feed.addRows(10);
  }

  expect(feed.state.items).toEqual(feed.rows.slice(0, MAX_LIVE_ROW_COUNT));
});

test('a page that a surge frame overtakes is not requested again', async () => {
  const feed = await openFeed(100);
  feed.requestCount = 0;

  const response = feed.loadNextPage();
  feed.addRows(250);
  await response;

  expect(feed.requestCount).toBe(1);
});

describe('once scrolled', () => {
  let feed;

  beforeEach(async () => {
    feed = await openFeed(1100);
    feed.setScrolled(true);
  });

  test('new rows leave the list unchanged', () => {
    const { items } = feed.state;

    feed.addRows(500);

    expect(feed.state.items).toEqual(items);
  });

  test('every new row is counted, including those that frames skipped', () => {
    [3, 500, 250, 1].forEach(count => feed.addRows(count));

    expect(countNewItems(feed.state)).toBe(754);
  });

  test('a new row that is removed is no longer counted', () => {
    feed.addRows(3);
    feed.removeRow(0);

    expect(countNewItems(feed.state)).toBe(2);
  });

  test('a reload that does not reach the seen rows makes the count a minimum', async () => {
    feed.addRows(50);

    await feed.reloadFeed();

    expect(countNewItems(feed.state)).toBe(50);
    expect(feed.state.pending.isCountExact).toBe(false);
  });

  test('endless paging holds a bounded number of rows', async () => {
    await feed.loadAllPages();

    expect(feed.state.items).toEqual(feed.rows.slice(-MAX_FROZEN_ROW_COUNT));
  });

  test('the page to cache is the newest one', () => {
    feed.addRows(5);

    expect(keepNewestPage(feed.state).items).toEqual(feed.rows.slice(0, 20));
  });
});
