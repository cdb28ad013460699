import { type Outline, parseOutlines } from '@/src/core/parsing/opml'
import type { ImportFile, ListedFeed } from '@/src/types/imports'
import { chunks } from '@/src/utils/chunks'

import { distinctNames } from './folderNames'
import { isFromOvercast, readOvercast } from './overcast'
import { addFeed, emptyFile, textOf, type YieldToScreen } from './records'

const FEED_TYPE = /^(?:rss|atom)$/i
const OUTLINES_PER_STEP = 200
// Outlines that are never closed nest without limit.
const LONGEST_PATH = 8

export async function readOpml(text: string, yieldToScreen: YieldToScreen): Promise<ImportFile> {
  const outlines: Outline[] = []
  for (const some of parseOutlines(text)) {
    outlines.push(...some)
    await yieldToScreen()
  }
  return (isFromOvercast(outlines) ? readOvercast : readSubscriptions)(outlines, yieldToScreen)
}

const nameOf = ({ attributes }: Outline): string => textOf(attributes.text) || textOf(attributes.title)

function hasAddress({ attributes: { type = '', xmlurl, htmlurl, url }, hasChildren }: Outline): boolean {
  if (xmlurl || (FEED_TYPE.test(type) && url)) return true
  return !hasChildren && (xmlurl !== undefined || FEED_TYPE.test(type) || !!htmlurl || !!url)
}

/** Podcast apps put their whole list inside this. */
const isWrapper = ({ parent, attributes }: Outline): boolean => !parent && attributes.text === 'feeds' && !attributes.title

async function readSubscriptions(outlines: Outline[], yieldToScreen: YieldToScreen): Promise<ImportFile> {
  const file = emptyFile()
  const holdsFolders = new Set(outlines.filter(({ hasChildren }) => hasChildren).map(({ parent }) => parent))
  // A name alone, in a tag that closes itself, is an empty folder among folders and a broken entry among feeds.
  const isEntry = (outline: Outline): boolean => hasAddress(outline) || (outline.closesItself && !holdsFolders.has(outline.parent))
  const paths = new Map<Outline | null, string[]>()
  const folders = new Map<string, { path: string[]; feeds: ListedFeed[] }>()

  function feedsAt(path: string[]): ListedFeed[] {
    const key = path.join('\n').toLowerCase()
    const folder = folders.get(key) ?? { path, feeds: [] }
    if (path.length > 0) folders.set(key, folder)
    return folder.feeds
  }

  for (const some of chunks(outlines, OUTLINES_PER_STEP)) {
    await yieldToScreen()
    for (const outline of some) {
      const { type = '', xmlurl, htmlurl, url } = outline.attributes
      if (type === 'podcast-episode') continue
      const [title, around] = [nameOf(outline), paths.get(outline.parent) ?? []]
      const path = isEntry(outline) || isWrapper(outline) || !title ? around : [...around, title].slice(-LONGEST_PATH)
      const feed = isEntry(outline) && addFeed(file, { url: xmlurl || (FEED_TYPE.test(type) && url), title, siteUrl: htmlurl })
      if (feed) feedsAt(path).push(feed)
      if (outline.hasChildren) paths.set(outline, path)
      else if (path !== around) feedsAt(path)
    }
  }

  const found = [...folders.values()]
  distinctNames(found.map(({ path }) => path)).forEach((name, index) => {
    for (const feed of found[index].feeds) feed.folder = name
    if (found[index].feeds.length === 0) file.emptyFolders.push(name)
  })
  return file
}
