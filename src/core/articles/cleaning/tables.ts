import { element, elementsOf, type HtmlElement, type HtmlNode, tagSet, textOf } from '../tree'

const TABLE_PARTS = tagSet('caption tbody td tfoot th thead tr')
const LONGEST_VALUE = 600
const MOST_ROWS_JUDGED = 200

/** Whether a table only arranges a page, as in newsletters and on Reddit, and holds no rows of data. */
export function isLayoutTable(table: HtmlElement): boolean {
  if (table.tag !== 'table') return false
  if (/^(presentation|none)$/.test(table.attributes.role ?? '')) return true
  const judged = rowsOf(table).slice(0, MOST_ROWS_JUDGED)
  const filled = judged.map((row) => cellsOf(row).filter((cell) => textOf([cell]).trim() || picturesIn([cell]) > 0))
  const rows = filled.filter(({ length }) => length > 1)
  if (filled.some((cells) => cells.some(({ tag }) => tag === 'th'))) return rows.length === 0
  if (rows.length < 2 || elementsOf(judged, 'table').length > 0 || filled.flat().some(holdsSection)) return true
  if (rows.some(({ length }) => length > 2)) return false
  return rows.every((cells) => picturesIn(cells) > 0) || filled.some((cells) => textOf(cells).replace(/\s/g, '').length > LONGEST_VALUE)
}

/** Sets the cells one under another. Tables inside them are judged apart. */
export function asFlowingText({ attributes, children }: HtmlElement): HtmlElement {
  const flow = (node: HtmlNode): HtmlNode => (typeof node !== 'string' && TABLE_PARTS.has(node.tag) ? asFlowingText(node) : node)
  return element('div', attributes, children.map(flow))
}

export function rowsOf(table: HtmlElement): HtmlElement[] {
  return [table, ...childrenOf(table, /^t(head|body|foot)$/)].flatMap((part) => childrenOf(part, /^tr$/))
}

export function cellsOf(row: HtmlElement): HtmlElement[] {
  return childrenOf(row, /^t[dh]$/)
}

/** A heading with more under it. One that is alone in its cell only names a row or a column. */
function holdsSection(cell: HtmlElement): boolean {
  const heading = elementsOf([cell]).find(({ tag }) => /^h[1-6]$/.test(tag))
  return !!heading && (textOf([heading]).trim() !== textOf([cell]).trim() || picturesIn([cell]) > 0)
}

function childrenOf(parent: HtmlElement, tags: RegExp): HtmlElement[] {
  return parent.children.filter((child) => typeof child !== 'string').filter(({ tag }) => tags.test(tag))
}

function picturesIn(cells: HtmlElement[]): number {
  return elementsOf(cells, 'img').filter(({ attributes }) => !attributes.class).length
}
