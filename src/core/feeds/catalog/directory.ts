import { Mutex } from 'async-mutex'

import { listCategories, replaceCatalog, searchSources, type Shelf, sourcesOnShelf } from '@/src/core/db/catalog'
import type { Db } from '@/src/core/db/database'
import { readNote, writeNote } from '@/src/core/db/notes'
import { i18n } from '@/src/locales/i18n'
import type { Catalog } from '@/src/types/device'
import type { CatalogSource } from '@/src/types/device/catalog'
import { siteName } from '@/src/utils/address'
import { fold } from '@/src/utils/fold'

export interface Directory {
  /** Matches title, site and category, in English or the app's language. Sources in that language come first. */
  search(typed: string): Promise<CatalogSource[]>
  shelves(): Promise<Shelf[]>
  browse(shelf: Shelf): Promise<CatalogSource[]>
}

export function categoryName(category: string): string {
  return i18n.t(`categories.${category}`, { defaultValue: category })
}

/** The catalog names languages by two letters, and files Bokmål under Norwegian. */
function catalogLanguage(): string {
  return i18n.language.slice(0, 2).replace('nb', 'no')
}

export function createDirectory(db: Db, catalog: Catalog): Directory {
  const loading = new Mutex()

  /** The rows are written when first needed, so that start-up never pays for them. */
  function load(): Promise<void> {
    return loading.runExclusive(async () => {
      if ((await readNote(db, 'catalogVersion')) === catalog.version) return
      const sources = (await catalog.load()).map((source) => ({
        ...source,
        words: fold([source.title, siteName(source.url), source.category, source.kind].join(' '))
      }))
      await db.transaction(async (tx) => {
        await replaceCatalog(tx, sources)
        await writeNote(tx, 'catalogVersion', catalog.version)
      })
    })
  }

  return {
    async search(typed) {
      const words = fold(typed).split(/\s+/).filter(Boolean).slice(0, 20)
      if (words.length === 0) return []
      await load()
      const categories = (await listCategories(db)).map(({ category }) => category)
      const terms = words.map((word) => ({
        word,
        categories: categories.filter((category) => fold(categoryName(category)).includes(word))
      }))
      return searchSources(db, terms, catalogLanguage())
    },

    async shelves() {
      await load()
      return (await listCategories(db)).map(({ category, kind }) => ({ category, podcasts: kind === 'podcast' }))
    },

    async browse(shelf) {
      await load()
      return sourcesOnShelf(db, shelf, catalogLanguage())
    }
  }
}
