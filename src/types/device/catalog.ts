export interface CatalogSource {
  title: string
  url: string
  category: string
  language: string
  kind?: string
  /** The starter set that offers it to a new user: a category, or `Podcasts`. */
  starter?: string
}

export interface Catalog {
  /** Changes whenever the sources do, so that they are stored again only then. */
  version: string
  /** The best known come first. */
  load(): Promise<CatalogSource[]>
}

export interface Shelf {
  /** Null for every category. */
  category: string | null
  podcasts: boolean
}

export interface StarterSet {
  topic: string
  sources: CatalogSource[]
}
