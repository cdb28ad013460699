import type { Steps } from '@/src/utils/steps'

import { element, type HtmlNode } from './tree'

const SECTION_LENGTH = 16_000
const LENGTH_OF_A_TAG = 40

interface Section {
  nodes: HtmlNode[]
  /** The tags of the elements that go on from the section before, outermost first. */
  continued: string[]
}

/** Writes a long text a section at a time. Each section is well-formed, and an element that a cut divides is joined again. */
export function* renderInSections(nodes: HtmlNode[], render: (section: HtmlNode[]) => string): Steps<string> {
  const parts = ['']
  for (const section of sectionsOf(nodes)) {
    yield
    let [before, html] = [parts.pop() ?? '', render(section.nodes)]
    for (const tag of section.continued) {
      if (!before.endsWith(`</${tag}>`) || !html.startsWith(`<${tag}`)) break
      before = before.slice(0, before.lastIndexOf('<'))
      html = html.slice(html.indexOf('>') + 1)
    }
    parts.push(before, html)
  }
  return parts.join('')
}

function* sectionsOf(nodes: HtmlNode[]): Generator<Section, void> {
  const gathered: HtmlNode[] = []
  let room = SECTION_LENGTH
  for (const node of nodes) {
    const length = lengthOf(node)
    room -= length
    if (length <= SECTION_LENGTH) gathered.push(node)
    else for (const { nodes: part, continued } of divided(node)) yield { nodes: [...gathered.splice(0), ...part], continued }
    if (room > 0) continue
    if (gathered.length > 0) yield { nodes: gathered.splice(0), continued: [] }
    room = SECTION_LENGTH
  }
  if (gathered.length > 0) yield { nodes: gathered, continued: [] }
}

function* divided(node: HtmlNode): Generator<Section, void> {
  if (typeof node === 'string') {
    for (let start = 0, end = 0; start < node.length; start = end) {
      end = node.indexOf(' ', start + SECTION_LENGTH) + 1 || node.length
      yield { nodes: [node.slice(start, end)], continued: [] }
    }
    return
  }
  let isFirst = true
  for (const { nodes, continued } of sectionsOf(node.children)) {
    yield { nodes: [element(node.tag, isFirst ? node.attributes : {}, nodes)], continued: isFirst ? [] : [node.tag, ...continued] }
    isFirst = false
  }
}

/** Counting stops once a node is too long for one section. */
function lengthOf(node: HtmlNode): number {
  if (typeof node === 'string') return node.length
  let length = LENGTH_OF_A_TAG
  for (const child of node.children) if ((length += lengthOf(child)) > SECTION_LENGTH) break
  return length
}
