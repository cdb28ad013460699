import type { ParsedItem } from '@/src/types/parsed'
import { hashText } from '@/src/utils/hash'

import { fullTextOf, summaryOf, type Entry } from './entry'

export type ItemKey = Pick<ParsedItem, 'guid' | 'fingerprint' | 'sharesLink'>

/** What is held of each entry until the whole document has been seen. */
export interface Identity {
  /** The guid, else the link, else a hash of title and date. It is the key, unless different stories share it. */
  base: string
  /**
   * The hash of the entry as written, then its marks. Entries that have a mark in common are one story: under one guid a matching
   * link, title or date is enough, and without a guid all three must match. The marks ride along so that the next document can
   * compare its changed entries with those that it does not parse, or no longer lists.
   */
  fingerprint: string
  /** The key that the entry had in the previous document, if it is unchanged. */
  knownKey?: string
}

/** Joins a shared base to what tells its stories apart. A base is one line, so it never holds this itself. */
const KEY_SEPARATOR = '\n'
const MARK_SEPARATOR = '.'

/** Null for an entry that holds nothing. `copy` counts the entries above it that are written exactly alike. */
export function identify(entry: Entry, textHash: string, copy: number): Identity | null {
  const { id, title } = entry
  const address = entry.link ?? entry.attachments.at(0)?.url ?? ''
  const date = entry.published || entry.updated
  if (id) {
    const hashes = [textHash, hashText(`${id}\nlink ${address}`), hashText(`${id}\ntitle ${title}`), hashText(`${id}\ndate ${date}`)]
    return { base: detached(id), fingerprint: hashes.join(MARK_SEPARATOR) }
  }
  const name = title || standInForTitle(entry)
  if (!name && !date && !address) return null
  // With no link, title or date, nothing shows that a second copy of a short note is the same post, so each is kept.
  const place = entry.link ?? (title || date ? '' : copy)
  const mark = hashText(`${place}\n${name}\n${date}`)
  return { base: detached(entry.link ?? mark), fingerprint: textHash + MARK_SEPARATOR + mark }
}

function standInForTitle(entry: Entry): string {
  const body = entry.body()
  return (summaryOf(body) || fullTextOf(body)) + (entry.attachments.at(0)?.url ?? entry.imageUrl ?? '')
}

/** Chooses the keys of one document. Its methods are called in the order in which they stand here. */
export interface KeyChooser {
  /** Takes an entry of the previous document. */
  remember(fingerprint: string, key: string): void
  /** The identity of the unchanged entry that has this hash, if there is one. Its story and its key are then reserved for it. */
  recognize(textHash: string): Identity | undefined
  /** Takes a changed entry, once every unchanged one is in. False when it repeats a story that is already there. */
  admit(identity: Identity): boolean
  /** The key of a changed entry, once all have been admitted. */
  choose(identity: Identity): ItemKey
}

export function createKeyChooser(): KeyChooser {
  const previousByHash = new Map<string, Required<Identity>>()
  const previousKeysByMark = new Map<string, string>()
  const firstByBase = new Map<string, Identity>()
  const sharedBases = new Set<string>()
  const takenMarks = new Set<string>()
  const takenKeys = new Set<string>()

  function admit(identity: Identity): boolean {
    const first = firstByBase.get(identity.base)
    if (!first) {
      firstByBase.set(identity.base, identity)
      return true
    }
    marksOf(first).forEach((mark) => takenMarks.add(mark))
    if (marksOf(identity).some((mark) => takenMarks.has(mark))) return false
    marksOf(identity).forEach((mark) => takenMarks.add(mark))
    sharedBases.add(identity.base)
    return true
  }

  return {
    remember(fingerprint, knownKey) {
      const identity = { base: knownKey.split(KEY_SEPARATOR, 1)[0], fingerprint, knownKey }
      previousByHash.set(fingerprint.split(MARK_SEPARATOR, 1)[0], identity)
      marksOf(identity).forEach((mark) => previousKeysByMark.set(mark, knownKey))
      // A base that was shared stays so, or the last story to use it would pass for each one that follows.
      if (identity.base !== knownKey) sharedBases.add(identity.base)
    },
    recognize(textHash) {
      const identity = previousByHash.get(textHash)
      if (identity) {
        takenKeys.add(identity.knownKey)
        admit(identity)
      }
      return identity
    },
    admit,
    choose(identity) {
      const { base, fingerprint } = identity
      if (!sharedBases.has(base)) return { guid: base, fingerprint, sharesLink: false }
      const marks = marksOf(identity)
      const candidates = [...marks.map((mark) => previousKeysByMark.get(mark)), base + KEY_SEPARATOR + marks[0]]
      const guid = candidates.find((key) => key && !takenKeys.has(key)) ?? base + KEY_SEPARATOR + fingerprint
      takenKeys.add(guid)
      return { guid, fingerprint, sharesLink: marks.length === 1 }
    }
  }
}

function marksOf({ fingerprint }: Identity): string[] {
  return fingerprint.split(MARK_SEPARATOR).slice(1)
}

/** A copy. In V8 a slice keeps the whole string that it came from alive, so the keys would hold the entire document in memory. */
function detached(text: string): string {
  return JSON.parse(JSON.stringify(text))
}
