import { fileURLToPath } from 'node:url';

import { jest } from '@jest/globals';

import { importOverSeed } from '../../../dev/seed/importOverSeed.js';
import { seedDatabase } from '../../../dev/seed/index.js';
import { sql } from '../../../server/platform/database.js';
import { setUpTestServer } from '../../support/testServer.js';

const MEMBERS_PATH = fileURLToPath(new URL('members.csv', import.meta.url));

const server = setUpTestServer();

beforeAll(async () => {
  await seedDatabase(server.context);
  jest.spyOn(console, 'log').mockImplementation(() => {});
  await importOverSeed(server.databaseUrl, {
    positionals: [MEMBERS_PATH],
    values: {},
  });
});

test('specific targets pass to the imported holders of their seats', async () => {
  const targets = await server.database.query(sql`
    SELECT officials.chamber, active, bioguide_id FROM actions
    JOIN officials ON officials.id = ANY(target_official_ids)
    ORDER BY officials.chamber`);

  expect(targets).toEqual([
    { chamber: 'house', active: true, bioguideId: expect.any(String) },
    { chamber: 'senate', active: true, bioguideId: expect.any(String) },
  ]);
});

test('the seeded office is not linked to an imported member', async () => {
  const linkedOfficials = await server.database.query(sql`
    SELECT bioguide_id FROM publishers JOIN officials ON officials.id = official_id`);

  expect(linkedOfficials).toEqual([{ bioguideId: null }]);
});
