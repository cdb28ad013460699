import type { Db } from '@/src/core/db/database'
import { findEntries, type StoredEntry } from '@/src/core/db/entries'
import { baseOf } from '@/src/core/parsing/keys'
import type { ParsedItem } from '@/src/types/parsed'
import { hashText } from '@/src/utils/hash'

/** What stays the same when a publisher regenerates its guids: the title, with the enclosure or else the link. */
export function storyOf({ guid, title, enclosureUrl, link }: Pick<ParsedItem, 'guid' | 'title' | 'enclosureUrl' | 'link'>): string {
  return hashText(`${title}\n${enclosureUrl ?? link ?? guid}`)
}

/** An item with its words for the search index. */
export type Arrival = ParsedItem & { words: string }

export interface Match {
  item: Arrival
  story: string
  /** The entry that the item continues, under its own key or one that has left the feed. */
  entry: StoredEntry | undefined
}

export async function matchEntries(db: Db, feedId: string, items: Arrival[], listedGuids: ReadonlySet<string>): Promise<Match[]> {
  const guids = items.map(({ guid }) => guid)
  const byGuid = new Map((await findEntries(db, feedId, 'guid', guids)).map((entry) => [entry.guid, entry]))
  const matches = items.map((item): Match => ({ item, story: storyOf(item), entry: byGuid.get(item.guid) }))

  const strangers = matches.filter(({ entry }) => !entry)
  const stories = strangers.map(({ story }) => story)
  const vacant = (await findEntries(db, feedId, 'story', stories)).filter(({ guid }) => !listedGuids.has(guid))
  for (const match of strangers) {
    // Under a link that all entries share, a title can come round again, so the date has to agree too.
    const index = vacant.findIndex(
      ({ story, publishedAt }) =>
        story === match.story && (baseOf(match.item.guid) === match.item.guid || publishedAt === match.item.publishedAt)
    )
    if (index >= 0) [match.entry] = vacant.splice(index, 1)
  }
  return matches
}
