import { emailSchema } from '@townbell/common/schemas/fields.js';

import { grantAdminRole } from '../accounts/admins.js';
import { OperatorError } from '../platform/errors.js';
import { withMigratedContext } from './commandContext.js';

export async function runGrantAdmin({ positionals }, environment) {
  const { success, data: email } = emailSchema.safeParse(positionals[0]);
  if (!success || positionals.length > 1) {
    throw new OperatorError(
      'grant-admin takes one email address, like name@example.org.',
    );
  }
  await withMigratedContext(environment, context =>
    grantAdminRole(context, email),
  );
  console.log(`${email} is an admin. Sign in to the app with that address.`);
}
