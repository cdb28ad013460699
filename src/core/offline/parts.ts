import { getItem } from '@/src/core/db/items'
import { finishTransfer } from '@/src/core/db/transfers'
import { WRONG_CONTENT } from '@/src/core/http/client'
import type { EpisodeExtras } from '@/src/core/playback/extras'
import type { Transfer } from '@/src/types/downloads'
import { problemOf } from '@/src/utils/failure'

import type { ArticleDownloads } from './articles'
import { type Attempt, downloadEpisode, type EpisodeParts } from './episodes'
import { downloadPicture } from './pictures'

export type FetchPart = (transfer: Transfer, attempt: Attempt) => Promise<void>

/** Gives the function that makes one attempt at any part of a download. When it succeeds, the transfer's row is gone. */
export function createPartFetcher(parts: EpisodeParts & { articles: ArticleDownloads; extras: EpisodeExtras }): FetchPart {
  const { db, http, articles, extras } = parts

  const fetchPart: FetchPart = async (transfer, attempt) => {
    const item = await getItem(db, transfer.itemId)
    if (!item) return
    switch (transfer.part) {
      case 'text':
        return articles.runText(transfer, item)
      case 'page':
        return articles.runPage(transfer, item, attempt.signal)
      case 'media':
        return downloadEpisode(parts, transfer, item, attempt)
      case 'picture':
      case 'artwork':
        return downloadPicture(parts, transfer.url, item, attempt.signal)
      case 'chapters':
      case 'transcript':
        await extras.download(item, transfer.part, attempt.signal)
        return finishTransfer(db, transfer)
    }
  }

  // What came in place of a page or a file may have come from a login portal.
  return (transfer, attempt) =>
    fetchPart(transfer, attempt).catch((error) =>
      WRONG_CONTENT.includes(problemOf(error).code) ? http.blame(transfer.url, error) : Promise.reject(error)
    )
}
