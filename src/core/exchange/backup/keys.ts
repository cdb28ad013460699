import type { Db } from '@/src/core/db/database'
import { type Entry, findEntries, type StoredEntry } from '@/src/core/db/entries'

export type Key = Pick<Entry, 'guid' | 'story' | 'publishedAt'>

// A bulletin can keep its title and link from one day to the next.
const issueOf = ({ story, publishedAt }: Key): string => `${story} ${publishedAt}`

/** The entry for each key: under its guid, or else the only one with its story and date, since guids can change after a backup is made. */
export async function entriesFor(db: Db, feedId: string, keys: Key[]): Promise<(StoredEntry | undefined)[]> {
  const guids = keys.map(({ guid }) => guid)
  const byGuid = new Map((await findEntries(db, feedId, 'guid', guids)).map((entry) => [entry.guid, entry]))
  const stories = keys.filter(({ guid }) => !byGuid.has(guid)).map(({ story }) => story)
  const byIssue = new Map<string, StoredEntry | undefined>()
  for (const entry of await findEntries(db, feedId, 'story', stories)) {
    byIssue.set(issueOf(entry), byIssue.has(issueOf(entry)) || byGuid.has(entry.guid) ? undefined : entry)
  }
  return keys.map((key) => {
    const entry = byGuid.get(key.guid) ?? byIssue.get(issueOf(key))
    byIssue.delete(issueOf(key))
    return entry
  })
}

/** An entry for what the feed has yet to be seen listing. */
export function unlistedEntry({ guid, story, publishedAt }: Key, awaitedState: Entry['awaitedState'], now: number): Entry {
  return { guid, story, publishedAt, awaitedState, fingerprint: '', leftFeedAt: now }
}
