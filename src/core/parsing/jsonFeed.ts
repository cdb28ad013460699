import * as v from 'valibot'

import { Failure } from '@/src/utils/failure'

import { idAsLink, positiveInteger, type Attachment, type Entry, type FeedScan } from './entry'
import { lenient, lenientList, lenientText, parseJson, seconds } from './json'
import { resolveLink } from './links'
import { mediaType } from './mediaType'
import { guessHtml, guessText, oneLine, textToHtml, wellFormed } from './text'

const count = lenient(v.pipe(seconds, v.transform(Math.round)), 0)
const person = v.object({ name: lenientText })
const credits = { author: lenient(person, { name: '' }), authors: lenient(lenientList(person), []) }

const attachmentSchema = v.object({ url: lenientText, mime_type: lenientText, size_in_bytes: count, duration_in_seconds: count })

const itemSchema = v.object({
  id: lenient(v.pipe(v.union([v.string(), v.number()]), v.transform(String)), ''),
  url: lenientText,
  external_url: lenientText,
  title: lenientText,
  summary: lenientText,
  content_html: lenientText,
  content_text: lenientText,
  image: lenientText,
  banner_image: lenientText,
  date_published: lenientText,
  date_modified: lenientText,
  attachments: lenient(lenientList(attachmentSchema), []),
  ...credits
})

const feedSchema = v.object({
  version: v.pipe(v.string(), v.includes('jsonfeed.org')),
  title: lenientText,
  home_page_url: lenientText,
  description: lenientText,
  icon: lenientText,
  favicon: lenientText,
  language: lenientText,
  next_url: lenientText,
  items: lenient(lenientList(itemSchema), []),
  ...credits
})

type JsonItem = v.InferOutput<typeof itemSchema>
type JsonFeed = v.InferOutput<typeof feedSchema>

/** JSON Feed 1 and 1.1. */
export function* scanJsonFeed(text: string, url: string): FeedScan {
  const feed = parseJson(text, feedSchema)
  if (!feed) throw new Failure(isUnfinishedFeed(text) ? 'cutShort' : 'notFeed')
  yield feed.items.map((item) => ({ text: JSON.stringify(item), read: () => readItem(item, feed, url) }))
  return {
    details: {
      title: guessText(feed.title),
      siteUrl: resolveLink(feed.home_page_url, url),
      description: guessText(feed.description),
      imageUrl: resolveLink(feed.icon || feed.favicon, url),
      language: oneLine(feed.language) || null,
      isSerial: false
    },
    movedTo: null,
    olderUrl: resolveLink(feed.next_url, url)
  }
}

function isUnfinishedFeed(text: string): boolean {
  return /"version"\s*:\s*"[^"]*jsonfeed\.org/.test(text) && !text.trimEnd().endsWith('}')
}

function readItem(item: JsonItem, feed: JsonFeed, url: string): Entry {
  const attachments = item.attachments.flatMap((attachment) => attachmentOf(attachment, url))
  const link = resolveLink(item.url || item.external_url, url) ?? idAsLink(item.id, attachments)
  return {
    id: oneLine(wellFormed(item.id)),
    link,
    commentsUrl: null,
    title: guessText(item.title),
    published: item.date_published,
    updated: item.date_modified,
    author: authorOf(item) || authorOf(feed) || null,
    imageUrl: resolveLink(item.image || item.banner_image, url),
    attachments,
    mediaAudio: [],
    mediaPictures: [],
    durationSec: null,
    season: null,
    episode: null,
    chapters: [],
    chaptersUrl: null,
    transcriptUrl: null,
    description: guessHtml(item.summary),
    content: item.content_html.trim() || textToHtml(item.content_text),
    baseUrl: link ?? url
  }
}

function authorOf({ author, authors }: JsonItem | JsonFeed): string {
  const names = (authors.length > 0 ? authors : [author]).map(({ name }) => guessText(name))
  return names.filter(Boolean).join(', ')
}

function attachmentOf(file: v.InferOutput<typeof attachmentSchema>, base: string): Attachment[] {
  const url = resolveLink(file.url, base)
  if (!url) return []
  const type = mediaType(url, file.mime_type)
  return [{ url, type, bytes: positiveInteger(file.size_in_bytes), durationSec: positiveInteger(file.duration_in_seconds) }]
}
