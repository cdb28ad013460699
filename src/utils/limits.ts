export const MEGABYTE = 1024 * 1024

export const LIMITS = {
  feedMb: 50,
  pagesPerFeed: 500,
  opmlMb: 10,
  linksMb: 50,
  importMb: 200,
  feedsPerImport: 5000,
  pageMb: 5,
  pagesPerArticle: 20,
  imageMb: 15,
  episodeMb: 4000,
  slowestKbPerSec: 2,
  backupMb: 500,
  imagesPerArticle: 200,
  redirects: 10,
  elementsPerItem: 5000,
  chaptersPerItem: 1000,
  /** Lengths are in characters. */
  textLength: 5_000_000,
  addressLength: 4000,
  descriptionLength: 4000,
  titleLength: 500,
  summaryLength: 400,
  nameLength: 200,
  quoteLength: 10_000,
  noteLength: 4000,
  silenceSec: 20,
  documentMinutes: 5,
  mutes: 1000,
  muteLength: 100,
  folderNameLength: 40
} as const
