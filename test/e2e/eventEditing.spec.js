import { buildEventLink } from '@townbell/common/links.js';
import { format } from 'date-fns/format';

import {
  createEvent,
  fetchEvent,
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
import {
  getDateInNextMonth,
  pickDate,
  pickOption,
  pickTime,
  selectMenuItem,
} from './support/pickers.js';
import { expect, test } from './support/test.js';

const NEXT_YEAR = new Date().getFullYear() + 1;

let publisher;
test.beforeEach(async ({ server }) => {
  publisher = await createPublisher(server);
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

  await pickDate(phone, /^Start date/, new Date(`${NEXT_YEAR}-11-10T12:00`));
  await pickTime(phone, /^Start time/, ['7']);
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

test('an editor creates and publishes an event from the console', async ({
  server,
  openPhone,
}) => {
  const startDate = getDateInNextMonth(10);
  const phone = await openPhone(publisher.editor);
  await openTab(phone, 'Me');
  await pressButton(phone, 'Publisher Console');
  await findButton(phone, 'New action').waitFor();
  await openTab(phone, 'Events');
  await pressButton(phone, 'New event');

  await fillField(phone, 'Title', 'Rally for clean water');
  await pickDate(phone, /^Start date/, startDate);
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
      localStartsAt: `${format(startDate, 'yyyy-MM-dd')}T17:00`,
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

test("saving an edit keeps a colleague's change of venue", async ({
  server,
  openPhone,
}) => {
  const event = await createEvent(server, publisher);
  const phone = await openPhone(publisher.editor, {
    link: buildEventLink(event.id),
  });
  await selectMenuItem(phone, 'Edit');
  await fillField(phone, 'Title', 'Rally');
  await publisher.editor.patch(`/v1/events/${event.id}`, {
    venue: 'Capitol steps',
  });

  await pressButton(phone, 'Save changes');

  await expect(findText(phone, 'Changes saved')).toBeVisible();
  expect(await fetchEvent(publisher.editor, event)).toMatchObject({
    title: 'Rally',
    venue: 'Capitol steps',
  });
});

test('the time picker tells midnight from noon at 320 points', async ({
  server,
  openPhone,
}) => {
  const draft = await createEvent(server, publisher, { status: 'draft' });
  const phone = await openPhone(publisher.editor, {
    link: buildEventLink(draft.id),
    viewport: { width: 320, height: 568 },
  });
  await pressButton(phone, 'Edit');

  await pickTime(phone, /^Start time/, ['12', ':05', 'AM']);
  await pickTime(phone, /^End time/, ['12', ':30', 'PM']);
  await pressButton(phone, 'Save and preview');

  await expect(findText(phone, '12:05 AM to 12:30 PM')).toBeVisible();
});

test('deleting a draft leaves its screen', async ({ server, openPhone }) => {
  const draft = await createEvent(server, publisher, { status: 'draft' });
  const phone = await openPhone(publisher.editor, {
    link: buildEventLink(draft.id),
  });

  await selectMenuItem(phone, 'Delete draft');
  await pressDialogButton(phone, 'Delete');

  await expect(findText(phone, 'Draft deleted')).toBeVisible();
  await expect(findText(phone, draft.title)).toBeHidden();
});
