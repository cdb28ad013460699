import type { ListedFeed } from '@/src/types/imports'
import { splitLogin } from '@/src/utils/address'
import { groupBy } from '@/src/utils/groupBy'

import { escapeHtml, oneLine, wellFormed } from './text'

/** Writes every folder in the order given, empty ones too, and then the feeds that have none. */
export function writeOpml(folders: string[], feeds: ListedFeed[]): string {
  const byFolder = groupBy(feeds, ({ folder }) => folder)
  const feedsIn = (folder: string | null): string[] => (byFolder.get(folder) ?? []).map(feedOutline)
  const outlines = [
    ...folders.flatMap((name) => [`<outline${attributes({ text: name, title: name })}>`, ...feedsIn(name).map(indent), '</outline>']),
    ...feedsIn(null)
  ]
  const content = ['<head>', indent('<title>Haversack</title>'), '</head>', '<body>', ...outlines.map(indent), '</body>']
  return ['<?xml version="1.0" encoding="UTF-8"?>', '<opml version="2.0">', ...content.map(indent), '</opml>', ''].join('\n')
}

function feedOutline({ url, title, siteUrl }: ListedFeed): string {
  return `<outline${attributes({ type: 'rss', text: title, title, xmlUrl: splitLogin(url).url, htmlUrl: siteUrl })}/>`
}

function attributes(values: Record<string, string | null>): string {
  return Object.entries(values)
    .map(([name, value]) => (value === null ? '' : ` ${name}="${escapeHtml(oneLine(wellFormed(value)))}"`))
    .join('')
}

function indent(line: string): string {
  return `  ${line}`
}
