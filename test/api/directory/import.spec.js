import { DAY_MS } from '@townbell/common/constants.js';

import { sql } from '../../../server/platform/database.js';
import { readFixture } from '../../support/directoryFiles.js';
import {
  clearDirectory,
  dumpDirectory,
  importTexts,
} from '../../support/directoryImport.js';
import { createAction } from '../../support/fixtures/actions.js';
import { createOfficial } from '../../support/fixtures/officials.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const MEMBERS = readFixture('members.csv');
const OFFICES = readFixture('offices.csv');
const ZIPS = readFixture('zips.csv');
const OHIO_MEMBER = 'Abbott,Lee,,,rep,OH,2,Democrat,,202-555-0102,,,A900006,\n';
const OHIO_SEAT = { chamber: 'house', state: 'OH', district: 2 };

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  await clearDirectory(server);
  await importTexts(server, [ZIPS, OFFICES, MEMBERS]);
  admin = await createUser(server, { role: 'admin' });
});

async function findOfficial(name) {
  const { body } = await admin.get('/v1/admin/officials').query({ q: name });
  return body.items[0];
}

async function editOfficial(name, changes) {
  const { id } = await findOfficial(name);
  await admin.patch(`/v1/admin/officials/${id}`, changes).expect(200);
}

function keepFirstRow(text) {
  return text.split('\n').slice(0, 2).join('\n');
}

test('importing the same files a day later changes nothing', async () => {
  const before = await dumpDirectory(server);
  await server.advanceTime(DAY_MS);
  await importTexts(server, [MEMBERS, OFFICES, ZIPS]);
  expect(await dumpDirectory(server)).toEqual(before);
});

test('reports who was added, changed and deactivated', async () => {
  const text = MEMBERS.replace(/^Fontaine.*\n/m, OHIO_MEMBER).replace(
    '0119',
    '0120',
  );
  const { differences } = await importTexts(server, [text]);
  expect(differences.members).toMatchObject({
    added: [{ name: 'Lee Abbott' }],
    changed: [{ name: 'Priya Raman', phone: '+12025550120' }],
    removed: [{ name: 'Robin Fontaine' }],
  });
});

test('a member missing from the file is deactivated, not deleted', async () => {
  await importTexts(server, [MEMBERS.replace(/^Fontaine.*\n/m, '')]);
  expect(await findOfficial('Fontaine')).toMatchObject({ active: false });
});

test('a dry run reports changes without making them', async () => {
  const before = await dumpDirectory(server);
  const { differences } = await importTexts(server, [MEMBERS + OHIO_MEMBER], {
    isDryRun: true,
    asOf: '2020-01-01',
  });
  expect(differences.members.added).toHaveLength(1);
  expect(await dumpDirectory(server)).toEqual(before);
});

test('a bad office row also rolls back the members file', async () => {
  const before = await dumpDirectory(server);
  await expect(
    importTexts(server, [
      MEMBERS + OHIO_MEMBER,
      OFFICES.replace('R900003', 'Z900009'),
    ]),
  ).rejects.toThrow('line 4: no member has Bioguide id Z900009');
  expect(await dumpDirectory(server)).toEqual(before);
});

test.each([
  ['deactivate 4 of 5 officials', MEMBERS],
  ['remove 3 of 4 district offices', OFFICES],
  ['remove 4 of 5 ZIPs', ZIPS],
])('refuses to %s without confirmation', async (message, text) => {
  const before = await dumpDirectory(server);
  await expect(importTexts(server, [keepFirstRow(text)])).rejects.toThrow(
    message,
  );
  expect(await dumpDirectory(server)).toEqual(before);
});

test('deactivates most officials once confirmed', async () => {
  const { status } = await importTexts(server, [keepFirstRow(MEMBERS)], {
    isConfirmed: true,
  });
  expect(status.officialCount).toBe(1);
});

test('the directory is as old as its oldest file', async () => {
  await importTexts(server, [MEMBERS], { asOf: '2020-06-15' });
  await importTexts(server, [`${ZIPS}94541,CA,14,1`, OFFICES], {
    asOf: '2024-11-12',
  });
  const { body } = await admin.get('/v1/admin/directory').expect(200);
  expect(body).toMatchObject({ asOf: '2020-06-15', isStale: true });
});

