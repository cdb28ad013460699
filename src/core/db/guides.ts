import type { EpisodeGuide } from '@/src/types/playback'
import type { Item, ItemBody } from '@/src/types/records'

import type { Db } from './database'
import { queryOne, updateRows } from './statements'
import { getExtras, saveExtras } from './texts'

/** The address or file that the stored chapters and transcript came from. */
interface StoredFrom {
  chaptersFrom: string | null
  cuesFrom: string | null
}

/** What the feed offers now, and where what is stored came from. */
export type GuideSources = StoredFrom & Pick<ItemBody, 'chapters' | 'chaptersUrl' | 'transcriptUrl'> & Pick<Item, 'enclosureUrl'>

export function guideSourcesOf(db: Db, itemId: string): Promise<GuideSources | null> {
  return queryOne(
    db,
    `SELECT enclosureUrl, bodies.chapters, chaptersUrl, transcriptUrl, chaptersFrom, cuesFrom
     FROM items JOIN bodies ON bodies.itemId = id LEFT JOIN extras ON extras.itemId = id WHERE id = ?`,
    [itemId]
  )
}

/** Chapters that the feed links to come first, then those written in it, then the file's own. */
export async function getGuide(db: Db, itemId: string): Promise<EpisodeGuide> {
  const [sources, stored] = await Promise.all([guideSourcesOf(db, itemId), getExtras(db, itemId)])
  const choices = sources?.chaptersUrl ? [stored?.chapters, sources.chapters] : [sources?.chapters, stored?.chapters]
  return { chapters: choices.find((chapters) => chapters?.length) ?? [], cues: stored?.cues ?? [] }
}

export function saveGuide(db: Db, itemId: string, found: Partial<EpisodeGuide & StoredFrom>): Promise<void> {
  return db.transaction(async (tx) => {
    await saveExtras(tx, itemId, found)
    await updateRows(tx, 'extras', [itemId], ['chaptersFrom', 'cuesFrom'], found)
    tx.announce('items')
  })
}
