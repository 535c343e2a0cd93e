import { buildEventLink } from '@townbell/common/links.js';

import { createEvent, fetchRsvpStatuses } from '../support/fixtures/events.js';
import { createPublisher } from '../support/fixtures/publishers.js';
import { createUser } from '../support/fixtures/users.js';
import {
  findButton,
  findText,
  openTab,
  pressButton,
  pressDialogButton,
} from './support/phone.js';
import {
  getDateInNextMonth,
  pickDate,
  pickOption,
  selectMenuItem,
} from './support/pickers.js';
import { expect, test } from './support/test.js';

let publisher;
test.beforeEach(async ({ server }) => {
  publisher = await createPublisher(server);
});

test('acceptance 8: a waitlisted user gets the freed seat and a notice that opens the event', async ({
  server,
  openPhone,
}) => {
  const event = await createEvent(server, publisher, { capacity: 1 });
  const firstUser = await createUser(server);
  const secondUser = await createUser(server);
  const firstPhone = await openPhone(firstUser, {
    link: buildEventLink(event.id),
  });
  await pressButton(firstPhone, 'Going');
  await expect(findText(firstPhone, "You're going.")).toBeVisible();

  const secondPhone = await openPhone(secondUser);
  await openTab(secondPhone, 'Events');
  const card = findButton(secondPhone, new RegExp(`^${publisher.name}`));
  await expect(card).toContainText('Waitlist');
  await card.click();
  await pressButton(secondPhone, 'Join waitlist');
  await expect(
    findText(secondPhone, "You're number 1 on the waitlist"),
  ).toBeVisible();
  await pressButton(secondPhone, 'Back');

  await pressButton(firstPhone, 'Cancel RSVP');
  await pressDialogButton(firstPhone, 'Give it up');

  await expect(card).toContainText('Going');
  await pressButton(secondPhone, /^A spot opened up/);
  await expect(
    secondPhone.getByRole('heading', { name: event.title }),
  ).toBeVisible();
  await expect(findText(secondPhone, "You're going.")).toBeVisible();
  expect(await fetchRsvpStatuses([firstUser, secondUser], event)).toEqual([
    null,
    'going',
  ]);
});

test('the Events tab filters by state and date', async ({
  server,
  openPhone,
}) => {
  await createEvent(server, publisher, { title: 'Albany rally' });
  await createEvent(server, publisher, { title: 'Dayton rally', state: 'OH' });
  await createEvent(server, publisher, {
    title: 'Toledo rally',
    state: 'OH',
    startsAt: getDateInNextMonth(22),
  });
  const phone = await openPhone(await createUser(server));
  const titles = findText(phone, / rally$/);
  await openTab(phone, 'Events');
  await expect(titles).toHaveText(['Albany rally']);

  await pickOption(phone, 'State: New York', 'Ohio');
  await expect(titles).toHaveCount(2);
  await pickDate(phone, 'Date: Any date', getDateInNextMonth(20));

  await expect(titles).toHaveText(['Toledo rally']);
});

test("a cancellation closes the RSVP buttons on an attendee's open screen", async ({
  server,
  openPhone,
}) => {
  const event = await createEvent(server, publisher);
  const link = buildEventLink(event.id);
  const attendeePhone = await openPhone(await createUser(server), { link });
  await pressButton(attendeePhone, 'Maybe');
  const editorPhone = await openPhone(publisher.editor, { link });

  await selectMenuItem(editorPhone, 'Cancel event');
  await pressDialogButton(editorPhone, 'Cancel event');

  await expect(
    findText(attendeePhone, 'The host cancelled this event.'),
  ).toBeVisible();
  await expect(findButton(attendeePhone, 'Going')).toBeHidden();
});
