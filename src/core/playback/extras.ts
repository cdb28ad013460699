import type { Db } from '@/src/core/db/database'
import { getBody, getExtras, saveExtras } from '@/src/core/db/texts'
import type { Http } from '@/src/core/http/client'
import { parseChapters } from '@/src/core/parsing/chapters'
import { parseTranscript } from '@/src/core/parsing/transcript'
import type { Logins } from '@/src/core/settings/logins'
import type { Chapter, Cue, Item } from '@/src/types/records'
import { Failure } from '@/src/utils/failure'
import { LIMITS } from '@/src/utils/limits'

export interface EpisodeGuide {
  chapters: Chapter[]
  cues: Cue[]
}

export interface EpisodeExtras {
  /** An episode's chapters and transcript, fetched and stored if they are not yet. One that is broken or out of reach is left empty. */
  load(item: Pick<Item, 'id' | 'feedId'>, signal?: AbortSignal): Promise<EpisodeGuide>
  /** Fetches and stores one of them for a download, unless it is stored. Fails when it cannot be had. */
  download(item: Pick<Item, 'id' | 'feedId'>, part: 'chapters' | 'transcript', signal?: AbortSignal): Promise<void>
}

export function createEpisodeExtras({ db, http, logins }: { db: Db; http: Http; logins: Logins }): EpisodeExtras {
  const download: EpisodeExtras['download'] = async ({ id, feedId }, part, signal) => {
    const [body, stored] = await Promise.all([getBody(db, id), getExtras(db, id)])
    const [field, url, parse] =
      part === 'chapters'
        ? (['chapters', body?.chaptersUrl, parseChapters] as const)
        : (['cues', body?.transcriptUrl, parseTranscript] as const)
    if (!url || stored?.[field]) return
    const entries = parse(await http.get(url, { limitMb: LIMITS.pageMb, login: await logins.of(feedId), signal }))
    if (entries.length === 0) throw new Failure('wrongFileType')
    await saveExtras(db, id, { [field]: entries })
  }

  return {
    download,
    async load(item, signal) {
      await Promise.allSettled([download(item, 'chapters', signal), download(item, 'transcript', signal)])
      const [body, stored] = await Promise.all([getBody(db, item.id), getExtras(db, item.id)])
      return { chapters: stored?.chapters ?? body?.chapters ?? [], cues: stored?.cues ?? [] }
    }
  }
}
