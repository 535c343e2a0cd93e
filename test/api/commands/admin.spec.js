import { buildLocalEnvironment } from '../../../dev/settings.js';
import { startMailbox } from '../../../dev/standIns/mailbox.js';
import { withClient } from '../../../server/platform/database.js';
import { runAdminCommand } from '../../support/adminCommand.js';
import { createTestDatabase } from '../../support/databases.js';
import { getFixturePath } from '../../support/directoryFiles.js';
import { startTestServer } from '../../support/testServer.js';

const IMPORT_ARGS = [
  'import',
  ...['members.csv', 'offices.csv', 'zips.csv'].map(getFixturePath),
];

let database;
let mailbox;

beforeEach(async () => {
  database = await createTestDatabase({ isEmpty: true });
  mailbox = await startMailbox();
});
afterEach(() => Promise.all([database.drop(), mailbox.close()]));

function runAdmin(args, overrides) {
  return runAdminCommand(args, {
    ...buildLocalEnvironment({
      databaseUrl: database.url,
      smtpUrl: mailbox.url,
    }),
    ...overrides,
  });
}

async function signIn(email) {
  const server = await startTestServer({ databaseUrl: database.url });
  try {
    await server.anonymous.post('/v1/auth/code', { email });
    const code = server.mailbox.findLatestCode(email);
    const { body } = await server.anonymous.post('/v1/auth/token', {
      email,
      code,
    });
    return body.user;
  } finally {
    await server.stop();
  }
}

test('grant-admin works on an empty database, before the first sign-in', async () => {
  await runAdmin(['grant-admin', ' Ada@Example.test']);
  expect(await signIn('ada@example.test')).toMatchObject({ role: 'admin' });
});

test('import prints what it added', async () => {
  const { stdout } = await runAdmin(IMPORT_ARGS);
  expect(stdout).toContain(
    'Officials: 5 added, 0 changed, 0 deactivated\n  added Sen. Dana Okafor (NY)',
  );
});

test('import is a dry run when npm consumes the flag', async () => {
  await runAdmin(IMPORT_ARGS, { npm_config_dry_run: 'true' });
  const { stdout } = await runAdmin(['check']);
  expect(stdout).toMatch(/FAIL Directory +0 officials and 0 ZIPs/);
});

test.each([
  ['Usage:', []],
  ['one email address', ['grant-admin', 'ada']],
  ['at least one file', ['import']],
  ['missing.csv: cannot read the file (ENOENT)', ['import', 'missing.csv']],
  ['are both ZIP tables', [...IMPORT_ARGS, getFixturePath('census.txt')]],
  ['must be a date', [...IMPORT_ARGS, '--as-of', '2026-02-30']],
  ['must be a date', [...IMPORT_ARGS, '--as-of', '2999-01-01']],
  ["Unknown option '--force'", [...IMPORT_ARGS, '--force']],
])('fails with %j and no stack trace', async (message, args) => {
  const { exitCode, stderr } = await runAdmin(args);
  expect(exitCode).toBe(1);
  expect(stderr).toContain(message);
  expect(stderr).not.toMatch(/^ +at /m);
});

describe('check', () => {
  test('passes after an import', async () => {
    await runAdmin(IMPORT_ARGS);
    expect(await runAdmin(['check'])).toMatchObject({ exitCode: 0 });
  });

  test('fails on a database that was never migrated', async () => {
    expect(await runAdmin(['check'])).toMatchObject({
      exitCode: 1,
      stdout: expect.stringMatching(/FAIL Database +\d+ migrations pending/),
    });
  });

  test('fails on a directory from an earlier Congress', async () => {
    await runAdmin([...IMPORT_ARGS, '--as-of', '2020-06-15']);
    const { stdout } = await runAdmin(['check']);
    expect(stdout).toMatch(/FAIL Directory .* before the current Congress/);
  });

  test('warns of a directory without a date', async () => {
    await runAdmin(IMPORT_ARGS);
    const { stdout } = await runAdmin(['check']);
    expect(stdout).toMatch(/warn Directory .* has no date/);
  });

  test('fails when the SMTP handshake does', async () => {
    const SMTP_URL = mailbox.url.replace('smtp:', 'smtps:');
    const { stdout } = await runAdmin(['check'], { SMTP_URL });
    expect(stdout).toMatch(/FAIL SMTP/);
  });

  test('fails when a job has waited too long', async () => {
    await runAdmin(IMPORT_ARGS);
    await withClient(database.url, client =>
      client.query(
        `SELECT graphile_worker.add_job('task', run_at := now() - interval '1 hour')`,
      ),
    );
    const { stdout } = await runAdmin(['check']);
    expect(stdout).toMatch(/FAIL Jobs +1 job due/);
  });

  test('warns when no fax gateway is set', async () => {
    const { stdout } = await runAdmin(['check'], { FAX_ADDRESS: '' });
    expect(stdout).toMatch(/warn Fax/);
  });
});
