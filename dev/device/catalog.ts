import { bundledCatalog } from '@/src/core/feeds/catalog/bundled'
import type { Catalog } from '@/src/types/device'
import { hashText } from '@/src/utils/hash'

import { OPEN_FEEDS, SAMPLE_FEEDS, sampleAddress, type SampleFeed } from '../samples/addresses'
import { switches } from '../switches'

const STARTER_SETS: Partial<Record<SampleFeed, string>> = { news: 'News', arabic: 'News', podcast: 'Podcasts' }

const samples = OPEN_FEEDS.map((feed) => ({
  ...SAMPLE_FEEDS[feed],
  url: sampleAddress(location.origin, switches.get().site, feed),
  starter: STARTER_SETS[feed]
}))

export const catalog: Catalog = {
  version: `${bundledCatalog.version}-${hashText(JSON.stringify(samples))}`,
  load: async () => [...samples, ...(await bundledCatalog.load())]
}
