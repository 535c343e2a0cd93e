import { importTexts } from '../../support/directoryImport.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

/** Imports a table in which ZIP 43125 lies in `seats`, such as "OH,2". */
function importSeats(seats) {
  const lines = [
    'zip,state,district',
    '10001,NY,12',
    ...seats.map(seat => `43125,${seat}`),
  ];
  return importTexts(server, [lines.join('\n')]);
}

const CHOSEN_SEAT = { state: 'OH', district: 2 };

test.each([
  [
    'a district that is still allowed stays',
    CHOSEN_SEAT,
    ['OH,2', 'OH,3'],
    ['OH', 2],
  ],
  ['one candidate moves the user', CHOSEN_SEAT, ['OH,3'], ['OH', 3]],
  [
    'several candidates clear the district',
    CHOSEN_SEAT,
    ['OH,3', 'OH,4'],
    ['OH', null],
  ],
  [
    'candidates in other states clear the state',
    CHOSEN_SEAT,
    ['KY,4', 'IN,6'],
    [null, null],
  ],
  [
    'a ZIP that is no longer listed keeps its district',
    CHOSEN_SEAT,
    [],
    ['OH', 2],
  ],
  ['a manual choice stays', { state: 'OH', district: 9 }, ['OH,3'], ['OH', 9]],
  ['a user who never chose gets the only candidate', {}, ['OH,3'], ['OH', 3]],
])('%s', async (_, choice, newSeats, [state, district]) => {
  await importSeats(['OH,15', 'OH,2']);
  const user = await createUser(server);
  await user.patch('/v1/me', { zip: '43125', ...choice }).expect(200);

  await importSeats(newSeats);

  const { body } = await user.get('/v1/me');
  expect(body).toMatchObject({ zip: '43125', state, district });
});
