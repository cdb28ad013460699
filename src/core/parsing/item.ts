import type { ParsedItem } from '@/src/types/parsed'
import { DAY } from '@/src/utils/time'

import { parseDate } from './dates'
import { fullTextOf, summaryOf, type Entry } from './entry'
import type { ItemKey } from './keys'
import { mediaType } from './mediaType'
import { firstPicture, isPicture } from './pictures'
import { subtitleOf } from './subtitle'
import { shorten } from './text'

const MADE_UP_TITLE_LENGTH = 80

export function toItem(entry: Entry, { guid, fingerprint, sharesLink }: ItemKey, now: number): ParsedItem {
  const body = entry.body()
  const { description, content, baseUrl } = body
  const summary = summaryOf(body)
  const date = parseDate(entry.published) ?? parseDate(entry.updated)
  const { attachments } = entry
  const types = attachments.map(({ url, type }) => mediaType(url, type))
  const playable = types.findIndex((type) => type.startsWith('audio/') || type.startsWith('video/'))
  const enclosure = playable < 0 ? null : attachments[playable]
  const attachedPicture = attachments.find(({ url }, index) => types[index].startsWith('image/') && isPicture(url))
  return {
    guid,
    fingerprint,
    sharesLink,
    title: entry.title || shorten(summary, MADE_UP_TITLE_LENGTH),
    link: entry.link,
    author: entry.author,
    // A date far ahead would pin its item to the top of every list.
    publishedAt: date !== null && date <= now + DAY ? date : null,
    summary,
    subtitle: description && content ? subtitleOf(summary, entry.title, content) : null,
    commentsUrl: entry.commentsUrl,
    contentHtml: fullTextOf(body).replaceAll('\0', '') || null,
    baseUrl,
    imageUrl: entry.imageUrl ?? attachedPicture?.url ?? firstPicture(content, baseUrl) ?? firstPicture(description, baseUrl),
    enclosureUrl: enclosure?.url ?? null,
    enclosureType: enclosure && types[playable],
    enclosureBytes: enclosure?.bytes ?? null,
    durationSec: enclosure?.durationSec ?? entry.durationSec,
    season: entry.season,
    episode: entry.episode,
    chapters: entry.chapters,
    chaptersUrl: entry.chaptersUrl,
    transcriptUrl: entry.transcriptUrl
  }
}
