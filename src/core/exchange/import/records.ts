import { parseDate } from '@/src/core/parsing/dates'
import { resolveLink } from '@/src/core/parsing/links'
import { oneLine, shorten, wellFormed } from '@/src/core/parsing/text'
import type { ImportFile, ListedEpisode, ListedFeed } from '@/src/types/imports'
import { siteName, splitLogin, typedAddress } from '@/src/utils/address'
import { LIMITS } from '@/src/utils/limits'
import { SECOND } from '@/src/utils/time'

export type YieldToScreen = () => Promise<void>

/** A row, an object or a tag's attributes, by the names that `fieldName` gives. */
export type Fields = Map<string, unknown>

// What the exporters call each thing, the most telling name first.
export const ADDRESS_FIELDS = ['url', 'href', 'link', 'address', 'uri']
const TITLE_FIELDS = ['title', 'name']
const TIME_FIELDS = 'timeadded savedat adddate actiontimestamp starred timestamp createdat created published time date'.split(' ')
const READ_FLAGS = ['read', 'isread', 'isarchived', 'archived']
const STATE_FIELDS = ['status', 'state', 'folder']

// As milliseconds this is 1973, and as seconds it is far in the future.
const EARLIEST_TIME = 1e11

export const emptyFile = (): ImportFile => ({ feeds: [], emptyFolders: [], episodes: [], links: [], invalid: [], hasBadEncoding: false })

/** The same for `time_added`, `timeAdded` and `Time added`. */
export const fieldName = (written: string): string => written.toLowerCase().replace(/[^a-z]/g, '')

export function fieldsOf(entries: [string, unknown][]): Fields {
  return new Map(entries.map(([name, value]) => [fieldName(name), value]))
}

/** One line of limited length. A title can repeat an address, so any login in it goes too. */
export function textOf(value: unknown): string {
  const text = typeof value === 'string' || typeof value === 'number' ? String(value) : ''
  return shorten(oneLine(wellFormed(text.slice(0, LIMITS.addressLength))).replace(/(?<=:\/\/)[^\s/]*@/g, ''), LIMITS.titleLength)
}

/** A web address, less any login that it holds. */
export function addressOf(value: unknown): string | null {
  const address = typeof value === 'string' && value.length <= LIMITS.addressLength ? typedAddress(wellFormed(value)) : null
  return address?.includes('@') ? splitLogin(address).url : address
}

/** A date as text, or a count of seconds, milliseconds or microseconds, which a spreadsheet may have grouped or given a decimal part. */
export function timeOf(value: unknown): number | null {
  const text = textOf(value)
  const count = Number(text.replace(/(?<=\d)[\s,.'’](?=\d{3}\b)/g, '').replace(',', '.'))
  if (Number.isNaN(count)) return parseDate(text)
  const time = [count / SECOND, count, count * SECOND].find((guess) => guess >= EARLIEST_TIME && guess < EARLIEST_TIME * SECOND)
  return time ? Math.round(time) : null
}

/** Adds a feed to the file and gives it, or without a usable address notes its name. */
export function addFeed(file: ImportFile, written: Record<'url' | 'title' | 'siteUrl', unknown>): ListedFeed | null {
  const [url, title, siteUrl] = [addressOf(written.url), textOf(written.title), resolveLink(textOf(written.siteUrl))]
  const feed = url ? { url, title: title || siteName(siteUrl ?? url), siteUrl, folder: null } : null
  if (feed) file.feeds.push(feed)
  else file.invalid.push(title || textOf(written.url))
  return feed
}

/** An episode that the user never touched is left out, since its feed will bring it. */
export function addEpisode(file: ImportFile, episode: ListedEpisode): void {
  const positionSec = !episode.played && Number.isFinite(episode.positionSec) ? Math.max(0, Math.floor(episode.positionSec)) : 0
  if (episode.played || positionSec > 0 || episode.starred || episode.queuePosition !== null)
    file.episodes.push({ ...episode, positionSec })
}

export function addLink(file: ImportFile, fields: Fields): void {
  function first<Value>(names: string[], read: (value: unknown) => Value): Value | null {
    for (const name of names) {
      const value = fields.has(name) && read(fields.get(name))
      if (value) return value
    }
    return null
  }
  const says = (pattern: RegExp) => (value: unknown) => value === true || pattern.test(textOf(value))

  const [url, title, content] = [first(ADDRESS_FIELDS, addressOf), first(TITLE_FIELDS, textOf) ?? '', fields.get('content')]
  if (!url) return void file.invalid.push(title || (first(ADDRESS_FIELDS, textOf) ?? ''))
  file.links.push({
    url,
    title: /^https?:\/\/\S+$/.test(title) ? '' : title,
    author: first(['author'], textOf),
    savedAt: first(TIME_FIELDS, timeOf),
    read: !!(first(READ_FLAGS, says(/^(?:1(?:[.,]0+)?|true|yes)$/i)) ?? first(STATE_FIELDS, says(/^(?:read|(?:read )?archived?)$/i))),
    contentHtml: typeof content === 'string' && content.trim() ? wellFormed(content) : null
  })
}
