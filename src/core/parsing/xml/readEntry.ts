import { idAsLink, type Entry } from '../entry'
import { oneLine } from '../text'
import { firstValue, type Element } from './element'
import {
  attachmentsOf,
  chaptersOf,
  durationOf,
  mediaAudioOf,
  mediaElements,
  mediaPicturesOf,
  numberOf,
  pictureOf,
  transcriptOf
} from './readMedia'
import { addressOf, htmlOf, stringOf, textOf } from './values'

const IDS = ['guid', 'id']
const TITLES = ['title', 'dc:title', 'itunes:title']
const AUTHORS = ['dc:creator', 'author', 'itunes:author']
const PUBLISHED = ['pubdate', 'published', 'issued', 'dc:date', 'dc:issued', 'created', 'dc:created']
const UPDATED = ['updated', 'modified', 'dc:modified']
const CONTENTS = ['content:encoded', 'content']
const DESCRIPTIONS = ['description', 'summary', 'dc:description', 'itunes:summary']

export function readEntry(entry: Element, feedAuthor: string | null): Entry {
  const attachments = attachmentsOf(entry)
  const link = linkOf(entry) ?? idAsLink(firstValue(entry, IDS, permalinkOf) ?? entry.attributes['rdf:about'], attachments)
  const content = firstValue(entry, CONTENTS, bodyOf)
  const description =
    firstValue(entry, DESCRIPTIONS, bodyOf) ??
    mediaElements(entry, 'media:description').map(bodyOf).find(Boolean) ??
    firstValue(entry, ['itunes:subtitle'], bodyOf)
  const hasMedia = 'media:content' in entry.children || 'media:group' in entry.children
  return {
    id: oneLine(firstValue(entry, IDS, stringOf) ?? ''),
    link,
    commentsUrl: commentsOf(entry),
    title: firstValue(entry, TITLES, textOf) ?? mediaElements(entry, 'media:title').map(textOf).find(Boolean) ?? '',
    published: firstValue(entry, PUBLISHED, stringOf) ?? '',
    updated: firstValue(entry, UPDATED, stringOf) ?? '',
    author: authorOf(entry) ?? feedAuthor,
    imageUrl: pictureOf(entry, link),
    attachments,
    mediaAudio: hasMedia ? mediaAudioOf(entry) : [],
    mediaPictures: hasMedia ? mediaPicturesOf(entry) : [],
    durationSec: firstValue(entry, ['itunes:duration'], durationOf),
    season: firstValue(entry, ['itunes:season', 'podcast:season'], numberOf),
    episode: firstValue(entry, ['itunes:episode', 'podcast:episode'], numberOf),
    chapters: firstValue(entry, ['psc:chapters'], chaptersOf) ?? [],
    chaptersUrl: firstValue(entry, ['podcast:chapters'], addressOf),
    transcriptUrl: transcriptOf(entry),
    description: description?.html ?? '',
    content: content?.html ?? '',
    baseUrl: (content ?? description ?? entry.scope).base ?? link ?? entry.scope.documentUrl
  }
}

/** The web page of a feed or an entry. */
export function linkOf({ children }: Element): string | null {
  const links = children.link?.filter(({ attributes: { rel } }) => !rel || rel === 'alternate') ?? []
  const best = links.length > 1 ? (links.find(isRssLink) ?? links.find(isAtomPageLink) ?? links[0]) : links.at(0)
  return best ? addressOf(best) : null
}

export function authorOf(parent: Element): string | null {
  for (const name of AUTHORS) {
    const people = parent.children[name]?.map(personOf).filter(Boolean)
    if (people?.length) return people.length > 1 ? [...new Set(people)].join(', ') : people[0]
  }
  return null
}

/** Some feeds give the number of comments in place of their page, and Atom's replies are often another feed. */
function commentsOf(entry: Element): string | null {
  return (
    firstValue(entry, ['comments'], (comments) => (/^\d*$/.test(stringOf(comments)) ? null : addressOf(comments))) ??
    firstValue(entry, ['link'], (link) =>
      link.attributes.rel === 'replies' && link.attributes.type?.includes('html') ? addressOf(link) : null
    )
  )
}

function isRssLink(link: Element): boolean {
  return !link.attributes.href && stringOf(link) !== ''
}

function isAtomPageLink({ attributes: { href, type = 'text/html' } }: Element): boolean {
  return Boolean(href) && type.includes('html')
}

function permalinkOf(guid: Element): string | null {
  return guid.attributes.ispermalink?.toLowerCase() === 'false' ? null : stringOf(guid)
}

/** Atom gives a name element, and RSS `mail@example.com (Name)`. */
function personOf(person: Element): string | null {
  return person.children.name ? firstValue(person, ['name'], textOf) : textOf(person).replace(/^[^\s@]+@[^\s(]+ ?\((.+)\)$/, '$1')
}

function bodyOf(element: Element): { html: string; base: string | null } | null {
  const html = htmlOf(element)
  return html ? { html, base: element.scope.base } : null
}
