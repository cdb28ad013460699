import { BLOCKS, type HtmlElement, type HtmlNode } from './tree'

interface NoteSpan {
  text: string
  bold?: boolean
  italic?: boolean
  href?: string
}

export interface NoteBlock {
  kind: 'paragraph' | 'heading' | 'listItem' | 'quote'
  /** The bullet or number before the first block of a list item. */
  marker?: string
  spans: NoteSpan[]
}

/** What a run of text takes from the elements around it. */
interface Surroundings {
  kind: NoteBlock['kind']
  style: Omit<NoteSpan, 'text'>
  keepsLines: boolean
}

/** Flattens markup into blocks of text, in which a line break is `\n`. */
export function blocksOf(nodes: HtmlNode[]): NoteBlock[] {
  const blocks: NoteBlock[] = []
  let spans: NoteSpan[] = []
  let marker: string | undefined

  const write = (text: string, { kind, style }: Surroundings): void => {
    const previous = spans.at(-1)?.text
    const fresh = previous ? text.replace(/^ /, /\s/.test(previous.slice(-1)) ? '' : ' ') : text.trimStart()
    if (!fresh) return
    if (!previous) blocks.push({ kind, marker, spans })
    marker = undefined
    spans.push({ text: fresh, ...style })
  }
  const visit = (node: HtmlNode, outer: Surroundings): void => {
    if (typeof node === 'string') return write(outer.keepsLines ? node : node.replace(/\s+/g, ' '), outer)
    if (node.tag === 'br') return write('\n', outer)
    const inner = within(node, outer)
    if (BLOCKS.has(node.tag)) spans = []
    const markers = markersOf(node)
    for (const child of node.children) {
      if (isListItem(child)) marker = markers?.pop() ?? '•'
      visit(child, inner)
    }
    if (BLOCKS.has(node.tag)) spans = []
    if (isListItem(node)) marker = undefined
  }

  for (const node of nodes) visit(node, { kind: 'paragraph', style: {}, keepsLines: false })
  return blocks.map(trimEnd)
}

function isListItem(node: HtmlNode): boolean {
  return typeof node !== 'string' && node.tag === 'li'
}

/** The numbers of an ordered list's items, from the last to the first. */
function markersOf({ tag, attributes: { start, reversed }, children }: HtmlElement): string[] | null {
  if (tag !== 'ol') return null
  const items = children.filter(isListItem)
  const step = reversed === undefined ? 1 : -1
  const first = /^\d{1,6}$/.test(start ?? '') ? Number(start) : step > 0 ? 1 : items.length
  return items.map((_, index) => `${first + index * step}.`).reverse()
}

function within({ tag, attributes: { href } }: HtmlElement, outer: Surroundings): Surroundings {
  if (/^h[1-6]$/.test(tag)) return { ...outer, kind: 'heading' }
  if (tag === 'li') return { ...outer, kind: 'listItem' }
  if (tag === 'blockquote') return { ...outer, kind: 'quote' }
  if (tag === 'pre') return { ...outer, keepsLines: true }
  if (tag === 'b' || tag === 'strong') return { ...outer, style: { ...outer.style, bold: true } }
  if (tag === 'i' || tag === 'em') return { ...outer, style: { ...outer.style, italic: true } }
  // Native text has no places to jump to.
  if (tag === 'a' && href && !href.startsWith('#')) return { ...outer, style: { ...outer.style, href } }
  return outer
}

function trimEnd({ spans, ...block }: NoteBlock): NoteBlock {
  const last = spans.findLastIndex(({ text }) => text.trim())
  return { ...block, spans: [...spans.slice(0, last), { ...spans[last], text: spans[last].text.trimEnd() }] }
}