test('files imported without a date are not dated today', async () => {
  const { body } = await admin.get('/v1/me/officials').expect(200);
  expect(body.asOf).toBeNull();
});

test('an undated directory is stale once a Congress begins after its import', async () => {
  await server.database.query(
    sql`UPDATE directory_sources SET imported_on = '2020-06-15'`,
  );
  const { body } = await admin.get('/v1/admin/directory').expect(200);
  expect(body.isStale).toBe(true);
});

test('an unchanged file keeps its date when imported beside a changed one', async () => {
  await importTexts(server, [ZIPS], { asOf: '2020-06-15' });
  const { status } = await importTexts(server, [MEMBERS + OHIO_MEMBER, ZIPS]);
  expect(status.isStale).toBe(true);
});

test('a column that the file lacks keeps its stored values', async () => {
  await importTexts(server, [MEMBERS.replace('twitter', 'other')]);
  expect((await findOfficial('Raman')).socialHandle).toBe('RepRaman');
});

describe("an admin's contacts", () => {
  test('are kept, whether added, corrected or cleared', async () => {
    const contacts = {
      email: 'raman@house.test',
      phone: '+12025550100',
      socialHandle: null,
    };
    await editOfficial('Raman', contacts);
    await importTexts(server, [MEMBERS.replace('0119', '0120')]);
    expect(await findOfficial('Raman')).toMatchObject(contacts);
  });

  test('do not stop other contacts from following the file', async () => {
    await editOfficial('Raman', { socialHandle: 'PriyaRaman' });
    await importTexts(server, [MEMBERS.replace('0119', '0120')]);
    expect((await findOfficial('Raman')).phone).toBe('+12025550120');
  });

  test('in one office are kept while another office follows the file', async () => {
    const [albany, buffalo] = (await findOfficial('Okafor')).offices;
    await editOfficial('Okafor', {
      offices: [{ ...albany, faxNumber: '+15185550199' }, buffalo],
    });
    await importTexts(server, [OFFICES.replace('0150', '0151')]);
    expect((await findOfficial('Okafor')).offices).toMatchObject([
      { city: 'Albany', faxNumber: '+15185550199' },
      { city: 'Buffalo', phone: '+17165550151' },
    ]);
  });

  test('include offices added and removed', async () => {
    await editOfficial('Okafor', { offices: [{ city: 'Utica' }] });
    await importTexts(server, [OFFICES]);
    expect((await findOfficial('Okafor')).offices).toMatchObject([
      { city: 'Utica' },
    ]);
  });

  test('stay with a member who was added before the file listed them', async () => {
    const email = 'abbott@house.test';
    const { id } = await createOfficial(server, {
      ...OHIO_SEAT,
      lastName: 'Abbott',
      email,
    });
    await importTexts(server, [MEMBERS + OHIO_MEMBER]);
    expect(await findOfficial('Abbott')).toMatchObject({
      id,
      bioguideId: 'A900006',
      email,
    });
  });
});

describe('an action whose target is replaced', () => {
  async function importOverTarget({ bioguideId, state }) {
    const target = await createOfficial(server, {
      ...OHIO_SEAT,
      name: 'Pat Former',
      bioguideId,
    });
    const action = await createAction(server, await createPublisher(server), {
      targetMode: 'specific',
      targetOfficialIds: [target.id],
      state,
    });
    await importTexts(server, [MEMBERS + OHIO_MEMBER]);
    return server.database.query(sql`
      SELECT name FROM actions JOIN officials ON officials.id = ANY(target_official_ids)
      WHERE actions.id = ${action.id}`);
  }

  test.each([
    ['Lee Abbott', { bioguideId: null, state: 'published' }],
    ['Pat Former', { bioguideId: null, state: 'closed' }],
    ['Pat Former', { bioguideId: 'F900007', state: 'published' }],
  ])('targets %s given %j', async (name, scenario) => {
    expect(await importOverTarget(scenario)).toEqual([{ name }]);
  });
});
