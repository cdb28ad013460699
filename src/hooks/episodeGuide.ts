import { useEffect } from 'react'

import { useServices } from '@/src/context/Services'
import { type NoteBlock, notesOf } from '@/src/core/articles/notes'
import { sanitizeArticle } from '@/src/core/articles/sanitize'
import { getGuide, guideSourcesOf } from '@/src/core/db/guides'
import { getBody } from '@/src/core/db/texts'
import { positionOf, type Script } from '@/src/core/playback/script'
import type { EpisodeGuide } from '@/src/types/playback'
import type { Item } from '@/src/types/records'

import { useIsOffline } from './observed'
import { useStored } from './useStored'

export function useShowNotes({ id, durationSec, link, enclosureUrl }: Item): NoteBlock[] | undefined {
  return useStored(['notes', id, durationSec], [], async (db) => {
    const body = await getBody(db, id)
    return body?.contentHtml ? notesOf(sanitizeArticle(body.contentHtml, body.baseUrl), durationSec, [link, enclosureUrl]) : []
  })
}

/** An episode's stored chapters and transcript. What is missing or outdated is fetched, and shows as it arrives. */
export function useEpisodeGuide({ id, feedId, hasMedia }: Item): EpisodeGuide {
  const { extras, errors } = useServices()
  const isOffline = useIsOffline()
  // A transcript is large, so it is read again only when its source has changed.
  const sources = useStored(['guideSources', id], ['items'], (db) => guideSourcesOf(db, id))
  const { chaptersUrl, transcriptUrl } = sources ?? {}
  const isKnown = !!sources
  useEffect(() => {
    if (isKnown) extras.load({ id, feedId }).catch(errors.emit)
  }, [extras, errors, id, feedId, hasMedia, isOffline, isKnown, chaptersUrl, transcriptUrl])
  return useStored(['guide', id, sources], [], async (db) => (isKnown ? getGuide(db, id) : null)) ?? { chapters: [], cues: [] }
}

/** What the voice says for an article, and the place that it would start from. */
export function useScript(item: Item): (Script & { positionSec: number }) | undefined {
  const { playback } = useServices()
  const script = useStored(['script', item.id], [], () => playback.scriptOf(item.id))
  return script ? { ...script, positionSec: positionOf(script, item) } : undefined
}
