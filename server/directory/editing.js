import { randomUUID } from 'node:crypto';

import { formatOfficialName } from '@townbell/common/officials.js';
import { officialSchema } from '@townbell/common/schemas/officials.js';
import { getSeatCapacity, isSameSeat } from '@townbell/common/seats.js';
import { formatList } from '@townbell/common/text.js';

import { sql } from '../platform/database.js';
import { ApiError, requireFound } from '../platform/errors.js';
import { parseInput } from '../platform/validation.js';
import { findOfficial, findOfficialsForDistrict } from './officials.js';
import { lockDirectory, saveOfficials } from './officialWrites.js';

async function requireVacantSeat(transaction, official) {
  const delegation = await findOfficialsForDistrict(transaction, official);
  const holders = delegation.filter(
    holder => holder.id !== official.id && isSameSeat(holder, official),
  );
  if (holders.length >= getSeatCapacity(official)) {
    const field = official.chamber === 'house' ? 'district' : 'state';
    const names = formatList(holders.map(formatOfficialName));
    throw new ApiError('conflict', {
      fields: {
        [field]: `Already represented by ${names}. Deactivate the outgoing member first.`,
      },
    });
  }
}

async function requireUniqueBioguideId(transaction, { id, bioguideId }) {
  const owner = await transaction.queryOne(
    sql`SELECT name FROM officials WHERE bioguide_id = ${bioguideId} AND id <> ${id}`,
  );
  if (owner) {
    throw new ApiError('conflict', {
      fields: { bioguideId: `${owner.name} already has this Bioguide ID.` },
    });
  }
}

async function saveOfficial(transaction, official, now) {
  await requireUniqueBioguideId(transaction, official);
  if (official.active) {
    await requireVacantSeat(transaction, official);
  }
  await saveOfficials(transaction, [official], now);
  return findOfficial(transaction, official.id);
}

export function addOfficial({ database, clock }, fields) {
  return database.runTransaction(async transaction => {
    await lockDirectory(transaction);
    const official = { ...fields, id: randomUUID() };
    return saveOfficial(transaction, official, clock.now());
  });
}

/** `changes` are validated together with the stored fields that they leave out. */
export function editOfficial({ database, clock }, id, changes) {
  return database.runTransaction(async transaction => {
    await lockDirectory(transaction);
    const stored = requireFound(await findOfficial(transaction, id));
    const fields = parseInput(officialSchema, { ...stored, ...changes });
    return saveOfficial(transaction, { ...fields, id }, clock.now());
  });
}
