import { resolveTargets } from '@townbell/common/targets.js';

import { useMyOfficials } from './officials';
import { useUser } from './session';

/** Lists the officials whom `action` asks `user` to contact. */
export function listTargets(action, user, ownOfficials) {
  const candidates =
    action.targetMode === 'specific' ? action.targetOfficials : ownOfficials;
  return resolveTargets(action, candidates, user);
}

/** Returns `{ targets, delegationQuery }`. */
export function useTargets(action) {
  const user = useUser();
  const delegationQuery = useMyOfficials();
  return {
    targets: listTargets(action, user, delegationQuery.data?.items ?? []),
    delegationQuery,
  };
}
