import type { Db } from '@/src/core/db/database'
import { getBody, getExtras, saveExtras } from '@/src/core/db/texts'
import type { Http } from '@/src/core/http/client'
import { parseChapters } from '@/src/core/parsing/chapters'
import { parseTranscript } from '@/src/core/parsing/transcript'
import type { Logins } from '@/src/core/settings/logins'
import type { RawDocument } from '@/src/types/parsed'
import type { Chapter, Cue, Item } from '@/src/types/records'
import { LIMITS } from '@/src/utils/limits'

export interface EpisodeGuide {
  chapters: Chapter[]
  cues: Cue[]
}

export interface EpisodeExtras {
  /** An episode's chapters and transcript, fetched and stored if they are not yet. One that is broken or out of reach is left empty. */
  load(item: Pick<Item, 'id' | 'feedId'>, signal?: AbortSignal): Promise<EpisodeGuide>
}

export function createEpisodeExtras({ db, http, logins }: { db: Db; http: Http; logins: Logins }): EpisodeExtras {
  return {
    async load({ id, feedId }, signal) {
      async function fetchList<Entry>(url: string | null, parse: (document: RawDocument) => Entry[]): Promise<Entry[] | undefined> {
        try {
          const entries = url ? parse(await http.get(url, { limitMb: LIMITS.pageMb, login: await logins.of(feedId), signal })) : []
          return entries.length > 0 ? entries : undefined
        } catch {
          return undefined
        }
      }

      const [body, stored] = await Promise.all([getBody(db, id), getExtras(db, id)])
      if (!body) return { chapters: [], cues: [] }
      const [chapters, cues] = await Promise.all([
        fetchList(stored?.chapters ? null : body.chaptersUrl, parseChapters),
        fetchList(stored?.cues ? null : body.transcriptUrl, parseTranscript)
      ])
      if (chapters || cues) await saveExtras(db, id, { chapters, cues })
      return { chapters: chapters ?? stored?.chapters ?? body.chapters, cues: cues ?? stored?.cues ?? [] }
    }
  }
}

/** The chapter or cue that a position falls in, or -1 before the first. */
export function indexAt(entries: readonly { startSec: number }[], positionSec: number): number {
  // Players land a hair before the time that they were sent to.
  return entries.findLastIndex(({ startSec }) => startSec <= positionSec + 0.1)
}
