import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'

import type { KeyValueStore } from '@/src/types/device'

export const secrets: KeyValueStore = {
  get: (key) => getItemAsync(key),
  // The default would keep a private feed from refreshing while an iPhone is locked.
  set: (key, value) => setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK }),
  remove: (key) => deleteItemAsync(key)
}
