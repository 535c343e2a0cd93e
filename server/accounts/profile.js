import { isManualSeat, matchSeat } from '@townbell/common/seats.js';
import { listDistricts } from '@townbell/common/states.js';

import {
  listCandidateDistricts,
  lockZipTableForReading,
  requireValidDistrict,
} from '../directory/districts.js';
import { ANNOUNCEMENTS } from '../platform/announcements.js';
import { sql } from '../platform/database.js';
import { USER_COLUMNS, lockActiveUser } from './users.js';

const SEAT_FIELDS = ['zip', 'state', 'district'];

/** Returns the only district that `state` and the ZIP allow, else null. */
function findOnlyDistrict(state, candidates) {
  if (state === null) {
    return null;
  }
  const districts = listDistricts(state);
  if (districts.length === 1) {
    return districts[0];
  }
  return matchSeat(candidates.filter(candidate => candidate.state === state))
    .district;
}

// An unchanged ZIP keeps the user's earlier choice; a new one is matched again.
function resolveSeat(user, changes, candidates) {
  const isNewZip = 'zip' in changes && changes.zip !== user.zip;
  const defaultSeat = isNewZip ? matchSeat(candidates) : user;
  const { state = defaultSeat.state } = changes;
  const defaultDistrict =
    state === defaultSeat.state ? defaultSeat.district : null;
  const { district = defaultDistrict } = changes;
  return { state, district: district ?? findOnlyDistrict(state, candidates) };
}

async function updateSeat(transaction, user, changes) {
  const { zip = user.zip } = changes;
  const candidates = await listCandidateDistricts(transaction, zip);
  const seat = resolveSeat(user, changes, candidates);
  requireValidDistrict(seat);
  await transaction.query(sql`
    UPDATE users
    SET zip = ${zip}, state = ${seat.state}, district = ${seat.district},
      is_district_manual = ${isManualSeat(seat, candidates)}
    WHERE id = ${user.id}`);
}

/** Applies the output of profileChangesSchema and returns the User. */
export function updateProfile({ database, announcer }, userId, changes) {
  const isSeatAffected = SEAT_FIELDS.some(field => field in changes);
  return database.runTransaction(async transaction => {
    // An import locks the ZIP table and then users, so this does the same.
    if (isSeatAffected) {
      await lockZipTableForReading(transaction);
    }
    const user = await lockActiveUser(transaction, userId);
    if (isSeatAffected) {
      await updateSeat(transaction, user, changes);
    }

    const profile = { ...user, ...changes };
    const isRenamed = profile.displayName !== user.displayName;
    if (isRenamed || profile.visibilityDefault !== user.visibilityDefault) {
      transaction.onCommit(() =>
        announcer.announce(ANNOUNCEMENTS.userChanged, { userId, isRenamed }),
      );
    }
    return transaction.queryOne(sql`
      UPDATE users
      SET display_name = ${profile.displayName}, street = ${profile.street},
        visibility_default = ${profile.visibilityDefault}, is_onboarded = ${profile.isOnboarded}
      WHERE id = ${userId}
      RETURNING ${USER_COLUMNS}`);
  });
}
