import * as Keychain from 'react-native-keychain';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';

const STORAGE_ID = 'townbell';
const KEYCHAIN_SERVICE = 'org.townbell.app.storage';
// 24 bytes are 32 base64 characters, MMKV's longest AES-256 key.
const KEY_BYTE_COUNT = 24;

async function createEncryptionKey() {
  const bytes = crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
  const key = btoa(String.fromCharCode(...bytes));
  await Keychain.setGenericPassword(STORAGE_ID, key, {
    service: KEYCHAIN_SERVICE,
    // Background fetch runs while the phone is locked.
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  return key;
}

/** Opens MMKV, encrypted with a random key that the keychain holds. */
export async function openEncryptedStorage() {
  const credentials = await Keychain.getGenericPassword({
    service: KEYCHAIN_SERVICE,
  });
  if (!credentials) {
    // A file restored from another phone's backup cannot be read without its key.
    deleteMMKV(STORAGE_ID);
  }
  const encryptionKey = credentials
    ? credentials.password
    : await createEncryptionKey();
  return createMMKV({
    id: STORAGE_ID,
    encryptionKey,
    encryptionType: 'AES-256',
  });
}
