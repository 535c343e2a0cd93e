import { formatSeat } from './officials.js';
import { STATES, hasSenators, listDistricts } from './states.js';

const SENATORS_PER_STATE = 2;

/** Returns how many active officials can share a chamber, state and district. */
export function getSeatCapacity({ chamber, state }) {
  if (chamber === 'house') {
    return 1;
  }
  return hasSenators(state) ? SENATORS_PER_STATE : 0;
}

/** Compares state and district. A senator's district is null. */
export function isSameSeat(first, second) {
  return first.state === second.state && first.district === second.district;
}

/** Returns a message if `state` has no such `district`, else null. */
export function findDistrictError({ state, district }) {
  const districts = listDistricts(state);
  if (districts.includes(district)) {
    return null;
  }
  return districts.length === 1
    ? `${STATES[state].name} has one at-large district.`
    : `${STATES[state].name} has districts 1 to ${districts.length}.`;
}

/** Returns "New York" for a Senate seat, otherwise "NY-12" or "VT at-large". */
export function formatConstituency(seat) {
  return seat.district === null ? STATES[seat.state].name : formatSeat(seat);
}

/**
 * Returns the `{ state, district }` that all of a ZIP's `candidates` share.
 * Either is null where they disagree: a district is never guessed.
 */
export function matchSeat(candidates) {
  const states = new Set(candidates.map(candidate => candidate.state));
  return {
    state: states.size === 1 ? candidates[0].state : null,
    district: candidates.length === 1 ? candidates[0].district : null,
  };
}

/** A seat is manual when the ZIP's `candidates` do not include it. */
export function isManualSeat({ state, district }, candidates) {
  const isOffered = candidates.some(
    candidate =>
      candidate.state === state &&
      (district === null || candidate.district === district),
  );
  return state !== null && !isOffered;
}
