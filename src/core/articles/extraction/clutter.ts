import { type Attributes, BLOCKS, element, elementsOf, type HtmlElement, type HtmlNode, pathTo, tagSet } from '../tree'
import { partOf } from './parts'
import { holdsParagraphs, paragraphCount, proseCounter } from './prose'

const FRAME = tagSet('html head body')
const NEVER_ARTICLE = tagSet('base button link meta title')
/** Inside these, names such as "date" and "meta" mark up the text itself. */
const TEXT_HOLDERS = tagSet('blockquote code math pre svg table')
const PICTURES = tagSet('amp-img figcaption iframe img math picture svg video')
/** A wrapper may be called "newsletter" and hold the whole story. */
const LARGEST_FURNITURE_SHARE = 0.25
const PARAGRAPHS = { opening: 2, story: 5 }
const FOLDED = /accordion|faq/i
/** React sends what is slow to load in hidden elements at the end of the page. */
const STREAMED = /^S:[\da-f]+$/
const HIDING_CLASS = /(^|\s)(hidden|hide|d-none)(?!\S)/g
const LONGEST_PITCH = 200
const LONGEST_ICON_LABEL = 24

/** The body of a page, without the parts that name themselves as something other than its article. */
export function withoutClutter(page: HtmlNode[], headline?: HtmlElement): HtmlNode[] {
  const proseIn = proseCounter()
  const mostProse = proseIn(element('', {}, page)) * LARGEST_FURNITURE_SHARE
  const aroundHeadline = new Set(headline?.tag === 'h1' ? pathTo(headline, page) : [])
  const wrapperNames = new Set<string | undefined>()
  let place: 'aboveHeadline' | 'underHeadline' | 'storyBegun' = 'aboveHeadline'

  /** Beside a short story even a biography is large, so size counts only where the story is yet to come. */
  function wrapsStory(node: HtmlElement): boolean {
    const { class: names } = node.attributes
    if (names && wrapperNames.has(names)) return true
    const isStoryDue = aroundHeadline.size === 0 || place === 'underHeadline' || aroundHeadline.has(node)
    const wraps = proseIn(node) > mostProse && (isStoryDue || holdsParagraphs(node, PARAGRAPHS.story, proseIn))
    if (wraps) wrapperNames.add(names)
    return wraps
  }

  function cleanAll(nodes: HtmlNode[]): HtmlNode[] {
    const isRunningText = nodes.some((node) => typeof node === 'string' && /\p{L}/u.test(node.trim()))
    return nodes.flatMap((node) => {
      if (typeof node === 'string') return node
      const cleaned = clean(node, isRunningText)
      if (place === 'aboveHeadline' && aroundHeadline.has(node)) place = 'underHeadline'
      return cleaned
    })
  }

  function clean(node: HtmlElement, isInRunningText: boolean): HtmlNode | HtmlNode[] {
    const { tag, children } = node
    // Pages may leave out or misplace `<head>` and `<body>`.
    if (FRAME.has(tag)) return cleanAll(children)
    if (NEVER_ARTICLE.has(tag)) return []
    if (TEXT_HOLDERS.has(tag) || (isInRunningText && !BLOCKS.has(tag))) return node
    const attributes = unfolded(node.attributes)
    const part = partOf(tag, attributes)
    if (part === 'comments' || (proseIn(node) <= LONGEST_PITCH && asksForEmail(node))) return []
    // Readability takes anything named "social" for share buttons.
    if (isQuotedPost(node) && proseIn(node) <= mostProse) return elementsOf([node], 'blockquote')
    if (part && !wrapsStory(node)) {
      if (part !== 'label') return picturesOfferedForSharing(node)
      if (!elementsOf([node]).some(isPictureOrCaption)) return []
    }
    if (place === 'underHeadline' && paragraphCount(node, proseIn) >= PARAGRAPHS.opening) place = 'storyBegun'
    return element(isCaption(node) ? 'figcaption' : tag, attributes, cleanAll(children))
  }
  return cleanAll(page)
}

/** What a tap or a script would show is part of the page. */
function unfolded(attributes: Attributes): Attributes {
  const { id = '', class: names = '', role } = attributes
  if (role !== 'region' && !FOLDED.test(names) && !STREAMED.test(id)) return attributes
  return { ...attributes, hidden: undefined, style: undefined, 'aria-hidden': undefined, class: names.replace(HIDING_CLASS, '') }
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
