import type { Catalog } from '@/src/types/device'

export const bundledCatalog: Catalog = {
  // A test checks that this begins the SHA-256 of the file.
  version: '1ce842b78147',
  load: async () => require('./sources.json')
}
