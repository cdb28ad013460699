import { Mutex } from 'async-mutex'

import { deleteSources, insertSources, listCategories, searchSources, sourcesOnShelf } from '@/src/core/db/catalog'
import type { Db } from '@/src/core/db/database'
import { readNote, writeNote } from '@/src/core/db/notes'
import { catalogLanguage } from '@/src/locales/catalog'
import type { CatalogSource, Device, Shelf, StarterSet } from '@/src/types/device'
import { chunks } from '@/src/utils/chunks'

import { queryOf, searchableWords } from './words'

const SOURCES_PER_STEP = 250
const MOST_SHOWS = 8
const SUBTITLE = /(?::|\swith\s).*/i
const FILLER = /^the\s|\spodcast$/gi
// Everyone is offered something to read and to hear, in English if the catalog has none in their language.
const TOPICS_FOR_EVERYONE = ['News', 'Podcasts']

export interface Directory {
  /** Matches title, site and category. Exact names come first, then the app's language, then whole words, then the best known. */
  search(typed: string): Promise<CatalogSource[]>
  /** The few podcasts whose names are most like this one, which may have a subtitle that the catalog lacks. */
  searchShows(name: string): Promise<CatalogSource[]>
  shelves(): Promise<Shelf[]>
  browse(shelf: Shelf): Promise<CatalogSource[]>
  starterSets(): Promise<StarterSet[]>
}

export function createDirectory(db: Db, { catalog, clock }: Pick<Device, 'catalog' | 'clock'>): Directory {
  const loading = new Mutex()

  /** The rows are written when first needed, so that start-up never pays for them. */
  function load(): Promise<void> {
    return loading.runExclusive(async () => {
      if ((await readNote(db, 'catalogVersion')) === catalog.version) return
      await deleteSources(db)
      for (const sources of chunks(await catalog.load(), SOURCES_PER_STEP)) {
        await clock.yieldToScreen()
        const rows = sources.map((source) => ({ ...source, words: searchableWords(source) }))
        await insertSources(db, rows)
      }
      // Last, so that a run that was cut short starts again.
      await writeNote(db, 'catalogVersion', catalog.version)
    })
  }

  return {
    async search(typed) {
      await load()
      const categories = new Set((await listCategories(db)).map(({ category }) => category))
      const query = queryOf(typed, [...categories])
      return query ? searchSources(db, query, catalogLanguage()) : []
    },

    async searchShows(name) {
      await load()
      for (const words of [name, name.replace(SUBTITLE, '')]) {
        const query = queryOf(words.replace(FILLER, ' '), [])
        const shows = (query ? await searchSources(db, query, catalogLanguage()) : []).filter(({ kind }) => kind === 'podcast')
        if (shows.length > 0) return shows.slice(0, MOST_SHOWS)
      }
      return []
    },

    async shelves() {
      await load()
      return (await listCategories(db)).map(({ category, kind }) => ({ category, podcasts: kind === 'podcast' }))
    },

    async browse(shelf) {
      await load()
      return sourcesOnShelf(db, shelf, catalogLanguage())
    },

    async starterSets() {
      const starters = (await catalog.load()).filter(({ starter }) => starter)
      const [own, english] = [catalogLanguage(), 'en'].map((wanted) => starters.filter(({ language }) => language === wanted))
      const topics = new Set([...TOPICS_FOR_EVERYONE, ...own.flatMap(({ starter }) => starter ?? [])])
      return Array.from(topics, (topic) => {
        const isOnTopic = ({ starter }: CatalogSource): boolean => starter === topic
        return { topic, sources: (own.some(isOnTopic) ? own : english).filter(isOnTopic) }
      }).filter(({ sources }) => sources.length > 0)
    }
  }
}
