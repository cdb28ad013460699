import { BLOCKS, element, elementsOf, type HtmlElement, type HtmlNode, replaceElements, tagSet } from '../tree'

const FURNITURE_TAGS = tagSet('dialog nav time')
const FURNITURE_NAMES = tagSet(`
  advert advertisement breadcrumb breadcrumbs byline consent cookie cookies date dateline disclosure meta nav newsletter promo
  recirc recommended related sharing signup subscribe tags timestamp trending`)
/** Inside these, names such as "date" and "meta" mark up the text itself. */
const TEXT_HOLDERS = tagSet('blockquote code pre table')
/** A wrapper may be called "has-newsletter" and hold the whole story. */
const LARGEST_FURNITURE_SHARE = 0.25
const LONGEST_PITCH = 200

/** Takes out the parts of a page that name themselves as something other than its article. */
export function withoutClutter(page: HtmlNode[]): HtmlNode[] {
  const mostProse = proseLength(page) * LARGEST_FURNITURE_SHARE
  const clean = (nodes: HtmlNode[]): HtmlNode[] => {
    const isRunningText = nodes.some((node) => typeof node === 'string' && /\p{L}/u.test(node))
    return replaceElements(nodes, (node) => {
      if (TEXT_HOLDERS.has(node.tag) || (isRunningText && !BLOCKS.has(node.tag))) return [node]
      if (isCommentThread(node) || isSignUpBox(node)) return []
      // Readability takes anything named "social" for share buttons.
      if (isQuotedPost(node) && proseLength([node]) <= mostProse) return elementsOf([node], 'blockquote')
      if (isFurniture(node) && proseLength([node]) <= mostProse) return []
      return [element(isCaption(node) ? 'figcaption' : node.tag, node.attributes, clean(node.children))]
    })
  }
  return clean(page)
}

function isFurniture({ tag, attributes }: HtmlElement): boolean {
  // Blogs list a post's subjects among its classes, as in "tag-cookies".
  const names = (attributes.class ?? '').replace(/(^|\s)(tag|category|has|with|no)-\S*/g, '').match(/[A-Z]?[a-z]+/g) ?? []
  return FURNITURE_TAGS.has(tag) || names.some((name) => FURNITURE_NAMES.has(name.toLowerCase()))
}

/** Under a short post, Readability would choose the longer discussion. */
function isCommentThread({ attributes }: HtmlElement): boolean {
  return attributes.id === 'comments' || /(^|\s)comments?[-_]?(area|list|section)(\s|$)/i.test(attributes.class ?? '')
}

function isSignUpBox({ children }: HtmlElement): boolean {
  const asksForEmail = elementsOf(children, 'input').some(({ attributes: { type, name } }) => /email/i.test(`${type} ${name}`))
  return asksForEmail && proseLength(children) <= LONGEST_PITCH
}

/** A caption known only by its class would pass for a paragraph of the story once the site's styles are gone. */
function isCaption({ tag, attributes, children }: HtmlElement): boolean {
  return (tag === 'div' || tag === 'p') && /caption/i.test(attributes.class ?? '') && elementsOf(children, 'img').length === 0
}

function isQuotedPost({ attributes, children }: HtmlElement): boolean {
  return /social/i.test(attributes.class ?? '') && elementsOf(children, 'blockquote').length === 1
}

/** Counts only sentences outside links, so that menus weigh nothing. */
function proseLength(nodes: HtmlNode[]): number {
  return nodes.reduce((sum, node) => {
    if (typeof node !== 'string') return sum + (node.tag === 'a' ? 0 : proseLength(node.children))
    const { length } = node.trim()
    return length > 40 ? sum + length : sum
  }, 0)
}
