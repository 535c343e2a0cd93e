/** Counts code points, as PostgreSQL's char_length does. */
export function countCharacters(text) {
  return [...text].length;
}

export function formatCount(count) {
  return count.toLocaleString('en-US');
}

/** formatQuantity(3, 'call') returns "3 calls". */
export function formatQuantity(count, singular, plural = `${singular}s`) {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** Joins phrases as "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(phrases) {
  if (phrases.length < 2) {
    return phrases.join('');
  }
  return `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`;
}
