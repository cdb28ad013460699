import { HOUR } from '@/src/utils/time'

import { SAMPLE_FEEDS, type SampleFeed } from './addresses'
import { arabic } from './content/arabic'
import { blog } from './content/blog'
import { members } from './content/members'
import { news } from './content/news'
import { podcast } from './content/podcast'
import type { DatedEntry, Edition, Publication } from './types'

const PUBLICATIONS: Record<SampleFeed, Publication> = { blog, news, arabic, podcast, members }

/** Dates count back from the time given and then stay, so that an unchanged feed keeps its ETag. */
export function createEdition(root: string, name: SampleFeed, now: number): Edition {
  const { title, language } = SAMPLE_FEEDS[name]
  const entries = PUBLICATIONS[name].entries.map((entry) => ({ ...entry, date: new Date(now - entry.hoursOld * HOUR) }))
  return { ...PUBLICATIONS[name], root, name, title, language, entries }
}

/** Adds a numbered follow-up to the publication's lead story. */
export function publish({ name, entries }: Edition, date: Date): DatedEntry {
  const written = PUBLICATIONS[name].entries
  const [lead] = written
  const part = entries.length - written.length + 2
  entries.unshift({ ...lead, slug: `${lead.slug}-${part}-${date.getTime()}`, title: `${lead.title} (${part})`, date })
  return entries[0]
}
