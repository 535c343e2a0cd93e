import { formatQuantity } from '@townbell/common/text.js';

import { OperatorError } from '../platform/errors.js';
import { parseSettings } from '../platform/settings.js';
import { withContext } from './commandContext.js';
import {
  buildFailure,
  checkAdmins,
  checkDatabase,
  checkDirectory,
  checkFax,
  checkJobs,
  checkSmtp,
} from './diagnostics.js';

async function printCheck(name, check, context) {
  let result;
  try {
    result = await check(context);
  } catch (error) {
    result = buildFailure(error.message.replaceAll('\n', ' '));
  }
  console.log(`${result.status.padEnd(5)}${name.padEnd(11)}${result.message}`);
  return result.status;
}

async function printChecks(context) {
  const databaseStatus = await printCheck('Database', checkDatabase, context);
  const checks = {
    SMTP: checkSmtp,
    Fax: checkFax,
    ...(databaseStatus === 'ok' && {
      Directory: checkDirectory,
      Admins: checkAdmins,
      Jobs: checkJobs,
    }),
  };
  const statuses = [databaseStatus];
  for (const [name, check] of Object.entries(checks)) {
    statuses.push(await printCheck(name, check, context));
  }
  return statuses;
}

/** Changes nothing and sends nothing. Throws if any check fails. */
export async function runCheck(_, environment) {
  const settings = parseSettings(environment);
  const statuses = await withContext(settings.databaseUrl, context =>
    printChecks({ ...context, settings }),
  );
  const failureCount = statuses.filter(status => status === 'FAIL').length;
  if (failureCount > 0) {
    throw new OperatorError(`${formatQuantity(failureCount, 'check')} failed.`);
  }
}
