import type { Db } from '@/src/core/db/database'
import { departedEntriesDated, describeEntries, findEntries, type StoredEntry } from '@/src/core/db/entries'
import { findFormerKeys } from '@/src/core/parsing/changedKeys'
import { baseOf } from '@/src/core/parsing/keys'
import { resolveLink } from '@/src/core/parsing/links'
import { isBareNote } from '@/src/core/parsing/stories'
import { compared, fingerprintOf, hashIn, traitsIn, traitsOf } from '@/src/core/parsing/traits'
import type { KnownEntry, ParsedItem } from '@/src/types/parsed'
import { chunks } from '@/src/utils/chunks'
import { groupBy } from '@/src/utils/groupBy'
import { hashText } from '@/src/utils/hash'
import { runWithPauses } from '@/src/utils/steps'

const ENTRIES_PER_QUERY = 500

/** The title, with the enclosure or else the link. Backups and database 1 know a story by this, so it must never change. */
export function storyOf({ guid, title, enclosureUrl, link }: Pick<ParsedItem, 'guid' | 'title' | 'enclosureUrl' | 'link'>): string {
  return hashText(`${title}\n${enclosureUrl ?? link ?? guid}`)
}

/** An item with its words for the search index. */
export type Arrival = ParsedItem & { words: string }

type Matchable = Pick<ParsedItem, 'guid' | 'title' | 'enclosureUrl' | 'link' | 'publishedAt'>

export interface Match<Item = Arrival> {
  item: Item
  story: string
  /** The entry that the item continues, under its own key or one that has left the feed. */
  entry: StoredEntry | undefined
}

export interface Keys {
  listed: ReadonlySet<string>
  /** How many of those were not listed before. */
  newCount: number
  /** From a new key to the one that its story had before. */
  former: ReadonlyMap<string, string>
}

/** An entry from a backup or from database 1 has no fingerprint, so it gets the traits of whatever is stored about it. */
export async function withFingerprints(db: Db, feedId: string, entries: KnownEntry[]): Promise<KnownEntry[]> {
  const fingerprints = new Map<string, string>()
  const lacking = entries.filter(({ fingerprint }) => !fingerprint).map(({ guid }) => guid)
  for (const guids of chunks(lacking, ENTRIES_PER_QUERY)) {
    for (const { guid, title, publishedAt, link, enclosureUrl } of await describeEntries(db, feedId, guids)) {
      const traits = traitsOf({ title, date: publishedAt, link: link ?? resolveLink(baseOf(guid)), audio: enclosureUrl, text: '' })
      fingerprints.set(guid, fingerprintOf('', traits))
    }
  }
  return lacking.length === 0
    ? entries
    : entries.map(({ guid, fingerprint }) => ({ guid, fingerprint: fingerprints.get(guid) ?? fingerprint }))
}

/** Compares the entries that a feed lists now with those that it listed before, to find the stories whose keys have changed. */
export async function compareKeys(
  db: Db,
  feedId: string,
  before: KnownEntry[],
  now: KnownEntry[],
  yieldToScreen: () => Promise<void>
): Promise<Keys> {
  const listed = new Set(now.map(({ guid }) => guid))
  const listedBefore = new Set(before.map(({ guid }) => guid))
  const newcomers = now.filter(({ guid }) => !listedBefore.has(guid))
  const departed = new Map(before.filter(({ guid }) => !listed.has(guid)).map((entry) => [entry.guid, entry]))
  for (const some of chunks(newcomers, ENTRIES_PER_QUERY)) {
    const seconds = new Set(compared(some).map(({ traits }) => (traits.date ? Number(traits.date) : null)))
    for (const entry of await withFingerprints(db, feedId, await departedEntriesDated(db, feedId, [...seconds]))) {
      // A note that comes again after a time away is news, though its words are the same.
      if (!listed.has(entry.guid) && !isBareNote(traitsIn(entry.fingerprint))) departed.set(entry.guid, entry)
    }
    await yieldToScreen()
  }
  const newKeys = new Set(newcomers.map(({ guid }) => guid))
  const former = departed.size > 0 ? await runWithPauses(findFormerKeys(now, newKeys, [...departed.values()]), yieldToScreen) : new Map()
  return { listed, newCount: newKeys.size, former }
}

export async function matchEntries<Item extends Matchable>(
  db: Db,
  feedId: string,
  items: Item[],
  { listed, former }: Keys
): Promise<Match<Item>[]> {
  const guids = items.flatMap(({ guid }) => [guid, former.get(guid) ?? guid])
  const byGuid = new Map((await findEntries(db, feedId, 'guid', guids)).map((entry) => [entry.guid, entry]))
  const matches = items.map((item): Match<Item> => ({
    item,
    story: storyOf(item),
    entry: byGuid.get(item.guid) ?? byGuid.get(former.get(item.guid) ?? item.guid)
  }))

  // Of an entry that no document has shown yet, such as a read mark from a backup, little more than its story and date is known.
  const unmatched = matches.filter(({ entry }) => !entry)
  const stories = unmatched.map(({ story }) => story)
  const unseen = (await findEntries(db, feedId, 'story', stories)).filter(
    ({ guid, fingerprint }) => !hashIn(fingerprint) && !listed.has(guid) && !byGuid.has(guid)
  )
  const byStoryAndDate = groupBy(unseen, ({ story, publishedAt }) => `${story} ${publishedAt}`)
  for (const match of unmatched) {
    match.entry = (byStoryAndDate.get(`${match.story} ${match.item.publishedAt}`) ?? byStoryAndDate.get(`${match.story} null`))?.pop()
  }
  return matches
}
