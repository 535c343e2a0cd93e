import { findText } from '../support/phone.js';
import { expect, test } from '../support/test.js';
import { CITIZEN_TOURS } from './citizenTours.js';
import { CONTACT_TOURS } from './contactTours.js';
import { NEWCOMER_TOURS } from './newcomerTours.js';
import { STAFF_TOURS } from './staffTours.js';

/**
 * A tour opens its `views` in order, on the dev seed, signed in as `role`. A view has:
 * - screen: the route's name
 * - variant: the sheet, picker or state, if any
 * - steps: how to reach it from the previous view
 * - expectedText: text that shows it has loaded
 */
export const TOURS = [
  ...NEWCOMER_TOURS,
  ...CONTACT_TOURS,
  ...CITIZEN_TOURS,
  ...STAFF_TOURS,
];

/** Opens each view of `tour`, and awaits `inspectView(viewName)` there. */
export async function runTour(page, tour, inspectView) {
  for (const { screen, variant, steps, expectedText } of tour.views) {
    const viewName = variant ? `${screen} (${variant})` : screen;
    await test.step(viewName, async () => {
      for (const runStep of steps) {
        await runStep(page);
      }
      await expect(findText(page, expectedText).first()).toBeVisible();
      await expect(
        page.getByRole('progressbar', { name: 'Loading' }),
      ).toHaveCount(0);
      await inspectView(viewName);
    });
  }
}
