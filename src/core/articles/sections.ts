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
  yield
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

function sectionsOf(nodes: HtmlNode[]): Section[] {
  let open = [element('')]
  let length = 0
  const sections: Section[] = [{ nodes: open[0].children, continued: [] }]

  function cut(): void {
    open = open.map(({ tag }) => element(tag))
    open.slice(1).forEach((child, index) => open[index].children.push(child))
    sections.push({ nodes: open[0].children, continued: open.slice(1).map(({ tag }) => tag) })
    length = 0
  }

  function addText(text: string): void {
    for (let start = 0, end = 0; start < text.length; start = end) {
      if (start > 0) cut()
      end = text.indexOf(' ', start + SECTION_LENGTH) + 1 || text.length
      length += end - start
      open[open.length - 1].children.push(text.slice(start, end))
    }
  }

  function add(node: HtmlNode): void {
    if (typeof node === 'string') return addText(node)
    if (length > SECTION_LENGTH) cut()
    length += LENGTH_OF_A_TAG
    const copy = element(node.tag, node.attributes)
    open[open.length - 1].children.push(copy)
    open.push(copy)
    node.children.forEach(add)
    open.pop()
  }

  nodes.forEach(add)
  return sections
}
