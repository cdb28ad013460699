import { htmlToText } from '@/src/core/parsing/text'
import type { Chapter, Cue, ItemBody } from '@/src/types/records'

import type { Db } from './database'
import { feedToken, indexedForm } from './searchTerms'
import { IDS, insertRows, queryOne, updateRows } from './statements'

export const BODY_COLUMNS = [
  'baseUrl',
  'chaptersUrl',
  'transcriptUrl',
  'chapters',
  'summary',
  'contentHtml',
  'subtitle',
  'commentsUrl'
] as const

/** What was fetched from outside the feed; null until it has been. */
export interface Extras {
  chapters: Chapter[] | null
  cues: Cue[] | null
  /** The words of the article that was extracted from the item's page. */
  fullText: string | null
}

export interface SearchableItem extends Pick<ItemBody, 'summary' | 'contentHtml'>, Partial<Pick<Extras, 'cues' | 'fullText'>> {
  id: string
  title: string
  author: string | null
  /** What the user wrote on its highlights and bookmarks. */
  comments?: string | null
}

interface Source {
  feedId: string | null
  /** What names an item that has no feed. */
  site: string | null
}

export function getBody(db: Db, itemId: string): Promise<ItemBody | null> {
  return queryOne(db, `SELECT ${BODY_COLUMNS.join()} FROM bodies WHERE itemId = ?`, [itemId])
}

export function getExtras(db: Db, itemId: string): Promise<Extras | null> {
  return queryOne(db, 'SELECT chapters, cues, fullText FROM extras WHERE itemId = ?', [itemId])
}

export function saveExtras(db: Db, itemId: string, extras: Partial<Extras>): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.query('INSERT OR IGNORE INTO extras (itemId) SELECT id FROM items WHERE id = ?', [itemId])
    await updateRows(tx, 'extras', [itemId], ['chapters', 'cues', 'fullText'], extras)
    await reindex(tx, [itemId])
  })
}

/** Search stops finding the words of a page whose download is gone. */
export async function forgetFullTexts(db: Db, itemIds: string[]): Promise<void> {
  const changed = await db.query<{ itemId: string }>(
    `UPDATE extras SET fullText = NULL WHERE itemId IN ${IDS} AND fullText IS NOT NULL RETURNING itemId`,
    [itemIds]
  )
  const ids = changed.map(({ itemId }) => itemId)
  await reindex(db, ids)
}

export function searchableItems(db: Db, ids: string[]): Promise<(SearchableItem & Source)[]> {
  return db.query(
    `SELECT id, feedId, site, title, author, summary, contentHtml, fullText, cues,
       (SELECT group_concat(comment, ' · ') FROM highlights WHERE highlights.itemId = items.id AND comment <> '') AS comments
     FROM items JOIN bodies ON bodies.itemId = id LEFT JOIN extras ON extras.itemId = id WHERE id IN ${IDS}`,
    [ids]
  )
}

/** An item's written text, without markup. */
export function writtenTexts({ summary, contentHtml, fullText }: Omit<SearchableItem, 'id'>): string[] {
  const feedText = htmlToText(contentHtml ?? '')
  // Most summaries are the text's opening words, with an ellipsis.
  return [fullText ?? '', feedText, feedText.startsWith(summary.replace(/…$/, '')) ? '' : summary]
}

/** What the index holds of an item. */
export function wordsOf(item: Omit<SearchableItem, 'id'>): string {
  return indexedForm([
    item.title,
    item.author ?? '',
    item.comments ?? '',
    ...writtenTexts(item),
    (item.cues ?? []).map(({ text }) => text).join(' ')
  ])
}

/** A caller with many items works out their words beforehand, a few at a time. */
export async function addToIndex(db: Db, items: (SearchableItem & Source & { words?: string })[]): Promise<void> {
  const sourceOf = ({ feedId, site }: Source): string => (feedId ? feedToken(feedId) : indexedForm([site ?? '']))
  const rows = items.map((item) => ({ rowid: item.id, words: `${item.words ?? wordsOf(item)} + ${sourceOf(item)}` }))
  // FTS5 starts a new segment whenever a rowid is lower than the last.
  rows.sort((one, other) => Number(one.rowid) - Number(other.rowid))
  await insertRows(db, 'search', ['rowid', 'words'], rows)
}

export async function removeFromIndex(db: Db, ids: string[]): Promise<void> {
  await db.query(`DELETE FROM search WHERE rowid IN ${IDS}`, [ids])
}

export async function reindex(db: Db, ids: string[]): Promise<void> {
  if (ids.length === 0) return
  await removeFromIndex(db, ids)
  await addToIndex(db, await searchableItems(db, ids))
}
