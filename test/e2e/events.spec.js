import { buildEventLink } from '@townbell/common/links.js';

import {
  createEvent,
  fetchEvent,
  fetchRsvpStatuses,
  sendRsvp,
} from '../support/fixtures/events.js';
import { createPublisher } from '../support/fixtures/publishers.js';
import { createUser } from '../support/fixtures/users.js';
import {
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  pressDialogButton,
} from './support/phone.js';
import { expect, test } from './support/test.js';

const NEXT_YEAR = new Date().getFullYear() + 1;

let publisher;
test.beforeEach(async ({ server }) => {
  publisher = await createPublisher(server);
});

async function pickOption(phone, buttonName, optionName) {
  await pressButton(phone, buttonName);
  await phone.getByRole('radio', { name: optionName, exact: true }).click();
}

async function pickDate(phone, buttonName, dateText) {
  await pressButton(phone, buttonName);
  await pressDialogButton(phone, 'Type in date');
  await phone.getByRole('dialog').getByRole('textbox').fill(dateText);
  await pressDialogButton(phone, 'Done');
}

async function pickHour(phone, buttonName, hourText) {
  await pressButton(phone, buttonName);
  // The dial, not its numeral, receives the press.
  await phone
    .getByRole('dialog')
    .getByText(hourText, { exact: true })
    .click({ force: true });
  await pressDialogButton(phone, 'Done');
}

async function selectMenuItem(phone, name) {
  await pressButton(phone, 'More options');
  await pressDialogButton(phone, name);
}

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
    startsAt: `${NEXT_YEAR}-06-10T18:00:00Z`,
  });
  const phone = await openPhone(await createUser(server));
  const titles = findText(phone, / rally$/);
  await openTab(phone, 'Events');
  await expect(titles).toHaveText(['Albany rally']);

  await pickOption(phone, 'State: New York', 'Ohio');
  await expect(titles).toHaveCount(2);
  await pickDate(phone, 'Date: Any date', `06/10/${NEXT_YEAR}`);

  await expect(titles).toHaveText(['Toledo rally']);
});

test('field case: 7 pm in November is saved in the zone of the event, not of the phone', async ({
  server,
  openPhone,
}) => {
  const draft = await createEvent(server, publisher, {
    status: 'draft',
    startsAt: `${NEXT_YEAR}-10-10T18:00:00Z`,
  });
  const phone = await openPhone(publisher.editor, {
    link: buildEventLink(draft.id),
    timezoneId: 'Pacific/Honolulu',
  });
  await pressButton(phone, 'Edit');

  await pickDate(phone, /^Start date/, `11/10/${NEXT_YEAR}`);
  await pickHour(phone, /^Start time/, '7');
  await pickOption(phone, /^Time zone/, 'Central Time');
  await pressButton(phone, 'Save and preview');

  await expect(
    findText(phone, '7:00 PM to 9:00 PM Central Time'),
  ).toBeVisible();
  expect((await fetchEvent(publisher.editor, draft)).startsAt).toBe(
    `${NEXT_YEAR}-11-11T01:00:00.000Z`,
  );
});

test('a refused edit shows its error at the field and keeps what was typed', async ({
  server,
  openPhone,
}) => {
  const event = await createEvent(server, publisher);
  await sendRsvp(publisher.editor, event);
  await sendRsvp(await createUser(server), event);
  const phone = await openPhone(publisher.editor, {
    link: buildEventLink(event.id),
  });
  await selectMenuItem(phone, 'Edit');

  await fillField(phone, 'Title', 'Rally for clean water');
  await fillField(phone, 'Capacity (optional)', '1');
  await pressButton(phone, 'Save changes');

  await expect(findText(phone, '2 people are already going')).toBeVisible();
  await expect(phone.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'Rally for clean water',
  );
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

test('an editor creates and publishes an event from the console', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(publisher.editor);
  await openTab(phone, 'Me');
  await pressButton(phone, 'Publisher Console');
  await findButton(phone, 'New action').waitFor();
  await openTab(phone, 'Events');
  await pressButton(phone, 'New event');

  await fillField(phone, 'Title', 'Rally for clean water');
  await pickDate(phone, /^Start date/, `06/10/${NEXT_YEAR}`);
  await fillField(phone, 'Venue', 'Capitol steps, Albany');
  await pressButton(phone, 'Save and preview');
  await pressButton(phone, 'Publish');
  await pressDialogButton(phone, 'Publish');
  await pressButton(phone, 'Back');

  await expect(findButton(phone, /^Rally for clean water/)).toContainText(
    'Published',
  );
  const citizen = await createUser(server);
  expect((await citizen.get('/v1/events')).body.items).toMatchObject([
    {
      title: 'Rally for clean water',
      localStartsAt: `${NEXT_YEAR}-06-10T17:00`,
      timeZone: 'America/New_York',
    },
  ]);
});

test('editing a duplicate leaves the original unchanged', async ({
  server,
  openPhone,
}) => {
  const event = await createEvent(server, publisher);
  const phone = await openPhone(publisher.editor, {
    link: buildEventLink(event.id),
  });

  await selectMenuItem(phone, 'Duplicate');
  await fillField(phone, 'Title', 'Second town hall');
  await pressButton(phone, 'Save and preview');

  await expect(
    phone.getByRole('heading', { name: 'Second town hall' }),
  ).toBeVisible();
  expect((await fetchEvent(publisher.editor, event)).title).toBe(event.title);
});

test('choosing Online drops the venue and its error', async ({
  server,
  openPhone,
}) => {
  const draft = await createEvent(server, publisher, { status: 'draft' });
  const phone = await openPhone(publisher.editor, {
    link: buildEventLink(draft.id),
  });
  await pressButton(phone, 'Edit');
  await fillField(phone, 'Venue', '');
  await pressButton(phone, 'Save and preview');
  await expect(findText(phone, 'Say where it takes place.')).toBeVisible();

  await phone.getByRole('radio', { name: 'Online' }).click();

  await expect(phone.getByRole('textbox', { name: 'Venue' })).toBeHidden();
});
