import { parseDate } from '@/src/core/parsing/dates'
import { htmlToText, oneLine } from '@/src/core/parsing/text'
import { webAddress } from '@/src/utils/address'

import { type HtmlElement, textOf } from '../tree'
import { shareFound, wordsOf } from './overlap'

/** What a page says about itself. */
export interface Metadata {
  /** Without the site's name, where that can be told apart. */
  title: string
  /** Each title that the page gives to browsers and other sites. */
  titles: string[]
  /** The headings that a visitor sees, the top level first. */
  headings: string[]
  description: string
  author: string | null
  publishedAt: number | null
  imageUrl: string | null
  isArticle: boolean
  /** It gives a title for link previews, which error, consent and sign-in pages seldom do. */
  hasPreview: boolean
  isForSubscribers: boolean
  wordCount: number | null
}

type Thing = Partial<Record<string, unknown>>

/** The endings of the names of the `<meta>` tags that are read here. The others are cut out before the page is parsed. */
export const READ_META = /(title|description|author|creator|date|published|published_time|image|og:type|content_tier)"/i
const ARTICLE_TYPE = /Article|Posting|Report/
const BEFORE_SITE_NAME = /^(.{10,})\s[|\-–—·»:]+\s.{1,40}$/
const LONGEST_NAME = 100
const LONGEST_TITLE = 300
const MOST_HEADINGS = 60
const MOST_HEADLINES = 3

export function metadataOf(elements: HtmlElement[], linkedData: string[], baseUrl: string): Metadata {
  const tagged = (name: string): HtmlElement[] => elements.filter(({ tag }) => tag === name)
  const textsOf = (name: string): string[] => tagged(name).slice(0, MOST_HEADINGS).map(lineOf).filter(Boolean)
  const tags = new Map(
    tagged('meta').map(({ attributes: tag }) => [(tag.property ?? tag.name ?? tag.itemprop)?.toLowerCase(), tag.content])
  )
  const meta = (...names: string[]): string[] => names.flatMap((name) => plain(tags.get(name)))
  const things = linkedData.flatMap(thingsIn)
  const article = things.find((thing) => plain(thing['@type']).some((type) => ARTICLE_TYPE.test(type)))

  const previewTitles = meta('og:title', 'twitter:title')
  const titles = [...previewTitles, ...plain(article?.headline), ...textsOf('title').slice(0, 1)]
  const headings = ['h1', 'h2', 'h3'].flatMap(textsOf)
  const byline = elements.find(({ attributes: { rel, itemprop } }) => rel === 'author' || itemprop === 'author')
  const authors = [namesOf(article?.author, things), ...meta('author', 'article:author', 'dc.creator'), byline ? lineOf(byline) : '']
  const dates = [...plain(article?.datePublished), ...meta('article:published_time', 'datepublished', 'date', 'dc.date')]
  return {
    title: bestTitle(titles, headings, textsOf('h1')).slice(0, LONGEST_TITLE),
    titles,
    headings,
    description: meta('og:description', 'description')[0] ?? '',
    author: authors.find((name) => name && name.length <= LONGEST_NAME && !name.includes('://')) ?? null,
    publishedAt: [...dates, ...plain(tagged('time')[0]?.attributes.datetime)].map((date) => parseDate(date)).find(Boolean) ?? null,
    imageUrl: webAddress(meta('og:image', 'twitter:image')[0], baseUrl),
    isArticle: !!article || meta('og:type').includes('article') || dates.length > 0 || tagged('article').length > 0,
    hasPreview: previewTitles.length > 0,
    isForSubscribers:
      things.some(({ isAccessibleForFree: isFree }) => isFree === false || /^false$/i.test(plain(isFree).join())) ||
      meta('article:content_tier').includes('locked'),
    wordCount: Number(plain(article?.wordCount)[0]) || null
  }
}

/** The headings that show the title, the top level first. A bar at the top of the page may show it too. */
export function headlinesAmong(elements: HtmlElement[], title: string): HtmlElement[] {
  return ['h1', 'h2'].flatMap((tag) => elements.filter((node) => node.tag === tag && lineOf(node) === title)).slice(0, MOST_HEADLINES)
}

/** The heading that a title repeats is the title without the site's name. */
function bestTitle(titles: string[], headings: string[], topHeadings: string[]): string {
  if (titles.length === 0) return headings[0] ?? ''
  const title = titles[0].replace(BEFORE_SITE_NAME, '$1')
  const [words, allWords] = [wordsOf(title), wordsOf(titles.join(' '))]
  const repeated = headings.find((heading) => shareFound(wordsOf(heading), allWords) === 1 && shareFound(words, wordsOf(heading)) > 0.5)
  // Some sites give every page their own name as its title.
  return repeated ?? (topHeadings.length === 1 && topHeadings[0].length > title.length ? topHeadings[0] : title)
}

function thingsIn(json: string): Thing[] {
  try {
    return listOf(JSON.parse(json)).flatMap((thing) => [thing, ...listOf(thing['@graph'])])
  } catch {
    return []
  }
}

/** An author is a name, a person, or a reference to a person who is described elsewhere. */
function namesOf(author: unknown, things: Thing[]): string {
  const people = listOf(author).map((person) => (person.name ? person : things.find(({ '@id': id }) => id && id === person['@id'])))
  return [...plain(author), ...people.flatMap((person) => plain(person?.name))].join(', ')
}

function listOf(value: unknown): Thing[] {
  return [value].flat().filter((thing): thing is Thing => typeof thing === 'object' && thing !== null)
}

function plain(value: unknown): string[] {
  return [value].flat().flatMap((text) => ((typeof text === 'string' || typeof text === 'number') && htmlToText(String(text))) || [])
}

function lineOf({ children }: HtmlElement): string {
  return oneLine(textOf(children)).slice(0, LONGEST_TITLE)
}
