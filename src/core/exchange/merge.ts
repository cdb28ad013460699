import type { Db } from '@/src/core/db/database'
import { type Entry, findEntries, insertEntries, prunedState, type StoredEntry } from '@/src/core/db/entries'
import { createIdSupply } from '@/src/core/db/itemIds'
import { insertItems, type NewItem } from '@/src/core/db/items'
import { isSameState, mergeStates, touchedFields } from '@/src/core/db/mergeState'
import { appendToUpNext, type EntryState, findSavedLinks, setEntryStates, setStates, statesOf } from '@/src/core/db/merging'
import type { ItemState } from '@/src/core/db/states'
import { kindOf } from '@/src/utils/kindOf'

/** What a backup or another app says of an item. */
export interface IncomingItem {
  guid: string
  /** With the date that its feed gave, this finds the item under another guid. Without a date, the story alone has to. */
  story: string
  listedDate?: number | null
  /** Its traits, by which the feed's entry is recognised more surely. */
  fingerprint?: string
  state: Partial<ItemState>
  /** With this, an item that is missing here is added. Without it, the state waits for the feed to bring the item. */
  content?: Omit<NewItem, 'guid'>
  /** It was pruned where it comes from, so its feed is not to bring it back. */
  pruned?: boolean
  /** It returns even if it was pruned here, as a starred item does. */
  overridesPruning?: boolean
}

export interface MergedItem {
  /** Null when the library does not hold the item. */
  id: string | null
  isNew: boolean
  gainedStar: boolean
}

type Known = EntryState & Pick<StoredEntry, 'itemId'>

/** The entry of each item: under its guid, or else the only one with its story and date, since guids can change. */
async function entriesFor(db: Db, feedId: string, items: IncomingItem[]): Promise<(Known | undefined)[]> {
  const guids = items.map(({ guid }) => guid)
  const byGuid = new Map((await findEntries(db, feedId, 'guid', guids)).map((entry) => [entry.guid, entry]))
  const stories = items.flatMap(({ guid, story }) => (byGuid.has(guid) ? [] : story))
  const byStory = new Map<string, StoredEntry | undefined>()
  for (const entry of await findEntries(db, feedId, 'story', stories)) {
    // A bulletin can keep its title and link from one day to the next.
    for (const key of [entry.story, `${entry.story} ${entry.publishedAt}`]) byStory.set(key, byStory.has(key) ? undefined : entry)
  }
  const taken = new Set(byGuid.keys())
  return items.map(({ guid, story, listedDate }) => {
    if (byGuid.has(guid)) return byGuid.get(guid)
    const entry = byStory.get(listedDate === undefined ? story : `${story} ${listedDate}`)
    if (!entry || taken.has(entry.guid)) return undefined
    taken.add(entry.guid)
    return entry
  })
}

async function savedLinksFor(db: Db, items: IncomingItem[]): Promise<(Known | undefined)[]> {
  const guids = items.map(({ guid }) => guid)
  const links = new Map((await findSavedLinks(db, guids)).map((link) => [link.guid, { ...link, awaitedState: null, unstarredAt: null }]))
  return guids.map((guid) => links.get(guid))
}

function withoutRepeats(items: IncomingItem[]): IncomingItem[] {
  const byGuid = new Map<string, IncomingItem>()
  for (const item of items) {
    const earlier = byGuid.get(item.guid)
    byGuid.set(item.guid, earlier ? { ...earlier, ...item, state: mergeStates(earlier.state, item.state) } : item)
  }
  return [...byGuid.values()]
}

/**
 * Merges states into a feed's items by time, or with no feed into the saved links, and tells what became of each. Merging the same
 * again changes nothing. Call inside a transaction and the ingest's lock, with a few hundred at a time.
 */
export async function mergeItems(db: Db, feedId: string | null, incoming: IncomingItem[], now: number): Promise<MergedItem[]> {
  if (incoming.length === 0) return []
  const items = withoutRepeats(incoming)
  const known = await (feedId ? entriesFor(db, feedId, items) : savedLinksFor(db, items))
  const storedIds = known.flatMap((entry) => entry?.itemId ?? [])
  const stored = await statesOf(db, storedIds)
  const results = new Map<string, MergedItem>()
  const changed: (ItemState & { id: string })[] = []
  const added: (NewItem & { incomingGuid: string })[] = []
  const entryStates: EntryState[] = []
  const entries: Entry[] = []

  for (const [index, { guid, story, listedDate = null, content, pruned, overridesPruning, ...item }] of items.entries()) {
    const entry = known[index]
    const own = entry?.itemId ? stored.get(entry.itemId) : undefined
    const isPrunedHere = !!entry && !own && !entry.awaitedState
    const ownState = own ?? entry?.awaitedState ?? (entry ? prunedState(entry) : {})
    const state = mergeStates(ownState, pruned ? { ...item.state, read: true } : item.state)
    if (own) {
      if (!isSameState(own, state)) changed.push({ ...state, id: own.id })
      results.set(guid, { id: own.id, isNew: false, gainedStar: state.starred && !own.starred })
    } else {
      const isAdded = content && (!isPrunedHere || state.starred || overridesPruning)
      const staysPruned = !isAdded && (isPrunedHere || (pruned && !entry))
      if (isAdded) added.push({ ...content, ...state, guid: entry?.guid ?? guid, incomingGuid: guid })
      const awaitedState = isAdded || staysPruned ? null : touchedFields(state)
      const unstarredAt = (staysPruned && !state.starred && state.starredAt) || null
      // Until the next fetch shows otherwise, an episode counts as still offered, which keeps pruning from it.
      const leftFeedAt = content && kindOf(content) === 'episode' ? null : now
      if (entry) entryStates.push({ guid: entry.guid, awaitedState, unstarredAt })
      else
        entries.push({ guid, story, publishedAt: listedDate, awaitedState, unstarredAt, fingerprint: item.fingerprint ?? '', leftFeedAt })
    }
  }

  await setStates(db, changed)
  if (feedId) await setEntryStates(db, feedId, entryStates).then(() => insertEntries(db, feedId, entries))
  const ids = await insertItems(db, feedId, added, createIdSupply(added.length), now)
  added.forEach(({ incomingGuid, starred = false }, index) =>
    results.set(incomingGuid, { id: ids[index], isNew: true, gainedStar: starred })
  )
  return incoming.map(({ guid }) => results.get(guid) ?? { id: null, isNew: false, gainedStar: false })
}

/** Puts merged items at the end of Up next, in the order given, except those that have been finished here since they had `state`. */
export async function mergeUpNext(db: Db, queued: { id: string; state: Partial<ItemState> }[]): Promise<void> {
  const queuedIds = queued.map(({ id }) => id)
  const stored = await statesOf(db, queuedIds)
  const ids = queued.flatMap(({ id, state }) => {
    const own = stored.get(id)
    const mark = own?.kind === 'episode' ? 'played' : 'read'
    const isFinishedSince = own?.[mark] && (!state[mark] || own[`${mark}At`] > (state[`${mark}At`] ?? 0))
    return own && !isFinishedSince ? id : []
  })
  await appendToUpNext(db, ids)
}
