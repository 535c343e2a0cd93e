import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { insertRow } from '../../support/fixtures/insertRow.js';
import {
  LETTER_BODY,
  postLetter,
  queueLetter,
  reloadLetter,
  runAllAttempts,
} from '../../support/fixtures/letters.js';
import { createOfficial } from '../../support/fixtures/officials.js';
import { createUser } from '../../support/fixtures/users.js';
import { readPdfPages } from '../../support/pdf.js';
import { connectSocket } from '../../support/socketClient.js';
import { setUpTestServer } from '../../support/testServer.js';
import { setUpScenario } from './scenario.js';

const server = setUpTestServer();
const scenario = setUpScenario(server);

beforeEach(() => {
  server.mailbox.messages.length = 0;
  server.mailbox.isRefusingLetters = false;
});

async function receiveLetters(user, officials, overrides) {
  await postLetter(user, scenario.action, officials, overrides).expect(201);
  await server.waitForJobs();
  return server.mailbox.messages;
}

test('an email comes from our address, with the user in Reply-To', async () => {
  const [mail] = await receiveLetters(scenario.user, [scenario.okafor]);

  expect(mail.recipients).toEqual(['okafor@senate.test']);
  expect(mail.from.value).toEqual([
    { name: 'Sam Rivera via Townbell', address: 'mail@townbell.test' },
  ]);
  expect(mail.replyTo.text).toBe(scenario.user.email);
});

test('an email has the greeting, the text and the sign-off', async () => {
  const user = await createUser(server, { street: '350 Fifth Ave' });

  const [mail] = await receiveLetters(user, [scenario.okafor]);

  expect(mail.text.trim()).toBe(
    `Dear Senator Okafor,\n\n${LETTER_BODY}\n\nSincerely,\nSam Rivera\n350 Fifth Ave\nNY 10001`,
  );
});

test('each official gets their own salutation and subject', async () => {
  const mails = await receiveLetters(scenario.user, scenario.officials, {
    subject: 'For [name of official]',
  });

  expect(
    mails
      .map(mail => [...mail.recipients, mail.subject, mail.text.split('\n')[0]])
      .sort(),
  ).toEqual([
    [
      'marchetti@senate.test',
      'For Senator Marchetti',
      'Dear Senator Marchetti,',
    ],
    ['okafor@senate.test', 'For Senator Okafor', 'Dear Senator Okafor,'],
    [
      'raman@house.test',
      'For Representative Raman',
      'Dear Representative Raman,',
    ],
  ]);
});

test("an email without a subject takes the action's", async () => {
  const [mail] = await receiveLetters(scenario.user, [scenario.okafor], {
    subject: undefined,
  });

  expect(mail.subject).toBe(scenario.action.emailSubject);
});

test('address syntax in a name stays text in the From header', async () => {
  const displayName = 'Zoë" <a@b.test>, "$& {zip}';
  const user = await createUser(server, { displayName });

  const [mail] = await receiveLetters(user, [scenario.okafor]);

  expect(mail.from.value).toEqual([
    { name: `${displayName} via Townbell`, address: 'mail@townbell.test' },
  ]);
});

test('a fax is one PDF to the gateway address, with no text part', async () => {
  const [mail] = await receiveLetters(scenario.user, [scenario.okafor], {
    method: 'fax',
  });

  expect(mail.recipients).toEqual(['12025550142@fax.test']);
  expect(mail.attachments).toMatchObject([{ contentType: 'application/pdf' }]);
  expect(mail.text).toBeUndefined();
});

test('a fax goes to a district office when Washington has no number', async () => {
  const official = await createOfficial(server);
  await insertRow(server.database, 'district_offices', {
    officialId: official.id,
    city: 'Albany',
    faxNumber: '+15185550144',
  });

  const [mail] = await receiveLetters(scenario.user, [official], {
    method: 'fax',
  });

  expect(mail.recipients).toEqual(['15185550144@fax.test']);
});

test('field case: ZIP 01223 and an accented name survive in the fax PDF', async () => {
  const official = await createOfficial(server, {
    state: 'MA',
    faxNumber: '+12025550150',
  });
  const user = await createUser(server, {
    displayName: 'Nguyễn Thị Hồng',
    zip: '01223',
    state: 'MA',
    district: 1,
  });

  const [mail] = await receiveLetters(user, [official], { method: 'fax' });

  const [page] = await readPdfPages(mail.attachments[0].content);
  expect(page).toContain(
    `Dear Senator Okafor,\n${LETTER_BODY}\nSincerely,\nNguyễn Thị Hồng\nMA 01223`,
  );
});

test("the sender's socket is told when a letter is sent", async () => {
  const { user, action, okafor } = scenario;
  const socket = await connectSocket(server, user);

  const { completionId } = await queueLetter(user, action, okafor);

  const payload = await socket.waitForPayload(
    SERVER_EVENTS.letterChanged,
    ({ status }) => status === 'sent',
  );
  socket.close();
  expect(payload).toEqual({
    completionId,
    actionId: action.id,
    status: 'sent',
  });
});

test('a letter that the SMTP server keeps refusing fails with that reason', async () => {
  const { user, action, okafor } = scenario;
  server.mailbox.isRefusingLetters = true;
  const letter = await queueLetter(user, action, okafor, { method: 'fax' });

  await runAllAttempts(server);

  expect(await reloadLetter(user, letter)).toMatchObject({
    status: 'failed',
    attempts: 4,
    error: 'The mail server refused it.',
  });
});
