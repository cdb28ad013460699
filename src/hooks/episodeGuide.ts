import { keepPreviousData, useQuery } from '@tanstack/react-query'

import { useServices } from '@/src/context/Services'
import { type NoteBlock, notesOf } from '@/src/core/articles/notes'
import { sanitizeArticle } from '@/src/core/articles/sanitize'
import { getBody } from '@/src/core/db/texts'
import type { EpisodeGuide } from '@/src/core/playback/extras'
import { positionOf, type Script } from '@/src/core/playback/script'
import type { Item } from '@/src/types/records'

import { useIsOffline } from './observed'
import { useStored } from './useStored'

export function useShowNotes({ id, durationSec, link, enclosureUrl }: Item): NoteBlock[] | undefined {
  return useStored(['notes', id, durationSec], [], async (db) => {
    const body = await getBody(db, id)
    return body?.contentHtml ? notesOf(sanitizeArticle(body.contentHtml, body.baseUrl), durationSec, [link, enclosureUrl]) : []
  })
}

export function useEpisodeGuide({ id, feedId, cachedState }: Item): EpisodeGuide {
  const { extras } = useServices()
  const { data } = useQuery({
    queryKey: ['guide', id, useIsOffline(), cachedState === 'cached'],
    queryFn: () => extras.load({ id, feedId }),
    placeholderData: keepPreviousData
  })
  return data ?? { chapters: [], cues: [] }
}

/** What the voice says for an article, and the place that it would start from. */
export function useScript(item: Item): (Script & { positionSec: number }) | undefined {
  const { playback } = useServices()
  const script = useStored(['script', item.id], [], () => playback.scriptOf(item.id))
  return script ? { ...script, positionSec: positionOf(script, item) } : undefined
}
