import { getSeatCapacity, isSameSeat } from '@townbell/common/seats.js';

import { sql } from '../platform/database.js';
import { buildSinglePage } from '../platform/paging.js';
import { findOfficialsForDistrict } from './officials.js';
import { DIRECTORY_DATE } from './status.js';

function listVacantSeats({ state, district }, officials) {
  const seats = [];
  if (state !== null) {
    seats.push({ chamber: 'senate', state, district: null });
  }
  if (district !== null) {
    seats.push({ chamber: 'house', state, district });
  }
  return seats.flatMap(seat => {
    const holders = officials.filter(official => isSameSeat(official, seat));
    const vacancyCount = getSeatCapacity(seat) - holders.length;
    return Array.from({ length: vacancyCount }, () => seat);
  });
}

/** Returns who represents `state` and `district`, either of which may be null. */
export async function getDelegation(database, { state, district }) {
  const seat = { state, district };
  const officials = await findOfficialsForDistrict(database, seat);
  const { asOf, hasOfficials } = await database.queryOne(sql`
    SELECT ${DIRECTORY_DATE} AS as_of,
      EXISTS (SELECT FROM officials WHERE active) AS has_officials`);
  return {
    ...buildSinglePage(officials),
    ...seat,
    // Before the first import a seat is unknown, not vacant.
    vacantSeats: hasOfficials ? listVacantSeats(seat, officials) : [],
    asOf,
  };
}
