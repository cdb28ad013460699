import { hashText } from '@/src/utils/hash'
import { LIMITS } from '@/src/utils/limits'

import { parseDate } from './dates'
import { enclosureOf, fullTextOf, summaryOf, type Entry } from './entry'
import { withoutTags } from './text'
import { fingerprintOf, traitsOf } from './traits'

/** What is held of a changed entry until the whole document has been seen. */
export interface Identity {
  /** The guid, else the link, else a hash of title and date. It is the key, unless different stories share it. */
  base: string
  /** The base is the entry's link, or a guid that only repeats it. */
  isLink: boolean
  /** For an entry without a guid, the hash of its title and date. Stored keys hold it, so it must never change. */
  standIn: string | null
  fingerprint: string
  date: number | null
}

/** Null for an entry that holds nothing. `copy` counts the entries above it that are written exactly alike. */
export function identify(entry: Entry, hash: string, copy: number): Identity | null {
  const { id, link } = entry
  const words = entry.title || summaryOf(entry, withoutTags) || fullTextOf(entry)
  const title = entry.title || standInForTitle(entry, words)
  const date = parseDate(entry.published) ?? parseDate(entry.updated)
  const audio = enclosureOf(entry)?.url ?? null
  const text = date === null && !link && !audio ? digestOf(entry) : fullTextOf(entry)
  // The address of an untitled episode is compared as its audio, and so stays out of its title.
  const fingerprint = fingerprintOf(hash, traitsOf({ title: (audio && words) || title, date, link, audio, text }))
  if (id)
    return { base: id.length > LIMITS.addressLength ? hashText(id) : detached(id), isLink: id === link, standIn: null, fingerprint, date }

  const writtenDate = entry.published || entry.updated
  if (!title && !writtenDate && !link) return null
  // With no link, title or date, nothing shows that a second copy of a short note is the same post, so each is kept.
  const place = link ?? (entry.title || writtenDate ? '' : copy)
  const standIn = hashText(`${place}\n${title}\n${writtenDate}`)
  return { base: detached(link ?? standIn), isLink: !!link, standIn, fingerprint, date }
}

/** Of other entries the opening words are compared, but a note with no date, link or audio has nothing else to tell it by. */
function digestOf({ description, content, imageUrl, attachments, mediaPictures }: Entry): string {
  const whole = [description, content, imageUrl, ...[...attachments, ...mediaPictures].map(({ url }) => url)].join('')
  return whole && hashText(whole)
}

function standInForTitle(entry: Entry, words: string): string {
  const text = words + (entry.attachments[0]?.url ?? entry.imageUrl ?? '')
  return text || (entry.mediaAudio[0]?.url ?? '')
}

/** A copy. In V8 a slice keeps the whole string that it came from alive, so the keys would hold the entire document in memory. */
function detached(text: string): string {
  return JSON.parse(JSON.stringify(text))
}
