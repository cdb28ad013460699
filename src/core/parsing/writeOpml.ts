import type { OpmlFeed } from '@/src/types/parsed'
import { splitLogin } from '@/src/utils/address'

import { escapeHtml, oneLine, wellFormed } from './text'

export function writeOpml(feeds: OpmlFeed[]): string {
  const folders = [...new Set(feeds.map((feed) => feed.folder))]
  const outlines = folders.flatMap((folder) => {
    const members = feeds.filter((feed) => feed.folder === folder).map(feedOutline)
    return folder ? [`<outline${attributes({ text: folder, title: folder })}>`, ...members.map(indent), '</outline>'] : members
  })
  const content = ['<head>', indent('<title>Haversack</title>'), '</head>', '<body>', ...outlines.map(indent), '</body>']
  return ['<?xml version="1.0" encoding="UTF-8"?>', '<opml version="2.0">', ...content.map(indent), '</opml>', ''].join('\n')
}

function feedOutline({ url, title, siteUrl }: OpmlFeed): string {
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
