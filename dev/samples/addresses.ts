import type { CatalogSource } from '@/src/types/device'
import type { Login } from '@/src/types/records'

export const SAMPLE_FEEDS = {
  blog: { title: 'Towpath Notes', category: 'Travel', language: 'en', kind: 'article' },
  news: { title: 'Estuary Courier', category: 'News', language: 'en', kind: 'article' },
  arabic: { title: 'دفاتر الأفق', category: 'Culture', language: 'ar', kind: 'article' },
  podcast: { title: 'A Minute Outside', category: 'Science', language: 'en', kind: 'podcast' },
  members: { title: 'The Chart Drawer', category: 'Tech', language: 'en', kind: 'article' }
} satisfies Record<string, Omit<CatalogSource, 'url'>>

export type SampleFeed = keyof typeof SAMPLE_FEEDS
export type SampleName = SampleFeed | 'home' | 'opml'

/** The feeds that need no login. */
export const OPEN_FEEDS: SampleFeed[] = ['blog', 'news', 'arabic', 'podcast']

/** Opens the members' feed. */
export const TEST_LOGIN: Login = { username: 'member', password: 'contour' }

export function sampleAddress(origin: string, site: string, name: SampleName): string {
  const pages: Partial<Record<SampleName, string>> = { home: '', opml: 'feeds.opml' }
  return `${origin}/samples/${site}/${pages[name] ?? `${name}/feed.xml`}`
}
