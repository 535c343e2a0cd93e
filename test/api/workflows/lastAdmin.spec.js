import { listActiveAdmins } from '../../../server/accounts/admins.js';
import { sql } from '../../../server/platform/database.js';
import {
  createEvent,
  fetchRsvpStatuses,
  sendRsvp,
} from '../../support/fixtures/events.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { sendReport } from '../../support/fixtures/reports.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

beforeEach(() => server.database.query(sql`UPDATE users SET role = 'citizen'`));

/** Creates an admin with an open report; `suspendPath` upholds that report. */
async function createReportedAdmin() {
  const admin = await createUser(server, { role: 'admin' });
  const report = await sendReport(await createUser(server), 'user', admin);
  return { ...admin, suspendPath: `/v1/admin/reports/${report.id}/suspend` };
}

test("the last admin's deletion is refused and erases nothing", async () => {
  const admin = await createReportedAdmin();
  const event = await createEvent(server, await createPublisher(server));
  await sendRsvp(admin, event);

  await admin.delete('/v1/me').expect(409);

  expect(await fetchRsvpStatuses([admin], event)).toEqual(['going']);
});

test('the last admin cannot be suspended', async () => {
  const admin = await createReportedAdmin();

  const { body } = await admin.post(admin.suspendPath).expect(409);

  expect(body.error.message).toBe("The only admin can't be suspended.");
});

test.each([
  [
    'delete their accounts',
    (first, second) => [first.delete('/v1/me'), second.delete('/v1/me')],
  ],
  [
    'suspend each other',
    (first, second) => [
      first.post(second.suspendPath),
      second.post(first.suspendPath),
    ],
  ],
  [
    'are deleted and suspended',
    (first, second) => [first.delete('/v1/me'), first.post(second.suspendPath)],
  ],
])('one admin remains when two %s simultaneously', async (_, sendRequests) => {
  const admins = [await createReportedAdmin(), await createReportedAdmin()];

  const responses = await Promise.all(sendRequests(...admins));

  expect(responses.filter(response => response.clientError)).toHaveLength(1);
  expect(await listActiveAdmins(server.database)).toHaveLength(1);
});
