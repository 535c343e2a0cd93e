import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import axe from 'axe-core';

import { expect, test } from './support/seededPhone.js';
import { runTour, TOURS } from './tour/index.js';

const SOURCE_DIRECTORY = join(import.meta.dirname, '../../src');
const FAILING_IMPACTS = ['serious', 'critical'];

// The route files import React Native, so Node reads them as text.
function listScreenNames() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(path => path === 'Tabs.js' || path.endsWith('screens.js'))
    .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .flatMap(source => [...source.matchAll(/name: '(\w+)'/g)])
    .map(([, name]) => name);
}

async function listSeriousViolations(page) {
  const { violations } = await page.evaluate(() =>
    // #system holds the preview's dialer and notification shade, not the app.
    window.axe.run({ exclude: '#system' }, { resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

test('the tours include every screen', () => {
  const screenNames = listScreenNames();
  const touredNames = TOURS.flatMap(tour => tour.views).map(
    view => view.screen,
  );

  expect(new Set(touredNames)).toEqual(new Set(['Welcome', ...screenNames]));
});

for (const tour of TOURS) {
  test(`axe finds nothing serious in ${tour.name}`, async ({
    openSeededPhone,
  }) => {
    const page = await openSeededPhone(tour.role, { reducedMotion: 'reduce' });
    await page.addScriptTag({ content: axe.source });
    // Otherwise axe measures contrast while colors are still changing.
    await page.addStyleTag({ content: '* { transition: none !important }' });

    await runTour(page, tour, async viewName => {
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        expect
          .soft(
            await listSeriousViolations(page),
            `${viewName}, ${colorScheme}`,
          )
          .toEqual([]);
      }
    });
  });
}
