import type { Outline } from '@/src/core/parsing/opml'
import type { ImportFile } from '@/src/types/imports'
import { chunks } from '@/src/utils/chunks'

import { addEpisode, addFeed, addressOf, emptyFile, textOf, timeOf, type YieldToScreen } from './records'

const OUTLINES_PER_STEP = 200

/** Only its full export has these. The basic one is an ordinary list of feeds. */
export function isFromOvercast(outlines: Outline[]): boolean {
  return outlines.some(({ attributes: { type, overcastid } }) => type === 'podcast-playlist' || (type === 'podcast-episode' && overcastid))
}

/** By episode id. Overcast's queue is a playlist, which its user can rename or replace with another that is filled by hand. */
function queuePositions(outlines: Outline[]): Map<string | undefined, number> {
  const playlists = outlines.map(({ attributes }) => attributes).filter(({ type }) => type === 'podcast-playlist')
  const queue = playlists.find(({ title }) => title === 'Queue') ?? playlists.find(({ smart }) => smart === '0')
  const ids = (queue?.sortedepisodeids || queue?.includeepisodeids)?.match(/\d+/g) ?? []
  return new Map(ids.map((id, position) => [id, position]))
}

export async function readOvercast(outlines: Outline[], yieldToScreen: YieldToScreen): Promise<ImportFile> {
  const file = emptyFile()
  const queue = queuePositions(outlines)
  // The file also lists shows that were only sampled, or dropped.
  const marksSubscribed = outlines.some(({ attributes }) => attributes.subscribed)
  const feedUrls = new Map<Outline | null, string | undefined>()

  for (const some of chunks(outlines, OUTLINES_PER_STEP)) {
    await yieldToScreen()
    for (const outline of some) {
      const { attributes } = outline
      const feedUrl = feedUrls.get(outline.parent)
      if (attributes.type === 'rss' && (attributes.subscribed === '1' || !marksSubscribed)) {
        const feed = addFeed(file, { url: attributes.xmlurl, title: attributes.title ?? attributes.text, siteUrl: attributes.htmlurl })
        feedUrls.set(outline, feed?.url)
      } else if (attributes.type === 'podcast-episode' && feedUrl) {
        addEpisode(file, {
          feedUrl,
          guid: null,
          title: textOf(attributes.title),
          link: addressOf(attributes.url),
          enclosureUrl: addressOf(attributes.enclosureurl),
          enclosureType: null,
          publishedAt: timeOf(attributes.pubdate),
          durationSec: null,
          played: attributes.played === '1',
          positionSec: Number(attributes.progress),
          starred: !!attributes.userrecommendeddate,
          queuePosition: queue.get(attributes.overcastid) ?? null,
          changedAt: timeOf(attributes.userupdateddate)
        })
      }
    }
  }
  return file
}
