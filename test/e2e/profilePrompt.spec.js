import { buildActionLink } from '@townbell/common/links.js';

import { createAction } from '../support/fixtures/actions.js';
import { createNewYorkDelegation } from '../support/fixtures/officials.js';
import { createPublisher } from '../support/fixtures/publishers.js';
import { createUser } from '../support/fixtures/users.js';
import {
  fillField,
  findButton,
  findExternalApp,
  pressButton,
} from './support/phone.js';
import { expect, test } from './support/test.js';

async function startCallWithEmptyProfile({ server, openPhone }) {
  await createNewYorkDelegation(server);
  const action = await createAction(server, await createPublisher(server), {
    methods: ['call'],
    chamber: 'house',
  });
  const user = await createUser(server, {
    displayName: null,
    zip: null,
    state: null,
    district: null,
  });
  const page = await openPhone(user, { link: buildActionLink(action.id) });
  await pressButton(page, /^Call/);
  await findButton(page, 'Continue').waitFor();
  return page;
}

test('a first call asks for the name and ZIP, then dials', async ({
  server,
  openPhone,
}) => {
  const page = await startCallWithEmptyProfile({ server, openPhone });

  await fillField(page, 'Name', 'Sam Rivera');
  await fillField(page, 'ZIP code', '10001');
  await pressButton(page, 'Continue');

  await expect(findExternalApp(page, 'Dialer')).toContainText('+12025550119');
});

test('leaving the prompt places no call', async ({ server, openPhone }) => {
  const page = await startCallWithEmptyProfile({ server, openPhone });

  await pressButton(page, 'Back');

  await expect(findButton(page, /^Call/)).toBeVisible();
  await expect(findExternalApp(page, 'Dialer')).toBeHidden();
});
