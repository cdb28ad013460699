import { sha256 } from '@/dev/inspect/sha256'
import { parseFeed } from '@/src/core/parsing/feed'

export const NOW = Date.UTC(2025, 0, 15)
export const FEED_URL = 'https://news.example/feeds/all.xml'

export function documentOf(source, rest = {}) {
  return { bytes: typeof source === 'string' ? new TextEncoder().encode(source) : new Uint8Array(source), url: FEED_URL, ...rest }
}

/** The parsed feed with its changed items, and what a caller would remember for the next document. */
export async function read(source, { known = [], ...rest } = {}) {
  const { changedItems, entries, ...feed } = await parseFeed(documentOf(source, rest), {
    now: NOW,
    sha256,
    yieldToScreen: async () => {},
    known
  })
  const items = []
  for await (const batch of changedItems()) items.push(...batch)
  return { ...feed, items, guids: entries.map(({ guid }) => guid), known: entries }
}

export function rss(items = [], head = '<title>Harbour</title>') {
  return `<rss version="2.0"><channel>${head}${items.map((item) => `<item>${item}</item>`).join('\n')}</channel></rss>`
}

export function atom(entries = [], attributes = '') {
  const content = entries.map((entry) => `<entry>${entry}</entry>`).join('\n')
  return `<feed xmlns="http://www.w3.org/2005/Atom" ${attributes}><title>Harbour</title>${content}</feed>`
}

export const rssItem = async (item) => (await read(rss([item]))).items[0]
export const atomItem = async (entry, attributes) => (await read(atom([entry], attributes))).items[0]
export const titlesOf = (feed) => feed.items.map((item) => item.title)
