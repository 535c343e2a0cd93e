import { MINUTE_MS } from '@townbell/common/constants.js';

import { sql } from '../../server/platform/database.js';
import { moveJobsEarlier } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { expectRecovery, RECOVERY_OPTIONS } from './support/recovery.js';
import { injectSmtpFault, setUpScenario } from './support/scenario.js';

const scenario = setUpScenario();

async function countLetters(attemptCount) {
  const rows = await scenario.database.query(
    sql`SELECT FROM outbound_messages WHERE attempts = ${attemptCount}`,
  );
  return rows.length;
}

test.each(['hang', 'refuse', 'disconnect'])(
  'a letter that meets the SMTP fault "%s" is sent once, by its first retry',
  async fault => {
    const { database, load, nodes } = scenario;

    await Promise.all(nodes.map(node => injectSmtpFault(node, fault)));
    nodes.forEach(({ smtp }) => {
      smtp.fault = null;
    });
    await load.stop();
    await waitUntil(
      async () => (await countLetters(0)) === 0,
      RECOVERY_OPTIONS,
    );
    await moveJobsEarlier(database, MINUTE_MS);

    await expectRecovery(scenario);
    expect(await countLetters(2)).toBe(
      nodes[0].smtp.faultCount + nodes[1].smtp.faultCount,
    );
  },
);
