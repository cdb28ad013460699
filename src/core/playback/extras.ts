import type { Db } from '@/src/core/db/database'
import { getGuide, type GuideSources, guideSourcesOf, saveGuide } from '@/src/core/db/guides'
import type { Http } from '@/src/core/http/client'
import { parseChapters } from '@/src/core/parsing/chapters'
import { type MediaFile, readFileChapters } from '@/src/core/parsing/fileChapters'
import { parseTranscript } from '@/src/core/parsing/transcript'
import type { Logins } from '@/src/core/settings/logins'
import type { Files } from '@/src/types/device'
import type { Item } from '@/src/types/records'
import { Failure } from '@/src/utils/failure'
import { LIMITS } from '@/src/utils/limits'

import { openRemoteFile } from './remoteFile'
import { enclosureOf, presentFile } from './sources'

type Episode = Pick<Item, 'id' | 'feedId'>

/** Fetches an episode's chapters and transcript, and stores each as it arrives. What is stored stays until something takes its place. */
export interface EpisodeExtras {
  /** Brings both up to date, as far as they can be had. Chapters are looked for inside a stream only once it is being heard. */
  load(item: Episode, isHeard?: boolean): Promise<void>
  /** Fetches one that the feed links to, unless it is stored. Fails when it cannot be had. */
  download(item: Episode, part: 'chapters' | 'transcript', signal?: AbortSignal): Promise<void>
}

export function createEpisodeExtras(parts: { db: Db; http: Http; logins: Logins; files: Files }): EpisodeExtras {
  const { db, http, logins, files } = parts
  const running = new Map<string, Promise<void>>()

  /** The Player and playback both ask, and a second request to a host that hangs would take its last free slot. */
  function once(key: string, work: () => Promise<void>): Promise<void> {
    const run = running.get(key) ?? work().finally(() => running.delete(key))
    running.set(key, run)
    return run
  }

  const download: EpisodeExtras['download'] = async ({ id, feedId }, part, signal) => {
    const { chaptersUrl, chaptersFrom, transcriptUrl, cuesFrom } = (await guideSourcesOf(db, id)) ?? {}
    const [url, storedFrom] = part === 'chapters' ? [chaptersUrl, chaptersFrom] : [transcriptUrl, cuesFrom]
    if (!url || url === storedFrom) return
    const reply = await http.get(url, { limitMb: LIMITS.pageMb, login: await logins.of(feedId), signal })
    const found =
      part === 'chapters' ? { chapters: parseChapters(reply), chaptersFrom: url } : { cues: parseTranscript(reply), cuesFrom: url }
    if ((found.chapters ?? found.cues).length === 0) throw new Failure('wrongFileType')
    await saveGuide(db, id, found)
  }

  async function openFile(itemId: string, path: string | null): Promise<MediaFile> {
    if (path) return { size: (await files.size(path)) ?? 0, read: (start, count) => files.readBytes(path, start, count) }
    const { url, login } = await enclosureOf(parts, itemId)
    return openRemoteFile(http, url, login)
  }

  /** A download is read even if its stream was, since inserted adverts move the chapters. */
  async function readFromFile({ id }: Episode, { enclosureUrl, chaptersFrom }: GuideSources, isHeard: boolean): Promise<void> {
    const path = await presentFile(parts, id, 'media')
    const from = path ?? (isHeard ? enclosureUrl : null)
    if (!from || from === chaptersFrom) return
    await once(id + from, async () => saveGuide(db, id, { chapters: await readFileChapters(await openFile(id, path)), chaptersFrom: from }))
  }

  async function loadChapters(item: Episode, sources: GuideSources, isHeard: boolean): Promise<void> {
    await Promise.allSettled([once(`${item.id} chapters ${sources.chaptersUrl}`, () => download(item, 'chapters'))])
    const given = sources.chaptersUrl ? (await getGuide(db, item.id)).chapters : sources.chapters
    if (given.length === 0) await readFromFile(item, sources, isHeard)
  }

  return {
    download,
    async load(item, isHeard = false) {
      const sources = await guideSourcesOf(db, item.id)
      if (!sources) return
      await Promise.allSettled([
        loadChapters(item, sources, isHeard),
        once(`${item.id} transcript ${sources.transcriptUrl}`, () => download(item, 'transcript'))
      ])
    }
  }
}
