import { randomUUID } from 'node:crypto';

import { getWashingtonDate } from '@townbell/common/calls.js';
import {
  hasSenators,
  listDistricts,
  STATE_CODES,
} from '@townbell/common/states.js';
import { isOwnOfficial } from '@townbell/common/targets.js';

import { saveSourceDates } from '../../server/directory/status.js';
import { buildName } from './content/names.js';
import { HOME_OFFICIALS } from './content/officials.js';
import { DISTRICT_ZIPS, HOME_ADDRESS } from './content/zips.js';
import { insertRows } from './insertRows.js';

// Lower indexes name the users.
const NAME_INDEX_OFFSET = 500;
const PARTIES = ['Democrat', 'Republican', 'Independent'];
const CONTACT_PROBABILITY = 0.7;

function listSeats(state) {
  const senateSeat = { chamber: 'senate', state, district: null };
  return [
    ...(hasSenators(state) ? [senateSeat, senateSeat] : []),
    ...listDistricts(state).map(district => ({
      chamber: 'house',
      state,
      district,
    })),
  ];
}

/** 555-0100 to 555-0199 are reserved for fiction, so numbers repeat. */
function buildPhoneNumber(index) {
  return `+120255501${String(index % 100).padStart(2, '0')}`;
}

function buildOfficial(fields, { random, now }) {
  const host = `${fields.lastName.toLowerCase()}.${fields.chamber}.test`;
  return {
    id: randomUUID(),
    party: random.drawItem(PARTIES),
    email: `office@${host}`,
    socialHandle: `${fields.lastName}_test`,
    website: `https://${host}/`,
    contactFormUrl: `https://${host}/contact`,
    active: true,
    updatedAt: now,
    offices: [],
    ...fields,
  };
}

function generateOfficial(seat, index, { random, now }) {
  const official = buildOfficial(
    {
      ...seat,
      ...buildName(NAME_INDEX_OFFSET + index),
      phone: buildPhoneNumber(index * 2),
    },
    { random, now },
  );
  const hasEmail = random.drawBoolean(CONTACT_PROBABILITY);
  const hasFax = random.drawBoolean(CONTACT_PROBABILITY);
  return {
    ...official,
    email: hasEmail ? official.email : null,
    faxNumber: hasFax ? buildPhoneNumber(index * 2 + 1) : null,
  };
}

/** Returns `{ officials, officialByKey }`; the keys are those of HOME_OFFICIALS. */
export async function seedDirectory({ transaction, random, now }) {
  const officialByKey = Object.fromEntries(
    Object.entries(HOME_OFFICIALS).map(([key, fields]) => [
      key,
      buildOfficial(fields, { random, now }),
    ]),
  );
  const otherOfficials = STATE_CODES.flatMap(listSeats)
    .filter(seat => !isOwnOfficial(seat, HOME_ADDRESS))
    .map((seat, index) => generateOfficial(seat, index, { random, now }));
  const officials = [...Object.values(officialByKey), ...otherOfficials];

  await insertRows(
    transaction,
    'officials',
    officials.map(({ offices, ...row }) => row),
  );
  await insertRows(
    transaction,
    'district_offices',
    officials.flatMap(({ id, offices }) =>
      offices.map(office => ({ ...office, officialId: id })),
    ),
  );
  await insertRows(transaction, 'district_zips', DISTRICT_ZIPS);
  await saveSourceDates(transaction, ['members', 'offices', 'zips'], {
    asOf: getWashingtonDate(now),
    now,
  });
  return { officials, officialByKey };
}
