import { element, type HtmlNode, replaceElements, tagSet, textOf } from '../tree'

const HEADINGS = tagSet('h2 h3 h4 h5 h6')
const LONGEST_HEADING = 250

/** Authors choose a heading for its size. Screen readers are told levels without gaps, and a paragraph set as a heading becomes text. */
export function withOutline(nodes: HtmlNode[]): HtmlNode[] {
  let open: string[] = []
  return replaceElements(nodes, (node) => {
    const { tag, attributes, children } = node
    if (!HEADINGS.has(tag)) return attributes['data-p'] ? [node] : null
    if (textOf(children).length > LONGEST_HEADING) return [element('div', attributes, children)]
    open = [...open.filter((above) => above < tag), tag]
    return [element(tag, { ...attributes, 'aria-level': String(open.length + 1) }, children)]
  })
}
