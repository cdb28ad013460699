import type { ParsedItem } from '@/src/types/parsed'
import { LIMITS } from '@/src/utils/limits'
import { DAY } from '@/src/utils/time'

import { enclosureOf, fullTextOf, summaryOf, type Entry } from './entry'
import { attachedPictures, withFigures } from './figures'
import type { Identity } from './identify'
import { picturesIn } from './pictures'
import { subtitleOf } from './subtitle'
import { shorten } from './text'

const MADE_UP_TITLE_LENGTH = 80

export function toItem(entry: Entry, guid: string, { fingerprint, date }: Identity, now: number): ParsedItem {
  const { description, content, baseUrl } = entry
  const summary = summaryOf(entry)
  const enclosure = enclosureOf(entry)
  const pictures = attachedPictures(entry)
  const html = shorten(fullTextOf(entry), LIMITS.textLength).replaceAll('\0', '')
  return {
    guid,
    fingerprint,
    title: shorten(entry.title, LIMITS.titleLength) || shorten(summary, MADE_UP_TITLE_LENGTH),
    link: entry.link,
    author: entry.author && shorten(entry.author, LIMITS.nameLength),
    // A date far ahead would pin its item to the top of every list.
    publishedAt: date !== null && date <= now + DAY ? date : null,
    summary,
    subtitle: description && content ? subtitleOf(summary, entry.title, content) : null,
    commentsUrl: entry.commentsUrl,
    // An episode's pictures are its artwork.
    contentHtml: (enclosure ? html : withFigures(html, pictures, baseUrl)) || null,
    baseUrl,
    imageUrl: entry.imageUrl ?? pictures[0]?.url ?? picturesIn(content, baseUrl, 1)[0] ?? picturesIn(description, baseUrl, 1)[0] ?? null,
    enclosureUrl: enclosure?.url ?? null,
    enclosureType: enclosure?.type ?? null,
    enclosureBytes: enclosure?.bytes ?? null,
    durationSec: entry.durationSec ?? enclosure?.durationSec ?? null,
    season: entry.season,
    episode: entry.episode,
    chapters: entry.chapters
      .slice(0, LIMITS.chaptersPerItem)
      .map((chapter) => ({ ...chapter, title: shorten(chapter.title, LIMITS.titleLength) })),
    chaptersUrl: entry.chaptersUrl,
    transcriptUrl: entry.transcriptUrl
  }
}
