import { type HtmlNode, replaceElements } from './tree'

export function withoutClutter(nodes: HtmlNode[]): HtmlNode[] {
  return replaceElements(nodes, (node) => (node.tag === 'nav' ? [] : null))
}
