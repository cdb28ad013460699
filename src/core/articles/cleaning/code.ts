import type { Steps } from '@/src/utils/steps'

import { element, elementsOf, type HtmlElement, type HtmlNode, replaceElements, replaceInSteps, textOf } from '../tree'
import { cellsOf, rowsOf } from './tables'

const LINE_NUMBER_CLASS = /(^|[\s_-])(gutter|line-?(no|nos|num|number)|ln|lnt|blob-num)([\s_-]|$)/i

/** Highlighters number a listing in a table, or at the start of each line. Without their styles the numbers would pass for code. */
export function withoutLineNumbers(nodes: HtmlNode[]): Steps<HtmlNode[]> {
  return replaceInSteps(nodes, (node) => {
    if (node.tag === 'pre') return [{ ...node, children: replaceElements(node.children, (part) => (isLineNumber(part) ? [] : null)) }]
    const rows = node.tag === 'table' ? rowsOf(node) : []
    if (rows.length === 0 || !rows.every(isNumberedCode)) return null
    const cells = rows.map((row) => cellsOf(row)[1])
    const listings = rows.length === 1 ? elementsOf(cells, 'pre') : []
    if (listings.length === 1) return listings
    const lines = cells.flatMap((code) => [...replaceElements(code.children, (part) => (part.tag === 'pre' ? part.children : null)), '\n'])
    return [element('pre', {}, lines)]
  })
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
