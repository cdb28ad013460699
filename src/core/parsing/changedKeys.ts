import type { KnownEntry } from '@/src/types/parsed'
import { chunks } from '@/src/utils/chunks'
import type { Steps } from '@/src/utils/steps'

import { baseOf } from './keys'
import { differ } from './stories'
import { type Compared, compared, type Traits } from './traits'

const ENTRIES_PER_STEP = 500

/** The traits that show two entries to be one story, the surest first. */
const SIGNS: (keyof Traits)[][] = [
  ['title', 'audio'],
  ['title', 'link'],
  ['title', 'link', 'text'],
  ['date', 'title', 'text'],
  ['date', 'audio'],
  ['date', 'link'],
  ['date', 'title']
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

function* groupBySign(entries: Compared<KnownEntry>[], sign: (keyof Traits)[]): Steps<Map<string, Compared<KnownEntry>[]>> {
  const groups = new Map<string, Compared<KnownEntry>[]>()
  for (const some of chunks(entries, ENTRIES_PER_STEP)) {
    for (const entry of some) {
      const values = sign.map((name) => entry.traits[name])
      if (!values.includes('') && !groups.get(values.join())?.push(entry)) groups.set(values.join(), [entry])
    }
    yield
  }
  return groups
}
