import type { Catalog } from '@/src/types/device'

export const bundledCatalog: Catalog = {
  // A test checks that this begins the SHA-256 of the file.
  version: '108183f749cf',
  load: async () => require('./sources.json')
}
