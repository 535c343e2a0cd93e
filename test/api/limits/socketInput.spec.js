import { once } from 'node:events';

import { CLIENT_EVENTS } from '@townbell/common/socketEvents.js';
import fc from 'fast-check';

import { createUser } from '../../support/fixtures/users.js';
import { setUpProductionServer } from '../../support/productionServer.js';
import { connectSocket } from '../../support/socketClient.js';
import { EDGE_CASE_VALUES, valueArbitrary } from './arbitraries.js';
import { encodeHandshake, openRawSocket } from './rawSocket.js';

const PAYLOAD_KEYS = ['ids', 'feeds', 'actionIds'];
const EVENT_NAMES = [
  ...Object.values(CLIENT_EVENTS),
  'error',
  'disconnect',
  'newListener',
  '__proto__',
  'announcements',
  'resync',
  7,
];
const PACKET_PREFIXES = [
  '',
  '0',
  '2',
  '3',
  '5',
  '9',
  '40',
  '40/other,',
  '42',
  '421',
  '431',
  '44',
  '451-',
  '45999999-',
  '461-1',
];
const EVERY_EDGE_CASE = {
  examples: EDGE_CASE_VALUES.map(value => [value]),
  numRuns: 60,
};

const server = setUpProductionServer();

const frameArbitrary = fc.oneof(
  fc.uint8Array(),
  fc
    .tuple(fc.constantFrom(...PACKET_PREFIXES), valueArbitrary)
    .map(([prefix, value]) => prefix + JSON.stringify(value)),
  fc
    .tuple(
      fc.constantFrom('42', '421', '451-'),
      fc.constantFrom(...EVENT_NAMES),
      fc.array(valueArbitrary, { maxLength: 2 }),
    )
    .map(([prefix, name, args]) => prefix + JSON.stringify([name, ...args])),
);

test.each(Object.values(CLIENT_EVENTS))(
  '%s accepts a generated payload or calls it invalid',
  eventName =>
    fc.assert(
      fc.asyncProperty(valueArbitrary, async value => {
        const socket = await connectSocket(server, await createUser(server));
        for (const payload of [
          value,
          ...PAYLOAD_KEYS.map(key => ({ [key]: value })),
        ]) {
          const { error } = await socket.emitWithAck(eventName, payload);
          expect([undefined, 'invalid_input']).toContain(error?.code);
        }
        socket.close();
      }),
      EVERY_EDGE_CASE,
    ),
);

test('a handshake with a generated token is refused as unauthenticated', () =>
  fc.assert(
    fc.asyncProperty(valueArbitrary, async token => {
      await expect(connectSocket(server, { token })).rejects.toMatchObject({
        data: { code: 'unauthenticated' },
      });
    }),
    EVERY_EDGE_CASE,
  ));

test('generated frames do not crash the server', () =>
  fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.array(frameArbitrary, { minLength: 1, maxLength: 3 }),
      async (isAuthenticated, frames) => {
        const socket = await openRawSocket(server);
        if (isAuthenticated) {
          const { token } = await createUser(server);
          socket.send(encodeHandshake({ token }));
          await once(socket, 'message');
        }

        frames.forEach(frame => socket.send(frame));
        socket.close();
        await once(socket, 'close');

        await server.anonymous.get('/health').expect(200);
      },
    ),
    { numRuns: 300 },
  ));
