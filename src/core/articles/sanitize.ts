import { webAddress } from '@/src/utils/address'
import { runAtOnce, type Steps } from '@/src/utils/steps'

import { renderAllowed } from './cleaning/allowlist'
import { withPlainListings } from './cleaning/code'
import { embedLink, EMBEDS } from './cleaning/embeds'
import { formulaIn } from './cleaning/formulas'
import { isShareButton, linkResolver, withBareAddressesLinked } from './cleaning/links'
import { withWholeLists } from './cleaning/lists'
import { simplify } from './cleaning/simplify'
import { withoutClosingStyleSheet, withoutStyleSheets } from './cleaning/styleSheets'
import { markDirections } from './direction'
import { withPlainImages } from './images'
import { renderInSections } from './sections'
import { element, elementsOf, type HtmlElement, type HtmlNode, parseInSteps, replaceInSteps, tagSet, textOf } from './tree'

export interface Article {
  html: string
  /** Distinct, absolute http(s), in order. */
  imageUrls: string[]
}

const NOT_CONTENT = tagSet('button canvas dialog head title')
const UNSEEN_CLASS = /(^|\s)(MathJax_Preview|screen-reader-text|sr-only|visually-hidden)(\s|$)/
const UNSEEN_STYLE = /display:\s*none|clip:\s*rect\((\s*[01](px)?,?){4}\)/i
const MARGIN_NOTE_CLASS = /(^|\s)(side|margin)-?note(\s|$)/

/** Makes a feed's or a page's markup safe and plain. Sanitizing the result again changes nothing. */
export function sanitizeArticle(html: string, baseUrl: string): Article {
  return runAtOnce(sanitizeInSteps(html, baseUrl))
}

export function* sanitizeInSteps(html: string, baseUrl: string): Steps<Article> {
  return yield* sanitizeParsed(yield* parseInSteps(html), baseUrl)
}

export function* sanitizeParsed(parsed: HtmlNode[], baseUrl: string): Steps<Article> {
  const base = webAddress(baseUrl) ?? undefined
  let nodes = withoutClosingStyleSheet(withoutStyleSheets(parsed))
  for (const clean of [contentOf, withPlainImages, withPlainListings, simplify]) nodes = yield* clean(nodes, base)
  nodes = withWholeLists(nodes)
  yield
  const resolveLinks = linkResolver(nodes, base)
  yield
  const sources = elementsOf(nodes, 'img').flatMap(({ attributes: { src } }) => (src?.startsWith('http') ? src : []))
  const render = (section: HtmlNode[]): string => {
    const linked = withBareAddressesLinked(section)
    resolveLinks(linked)
    markDirections(linked)
    return renderAllowed(linked)
  }
  return { html: yield* renderInSections(nodes, render), imageUrls: [...new Set(sources)] }
}

function contentOf(nodes: HtmlNode[], baseUrl?: string): Steps<HtmlNode[]> {
  return replaceInSteps(nodes, (node) => {
    if (isHidden(node) || isShareButton(node)) return []
    // Galleries make a button of each picture.
    if (NOT_CONTENT.has(node.tag)) return node.tag === 'button' ? elementsOf(node.children, 'img') : []
    if (node.tag === 'input' && node.attributes.type === 'checkbox') return tickBox(node)
    if (node.tag === 'span' && MARGIN_NOTE_CLASS.test(node.attributes.class ?? '')) return inBrackets(node)
    return EMBEDS.has(node.tag) ? embedLink(node, baseUrl) : formulaIn(node)
  })
}

function isHidden({ attributes: { hidden, style, class: names } }: HtmlElement): boolean {
  return hidden !== undefined || (!!style && UNSEEN_STYLE.test(style)) || (!!names && UNSEEN_CLASS.test(names))
}

/** A phone has no margin for such a note, which would otherwise run on as part of its sentence. */
function inBrackets({ attributes, children }: HtmlElement): HtmlElement | null {
  return textOf(children).trim() ? element('small', attributes, [' (', ...children, ')']) : null
}

/** The boxes of a task list are disabled. Any other belongs to a form or a menu. */
function tickBox({ attributes: { disabled, checked } }: HtmlElement): string[] {
  return disabled === undefined ? [] : [checked === undefined ? '☐' : '☑\ufe0e']
}
