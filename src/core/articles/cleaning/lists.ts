import { append, element, type HtmlElement, type HtmlNode, isBlank } from '../tree'

/** Puts every list item in a list, and everything in a list into an item, which is how screen readers count them. */
export function withWholeLists(nodes: HtmlNode[]): HtmlNode[] {
  return withLooseItemsListed(nodes.map(mended))
}

function mended(node: HtmlNode): HtmlNode {
  if (typeof node === 'string' || node.children.every((child) => typeof child === 'string' && !isList(node))) return node
  if (!isList(node))
    return element(node.tag === 'p' && node.children.some(isItem) ? 'div' : node.tag, node.attributes, withWholeLists(node.children))
  const children = node.children.map(mended)
  return children.some(isItem) ? element(node.tag, node.attributes, asItems(children)) : element('div', node.attributes, children)
}

/** Editors write an inner list after the item that it belongs to. */
function asItems(children: HtmlNode[]): HtmlElement[] {
  const items: HtmlElement[] = []
  for (const child of children) {
    if (isItem(child)) items.push(child)
    else if (items.length > 0) append(items[items.length - 1].children, child)
    else if (!isBlank(child)) items.push(element('li', {}, [child]))
  }
  return items
}

function withLooseItemsListed(nodes: HtmlNode[]): HtmlNode[] {
  if (!nodes.some(isItem)) return nodes
  let list: HtmlElement | null = null
  return nodes.flatMap((node) => {
    if (list && isItem(node)) list.children.push(node)
    if (list && (isItem(node) || isBlank(node))) return []
    list = isItem(node) ? element('ul', {}, [node]) : null
    return list ?? node
  })
}

function isList({ tag }: HtmlElement): boolean {
  return tag === 'ul' || tag === 'ol'
}

function isItem(node: HtmlNode): node is HtmlElement & { tag: 'li' } {
  return typeof node !== 'string' && node.tag === 'li'
}
