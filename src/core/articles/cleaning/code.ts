import type { Steps } from '@/src/utils/steps'

import { element, elementsOf, type HtmlElement, type HtmlNode, replaceElements, replaceInSteps, textOf } from '../tree'
import { cellsOf, rowsOf } from './tables'

const LINE_NUMBER_CLASS = /(^|[\s_-])(gutter|line-?(no|nos|num|number)|ln|lnt|blob-num)([\s_-]|$)/i
const LINE_OF_CODE = /[;{}]\s*$|\w\(| = /
const MOST_TEXT_JUDGED = 4000

/**
 * Makes each listing a `pre`. Highlighters number one in a table, or at the start of each line,
 * and without their styles the numbers would pass for code.
 */
export function withPlainListings(nodes: HtmlNode[]): Steps<HtmlNode[]> {
  return replaceInSteps(nodes, (node) => {
    if (node.tag === 'pre' || isPastedFromEditor(node))
      return [{ ...node, tag: 'pre', children: replaceElements(node.children, (part) => (isLineNumber(part) ? [] : null)) }]
    const rows = node.tag === 'table' ? rowsOf(node) : []
    if (rows.length === 0 || !rows.every(isNumberedCode)) return null
    const cells = rows.map((row) => cellsOf(row)[1])
    const listings = rows.length === 1 ? elementsOf(cells, 'pre') : []
    if (listings.length === 1) return listings
    const lines = cells.flatMap((code) => [...replaceElements(code.children, (part) => (part.tag === 'pre' ? part.children : null)), '\n'])
    return [element('pre', {}, lines)]
  })
}

/** Whether a `pre` holds code, and not a letter or a poem. */
export function holdsCode({ children }: HtmlElement): boolean {
  const lines = textOf(children).slice(0, MOST_TEXT_JUDGED).match(/\S.*/g) ?? []
  return elementsOf(children, 'code').length > 0 || lines.filter((line) => LINE_OF_CODE.test(line)).length > lines.length / 3
}

/** A paragraph of nothing but several lines of `code`, which its site's styles would keep apart. */
export function isBareListing({ tag, children }: HtmlElement): boolean {
  const only = children.length === 1 && children[0]
  if ((tag !== 'p' && tag !== 'div') || typeof only !== 'object' || only.tag !== 'code') return false
  return textOf(children).trim().includes('\n') && elementsOf(children, 'br').length === 0
}

function isPastedFromEditor({ tag, attributes: { style = '' } }: HtmlElement): boolean {
  return tag === 'div' && /white-space:\s*pre\s*(;|$)/.test(style) && /mono|courier|consolas/i.test(style)
}

function isNumberedCode(row: HtmlElement): boolean {
  const cells = cellsOf(row)
  if (cells.length !== 2) return false
  return isLineNumber(cells[0]) || (holdsOnlyDigits(cells[0]) && cells.every(({ children }) => elementsOf(children, 'pre').length > 0))
}

function isLineNumber(node: HtmlElement): boolean {
  return LINE_NUMBER_CLASS.test(node.attributes.class ?? '') && holdsOnlyDigits(node)
}

function holdsOnlyDigits({ children }: HtmlElement): boolean {
  return !/[^\d\s]/.test(textOf(children))
}
