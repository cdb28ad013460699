import type { CatalogSource, Shelf } from '@/src/types/device/catalog'

import type { Db } from './database'
import { insertRows, TEXTS } from './statements'

/** A row's id is its place in the catalog's file. */
export function insertSources(db: Db, sources: (CatalogSource & { words: string })[]): Promise<void> {
  const rows = sources.map((source) => ({ ...source, kind: source.kind ?? null }))
  return insertRows(db, 'catalog_sources', ['title', 'url', 'category', 'language', 'kind', 'words'], rows)
}

export async function deleteSources(db: Db): Promise<void> {
  await db.query('DELETE FROM catalog_sources')
}

/** One typed word. A source matches if its words hold any of these pieces, or it is in one of the categories. */
export interface CatalogTerm {
  whole: string[]
  beginnings: string[]
  categories: string[]
}

export interface CatalogQuery {
  terms: CatalogTerm[]
  /** The piece that only a source of exactly this name holds. */
  name: string
}

const FIELDS = 'title, url, category, language, kind'
const BY_LANGUAGE = "language = ? DESC, language = 'en' DESC"

const matches = (pieces: string[]): string => `(${pieces.map(() => 'instr(words, ?) OR ').join('')}category IN ${TEXTS})`

export function searchSources(db: Db, { terms, name }: CatalogQuery, language: string): Promise<CatalogSource[]> {
  return db.query(
    `SELECT ${FIELDS} FROM catalog_sources WHERE ${terms.map(({ whole, beginnings }) => matches([...whole, ...beginnings])).join(' AND ')}
     ORDER BY instr(words, ?) > 0 DESC, ${BY_LANGUAGE}, ${terms.map(({ whole }) => matches(whole)).join(' + ')} DESC, rowid`,
    [
      ...terms.flatMap(({ whole, beginnings, categories }) => [...whole, ...beginnings, categories]),
      name,
      language,
      ...terms.flatMap(({ whole, categories }) => [...whole, categories])
    ]
  )
}

export function sourcesOnShelf(db: Db, { category, podcasts }: Shelf, language: string): Promise<CatalogSource[]> {
  return db.query(
    `SELECT ${FIELDS} FROM catalog_sources WHERE category = coalesce(?, category) AND (kind IS 'podcast') = ? ORDER BY ${BY_LANGUAGE}, rowid`,
    [category, podcasts, language]
  )
}

/** The categories that have sources, the fullest first. */
export function listCategories(db: Db): Promise<{ category: string; kind: string | null }[]> {
  return db.query("SELECT category, kind FROM catalog_sources GROUP BY category, kind IS 'podcast' ORDER BY count(*) DESC, category")
}
