// Three-way merges. A contact that differs from its last imported value was
// entered by an admin and is kept; every other contact follows the file.
import { isDeepStrictEqual } from 'node:util';

const CONTACT_FIELDS = ['phone', 'socialHandle', 'website', 'contactFormUrl'];

function mergeValue({ stored, lastImported, incoming }) {
  return isDeepStrictEqual(stored, lastImported) ? incoming : stored;
}

/** Drops ids and sorts, so that equal lists compare equal. */
export function normalizeOffices(offices) {
  return offices
    .map(({ city, phone, faxNumber }) => ({ city, phone, faxNumber }))
    .sort((first, second) =>
      JSON.stringify(first).localeCompare(JSON.stringify(second), 'en'),
    );
}

/** Returns `official` updated from `member`. A column that the file lacks changes nothing. */
export function mergeMember(official, { line, ...member }) {
  const merged = {
    ...official,
    ...member,
    active: true,
    importedContacts: { ...official.importedContacts },
  };
  for (const field of CONTACT_FIELDS.filter(name => name in member)) {
    merged[field] = mergeValue({
      stored: official[field] ?? null,
      lastImported: official.importedContacts[field] ?? null,
      incoming: member[field],
    });
    merged.importedContacts[field] = member[field];
  }
  return merged;
}

/** Returns `official` with `officeRows` merged in, city by city. */
export function mergeOffices(official, officeRows) {
  const incoming = normalizeOffices(officeRows);
  const lastImported = official.importedContacts.offices ?? [];
  const cities = new Set(
    [...official.offices, ...incoming].map(office => office.city),
  );
  const offices = [...cities].flatMap(city => {
    const isInCity = office => office.city === city;
    return mergeValue({
      stored: official.offices.filter(isInCity),
      lastImported: lastImported.filter(isInCity),
      incoming: incoming.filter(isInCity),
    });
  });
  return {
    ...official,
    offices: normalizeOffices(offices),
    importedContacts: { ...official.importedContacts, offices: incoming },
  };
}
