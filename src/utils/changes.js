/** Returns the fields that differ, so that a save keeps a colleague's other edits. */
export function pickChangedFields(content, savedContent) {
  const entries = Object.entries(content).filter(
    ([field, value]) =>
      JSON.stringify(value) !== JSON.stringify(savedContent[field]),
  );
  return Object.fromEntries(entries);
}
