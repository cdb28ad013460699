import type { KeyValueStore } from '@/src/types/device'

const PREFIX = 'dev.secret.'

/** A browser has no keychain, so these are stored in the clear. */
export const secrets: KeyValueStore = {
  get: async (key) => localStorage.getItem(PREFIX + key),
  set: async (key, value) => localStorage.setItem(PREFIX + key, value),
  remove: async (key) => localStorage.removeItem(PREFIX + key)
}
