import { decodeText } from '@/src/core/parsing/decode'
import type { RawDocument } from '@/src/types/parsed'
import { webAddress } from '@/src/utils/address'
import { Failure } from '@/src/utils/failure'
import { LIMITS, MEGABYTE } from '@/src/utils/limits'
import { runAtOnce, type Steps } from '@/src/utils/steps'

import { withoutClutter } from './extraction/clutter'
import { gatesIn } from './extraction/gates'
import { withoutLeftovers } from './extraction/leftovers'
import { mainPartOf } from './extraction/mainPart'
import { headlinesAmong, type Metadata, metadataOf } from './extraction/metadata'
import { type NextPage, nextPageOf } from './extraction/paging'
import { withoutPointers } from './extraction/pointers'
import { findArticle } from './extraction/readability'
import { skim } from './extraction/skim'
import { standfirstUnder, unlessRepeated } from './extraction/standfirst'
import { withoutTeasers } from './extraction/teasers'
import { withPlainImages } from './images'
import { type Article, sanitizeParsed } from './sanitize'
import { elementsOf, type HtmlElement, type HtmlNode, parseInSteps } from './tree'

const NOT_TEXT = /^%PDF|^[^<]{0,200}[\0-\x08]/
const HAS_TEXT = /(^|>)\s*[^<\s]/

export interface ExtractedPage extends Article, Metadata {
  url: string
  /** What the page says between its headline and its story. Like the title, it is no part of `html`. */
  standfirst: string | null
  nextPage: NextPage | null
  /** The page says that it is for subscribers, or asks for a login beside its text. */
  hasGate: boolean
  hasForm: boolean
}

interface ParsedPage {
  nodes: HtmlNode[]
  elements: HtmlElement[]
  baseUrl: string
  metadata: Metadata
}

/** The article on a web page, or null when none is found. */
export function extractArticle(page: RawDocument): ExtractedPage | null {
  return runAtOnce(extractInSteps(page, 1))
}

/** Null when the document is no web page. */
export function* parsePage(page: RawDocument): Steps<ParsedPage | null> {
  if (page.bytes.length > LIMITS.pageMb * MEGABYTE) throw new Failure('tooLarge', LIMITS.pageMb)
  const html = decodeText(page)
  if (NOT_TEXT.test(html.slice(0, 300))) return null
  const { markup, linkedData } = skim(html)
  yield
  const nodes = yield* parseInSteps(markup)
  const elements = elementsOf(nodes)
  const baseUrl = webAddress(elements.find(({ tag }) => tag === 'base')?.attributes.href, page.url) ?? page.url
  return { nodes, elements, baseUrl, metadata: metadataOf(elements, linkedData, baseUrl) }
}

export function* extractInSteps(page: RawDocument, pageNumber: number): Steps<ExtractedPage | null> {
  const parsed = yield* parsePage(page)
  if (!parsed) return null
  const { nodes, elements, baseUrl, metadata } = parsed
  const { hasLogin, hasForm } = gatesIn(nodes)
  const headline = headlinesAmong(elements, metadata.title).at(0)
  const nextPage = nextPageOf(elements, page.url, baseUrl, pageNumber)
  yield

  const body = yield* withPlainImages(withoutTeasers(mainPartOf(withoutClutter(nodes, headline), metadata.title), baseUrl), baseUrl)
  yield
  const found = findArticle(body, metadata.title)
  yield
  const { story, standfirst: opening } = yield* withoutLeftovers(withoutPointers(found, baseUrl), metadata, baseUrl)
  const standfirst = unlessRepeated(opening ?? standfirstUnder(elements, story, metadata), story)
  const article = yield* sanitizeParsed(story, baseUrl)
  if (!HAS_TEXT.test(article.html)) return null
  return { ...metadata, ...article, standfirst, url: page.url, nextPage, hasGate: hasLogin || metadata.isForSubscribers, hasForm }
}
