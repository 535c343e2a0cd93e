import { createDatabase, sql } from '../../../server/platform/database.js';
import { convertToApiError } from '../../../server/platform/http.js';
import { createTestDatabase } from '../../support/databases.js';

const TIMEOUT_MS = 1000;
const SLOW_STATEMENT = sql`SELECT true AS is_finished FROM pg_sleep(2.5)`;
const logger = { warn() {}, error() {} };

let testDatabase;
let database;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  database = createDatabase({
    databaseUrl: testDatabase.url,
    logger,
    timeoutMs: TIMEOUT_MS,
  });
});

afterAll(async () => {
  await database.close();
  await testDatabase.drop();
});

test("a statement past the pool's timeout becomes a 503", async () => {
  const error = await database.query(SLOW_STATEMENT).catch(failure => failure);

  expect(convertToApiError(error, logger).status).toBe(503);
});

test("a bulk transaction may run past the pool's timeout", async () => {
  const row = await database.runBulkTransaction(transaction =>
    transaction.queryOne(SLOW_STATEMENT),
  );

  expect(row).toEqual({ isFinished: true });
});
