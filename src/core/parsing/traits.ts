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

export function hashIn(fingerprint: string): string {
  return fingerprint.slice(0, fingerprint.indexOf(SEPARATOR))
}

/** Null for an entry that came from a backup or from database 1. */
export function traitsIn(fingerprint: string): Traits | null {
  const [, title, date, link, audio, text] = fingerprint.split(SEPARATOR)
  return text === undefined ? null : { title, date, link, audio, text }
}

/** What stays of an address when its site moves to another host or scheme. */
function pathOf(address: string): string {
  const path = address.slice(address.indexOf('/', 'https://'.length))
  const plain = path.includes('utm_') ? path.replace(CAMPAIGN, '') : path
  return plain.endsWith('/') ? plain.slice(0, -1) : plain
}
