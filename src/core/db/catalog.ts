import type { CatalogSource } from '@/src/types/device/catalog'

import type { Db } from './database'
import { insertRows, TEXTS } from './statements'

export async function replaceCatalog(db: Db, sources: (CatalogSource & { words: string })[]): Promise<void> {
  await db.query('DELETE FROM catalog_sources')
  const rows = sources.map((source) => ({ ...source, kind: source.kind ?? null }))
  await insertRows(db, 'catalog_sources', ['title', 'url', 'category', 'language', 'kind', 'words'], rows)
}

/** A word that a source must have, unless it is in one of the categories that the word names. */
export interface CatalogTerm {
  word: string
  categories: string[]
}

export interface Shelf {
  /** Null for every category. */
  category: string | null
  podcasts: boolean
}

const FIELDS = 'title, url, category, language, kind'

export function searchSources(db: Db, terms: CatalogTerm[], language: string): Promise<CatalogSource[]> {
  return db.query(
    `SELECT ${FIELDS} FROM catalog_sources WHERE ${terms.map(() => `(instr(words, ?) OR category IN ${TEXTS})`).join(' AND ')}
     ORDER BY language = ? DESC, language = 'en' DESC, nullif(instr(' ' || words, ' ' || ?), 0) NULLS LAST, words`,
    [...terms.flatMap(({ word, categories }) => [word, categories]), language, terms[0].word]
  )
}

export function sourcesOnShelf(db: Db, { category, podcasts }: Shelf, language: string): Promise<CatalogSource[]> {
  return db.query(
    `SELECT ${FIELDS} FROM catalog_sources WHERE category = coalesce(?, category) AND (kind IS 'podcast') = ?
     ORDER BY language = ? DESC, language = 'en' DESC, words`,
    [category, podcasts, language]
  )
}

/** The categories that have sources, the fullest first. */
export function listCategories(db: Db): Promise<{ category: string; kind: string | null }[]> {
  return db.query('SELECT category, kind FROM catalog_sources GROUP BY category, kind ORDER BY count(*) DESC, category')
}
