import { BLOCKS, element, elementsOf, type HtmlElement, type HtmlNode, tagSet } from '../tree'
import { partOf } from './parts'
import { proseCounter } from './prose'

const FRAME = tagSet('html head body')
const NEVER_ARTICLE = tagSet('base button link meta title')
/** Inside these, names such as "date" and "meta" mark up the text itself. */
const TEXT_HOLDERS = tagSet('blockquote code math pre svg table')
const PICTURES = tagSet('amp-img figcaption iframe img math picture svg video')
/** A wrapper may be called "newsletter" and hold the whole story. */
const LARGEST_FURNITURE_SHARE = 0.25
const LONGEST_PITCH = 200
const LONGEST_ICON_LABEL = 24

/** The body of a page, without the parts that name themselves as something other than its article. */
export function withoutClutter(page: HtmlNode[]): HtmlNode[] {
  const proseIn = proseCounter()
  const mostProse = proseIn(element('', {}, page)) * LARGEST_FURNITURE_SHARE

  const clean = (nodes: HtmlNode[]): HtmlNode[] => {
    const isRunningText = nodes.some((node) => typeof node === 'string' && /\p{L}/u.test(node.trim()))
    return nodes.flatMap((node) => {
      if (typeof node === 'string') return node
      const { tag, attributes, children } = node
      // Pages may leave out or misplace `<head>` and `<body>`.
      if (FRAME.has(tag)) return clean(children)
      if (NEVER_ARTICLE.has(tag)) return []
      if (TEXT_HOLDERS.has(tag) || (isRunningText && !BLOCKS.has(tag))) return node
      const part = partOf(tag, attributes)
      if (part === 'comments' || (proseIn(node) <= LONGEST_PITCH && asksForEmail(node))) return []
      // Readability takes anything named "social" for share buttons.
      if (isQuotedPost(node) && proseIn(node) <= mostProse) return elementsOf([node], 'blockquote')
      if (part && proseIn(node) <= mostProse) {
        if (part !== 'label') return picturesOfferedForSharing(node)
        if (!elementsOf([node]).some(isPictureOrCaption)) return []
      }
      return element(isCaption(node) ? 'figcaption' : tag, attributes, clean(children))
    })
  }
  return clean(page)
}

/** Some sites wrap each photo together with its share button. Unlike the buttons' icons, it is described and stands outside any link. */
function picturesOfferedForSharing({ attributes, children }: HtmlElement): HtmlNode[] {
  if (!/shar(e|ing)/i.test(attributes.class ?? '')) return []
  return children.filter(
    (child) => typeof child !== 'string' && child.tag === 'img' && (child.attributes.alt ?? '').length > LONGEST_ICON_LABEL
  )
}

function isPictureOrCaption({ tag, attributes }: HtmlElement): boolean {
  return PICTURES.has(tag) || /caption/i.test(attributes.class ?? '')
}

function asksForEmail(node: HtmlNode): boolean {
  if (typeof node === 'string') return false
  return node.tag === 'input' ? /email/i.test(`${node.attributes.type} ${node.attributes.name}`) : node.children.some(asksForEmail)
}

/** A caption known only by its class would pass for a paragraph of the story once the site's styles are gone. */
function isCaption({ tag, attributes, children }: HtmlElement): boolean {
  return (tag === 'div' || tag === 'p') && /caption/i.test(attributes.class ?? '') && elementsOf(children, 'img').length === 0
}

function isQuotedPost({ attributes, children }: HtmlElement): boolean {
  return /social/i.test(attributes.class ?? '') && elementsOf(children, 'blockquote').length === 1
}
