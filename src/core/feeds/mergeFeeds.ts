import type { Db } from '@/src/core/db/database'
import { findDuplicates } from '@/src/core/db/duplicates'
import { deleteEntries, forgetPrunedEntries, prunedState } from '@/src/core/db/entries'
import { chosenOptions, type StoredFeed, updateFeeds } from '@/src/core/db/feeds'
import { formerAddresses, rememberAddresses } from '@/src/core/db/formerAddresses'
import { absorbFeed, changeKeys, entriesInUse, type EntryInUse, replaceItems } from '@/src/core/db/mergeFeeds'
import { joinStates } from '@/src/core/db/mergeState'
import { setStates, statesOf } from '@/src/core/db/merging'
import { judgeItems } from '@/src/core/db/mutes'
import type { ItemState } from '@/src/core/db/states'
import { reindex } from '@/src/core/db/texts'
import { findFormerKeys } from '@/src/core/parsing/changedKeys'
import { areDifferentStories } from '@/src/core/parsing/stories'
import { traitsIn } from '@/src/core/parsing/traits'
import { chunks } from '@/src/utils/chunks'
import { runWithPauses } from '@/src/utils/steps'

import { withFingerprints } from './identity'

const ITEMS_PER_STEP = 100

/** One story as each feed has it. The key of the feed that was fetched last is the one to keep. */
type Twins = [current: EntryInUse, former: EntryInUse]
type Pause = () => Promise<void>

async function entriesOf(db: Db, feed: StoredFeed): Promise<EntryInUse[]> {
  // What went with a deleted feed was not pruned, and must not pass for read.
  if (feed.deleted) await forgetPrunedEntries(db, feed.id)
  const entries = await entriesInUse(db, feed.id)
  return (await withFingerprints(db, feed.id, entries)).map(({ fingerprint }, index) => ({ ...entries[index], fingerprint }))
}

async function findTwins(current: EntryInUse[], former: EntryInUse[], pause: Pause): Promise<Twins[]> {
  const unpaired = new Map(former.map((entry) => [entry.guid, entry]))
  const newKeys = new Set<string>()
  const twins: Twins[] = []
  for (const entry of current) {
    const namesake = unpaired.get(entry.guid)
    if (!namesake || areDifferentStories(traitsIn(entry.fingerprint), traitsIn(namesake.fingerprint))) newKeys.add(entry.guid)
    else if (unpaired.delete(entry.guid)) twins.push([entry, namesake])
  }
  const formerKeys = await runWithPauses(findFormerKeys(current, newKeys, [...unpaired.values()]), pause)
  for (const entry of current) {
    const twin = unpaired.get(formerKeys.get(entry.guid) ?? '')
    if (twin) twins.push([entry, twin])
  }
  return twins
}

/** The twin whose item stays comes first. Files belong to an item, so it is the one that has them. */
function inOrderOfKeeping(twins: Twins): EntryInUse[] {
  const rankOf = ({ itemId, downloadRank, isOpen }: EntryInUse): number => (itemId ? downloadRank * 2 + isOpen : -1)
  return [...twins].sort((one, other) => rankOf(other) - rankOf(one))
}

async function joinItems(db: Db, pairs: EntryInUse[][]): Promise<void> {
  const ids = pairs.flat().flatMap(({ itemId }) => itemId ?? [])
  const stored = await statesOf(db, ids)
  const stateOf = (entry: EntryInUse): Partial<ItemState> => stored.get(entry.itemId ?? '') ?? entry.awaitedState ?? prunedState(entry)
  const states = pairs.flatMap(([kept, dropped]) =>
    kept.itemId ? { ...joinStates(stateOf(kept), stateOf(dropped)), id: kept.itemId } : []
  )
  const replaced = pairs.flatMap(([kept, dropped]): [string, string][] =>
    kept.itemId && dropped.itemId ? [[dropped.itemId, kept.itemId]] : []
  )
  await replaceItems(db, replaced)
  await setStates(db, states)
}

/**
 * Makes one feed of two, with the items, marks and options of both. False when that has to wait, because it would replace
 * an item that is open. Call inside a transaction and the ingest's lock.
 */
export async function mergeFeeds(db: Db, kept: StoredFeed, dropped: StoredFeed, pause: Pause): Promise<boolean> {
  const [currentFeed, formerFeed] = (dropped.lastReceivedAt ?? 0) > (kept.lastReceivedAt ?? 0) ? [dropped, kept] : [kept, dropped]
  const [current, former] = [await entriesOf(db, currentFeed), await entriesOf(db, formerFeed)]
  const twins = await findTwins(current, former, pause)
  const pairs = twins.map(inOrderOfKeeping)
  if (pairs.some(([, replaced]) => replaced.isOpen)) return false
  for (const some of chunks(pairs, ITEMS_PER_STEP)) await joinItems(db, some).then(pause)

  const twinKeys = twins.map(([entry, twin]): [string, string] => [twin.guid, entry.guid])
  const pairedKeys = new Set(twinKeys.map(([guid]) => guid))
  const currentKeys = new Set(current.map(({ guid }) => guid))
  // Two feeds can use one key for different stories.
  const clashes = former.flatMap(({ guid }): [string, string][] =>
    currentKeys.has(guid) && !pairedKeys.has(guid) ? [[guid, `${dropped.id} ${guid}`]] : []
  )
  await deleteEntries(db, formerFeed.id, [...pairedKeys])
  await changeKeys(db, 'entries', formerFeed.id, clashes)
  await changeKeys(db, 'items', formerFeed.id, clashes)
  // In two steps, since a story's present key can be another's former one.
  const changed = twinKeys.filter(([from, to]) => from !== to)
  await changeKeys(
    db,
    'items',
    formerFeed.id,
    changed.map(([from, to]) => [from, `\n${to}`])
  )
  await changeKeys(
    db,
    'items',
    formerFeed.id,
    changed.map(([, to]) => [`\n${to}`, to])
  )

  await rememberAddresses(db, kept.id, [dropped.url, ...(await formerAddresses(db, dropped.id))])
  for (const ids of chunks(await absorbFeed(db, dropped.id, kept.id), ITEMS_PER_STEP)) await reindex(db, ids).then(pause)
  const itemIds = [...current, ...former].flatMap(({ itemId }) => itemId ?? [])
  for (const ids of chunks(itemIds, ITEMS_PER_STEP)) {
    await findDuplicates(db, ids)
    await judgeItems(db, ids).then(pause)
  }

  const options = dropped.deleted ? {} : { ...chosenOptions(dropped), ...chosenOptions(kept), hidden: kept.hidden && dropped.hidden }
  const kind = dropped.kind === 'podcast' ? dropped.kind : kept.kind
  // Only the whole document can tell which entries are listed now.
  await updateFeeds(db, [kept.id], { ...options, kind, etag: null, lastModified: null, documentHash: null })
  return true
}
