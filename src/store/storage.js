import { atom } from 'jotai';

// Raise this, with a migration, when the shape of a stored value changes.
const FORMAT_PREFIX = 'v1:';

/** Holds the MMKV instance that the entry point provides. */
export const storageAtom = atom(null);

/**
 * Creates an atom whose JSON value is stored under `getKey(get)`. While the key
 * is null the atom holds `initialValue` and ignores writes.
 */
export function createStoredAtom(getKey, initialValue) {
  const revisionAtom = atom(0);
  const storedAtom = atom(
    get => {
      get(revisionAtom);
      const key = getKey(get);
      const json = key && get(storageAtom).getString(FORMAT_PREFIX + key);
      return json ? JSON.parse(json) : initialValue;
    },
    (get, set, update) => {
      const key = getKey(get);
      if (key) {
        const value =
          typeof update === 'function' ? update(get(storedAtom)) : update;
        get(storageAtom).set(FORMAT_PREFIX + key, JSON.stringify(value));
        set(revisionAtom, revision => revision + 1);
      }
    },
  );
  return storedAtom;
}

/** Creates a stored atom that belongs to the installation and survives sign-out. */
export function createDeviceAtom(key, initialValue) {
  return createStoredAtom(() => key, initialValue);
}

export function removeStoredValues(store, keyPrefix) {
  const storage = store.get(storageAtom);
  storage
    .getAllKeys()
    .filter(key => key.startsWith(FORMAT_PREFIX + keyPrefix))
    .forEach(key => storage.remove(key));
}
