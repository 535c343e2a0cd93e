import { MINUTE_MS } from '@townbell/common/constants.js';
import { buildActionLink } from '@townbell/common/links.js';

import { createCompletion } from '../support/fixtures/completions.js';
import { createUser } from '../support/fixtures/users.js';
import { test } from './support/letterScenario.js';
import { findExternalApp, findText, pressButton } from './support/phone.js';
import { expect } from './support/test.js';

function openResults(openPhone, { publisher, action }) {
  return openPhone(publisher.editor, {
    link: `${buildActionLink(action.id)}/results`,
  });
}

async function addVoicemails(server, action, official, callCount) {
  for (let index = 0; index < callCount; index += 1) {
    await createCompletion(server, await createUser(server), action, {
      method: 'call',
      officialId: official.id,
      outcome: 'voicemail',
    });
  }
}

test('totals and the chart update while results are open', async ({
  server,
  scenario,
  openPhone,
}) => {
  const page = await openResults(openPhone, scenario);
  await findText(page, 'Totals appear here').waitFor();

  await addVoicemails(server, scenario.action, scenario.okafor, 2);

  await expect(findText(page, 'Voicemail: 2')).toBeVisible();
  await expect(
    page.getByRole('img', { name: /^Chart.* to 2 people/ }),
  ).toBeVisible();
});

test('results name an official only from five people on', async ({
  server,
  scenario,
  openPhone,
}) => {
  await addVoicemails(server, scenario.action, scenario.okafor, 5);
  await addVoicemails(server, scenario.action, scenario.raman, 4);
  await server.advanceTime(5 * MINUTE_MS);

  const page = await openResults(openPhone, scenario);

  await expect(findText(page, /Okafor|Raman/)).toHaveText(['Sen. Dana Okafor']);
});

test('"Export CSV" hands the totals to the share sheet', async ({
  server,
  scenario,
  openPhone,
}) => {
  await addVoicemails(server, scenario.action, scenario.okafor, 1);
  const page = await openResults(openPhone, scenario);

  await pressButton(page, 'Export CSV');

  await expect(findExternalApp(page, 'Share sheet')).toContainText(
    'Calls,Voicemail,,,,1',
  );
});
