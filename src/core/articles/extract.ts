import { Readability } from '@mozilla/readability'
import { parseHTML } from 'linkedom'

import { decodeText } from '@/src/core/parsing/decode'
import { htmlToText } from '@/src/core/parsing/text'
import type { RawDocument } from '@/src/types/parsed'
import { webAddress } from '@/src/utils/address'
import { Failure } from '@/src/utils/failure'
import { LIMITS, MEGABYTE } from '@/src/utils/limits'

import { withoutClutter } from './extraction/clutter'
import { gatesIn } from './extraction/gates'
import { withoutLeftovers } from './extraction/leftovers'
import { type Metadata, metadataOf } from './extraction/metadata'
import { type NextPage, nextPageOf } from './extraction/paging'
import { withPlainImages } from './images'
import { type Article, sanitizeArticle } from './sanitize'
import { elementsOf, type HtmlNode, parseHtml, renderHtml, replaceElements, tagSet } from './tree'

const FRAME = tagSet('html head body')
const METADATA = tagSet('title meta link base')
/** Readability cannot be interrupted, so it is not started on a page with many times the markup of a long article. */
const MOST_EFFORT = 600_000
const EFFORT_AT_TOP = 10
const UNREAD = /<!--[^]*?(?:-->|$)|<(script|style)(?=[\s>])([^<>]*)>([^]*?)(?:<\/\1\s*>|$)/gi
const NOT_TEXT = /^%PDF|^[^<]{0,200}[\0-\x08]/

export interface ExtractedPage extends Article, Metadata {
  url: string
  nextPage: NextPage | null
  /** The page says that it is for subscribers, or asks for a login beside its text. */
  hasGate: boolean
  hasForm: boolean
}

/** The article on a web page, or null when none is found. */
export function extractArticle(page: RawDocument, pageNumber = 1): ExtractedPage | null {
  if (page.bytes.length > LIMITS.pageMb * MEGABYTE) throw new Failure('tooLarge', LIMITS.pageMb)
  const html = decodeText(page)
  if (NOT_TEXT.test(html)) return null
  const { nodes, linkedData } = parsePage(html)
  if (effortOf(nodes) > MOST_EFFORT) return null
  const elements = elementsOf(nodes)
  const baseUrl = webAddress(elements.find(({ tag }) => tag === 'base')?.attributes.href, page.url) ?? page.url
  const metadata = metadataOf(elements, linkedData, baseUrl)
  const nextPage = nextPageOf(elements, page.url, baseUrl, pageNumber)
  const head = [...elementsOf(nodes, 'title'), ...elementsOf(nodes, 'meta')]
  const { hasLogin, hasForm } = gatesIn(nodes)
  const found = findArticle(head, withoutClutter(withPlainImages(bodyOf(nodes), baseUrl)))
  if (!found) return null
  const story = withoutLeftovers(parseHtml(found.html), metadata.title, baseUrl)
  const article = sanitizeArticle(renderHtml(story), baseUrl)
  if (!htmlToText(article.html)) return null
  return { ...metadata, ...article, url: page.url, nextPage, hasGate: hasLogin || metadata.isForSubscribers, hasForm }
}

/** Scripts and styles are half of a page, and a pattern skips them far faster than the parser. Formulas are kept in scripts too. */
function parsePage(html: string): { nodes: HtmlNode[]; linkedData: string[] } {
  const linkedData: string[] = []
  const markup = html.replace(UNREAD, (whole, _tag, attributes = '', content: string) => {
    if (attributes.includes('ld+json')) linkedData.push(content)
    return attributes.includes('math/') ? whole : ''
  })
  return { nodes: parseHtml(markup), linkedData }
}

/** Readability reads each element again for every element around it, and linkedom makes a node of each escaped character. */
function effortOf(nodes: HtmlNode[], each = EFFORT_AT_TOP): number {
  return nodes.reduce((sum, node) => {
    return sum + (typeof node === 'string' ? node.split(/[<>&"']/).length : each + effortOf(node.children, each + 1))
  }, 0)
}

/** Pages may leave out or misplace `<head>` and `<body>`, which linkedom does not put right as a browser would. */
function bodyOf(nodes: HtmlNode[]): HtmlNode[] {
  return replaceElements(nodes, ({ tag, children }) => {
    if (METADATA.has(tag)) return []
    return FRAME.has(tag) ? bodyOf(children) : null
  })
}

function findArticle(head: HtmlNode[], body: HtmlNode[]): { title: string; html: string } | null {
  try {
    const { document } = parseHTML(`<html><head>${renderHtml(head)}</head><body>${renderHtml(body)}</body></html>`)
    const found = new Readability(document, { keepClasses: true }).parse()
    return found?.content ? { title: found.title ?? '', html: found.content } : null
  } catch {
    return null
  }
}
