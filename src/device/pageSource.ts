import { File, Paths } from 'expo-file-system'

// Android encodes a page that is given as a string once more, and drops it past 20 MB.
const LONGEST_STRING = 4_000_000
// More than the Reader has open at once, so a name comes round again only after its page has gone.
const FILE_NAMES = 8

let written = 0

/** How to hand a page to the web view: as it is, or through a file where it is too large for that. */
export function pageSource(html: string): { html: string; uri?: undefined } | { uri: string } {
  if (html.length <= LONGEST_STRING) return { html }
  try {
    const file = new File(Paths.cache, `page-${written++ % FILE_NAMES}.html`)
    file.write(html)
    return { uri: file.uri }
  } catch {
    // With the disk full, a string is the only chance.
    return { html }
  }
}
