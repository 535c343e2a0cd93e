/** Tells whether `official` represents the state and district of `user`. */
export function isOwnOfficial(official, user) {
  return (
    official.state === user.state &&
    (official.chamber === 'senate' || official.district === user.district)
  );
}

export function isChamberTargeted(action, chamber) {
  return action.chamber === 'both' || action.chamber === chamber;
}

/** Tells whether `action` asks `user` to contact `official`. */
export function isTarget(action, official, user) {
  if (!official.active) {
    return false;
  }
  if (action.targetMode === 'specific') {
    return action.targetOfficialIds.includes(official.id);
  }
  return (
    isOwnOfficial(official, user) && isChamberTargeted(action, official.chamber)
  );
}

/** Filters `officials` to the targets of `user`, their own officials first. */
export function resolveTargets(action, officials, user) {
  const targets = officials.filter(official =>
    isTarget(action, official, user),
  );
  return [
    ...targets.filter(official => isOwnOfficial(official, user)),
    ...targets.filter(official => !isOwnOfficial(official, user)),
  ];
}
