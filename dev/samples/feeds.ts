import { statSync } from 'node:fs'
import path from 'node:path'
import { encode } from 'html-entities'

import { SAMPLE_FEEDS, type SampleFeed } from './addresses'
import { chaptersOf, secondsOf, timestamp } from './timing'
import { TRANSCRIPTS } from './transcripts'
import type { DatedEntry, Edition, Episode } from './types'

export const MEDIA_FOLDER = path.join(__dirname, 'media')

const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>'
const MEDIA_NAMESPACE = 'xmlns:media="http://search.yahoo.com/mrss/"'

export function writeFeed(edition: Edition): string {
  return edition.format === 'atom' ? atom(edition) : rss(edition)
}

function atom({ root, name, title, description, language, artwork, entries }: Edition): string {
  const entry = ({ slug, title, byline, date, summary, picture, body }: DatedEntry): string => `
  <entry>
    <id>urn:sample:${name}:${slug}</id>
    <title>${encode(title)}</title>
    <link href="${root}/${name}/${slug}"/>
    <author><name>${encode(byline)}</name></author>
    <updated>${date.toISOString()}</updated>
    <summary>${encode(summary)}</summary>
    ${picture ? `<media:thumbnail url="${root}/media/${picture}"/>` : ''}
    <content type="html">${encode(body)}</content>
  </entry>`
  return `${DECLARATION}
<feed xmlns="http://www.w3.org/2005/Atom" ${MEDIA_NAMESPACE} xml:lang="${language}">
  <id>urn:sample:${name}</id>
  <title>${encode(title)}</title>
  <subtitle>${encode(description)}</subtitle>
  <link href="${root}/"/>
  <updated>${entries[0].date.toISOString()}</updated>
  ${artwork ? `<icon>${root}/media/${artwork}</icon>` : ''}
  ${entries.map(entry).join('')}
</feed>`
}

function rss({ root, name, title, description, language, artwork, teasers, entries }: Edition): string {
  const item = ({ slug, title, byline, date, summary, picture, body, episode }: DatedEntry): string => `
    <item>
      <guid isPermaLink="false">${name}:${slug}</guid>
      <title>${encode(title)}</title>
      <link>${root}/${name}/${slug}</link>
      <dc:creator>${encode(byline)}</dc:creator>
      <pubDate>${date.toUTCString()}</pubDate>
      <description>${encode(summary)}</description>
      ${picture ? `<media:content medium="image" url="${root}/media/${picture}"/>` : ''}
      ${teasers ? '' : `<content:encoded><![CDATA[${body}]]></content:encoded>`}
      ${episode ? episodeTags(root, `${root}/${name}/${slug}`, episode) : ''}
    </item>`
  return `${DECLARATION}
<rss version="2.0" ${MEDIA_NAMESPACE} xmlns:content="http://purl.org/rss/1.0/modules/content/"
  xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd"
  xmlns:podcast="https://podcastindex.org/namespace/1.0" xmlns:psc="http://podlove.org/simple-chapters">
  <channel>
    <title>${encode(title)}</title>
    <link>${root}/</link>
    <description>${encode(description)}</description>
    <language>${language}</language>
    ${artwork ? `<image><url>${root}/media/${artwork}</url><title>${encode(title)}</title><link>${root}/</link></image>` : ''}
    ${entries.map(item).join('')}
  </channel>
</rss>`
}

function episodeTags(root: string, page: string, { file, season, number, script, chapters, transcript }: Episode): string {
  const { size } = statSync(path.join(MEDIA_FOLDER, file))
  const marks = chaptersOf(script).map(({ startSec, title }) => `<psc:chapter start="${timestamp(startSec)}" title="${encode(title)}"/>`)
  return `<enclosure url="${root}/media/${file}" length="${size}" type="${file.endsWith('.mp4') ? 'video/mp4' : 'audio/mpeg'}"/>
      <itunes:duration>${secondsOf(script)}</itunes:duration>
      <itunes:season>${season}</itunes:season>
      <itunes:episode>${number}</itunes:episode>
      ${chapters === 'json' ? `<podcast:chapters url="${page}/chapters.json" type="application/json+chapters"/>` : ''}
      ${chapters === 'podlove' ? `<psc:chapters version="1.2">${marks.join('')}</psc:chapters>` : ''}
      ${transcript ? `<podcast:transcript url="${page}/transcript.${transcript}" type="${TRANSCRIPTS[transcript].type}"/>` : ''}`
}

export function writeOpml(root: string): string {
  const outline = (feed: SampleFeed): string =>
    `<outline type="rss" text="${encode(SAMPLE_FEEDS[feed].title)}" xmlUrl="${root}/${feed}/feed.xml" htmlUrl="${root}/"/>`
  return `${DECLARATION}
<opml version="2.0">
  <head><title>Estuary Press</title></head>
  <body>
    <outline text="Reading">${outline('blog')}${outline('news')}</outline>
    <outline text="Listening">${outline('podcast')}</outline>
    ${outline('arabic')}
  </body>
</opml>`
}
