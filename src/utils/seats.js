import { formatConstituency } from '@townbell/common/seats.js';
import {
  AT_LARGE_DISTRICT,
  STATES,
  STATE_CODES,
  listDistricts,
} from '@townbell/common/states.js';

export const STATE_OPTIONS = STATE_CODES.map(code => ({
  value: code,
  label: STATES[code].name,
}));

export function listDistrictOptions(state) {
  return listDistricts(state).map(district => ({
    value: district,
    label: district === AT_LARGE_DISTRICT ? 'At-large' : `District ${district}`,
  }));
}

/** Returns the district of a state that has only one, else null. */
export function getDefaultDistrict(state) {
  return state && listDistricts(state).length === 1 ? AT_LARGE_DISTRICT : null;
}

/** Returns "NY-12 · Independent". */
export function describeOfficial(official) {
  return `${formatConstituency(official)} · ${official.party}`;
}
