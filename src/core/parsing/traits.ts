import { hashText } from '@/src/utils/hash'
import { SECOND } from '@/src/utils/time'

/** Short stand-ins for the fields by which two entries are compared. A field that an entry lacks is empty, and proves nothing. */
export interface Traits {
  title: string
  /** Seconds, in digits. */
  date: string
  link: string
  audio: string
  text: string
}

export type Compared<Entry> = Entry & { traits: Traits }

interface Fields {
  title: string | null
  date: number | null
  link: string | null
  audio: string | null
  text: string
}

const SEPARATOR = '.'
const COMPARED_TEXT_LENGTH = 200
const CAMPAIGN = /[?&]utm_[^&#]*/g

export function traitsOf({ title, date, link, audio, text }: Fields): Traits {
  return {
    title: title ? hashText(title) : '',
    date: date === null ? '' : String(Math.floor(date / SECOND)),
    link: link ? hashText(pathOf(link)) : '',
    audio: audio ? hashText(pathOf(audio)) : '',
    text: text && hashText(text.length + text.slice(0, COMPARED_TEXT_LENGTH))
  }
}

/** Traits are stored so that the next document can compare its changed entries with those that it does not parse, or no longer lists. */
export function fingerprintOf(hash: string, { title, date, link, audio, text }: Traits): string {
  return [hash, title, date, link, audio, text].join(SEPARATOR)
}

/** Empty for an entry that no document has shown. */
export function hashIn(fingerprint: string): string {
  return fingerprint.slice(0, fingerprint.indexOf(SEPARATOR))
}

export function dateIn(fingerprint: string): number | null {
  const seconds = fingerprint.split(SEPARATOR, 3)[2]
  return seconds ? Number(seconds) * SECOND : null
}

export function compared<Entry extends { fingerprint: string }>(entries: Entry[]): Compared<Entry>[] {
  return entries.map((entry) => ({ ...entry, traits: traitsIn(entry.fingerprint) }))
}

export function traitsIn(fingerprint: string): Traits {
  const [, title, date, link, audio, text] = fingerprint.split(SEPARATOR)
  return { title, date, link, audio, text }
}

/** What stays of an address when its site moves to another host or scheme. */
function pathOf(address: string): string {
  const path = address.slice(address.indexOf('/', 'https://'.length))
  const plain = path.includes('utm_') ? path.replace(CAMPAIGN, '') : path
  return plain.endsWith('/') ? plain.slice(0, -1) : plain
}
