export interface CatalogSource {
  title: string
  url: string
  category: string
  language: string
  kind?: string
}

export interface Catalog {
  /** Changes whenever the sources do, so that they are stored again only then. */
  version: string
  load(): Promise<CatalogSource[]>
}
