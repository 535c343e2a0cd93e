import { sql } from '../../../server/platform/database.js';
import { MAX_APPLICATION_COUNT } from '../../../server/publishers/applications.js';
import { createOfficial } from '../../support/fixtures/officials.js';
import {
  APPLICATION_CONTENT,
  createPublisher,
} from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

let admin;
let applicant;

beforeEach(async () => {
  admin = await createUser(server, { role: 'admin' });
  applicant = await createUser(server);
});

function submitApplication(overrides) {
  return applicant.post('/v1/publishers', {
    ...APPLICATION_CONTENT,
    ...overrides,
  });
}

describe('applying', () => {
  test('links an office to its official', async () => {
    const official = await createOfficial(server);

    const { body } = await submitApplication({
      type: 'official',
      officialId: official.id,
    }).expect(201);

    expect(body).toMatchObject({ officialId: official.id, status: 'pending' });
  });

  test('refuses the office of a deactivated official', async () => {
    const official = await createOfficial(server, { active: false });

    const { body } = await submitApplication({
      type: 'official',
      officialId: official.id,
    }).expect(400);

    expect(Object.keys(body.error.fields)).toEqual(['officialId']);
  });

  test.each([
    ['name', { name: ' ' }],
    ['bio', { bio: 'x'.repeat(501) }],
    ['website', { website: 'javascript:alert(1)' }],
    ['domains', { domains: ['org'] }],
    ['officialId', { type: 'official' }],
  ])('reports an invalid %s at that field', async (field, overrides) => {
    const { body } = await submitApplication(overrides).expect(400);

    expect(Object.keys(body.error.fields)).toEqual([field]);
  });

  test.each([
    ['Clean  water NOW', true],
    ['Clean Air Now', false],
  ])('as %j shows admins isNameTaken = %s', async (name, expectedValue) => {
    await createPublisher(server, { name: 'Clean Water Now' });
    const { body: application } = await submitApplication({ name });

    const { body } = await admin.get(`/v1/admin/publishers/${application.id}`);

    expect(body.isNameTaken).toBe(expectedValue);
  });

  test('ignores a verified flag in the request', async () => {
    const { body } = await submitApplication({ verified: true }).expect(201);

    expect(body.verified).toBe(false);
  });

  test('stores one of two identical concurrent requests', async () => {
    const responses = await Promise.all([
      submitApplication(),
      submitApplication(),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test('is refused past MAX_APPLICATION_COUNT', async () => {
    for (let index = 0; index < MAX_APPLICATION_COUNT; index += 1) {
      await submitApplication({ name: `Chapter ${index}` }).expect(201);
    }

    await submitApplication().expect(409);
  });
});

describe('a pending application', () => {
  let application;
  let adminPath;

  beforeEach(async () => {
    application = (await submitApplication()).body;
    adminPath = `/v1/admin/publishers/${application.id}`;
  });

  async function findInQueue() {
    const { body } = await admin.get('/v1/admin/publishers?limit=100');
    return body.items.find(({ id }) => id === application.id);
  }

  test('is in the review queue with its applicant', async () => {
    expect((await findInQueue()).applicant.email).toBe(applicant.email);
  });

  test('gives no editor rights', async () => {
    await applicant
      .post('/v1/actions', { publisherId: application.id, title: 'Act now' })
      .expect(403);
  });

  test('makes the applicant an editor once verified', async () => {
    const { body } = await admin.post(`${adminPath}/verify`).expect(200);

    expect(body).toMatchObject({
      verified: true,
      editors: [{ id: applicant.id }],
    });
    expect((await applicant.get('/v1/me')).body.role).toBe('editor');
  });

  test.each(['verify', 'decline'])('leaves the queue on %s', async decision => {
    await admin.post(`${adminPath}/${decision}`).expect(200);

    expect(await findInQueue()).toBeUndefined();
  });

  test.each([
    ['verify', 'decline'],
    ['decline', 'verify'],
  ])('after %s refuses %s', async (firstDecision, secondDecision) => {
    await admin.post(`${adminPath}/${firstDecision}`).expect(200);

    await admin.post(`${adminPath}/${secondDecision}`).expect(409);
  });

  test('does not restore a removed editor when verified again', async () => {
    await admin.post(`${adminPath}/verify`);
    await admin.delete(`${adminPath}/editors/${applicant.id}`);

    const { body } = await admin.post(`${adminPath}/verify`).expect(200);

    expect(body.editors).toEqual([]);
  });

  test('cannot be verified while its applicant is suspended', async () => {
    await server.database.query(
      sql`UPDATE users SET suspended_at = now() WHERE id = ${applicant.id}`,
    );

    await admin.post(`${adminPath}/verify`).expect(409);
  });

  test('shows its applicant the reason for declining', async () => {
    await admin.post(`${adminPath}/decline`, {
      reason: 'The website is down.',
    });

    const { body } = await applicant.get('/v1/me/publishers');

    expect(body.items).toMatchObject([
      { status: 'declined', declineReason: 'The website is down.' },
    ]);
  });

  test('is replaced by a new application once declined', async () => {
    await admin.post(`${adminPath}/decline`);

    await submitApplication().expect(201);

    const { body } = await applicant.get('/v1/me/publishers');
    expect(body.items).toMatchObject([{ status: 'pending' }]);
  });

  test('can be deleted only by its applicant', async () => {
    await admin.delete(`/v1/publishers/${application.id}`).expect(404);
    await applicant.delete(`/v1/publishers/${application.id}`).expect(204);

    expect(await findInQueue()).toBeUndefined();
  });

  test('cannot be deleted once verified', async () => {
    await admin.post(`${adminPath}/verify`);

    await applicant.delete(`/v1/publishers/${application.id}`).expect(404);
  });
});
