import { buildLocalEnvironment } from '../../dev/settings.js';
import { startMailbox } from '../../dev/standIns/mailbox.js';
import { runAdminCommand } from '../support/adminCommand.js';
import { createTestDatabase } from '../support/databases.js';
import { getFixturePath } from '../support/directoryFiles.js';
import { startServerProcess } from '../support/serverProcess.js';
import {
  fillField,
  findButton,
  findExternalApp,
  findNotification,
  findText,
  openTab,
  pressButton,
  pressDialogButton,
  returnToApp,
  signInByEmail,
} from './support/phone.js';
import { expect, test as phoneTest } from './support/test.js';

const ADMIN_EMAIL = 'admin@example.test';
const PUBLISHER_NAME = 'Fair Vote League';
const ACTION_TITLE = 'Keep early voting';

/** Replaces the test server with the production entry point on an unmigrated database. */
const test = phoneTest.extend({
  async server({ serverOptions }, provide) {
    const database = await createTestDatabase({ isEmpty: true });
    const mailbox = await startMailbox();
    const urls = { databaseUrl: database.url, smtpUrl: mailbox.url };
    const server = await startServerProcess({ ...serverOptions, ...urls });

    await provide({
      url: server.url,
      mailbox,
      environment: buildLocalEnvironment(urls),
    });

    await server.stop();
    await mailbox.close();
    await database.drop();
  },
});

async function runOperatorCommand(server, args) {
  expect(await runAdminCommand(args, server.environment)).toMatchObject({
    exitCode: 0,
  });
}

async function applyAsPublisher(phone, server) {
  await signInByEmail(phone, server, 'editor@fairvote.test');
  await pressButton(phone, 'Skip');
  await openTab(phone, 'Me');
  await pressButton(phone, 'Become a publisher');
  await pressButton(phone, 'Start an application');
  await fillField(phone, 'Name', PUBLISHER_NAME);
  await fillField(phone, 'Bio', 'Every eligible voter, every election.');
  await fillField(phone, 'Website', 'fairvote.test');
  await pressButton(phone, 'Send application');
  await expect(findText(phone, 'Waiting for an admin')).toBeVisible();
}

async function verifyPublisher(phone, server) {
  await signInByEmail(phone, server, ADMIN_EMAIL);
  await pressButton(phone, 'Skip');
  await openTab(phone, 'Me');
  await pressButton(phone, 'Admin Console');
  await pressButton(phone, /^Publishers/);
  await pressButton(phone, new RegExp(PUBLISHER_NAME));
  await pressButton(phone, 'Verify');
  await pressDialogButton(phone, 'Verify');
  await expect(findText(phone, `${PUBLISHER_NAME} is verified`)).toBeVisible();
  await pressButton(phone, 'Back');
  await expect(findText(phone, 'Nothing to review')).toBeVisible();
  await pressButton(phone, 'Back');
}

async function onboardFollower(phone, server) {
  await signInByEmail(phone, server, 'citizen@example.test');
  await fillField(phone, 'Name', 'Sam Rivera');
  await fillField(phone, 'ZIP code', '10001');
  await expect(findText(phone, 'Rep. Priya Raman')).toBeVisible();
  await pressButton(phone, 'Continue');
  await pressButton(phone, `Follow ${PUBLISHER_NAME}`);
  await pressButton(phone, 'Allow');
  await pressDialogButton(phone, 'Turn on');
  await pressButton(phone, 'Done');
}

async function publishAction(phone) {
  await pressButton(phone, 'New action');
  await fillField(phone, 'Title', ACTION_TITLE);
  await phone.getByRole('checkbox', { name: 'Call' }).click();
  await fillField(phone, 'Call script', 'Please vote yes, {official}.');
  await pressButton(phone, 'Review and publish');
  await pressButton(phone, 'Publish and notify');
  await expect(findText(phone, 'Your action is live')).toBeVisible();
}

async function callRepresentative(phone) {
  await findNotification(phone, ACTION_TITLE).click();
  await pressButton(phone, 'Call Rep. Priya Raman');
  await expect(findExternalApp(phone, 'Dialer')).toContainText(
    'tel:+12025550119',
  );
  await returnToApp(phone);
  await pressDialogButton(phone, 'Voicemail');
}

async function reportAction(phone) {
  await pressButton(phone, 'More options');
  await pressDialogButton(phone, 'Report');
  await fillField(phone, "What's wrong?", 'This bill does not exist.');
  await pressButton(phone, 'Send report');
  await expect(findText(phone, 'Report sent')).toBeVisible();
}

async function removeReportedAction(phone) {
  await pressButton(phone, /^Reports/);
  await expect(findText(phone, 'This bill does not exist.')).toBeVisible();
  await pressButton(phone, 'Remove');
  await pressDialogButton(phone, 'Remove');
  await expect(findText(phone, 'No open reports')).toBeVisible();
}

test('from an empty database: grant-admin, import, apply, verify, publish, act, report, remove', async ({
  server,
  openPhone,
}) => {
  test.slow();
  await runOperatorCommand(server, ['grant-admin', ADMIN_EMAIL]);
  await runOperatorCommand(server, [
    'import',
    ...['members.csv', 'offices.csv', 'zips.csv'].map(getFixturePath),
  ]);
  const editorPhone = await openPhone();
  const adminPhone = await openPhone();
  const citizenPhone = await openPhone();
  const actionCard = findButton(citizenPhone, new RegExp(ACTION_TITLE));

  await applyAsPublisher(editorPhone, server);
  await verifyPublisher(adminPhone, server);
  await onboardFollower(citizenPhone, server);
  await publishAction(editorPhone);
  await callRepresentative(citizenPhone);
  await reportAction(citizenPhone);
  await pressButton(citizenPhone, 'Back');
  await expect(actionCard).toContainText('1 person took action');

  await removeReportedAction(adminPhone);

  await expect(actionCard).toBeHidden();
});
