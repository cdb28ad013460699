import type { KnownEntry } from '@/src/types/parsed'
import { hashText } from '@/src/utils/hash'

import type { Identity } from './identify'
import { areDifferentStories, contentOf, fixedLinks, isEdit, isRedated } from './stories'
import { compared, traitsIn, type Traits } from './traits'

/** The entries that have one guid, or lack a guid and have one link. */
export interface SameKeyEntries {
  /** Those of this document that the last one had too. They keep their keys. */
  unchanged: KnownEntry[]
  changed: Identity[]
  /** Those of earlier documents that this one has changed or left out, the latest first. */
  earlier: KnownEntry[]
}

/** Joins a shared base to what tells its stories apart. A base is one line, so it never holds this itself. */
const KEY_SEPARATOR = '\n'
const MOST_COMPARED = 50

export function baseOf(key: string): string {
  const end = key.indexOf(KEY_SEPARATOR)
  return end < 0 ? key : key.slice(0, end)
}

/** The key of each changed entry in turn, or null for one that repeats a story which the document already has. */
export function keysFor(group: SameKeyEntries, isWholeFeed: boolean): Iterable<string | null> {
  const { unchanged, changed, earlier } = group
  const { base } = changed[0]
  // A base that was shared stays so, or the last story to use it would pass for each one that follows.
  const wasShared = unchanged.concat(earlier).some(({ guid }) => guid !== base)
  if (wasShared || (unchanged.length + changed.length > 1 && holdsSeveralStories(group))) return sharedKeys(group)
  if (unchanged.length > 0) return changed.map(() => null)
  if (earlier.length > 0 && replacesStory(changed[0], earlier[0], isWholeFeed)) return sharedKeys({ unchanged, changed, earlier: [] })
  return changed.map((_, index) => (index === 0 ? base : null))
}

function holdsSeveralStories({ unchanged, changed }: SameKeyEntries): boolean {
  const first = traitsIn((unchanged[0] ?? changed[0]).fingerprint)
  return changed.some(({ standIn, fingerprint }) => {
    const other = traitsIn(fingerprint)
    return standIn ? nameOf(first) !== nameOf(other) : areDifferentStories(first, other)
  })
}

/** A feed of one item often shows the story of the day at a link that never changes. */
function replacesStory(entry: Identity, earlier: KnownEntry, isWholeFeed: boolean): boolean {
  const [before, after] = [traitsIn(earlier.fingerprint), traitsIn(entry.fingerprint)]
  if (!entry.isLink) return false
  return entry.standIn ? !isEdit(before, after, isWholeFeed ? 'perhapsFixed' : 'own') : isWholeFeed && isRedated(before, after)
}

/** A base that different stories use identifies nothing, so their traits decide. */
function* sharedKeys(group: SameKeyEntries): Generator<string | null> {
  const unchanged = compared(group.unchanged)
  // Of a story that database 1 had pruned, too little is known to tell it from others with the same key.
  const earlier = compared(group.earlier).filter(({ traits }) => traits.title)
  const changed = compared(group.changed)
  const fixed = new Set([changed, earlier].flatMap((entries) => fixedLinks([...unchanged, ...entries].map(({ traits }) => traits))))
  const takenKeys = new Set(unchanged.map(({ guid }) => guid))
  const takenNames = new Set(unchanged.flatMap(({ traits }) => [nameOf(traits), contentOf(traits)]))
  const earlierKeys = new Map(earlier.map(({ traits, guid }) => [nameOf(traits), guid] as const).reverse())
  const changedNames = new Set(changed.map(({ traits }) => nameOf(traits)))
  const missing = earlier.filter(({ traits }) => !changedNames.has(nameOf(traits))).slice(0, MOST_COMPARED)

  for (const { base, standIn, fingerprint, traits } of changed) {
    const [name, content] = [nameOf(traits), contentOf(traits)]
    const link = traits.link && !standIn && !fixed.has(traits.link) ? 'own' : 'fixed'
    if (takenNames.has(name) || (link === 'own' && takenNames.has(content))) {
      yield null
      continue
    }
    const edited = missing.find((entry) => !takenKeys.has(entry.guid) && isEdit(entry.traits, traits, link))
    const candidates = [earlierKeys.get(name), edited?.guid, base + KEY_SEPARATOR + (standIn ?? hashText(name))]
    const key = candidates.find((candidate) => candidate && !takenKeys.has(candidate)) ?? base + KEY_SEPARATOR + fingerprint
    takenKeys.add(key)
    takenNames.add(name).add(content)
    yield key
  }
}

function nameOf({ title, date, link }: Traits): string {
  return `${title} ${date} ${link}`
}
