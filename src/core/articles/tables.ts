import { elementsOf, type HtmlElement, type HtmlNode, textOf } from './tree'

/** The width of the text column, in points. */
const PHONE_COLUMN = 320
const TABLET_COLUMN = 640
/** The width of a character in a table, as a share of the text size. */
const CHARACTER_WIDTH = 0.46
const LONGEST_LABEL = 60
/** Chinese and Japanese can break anywhere. */
const UNBREAKABLE = /[^\s\u3000-\u9fff]+/g

/** Marks tables that could only fit by breaking their words, so that the style sheet sets each row as a block of labelled values. */
export function markWideTables(nodes: HtmlNode[], textSize: number): void {
  for (const table of elementsOf(nodes, 'table')) {
    const rows = [table, ...childrenOf(table, /^t(head|body|foot)$/)].flatMap((part) => childrenOf(part, /^tr$/))
    const cells = rows.map((row) => childrenOf(row, /^t[dh]$/))
    const width = charactersAcross(cells) * CHARACTER_WIDTH * textSize
    if (width <= PHONE_COLUMN) continue
    table.attributes.class = width > TABLET_COLUMN ? 'widest' : 'wide'
    const labels = labelsOf(cells)
    if (!labels) continue
    rows[0].attributes.class = 'labels'
    for (const row of cells.slice(1)) row.forEach(({ attributes }, column) => (attributes['data-label'] = labels[column]))
  }
}

function childrenOf(parent: HtmlElement, tags: RegExp): HtmlElement[] {
  return parent.children.filter((child) => typeof child !== 'string').filter(({ tag }) => tags.test(tag))
}

function charactersAcross(rows: HtmlElement[][]): number {
  const columns: number[] = []
  for (const row of rows) {
    row.forEach((cell, column) => {
      const words: string[] = textOf([cell]).match(UNBREAKABLE) ?? []
      columns[column] = words.reduce((longest, word) => Math.max(longest, word.length), columns[column] ?? 2)
    })
  }
  return columns.reduce((sum, longest) => sum + longest + 1, 0)
}

/** Null unless the first row plainly names every column. */
function labelsOf([heading = [], ...rows]: HtmlElement[][]): string[] | null {
  const labels = heading.map((cell) => textOf([cell]).trim())
  const isRegular = rows.length > 0 && rows.every((row) => row.length === labels.length)
  return isRegular && heading.every(({ tag }) => tag === 'th') && labels.every(({ length }) => length <= LONGEST_LABEL) ? labels : null
}
