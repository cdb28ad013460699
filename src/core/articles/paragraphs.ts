import { BLOCKS, element, type HtmlElement, type HtmlNode, isBlank, parseHtml, tagSet, textOf } from './tree'

/** Each counts as one paragraph, whatever it holds. */
const UNDIVIDED = tagSet('pre tr')
/** A line this long is prose, so even a single break after it ends a paragraph. */
const LONGEST_LINE = 300

/** The paragraphs of a sanitized article, in order. A reading place is an index into this list. Some hold only a picture. */
export function paragraphsOf(html: string): HtmlElement[] {
  return paragraphsIn(withParagraphs(parseHtml(html)))
}

/** The innermost blocks. */
export function paragraphsIn(nodes: HtmlNode[]): HtmlElement[] {
  return nodes.flatMap((node) => {
    if (typeof node === 'string' || node.tag === 'hr') return []
    return UNDIVIDED.has(node.tag) || !node.children.some(holdsBlock) ? node : paragraphsIn(node.children)
  })
}

/** Puts loose text in paragraphs, and makes paragraphs of text that only line breaks divide. */
export function withParagraphs(nodes: HtmlNode[]): HtmlNode[] {
  return partsOf(nodes).map((part) => (Array.isArray(part) ? element('p', {}, part) : divided(part)))
}

function holdsBlock(node: HtmlNode): boolean {
  return typeof node !== 'string' && (BLOCKS.has(node.tag) || node.children.some(holdsBlock))
}

function divided(block: HtmlElement): HtmlElement {
  if (UNDIVIDED.has(block.tag)) return block
  const [first = [], second] = partsOf(block.children)
  if (!second && Array.isArray(first)) return { ...block, children: first }
  return element(block.tag === 'p' ? 'div' : block.tag, block.attributes, withParagraphs(block.children))
}

/** Blocks, and the runs of text between them without the breaks at their ends. */
function partsOf(nodes: HtmlNode[]): (HtmlElement | HtmlNode[])[] {
  const parts: (HtmlElement | HtmlNode[])[] = []
  let run: HtmlNode[] | null = null
  let gap: HtmlNode[] = []
  let line: HtmlNode[] = []
  for (const node of nodes) {
    if (isBlank(node)) gap.push(node)
    else if (typeof node !== 'string' && holdsBlock(node)) {
      parts.push(node)
      run = null
    } else {
      const breaks = gap.filter((space) => typeof space !== 'string').length
      const startsParagraph = !run || breaks > 1 || (breaks === 1 && textOf(line).length > LONGEST_LINE)
      if (!run || startsParagraph) parts.push((run = []))
      else run.push(...gap)
      if (startsParagraph || breaks > 0) line = []
      run.push(node)
      line.push(node)
      gap = []
    }
  }
  return parts
}
