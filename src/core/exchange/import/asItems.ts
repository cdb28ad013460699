import type { NewItem } from '@/src/core/db/items'
import { wordsOf } from '@/src/core/db/texts'
import { storyOf } from '@/src/core/feeds/identity'
import { linkItem } from '@/src/core/library/savedLinks'
import { mediaType } from '@/src/core/parsing/mediaType'
import { openingWords } from '@/src/core/parsing/text'
import type { ListedEpisode, ListedLink } from '@/src/types/imports'
import { LIMITS } from '@/src/utils/limits'

import type { IncomingItem } from '../merge'

export type IncomingLink = IncomingItem & { content: NewItem }

// Only a mark that is set gets a time, so an import takes none off. No time may lie ahead, or it would outrank every later change.

export function episodeAsItem(episode: ListedEpisode, now: number): IncomingItem {
  const { title, link, enclosureUrl, durationSec, played, starred, positionSec } = episode
  const guid = episode.guid ?? enclosureUrl ?? link ?? title
  const time = Math.min(episode.changedAt ?? 0, now)
  const overridesPruning = starred || positionSec > 0 || episode.queuePosition !== null
  const content = {
    ...linkItem(link ?? episode.feedUrl, Math.min(episode.publishedAt ?? now, now)),
    ...{ title, link, enclosureUrl, durationSec },
    enclosureType: enclosureUrl && (mediaType(enclosureUrl, episode.enclosureType ?? '') || 'audio/mpeg')
  }
  return {
    guid,
    story: storyOf({ ...content, guid }),
    listedDate: episode.publishedAt ?? undefined,
    state: {
      starred,
      ...(played && { read: true, readAt: time }),
      ...(played && enclosureUrl && { played, playedAt: time }),
      ...(positionSec > 0 && { playPositionSec: positionSec, leftOffAt: time })
    },
    overridesPruning,
    // A played mark can wait under its guid. Without one, it takes the stored title and date to know the episode in its feed.
    content: overridesPruning || !episode.guid ? content : undefined
  }
}

export function linkAsItem({ url, title, author, savedAt, read, contentHtml }: ListedLink, now: number): IncomingLink {
  const bare = linkItem(url, Math.min(savedAt ?? now, now))
  const text = contentHtml && {
    contentHtml: contentHtml.slice(0, LIMITS.textLength),
    summary: openingWords(contentHtml, LIMITS.summaryLength)
  }
  const content = { ...bare, title: title || bare.title, author, ...text }
  return {
    guid: bare.guid,
    story: '',
    state: { starred: true, starredAt: savedAt ? bare.publishedAt : 0, read },
    content: { ...content, words: wordsOf(content) }
  }
}
