import { fillField, openTab, pressButton } from '../support/phone.js';

// Each function returns a step of a tour: a function of the page.

export function pressButtons(...buttonNames) {
  return async page => {
    for (const name of buttonNames) {
      await pressButton(page, name);
    }
  };
}

/** Presses the first of several buttons that match `name`, as in a list. */
export function pressFirstButton(name) {
  return page => page.getByRole('button', { name }).first().click();
}

export function selectTab(name) {
  return page => openTab(page, name);
}

export function selectRadio(name) {
  return page => page.getByRole('radio', { name }).click();
}

export function typeText(label, text) {
  return page => fillField(page, label, text);
}

/** Dispatches the click directly, because a tall sheet covers the backdrop. */
export function dismissSheet() {
  return page =>
    page
      .getByRole('dialog')
      .getByRole('button', { name: 'Dismiss' })
      .dispatchEvent('click');
}
