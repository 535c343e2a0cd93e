/** Locates visible text. Screens below the current one stay in the DOM. */
export function findText(page, text, options) {
  return page
    .getByText(text, options)
    .filter({ visible: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

/** Locates a button by its whole name, or by a RegExp. */
export function findButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page, name) {
  return findButton(page, name).click();
}

export function pressDialogButton(page, name) {
  return pressButton(page.getByRole('dialog'), name);
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Opens a townbell:// link in the running app. */
export function openLink(page, link) {
  return page.evaluate(hash => location.assign(`#${hash}`), link);
}

/** Locates "Dialer", "Tweet composer", "Browser", "Share sheet" or "Web page". */
export function findExternalApp(page, name) {
  return page.getByRole('region', { name, exact: true });
}

/** Locates a system notification by any part of its text. */
export function findNotification(page, text) {
  return page
    .getByRole('region', { name: 'Notification shade' })
    .getByRole('button', { name: text });
}

export function returnToApp(page) {
  return pressButton(page, 'Return to Townbell');
}

/** Signs in on Welcome with the code that the server emailed. */
export async function signInByEmail(page, server, email) {
  await fillField(page, 'Email address', email);
  await pressButton(page, 'Email me a code');
  await findText(page, 'Check your email').waitFor();
  await fillField(page, 'Code', server.mailbox.findLatestCode(email));
  await pressButton(page, 'Sign in');
}
