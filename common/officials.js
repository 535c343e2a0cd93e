import { AT_LARGE_DISTRICT, hasSenators } from './states.js';

function getTitles({ chamber, state }) {
  if (chamber === 'senate') {
    return { full: 'Senator', short: 'Sen.' };
  }
  if (state === 'PR') {
    return { full: 'Resident Commissioner', short: 'Res. Comm.' };
  }
  if (!hasSenators(state)) {
    return { full: 'Delegate', short: 'Del.' };
  }
  return { full: 'Representative', short: 'Rep.' };
}

/** Returns "Sen. Dana Okafor". */
export function formatOfficialName(official) {
  return `${getTitles(official).short} ${official.name}`;
}

/** Returns "Senator Okafor". */
export function formatOfficialSalutation(official) {
  return `${getTitles(official).full} ${official.lastName}`;
}

/** Returns "NY" for a senator, otherwise "NY-12" or "VT at-large". */
export function formatSeat({ state, district }) {
  if (district === null) {
    return state;
  }
  return district === AT_LARGE_DISTRICT
    ? `${state} at-large`
    : `${state}-${district}`;
}

/** Formats a stored number, "+12025550141", as "(202) 555-0141". */
export function formatPhoneNumber(number) {
  return `(${number.slice(2, 5)}) ${number.slice(5, 8)}-${number.slice(8)}`;
}

/** Lists the offices that have a phone number, Washington first. */
export function listCallableOffices(official) {
  const washingtonOffice = { city: 'Washington', phone: official.phone };
  return [washingtonOffice, ...official.offices].filter(office => office.phone);
}

/** Returns the Washington fax number, else a district office's, else null. */
export function getFaxNumber(official) {
  const districtOffice = official.offices.find(office => office.faxNumber);
  return official.faxNumber ?? districtOffice?.faxNumber ?? null;
}

/** Returns the page to write on when there is no email address, or null. */
export function getContactPageUrl(official) {
  return official.email ? null : (official.contactFormUrl ?? official.website);
}

/** Tells whether `official` has the contact that a CONTACT_METHODS entry needs. */
export function isReachable(official, method) {
  const contactByMethod = {
    call: listCallableOffices(official)[0],
    email: official.email,
    fax: getFaxNumber(official),
    tweet: official.socialHandle,
  };
  return Boolean(contactByMethod[method]);
}
