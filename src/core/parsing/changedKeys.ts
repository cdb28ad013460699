import type { KnownEntry } from '@/src/types/parsed'
import { chunks } from '@/src/utils/chunks'
import type { Steps } from '@/src/utils/steps'

import { baseOf } from './keys'
import { differ, isBareNote } from './stories'
import { type Compared, compared, hashIn, type Traits } from './traits'

const ENTRIES_PER_STEP = 500

/** Gives the same for two entries that it shows to be one story, and nothing for an entry of which it cannot tell. */
type Sign = (entry: Compared<KnownEntry>) => string

function sameIn(...names: (keyof Traits)[]): Sign {
  return ({ traits }) => (names.every((name) => traits[name]) ? names.map((name) => traits[name]).join() : '')
}

/** An empty text counts here, if a document has shown it to be empty. */
const sameNote: Sign = ({ fingerprint, traits }) => (isBareNote(traits) && hashIn(fingerprint) ? `${traits.title} ${traits.text}` : '')

/** The surest first. */
const SIGNS = [
  sameIn('title', 'audio'),
  sameIn('title', 'link'),
  sameIn('title', 'link', 'text'),
  sameIn('date', 'title', 'text'),
  sameIn('date', 'audio'),
  sameIn('date', 'link'),
  sameIn('date', 'title'),
  sameNote
]

/** For each of the listed entries with a new key, the key of the departed entry that tells the same story, if there is one. */
export function* findFormerKeys(listed: KnownEntry[], newKeys: ReadonlySet<string>, departed: KnownEntry[]): Steps<Map<string, string>> {
  const formerKeys = new Map<string, string>()
  const newcomers = yield* comparedInSteps(listed.filter(({ guid }) => newKeys.has(guid)))
  const clues = new Set(newcomers.flatMap(({ traits }) => (traits.date ? [traits.date, traits.title] : traits.title)))
  const before = (yield* comparedInSteps(departed)).filter(({ traits }) => clues.has(traits.date) || clues.has(traits.title))
  if (before.length === 0) return formerKeys

  const after = yield* comparedInSteps(listed)
  const taken = new Set<string>()
  for (const sign of SIGNS) {
    if (taken.size === Math.min(before.length, newcomers.length)) break
    const groupsAfter = yield* groupBySign(after, sign)
    for (const groups of chunks([...(yield* groupBySign(before, sign))], ENTRIES_PER_STEP)) {
      for (const [value, earlier] of groups) {
        const later = groupsAfter.get(value)
        // What several stories have in common, such as one day and the home page as their link, shows nothing.
        if (!later || !isOneStory(earlier) || !isOneStory(later) || cannotBeOneStory(earlier[0], later[0])) continue
        // Beside a copy that has kept its key, a note is being posted again.
        if (sign === sameNote && later.some(({ guid }) => !newKeys.has(guid))) continue
        const free = earlier.filter(({ guid }) => !taken.has(guid))
        const waiting = later.filter(({ guid }) => newKeys.has(guid) && !formerKeys.has(guid))
        waiting.slice(0, free.length).forEach(({ guid }, index) => {
          formerKeys.set(guid, free[index].guid)
          taken.add(free[index].guid)
        })
      }
      yield
    }
  }
  return formerKeys
}

function isOneStory(entries: Compared<KnownEntry>[]): boolean {
  return entries.every(({ traits }) => !differ(entries[0].traits, traits, 'date', 'title', 'link', 'audio', 'text'))
}

/** Another date rules it out. So does another title, with other audio or under a guid or link that several stories share. */
function cannotBeOneStory(a: Compared<KnownEntry>, b: Compared<KnownEntry>): boolean {
  const differs = (name: keyof Traits): boolean => differ(a.traits, b.traits, name)
  return differs('date') || (differs('title') && (differs('audio') || baseOf(a.guid) === baseOf(b.guid)))
}

function* comparedInSteps(entries: KnownEntry[]): Steps<Compared<KnownEntry>[]> {
  const all: Compared<KnownEntry>[] = []
  for (const some of chunks(entries, ENTRIES_PER_STEP)) yield void all.push(...compared(some))
  return all
}

function* groupBySign(entries: Compared<KnownEntry>[], sign: Sign): Steps<Map<string, Compared<KnownEntry>[]>> {
  const groups = new Map<string, Compared<KnownEntry>[]>()
  for (const some of chunks(entries, ENTRIES_PER_STEP)) {
    for (const entry of some) {
      const value = sign(entry)
      if (value && !groups.get(value)?.push(entry)) groups.set(value, [entry])
    }
    yield
  }
  return groups
}
