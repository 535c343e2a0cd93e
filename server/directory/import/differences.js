import { isDeepStrictEqual } from 'node:util';

/** Compares two Maps and returns the keys that were added, changed and removed. */
export function compareMaps(previous, next) {
  const nextKeys = [...next.keys()];
  return {
    previousCount: previous.size,
    added: nextKeys.filter(key => !previous.has(key)),
    changed: nextKeys.filter(
      key =>
        previous.has(key) &&
        !isDeepStrictEqual(previous.get(key), next.get(key)),
    ),
    removed: [...previous.keys()].filter(key => !next.has(key)),
  };
}

export function hasDifferences({ added, changed, removed }) {
  return added.length + changed.length + removed.length > 0;
}
