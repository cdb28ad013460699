import type { Chapter } from '@/src/types/records'

import { parseDuration, parseSeconds } from '../duration'
import { positiveInteger, type Attachment, type Entry } from '../entry'
import { resolveLink } from '../links'
import { mediaType } from '../mediaType'
import { isPicture } from '../pictures'
import { oneLine } from '../text'
import { childrenNamed, firstValue, type Element } from './element'
import { addressOf, htmlOf, stringOf, textOf } from './values'

const DATES = ['pubdate', 'published', 'issued', 'dc:date', 'dc:issued', 'created', 'dc:created', 'updated', 'modified', 'dc:modified']
const CONTENTS = ['content:encoded', 'content']
const DESCRIPTIONS = ['description', 'summary', 'dc:description', 'itunes:summary', 'media:description', 'itunes:subtitle']
const TRANSCRIPT_FORMATS = [/vtt/i, /srt|subrip/i, /json/i, /^/]

export function readEntry(element: Element, channel: Element): Entry {
  const entry = { ...element, children: withNestedMedia(element) }
  const link = linkOf(entry) ?? firstValue(entry, ['guid', 'id'], permalinkOf) ?? resolveLink(entry.attributes['rdf:about'])
  return {
    id: oneLine(firstValue(entry, ['guid', 'id'], stringOf) ?? ''),
    link,
    title: firstValue(entry, ['title', 'dc:title', 'itunes:title', 'media:title'], textOf) ?? '',
    dates: DATES.flatMap((name) => childrenNamed(entry, name).map(stringOf)),
    author: authorOf(entry) ?? authorOf(channel),
    imageUrl: firstValue(entry, ['itunes:image'], imageOf) ?? mediaPictureOf(entry) ?? firstValue(entry, ['image'], imageOf),
    attachments: entry.children.filter(isEnclosure).flatMap(attachmentOf),
    durationSec: firstValue(entry, ['itunes:duration'], (duration) => parseDuration(stringOf(duration))),
    season: firstValue(entry, ['itunes:season', 'podcast:season'], numberOf),
    episode: firstValue(entry, ['itunes:episode', 'podcast:episode'], numberOf),
    chapters: firstValue(entry, ['psc:chapters'], chaptersOf) ?? [],
    chaptersUrl: firstValue(entry, ['podcast:chapters'], addressOf),
    transcriptUrl: transcriptOf(entry),
    body() {
      const description = firstValue(entry, DESCRIPTIONS, bodyOf)
      const content = firstValue(entry, CONTENTS, bodyOf)
      const { base } = content ?? description ?? entry
      return { description: description?.html ?? '', content: content?.html ?? '', baseUrl: base ?? link ?? entry.documentUrl }
    }
  }
}

/** The web page of a feed or an entry. */
export function linkOf(parent: Element): string | null {
  const links = childrenNamed(parent, 'link').filter(({ attributes }) => (attributes.rel || 'alternate') === 'alternate')
  const best =
    links.find((link) => !link.attributes.href && stringOf(link)) ??
    links.find(({ attributes }) => attributes.href && (attributes.type ?? 'html').includes('html')) ??
    links.at(0)
  return best ? addressOf(best) : null
}

export function imageOf(image: Element): string | null {
  return firstValue(image, ['url'], addressOf) ?? addressOf(image)
}

/** Media RSS lets its elements stand in the entry, in a group, or inside one another. */
function withNestedMedia({ children }: Element): Element[] {
  return children.concat(children.filter((child) => child.children.length > 0 && child.name.startsWith('media:')).flatMap(withNestedMedia))
}

function permalinkOf(guid: Element): string | null {
  return guid.attributes.ispermalink?.toLowerCase() === 'false' ? null : resolveLink(stringOf(guid))
}

function authorOf(parent: Element): string | null {
  const name = firstValue(parent, ['dc:creator', 'author', 'itunes:author'], (person) => personOf(person) && person.name)
  return name && [...new Set(childrenNamed(parent, name).map(personOf))].filter(Boolean).join(', ')
}

/** Atom gives a name element, and RSS `mail@example.com (Name)`. */
function personOf(person: Element): string | null {
  return person.children.length > 0 ? firstValue(person, ['name'], textOf) : textOf(person).replace(/^[^\s@]+@[^\s(]+ ?\((.+)\)$/, '$1')
}

function mediaPictureOf(entry: Element): string | null {
  const candidates = [...childrenNamed(entry, 'media:content'), ...childrenNamed(entry, 'media:thumbnail')]
  const widthOf = ({ attributes }: Element): number => Number(attributes.width) || Number.MAX_SAFE_INTEGER
  for (const candidate of candidates.sort((a, b) => widthOf(b) - widthOf(a))) {
    const { medium, type = '', width, height } = candidate.attributes
    const url = addressOf(candidate)
    if (!url || !isPicture(url, width, height)) continue
    if (candidate.name === 'media:thumbnail' || medium === 'image' || mediaType(url, type).startsWith('image/')) return url
  }
  return null
}

function isEnclosure({ name, attributes }: Element): boolean {
  return name === 'enclosure' || (name === 'link' && attributes.rel === 'enclosure')
}

function attachmentOf(enclosure: Element): Attachment[] {
  const url = addressOf(enclosure)
  return url ? [{ url, type: enclosure.attributes.type ?? '', bytes: positiveInteger(enclosure.attributes.length) }] : []
}

function numberOf(element: Element): number | null {
  return positiveInteger(stringOf(element))
}

function chaptersOf(list: Element): Chapter[] {
  const chapters = childrenNamed(list, 'psc:chapter').flatMap(({ attributes }) => {
    const startSec = parseSeconds(attributes.start ?? '')
    const title = oneLine(attributes.title ?? '')
    return startSec !== null && title ? [{ startSec, title }] : []
  })
  return chapters.sort((a, b) => a.startSec - b.startSec)
}

function transcriptOf(entry: Element): string | null {
  const transcripts = childrenNamed(entry, 'podcast:transcript')
  const rankOf = ({ attributes }: Element): number =>
    TRANSCRIPT_FORMATS.findIndex((format) => format.test(attributes.type ?? attributes.url ?? ''))
  return (
    transcripts
      .sort((a, b) => rankOf(a) - rankOf(b))
      .map(addressOf)
      .find(Boolean) ?? null
  )
}

function bodyOf(element: Element): { html: string; base: string | null } | null {
  const html = htmlOf(element)
  return html ? { html, base: element.base } : null
}
