import { subHours } from 'date-fns/subHours';

import { APPLICATION } from './content/publishers.js';
import { insertRows } from './insertRows.js';

/** Leaves one publisher application and one report for the admin. */
export async function seedAdminQueues(
  { transaction, random, now },
  { users, actionByKey },
) {
  const [applicant, reporter] = random.drawSample(users, 2);
  await insertRows(transaction, 'publishers', [
    { ...APPLICATION, applicantId: applicant.id, createdAt: subHours(now, 20) },
  ]);
  await insertRows(transaction, 'reports', [
    {
      reporterId: reporter.id,
      targetType: 'action',
      targetId: actionByKey.nightBuses.id,
      reason:
        'It says a ride home can cost two hours of pay, but gives no source for that.',
      createdAt: subHours(now, 3),
    },
  ]);
}
