import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export { deleteItemAsync as removeStored, getItemAsync as readStored };

/** Background runs mostly come while the phone is locked, when iOS by default withholds the keychain. */
export const writeStored = (key: string, value: string) =>
  setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK });

const UPGRADED = 'readableWhenLocked';

/** An item keeps the protection that it was made with, so those of 0.1.0 are made again, once. */
export async function upgradeStored(keys: string[]) {
  if (await getItemAsync(UPGRADED)) return;
  for (const key of keys) {
    const value = await getItemAsync(key);
    if (value === null) continue;
    await deleteItemAsync(key);
    await writeStored(key, value);
  }
  await writeStored(UPGRADED, 'yes');
}
