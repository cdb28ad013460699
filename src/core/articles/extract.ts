import { Readability } from '@mozilla/readability'
import { parseHTML } from 'linkedom'

import { decodeText } from '@/src/core/parsing/decode'
import { htmlToText } from '@/src/core/parsing/text'
import type { RawDocument } from '@/src/types/parsed'
import { webAddress } from '@/src/utils/address'
import { Failure } from '@/src/utils/failure'
import { LIMITS, MEGABYTE } from '@/src/utils/limits'

import { withoutClutter } from './clutter'
import { withPlainImages } from './images'
import { withoutLeftovers } from './leftovers'
import { type Article, sanitizeArticle } from './sanitize'
import { elementsOf, type HtmlNode, parseHtml, renderHtml, replaceElements, tagSet } from './tree'

const FRAME = tagSet('html head body')
const METADATA = tagSet('title meta link base')
/** Readability cannot be interrupted, so it is not started on a page with many times the markup of a long article. */
const MOST_EFFORT = 600_000
const EFFORT_AT_TOP = 10

/** The article on a web page, or null when none is found. */
export function extractArticle(page: RawDocument): (Article & { title: string }) | null {
  if (page.bytes.length > LIMITS.pageMb * MEGABYTE) throw new Failure('tooLarge', LIMITS.pageMb)
  const nodes = parseHtml(decodeText(page))
  if (effortOf(nodes) > MOST_EFFORT) return null
  const baseUrl = webAddress(elementsOf(nodes, 'base')[0]?.attributes.href, page.url) ?? page.url
  const head = [...elementsOf(nodes, 'title'), ...elementsOf(nodes, 'meta')]
  const found = findArticle(head, withoutClutter(withPlainImages(bodyOf(nodes), baseUrl)))
  if (!found) return null
  const story = withoutLeftovers(parseHtml(found.html), found.title, baseUrl)
  const article = sanitizeArticle(renderHtml(story), baseUrl)
  return htmlToText(article.html) ? { ...article, title: found.title } : null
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
