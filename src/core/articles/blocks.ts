import { BLOCKS, type HtmlElement, type HtmlNode } from './tree'

interface NoteSpan {
  text: string
  bold?: boolean
  italic?: boolean
  href?: string
}

export interface NoteBlock {
  kind: 'paragraph' | 'heading' | 'bullet' | 'quote'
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

  const write = (text: string, { kind, style }: Surroundings): void => {
    const previous = spans.at(-1)?.text
    const fresh = previous ? text.replace(/^ /, /\s/.test(previous.slice(-1)) ? '' : ' ') : text.trimStart()
    if (!fresh) return
    if (!previous) blocks.push({ kind, spans })
    spans.push({ text: fresh, ...style })
  }
  const visit = (node: HtmlNode, outer: Surroundings): void => {
    if (typeof node === 'string') return write(outer.keepsLines ? node : node.replace(/\s+/g, ' '), outer)
    if (node.tag === 'br') return write('\n', outer)
    const inner = within(node, outer)
    if (BLOCKS.has(node.tag)) spans = []
    for (const child of node.children) visit(child, inner)
    if (BLOCKS.has(node.tag)) spans = []
  }

  for (const node of nodes) visit(node, { kind: 'paragraph', style: {}, keepsLines: false })
  return blocks.map(trimEnd)
}

function within({ tag, attributes: { href } }: HtmlElement, outer: Surroundings): Surroundings {
  if (/^h[1-6]$/.test(tag)) return { ...outer, kind: 'heading' }
  if (tag === 'li') return { ...outer, kind: 'bullet' }
  if (tag === 'blockquote') return { ...outer, kind: 'quote' }
  if (tag === 'pre') return { ...outer, keepsLines: true }
  if (tag === 'b' || tag === 'strong') return { ...outer, style: { ...outer.style, bold: true } }
  if (tag === 'i' || tag === 'em') return { ...outer, style: { ...outer.style, italic: true } }
  // Native text has no places to jump to.
  if (tag === 'a' && href && !href.startsWith('#')) return { ...outer, style: { ...outer.style, href } }
  return outer
}

function trimEnd({ kind, spans }: NoteBlock): NoteBlock {
  const last = spans.findLastIndex(({ text }) => text.trim())
  return { kind, spans: [...spans.slice(0, last), { ...spans[last], text: spans[last].text.trimEnd() }] }
}
